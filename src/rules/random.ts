/** A source of numbers in [0, 1). Rules take one so that a test can replay them. */
export type Random = () => number;

/** A small linear congruential generator with a scrambled output: repeatable, and no use for secrets. */
export function seeded(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    const mixed = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d);
    return (Math.imul(mixed ^ (mixed >>> 12), 0x297a2d39) >>> 0) / 2 ** 32;
  };
}

/** A random order in which an item of twice the weight is twice as likely to come next. */
export function weightedOrder<T>(items: readonly T[], weightOf: (item: T) => number, random: Random): T[] {
  return items
    .map((item) => ({ item, arrival: -Math.log(1 - random()) / weightOf(item) }))
    .sort((a, b) => a.arrival - b.arrival)
    .map(({ item }) => item);
}

export const shuffled = <T>(items: readonly T[], random: Random): T[] => weightedOrder(items, () => 1, random);
