import { GUIDE } from './guide';
import { MARKERS } from './markers';
import { RAILROAD } from './railroad';
import { REGULATORY } from './regulatory';
import { SCHOOL } from './school';
import { WARNING } from './warning';
import { WORK } from './work';

/** Each sign's key in content/signs.json, to a function that draws it as a standalone SVG. */
export const SIGN_ART: Record<string, () => string> = {
  ...REGULATORY,
  ...WARNING,
  ...MARKERS,
  ...SCHOOL,
  ...RAILROAD,
  ...WORK,
  ...GUIDE,
};
