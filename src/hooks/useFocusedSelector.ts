import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RootState } from '../stores/store';
import { useAppSelector } from './useStore';

/** Counts the times that the screen has come back into view. Unlike `useIsFocused`, leaving renders nothing. */
export function useReturns(): number {
  const navigation = useNavigation();
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    // A typed address mounts Home already covered.
    let away = !navigation.isFocused();
    const stops = [
      navigation.addListener('blur', () => (away = true)),
      navigation.addListener('focus', () => away && setReturns((n) => n + 1)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return returns;
}

/** A selector that rests while its screen is covered, so that a tap in a quiz does not also render Home. */
export function useFocusedSelector<T>(select: (state: RootState) => T, isSame: (a: T, b: T) => boolean = Object.is): T {
  const navigation = useNavigation();
  useReturns();
  return useAppSelector(select, (before, after) => !navigation.isFocused() || isSame(before, after));
}
