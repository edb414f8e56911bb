import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, test } from '@jest/globals';
import { gather } from './testing/caller';
import { folderWith } from './testing/folder';
import { realServer } from './testing/harness';

const SCRIPT = '/_expo/static/js/app-1a2b.js';

async function site() {
  const root = folderWith({
    'private.txt': 'private',
    'web/index.html': 'page',
    'web/sw.js': 'worker',
    'web/assets/tone-1a2b.wav': '0123456789',
    [`web${SCRIPT}`]: 'script',
    [`web${SCRIPT}.br`]: brotliCompressSync('script'),
    [`web${SCRIPT}.gz`]: gzipSync('script'),
  });
  const server = await realServer({ WEB_DIR: join(root, 'web') });
  const get = (path: string, headers = {}) => fetch(`http://127.0.0.1:${server.port}${path}`, { headers });
  return { root, server, get };
}

test.each([
  ['/', 'page', 'no-cache'],
  ['/join?code=ABC234&from=a.b', 'page', 'no-cache'],
  ['/sw.js', 'worker', 'no-cache'],
  [SCRIPT, 'script', 'public, max-age=31536000, immutable'],
  ['/assets/tone-1a2b.wav', '0123456789', 'public, max-age=31536000, immutable'],
])('%s is served, with the right caching', async (path, body, caching) => {
  const response = await (await site()).get(path);
  expect([response.status, await response.text(), response.headers.get('cache-control')]).toEqual([200, body, caching]);
});

test.each(['/gone.js', '/icon@2x.png', '/assets/gone', '/..%2fprivate.txt', '/%E0%A4%A.js'])(
  '%s is a 404',
  async (path) => {
    expect((await (await site()).get(path)).status).toBe(404);
  },
);

test.each(['br', 'gzip'])('a precompressed file is served as %s', async (encoding) => {
  const response = await (await site()).get(SCRIPT, { 'Accept-Encoding': encoding });
  expect([response.headers.get('content-encoding'), await response.text()]).toEqual([encoding, 'script']);
});

test('an unchanged page revalidates', async () => {
  const { get } = await site();
  const etag = (await get('/')).headers.get('etag');
  expect((await get('/', { 'If-None-Match': etag })).status).toBe(304);
});

test.each([
  ['bytes=2-4', '234'],
  ['bytes=5-2', '0123456789'],
  ['bytes=-3', '0123456789'],
])('the range %s gives %s', async (Range, body) => {
  expect(await (await (await site()).get('/assets/tone-1a2b.wav', { Range })).text()).toBe(body);
});

test('a file that vanishes fails its own request only', async () => {
  const { root, get } = await site();
  rmSync(join(root, 'web/sw.js'));
  await expect(get('/sw.js')).rejects.toThrow('fetch failed');
  expect((await get('/')).status).toBe(200);
});

test('clients are told whether there is a web build, and the game runs without one', async () => {
  const bare = await realServer();
  const [[withWeb], [without]] = [await gather((await site()).server.dial, 1), await gather(bare.dial, 1)];
  expect([withWeb.last('welcome')?.servesWeb, without.last('welcome')?.servesWeb]).toEqual([true, false]);
  expect((await fetch(`http://127.0.0.1:${bare.port}/`)).status).toBe(404);
  const health = await fetch(`http://127.0.0.1:${bare.port}/health`);
  expect(await health.json()).toEqual({ status: 'ok', rooms: 1, connections: 1 });
});
