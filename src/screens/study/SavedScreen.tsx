import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { Screen } from '../../components/Screen';
import { withCurrentBank, type BankProps } from '../../components/WithBank';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppSelector } from '../../hooks/useStore';
import { askableById } from '../../rules/bank/bank';
import { savedIds } from '../../rules/study/progress';
import { selectProgress } from '../../stores/progress';
import * as text from '../../text';
import { QuestionList } from './QuestionList';

function Saved({ bank }: BankProps): ReactNode {
  const questionIds = savedIds(useAppSelector((state) => selectProgress(state, bank.state.code)));
  const questions = askableById(bank, questionIds);
  const { start, dialog } = useStartSession(bank.state.code);
  const footer = questions.length > 0 && (
    <Button
      label={text.study.practiceSaved(questions.length)}
      onPress={() => start({ kind: 'saved', questionIds, count: Infinity })}
    />
  );
  return (
    <Screen title={text.study.saved} scroll={false} footer={footer}>
      <QuestionList
        questions={questions}
        empty={<Empty decor="bookmark" title={text.study.savedEmptyTitle} body={text.study.savedEmptyBody} />}
      />
      {dialog}
    </Screen>
  );
}

export const SavedScreen = withCurrentBank(Saved);
