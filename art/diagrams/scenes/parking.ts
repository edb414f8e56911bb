import { orangeCar, type Side, steeredCar, whiteCar, yourCar } from '../parts/car';
import { type Drawings, tile } from '../parts/frame';
import { FAR, LINE, upright } from '../parts/lines';
import { slopeTag, unknownGap } from '../parts/notes';
import { crosswalk } from '../parts/paint';
import { COLOR } from '../parts/palette';
import { pavement } from '../parts/road';
import { hydrant } from '../parts/roadside';
import { type Art, at, circle, stripe, times } from '../parts/shapes';
import { block, paved } from '../parts/streets';

const CURB_X = 30;
const PARKED_X = 10;
const CENTER_LINE_X = -56;

const curbside = (): Art => [paved(), block({ left: CURB_X }), stripe(upright(CURB_X + 2), COLOR.concrete, 4)];

const centerLine = (from?: number) => LINE.brokenYellow(upright(CENTER_LINE_X, from));

const dirtShoulder = (): Art => [
  stripe(upright(14), COLOR.dirt, 56),
  times(22, (index) => circle(((index * 19) % 46) - 8, index * 7 - 74, 1.2, COLOR.dirtDark)),
  pavement(-FAR, -12),
  LINE.edge(upright(-16)),
];

const onSlope = (slope: 'UPHILL' | 'DOWNHILL', roadside: () => Art) => () =>
  tile({ span: 150 }, roadside(), centerLine(), at(PARKED_X, 20, yourCar()), at(0, -54, slopeTag(slope)));

const wheelsTurned = (toward: Side) => () => tile({ span: 86, x: 13 }, curbside(), at(4, 0, steeredCar(toward)));

export const PARKING: Drawings = {
  'scene-park-downhill': onSlope('DOWNHILL', curbside),
  'scene-park-uphill': onSlope('UPHILL', curbside),
  'scene-park-no-curb': onSlope('UPHILL', dirtShoulder),
  'scene-wheels-left': wheelsTurned('left'),
  'scene-wheels-right': wheelsTurned('right'),
  'scene-park-hydrant': () =>
    tile(
      { span: 150 },
      curbside(),
      centerLine(),
      at(45, -46, hydrant()),
      at(PARKED_X, -44, unknownGap(54)),
      at(PARKED_X, 41, yourCar()),
    ),
  'scene-park-crosswalk': () =>
    tile(
      { span: 160 },
      curbside(),
      centerLine(-34),
      at(CURB_X - 66, 0, crosswalk(-57, 66)),
      at(PARKED_X, -41, unknownGap(54)),
      at(PARKED_X, 44, yourCar()),
    ),
  'scene-parallel-park': () =>
    tile(
      { span: 204, x: -8 },
      curbside(),
      centerLine(),
      at(PARKED_X + 1, -66, orangeCar()),
      at(PARKED_X + 1, 68, whiteCar()),
      at(-29, -64, yourCar()),
    ),
};
