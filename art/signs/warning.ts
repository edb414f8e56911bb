import { aheadArrow, arrow } from './arrows';
import { cow, deer } from './animals';
import { blank, bordered, centered, diamond, DOWNWARD_TRIANGLE, OCTAGON, panel, plate, whiteEdged } from './blanks';
import { BLACK, GREEN, RED, WHITE, YELLOW } from './colors';
import { polar, type Point } from './geometry';
import { words } from './lettering';
import { pedestrian, wheelchair } from './people';
import { box, disc, ink, line, mirrored, moved, placed, shape, turned, type SignSet } from './svg';
import { island } from './symbols';
import { bicycle, carFromBehind, fireEngine, tractor, truck, truckOnHill } from './vehicles';

const warn = diamond();

const PENNANT: Point[] = [
  [0, 7.5],
  [108, 50],
  [0, 92.5],
];

/** One of the three arrows that run counterclockwise round a roundabout. */
const circling = () =>
  arrow(`M${polar(22, 48).join(' ')} A22 22 0 0 0 ${polar(22, -6).join(' ')} L45.5 28.8`, 7.5, {
    span: 19,
    length: 12.5,
  });

const rightLaneEnds = () =>
  box(33, 26, 7.5, 48) + shape('M51.5 26H59V39.5L70 54V74H62.5V56.5L51.5 42Z') + line('M51.5 55v5m0 2v5m0 2v5', 3);

const dividedHighway = () =>
  island(50, 19.5, 16.5, 26) +
  arrow('M61 79 L61 73 C61 62 69.5 61 69.5 50 L69.5 41', 8.3) +
  arrow('M31 30.5 L31 37 C31 48 39.5 49 39.5 60 L39.5 67.5', 8.3);

const straightOn = () => arrow('M60.7 77 L60.7 41', 9);
const skidMark = () => line('M37.5 48C37.5 52 22.5 50 22.5 56C22.5 62 43 62 43 68.5Q43 74 36.5 78', 3);
const downAndRight = () => arrow('M57.5 34.5 L68.5 48', 9.5);
const clearanceArrow = () => arrow('M50 35 L50 23', 7.5, { span: 20, length: 12.5 });

export const WARNING: SignSet = {
  'W1-1': () => warn(arrow('M63 73 L63 47 Q63 40.5 56.5 40.5 L43 40.5', 11)),
  'W1-2': () => warn(arrow('M64 74 L64 59 Q64 44 50 38 L46.5 36.5', 11)),
  'W1-3': () => warn(arrow('M63.5 76 L63.5 58 Q63.5 52 57.5 52 L47.5 52 Q41.5 52 41.5 46 L41.5 36', 10.3)),
  'W1-4': () => warn(arrow('M63.5 75.5 L63.5 68 C63.5 52 40.5 56 40.5 40 L40.5 36', 10.3)),
  'W1-5': () =>
    warn(
      arrow('M50 85 L50 80 C50 73 40.5 73 40.5 65 C40.5 54 59.5 59 59.5 48.5 C59.5 40 47.5 43 46.8 34 L46.5 30', 9.5),
    ),
  'W1-6': () => panel(100, 50, YELLOW)(arrow('M10 50 L65 50', 13.5, { span: 37, length: 25.5 })),
  'W1-8': () => blank(centered(75, 100), 6, [[YELLOW, 0]])(shape('M15.5 3H50L84.5 50L50 97H15.5L50 50Z')),
  'W2-1': () => warn(line('M50 19.5v61M19.5 50h61', 12)),
  'W2-2': () => warn(line('M44 19.5v61M44 50H74.5', 12)),
  'W2-4': () => warn(line('M24 39H76M50 39V83.5', 12)),
  'W2-5': () => warn(line('M50 85V53L25 32M50 53L75 32', 12)),
  'W2-6': () => warn(...[0, 120, 240].map((degrees) => turned(degrees, circling()))),
  'W3-1': () => warn(aheadArrow(), placed(50, 62, 0.385, plate(OCTAGON, 0, whiteEdged(RED, 3)))),
  'W3-2': () =>
    warn(aheadArrow(), placed(50, 65, 0.52, plate(DOWNWARD_TRIANGLE, 5, [...whiteEdged(RED), [WHITE, 17]]))),
  'W3-3': () =>
    warn(
      box(38.3, 18, 23.4, 64),
      ...[RED, YELLOW, GREEN].map((color, i) => ink(color, disc(50, 29.5 + 20.5 * i, 8.6))),
    ),
  'W4-1': () => warn(arrow('M50 77 L50 39', 10.5), line('M50 42Q53 58 66 69.5', 9)),
  'W4-2L': () => warn(mirrored(rightLaneEnds())),
  'W4-2R': () => warn(rightLaneEnds()),
  'W4-3': () =>
    warn(
      arrow('M35 76 L35 39', 8),
      arrow('M80 62.5 L71 54 Q65.5 48.5 65.5 42 L65.5 39', 8),
      line('M50 12v6m0 4.5v6m0 4.5v6m0 4.5V87M50 46Q51 58 59 64.5L69.5 74', 2.8),
    ),
  'W5-1': () => warn(words('ROAD|NARROWS', { size: 12, width: 72, y: 42, pitch: 19 })),
  'W5-2': () => warn(words('NARROW|BRIDGE', { size: 12, width: 62, y: 50.5, pitch: 18.5 })),
  'W6-1': () => warn(dividedHighway()),
  'W6-2': () => warn(turned(180, dividedHighway())),
  'W6-3': () => warn(straightOn(), turned(180, straightOn())),
  'W7-1': () => warn(placed(51, 49, 0.97, truckOnHill())),
  'W8-1': () => warn(words('BUMP', { size: 17, width: 60 })),
  'W8-2': () => warn(words('DIP', { size: 19.5, width: 44, x: 51 })),
  'W8-4': () => warn(words('SOFT|SHOULDER', { size: 12, width: 68, y: 44.5, pitch: 18.5 })),
  'W8-5': () => warn(carFromBehind(), skidMark(), moved(26, 0, skidMark())),
  'W8-9': () => warn(words('LOW|SHOULDER', { size: 12, width: 68, y: 44.5, pitch: 18.5 })),
  'W8-13': () => warn(words('BRIDGE|ICES BEFORE|ROAD', { size: 10, width: 71, pitch: 16 })),
  'W8-17': () => warn(moved(-3, 4, turned(11, carFromBehind())), shape('M13 56H58.5v7.5H80.5l-2.3 2.3H22.8Z')),
  'W9-1': () => warn(words('RIGHT|LANE|ENDS', { size: 12, width: 44, y: 51, pitch: 18 })),
  'W11-1': () => warn(bicycle()),
  'W11-2': () => warn(pedestrian()),
  'W11-3': () => warn(deer()),
  'W11-4': () => warn(cow()),
  'W11-5': () => warn(tractor()),
  'W11-8': () => warn(fireEngine()),
  'W11-9': () => warn(mirrored(wheelchair())),
  'W11-10': () => warn(truck()),
  'W12-1': () => warn(downAndRight(), mirrored(downAndRight())),
  'W12-2': () => warn(clearanceArrow(), turned(180, clearanceArrow()), words(`12'-6"`, { size: 19, width: 66 })),
  'W13-1P': () =>
    blank(
      centered(100, 100),
      8,
      bordered(YELLOW, BLACK, 3),
    )(words('35', { size: 44, width: 76, y: 36.5 }), words('MPH', { size: 16.7, width: 58, y: 78 })),
  'W14-1': () => warn(words('DEAD|END', { size: 14.5, width: 49, y: 51, pitch: 24 })),
  'W14-2': () => warn(words('NO|OUTLET', { size: 14.5, width: 67, y: 42.5, pitch: 24 })),
  'W14-3': () =>
    blank(
      PENNANT,
      4.5,
      bordered(YELLOW, BLACK, 1.75),
    )(words('NO|PASSING|ZONE', { size: 11, width: 56, x: 7.5, y: 49, pitch: 15, flushLeft: true })),
};
