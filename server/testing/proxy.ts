import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { afterTest } from './harness';

export interface Proxy {
  port: number;
  /** Where new connections go. With null they are cut at once. */
  target: number | null;
  /** Stops carrying the open connections, and tells neither end, even when the other closes. */
  silence(): void;
  cut(): void;
}

/** A bad network between one device and a loopback server. */
export async function startProxy(target: number): Promise<Proxy> {
  const sockets: Socket[] = [];
  const silenced = new Set<Socket>();
  const forward = (from: Socket, to: Socket): void => {
    sockets.push(from);
    from.on('data', (data) => silenced.has(from) || to.write(data));
    from.on('close', () => silenced.has(from) || to.end());
    // A reset is one of the faults under test, and reaches the other end as a close.
    from.on('error', () => from.destroy());
  };
  const server = createServer({ noDelay: true }, (device) => {
    if (proxy.target === null) return void device.destroy();
    const upstream = connect({ port: proxy.target, host: '127.0.0.1', noDelay: true });
    forward(device, upstream);
    forward(upstream, device);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy: Proxy = {
    port: (server.address() as AddressInfo).port,
    target,
    silence: () => sockets.forEach((socket) => silenced.add(socket)),
    cut: () => sockets.splice(0).forEach((socket) => socket.destroy()),
  };
  afterTest(() => {
    server.close();
    proxy.cut();
  });
  return proxy;
}
