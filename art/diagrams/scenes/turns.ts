import { orangeCar, type Side, yourCar } from '../parts/car';
import { type Drawings, tile } from '../parts/frame';
import { FAR, LINE } from '../parts/lines';
import { straightArrow } from '../parts/paint';
import { HALF_LANE, LANE, laneLines, RIGHT_LANE, TWO_LANES_EACH_WAY } from '../parts/road';
import { trafficLight } from '../parts/roadside';
import { at, HEADING, turned } from '../parts/shapes';
import { allFourWays, approach, block, crossroads, paved } from '../parts/streets';

/** Half the width of a street with two lanes each way. */
const WIDE = 2 * LANE;

const wideApproach = (mouth: number) => approach({ mouth, lines: TWO_LANES_EACH_WAY });

const turnBetweenWideStreets = (blinker: Side, yourX: number) => () =>
  tile(
    { span: 296, x: blinker === 'left' ? -14 : 14, y: 28 },
    crossroads(WIDE, WIDE),
    allFourWays(wideApproach(WIDE)),
    at(yourX, 135, yourCar({ blinker })),
  );

export const TURNS: Drawings = {
  'scene-left-two-way': turnBetweenWideStreets('left', RIGHT_LANE),
  'scene-right-turn': turnBetweenWideStreets('right', LANE + HALF_LANE - 3),
  'scene-left-one-to-two': () => {
    const lines = [LINE.brokenWhite, LINE.brokenWhite];
    const half = LANE + HALF_LANE;
    return tile(
      { span: 340, y: 62 },
      crossroads(half, WIDE),
      [HEADING.left, HEADING.right].map((heading) => turned(heading, wideApproach(half))),
      approach({ mouth: WIDE, lines, oneWay: true }),
      laneLines(lines, -WIDE - 6, -FAR),
      [-LANE, LANE].map((x) => at(x, 200, straightArrow())),
      at(0, 198, yourCar()),
    );
  },
  'scene-left-one-to-one': () => {
    const lines = [LINE.brokenWhite];
    const oneWayStreet = [approach({ lines, oneWay: true }), laneLines(lines, -LANE - 8, -FAR)];
    return tile(
      { span: 230, y: 8 },
      crossroads(),
      oneWayStreet,
      turned(HEADING.left, oneWayStreet),
      [-HALF_LANE, HALF_LANE].map((offset) => [
        at(offset, -80, straightArrow()),
        [-82, 86].map((x) => at(x, offset, straightArrow(), HEADING.left)),
      ]),
      at(HALF_LANE, 88, straightArrow()),
      at(76, -73, trafficLight('red')),
      at(-HALF_LANE + 2, 90, yourCar({ blinker: 'left' })),
    );
  },
  'scene-pass-left-turner': () =>
    tile(
      { span: 250, x: -28, y: -12 },
      paved(),
      block({ left: WIDE }),
      block({ right: -WIDE, bottom: -96 }),
      block({ right: -WIDE, top: -26 }),
      laneLines([LINE.doubleYellow], -24),
      laneLines([LINE.doubleYellow], -FAR, -98),
      [-LANE, LANE].map((x) => at(x, 0, laneLines([LINE.brokenWhite]))),
      LINE.brokenYellow(`M${-WIDE - 8} -61H${-FAR}`),
      at(RIGHT_LANE, -22, orangeCar({ blinker: 'left' })),
      at(RIGHT_LANE, 76, yourCar()),
    ),
};
