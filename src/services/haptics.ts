import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { CUES, type Cue, type Touch } from '../theme/cues';

const TOUCHES: Record<Touch, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export const playHaptic = (cue: Cue): Promise<void> => TOUCHES[CUES[cue].touch]();
