import { useNavigation } from '@react-navigation/native';
import type { Feature } from '../rules/access';
import { selectIsLocked } from '../stores/unlock';
import { useAppStore } from './useStore';

// A function cannot travel in route params, so what was tapped waits here for the Unlock screen.
let waiting: (() => void) | null = null;

export function takeWaitingAction(): (() => void) | null {
  const action = waiting;
  waiting = null;
  return action;
}

/** Runs an action at once if its feature is open. Otherwise shows Unlock, which runs it after a purchase. */
export function useWhenUnlocked(): (feature: Feature, action: () => void) => void {
  const store = useAppStore();
  const navigation = useNavigation();
  return (feature, action) => {
    if (!selectIsLocked(store.getState(), feature)) return action();
    waiting = action;
    navigation.navigate('Unlock');
  };
}
