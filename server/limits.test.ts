import { once } from 'node:events';
import { describe, expect, test } from '@jest/globals';
import type { ClientMessage } from '../src/rules/live/messages';
import { testId } from '../src/rules/live/testing/fixtures';
import { networkOf } from './addresses';
import { MAX_MESSAGE_BYTES, WRONG_CODES_PER_CONNECTION } from './limits';
import { create, gather } from './testing/caller';
import { realServer, until } from './testing/harness';

const refused = (message: string) => ({ type: 'refused', message });
const guess: ClientMessage = { type: 'join', code: '000000', name: 'Guesser' };
const from = (address: string) => ({ 'X-Forwarded-For': address });

describe.each([
  ['one address', {}],
  ['a reverse proxy', { TRUST_PROXY: 'loopback' }],
])('a school of 300 behind %s', (_, env) => {
  test('plays, though every pupil first mistypes the code', async () => {
    const server = await realServer(env);
    const dial = async () => {
      const pupil = await server.dial(from('203.0.113.7'));
      await pupil.say(guess);
      return pupil;
    };
    const rooms = await Promise.all(Array.from({ length: 30 }, () => gather(dial, 10)));
    await Promise.all(rooms.map(([host]) => host.say({ type: 'start' })));
    await Promise.all(
      rooms.flatMap((room) => room.map((pupil, seat) => pupil.answer(1, seat === 0 ? 'Right' : 'Wrong'))),
    );
    server.clock.advance(4000);
    const results = await Promise.all(rooms.flat().map((pupil) => pupil.sees('finished')));
    expect(results.map(({ winner }) => winner)).toEqual(Array(300).fill('Host'));
  });
});

test('a long name fits in a message, and a message that is too long ends only its own connection', async () => {
  const server = await realServer();
  const [host, guest] = await gather(server.dial, 2);
  const name = 'कि\u0902\u0901'.repeat(16);
  const replies = await (await server.dial()).say({ type: 'join', code: host.code, name, playerId: testId(1) });
  expect(replies[0]?.type).toBe('welcome');

  guest.socket.send('x'.repeat(MAX_MESSAGE_BYTES + 1));
  expect((await once(guest.socket, 'close'))[0]).toBe(1009);
  await host.say({ type: 'start' });
  expect(host.last('question')).toBeDefined();
});

test('a binary message is junk', async () => {
  const caller = await (await realServer()).dial();
  caller.socket.send(Buffer.from(JSON.stringify(create('Host'))));
  expect(await caller.say()).toEqual([refused('Invalid message')]);
});

test.each(['send', 'ping'] as const)('a flood by %s ends only the sender’s connection', async (method) => {
  const [host, guest] = await gather((await realServer()).dial, 2);
  for (let sent = 0; sent < 500; sent++) guest.socket[method]('{"type":"start"}');
  await until(() => guest.closed);
  expect(guest.last('refused')).toEqual(refused('Too many messages'));
  await host.say();
  expect([host.closed, host.all('refused')]).toEqual([false, []]);
});

test('a connection that keeps guessing is refused even a right code, and its neighbour is not', async () => {
  const server = await realServer();
  const [host] = await gather(server.dial, 1);
  const join: ClientMessage = { ...guess, code: host.code };
  const replies = await (await server.dial()).say(...Array(WRONG_CODES_PER_CONNECTION).fill(guess), join);
  expect(replies.slice(-2)).toEqual([{ type: 'error', message: 'Room not found' }, refused('Too many wrong codes')]);
  expect((await (await server.dial()).say(join))[0]?.type).toBe('welcome');
});

test('reconnecting buys no more guesses, and seats can still be resumed', async () => {
  const server = await realServer({ MAX_WRONG_CODES_PER_ADDRESS: '2' });
  const [host] = await gather(server.dial, 1);
  await (await server.dial()).say(guess, guess);
  const again = await server.dial();
  expect(await again.say(guess)).toEqual([refused('Too many wrong codes')]);
  const replies = await again.say({ type: 'resume', code: host.code, playerId: host.last('welcome')!.playerId });
  expect(replies[0]?.type).toBe('welcome');
});

test.each(['MAX_ROOMS', 'MAX_ROOMS_PER_ADDRESS'])('%s refuses a room until another closes', async (limit) => {
  const server = await realServer({ [limit]: '1' });
  const [host] = await gather(server.dial, 1);
  const next = await server.dial();
  expect(await next.say(create('Next'))).toEqual([refused('Too many rooms')]);
  await host.say({ type: 'close' });
  expect((await next.say(create('Next')))[0]?.type).toBe('welcome');
});

test.each(['MAX_CONNECTIONS', 'MAX_CONNECTIONS_PER_ADDRESS'])('%s refuses only the latecomer', async (limit) => {
  const server = await realServer({ [limit]: '2' });
  const [host, guest] = await gather(server.dial, 2);
  expect(await (await server.dial()).sees('refused')).toEqual(refused('Too many connections'));
  guest.socket.close();
  await host.sees('lobby', ({ players }) => !players[1]!.connected);
  expect((await (await server.dial()).say(create('Next')))[0]?.type).toBe('welcome');
});

test.each([
  ['believed from a trusted proxy', 'loopback', 'welcome'],
  ['ignored from anyone else', '', 'refused'],
])('X-Forwarded-For is %s', async (_, TRUST_PROXY, expected) => {
  const server = await realServer({ TRUST_PROXY, MAX_ROOMS_PER_ADDRESS: '1' });
  const open = async (address: string) => (await (await server.dial(from(address))).say(create('Host')))[0]?.type;
  await open('203.0.113.1');
  expect(await open('203.0.113.2')).toBe(expected);
  expect(await open('203.0.113.3, 203.0.113.1')).toBe('refused');
});

test('IPv6 is counted by network, and mapped IPv4 as itself', () => {
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:0DB8:0:0:a:b:c:d'));
  expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
  expect(networkOf('::ffff:203.0.113.1')).toBe('203.0.113.1');
});

test('logs are JSON, with no name, code, id or address', async () => {
  const server = await realServer();
  const [host, guest] = await gather(server.dial, 2);
  await guest.say(JSON.stringify(create('Guest 1'.repeat(200))));
  await host.say({ type: 'close' });
  expect(server.logs.map((line) => JSON.parse(line).msg)).toEqual(['socket failed', 'room ended']);
  expect(server.logs.join()).not.toMatch(new RegExp(`Guest|127\\.0|${host.code}|${host.last('welcome')!.playerId}`));
});

test('a client that never pings is kept alive by the server’s own pings', async () => {
  const [host] = await gather((await realServer({ HEARTBEAT_MS: '100' })).dial, 1);
  for (let probes = 0; probes < 3; probes++) await once(host.socket, 'ping');
  expect((await host.say({ type: 'close' }))[0]?.type).toBe('error');
});
