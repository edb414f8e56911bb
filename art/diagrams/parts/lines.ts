import { COLOR } from './palette';
import { type Art, at, stripe } from './shapes';

/** Beyond the edge of every picture. */
export const FAR = 300;

const PAIR_OFFSET = 3;

/** Paints a line along a path. Paired lines sit side by side, so their path must run up the picture. */
export type Line = (path: string) => Art;

const paint =
  (color: string, width: number, dashes?: string): Line =>
  (path) =>
    stripe(path, color, width, dashes);

const pair =
  (left: Line, right: Line): Line =>
  (path) => [at(-PAIR_OFFSET, 0, left(path)), at(PAIR_OFFSET, 0, right(path))];

const solidYellow = paint(COLOR.yellow, 3.4);
const brokenYellow = paint(COLOR.yellow, 3.4, '19 15');
const solidWhite = paint(COLOR.white, 3.4);

export const LINE = {
  edge: paint(COLOR.white, 2),
  /** The left edge of a one-way or divided road. */
  yellowEdge: paint(COLOR.yellow, 2),
  solidWhite,
  brokenWhite: paint(COLOR.white, 3.4, '19 15'),
  dottedWhite: paint(COLOR.white, 3, '6 6'),
  wideDottedWhite: paint(COLOR.white, 6.5, '8 7'),
  doubleWhite: pair(solidWhite, solidWhite),
  brokenYellow,
  doubleYellow: pair(solidYellow, solidYellow),
  yellowSolidOnRight: pair(brokenYellow, solidYellow),
  yellowSolidOnLeft: pair(solidYellow, brokenYellow),
} satisfies Record<string, Line>;

export const upright = (x: number, from = -FAR, to = FAR) => `M${x} ${from}V${to}`;
