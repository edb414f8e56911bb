import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface LeaveGuard {
  /** Back was pressed, or `ask` was called: time to show the Quit dialog. */
  asking: boolean;
  ask: () => void;
  stay: () => void;
  leaving: boolean;
  /** Lifts the guard, then navigates. */
  leave: (navigate: () => void) => void;
}

/** Makes every kind of Back (Android's button, the edge swipe, the browser's) ask first, as Quit does. */
export function useLeaveGuard(guarded: boolean): LeaveGuard {
  const [asking, setAsking] = useState(false);
  const [exit, setExit] = useState<(() => void) | null>(null);
  usePreventRemove(guarded && !exit, () => setAsking(true));
  useEffect(() => exit?.(), [exit]);
  return {
    asking,
    leaving: exit !== null,
    ask: () => setAsking(true),
    stay: () => setAsking(false),
    leave: (navigate) => setExit((chosen: (() => void) | null) => chosen ?? navigate),
  };
}
