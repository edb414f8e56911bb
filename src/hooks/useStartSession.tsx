import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../components/Dialog';
import { showToast } from '../components/Toasts';
import { showQuiz } from '../navigation/routes';
import type { StateCode } from '../rules/bank/states';
import { answeredCount, slotOf, type Slot, type SoloSession } from '../rules/solo/session';
import type { SessionRequest } from '../rules/study/request';
import { selectActive } from '../stores/sessions';
import { startSession } from '../stores/solo';
import * as text from '../text';
import { useAppStore } from './useStore';
import { useWhenUnlocked } from './useWhenUnlocked';

export interface SessionStarter {
  start: (request: SessionRequest) => void;
  resume: (slot: Slot) => void;
  /** Asks before an unfinished session is replaced. Render it in the screen or sheet that calls `start`. */
  dialog: ReactNode;
}

/** The one way into a new session, for a state that is open: it obeys the lock, and never drops a session unasked. */
export function useStartSession(code: StateCode, onLeave?: () => void): SessionStarter {
  const store = useAppStore();
  const navigation = useNavigation();
  const whenUnlocked = useWhenUnlocked();
  const [asking, setAsking] = useState<{ request: SessionRequest; active: SoloSession } | null>(null);

  function resume(slot: Slot): void {
    onLeave?.();
    showQuiz(navigation, { code, slot });
  }

  function begin(request: SessionRequest): void {
    if (store.dispatch(startSession(code, request))) resume(slotOf(request.kind));
    else showToast(text.setup.nothingToAsk);
  }

  const start = (request: SessionRequest): void =>
    whenUnlocked(code, () => {
      const active = selectActive(store.getState(), { code, slot: slotOf(request.kind) });
      if (active) setAsking({ request, active });
      else begin(request);
    });

  const dialog = asking && (
    <Dialog
      title={text.setup.replaceTitle}
      body={text.setup.replaceBody(answeredCount(asking.active), asking.active.items.length)}
      onClose={() => setAsking(null)}
      actions={[
        { label: text.setup.replace, kind: 'primary', onPress: () => begin(asking.request) },
        { label: text.setup.resumeInstead, onPress: () => resume(slotOf(asking.active.kind)) },
      ]}
    />
  );
  return { start, resume, dialog };
}
