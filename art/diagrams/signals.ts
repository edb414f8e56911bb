import { cutout, type Drawings } from './parts/frame';
import { COLOR, LAMP } from './parts/palette';
import { walkingFigure } from './parts/people';
import { crossbuck } from './parts/roadside';
import { type Art, at, bothSides, circle, HEADING, pen, rays, rect, scaled, shape, slab, stripe } from './parts/shapes';
import { type Aspect, litLens, signalHead } from './parts/signalHead';
import { words } from './parts/words';

const head = (aspect: Aspect) => () => cutout(signalHead(aspect));

const panel = (width: number, height: number): Art => [
  slab(width, height, LAMP.off, 24),
  slab(width - 16, height - 16, COLOR.ink, 17),
];

const raisedHand = (): Art => [
  pen('M-19 8V-30M-5 8V-42M9 8V-46M23 8V-37M16 34L39 8', LAMP.orange, 11),
  shape('M-24.5 0H28.5V24Q28.5 38 19 44V52H-16V44Q-24.5 36 -24.5 24Z', LAMP.orange),
];

const laneCross = (color: string) => () =>
  cutout(
    rect(-98, -94, 196, 10, COLOR.steel, 5),
    bothSides(rect(34, -88, 9, 30, COLOR.steel)),
    at(0, 14, [panel(160, 160), pen('M-42 -42L42 42M42 -42L-42 42', color, 19)]),
  );

const railLamp = (): Art => [
  circle(0, 0, 21, COLOR.ink),
  litLens(LAMP.red, 14),
  rays([50, 90, 130], 27, 37, LAMP.red, 4.5),
];

const raisedGate = (): Art => [
  rect(0, 80, 78, 8, COLOR.steel),
  pen('M76 84L88 -92', COLOR.ink, 11),
  pen('M76 84L88 -92', COLOR.white, 8),
  stripe('M76 84L88 -92', COLOR.red, 8, '16 16'),
  circle(76, 84, 10, COLOR.ink),
];

export const SIGNALS: Drawings = {
  'signal-red': head({ lit: 'red' }),
  'signal-yellow': head({ lit: 'yellow' }),
  'signal-green': head({ lit: 'green' }),
  'signal-red-arrow': head({ lit: 'red', arrowHeading: HEADING.right }),
  'signal-yellow-arrow': head({ lit: 'yellow', arrowHeading: HEADING.left }),
  'signal-green-arrow': head({ lit: 'green', arrowHeading: HEADING.left }),
  'signal-flashing-red': head({ lit: 'red', flashing: true }),
  'signal-flashing-yellow': head({ lit: 'yellow', flashing: true }),
  'signal-flashing-yellow-arrow': head({ lit: 'yellow', arrowHeading: HEADING.left, flashing: true }),
  'signal-dark': head({}),
  'signal-walk': () => cutout(panel(172, 172), scaled(3.2, walkingFigure(COLOR.white))),
  'signal-hand': () => cutout(panel(172, 172), at(-9, 0, scaled(1.12, raisedHand()))),
  'signal-countdown': () =>
    cutout(panel(196, 140), at(-53, 0, scaled(0.88, raisedHand())), at(36, 0, words('12', 74, 58, LAMP.orange))),
  'signal-lane-red-x': laneCross(LAMP.red),
  'signal-lane-yellow-x': laneCross(LAMP.yellow),
  'signal-rail': () =>
    cutout(
      raisedGate(),
      at(-8, 0, [
        rect(-4.5, -60, 9, 154, COLOR.steel),
        rect(-16, 76, 32, 22, COLOR.steel, 4),
        at(0, -45, scaled(1.12, crossbuck())),
        rect(-30, 31, 60, 8, COLOR.ink),
        bothSides(at(33, 35, railLamp())),
      ]),
    ),
};
