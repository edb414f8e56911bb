import { main } from '../run';
import { ifStale, PHONE, WEB } from './files';

// Each step is imported only when it has to run, so that a start with nothing to build is quick.
main(async () => {
  await ifStale({
    name: 'assets',
    inputs: ['art', 'content', 'src/theme'],
    outputs: [PHONE, WEB],
    build: async () => (await import('./assets')).buildAssets(),
  });
  if (process.argv.includes('--assets-only')) return;

  await ifStale({
    name: 'server',
    inputs: ['server', 'src/rules', 'content'],
    outputs: ['dist/server.cjs'],
    build: async () => (await import('./server')).buildServer(),
  });
  await ifStale({
    name: 'web',
    inputs: ['App.tsx', 'index.ts', 'app.json', 'src', 'public', 'content', 'assets'],
    settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
    outputs: ['dist/web'],
    build: async () => (await import('./web')).buildWeb('dist/web'),
  });
});
