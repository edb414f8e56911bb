import { useIsFocused } from '@react-navigation/native';
import type { RootState } from '../stores/store';
import { useAppSelector } from './useStore';

/** A selector that rests while its screen is covered, so that a tap in a quiz does not also render Home. */
export function useFocusedSelector<T>(select: (state: RootState) => T): T {
  const focused = useIsFocused();
  return useAppSelector(select, (before, after) => !focused || before === after);
}
