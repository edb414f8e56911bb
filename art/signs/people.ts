import { box, disc, line, shape } from './svg';

// Everyone faces left, as on the standard signs, except the worker and the wheelchair user on a parking sign.

export const pedestrian = () =>
  disc(45, 21.5, 4.8) +
  shape(
    'M43 32Q46 25.5 51 27.5Q58 31 57.5 40Q60 47 59 54L65 78L61 81L52 58.5L48 63L42.5 79.5L37.5 77.5L42 60L47.5 50Z',
  ) +
  line('M51 30.5L62.5 36.5V50', 3.8) +
  shape('M43 32L47 40L43.5 45L32.5 49L31 46L40.5 40Z');

export const schoolgirl = () =>
  disc(36.5, 37.5, 4.7) +
  shape('M33 44q3.5-1 7 0l3 3-1.5 11L45 70H30l3.5-13L31 48Z') +
  line('M33.5 46.5L31.5 55.5L25.5 60.5M40.5 46L45 51.5V56', 3) +
  shape('M32 69h5L30 87.5L27 86.5ZM37.5 69h4.7l5.3 17.5-3 1Z') +
  shape('M41 56l7-1.3L49.3 61l-7 1.4Z');

export const schoolboy = () =>
  disc(57.5, 28, 5) +
  shape('M54 35q4-1.3 8 0l3 3 1.5 22L66 73.5L73 88l-4 2-7.5-14L59.5 68L56.5 74L55 89.5H50.7L52 70l3-11-2-17Z') +
  line('M55 37.5L52 49L46 51.5M62.5 37L69 47.5L68.5 53', 3.6) +
  shape('M64.5 53l8-2L74.5 58.5l-8 2Z');

export const worker = () =>
  disc(45.5, 21.5, 5.7) +
  shape('M40.5 27q3 2.5 6.5 1.5L46 42L42 51l3.5 8L45 74.5H41.5V62L37.5 55L35.5 74.5H31.3L32.5 47L37 34Z') +
  line('M41.5 29.5L30.5 39.5L36 45.5M45.3 29L48.2 55', 3.5) +
  line('M34 43.5L64 67.5', 2) +
  shape('M51.5 74.5L57 64l5.5 3C59.5 59 62 55.5 66.5 56.5L80 60.5L66 74.5Z');

export const flagger = () =>
  disc(56.5, 29, 6) +
  shape('M35 37H74l1.5-3.5L78.5 34.5L76 43L64 41.5L63.5 57L65.5 80H62L58 58L54 80H51.5L52 57L51 42.5L35 39.5Z') +
  box(22, 37, 12.3, 15);

/** The international symbol of access, facing right. */
export const wheelchair = () =>
  disc(41.5, 26.5, 5.2) +
  line('M41.5 29L43 53.5H60L66.5 69.5L73.5 67M43 44H56', 4.6) +
  line('M38.5 44.5A16.3 16.3 0 1 0 59.5 64', 4.2);
