export * from './colors';
export * from './layout';
export * from './surfaces';
export * from './typography';
