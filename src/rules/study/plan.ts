import { isCore, type Bank } from '../bank/bank';
import { sum } from '../math';
import { dayOf, daysUntil, startOf } from './days';
import { MISTAKE_SHARE } from './practice';
import { isMissed, type Learner } from './progress';

const SESSION_LENGTH = 10;
/** A new rule takes one answer, and a second about every other time. */
const ANSWERS_PER_NEW_RULE = 1.5;

export interface Plan {
  /** Negative once the day has passed. */
  daysLeft: number;
  /** Rules to practice today, so that every core rule is met, and every missed one is met again, before the test. */
  goal: number;
  done: number;
}

export function planOf(bank: Bank, { cards, adult, testDate, now }: Learner): Plan | null {
  if (!testDate) return null;
  const daysLeft = daysUntil(testDate, now);
  const midnight = startOf(dayOf(now));
  const isToday = (key: string): boolean =>
    cards[key] !== undefined && cards[key].lastAt >= midnight && cards[key].lastAt <= now;

  // The work is counted as it stood at midnight, so that the goal holds still while it is being met.
  const before = bank.facts
    .filter((fact) => isCore(fact.questions[0], adult))
    .map(({ key }) => (isToday(key) ? cards[key]!.outcomes.slice(0, -1) : (cards[key]?.outcomes ?? '')));
  const unseen = before.filter((outcomes) => outcomes === '').length;
  const missed = before.filter((outcomes) => isMissed({ outcomes })).length;
  const work = Math.max(unseen * ANSWERS_PER_NEW_RULE + missed, missed / MISTAKE_SHARE);
  // The eve of the test is kept spare, for the mistakes made on the way. Test day asks only for a warm-up.
  const sessions = daysLeft > 0 ? Math.max(1, Math.ceil(work / Math.max(1, daysLeft - 1) / SESSION_LENGTH)) : 1;

  return {
    daysLeft,
    goal: Math.min(sessions * SESSION_LENGTH, before.length),
    done: sum(bank.facts, ({ key }) => Number(isToday(key))),
  };
}
