import { BLACK } from './colors';
import { rectangle, roundedPath } from './geometry';

// Every sign is laid out in the middle of a 100 by 100 square, then cropped to its edges.
// Shapes carry no color of their own: they are black until `ink` says otherwise.

export type SignSet = Record<string, () => string>;
export type Bounds = { left: number; top: number; width: number; height: number };

export const shape = (d: string) => `<path d="${d}"/>`;

/** A shape whose inner outlines are holes. */
export const pierced = (...outlines: string[]) => `<path fill-rule="evenodd" d="${outlines.join('')}"/>`;

export const line = (d: string, width: number, cap: 'butt' | 'round' = 'butt') =>
  `<path d="${d}" fill="none" stroke="currentColor" stroke-width="${width}" stroke-linecap="${cap}" stroke-linejoin="round"/>`;

export const disc = (x: number, y: number, radius: number) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`;

export const ring = (x: number, y: number, radius: number, width: number) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="currentColor" stroke-width="${width}"/>`;

export const box = (left: number, top: number, width: number, height: number, radius = 0) =>
  shape(roundedPath(rectangle(left, top, width, height), radius));

export const ink = (color: string, ...parts: string[]) =>
  `<g fill="${color}">${parts.join('').replaceAll('currentColor', color)}</g>`;

const transformed = (transform: string, parts: string[]) => `<g transform="${transform}">${parts.join('')}</g>`;

export const moved = (right: number, down: number, ...parts: string[]) =>
  transformed(`translate(${right} ${down})`, parts);

/** Turned clockwise about the middle of the square. */
export const turned = (degrees: number, ...parts: string[]) => transformed(`rotate(${degrees} 50 50)`, parts);

export const mirrored = (...parts: string[]) => transformed('matrix(-1 0 0 1 100 0)', parts);

/** Scales a drawing and puts the middle of its square at `x`, `y`. */
export const placed = (x: number, y: number, scale: number, ...parts: string[]) =>
  transformed(`translate(${x - 50 * scale} ${y - 50 * scale}) scale(${scale})`, parts);

// Only computed numbers are this long. Borrowed path data is compact, and rounding it would run its numbers together.
const LONG_NUMBER = /-?\d+\.\d{4,}(e-\d+)?|-?\d(\.\d+)?e-\d+/g;

export function svgDocument({ left, top, width, height }: Bounds, ...parts: string[]): string {
  const body = moved(-left, -top, ink(BLACK, ...parts));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
  return svg.replace(LONG_NUMBER, (number) => String(Math.round(Number(number) * 100) / 100));
}
