/** What the app knows of one fact. */
export interface Card {
  /** "1" for right and "0" for wrong: the first answer ever, then the latest few. */
  outcomes: string;
  /** How many answers have counted. Of two copies of a card, the one with more is the newer. */
  reps: number;
  /** The number that ends the id of the question last asked, so that another can be asked next. */
  lastVariant: number;
  lastAt: number;
  dueAt: number;
  /** The scheduler's own state. */
  phase: number;
  stability: number;
  difficulty: number;
}

export interface PastScore {
  at: number;
  pct: number;
  mock: boolean;
}

/** Everything learned in one state. It outlives the History records that it came from. */
export interface Progress {
  cards: Record<string, Card>;
  scores: PastScore[];
  /** Question id to a counter that each toggle raises: odd means saved, and the higher of two copies is the newer. */
  saved: Record<string, number>;
}

/** The learner as the study rules see them. */
export interface Learner {
  cards: Progress['cards'];
  adult: boolean;
  /** A local calendar day, as YYYY-MM-DD. */
  testDate: string | null;
  now: number;
}

export const NO_PROGRESS: Progress = { cards: {}, scores: [], saved: {} };

const SCORES_KEPT = 20;

export const variantOf = (questionId: string): number => Number(questionId.split('-')[2]);

export const isMissed = (card: Pick<Card, 'outcomes'> | undefined): boolean => card?.outcomes.endsWith('0') ?? false;

export const isSaved = (progress: Progress, questionId: string): boolean => (progress.saved[questionId] ?? 0) % 2 === 1;

export const savedIds = (progress: Progress): string[] =>
  Object.keys(progress.saved).filter((id) => isSaved(progress, id));

export const toggleSaved = (progress: Progress, questionId: string): Progress => ({
  ...progress,
  saved: { ...progress.saved, [questionId]: (progress.saved[questionId] ?? 0) + 1 },
});

/** Keeps the latest mocks and the latest practices, so that a run of one kind does not push out the other. */
export function withScores(scores: readonly PastScore[], added: readonly PastScore[]): PastScore[] {
  const all = [...scores, ...added.filter(({ at }) => !scores.some((score) => score.at === at))];
  const kept = [true, false].flatMap((mock) => all.filter((score) => score.mock === mock).slice(-SCORES_KEPT));
  return all.filter((score) => kept.includes(score));
}

function newest<T>(stored: Record<string, T>, mine: Record<string, T>, ageOf: (value: T) => number): Record<string, T> {
  const merged = { ...stored };
  for (const [key, value] of Object.entries(mine)) {
    const other = stored[key];
    if (other === undefined || ageOf(value) >= ageOf(other)) merged[key] = value;
  }
  return merged;
}

export const mergeProgress = (stored: Progress, mine: Progress): Progress => ({
  cards: newest(stored.cards, mine.cards, (card) => card.reps),
  scores: withScores(stored.scores, mine.scores),
  saved: newest(stored.saved, mine.saved, (toggles) => toggles),
});
