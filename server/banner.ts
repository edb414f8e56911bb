import type { NetworkInterfaceInfo } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { describeSettings } from './settings';

export const helpText = (): string =>
  [
    'Usage: driving-permit-quiz [--lan] [--help]',
    '',
    'Serves Driving Permit Quiz and its live game on one port.',
    '',
    '  --lan       Open to the local network, and print the address with a QR code',
    '  -h, --help  Show this text',
    '',
    'Settings, from the environment, with their defaults:',
    ...describeSettings().map((line) => `  ${line}`),
  ].join('\n');

export function addressText(bindAddress: string, port: number, servesWeb: boolean): string {
  const reachesLocalhost = ['127.0.0.1', '0.0.0.0', '::1', '::'].includes(bindAddress);
  const literal = bindAddress.includes(':') ? `[${bindAddress}]` : bindAddress;
  const what = servesWeb ? 'Driving Permit Quiz' : 'The game server (no web build found)';
  return `${what} is running at http://${reachesLocalhost ? 'localhost' : literal}:${port}`;
}

export function lanText(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>, port: number): string {
  const urls = Object.values(interfaces)
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);
  if (!urls[0]) return 'This computer is on no local network, so other devices cannot reach it.';
  return [...urls.map((url) => `On this network: ${url}`), renderUnicodeCompact(urls[0], { border: 2 })].join('\n');
}
