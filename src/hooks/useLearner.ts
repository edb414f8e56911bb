import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { StateCode } from '../rules/bank/states';
import type { Learner } from '../rules/study/progress';
import { selectLearner } from '../stores/progress';
import { useFocusedSelector, useReturns } from './useFocusedSelector';

const REFRESH_MS = 30_000;

/** The learner, with a clock that keeps up while the screen shows, so that due counts and days turn over. */
export function useLearner(code: StateCode): Learner {
  const [tick, setTick] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => setTick((n) => n + 1);
      const timer = setInterval(refresh, REFRESH_MS);
      const waking = AppState.addEventListener('change', refresh);
      return () => {
        clearInterval(timer);
        waking.remove();
      };
    }, []),
  );
  const returns = useReturns();
  const timeless = useFocusedSelector((state) => selectLearner(state, code, 0), shallowEqual);
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/purity -- these are what make the time stale
  return useMemo(() => ({ ...timeless, now: Date.now() }), [timeless, tick, returns]);
}
