import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

/** Keeps the Expo CLI off the network and out of the way. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Runs a command line in view of the user, and throws if it fails. */
export function run(command: string, env: Record<string, string> = {}, options: SpawnSyncOptions = {}): void {
  const { status, error } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) throw new Error(`Failed: ${command}`, { cause: error });
}

/** The entry point of a tool: an error ends it with a failing exit code. */
export function main(work: () => Promise<void> | void): void {
  (async () => work())().catch((error: unknown) => {
    console.error(error);
    process.exit(1);
  });
}
