import { type Drawings, tile } from './parts/frame';
import { COLOR } from './parts/palette';
import { type Art, at, bothSides, circle, faded, HEADING, mirrored, pen, rect, shape } from './parts/shapes';

const backdrop = (): Art => [rect(-100, -100, 200, 154, COLOR.sky), shape('M-60 54H90L130 100H-110Z', COLOR.asphalt)];

/** An open hand, fingers up, with the wrist at the origin. */
const openHand = (): Art => [rect(-7.5, -23, 15, 25, COLOR.skin, 7), pen('M4 -4L11.5 -12', COLOR.skin, 5.5)];

const carFromBehind = (): Art => [
  faded(0.25, rect(-60, 70, 120, 10, COLOR.ink, 5)),
  bothSides(rect(32, 50, 19, 27, COLOR.ink, 5)),
  shape('M-50 12L-42 -24Q-40 -33 -29 -33H29Q40 -33 42 -24L50 12Z', COLOR.orange),
  shape('M-42 6L-36 -21Q-35 -26 -29 -26H29Q35 -26 36 -21L42 6Z', COLOR.glass),
  rect(-23, -8, 8, 6, COLOR.skin),
  circle(-19, -14, 8.5, COLOR.hair),
  shape('M-38 6Q-37 -4 -19 -4Q-4 -4 -3 6Z', COLOR.purple),
  rect(-55, 8, 110, 50, COLOR.orange, 13),
  bothSides(rect(29, 20, 21, 11, COLOR.red, 4)),
  rect(-14, 27, 28, 13, COLOR.white, 2.5),
  rect(-56, 48, 112, 13, COLOR.glass, 6),
];

/** The arm leaves the window at the origin; its path ends at the wrist. */
const driverSignal = (arm: string, hand: Art) => () =>
  tile(
    { span: 200 },
    backdrop(),
    at(-4, -8, [pen(arm, COLOR.skin, 12.5), hand, pen('M4 0H-18', COLOR.purple, 17)]),
    at(37, 0, carFromBehind()),
  );

const bicyclistFromBehind = (): Art => [
  faded(0.25, rect(-22, 85, 44, 7, COLOR.ink, 3.5)),
  pen('M-32 -4H32', COLOR.ink, 5),
  pen('M-20 -38L-33 -22L-30 -5', COLOR.skin, 10),
  pen('M20 -39H74', COLOR.skin, 11),
  at(72, -39, mirrored(openHand()), HEADING.right),
  pen('M-12 14L-17 40L-13 64M12 14L19 30L14 48', COLOR.skin, 11),
  pen('M-17 69H-10M11 53H18', COLOR.white, 9),
  pen('M-10 6L-15 28M10 6L16 22', COLOR.glass, 15),
  pen('M0 36V85', COLOR.ink, 8),
  pen('M0 14V30M-7 62L-5 31H5L7 62', COLOR.steel, 3),
  rect(-5, 20, 10, 7, COLOR.red, 2),
  rect(-5, -58, 10, 14, COLOR.skin),
  shape('M-21 -42Q0 -53 21 -46L17 7Q0 12 -17 7Z', COLOR.purple),
  pen('M-17 -39L-25 -31M16 -39H33', COLOR.purple, 15),
  circle(0, -64, 12, COLOR.hair),
  shape('M-16 -64A16 19 0 0 1 16 -64Q0 -60 -16 -64Z', COLOR.orange),
  pen('M-7 -75V-69M0 -78V-68M7 -75V-69', COLOR.white, 2.2),
];

export const HANDS: Drawings = {
  'hand-out': driverSignal('M0 0H-66', at(-65, 0, openHand(), HEADING.left)),
  'hand-up': driverSignal('M0 0H-52V-38', at(-52, -37, openHand())),
  'hand-down': driverSignal('M0 0H-52V34', at(-52, 33, mirrored(openHand()), HEADING.down)),
  'hand-bike-right': () => tile({ span: 200 }, backdrop(), at(-16, 0, bicyclistFromBehind())),
};
