import { once } from 'node:events';
import { WebSocket } from 'ws';
import { SOCKET_PATH } from '../../src/rules/live/constants';
import type { ClientMessage, MessageOf, ServerMessage } from '../../src/rules/live/messages';
import { findQuestion, type App } from './app';
import { test as base, expect } from './test';

/** A player with no screen, for the seats that a test does not look at. */
export class Bot {
  private readonly heard: ServerMessage[] = [];

  constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => this.heard.push(JSON.parse(String(data))));
  }

  send = (message: ClientMessage) => this.socket.send(JSON.stringify(message));

  /** The latest message of a type, once one has come. */
  async latest<T extends ServerMessage['type']>(type: T) {
    const find = () => this.heard.findLast((message) => message.type === type);
    await expect.poll(find, `a "${type}" message`).toBeDefined();
    return find() as MessageOf<T>;
  }

  /** Opens a room, and gives its code. */
  async host(name: string, stateCode: MessageOf<'create'>['stateCode'] = 'CA') {
    this.send({ type: 'create', name, stateCode, timerSec: 20 });
    return (await this.latest('lobby')).code;
  }

  async join(code: string, name: string) {
    this.send({ type: 'join', code, name });
    await this.latest('lobby');
    return this;
  }

  async answer(right: boolean) {
    const { round, text, choices } = await this.latest('question');
    const { keyAt } = findQuestion(text, choices);
    this.send({ type: 'answer', round, index: right ? keyAt : (keyAt + 1) % choices.length });
  }
}

export const test = base.extend<{ bot: (url?: string) => Promise<Bot> }>({
  async bot({ serverUrl }, provide) {
    const bots: Bot[] = [];
    await provide(async (url = serverUrl) => {
      const bot = new Bot(new WebSocket(url.replace('http', 'ws') + SOCKET_PATH));
      bots.push(bot);
      await once(bot.socket, 'open');
      return bot;
    });
    for (const { socket } of bots) socket.terminate();
  },
});

export { expect };

export const field = (app: App, name: string) => app.page.getByRole('textbox', { name });
export const car = (app: App, label: string) => app.page.getByRole('img', { name: label, exact: true });
export const alert = (app: App, words: string) => app.page.getByRole('alert').filter({ hasText: words });
export const offlineMessage = (app: App) => app.text(/^You’re offline/);
export const expectStatus = (app: App, status: string) => expect(app.id('live-status')).toHaveText(status);

/** A reveal may have to run its course first. */
export const AFTER_REVEAL = { timeout: 25_000 };

export const expectRound = (app: App, round: number) =>
  expect(app.id('live-title')).toHaveText(`Round ${round}`, AFTER_REVEAL);

/** Buys the unlock and opens a room with the longest timer. Gives the code. */
export async function hostRoom(app: App, name: string) {
  await app.unlock();
  await app.tap('home-live');
  await field(app, 'Your name').fill(name);
  await app.tap('live-enter');
  await app.choose('20');
  return app.id('live-code').innerText();
}

export async function submitJoin(app: App, code: string, name: string) {
  await field(app, 'Room code').fill(code);
  await field(app, 'Your name').fill(name);
  await app.tap('live-enter');
}

export async function joinRoom(app: App, code: string, name: string, origin = '') {
  await app.open(`${origin}/join`);
  await submitJoin(app, code, name);
  await expect(app.id('live-code')).toHaveText(code);
}

export async function relaunchAndRejoin(app: App) {
  await app.page.reload();
  await app.tap('home-rejoin');
}
