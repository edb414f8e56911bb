import { aheadArrow } from './arrows';
import { blank, bordered, diamond, panel } from './blanks';
import { BLACK, YELLOW_GREEN } from './colors';
import { rectangle, roundedPath, type Point } from './geometry';
import { words } from './lettering';
import { schoolboy, schoolgirl } from './people';
import { box, ink, mirrored, placed, shape, type SignSet } from './svg';
import { schoolBusFromBehind } from './vehicles';

const PENTAGON: Point[] = [
  [50, 0],
  [100, 50],
  [100, 100],
  [0, 100],
  [0, 50],
];

export const SCHOOL: SignSet = {
  'S1-1': () => blank(PENTAGON, 6, bordered(YELLOW_GREEN, BLACK, 2.4))(schoolgirl(), schoolboy()),
  'S3-1': () =>
    diamond(YELLOW_GREEN)(
      placed(50, 42.5, 0.82, aheadArrow()),
      schoolBusFromBehind(),
      placed(24, 53.6, 0.4, schoolboy()),
      placed(66, 52.9, 0.44, mirrored(schoolgirl())),
      box(27.5, 69.3, 45, 1.2),
    ),
  'S5-1': () =>
    panel(52, 100)(
      box(26, 3, 48, 16.5),
      ink(YELLOW_GREEN, shape(roundedPath(rectangle(27.3, 3.3, 45.4, 14.7), [2.2, 2.2]))),
      words('SCHOOL', { size: 8.3, width: 39, y: 10.7 }),
      words('SPEED|LIMIT', { size: 8.3, width: 37, y: 35, pitch: 12.3 }),
      words('20', { size: 21, width: 37, y: 60.5 }),
      words('WHEN|FLASHING', { size: 6, width: 35, y: 84.5, pitch: 9 }),
    ),
  'S5-2': () => panel(80, 100)(words('END|SCHOOL|ZONE', { size: 13.5, width: 58, pitch: 23 })),
};
