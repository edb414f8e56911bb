import { report } from '../services/diagnostics';
import { playHaptic } from '../services/haptics';
import { loadSound, playSound } from '../services/sound';
import type { Cue } from '../theme/cues';
import type { Thunk } from './store';

/** The one way to a sound or a haptic, so that the settings hold everywhere. */
export const playCue =
  (cue: Cue): Thunk =>
  (_, getState) => {
    const { sound, haptics } = getState().settings;
    if (sound) playSound(cue).catch((error: unknown) => report('sound', error));
    if (haptics) playHaptic(cue).catch((error: unknown) => report('haptics', error));
  };

/** Loads sounds ahead of the tap that needs them. */
export const prepareCues =
  (cues: readonly Cue[]): Thunk =>
  (_, getState) => {
    if (getState().settings.sound) Promise.all(cues.map(loadSound)).catch((error: unknown) => report('sound', error));
  };
