import type { ReactNode } from 'react';
import { Announcer } from '../../components/Announcer';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useAnswerKeys } from '../../hooks/useAnswerKeys';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useLargeText } from '../../hooks/useTextScale';
import { scoreOf, streakOf } from '../../rules/solo/results';
import * as text from '../../text';
import { Feedback, spokenFeedback } from './Feedback';
import { QuestionBody } from './QuestionBody';
import { QuizHeader } from './QuizHeader';
import { useCurrentQuestion, type QuizProps } from './useCurrentQuestion';

export function PracticeQuiz(props: QuizProps): ReactNode {
  const { session, onQuit, onFinish } = props;
  const { question, chosen, isLast, choose, goTo, scrollRef } = useCurrentQuestion(props);
  const animated = !useReducedMotion();
  const large = useLargeText();
  const answered = chosen !== null;
  const right = chosen === question.correctIndex;
  const score = scoreOf(session);
  const next = isLast ? onFinish : () => goTo(session.position + 1);
  useAnswerKeys(choose, answered ? next : undefined);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <QuizHeader session={session} onQuit={onQuit}>
          <Pill
            testID="score"
            icon="checkmark-circle"
            iconTone="right"
            label={score.outOf && !large ? text.quiz.score(score.right, score.pct) : text.quiz.shortScore(score.right)}
          />
        </QuizHeader>
      }
      footer={
        <Button
          testID="next"
          label={isLast ? text.quiz.seeResults : text.quiz.next}
          disabled={!answered}
          onPress={next}
        />
      }
    >
      <Announcer message={answered ? spokenFeedback(question, right) : ''} />
      <QuestionBody question={question} chosen={chosen} revealed={answered} onChoose={choose} />
      {answered && (
        <Feedback
          question={question}
          right={right}
          streak={streakOf(session)}
          onLayout={(top) => scrollRef.current?.scrollTo({ y: top, animated })}
        />
      )}
    </Screen>
  );
}
