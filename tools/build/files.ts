import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** What the phone bundles import, and what the web build serves as it is. Neither is committed. */
export const PHONE = 'assets/generated';
export const WEB = 'public/generated';

export function write(path: string, data: string | Uint8Array): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, data);
}

export const filesIn = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

interface Step {
  name: string;
  inputs: string[];
  outputs: string[];
  settings?: unknown;
  build: () => Promise<void> | void;
}

/** Runs a step unless its outputs are there and its inputs are as they were when it last ran. */
export async function ifStale({ name, inputs, outputs, settings = null, build }: Step): Promise<void> {
  const hash = createHash('sha1').update(JSON.stringify(settings));
  const sources = ['package.json', 'tools/build', ...inputs]
    .flatMap(filesIn)
    .filter((file) => !/\.test\.|[\\/]testing[\\/]/.test(file));
  for (const file of sources) hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  const stamp = `.cache/${name}.stamp`;
  if (outputs.every(existsSync) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.log(`Building ${name}…`);
  for (const path of [stamp, ...outputs]) rmSync(path, { recursive: true, force: true });
  await build();
  write(stamp, digest);
}
