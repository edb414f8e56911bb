import { orangeCar, whiteCar, yourCar } from '../parts/car';
import { type Drawings, tile } from '../parts/frame';
import { LINE, upright } from '../parts/lines';
import { slopeTag } from '../parts/notes';
import { COLOR } from '../parts/palette';
import { divider, HALF_LANE, LANE, offRamp, oneWayRoad, onRamp, RIGHT_LANE, twoWayRoad } from '../parts/road';
import { boulder, cone, tree } from '../parts/roadside';
import { type Art, at, HEADING, shape, stripe, times } from '../parts/shapes';

const RAMP_X = LANE + HALF_LANE;

const merge = (...cars: Art[]) =>
  tile({ span: 240, x: 40, y: 14 }, oneWayRoad(LINE.brokenWhite), at(LANE, 20, onRamp()), cars);

const bendingRoad = (centerPath: string): Art => [
  stripe(centerPath, COLOR.asphalt, 2 * LANE + 10),
  stripe(centerPath, COLOR.white, 2 * LANE + 2),
  stripe(centerPath, COLOR.asphalt, 2 * LANE - 2),
  LINE.brokenYellow(centerPath),
];

export const OPEN_ROAD: Drawings = {
  'scene-narrow-hill': () => {
    const track = 'M14 -120Q0 -80 0 -40V50Q0 80 -12 120';
    return tile(
      { span: 180 },
      stripe(track, COLOR.dirt, 62),
      stripe(track, COLOR.asphalt, 46),
      times(8, (index) => at(-50 - (index % 2) * 24, index * 21 - 62, boulder(), index * 70)),
      times(4, (index) => tree(54 + (index % 2) * 16, index * 38 - 38, 15)),
      at(0, -18, orangeCar(), HEADING.down),
      at(0, 50, yourCar()),
      at(0, -70, slopeTag('UPHILL')),
    );
  },
  'scene-work-zone': () =>
    tile(
      { span: 200 },
      oneWayRoad(LINE.brokenWhite),
      times(5, (index) => at(39 - index * 7.5, -12 - index * 19, cone())),
      at(HALF_LANE, 67, yourCar()),
    ),
  'scene-merge': () => merge(at(HALF_LANE, 74, orangeCar()), at(RAMP_X, 34, yourCar())),
  'scene-merge-other': () => merge(at(HALF_LANE, 42, yourCar()), at(RAMP_X, 34, orangeCar())),
  'scene-freeway-lanes': () =>
    tile(
      { span: 250, x: 34 },
      oneWayRoad(LINE.brokenWhite, LINE.brokenWhite),
      divider(-76),
      at(RAMP_X, 4, offRamp()),
      at(-LANE, 88, yourCar()),
    ),
  'scene-turnout': () =>
    tile(
      { span: 480, x: 20, y: -20 },
      twoWayRoad(LINE.doubleYellow),
      shape('M46 -118L98 -152V-224L46 -256Z', COLOR.asphalt),
      stripe(upright(LANE, -248, -126), COLOR.asphalt, 4),
      LINE.dottedWhite(upright(LANE, -248, -126)),
      times(4, (index) => [
        tree(-100 - (index % 2) * 46, index * 104 - 160, 26),
        tree(170 - (index % 2) * 50, index * 104 - 130, 26),
      ]),
      at(RIGHT_LANE, -102, yourCar()),
      times(5, (index) => at(RIGHT_LANE, index * 58 - 43, index === 0 ? orangeCar() : whiteCar())),
    ),
  'scene-pass-curve': () =>
    tile(
      { span: 210, x: 30 },
      bendingRoad('M0 120V10Q0 -70 90 -70H160'),
      at(27, -12, orangeCar(), 16),
      at(HALF_LANE, 70, yourCar()),
      tree(122, -96, 27),
      tree(118, -56, 28),
      tree(88, -26, 25),
      tree(122, -8, 24),
      tree(78, 16, 22),
      tree(110, 36, 19),
    ),
};
