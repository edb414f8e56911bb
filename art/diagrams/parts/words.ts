import { words as signWords } from '../../signs/lettering';
import { element } from './shapes';

const EXTRA_WEIGHT = 0.06;

/** The signs' lettering, centred on the origin and made bolder to read at a diagram's small sizes. */
export const words = (text: string, width: number, height: number, color: string) =>
  element(
    'g',
    { fill: color, stroke: color, 'stroke-width': height * EXTRA_WEIGHT, 'stroke-linejoin': 'round' },
    signWords(text, { size: height, width, x: 0, y: 0 }),
  );
