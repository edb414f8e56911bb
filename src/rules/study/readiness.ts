import type { Bank, Fact } from '../bank/bank';
import { TOPICS, type Subject } from '../bank/topics';
import { chanceOfAtLeast, countBy, sum, sumBy } from '../math';
import { neededToPass } from '../solo/results';
import { knowledgeOf } from './knowledge';
import { mockFormat, mockLength, mockShares } from './mock';
import type { Learner } from './progress';

/** No figure is shown before this many facts have been met. One topic can supply only a part of them. */
const EVIDENCE = 30;
const EVIDENCE_FROM_ONE_TOPIC = 8;
/** "Ready" also needs this many facts met in every topic. */
const READY_PER_TOPIC = 5;
const READY_CHANCE = 0.9;

export type Readiness =
  | { stage: 'unknown'; answersNeeded: number }
  | { stage: 'far' | 'close' | 'ready'; expectedPct: number; bestGain: Subject };

export function readinessOf(bank: Bank, learner: Learner): Readiness {
  const seen = bank.facts.filter((fact) => learner.cards[fact.key]);
  const seenByTopic = countBy(seen, (fact) => fact.topic);
  const evidence = sum([...seenByTopic.values()], (count) => Math.min(count, EVIDENCE_FROM_ONE_TOPIC));
  if (evidence < EVIDENCE) return { stage: 'unknown', answersNeeded: EVIDENCE - evidence };

  const { right } = knowledgeOf(bank, learner);
  const shares = mockShares(bank, learner.adult);
  const shareOf = (fact: Fact): number => shares.get(fact.key)!;
  const expectedOn = (facts: Fact[]): number => sum(facts, (f) => shareOf(f) * right(f)) / sum(facts, shareOf);
  const expected = expectedOn(bank.facts);

  // The estimate has its own error, which shrinks with evidence. "Ready" must hold at its low end.
  const doubt = 0.01 + Math.sqrt((expected * (1 - expected)) / seen.length);
  const format = mockFormat(bank.state, learner.adult);
  const length = mockLength(format);
  const signs = expectedOn(bank.facts.filter((fact) => fact.topic === 'signs'));
  const passChance =
    chanceOfAtLeast(neededToPass(length, bank.state.passMarkPct), length, expected - doubt) *
    chanceOfAtLeast(format.minSigns ?? 0, format.mix.signs, signs - doubt);
  const metEveryTopic = TOPICS.every((topic) => (seenByTopic.get(topic) ?? 0) >= READY_PER_TOPIC);

  const losses = sumBy(
    bank.facts,
    (fact) => fact.subject,
    (fact) => shareOf(fact) * (1 - right(fact)),
  );
  const [bestGain] = [...losses].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  const expectedPct = Math.round(expected * 100);
  const notYet = expectedPct >= bank.state.passMarkPct ? 'close' : 'far';
  return { stage: passChance >= READY_CHANCE && metEveryTopic ? 'ready' : notYet, expectedPct, bestGain };
}
