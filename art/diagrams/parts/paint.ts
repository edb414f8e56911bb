import { COLOR } from './palette';
import { type Art, at, circle, circlePath, pen, rect, shape, stripe, times } from './shapes';

const { white } = COLOR;

export const stopLine = (y: number, left: number, right: number) => stripe(`M${left} ${y}H${right - 1}`, white, 6);

/** Bars across a street that is centred on x = 0. */
export function crosswalk(y: number, halfWidth: number, color: string = white): Art {
  const pitch = 11;
  const count = Math.floor((2 * halfWidth) / pitch);
  return times(count, (index) => rect((index - (count - 1) / 2) * pitch - 3, y - 11, 6, 22, color));
}

export const yieldTriangles = (): Art =>
  times(4, (index) => at(index * 9 - 13.5, 0, shape('M-3.8 -8H3.8L0 8Z', white)));

export const straightArrow = () => shape('M0 -17L9 -2H2.6V17H-2.6V-2H-9Z', white);

export const leftTurnArrow = (): Art => [stripe('M8 20V2Q8 -8 -3 -8', white, 5), shape('M-14 -8L-2 -17V1Z', white)];

export const diamond = () => stripe('M0 -19L10 0L0 19L-10 0Z', white, 3.2);

export const bicycleSymbol = (): Art => [
  [-9.5, 9.5].map((x) => at(x, 4, stripe(circlePath(6), white, 2))),
  pen('M-9.5 4L-5 -9H-1.5M-6.5 -4.5H4.5L9.5 4H1L-6.5 -4.5M1 4L5.2 -7.5M3 -8H8', white, 1.8),
];

export const sharrow = (): Art => [
  [-22, -11].map((y) => at(0, y, shape('M-14 4L0 -5L14 4V10L0 1L-14 10Z', white))),
  at(0, 14, bicycleSymbol()),
];

export const wheelchairSymbol = (): Art => [
  rect(-19, -19, 38, 38, COLOR.blue, 3),
  circle(-3, -11.5, 3.2, white),
  pen('M-3 -7L-2 3H6L10 11L13 10M-2.5 -3H5', white, 2.8),
  pen('M-6.5 -2.5A8.3 8.3 0 1 0 4.6 8', white, 2.4),
];

/** A box of diagonal stripes, with its top left corner at the origin. */
export function hatching(width: number, height: number): Art {
  const pitch = 14;
  const diagonal = (index: number) => {
    const reach = (index + 1) * pitch;
    const startY = Math.min(reach, height);
    const endX = Math.min(reach, width);
    return `M${reach - startY} ${startY}L${endX} ${reach - endX}`;
  };
  return [
    times(Math.ceil((width + height) / pitch) - 1, (index) => stripe(diagonal(index), white, 2.8)),
    stripe(`M0 0H${width}V${height}H0Z`, white, 3),
  ];
}
