import { ensureBrowser } from './browser';
import { EXPO_ENV, main, run } from './run';

const STEPS: Record<string, () => void> = {
  'Lint and import direction': () => run('npx eslint . --max-warnings 0'),
  Types: () => run('npx tsc --noEmit'),
  'Unit, property and bank tests': () => run('npx jest'),
  // Hermes's compiler ships for x64 only on Linux.
  'Phone bundles': () =>
    run(
      `npx expo export -p ios -p android --output-dir .cache/phone${process.platform === 'linux' && process.arch !== 'x64' ? ' --no-bytecode' : ''}`,
      EXPO_ENV,
    ),
  'Browser tests'() {
    ensureBrowser();
    run('npx playwright test');
  },
};

main(() => {
  for (const [name, step] of Object.entries(STEPS)) {
    console.log(`\n== ${name}`);
    step();
  }
});
