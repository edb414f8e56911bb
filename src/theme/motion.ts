export const motion = {
  pressScale: 0.97,
  pressOpacity: 0.7,
  fadeMs: 200,
  fadeRise: 10,
  staggerMs: 35,
  shakeMs: 320,
  shake: [0, -7, 6, -4, 2, 0],
};
