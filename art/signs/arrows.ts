import { direction, roundedPath, type Point } from './geometry';
import { line, shape } from './svg';

/** The head's full span and its length beyond the shaft. */
type Head = { span?: number; length?: number };

/**
 * A standard barbed arrow. `shaft` is path data in absolute x y pairs; the head sits on its last point and
 * carries on in the direction of its last step.
 */
export function arrow(shaft: string, width: number, { span = width * 2.85, length = width * 2 }: Head = {}): string {
  const numbers = (shaft.match(/-?[\d.]+(e-\d+)?/g) ?? []).map(Number);
  const [fromX = 0, fromY = 0, x = 0, y = 0] = numbers.slice(-4);
  const [dx, dy] = direction([fromX, fromY], [x, y]);
  const at = (ahead: number, aside: number): Point => [x + dx * ahead - dy * aside, y + dy * ahead + dx * aside];

  const sweep = span * 0.125;
  const overlap = width * 0.05;
  const head = [
    at(length, 0),
    at(-sweep, span * 0.55),
    at(-overlap, width / 2),
    at(-overlap, -width / 2),
    at(-sweep, -span * 0.55),
  ];
  const barb = span * 0.05;
  return line(shaft, width) + shape(roundedPath(head, [span * 0.01, barb, 0, 0, barb]));
}

/** The squat arrow at the top of a diamond that means "ahead". */
export const aheadArrow = () => arrow('M50 35 L50 23', 11.5, { span: 38, length: 16 });
