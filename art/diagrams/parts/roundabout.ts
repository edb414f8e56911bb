import { FAR, LINE, upright } from './lines';
import { COLOR } from './palette';
import { tree } from './roadside';
import { type Art, circle, circlePath, pen, shape, stripe } from './shapes';

/** The circular roadway and its central island. */
export const roundaboutCircle = (islandRadius: number, outerRadius: number): Art => [
  circle(0, 0, outerRadius, COLOR.asphalt),
  stripe(circlePath(islandRadius + 2), COLOR.yellow, 2),
  circle(0, 0, islandRadius - 1, COLOR.sidewalk),
  circle(0, 0, islandRadius - 7, COLOR.grass),
  tree(0, 0, islandRadius * 0.45),
];

/** A street below the circle, flared on both sides and split by an island. Draw it before the circle. */
export function roundaboutLeg(outerRadius: number, halfWidth: number): Art {
  const flare = halfWidth + 12;
  const join = Math.sqrt(outerRadius ** 2 - flare ** 2);
  const bend = join + 10;
  const straight = join + 36;
  const splitter = `M-8 ${outerRadius + 6}H8L0 ${outerRadius + 44}Z`;
  return [
    shape(
      `M${-flare} ${join}Q${-halfWidth} ${bend} ${-halfWidth} ${straight}V${FAR}H${halfWidth}V${straight}Q${halfWidth} ${bend} ${flare} ${join}Z`,
      COLOR.asphalt,
    ),
    LINE.doubleYellow(upright(0, outerRadius + 30)),
    pen(splitter, COLOR.yellow, 6),
    shape(splitter, COLOR.sidewalk),
  ];
}

/** The dotted edge of the circle across the entry of the leg below it. */
export function entryLine(outerRadius: number, reach: number): Art {
  const onCircle = (x: number) => `${x} ${Math.sqrt(outerRadius ** 2 - x ** 2)}`;
  return LINE.dottedWhite(`M${onCircle(12)}A${outerRadius} ${outerRadius} 0 0 0 ${onCircle(reach)}`);
}
