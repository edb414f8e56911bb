import { memo, type ReactNode } from 'react';
import { ChoiceList } from '../../components/question/ChoiceList';
import { QuestionCard } from '../../components/question/QuestionCard';
import { ReadButton, SaveButton } from '../../components/question/QuestionTools';
import { subjectOf } from '../../rules/bank/bank';
import type { Question } from '../../rules/bank/schema';
import * as text from '../../text';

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
  question: Question;
  chosen: number | null;
  revealed: boolean;
  onChoose: (index: number) => void;
}

export const QuestionBody = ({ question, chosen, revealed, onChoose }: Props): ReactNode => (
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
