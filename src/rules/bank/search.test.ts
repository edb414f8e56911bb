import { expect, test } from '@jest/globals';
import { createSearch } from './search';

const ITEMS = [
  'No U-turn here',
  'The driver’s school bus',
  'A bus near a school',
  '$1,000 fine at 25 mph',
  'BAC of 0.08%',
];
const search = createSearch(ITEMS, (item) => item);

test.each([
  ['  SCHOOL   bus ', [1, 2]],
  ['near a school', [2]],
  ['schóol buses', [1, 2]],
  ["driver's", [1]],
  ['u turn', [0]],
  ['uturn', [0]],
  ['U-Turns', [0]],
  ['1000', [3]],
  ['25mph', [3]],
  ['.08', [4]],
  ['(.*)+[zz', []],
  ['', [0, 1, 2, 3, 4]],
])('%j finds %j', (query, indexes) => expect(search(query)).toEqual(indexes.map((index) => ITEMS[index])));
