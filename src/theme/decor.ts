/** The Fluent 3D emoji in use, by code point. The build bundles only these. */
export const DECOR_FILES = {
  books: '1f4da',
  target: '1f3af',
  memo: '1f4dd',
  stop: '1f6d1',
  repeat: '1f501',
  redCar: '1f697',
  blueCar: '1f699',
  collision: '1f4a5',
  trophy: '1f3c6',
  flag: '1f3c1',
  calendar: '1f4c5',
  bookmark: '1f516',
  magnifier: '1f50d',

  map: '1f5fa-fe0f',
  barrier: '1f6a7',
  signal: '1f6a6',
} as const;

export type DecorName = keyof typeof DECOR_FILES;
