import { readFileSync } from 'node:fs';
import { parse } from 'opentype.js';
import { at, shape } from './shapes';

const file = readFileSync(require.resolve('@expo-google-fonts/overpass/800ExtraBold/Overpass_800ExtraBold.ttf'));
const font = parse(new Uint8Array(file).buffer);
const CAP_HEIGHT = 0.7;

/** Outlined capitals, centred on the origin. */
export function words(text: string, height: number, fill: string) {
  const path = font.getPath(text, 0, height / 2, height / CAP_HEIGHT);
  const { x1, x2 } = path.getBoundingBox();
  return at(-(x1 + x2) / 2, 0, shape(path.toPathData(2), fill));
}
