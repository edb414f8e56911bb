export const liveLook = {
  car: 28,
  /** A name under a car cannot grow with the text, or ten cars would hide the question. */
  carName: { size: 11, line: 14 },
  carsPerRow: 5,
  /** Under this height, the question needs all the room that it can get. */
  roomyHeight: 720,
  awayOpacity: 0.35,
  code: { size: 36, line: 44 },
  codeTracking: 4,
  trophy: 72,
  urgentSec: 5,
  blastMs: 700,
  blastScale: 2.2,
};
