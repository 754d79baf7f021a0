// Sends JSON that was made for one caller, compressed when that pays.
import type { Response } from 'express';
import { gzipSync } from 'node:zlib';

/** Smaller replies fit a few packets, and compressing them only adds delay. */
const COMPRESS_OVER_BYTES = 8 * 1024;

export function sendJson(response: Response, json: Buffer): void {
  let body = json;
  if (body.length > COMPRESS_OVER_BYTES) {
    response.setHeader('Vary', 'Accept-Encoding');
    if (response.req.acceptsEncodings('gzip')) {
      // At these sizes a stream and the thread pool cost more than the work.
      body = gzipSync(body, { level: 2 });
      response.setHeader('Content-Encoding', 'gzip');
    }
  }
  response
    .setHeader('Cache-Control', 'no-store')
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Content-Length', body.length)
    .end(body);
}
