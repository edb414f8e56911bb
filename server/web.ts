import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { posix } from 'node:path';
import type { Readable } from 'node:stream';
import type { Logger } from 'pino';
import sirv from 'sirv';

/** Only these folders have a content hash in every file name. */
const HASHED = /^\/(_expo\/static|assets)\//;

export const pathOf = (request: IncomingMessage): string => request.url?.split('?', 1)[0] ?? '/';

export function sendText(response: ServerResponse, status: number, text: string): void {
  response.writeHead(status, { 'Content-Type': 'text/plain; charset=utf-8', 'Cache-Control': 'no-store' }).end(text);
}

/** sirv throws on a backward range and misreads a suffix or a list. HTTP allows the whole file in reply to those. */
function dropUnusualRange({ headers }: IncomingMessage): void {
  const [, first, last] = /^bytes=(\d{1,15})-(\d{0,15})$/.exec(headers.range ?? '') ?? [];
  if (!first || (last && Number(last) < Number(first))) delete headers.range;
}

export function serveWeb(folder: string, log: Logger): RequestListener {
  const files = sirv(folder, {
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, path) {
      response.setHeader('Cache-Control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('X-Content-Type-Options', 'nosniff');
    },
  });

  return (request, response) => {
    dropUnusualRange(request);
    // sirv leaves its file stream unattended: a deleted file would end the process, and a dropped download leak.
    response.on('pipe', (file: Readable) => {
      response.on('close', () => file.destroy());
      file.on('error', (error) => {
        log.error({ err: error }, 'file unreadable');
        response.destroy();
      });
    });

    const notFound = (): void => sendText(response, 404, 'Not found');
    // sirv's own fallback would answer a missing "icon@2x.png" with the page, and let it be cached for a year.
    files(request, response, () => {
      const path = pathOf(request);
      if (posix.extname(path) || HASHED.test(path)) return notFound();
      request.url = '/';
      files(request, response, notFound);
    });
  };
}
