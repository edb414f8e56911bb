import { isCore, type Bank, type Fact } from '../bank/bank';
import type { Question } from '../bank/schema';
import { shuffled, type Random } from '../random';
import { questionFor } from './pick';
import { isMissed, type Learner } from './progress';
import { isDue } from './schedule';

const REVIEW_LENGTH = 20;

export interface Mistakes {
  /** Core rules first, then the longest overdue. */
  due: Fact[];
  /** Missed too lately for a right answer to count. */
  waiting: Fact[];
}

export function mistakesOf(facts: readonly Fact[], learner: Learner): Mistakes {
  const cardOf = (fact: Fact) => learner.cards[fact.key]!;
  const core = (fact: Fact): number => Number(isCore(fact.questions[0], learner.adult));
  const missed = facts
    .filter((fact) => isMissed(learner.cards[fact.key]))
    .sort((a, b) => core(b) - core(a) || cardOf(a).dueAt - cardOf(b).dueAt);
  return {
    due: missed.filter((fact) => isDue(cardOf(fact), learner)),
    waiting: missed.filter((fact) => !isDue(cardOf(fact), learner)),
  };
}

export function drawReview(bank: Bank, learner: Learner, random: Random): Question[] {
  const { due, waiting } = mistakesOf(bank.facts, learner);
  const facts = (due.length ? due : waiting).slice(0, REVIEW_LENGTH);
  return shuffled(facts, random).map((fact) => questionFor(fact, learner.cards[fact.key], random));
}
