import { FAR, LINE, upright } from './lines';
import { LANE } from './road';
import { type Art } from './shapes';
import { block, paved } from './streets';

const CURB_X = LANE + 32;
const CORNER_Y = -52;
const FAR_SIDE_Y = -110;
const DASHES_END_Y = 14;

export const BIKE_LANE_X = (LANE + CURB_X) / 2;

/** A two-way street whose bike lane turns dashed before the cross street at the top. */
export const bikeLaneCorner = (): Art => [
  paved(),
  block({ right: -LANE, top: CORNER_Y }),
  block({ left: CURB_X, top: CORNER_Y }),
  block({ right: -LANE, bottom: FAR_SIDE_Y }),
  block({ left: CURB_X, bottom: FAR_SIDE_Y }),
  LINE.doubleYellow(upright(0, CORNER_Y + 6)),
  LINE.dottedWhite(upright(LANE, CORNER_Y + 6, DASHES_END_Y)),
  LINE.solidWhite(upright(LANE, DASHES_END_Y, FAR)),
];
