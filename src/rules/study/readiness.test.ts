import { expect, test } from '@jest/globals';
import { STATE_CODES } from '../bank/states';
import { TOPICS } from '../bank/topics';
import { summarize } from '../testing/simulation';
import { banks, MINUTE, Student } from '../testing/study';
import { DAY_MS } from './days';
import { readinessOf } from './readiness';
import { quickPractice } from './request';

function stagesOver(student: Student, sessions: number, sit: () => void) {
  return new Set(
    Array.from({ length: sessions }, () => {
      sit();
      student.now += 90 * MINUTE;
      return readinessOf(student.bank, student.learner).stage;
    }),
  );
}

test('shows nothing on little evidence', () => {
  const student = new Student();
  student.sit(quickPractice(), () => true);
  expect(readinessOf(banks.CA, student.learner)).toEqual({ stage: 'unknown', answersNeeded: 20 });
});

test.each(STATE_CODES)('in %s, a learner who taps at random is never near', (code) => {
  const student = new Student(banks[code]);
  const stages = stagesOver(student, 40, () =>
    student.sit({ kind: 'practice', subject: null, count: 50 }, () => student.random() < 1 / 3),
  );
  expect(stages).toEqual(new Set(['far']));
  expect(readinessOf(banks[code], student.learner).expectedPct).toBeLessThan(45);
});

test.each(TOPICS.filter((topic) => topic !== 'other'))(
  'a learner who only repeats %s is never given a figure',
  (topic) => {
    const student = new Student();
    expect(stagesOver(student, 20, () => student.sit(quickPractice(topic), () => true))).toEqual(new Set(['unknown']));
  },
);

test.each(STATE_CODES)('in %s, a learner who knows it all is told so', (code) => {
  const student = new Student(banks[code]);
  expect(stagesOver(student, 20, () => student.sit(quickPractice(), () => true))).toContain('ready');
});

test('names the topic that would gain most, and falls as what was learned fades', () => {
  const student = new Student();
  student.sit({ kind: 'practice', subject: null, count: Infinity }, (question) => question.topic !== 'alcohol');
  expect(readinessOf(banks.CA, student.learner)).toMatchObject({ bestGain: 'alcohol' });
  student.now += 60 * MINUTE;
  student.sit({ kind: 'practice', subject: 'alcohol', count: Infinity }, () => true);
  const now = readinessOf(banks.CA, student.learner);
  student.now += 60 * DAY_MS;
  expect(readinessOf(banks.CA, student.learner).expectedPct).toBeLessThan(now.expectedPct);
});

test('simulated learners get there sooner by adaptive practice, and readiness tells them the truth', () => {
  const result = summarize(banks.CA, [101, 102, 103, 104]);
  expect(result).toMatchObject({ neverReachedNinety: 0, toldReady: 4 });
  expect(result.adaptiveAnswers / result.randomAnswers).toBeLessThan(0.6);
  expect(result.readinessError).toBeLessThanOrEqual(5);
  expect(result.failAfterReady).toBeLessThanOrEqual(0.05);
}, 300_000);
