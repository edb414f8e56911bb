import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { factKeyOf, type Bank } from '../bank/bank';
import { scoreOf } from '../solo/results';
import type { SoloAnswer, SoloSession } from '../solo/session';
import { DAY_MS, startOf } from './days';
import { variantOf, withScores, type Card, type Learner, type Progress } from './progress';

/** A right answer sooner than this after the last sight of a fact shows only that it is still in mind. */
export const SETTLING_MINUTES = 10;
const OUTCOMES_KEPT = 6;

const step = `${SETTLING_MINUTES}m` as const;
const scheduler = fsrs({ learning_steps: [step], relearning_steps: [step] });

/** The chance that what was learned at the last answer is still there. */
export const retention = (card: Card, now: number): number =>
  scheduler.forgetting_curve(Math.max(0, now - card.lastAt) / DAY_MS, card.stability);

export function isDue(card: Card, { now, testDate }: Learner): boolean {
  // An answer from the future means that the clock was set back, which must not hide the card.
  if (card.dueAt <= now || card.lastAt > now) return true;
  if (!testDate || !card.outcomes.includes('0')) return false;
  // Whatever was ever missed gets one more turn in the last two days before the test.
  const lastCall = startOf(testDate) - 2 * DAY_MS;
  return card.lastAt < lastCall && now >= lastCall;
}

function reviewed(card: Card | undefined, questionId: string, { correct, at }: SoloAnswer): Card {
  const before = card && {
    ...createEmptyCard(at),
    state: card.phase,
    stability: card.stability,
    difficulty: card.difficulty,
    last_review: new Date(Math.min(card.lastAt, at)),
  };
  const after = scheduler.next(before ?? createEmptyCard(at), at, correct ? Rating.Good : Rating.Again).card;
  const outcomes = (card?.outcomes ?? '') + Number(correct);
  return {
    outcomes: outcomes.length > OUTCOMES_KEPT ? outcomes[0] + outcomes.slice(2) : outcomes,
    reps: (card?.reps ?? 0) + 1,
    lastVariant: variantOf(questionId),
    lastAt: at,
    dueAt: after.due.getTime(),
    phase: after.state,
    stability: after.stability,
    difficulty: after.difficulty,
  };
}

const isTooSoon = (card: Card | undefined, at: number): boolean =>
  card !== undefined && at >= card.lastAt && at - card.lastAt < SETTLING_MINUTES * 60_000;

/**
 * The card already holds this answer, or a later one: a mock can be finished days after it was begun, and a write
 * that half failed offers the same answers again. A card from the future is only a clock that was set back.
 */
const isOldNews = (card: Card | undefined, at: number, now: number): boolean =>
  card !== undefined && at <= card.lastAt && card.lastAt <= now;

export interface Learned {
  progress: Progress;
  session: SoloSession;
}

/** Takes in the answers that progress has not seen yet. A mock's can still change, so they wait until it ends. */
export function learnFrom(session: SoloSession, bank: Bank, progress: Progress, now: number): Learned {
  const open = session.status === 'active';
  if (open && session.kind === 'mock') return { progress, session };
  const firstBlank = session.items.findIndex((item) => !item.answer);
  const learned = open && firstBlank >= 0 ? firstBlank : session.items.length;
  if (open && learned <= session.learned) return { progress, session };

  const cards = { ...progress.cards };
  for (const { questionId, answer } of session.items.slice(session.learned, learned)) {
    if (!answer) continue;
    const key = factKeyOf(bank.byId.get(questionId)!);
    const provesNothing = answer.correct && (session.kind === 'retry' || isTooSoon(cards[key], answer.at));
    if (!provesNothing && !isOldNews(cards[key], answer.at, now)) cards[key] = reviewed(cards[key], questionId, answer);
  }

  const mock = session.kind === 'mock';
  const charted = session.status === 'completed' && (mock || (session.kind === 'practice' && !session.subject));
  const added = charted ? [{ at: session.startedAt, pct: scoreOf(session).pct, mock }] : [];
  return {
    progress: { ...progress, cards, scores: withScores(progress.scores, added) },
    session: { ...session, learned },
  };
}
