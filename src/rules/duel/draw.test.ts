import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { BANKS } from '../../../content';
import { createBank, factKeyOf, subjectOf } from '../bank/bank';
import type { Question } from '../bank/schema';
import { STATE_CODES } from '../bank/states';
import { SUBJECTS } from '../bank/topics';
import { sumBy } from '../math';
import { seeded } from '../random';
import type { Card, Learner } from '../study/progress';
import { drawDuel, ROUND_COUNTS, roundsIn, SUBJECT_SHARE, type DrawRequest } from './draw';

const banks = STATE_CODES.map((code) => createBank(code, BANKS[code]));
const [california] = banks;
const NEWCOMER: Learner = { cards: {}, adult: false, testDate: null, now: 0 };
const MIXED: DrawRequest = { rounds: 10, subject: null, weakSpots: false };

const draw = (request: Partial<DrawRequest>, seed: number, asked: Question[] = [], learner = NEWCOMER) =>
  drawDuel(california, california.askable, { ...MIXED, ...request }, asked, learner, seeded(seed));
const rulesOf = (questions: Question[]) => new Set(questions.map(({ rule }) => rule));

test('a match and its rematch are full, come from the pool, keep to the topic and repeat nothing', () => {
  const request = fc.record({
    rounds: fc.constantFrom(...ROUND_COUNTS),
    subject: fc.constantFrom(null, ...SUBJECTS),
    weakSpots: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.nat(banks.length - 1), request, fc.nat(), (state, wanted, seed) => {
      const pool = banks[state].askable.filter(({ imageKey }) => !imageKey);
      const first = drawDuel(banks[state], pool, wanted, [], NEWCOMER, seeded(seed));
      const second = drawDuel(banks[state], pool, wanted, first, NEWCOMER, seeded(seed));
      expect([rulesOf(first).size, rulesOf(second).size]).toEqual([wanted.rounds, wanted.rounds]);
      expect([...first, ...second].filter((question) => !pool.includes(question))).toEqual([]);
      expect(second.filter((question) => first.includes(question))).toEqual([]);
      expect(roundsIn(first, wanted.subject)).toBe(Math.min(wanted.rounds, roundsIn(pool, wanted.subject)));
    }),
  );
});

test('a mixed match spreads over subjects and favours core rules, and its rematch has new rules', () => {
  const matches = Array.from({ length: 40 }, (_, seed) => draw({}, seed));
  for (const [seed, match] of matches.entries()) {
    expect(Math.max(...sumBy(match, subjectOf, () => 1).values())).toBeLessThanOrEqual(10 * SUBJECT_SHARE);
    expect(rulesOf([...match, ...draw({}, seed, match)]).size).toBe(20);
  }
  const coreShare = (questions: Question[]) =>
    questions.filter(({ tier }) => tier === 'core').length / questions.length;
  expect(coreShare(matches.flat())).toBeGreaterThan(coreShare(california.facts.map((fact) => fact.questions[0])) + 0.1);
});

test('weak spots bring back what solo practice saw missed', () => {
  const missed = draw({}, 1).slice(0, 4).map(factKeyOf);
  const card: Card = {
    outcomes: '0',
    reps: 1,
    lastVariant: 1,
    lastAt: 0,
    dueAt: 0,
    phase: 1,
    stability: 1,
    difficulty: 5,
  };
  const learner = { ...NEWCOMER, cards: Object.fromEntries(missed.map((key) => [key, card])) };
  expect(draw({ weakSpots: true }, 2, [], learner).map(factKeyOf)).toEqual(expect.arrayContaining(missed));
});

test('questions come round again once all have been asked', () => {
  expect(rulesOf(draw({}, 1, california.askable)).size).toBe(10);
});
