import type { Question } from '../../src/rules/bank/schema';
import alcohol from './alcohol.json';
import distraction from './distraction.json';
import freeway from './freeway.json';
import other from './other.json';
import rightOfWay from './rightOfWay.json';
import sharedRoad from './sharedRoad.json';
import signs from './signs.json';
import speed from './speed.json';
import weatherNight from './weatherNight.json';

const topics: unknown[][] = [signs, rightOfWay, speed, alcohol, distraction, freeway, weatherNight, sharedRoad, other];

// The bank check holds these files to the schema, so the app does not pay to check them again.
export default topics.flat() as Question[];
