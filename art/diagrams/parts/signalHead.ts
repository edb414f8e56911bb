import { COLOR, LAMP } from './palette';
import { type Art, at, circle, faded, pen, rays, slab, turned } from './shapes';

const LENSES = ['red', 'yellow', 'green'] as const;
const RADIUS = 26;
const PITCH = 59;

export type Lens = (typeof LENSES)[number];
export type Aspect = { lit?: Lens; arrowHeading?: number; flashing?: boolean };

export const litLens = (color: string, radius: number): Art => [
  faded(0.3, circle(0, 0, radius * 1.16, color)),
  circle(0, 0, radius, color),
  faded(0.22, circle(0, 0, radius * 0.66, COLOR.white)),
];

const arrowLens = (color: string, heading: number): Art => [
  faded(0.16, circle(0, 0, RADIUS + 2, color)),
  turned(heading, pen('M0 18V-16M-15 -3L0 -18L15 -3', color, 8)),
];

/** Yellow rays are darkened, to show on a pale page. */
const flash = (lens: Lens) =>
  rays([63, 90, 117, 243, 270, 297], 51, 71, lens === 'yellow' ? COLOR.amber : LAMP[lens], 7);

function lensArt(lens: Lens, { lit, arrowHeading, flashing }: Aspect): Art {
  if (lens !== lit) return circle(0, 0, RADIUS, LAMP.off);
  const face = arrowHeading === undefined ? litLens(LAMP[lens], RADIUS) : arrowLens(LAMP[lens], arrowHeading);
  return [face, flashing ? flash(lens) : ''];
}

export const signalHead = (aspect: Aspect): Art => [
  slab(76, 194, COLOR.ink, 22),
  LENSES.map((lens, index) => at(0, (index - 1) * PITCH, lensArt(lens, aspect))),
];
