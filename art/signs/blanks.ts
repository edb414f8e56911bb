import { BLACK, WHITE, YELLOW } from './colors';
import { inset, polar, rectangle, roundedPath, type Point } from './geometry';
import { ink, shape, svgDocument, type Bounds } from './svg';

/** A sign with nothing on it yet. Call it with the words and symbols to get the finished SVG. */
export type Blank = (...legend: string[]) => string;

/** Coats of paint from the edge inward: each color, and how far in it starts. */
export type Coats = readonly (readonly [color: string, depth: number])[];

export const SQUARE: Bounds = { left: 0, top: 0, width: 100, height: 100 };

export const plate = (outline: readonly Point[], radius: number, coats: Coats) =>
  coats
    .map(([color, depth]) => ink(color, shape(roundedPath(inset(outline, depth), Math.max(0, radius - depth)))))
    .join('');

function boundsOf(outline: readonly Point[], radius: number): Bounds {
  const centers = inset(outline, radius);
  const xs = centers.map(([x]) => x);
  const ys = centers.map(([, y]) => y);
  const left = Math.min(...xs) - radius;
  const top = Math.min(...ys) - radius;
  return { left, top, width: Math.max(...xs) + radius - left, height: Math.max(...ys) + radius - top };
}

export const blank =
  (outline: readonly Point[], radius: number, coats: Coats): Blank =>
  (...legend) =>
    svgDocument(boundsOf(outline, radius), plate(outline, radius, coats), ...legend);

/** A dark border stands a little in from the edge. */
export const bordered = (face: string, border = BLACK, weight = 2): Coats => [
  [face, 0],
  [border, weight * 0.65],
  [face, weight * 1.65],
];

/** A white border runs right to the edge. */
export const whiteEdged = (face: string, weight = 2): Coats => [
  [WHITE, 0],
  [face, weight],
];

export const centered = (width: number, height: number) => rectangle(50 - width / 2, 50 - height / 2, width, height);

export const panel =
  (width: number, height: number, face = WHITE, color = BLACK): Blank =>
  (...legend) =>
    blank(centered(width, height), 5.5, bordered(face, color))(ink(color, ...legend));

/** White on a dark face. */
export const darkPanel =
  (width: number, height: number, face: string): Blank =>
  (...legend) =>
    blank(centered(width, height), 5.5, whiteEdged(face))(ink(WHITE, ...legend));

export const DIAMOND = [0, 90, 180, 270].map((bearing) => polar(52, bearing));
export const diamond = (face = YELLOW) => blank(DIAMOND, 4.8, bordered(face, BLACK, 1.75));

export const OCTAGON = [0, 1, 2, 3, 4, 5, 6, 7].map((side) => polar(54.12, 22.5 + 45 * side));

export const DOWNWARD_TRIANGLE: Point[] = [
  [-4, 6],
  [104, 6],
  [50, 99.5],
];
