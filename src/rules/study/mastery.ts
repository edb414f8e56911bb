import type { Bank } from '../bank/bank';
import { SUBJECTS, type Subject } from '../bank/topics';
import { knowledgeOf } from './knowledge';
import { isMissed, type Learner } from './progress';

const MASTERED = 0.85;

export interface Mastery {
  subject: Subject;
  total: number;
  seen: number;
  /** Right at the last try, and unlikely to have been a guess or to have faded since. */
  mastered: number;
}

export function masteryOf(bank: Bank, learner: Learner): Mastery[] {
  const { known } = knowledgeOf(bank, learner);
  return SUBJECTS.flatMap((subject) => {
    const facts = bank.facts.filter((fact) => fact.subject === subject);
    const seen = facts.filter((fact) => learner.cards[fact.key]);
    const mastered = seen.filter((fact) => !isMissed(learner.cards[fact.key]) && known(fact) >= MASTERED);
    return facts.length ? [{ subject, total: facts.length, seen: seen.length, mastered: mastered.length }] : [];
  });
}
