import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import type { Bank } from '../../rules/bank/bank';
import type { Learner } from '../../rules/study/progress';
import { mistakesOf } from '../../rules/study/review';
import * as text from '../../text';

interface Props {
  bank: Bank;
  learner: Learner;
  onPress: () => void;
}

export function ReviewRow({ bank, learner, onPress }: Props): ReactNode {
  const { due, waiting } = mistakesOf(bank.facts, learner);
  if (!due.length && !waiting.length) return null;
  const allDueAt = Math.max(...waiting.map(({ key }) => learner.cards[key]!.dueAt));
  const detail = due.length
    ? text.home.reviewDue(due.length)
    : text.home.reviewWaiting(waiting.length, Math.ceil((allDueAt - learner.now) / 60_000));
  return <Row testID="home-review" decor="repeat" title={text.home.review} detail={detail} onPress={onPress} />;
}
