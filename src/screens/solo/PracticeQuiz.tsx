import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useAnswerKeys } from '../../hooks/useAnswerKeys';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useLargeText } from '../../hooks/useTextScale';
import { scoreOf } from '../../rules/solo/results';
import type { SoloSession } from '../../rules/solo/session';
import * as text from '../../text';
import { Feedback } from './Feedback';
import { QuestionBody } from './QuestionBody';
import { QuizHeader } from './QuizHeader';
import { useAnswer, useLatest } from './useAnswer';
import { useCurrentQuestion, type QuizProps } from './useCurrentQuestion';

function RunningScore({ session }: { session: SoloSession }): ReactNode {
  const { right, outOf, pct } = useLatest(session, scoreOf);
  const label = useLargeText() || !outOf ? text.quiz.shortScore(right) : text.quiz.score(right, pct);
  return <Pill testID="score" icon="checkmark-circle" iconTone="right" label={label} />;
}

interface NextProps {
  session: SoloSession;
  label: string;
  onChoose: (index: number) => void;
  onNext: () => void;
}

function Next({ session, label, onChoose, onNext }: NextProps): ReactNode {
  const answered = useAnswer(session) !== null;
  useAnswerKeys(onChoose, answered ? onNext : undefined);
  return <Button testID="next" label={label} disabled={!answered} onPress={onNext} />;
}

export function PracticeQuiz(props: QuizProps): ReactNode {
  const { session, onQuit, onFinish } = props;
  const { question, isLast, choose, goTo, scrollRef } = useCurrentQuestion(props);
  const animated = !useReducedMotion();
  const next = isLast ? onFinish : () => goTo(session.position + 1);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <QuizHeader session={session} onQuit={onQuit}>
          <RunningScore session={session} />
        </QuizHeader>
      }
      footer={
        <Next
          session={session}
          label={isLast ? text.quiz.seeResults : text.quiz.next}
          onChoose={choose}
          onNext={next}
        />
      }
    >
      <QuestionBody session={session} question={question} onChoose={choose} />
      <Feedback session={session} question={question} onShown={(y) => scrollRef.current?.scrollTo({ y, animated })} />
    </Screen>
  );
}
