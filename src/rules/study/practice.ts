import { factsOf, type Bank, type Fact } from '../bank/bank';
import type { Question } from '../bank/schema';
import { sumBy } from '../math';
import { shuffled, weightedOrder, type Random } from '../random';
import { knowledgeOf } from './knowledge';
import { mockShares } from './mock';
import { questionFor, takeDistinct } from './pick';
import { isMissed, type Learner } from './progress';
import { mistakesOf } from './review';
import { isDue } from './schedule';

/** The rest of a session is kept for something new. */
export const MISTAKE_SHARE = 0.4;
const LICENSING_SHARE = 0.1;
/** How much less a fact is wanted while the scheduler is resting it. */
const RESTING = 0.15;
/** Within a topic, a fact with twice the gain is drawn 2³ times as often. */
const FOCUS = 3;

/** Facts in a random order that favours the mock points which each would win: unseen core rules and weak topics. */
export function byNeed(bank: Bank, facts: readonly Fact[], learner: Learner, random: Random): Fact[] {
  const { known } = knowledgeOf(bank, learner);
  const shares = mockShares(bank, learner.adult);
  const gainOf = (fact: Fact): number => {
    const card = learner.cards[fact.key];
    return shares.get(fact.key)! * (1.001 - known(fact)) * (card && !isDue(card, learner) ? RESTING : 1);
  };
  const focusOf = (fact: Fact): number => gainOf(fact) ** FOCUS;
  const topicGain = sumBy(facts, (fact) => fact.topic, gainOf);
  const topicFocus = sumBy(facts, (fact) => fact.topic, focusOf);
  return weightedOrder(facts, (f) => (topicGain.get(f.topic)! * focusOf(f)) / topicFocus.get(f.topic)!, random);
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
  const fresh = byNeed(
    bank,
    facts.filter((fact) => !isMissed(learner.cards[fact.key])),
    learner,
    random,
  );

  // Each limit gives way, in turn, only when a narrow pool cannot fill the session within it.
  const wanted = [...mistakes, ...fresh];
  const everything = [...wanted, ...due, ...waiting];
  const varied = takeDistinct([...takeDistinct(wanted, count, maxLicensing), ...everything], count);
  const chosen = [...new Set([...varied, ...everything])].slice(0, count);
  const questions = new Set(chosen.map((fact) => questionFor(fact, learner.cards[fact.key], random)));
  const filled = questions.size < count ? [...new Set([...questions, ...shuffled(pool, random)])] : [...questions];

  return {
    questions: shuffled(filled.slice(0, count), random),
    leanedOnWeakSpots: chosen.some((fact) => isMissed(learner.cards[fact.key])),
  };
}
