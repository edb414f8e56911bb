import { factsOf, type Bank, type Fact } from '../bank/bank';
import type { Question } from '../bank/schema';
import type { Subject } from '../bank/topics';
import { shuffled, weightedOrder, type Random } from '../random';
import { knowledgeOf } from './knowledge';
import { mockShares } from './mock';
import { questionFor, takeDistinct } from './pick';
import { isMissed, type Learner } from './progress';
import { mistakesOf } from './review';
import { isDue } from './schedule';

/** The most of a session that due mistakes can take. The rest is kept for something new. */
export const MISTAKE_SHARE = 0.4;
/** With no test date to meet, they are sure of this much, and win the remainder only by need. */
const SURE_MISTAKE_SHARE = 0.2;
const LICENSING_SHARE = 0.1;
const SUBJECT_SHARE = 0.3;
/** However well a learner is doing, an unseen core rule is worth asking before the fine print. */
const UNSEEN_DOUBT = 0.25;
/** How much less a fact is wanted while the scheduler is resting it. */
const RESTING = 0.15;
/** A fact with twice the gain is drawn 2⁵ times as often. */
const FOCUS = 5;

/** Facts in a random order that favours the mock points which each would win: unseen core rules and weak topics. */
export function byNeed(bank: Bank, facts: readonly Fact[], learner: Learner, random: Random): Fact[] {
  const { known } = knowledgeOf(bank, learner);
  const shares = mockShares(bank, learner.adult);
  const gainOf = (fact: Fact): number => {
    const card = learner.cards[fact.key];
    const doubt = card
      ? (1.001 - known(fact)) * (isDue(card, learner) ? 1 : RESTING)
      : Math.max(UNSEEN_DOUBT, 1 - known(fact));
    return shares.get(fact.key)! * doubt;
  };
  return weightedOrder(facts, (fact) => gainOf(fact) ** FOCUS, random);
}

/** Leaves out what would let one subject fill more than `most` places. */
function spread(ordered: readonly Fact[], most: number): Fact[] {
  const taken = new Map<Subject, number>();
  return ordered.filter(({ subject }) => taken.set(subject, (taken.get(subject) ?? 0) + 1).get(subject)! <= most);
}

export interface Draw {
  questions: Question[];
  leanedOnWeakSpots: boolean;
}

/** Chooses `count` questions from a pool by what this learner needs, one for each rule for as long as rules last. */
export function drawPractice(
  bank: Bank,
  pool: readonly Question[],
  count: number,
  learner: Learner,
  random: Random,
): Draw {
  if (count >= pool.length) return { questions: shuffled(pool, random), leanedOnWeakSpots: false };

  const facts = pool === bank.askable ? bank.facts : factsOf(pool);
  const { due, waiting } = mistakesOf(facts, learner);
  const maxLicensing = Math.ceil(count * LICENSING_SHARE);
  const mistakes = takeDistinct(due, Math.floor(count * MISTAKE_SHARE));
  const sure = learner.testDate ? mistakes : mistakes.slice(0, Math.floor(count * SURE_MISTAKE_SHARE));
  const others = [...mistakes.slice(sure.length), ...facts.filter((fact) => !isMissed(learner.cards[fact.key]))];
  const needed = byNeed(bank, others, learner, random);

  // Each limit gives way, in turn, only when a narrow pool cannot fill the session within it.
  const balanced = takeDistinct([...sure, ...spread(needed, Math.ceil(count * SUBJECT_SHARE))], count, maxLicensing);
  const everything = [...sure, ...needed, ...due, ...waiting];
  const varied = takeDistinct([...balanced, ...everything], count);
  const chosen = [...new Set([...varied, ...everything])].slice(0, count);
  const questions = new Set(chosen.map((fact) => questionFor(fact, learner.cards[fact.key], random)));
  const filled = questions.size < count ? [...new Set([...questions, ...shuffled(pool, random)])] : [...questions];

  return {
    questions: shuffled(filled.slice(0, count), random),
    leanedOnWeakSpots: chosen.some((fact) => isMissed(learner.cards[fact.key])),
  };
}
