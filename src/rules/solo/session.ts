import type { Bank } from '../bank/bank';
import { inOrder, shuffleChoices } from '../bank/choices';
import type { Question } from '../bank/schema';
import type { StateCode } from '../bank/states';
import type { Subject } from '../bank/topics';
import { clamp } from '../math';
import type { Random } from '../random';

export const SESSION_KINDS = ['practice', 'signs', 'saved', 'review', 'retry', 'mock'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];
export const SESSION_STATUSES = ['active', 'completed', 'abandoned'] as const;

export interface SoloAnswer {
  /** An index into the bank's choices, so that it reads true whatever the shuffle was. */
  chosenIndex: number;
  correct: boolean;
  ms: number;
  at: number;
}

export interface SessionItem {
  questionId: string;
  order: number[];
  answer: SoloAnswer | null;
}

export interface SoloSession {
  id: string;
  stateCode: StateCode;
  kind: SessionKind;
  subject: Subject | null;
  /** The draw brought back earlier mistakes. */
  leanedOnWeakSpots: boolean;
  status: (typeof SESSION_STATUSES)[number];
  startedAt: number;
  endedAt: number | null;
  items: SessionItem[];
  position: number;
  /** How many leading items the learner's progress has taken in. */
  learned: number;
  /** A mock that fell short of its state's separate bar for sign questions. */
  failedSigns: boolean;
}

/** Each state keeps one active session in each slot. */
export const SLOTS = ['practice', 'mock'] as const;
export type Slot = (typeof SLOTS)[number];
export const slotOf = (kind: SessionKind): Slot => (kind === 'mock' ? 'mock' : 'practice');

/** A question left on screen longer than this was walked away from, not thought about. */
const LONGEST_THOUGHT_MS = 5 * 60_000;

type Heading = Pick<SoloSession, 'id' | 'stateCode' | 'kind' | 'subject' | 'leanedOnWeakSpots' | 'startedAt'>;

export const createSession = (heading: Heading, questions: readonly Question[], random: Random): SoloSession => ({
  ...heading,
  status: 'active',
  endedAt: null,
  items: questions.map((q) => ({ questionId: q.id, order: shuffleChoices(q, random), answer: null })),
  position: 0,
  learned: 0,
  failedSigns: false,
});

/** False for a session made with another release's bank. */
export const fitsBank = (session: SoloSession, bank: Bank): boolean =>
  session.items.every(({ questionId, order }) => bank.byId.get(questionId)?.choices.length === order.length);

export const shownQuestion = (item: Omit<SessionItem, 'answer'>, bank: Bank): Question =>
  inOrder(bank.byId.get(item.questionId)!, item.order);

export const shownChoice = ({ answer, order }: SessionItem): number | null =>
  answer && order.indexOf(answer.chosenIndex);

export interface Tap {
  position: number;
  /** The place of the choice on screen. */
  shownIndex: number;
  ms: number;
  at: number;
}

/** A practice answer is final and a mock's can be changed. A tap meant for another question does nothing. */
export function answer(session: SoloSession, bank: Bank, tap: Tap): SoloSession {
  const item = session.items[session.position]!;
  const chosenIndex = item.order[tap.shownIndex];
  const open = session.status === 'active' && (session.kind === 'mock' || !item.answer);
  if (!open || tap.position !== session.position || chosenIndex === undefined) return session;
  const given: SoloAnswer = {
    chosenIndex,
    correct: chosenIndex === bank.byId.get(item.questionId)!.correctIndex,
    ms: Math.round(clamp(tap.ms + (item.answer?.ms ?? 0), 0, LONGEST_THOUGHT_MS)),
    at: tap.at,
  };
  return { ...session, items: session.items.map((other) => (other === item ? { ...item, answer: given } : other)) };
}

/** A mock moves freely. Practice only steps forward, from an answered question. */
export function moveTo(session: SoloSession, position: number): SoloSession {
  const stepsOn = position === session.position + 1 && session.items[session.position]!.answer !== null;
  const allowed = session.status === 'active' && position in session.items && (session.kind === 'mock' || stepsOn);
  return allowed ? { ...session, position } : session;
}

export function complete(session: SoloSession, bank: Bank, now: number): SoloSession {
  const minSigns = (session.kind === 'mock' && bank.state.mock.minSigns) || 0;
  const signsRight = session.items.filter((i) => i.answer?.correct && bank.byId.get(i.questionId)!.topic === 'signs');
  return { ...session, status: 'completed', endedAt: now, failedSigns: signsRight.length < minSigns };
}

/** A quit session keeps only what was answered. */
export const abandon = (session: SoloSession, now: number): SoloSession => ({
  ...session,
  status: 'abandoned',
  endedAt: now,
  items: session.items.filter((item) => item.answer),
  position: 0,
});

export const answeredCount = (session: SoloSession): number => session.items.filter((item) => item.answer).length;

/** Joins two copies of one session, as two browser tabs can hold, so that neither loses an answer. */
export function mergeSessions(stored: SoloSession, mine: SoloSession): SoloSession {
  if (stored.status !== 'active') return answeredCount(mine) > answeredCount(stored) ? mine : stored;
  if (mine.status !== 'active') return answeredCount(stored) > answeredCount(mine) ? stored : mine;
  const [first, second] = mine.kind === 'mock' ? [mine, stored] : [stored, mine];
  return {
    ...mine,
    items: first.items.map((item, index) => (item.answer ? item : second.items[index]!)),
    position: mine.kind === 'mock' ? mine.position : Math.max(mine.position, stored.position),
    learned: Math.max(mine.learned, stored.learned),
  };
}
