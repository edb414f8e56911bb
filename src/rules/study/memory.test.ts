import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { factKeyOf } from '../bank/bank';
import { complete } from '../solo/session';
import { banks, MINUTE, START, Student } from '../testing/study';
import { DAY_MS, dayOf, daysUntil } from './days';
import { masteryOf } from './mastery';
import { planOf } from './plan';
import { mergeProgress, NO_PROGRESS, savedIds, toggleSaved } from './progress';
import { quickPractice, retryOf } from './request';
import { mistakesOf } from './review';
import { learnFrom } from './schedule';

function withMistakes(count: number) {
  const student = new Student();
  const session = student.sit(quickPractice(), (_, position) => position >= count);
  const counts = () => Object.values(mistakesOf(banks.CA.facts, student.learner)).map((facts) => facts.length);
  return { student, counts, missedIds: session.items.slice(0, count).map((item) => item.questionId) };
}

describe('a mistake', () => {
  test('waits, falls due, and leaves once it is answered right later', () => {
    const { student, counts } = withMistakes(3);
    expect(counts()).toEqual([0, 3]);
    student.now += 10 * MINUTE;
    expect(counts()).toEqual([3, 0]);
    student.sit({ kind: 'review' }, (_, position) => position > 0);
    expect(counts()).toEqual([0, 1]);
  });

  test('is not cleared by Retry missed, or by a right answer straight away', () => {
    const { student, counts, missedIds } = withMistakes(3);
    student.sit({ kind: 'review' }, () => true);
    student.now += DAY_MS;
    student.sit(retryOf(missedIds), () => true);
    expect(counts()).toEqual([3, 0]);
  });

  test('is not cleared by an older right answer, in a mock that is finished later', () => {
    const student = new Student();
    const mock = student.answer(student.start({ kind: 'mock' }), true);
    student.now += DAY_MS;
    student.sit(retryOf([mock.items[0].questionId]), () => false);
    const { progress } = learnFrom(complete(mock, banks.CA, student.now), banks.CA, student.progress, student.now);
    expect(progress.cards).toEqual(student.progress.cards);
  });

  test('stays due, and can be cleared, with the clock set back', () => {
    const { student, counts } = withMistakes(3);
    student.now -= 400 * DAY_MS;
    expect(counts()).toEqual([3, 0]);
    student.sit({ kind: 'review' }, () => true);
    expect(counts()).toEqual([0, 0]);
  });

  test('on a core rule returns before the test date, for a learner who meets each day’s goal', () => {
    const student = new Student();
    const missed = student.questionsOf(student.sit({ kind: 'practice', subject: null, count: 50 }, () => false));
    student.testDate = dayOf(START + 4 * DAY_MS);
    const asked = new Set<string>();
    for (let day = 1; day < 4; day++) {
      student.now = START + day * DAY_MS - 8 * 60 * MINUTE;
      const { goal } = planOf(banks.CA, student.learner)!;
      while (planOf(banks.CA, student.learner)!.done < goal) {
        student.sit(quickPractice(), (question) => asked.add(factKeyOf(question)) && student.random() < 0.7);
        expect(planOf(banks.CA, student.learner)!.goal).toBeGreaterThanOrEqual(goal - 10);
      }
    }
    expect(missed.filter((q) => q.tier === 'core' && !asked.has(factKeyOf(q)))).toEqual([]);
  });
});

describe('progress', () => {
  test('takes in each answer once, however often it catches up, and a mock’s only at its end', () => {
    const student = new Student();
    const first = learnFrom(student.answer(student.start(quickPractice()), false), banks.CA, NO_PROGRESS, student.now);
    expect(Object.values(first.progress.cards).map((card) => card.outcomes)).toEqual(['0']);
    expect(learnFrom(first.session, banks.CA, first.progress, student.now).progress).toBe(first.progress);
    expect(
      learnFrom(student.answer(student.start({ kind: 'mock' }), true), banks.CA, NO_PROGRESS, student.now).progress,
    ).toBe(NO_PROGRESS);
  });

  test('is unchanged by the same session again, as after a write that half failed', () => {
    const student = new Student();
    const session = student.sit(quickPractice(), (_, position) => position % 2 === 0);
    const again = { ...session, learned: 0, endedAt: student.now + DAY_MS };
    expect(learnFrom(again, banks.CA, student.progress, again.endedAt).progress).toEqual(student.progress);
  });

  test('from two tabs merges whole', () => {
    const [a, b] = [new Student(), new Student(banks.CA, 2)];
    a.sit(quickPractice('speed'), () => true);
    b.sit(quickPractice('parking'), () => false);
    const unsaved = toggleSaved(toggleSaved(a.progress, 'ca-001-1'), 'ca-001-1');
    const merged = mergeProgress(unsaved, toggleSaved(toggleSaved(b.progress, 'ca-001-1'), 'ca-002-1'));
    expect(Object.keys(merged.cards)).toHaveLength(20);
    expect(savedIds(merged)).toEqual(['ca-002-1']);
  });

  test('counts as mastered what a good learner gets right, and little of what a guesser does', () => {
    const speedAfter = (chance: number) => {
      const student = new Student();
      student.sit({ kind: 'practice', subject: null, count: Infinity }, () => student.random() < chance);
      return masteryOf(banks.CA, student.learner).find(({ subject }) => subject === 'speed')!;
    };
    const [good, guesser] = [speedAfter(1), speedAfter(1 / 3)];
    expect([good.seen, good.mastered]).toEqual([good.total, good.total]);
    expect(guesser.mastered).toBe(0);
  });
});

test('the goal leaves the eve of the test spare, and test day is a warm-up', () => {
  const goalWith = (days: number) =>
    planOf(banks.CA, { ...new Student().learner, testDate: dayOf(START + days * DAY_MS) })!.goal;
  const coreFacts = banks.CA.facts.filter((fact) => fact.questions[0].tier === 'core').length;
  expect(goalWith(7) * 6).toBeGreaterThanOrEqual(coreFacts * 1.5);
  expect(goalWith(0)).toBe(10);
});

test('the countdown drops by one at local midnight, on any day of the year', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.nat(400), (day, ahead) => {
      const midnight = new Date(2027, 0, day).getTime();
      const testDate = dayOf(new Date(2027, 0, day + ahead, 12).getTime());
      expect([daysUntil(testDate, midnight - 1), daysUntil(testDate, midnight)]).toEqual([ahead + 1, ahead]);
    }),
  );
});
