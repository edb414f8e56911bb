import { FAR, LINE, type Line } from './lines';
import { crosswalk, stopLine } from './paint';
import { COLOR } from './palette';
import { HALF_LANE, LANE, laneLines, pavement } from './road';
import { type Art, HEADING, rect, turned } from './shapes';

const CURB = 2.5;
const SIDEWALK = 17;
const CORNER_RADIUS = 15;

type Bounds = { left?: number; right?: number; top?: number; bottom?: number };

/** Asphalt everywhere; streets are what the blocks laid over it leave bare. */
export const paved = () => pavement(-FAR, FAR);

/** A lawn ringed by a sidewalk and a curb. A side that is left out runs off the picture. */
export function block({ left = -FAR, right = FAR, top = -FAR, bottom = FAR }: Bounds): Art {
  const layer = (inset: number, fill: string) =>
    rect(
      left + inset,
      top + inset,
      right - left - 2 * inset,
      bottom - top - 2 * inset,
      fill,
      Math.max(CORNER_RADIUS - inset, 5),
    );
  return [layer(0, COLOR.concrete), layer(CURB, COLOR.sidewalk), layer(SIDEWALK, COLOR.grass)];
}

/** Two streets that cross at the origin, given the half width of yours and of the other. */
export const crossroads = (yours = LANE, cross = LANE): Art => [
  paved(),
  block({ right: -yours, bottom: -cross }),
  block({ left: yours, bottom: -cross }),
  block({ right: -yours, top: cross }),
  block({ left: yours, top: cross }),
];

type Approach = { mouth?: number; lines?: Line[]; hasCrosswalk?: boolean; oneWay?: boolean };

/** The paint on the street below a junction, whose edge is at y = mouth. */
export function approach({ mouth = LANE, lines = [LINE.doubleYellow], hasCrosswalk, oneWay }: Approach = {}): Art {
  const half = (lines.length + 1) * HALF_LANE;
  const stopAt = mouth + (hasCrosswalk ? 36 : 12);
  return [
    laneLines(lines, stopAt - 3),
    hasCrosswalk ? crosswalk(mouth + 15, half) : '',
    stopLine(stopAt, oneWay ? -half : 6, half),
  ];
}

export const allFourWays = (art: Art): Art => Object.values(HEADING).map((heading) => turned(heading, art));
