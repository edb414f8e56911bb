import { useEffect, type ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { Ended } from '../../components/Ended';
import { WithBank } from '../../components/WithBank';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { goHome, type ScreenProps } from '../../navigation/routes';
import type { SoloSession } from '../../rules/solo/session';
import { prepareCues } from '../../stores/cues';
import { selectSession, sessionKey } from '../../stores/sessions';
import { catchUpProgress, finishSession, quitSession } from '../../stores/solo';
import * as text from '../../text';
import { MockQuiz } from './MockQuiz';
import { PracticeQuiz } from './PracticeQuiz';

/** In practice, only the parts that show an answer render when one is given. They read it with `useAnswer`. */
const onlyAnswered = (before: SoloSession | null, after: SoloSession | null): boolean =>
  before === after ||
  (!!before &&
    before.kind !== 'mock' &&
    before.id === after?.id &&
    before.position === after.position &&
    before.status === after.status);

/** Runs the active session of a slot, and owns the ways out of it. */
export function QuizScreen({ navigation, route: { params: place } }: ScreenProps<'Quiz'>): ReactNode {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => selectSession(state, place), onlyAnswered);
  const active = session?.status === 'active';
  const guard = useLeaveGuard(active);

  useEffect(() => dispatch(prepareCues(place.slot === 'mock' ? ['tap'] : ['right', 'wrong'])), [dispatch, place.slot]);

  // Another tab can end the session too.
  if (!session || !active)
    return guard.leaving ? null : <Ended title={text.quiz.goneTitle} body={text.quiz.goneBody} />;

  const showResults = (): void => navigation.replace('Results', { session: sessionKey(session) });
  function finish(): void {
    guard.leave(showResults);
    dispatch(finishSession(place));
  }
  function quit(): void {
    const answered = dispatch(quitSession(place))?.items.length;
    guard.leave(answered ? showResults : () => goHome(navigation));
  }
  function saveForLater(): void {
    dispatch(catchUpProgress(place));
    guard.leave(() => goHome(navigation));
  }

  const Quiz = session.kind === 'mock' ? MockQuiz : PracticeQuiz;
  return (
    <>
      <WithBank code={place.code}>
        {(bank) => <Quiz bank={bank} session={session} onQuit={guard.ask} onFinish={finish} />}
      </WithBank>
      {guard.asking && (
        <Dialog
          title={text.quiz.quitTitle}
          body={text.quiz.quitBody}
          closeLabel={text.quiz.keepGoing}
          onClose={guard.stay}
          actions={[
            { label: text.quiz.saveForLater, kind: 'primary', onPress: saveForLater },
            { label: text.quiz.quit, kind: 'danger', onPress: quit },
          ]}
        />
      )}
    </>
  );
}
