import { SOCKET_PATH } from '../../rules/live/constants';

const DEVELOPMENT_PORT = 8080;

/**
 * The game server's origin, or null in a build that has none. In development the code comes from Metro, and the
 * game server is on the same computer.
 */
export function serverOrigin(setting: string | undefined, loadedFrom: string, development: boolean): string | null {
  if (setting) return setting.replace(/\/$/, '');
  const [, host, port = ''] = /^(https?:\/\/[^/]+?)(:\d+)?(?:\/|$)/.exec(loadedFrom) ?? [];
  if (!host) return null;
  return development ? `${host}:${DEVELOPMENT_PORT}` : host + port;
}

export const socketUrl = (origin: string): string => origin.replace(/^http/, 'ws') + SOCKET_PATH;

export const joinUrl = (origin: string, code: string): string => `${origin}/join?code=${code}`;
