import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, jest } from '@jest/globals';
import pino from 'pino';
import { WebSocket } from 'ws';
import { FakeClock } from '../../src/rules/live/testing/clock';
import { TEST_BANKS } from '../../src/rules/live/testing/fixtures';
import { FakeServer } from '../../src/services/live/testing/fakeServer';
import { startServer, type RunningServer } from '../server';
import { readSettings } from '../settings';
import { Caller } from './caller';

// Generous, because it is only ever waited out by a test that fails.
const PATIENCE_MS = 30_000;
jest.setTimeout(2 * PATIENCE_MS);

const cleanUps: (() => unknown)[] = [];
export const afterTest = (cleanUp: () => unknown): void => void cleanUps.push(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export async function until<T>(look: () => T): Promise<NonNullable<T>> {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (;;) {
    const found = look();
    if (found) return found;
    if (Date.now() > giveUpAt) throw new Error(`Never came true: ${look.toString()}`);
    await sleep(2);
  }
}

export interface Backend {
  clock: FakeClock;
  dial(): Promise<Caller>;
}

export interface TestServer extends Backend, RunningServer {
  dial(headers?: Record<string, string>): Promise<Caller<WebSocket>>;
  logs: string[];
}

export const socketUrl = (port: number): string => `ws://127.0.0.1:${port}/live`;

export const dialPort = (port: number, headers?: Record<string, string>): Promise<Caller<WebSocket>> =>
  new Caller(new WebSocket(socketUrl(port), { headers }), until).opened();

/** The real server on loopback, with its rooms on a fake clock. */
export async function realServer(env: Record<string, string> = {}): Promise<TestServer> {
  const clock = new FakeClock();
  const logs: string[] = [];
  const log = pino({ level: 'debug' }, { write: (line) => logs.push(line) });
  const server = await startServer({ settings: readSettings({ PORT: '0', ...env }), banks: TEST_BANKS, clock, log });
  afterTest(server.stop);
  return { ...server, clock, logs, dial: (headers) => dialPort(server.port, headers) };
}

export async function fakeServer(): Promise<Backend> {
  const { clock, WebSocket: FakeWebSocket } = new FakeServer();
  const deliverUntil: typeof until = (look) =>
    until(() => {
      clock.advance(0);
      return look();
    });
  return { clock, dial: () => new Caller(new FakeWebSocket('fake'), deliverUntil).opened() };
}
