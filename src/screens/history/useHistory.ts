import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { SoloSession } from '../../rules/solo/session';
import { report } from '../../services/diagnostics';
import { pastSessionKeys, readPastSessions } from '../../stores/history';

const PAGE = 30;

interface History {
  sessions: SoloSession[] | null;
  failed: boolean;
  showMore: () => void;
  reload: () => void;
}

/** Past sessions, read a page at a time, and afresh whenever the screen comes back into view. */
export function useHistory(): History {
  const [sessions, setSessions] = useState<SoloSession[] | null>(null);
  const [failed, setFailed] = useState(false);
  const reader = useRef({ keys: [] as string[], read: 0, shown: [] as SoloSession[], turn: Promise.resolve() });

  /** Reads run one after another, so that a page never lands on a list that a reload has replaced. */
  const read = useCallback((afresh: boolean): void => {
    const list = reader.current;
    async function run(): Promise<void> {
      const wanted = afresh ? Math.max(PAGE, list.shown.length) : list.shown.length + PAGE;
      if (afresh) Object.assign(list, { keys: await pastSessionKeys(), read: 0, shown: [] });
      while (list.shown.length < wanted && list.read < list.keys.length) {
        const keys = list.keys.slice(list.read, list.read + wanted - list.shown.length);
        list.shown = [...list.shown, ...(await readPastSessions(keys))];
        list.read += keys.length;
      }
      setSessions(list.shown);
      setFailed(false);
    }
    list.turn = list.turn.then(run).catch((error: unknown) => {
      report('history', error);
      setFailed(true);
    });
  }, []);

  const reload = useCallback(() => read(true), [read]);
  useFocusEffect(reload);
  return { sessions, failed, showMore: () => read(false), reload };
}
