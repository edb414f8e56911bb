import { COLOR } from './palette';
import { type Art, at, circle, pen, shape, slab, stripe } from './shapes';
import { words } from './words';

type ArrowTip = { x: number; y: number; heading: number };

/** Where a driver means to go, in a tint of that driver's car. The path ends at the tip. */
export function intent(driver: 'you' | 'other', path: string, { x, y, heading }: ArrowTip): Art {
  const color = driver === 'you' ? '#8FD0FF' : '#FFB673';
  return [stripe(path, color, 5, '8 5'), at(x, y, shape('M0 -13L9 2H-9Z', color), heading)];
}

/** Says which way the top of the picture slopes. */
export function slopeTag(slope: 'UPHILL' | 'DOWNHILL'): Art {
  const width = slope === 'UPHILL' ? 100 : 132;
  return [
    slab(width, 26, COLOR.ink, 13),
    at(15 - width / 2, 0, pen('M0 6V-6M-5 -1L0 -6L5 -1', COLOR.yellow, 2.8)),
    at(8, 0, words(slope, width - 40, 12, COLOR.white)),
  ];
}

/** A dimension line of unknown length, from the origin down the picture. */
export const unknownGap = (length: number): Art => [
  pen(`M-12 0H12M-12 ${length}H12M0 0V${length}`, COLOR.yellow, 2.6),
  circle(0, length / 2, 12.5, COLOR.yellow),
  at(0, length / 2, words('?', 10, 15, COLOR.ink)),
];
