// A browser draws these itself, which keeps react-native-svg out of the first load.
export const Svg = 'svg';
export const Circle = 'circle';
export const Line = 'line';
export const Path = 'path';
export const Polyline = 'polyline';
