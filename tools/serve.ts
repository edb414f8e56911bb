import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface Served {
  url: string;
  stop: () => Promise<unknown>;
}

/** Starts a built server on a free loopback port, for the browser tests and the benchmarks. */
export function serve(env: Record<string, string> = {}, file = 'dist/server.cjs'): Promise<Served> {
  const child = spawn(process.execPath, [file], {
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = (): Promise<unknown> => {
    child.kill();
    return exited;
  };
  return new Promise((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => {
      const [url] = /http:\/\/localhost:\d+/.exec(String(output)) ?? [];
      if (url) resolve({ url, stop });
    });
    exited.then(() => reject(new Error('The server ended before it listened')), reject);
  });
}
