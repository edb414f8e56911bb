import { describe, expect, test } from '@jest/globals';
import { ERRORS } from '../../rules/live/constants';
import { canAnswer, canPlayAgain, canStart, isSpectating, outcome } from '../../rules/live/selectors';
import { choice, testId } from '../../rules/live/testing/fixtures';
import type { LiveView } from '../../rules/live/view';
import { seeded } from '../../rules/random';
import { LiveClient } from './client';
import { FakeServer } from './testing/fakeServer';

function device(server: FakeServer, number: number, onChange: (view: LiveView) => void = () => undefined): LiveClient {
  const { WebSocket, clock } = server;
  return new LiveClient({ url: 'fake', WebSocket, clock, random: seeded(number), playerId: testId(number), onChange });
}

/** The guest's socket is the newest, and the host's the oldest. */
function lobby() {
  const server = new FakeServer();
  const [host, other, guest] = [device(server, 0), device(server, 1), device(server, 2)];
  host.host('Host', 'CA', 10);
  server.clock.advance(0);
  const { code } = host.view.room!;
  other.join(code, 'Other');
  guest.join(code, 'Guest');
  server.clock.advance(0);
  return { server, clock: server.clock, host, other, guest, code };
}

test('a whole game, as the screens see it', () => {
  const { clock, host, other, guest } = lobby();
  const round = (...answers: ('Right' | 'Wrong')[]) => {
    [host, other, guest].forEach((client, index) => client.answer(choice(client.view.question, answers[index]!)));
    clock.advance(0);
    const outcomes = [host, other, guest].map(({ view }) => outcome(view));
    clock.advance(4000);
    return outcomes;
  };
  expect([canStart(host.view), canStart(guest.view)]).toEqual([true, false]);
  host.start(20);
  clock.advance(0);
  expect(guest.view).toMatchObject({ phase: 'question', room: { timerSec: 20 } });

  expect(round('Wrong', 'Wrong', 'Wrong')).toEqual(['everyoneCrashed', 'everyoneCrashed', 'everyoneCrashed']);
  expect(round('Wrong', 'Right', 'Right')).toEqual(['crash', 'clutch', 'clutch']);
  expect([isSpectating(host.view), canAnswer(host.view), canAnswer(guest.view)]).toEqual([true, false, true]);
  expect(round('Right', 'Wrong', 'Right')).toEqual([null, 'crash', 'clutch']);
  expect([canPlayAgain(host.view), canPlayAgain(guest.view)]).toEqual([true, false]);

  host.leave();
  clock.advance(0);
  expect(guest.view).toMatchObject({ ended: true, notice: 'Host left', link: 'idle', result: { winner: 'Guest' } });
});

test.each(ERRORS)('a join refused with "%s" says so, and can be tried again', (error) => {
  const { server, clock, code } = lobby();
  const late = device(server, 3);
  server.refuseNextJoin(error);
  late.join(code, 'Late');
  clock.advance(0);
  expect(late.view).toMatchObject({ notice: error, pending: null, ended: false, phase: 'none' });
  late.join(code, 'Late');
  clock.advance(0);
  expect(late.view).toMatchObject({ notice: null, phase: 'lobby' });
});

describe('without a network', () => {
  test('a request waits, and the offline status clears itself', () => {
    const server = new FakeServer();
    const client = device(server, 0);
    server.network = 'down';
    client.host('Host', 'CA', 10);
    server.clock.advance(20_000);
    expect(client.view).toMatchObject({ link: 'offline', pending: 'create' });
    server.network = 'up';
    server.clock.advance(1000);
    expect(client.view).toMatchObject({ link: 'online', phase: 'lobby' });
  });

  test('retries back off, stop after 30 s, and begin again when asked', () => {
    const server = new FakeServer();
    const client = device(server, 0);
    server.network = 'down';
    client.join('ABC234', 'Guest');
    server.clock.advance(29_999);
    expect(client.view.link).toBe('offline');
    server.clock.advance(1001);
    expect(client.view).toMatchObject({ link: 'unreachable', pending: null });
    expect(server.sockets.length).toBeLessThan(64);
    expect(server.clock.pendingTimers).toBe(0);

    server.network = 'up';
    client.retry();
    server.clock.advance(0);
    expect(client.view.link).toBe('online');
  });

  test('a server that is slow to accept shows as offline', () => {
    const server = new FakeServer();
    const client = device(server, 0);
    server.network = 'silent';
    client.connect();
    expect(client.view.link).toBe('connecting');
    server.clock.advance(2000);
    expect(client.view.link).toBe('offline');
  });

  test('a silent link is found within 5 s, and the answer tapped meanwhile still counts', () => {
    const { server, clock, host, guest } = lobby();
    host.start();
    clock.advance(0);
    server.sockets.at(-1)!.silent = true;
    guest.answer(choice(guest.view.question, 'Right'));
    clock.advance(5000);
    expect(guest.view.link).toBe('offline');
    clock.advance(5000);
    expect([guest.view.link, outcome(guest.view)]).toEqual(['online', 'clutch']);
  });

  test('a host whose network is back after 29 s keeps the room', () => {
    const { server, clock, host, guest } = lobby();
    server.network = 'down';
    server.drop(server.sockets[0]);
    clock.advance(29_000);
    server.network = 'up';
    clock.advance(5000);
    expect([canStart(host.view), guest.view.ended]).toEqual([true, false]);
  });
});

test('a second screen takes the seat, and the first does not fight for it', () => {
  const { server, clock, guest, code } = lobby();
  const second = device(server, 2);
  second.join(code, 'Guest');
  clock.advance(10_000);
  expect(guest.view).toMatchObject({ ended: true, notice: 'Game opened on another screen' });
  expect(second.view).toMatchObject({ link: 'online', phase: 'lobby', ended: false });
});

test('nothing is contacted before it is needed, or after leaving from within onChange', () => {
  const server = new FakeServer();
  const client: LiveClient = device(server, 0, (view) => view.phase === 'lobby' && client.leave());
  client.retry();
  expect(server.sockets).toHaveLength(0);
  client.host('Host', 'CA', 10);
  server.clock.advance(60_000);
  expect([client.view.link, server.sockets.length, server.hub.roomCount]).toEqual(['idle', 1, 0]);
});
