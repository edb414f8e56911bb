import { blank, centered, DIAMOND } from './blanks';
import { EMBLEM_ORANGE, PLACARD_RED, RED, WHITE, YELLOW } from './colors';
import { words } from './lettering';
import { ink, mirrored, placed, shape, svgDocument, type SignSet } from './svg';
import { flame } from './symbols';

const MARKER_WIDTH = 100 / 3;
const STRIPE = 11.1;

/** Black stripes that slope down to the right, toward the side on which traffic passes a left-hand marker. */
function stripes(): string {
  const left = 50 - MARKER_WIDTH / 2;
  /** The line where a stripe's edge crosses the marker, with its ends held to the marker's top and bottom. */
  const edge = (y: number) => {
    const from = Math.min(MARKER_WIDTH, Math.max(0, -y));
    const to = Math.max(0, Math.min(MARKER_WIDTH, 100 - y));
    return [from, to].map((x) => `${left + x} ${y + x}`);
  };
  const bands = Array.from({ length: 6 }, (_, band) => {
    const top = -2 * STRIPE + band * 2 * STRIPE;
    return `M${[...edge(top), ...edge(top + STRIPE).reverse()].join('L')}Z`;
  });
  return shape(bands.join(''));
}

const objectMarker = blank(centered(MARKER_WIDTH, 100), 0, [[YELLOW, 0]]);

/** Warnings that are fixed to an obstacle or carried by a vehicle. */
export const MARKERS: SignSet = {
  'OM3-L': () => objectMarker(stripes()),
  'OM3-R': () => objectMarker(mirrored(stripes())),
  SMV: () =>
    svgDocument(
      { left: 0, top: 7, width: 100, height: 86.6 },
      ink(RED, shape('M43.7 7H56.3L100 82.7L93.7 93.6H6.3L0 82.7Z')),
      ink(EMBLEM_ORANGE, shape('M50 17.5L87.7 82.7H12.3Z')),
    ),
  HAZMAT: () =>
    blank(DIAMOND, 2.5, [
      [PLACARD_RED, 0],
      [WHITE, 3],
      [PLACARD_RED, 4.2],
    ])(ink(WHITE, placed(50, 57, 1.05, flame()), words('3', { size: 19, width: 13.5, y: 73 }))),
};
