import { FAR, LINE, type Line, upright } from './lines';
import { COLOR } from './palette';
import { type Art, at, element, rect, shape, stripe } from './shapes';

export const LANE = 44;
export const HALF_LANE = LANE / 2;
/** Where a car drives in the first lane right of x = 0, leaving room for a double line. */
export const RIGHT_LANE = HALF_LANE + 2;
const SHOULDER = 5;

export const pavement = (left: number, right: number) => rect(left, -FAR, right - left, 2 * FAR, COLOR.asphalt);

/** Lines one lane apart, from left to right, centred on x = 0. */
export const laneLines = (lines: Line[], from = -FAR, to = FAR): Art =>
  lines.map((line, index) => line(upright((index - (lines.length - 1) / 2) * LANE, from, to)));

/** A straight road up the picture, with a lane between each two lines. */
export function road(...lines: Line[]): Art {
  const half = (lines.length - 1) * HALF_LANE + SHOULDER;
  return [pavement(-half, half), laneLines(lines)];
}

export const twoWayRoad = (centerLine: Line) => road(LINE.edge, centerLine, LINE.edge);

export const oneWayRoad = (...dividers: Line[]) => road(LINE.yellowEdge, ...dividers, LINE.edge);

export const TWO_LANES_EACH_WAY = [LINE.brokenWhite, LINE.doubleYellow, LINE.brokenWhite];

export const fourLaneRoad = () => road(LINE.edge, ...TWO_LANES_EACH_WAY, LINE.edge);

/** A lane that joins a road's right edge (x = 0) from below, runs beside it and tapers away. */
export const onRamp = (): Art => [
  shape('M0 -150H5L49 -52V30Q49 84 135 190L94 216Q0 100 0 60Z', COLOR.asphalt),
  stripe(upright(0, -140, 40), COLOR.asphalt, 4),
  LINE.dottedWhite(upright(0, -134, 40)),
  LINE.edge('M0 -140L44 -50V30Q44 86 131 193'),
  LINE.edge('M0 40Q4 96 98 213'),
];

/** The same lane read the other way: it opens beside the road and leaves at the top. */
export const offRamp = () => element('g', { transform: 'scale(1 -1)' }, onRamp());

/** A concrete wall down the middle of a freeway. */
export const divider = (x: number) =>
  at(x, 0, [stripe(upright(0), COLOR.concrete, 11), stripe(upright(0), COLOR.sidewalk, 5, '30 2')]);
