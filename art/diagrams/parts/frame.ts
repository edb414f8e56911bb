import { COLOR } from './palette';
import { type Art, at, element, scaled, slab } from './shapes';

const SIZE = 200;
const CORNER_RADIUS = 14;

export type Drawings = Record<string, () => string>;

/** The square of the world that a picture shows: its side, and the point at its centre. */
type View = { span: number; x?: number; y?: number };

const rounded = (svg: string) =>
  svg.replace(/-?\d+\.\d{3,}(e-\d+)?/g, (number) => String(Number(Number(number).toFixed(2))));

/** A standalone picture on a transparent ground, with the origin at its centre. */
export const cutout = (...art: Art[]) =>
  rounded(
    element(
      'svg',
      { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${SIZE} ${SIZE}` },
      at(SIZE / 2, SIZE / 2, art),
    ),
  );

/** A standalone picture that fills its square, on grass. */
export const tile = ({ span, x = 0, y = 0 }: View, ...art: Art[]) =>
  cutout(
    element('clipPath', { id: 'corners' }, slab(SIZE, SIZE, COLOR.white, CORNER_RADIUS)),
    element('g', { 'clip-path': 'url(#corners)' }, [
      slab(SIZE, SIZE, COLOR.grass),
      scaled(SIZE / span, at(-x, -y, art)),
    ]),
  );
