import { RED } from './colors';
import { box, disc, ink, line, moved, pierced, ring, shape, turned } from './svg';

// Seen from the side, every vehicle faces left.

export const bicycle = () =>
  ring(28.7, 53.3, 11.8, 2.2) +
  ring(71.3, 53.3, 11.8, 2.2) +
  line('M28.7 53.3Q34 50 35.8 43L40 30.5L38.5 29.5L40 27.8H44.5', 2, 'round') +
  line('M38 36.5H58.5L71.3 53.3L53 57.3L36.8 40.5M53 57.3L59.5 33', 2, 'round') +
  line('M50 51.5h3M51.5 51.5L54.5 63M53 63h3', 1.1) +
  shape('M54 31.5L64 31q1.5 1.5-1 2.8L54 33.3q-1.5-.9 0-1.8Z') +
  disc(53, 57.3, 1.9);

export const truck = () =>
  shape('M41 37.5H79.5V63H34v2H20.5V61.5h2V52H29l1.5-7.5Q31 42 34 42h6V52h1Z') +
  disc(33.5, 64, 5.7) +
  disc(67, 64, 5.7);

export const fireEngine = () =>
  shape('M16 55.5V53h1.5V46H31V40h1.5v6H41V42l2-2h5.5v7H82v6h2v2.5Z') +
  disc(37.5, 41.5, 1.8) +
  box(35.5, 43, 4.5, 4, 1.5) +
  line('M49.5 40.2H81.5M49.5 45H81.5', 1.1) +
  line(Array.from({ length: 10 }, (_, rung) => `M${50.2 + rung * 3.4} 40v5`).join(''), 0.9) +
  disc(26.5, 56, 4.4) +
  disc(65, 56, 4.4);

export function tractor() {
  const treads = Array.from({ length: 22 }, (_, tread) => turned((tread * 360) / 22, box(48.8, 35.6, 2.4, 3, 0.5)));
  const farmer =
    disc(60, 24, 3) +
    shape('M57 22.5q0-4.5 3-4.5t3.3 4.5Z') +
    line('M55.2 23Q60 21.5 65 22.5', 1.2, 'round') +
    shape('M57 30q3-4.5 6.5-1Q65 33 64 38l2 5H54l3-4Z') +
    line('M60 31L57 36.5H50', 2.8, 'round');
  return (
    shape('M22 43.5Q22 41 25 41h4.3V35.5h2.5V41H47l6 3 4-4 3 19.5H38l-2-2H31V62H28V57Z') +
    line('M47 42l3.5-4.5M47.5 35.2l5.5 4.3', 1.4, 'round') +
    disc(28.5, 63.7, 6.2) +
    moved(11.5, 5.5, disc(50, 50, 13.2), ...treads) +
    farmer
  );
}

export const truckOnHill = () =>
  shape('M23 66.5L77 39V66.5Z') +
  turned(
    -27,
    shape('M42 31H75.5V47H42ZM41 37V50H21V43.5q0-1 1-1H31L33.5 37ZM40 45h4v2H40Z'),
    ...[27.5, 47, 68.5].map((x) => disc(x, 49.6, 3.1)),
  );

export const carFromBehind = () =>
  pierced(
    'M34.5 33l1-8q.3-2 2.3-2H63.2q2 0 2.3 2l1 8q2 1 2 4V44q0 1.5-1.5 1.5H66V48q0 1.5-1.5 1.5h-2Q61 49.5 61 48V45.5H40V48q0 1.5-1.5 1.5h-2Q35 49.5 35 48V45.5H34q-1.5 0-1.5-1.5V37q0-3 2-4Z',
    'M37.5 25H63.5l.9 6.5H36.6Z',
  ) +
  disc(43.7, 27.6, 1.9) +
  box(40, 29.5, 7.5, 4, 1.8);

export const schoolBusFromBehind = () =>
  pierced(
    'M36 65.5V41q0-5 5-5H59q5 0 5 5V65.5H61V69.5H57.5V65.5h-15V69.5H39V65.5Z',
    'M37.5 42.5h6v6.5h-6ZM45 42.5H55v6.5H45ZM56.5 42.5h6v6.5h-6ZM37 61.5H63v.8H37Z',
  ) + ink(RED, disc(40.5, 38.5, 3.3), disc(59.5, 38.5, 3.3), disc(39.3, 58.5, 1.4), disc(60.7, 58.5, 1.4));
