import { memo, type ReactNode } from 'react';
import { ChoiceList } from '../../components/question/ChoiceList';
import { QuestionCard } from '../../components/question/QuestionCard';
import { ReadButton, SaveButton } from '../../components/question/QuestionTools';
import { subjectOf } from '../../rules/bank/bank';
import type { Question } from '../../rules/bank/schema';
import type { SoloSession } from '../../rules/solo/session';
import * as text from '../../text';
import { useAnswer } from './useAnswer';

const Asked = memo(function Asked({ question }: { question: Question }): ReactNode {
  const spoken = [question.text, ...question.choices.map((choice, index) => `${index + 1}: ${choice}.`)].join(' ');
  return (
    <QuestionCard
      text={question.text}
      imageKey={question.imageKey}
      overline={text.subjects[subjectOf(question)]}
      tools={
        <>
          <ReadButton words={spoken} />
          <SaveButton question={question} />
        </>
      }
    />
  );
});

interface Props {
  session: SoloSession;
  question: Question;
  onChoose: (index: number) => void;
}

export function QuestionBody({ session, question, onChoose }: Props): ReactNode {
  const chosen = useAnswer(session);
  const revealed = chosen !== null && session.kind !== 'mock';
  return (
    <>
      <Asked question={question} />
      <ChoiceList
        key={question.id}
        choices={question.choices}
        chosen={chosen}
        correctIndex={revealed ? question.correctIndex : null}
        locked={revealed}
        onChoose={onChoose}
      />
    </>
  );
}
