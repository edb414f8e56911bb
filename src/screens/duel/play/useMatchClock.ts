import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../../hooks/useStore';
import { dueAt, type Match } from '../../../rules/duel/match';
import { matchTime, play } from '../../../stores/duel';

/** Moves the match on when its time comes, and pauses it when the app is left. */
export function useMatchClock(match: Match): void {
  const dispatch = useAppDispatch();
  const due = dueAt(match);

  useEffect(() => {
    if (due === null) return;
    const timer = setTimeout(() => dispatch(play({ type: 'tick' }, due)), due - matchTime());
    return () => clearTimeout(timer);
  }, [dispatch, due]);

  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => {
      if (state !== 'active') dispatch(play({ type: 'pause' }));
    });
    return () => leaving.remove();
  }, [dispatch]);
}
