import * as v from 'valibot';
import { mergeProgress, type Card, type Progress } from '../../rules/study/progress';
import type { Codec } from './vault';

const within = (low: number, high: number) => v.pipe(v.number(), v.minValue(low), v.maxValue(high));
const Count = within(0, 1e9);
const Moment = within(0, 1e14);

const PackedCard = v.strictTuple([
  v.pipe(v.string(), v.regex(/^[01]+$/)),
  Count,
  Count,
  Moment,
  Moment,
  v.picklist([1, 2, 3]),
  within(0.001, 1e6),
  within(1, 10),
]);

const Packed = v.object({
  cards: v.record(v.string(), PackedCard),
  scores: v.array(v.object({ at: Moment, pct: within(0, 100), mock: v.boolean() })),
  saved: v.record(v.string(), Count),
});

const mapValues = <A, B>(record: Record<string, A>, map: (value: A) => B): Record<string, B> =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value)]));

const short = (value: number): number => Number(value.toPrecision(4));

const packCard = (c: Card): unknown[] => [
  c.outcomes,
  c.reps,
  c.lastVariant,
  c.lastAt,
  c.dueAt - c.lastAt,
  c.phase,
  short(c.stability),
  short(c.difficulty),
];

function unpackCard(packed: v.InferOutput<typeof PackedCard>): Card {
  const [outcomes, reps, lastVariant, lastAt, wait, phase, stability, difficulty] = packed;
  return { outcomes, reps, lastVariant, lastAt, dueAt: lastAt + wait, phase, stability, difficulty };
}

export const progressCodec: Codec<Progress> = {
  encode: (progress) => ({ ...progress, cards: mapValues(progress.cards, packCard) }),
  decode(data) {
    const packed = v.parse(Packed, data);
    return { ...packed, cards: mapValues(packed.cards, unpackCard) };
  },
  merge: mergeProgress,
};
