import type { Fact } from '../bank/bank';
import type { Question } from '../bank/schema';
import { shuffled, type Random } from '../random';
import { variantOf, type Card } from './progress';

/** Takes facts in the order given, one for each rule, and at most `maxLicensing` on licensing and paperwork. */
export function takeDistinct(ordered: readonly Fact[], count: number, maxLicensing = Infinity): Fact[] {
  const taken = new Map<string, Fact>();
  let licensing = 0;
  for (const fact of ordered) {
    if (taken.size >= count) break;
    if (taken.has(fact.rule) || (fact.subject === 'licensing' && ++licensing > maxLicensing)) continue;
    taken.set(fact.rule, fact);
  }
  return [...taken.values()];
}

/** Asks a fact in other words than last time, where the bank has them. */
export function questionFor(fact: Fact, card: Card | undefined, random: Random): Question {
  const others = fact.questions.filter((question) => variantOf(question.id) !== card?.lastVariant);
  return shuffled(others, random)[0] ?? fact.questions[0];
}
