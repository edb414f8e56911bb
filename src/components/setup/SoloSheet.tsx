import { useState, type ReactNode } from 'react';
import { useStartSession } from '../../hooks/useStartSession';
import { questionsOn, type Bank } from '../../rules/bank/bank';
import type { Subject } from '../../rules/bank/topics';
import { QUICK_LENGTH } from '../../rules/study/request';
import * as text from '../../text';
import { Button } from '../Button';
import { Options } from '../Options';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { SubjectOptions } from './SubjectOptions';

const LENGTHS = [QUICK_LENGTH, 25, 50, Infinity];

export interface SetupSheetProps {
  bank: Bank;
  onClose: () => void;
}

export function SoloSheet({ bank, onClose }: SetupSheetProps): ReactNode {
  const [count, setCount] = useState<number>(QUICK_LENGTH);
  const [subject, setSubject] = useState<Subject | null>(null);
  const { start, dialog } = useStartSession(bank.state.code, onClose);
  const available = questionsOn(bank, subject).length;

  const footer = (
    <>
      {available < count && count < Infinity && (
        <Text variant="detail" centre>
          {text.setup.fewer(available)}
        </Text>
      )}
      <Button
        testID="solo-start"
        label={text.setup.start(Math.min(count, available))}
        onPress={() => start({ kind: 'practice', subject, count })}
      />
    </>
  );
  return (
    <Sheet title={text.setup.title} onClose={onClose} footer={footer} dialog={dialog}>
      <Options
        label={text.setup.length}
        options={LENGTHS}
        value={count}
        nameOf={(n) => (n === Infinity ? text.setup.all : String(n))}
        onChange={setCount}
      />
      <SubjectOptions bank={bank} value={subject} onChange={setSubject} />
    </Sheet>
  );
}
