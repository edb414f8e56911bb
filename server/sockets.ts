import type { IncomingMessage, Server } from 'node:http';
import { setInterval, clearInterval } from 'node:timers';
import type { Logger } from 'pino';
import { WebSocketServer, type WebSocket } from 'ws';
import { SOCKET_PATH } from '../src/rules/live/constants';
import type { Hub } from '../src/rules/live/hub';
import { Addresses } from './addresses';
import { CLOSE_CODE, Connection, refuse, type ConnectionContext } from './connection';
import { MAX_MESSAGE_BYTES } from './limits';
import type { Settings } from './settings';

const FORGET_EVERY_MS = 60_000;

const SOCKET_OPTIONS = {
  noServer: true,
  path: SOCKET_PATH,
  maxPayload: MAX_MESSAGE_BYTES,
  // Fragments of a message are not counted by the rate limit, so their number is bounded here.
  maxFragments: 16,
  // A peer that ignores a close must hold neither its place nor a shutdown for the default 30 s.
  closeTimeout: 1000,
};

export interface Sockets {
  count(): number;
  close(): Promise<void>;
}

export function acceptSockets(http: Server, hub: Hub, settings: Settings, log: Logger): Sockets {
  const server = new WebSocketServer(SOCKET_OPTIONS);
  const addresses = new Addresses(settings);
  const context: ConnectionContext = { hub, log, beatMs: settings.HEARTBEAT_MS };
  const forgetting = setInterval(() => addresses.forgetUnused(), FORGET_EVERY_MS).unref();
  const logFailure = (error: Error): void => log.warn({ reason: error.message }, 'socket failed');
  let admitted = 0;

  function admit(socket: WebSocket, request: IncomingMessage): void {
    // `ws` closes a failed socket itself, with the code that fits: 1009 for a message that is too long.
    socket.on('error', logFailure);
    const usage = addresses.usageOf(request);
    if (admitted >= settings.MAX_CONNECTIONS || usage.connections >= settings.MAX_CONNECTIONS_PER_ADDRESS) {
      // Refused after the handshake, because a browser cannot read why a handshake failed.
      return refuse(socket, 'Too many connections', log);
    }
    const connection = new Connection(socket, usage, context);
    admitted += 1;
    usage.connections += 1;
    socket.on('close', () => {
      admitted -= 1;
      usage.connections -= 1;
      connection.closed();
    });
  }
  http.on('upgrade', (request, stream, head) => server.handleUpgrade(request, stream, head, admit));

  return {
    count: () => admitted,
    close: () =>
      new Promise((resolve) => {
        clearInterval(forgetting);
        for (const socket of server.clients) socket.close(CLOSE_CODE.goingAway);
        server.close(() => resolve());
      }),
  };
}
