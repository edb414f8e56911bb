import { readFileSync } from 'node:fs';
import { mirrored, placed, shape } from './svg';

/** One outline from a Mapillary sign icon (MIT), enlarged from its 24 unit square to ours. */
function silhouette(icon: string, pathIndex: number): string {
  const file = require.resolve(`@rapideditor/mapillary_sprite_source/package_signs/${icon}.svg`);
  const d = [...readFileSync(file, 'utf8').matchAll(/ d="([^"]+)"/g)][pathIndex]?.[1];
  if (!d) throw new Error(`The icon ${icon} has no path ${pathIndex}`);
  return `<g transform="scale(4.167)">${shape(d)}</g>`;
}

export const deer = () => placed(50, 53, 1.05, mirrored(silhouette('warning--wild-animals--g5', 3)));

export const cow = () => placed(52, 51, 1.15, silhouette('warning--domestic-animals--g3', 2));
