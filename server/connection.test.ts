import { EventEmitter } from 'node:events';
import { expect, jest, test } from '@jest/globals';
import pino from 'pino';
import { WebSocket } from 'ws';
import { Hub, type HubOptions } from '../src/rules/live/hub';
import { FakeClock } from '../src/rules/live/testing/clock';
import { hubOptions } from '../src/rules/live/testing/fixtures';
import { Connection } from './connection';
import { allowance, MAX_BACKLOG_BYTES } from './limits';
import { create } from './testing/caller';
import { afterTest } from './testing/harness';

// The kernel absorbs megabytes before a real socket shows a backlog, so these use a stand-in.
function connect(overrides: Partial<HubOptions> = {}) {
  const calls = { send: jest.fn(), close: jest.fn(), terminate: jest.fn() };
  const socket = Object.assign(new EventEmitter(), calls, { readyState: WebSocket.OPEN, bufferedAmount: 0 });
  const connection = new Connection(
    socket as unknown as WebSocket,
    { address: 'test', connections: 1, wrongCodes: allowance(1, 1000) },
    { hub: new Hub(hubOptions(new FakeClock(), overrides)), log: pino({ level: 'silent' }), beatMs: 1000 },
  );
  afterTest(() => connection.closed());
  return { socket, connection };
}

test('a client that stops reading is dropped, not queued for', () => {
  const { socket, connection } = connect();
  connection.send('first');
  socket.bufferedAmount = MAX_BACKLOG_BYTES + 1;
  connection.send('second');
  expect(socket.send.mock.calls).toEqual([['first']]);
  expect(socket.terminate).toHaveBeenCalled();
});

test('a fault while handling a message ends that connection, not the process', () => {
  const { socket } = connect({
    newPlayerId: () => {
      throw new Error('Fault');
    },
  });
  socket.emit('message', JSON.stringify(create('Host')), false);
  expect(socket.close).toHaveBeenCalledWith(1011);
});
