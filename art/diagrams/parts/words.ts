import { readFileSync } from 'node:fs';
import { parse, type PathCommand } from 'opentype.js';
import { at, shape } from './shapes';

const file = readFileSync(require.resolve('@expo-google-fonts/overpass/800ExtraBold/Overpass_800ExtraBold.ttf'));
const font = parse(new Uint8Array(file).buffer);
const CAP_HEIGHT = 0.7;

// The library's own toPathData writes NaN for coordinates that are all but whole.
function step(c: PathCommand) {
  if (c.type === 'Z') return 'Z';
  const controls = c.type === 'Q' ? [c.x1, c.y1] : c.type === 'C' ? [c.x1, c.y1, c.x2, c.y2] : [];
  return c.type + [...controls, c.x, c.y].map((value) => Number(value.toFixed(2))).join(' ');
}

/** Outlined capitals, centred on the origin. */
export function words(text: string, height: number, fill: string) {
  const path = font.getPath(text, 0, height / 2, height / CAP_HEIGHT);
  const { x1, x2 } = path.getBoundingBox();
  return at(-(x1 + x2) / 2, 0, shape(path.commands.map(step).join(''), fill));
}
