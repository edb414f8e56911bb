import { useCallback, useEffect, useState } from 'react';
import { report } from '../services/diagnostics';

export interface Load<T> {
  value: T | undefined;
  failed: boolean;
  /** Loads again, keeping the last value on show meanwhile. */
  reload: () => void;
}

/** Runs a stable async function and reports how it went. */
export function useLoad<T>(load: () => Promise<T>): Load<T> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ load: unknown; value?: T; failed: boolean }>();

  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setResult({ load, value, failed: false }),
      (error: unknown) => {
        report('load', error);
        if (wanted) setResult({ load, failed: true });
      },
    );
    return () => void (wanted = false);
  }, [load, attempt]);

  const reload = useCallback(() => setAttempt((n) => n + 1), []);
  const current = result?.load === load ? result : undefined;
  return { value: current?.value, failed: current?.failed ?? false, reload };
}
