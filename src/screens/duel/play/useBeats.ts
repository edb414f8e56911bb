import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../../hooks/useStore';
import { playCue } from '../../../stores/cues';
import { matchTime } from '../../../stores/duel';

const beatsUntil = (at: number, beatMs: number): number => Math.max(1, Math.ceil((at - matchTime()) / beatMs));

/** Counts the beats left until `at`, down to 1, and ticks aloud from `tickFrom`. Mount it anew for each count. */
export function useBeats(at: number, beatMs: number, tickFrom: number): number {
  const dispatch = useAppDispatch();
  const [beats, setBeats] = useState(() => beatsUntil(at, beatMs));
  useEffect(() => {
    if (beats <= tickFrom) dispatch(playCue('tick'));
    if (beats === 1) return;
    const next = (): void => setBeats(Math.min(beats - 1, beatsUntil(at, beatMs)));
    const timer = setTimeout(next, at - (beats - 1) * beatMs - matchTime());
    return () => clearTimeout(timer);
  }, [at, beatMs, beats, tickFrom, dispatch]);
  return beats;
}
