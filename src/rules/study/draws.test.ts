import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { factKeyOf, questionsOn, subjectOf } from '../bank/bank';
import { STATE_CODES } from '../bank/states';
import { SUBJECTS, TOPICS } from '../bank/topics';
import { banks, MINUTE, Student } from '../testing/study';
import { isMissed } from './progress';
import { quickPractice } from './request';

const distinct = (values: unknown[]) => new Set(values).size;
const state = fc.constantFrom(...STATE_CODES);

describe('practice', () => {
  test('has the length asked, or the whole filter, with no repeat and as many rules as the filter allows', () => {
    const subject = fc.constantFrom(null, ...SUBJECTS);
    fc.assert(
      fc.property(state, subject, fc.constantFrom(10, 25, 50, Infinity), fc.nat(), (code, subject, count, seed) => {
        const student = new Student(banks[code], seed);
        const pool = questionsOn(student.bank, subject);
        fc.pre(pool.length > 0);
        student.sit({ kind: 'practice', subject, count: 25 }, () => student.random() < 0.5);
        student.now += (seed % 30) * MINUTE;
        const questions = student.questionsOf(student.start({ kind: 'practice', subject, count }));
        expect(questions).toHaveLength(Math.min(count, pool.length));
        expect(distinct(questions)).toBe(questions.length);
        expect(questions.every((question) => pool.includes(question))).toBe(true);
        expect(distinct(questions.map((q) => q.rule))).toBe(
          Math.min(questions.length, distinct(pool.map((q) => q.rule))),
        );
      }),
    );
  });

  test('starts a beginner on core rules across subjects, with little paperwork', () => {
    const firsts = Array.from({ length: 50 }, (_, seed) => new Student(banks.CA, seed)).map((s) =>
      s.questionsOf(s.start(quickPractice())),
    );
    for (const questions of firsts) {
      expect(distinct(questions.map(subjectOf))).toBeGreaterThanOrEqual(4);
      expect(questions.filter((q) => q.subject === 'licensing').length).toBeLessThanOrEqual(1);
    }
    expect(firsts.flat().filter((q) => q.tier === 'fine').length).toBeLessThan(25);
    expect(distinct(firsts.flat())).toBeGreaterThan(120);
  });

  test('brings back 2 to 4 due mistakes in 10, in other words where it can, and says so', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const student = new Student(banks.CA, seed);
        const missed = student.questionsOf(student.sit({ kind: 'practice', subject: null, count: 25 }, () => false));
        student.now += 11 * MINUTE;
        const session = student.start(quickPractice());
        const back = student.questionsOf(session).filter((q) => isMissed(student.progress.cards[factKeyOf(q)]));
        expect([2, 3, 4]).toContain(back.length);
        expect(session.leanedOnWeakSpots).toBe(true);
        const hasSibling = (q) => banks.CA.askable.some((other) => other !== q && factKeyOf(other) === factKeyOf(q));
        expect(back.filter((q) => missed.includes(q) && hasSibling(q))).toEqual([]);
      }),
      { numRuns: 20 },
    );
  });

  const drawsAfter = (policy) => {
    const student = new Student();
    student.sit({ kind: 'mock' }, policy);
    return Array.from({ length: 30 }, () => student.questionsOf(student.start(quickPractice()))).flat();
  };

  test('leans toward a weak topic', () => {
    const alcohol = (policy) => drawsAfter(policy).filter((q) => q.topic === 'alcohol').length;
    expect(alcohol((q) => q.topic !== 'alcohol')).toBeGreaterThan(1.5 * alcohol((q) => q.topic !== 'rightOfWay'));
  });

  test('keeps to unseen core rules after a perfect start', () => {
    expect(drawsAfter(() => true).filter((q) => q.tier === 'fine').length).toBeLessThan(15);
  });
});

describe('the mock', () => {
  const LENGTHS = { CA: [46, 36], NY: [20, 20], TX: [30, 30], FL: [50, 50] };

  test('has its length, one question a rule, and at most 2 on licensing', () => {
    fc.assert(
      fc.property(state, fc.boolean(), fc.nat(), (code, adult, seed) => {
        const student = Object.assign(new Student(banks[code], seed), { adult });
        const questions = student.questionsOf(student.start({ kind: 'mock' }));
        expect(distinct(questions.map((q) => q.rule))).toBe(LENGTHS[code][Number(adult)]);
        expect(questions).toHaveLength(LENGTHS[code][Number(adult)]);
        expect(questions.filter((q) => q.subject === 'licensing').length).toBeLessThanOrEqual(2);
      }),
    );
  });

  test('in California has our mix, favours core rules, and treats rules for minors as fine print for adults', () => {
    const draws = (adult: boolean) => {
      const student = Object.assign(new Student(), { adult });
      return Array.from({ length: 200 }, () => student.questionsOf(student.start({ kind: 'mock' })));
    };
    const [minor, adult] = [draws(false), draws(true)];
    expect(TOPICS.map((topic) => minor[0].filter((q) => q.topic === topic).length)).toEqual([
      8, 7, 4, 4, 2, 3, 3, 5, 10,
    ]);
    const share = (mocks, is) => mocks.flat().filter(is).length / mocks.flat().length;
    expect(share(minor, (q) => q.tier === 'core')).toBeGreaterThan(0.75);
    expect(share(minor, (q) => q.tier === 'fine')).toBeGreaterThan(0.05);
    expect(share(adult, (q) => q.minors)).toBeLessThan(share(minor, (q) => q.minors) / 2);
  });
});
