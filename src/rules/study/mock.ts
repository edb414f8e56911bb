import { isCore, isRoadSign, type Bank, type Fact } from '../bank/bank';
import type { Question } from '../bank/schema';
import type { MockFormat, State } from '../bank/states';
import { TOPICS } from '../bank/topics';
import { countBy, sum, sumBy } from '../math';
import { shuffled, weightedOrder, type Random } from '../random';
import { questionFor, takeDistinct } from './pick';
import type { Learner } from './progress';

const CORE_WEIGHT = 5;
const ROAD_SIGN_WEIGHT = 2;
const MAX_LICENSING = 2;

export const mockFormat = (state: State, adult: boolean): MockFormat => (adult && state.adultMock) || state.mock;

export const mockLength = (format: MockFormat): number => sum(TOPICS, (topic) => format.mix[topic]);

/** The share of a mock that each fact is expected to take. The shares add up to 1. */
export function mockShares(bank: Bank, adult: boolean): Map<string, number> {
  const format = mockFormat(bank.state, adult);
  const length = mockLength(format);
  const facets = countBy(bank.facts, (fact) => fact.rule);
  // A rule of many facets counts for more than a plain rule, but for less than as many rules.
  const weightOf = ({ rule, topic, questions: [question] }: Fact): number =>
    ((isCore(question, adult) ? CORE_WEIGHT : 1) *
      (topic === 'signs' && isRoadSign(question.imageKey) ? ROAD_SIGN_WEIGHT : 1)) /
    Math.sqrt(facets.get(rule)!);
  const topicWeights = sumBy(bank.facts, (fact) => fact.topic, weightOf);
  return new Map(
    bank.facts.map((fact) => [
      fact.key,
      (format.mix[fact.topic] / length) * (weightOf(fact) / topicWeights.get(fact.topic)!),
    ]),
  );
}

/** The draw ignores what the learner knows, so that its score is a fair sample. */
export function drawMock(bank: Bank, { adult, cards }: Learner, random: Random): Question[] {
  const { mix } = mockFormat(bank.state, adult);
  const shares = mockShares(bank, adult);
  const ordered = weightedOrder(bank.facts, (fact) => shares.get(fact.key)!, random);
  const facts = TOPICS.flatMap((topic) =>
    takeDistinct(
      ordered.filter((fact) => fact.topic === topic),
      mix[topic],
      MAX_LICENSING,
    ),
  );
  return shuffled(facts, random).map((fact) => questionFor(fact, cards[fact.key], random));
}
