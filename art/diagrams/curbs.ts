import { type Drawings, tile } from './parts/frame';
import { COLOR } from './parts/palette';
import { tree } from './parts/roadside';
import { type Art, faded, rect, stripe, times, turned } from './parts/shapes';

const band = (top: number, bottom: number, color: string) => rect(-150, top, 300, bottom - top, color);

/** Darker than in the scenes, so that white paint stands out beside it. */
const sidewalk = (): Art => [
  band(-58, 0, COLOR.concrete),
  faded(
    0.16,
    times(5, (index) => stripe(`M${index * 64 - 140} -58l22 58`, COLOR.ink, 1.8)),
  ),
];

const curb = (paint: string) => () =>
  tile(
    { span: 200 },
    turned(-14, [
      [-70, -42, 52].map((x, index) => tree(x, -82 - (index % 2) * 8, 18)),
      sidewalk(),
      band(46, 150, COLOR.asphalt),
      band(0, 46, paint),
      faded(0.13, [
        band(22, 46, COLOR.ink),
        times(3, (index) => stripe(`M${index * 128 - 118} 0l8 22v24`, COLOR.ink, 1.8)),
      ]),
      faded(0.25, [band(-1.5, 0, COLOR.ink), band(46, 53, COLOR.ink)]),
    ]),
  );

export const CURBS: Drawings = {
  'curb-white': curb(COLOR.white),
  'curb-green': curb(COLOR.green),
  'curb-yellow': curb(COLOR.yellow),
  'curb-red': curb(COLOR.red),
  'curb-blue': curb(COLOR.blue),
};
