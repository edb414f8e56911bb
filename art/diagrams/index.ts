import { CURBS } from './curbs';
import { HANDS } from './hands';
import { MARKINGS } from './markings';
import { LARGE_VEHICLES } from './scenes/largeVehicles';
import { OPEN_ROAD } from './scenes/openRoad';
import { PARKING } from './scenes/parking';
import { RIGHT_OF_WAY } from './scenes/rightOfWay';
import { TURNS } from './scenes/turns';
import { WALKERS_AND_RIDERS } from './scenes/walkersAndRiders';
import { SIGNALS } from './signals';

/** Draws each diagram of content/diagrams.json as a standalone, square SVG. */
export const DIAGRAM_ART: Record<string, () => string> = {
  ...SIGNALS,
  ...CURBS,
  ...HANDS,
  ...MARKINGS,
  ...RIGHT_OF_WAY,
  ...TURNS,
  ...WALKERS_AND_RIDERS,
  ...LARGE_VEHICLES,
  ...OPEN_ROAD,
  ...PARKING,
};
