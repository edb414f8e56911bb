import { EXPO_ENV, main, run } from './run';

main(() => run(`npx expo ${process.argv.slice(2).join(' ')}`, EXPO_ENV));
