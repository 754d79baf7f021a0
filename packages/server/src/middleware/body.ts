// The one way a body is sent: gzipped when that pays, and tagged if it is kept.
import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import accepts from 'accepts';
import type { Response } from './handlerTypes';

/** Smaller replies fit a few packets, and compressing them only adds delay. */
const COMPRESS_OVER_BYTES = 8 * 1024;
const GZIP_LEVELS = { forOneCaller: 1, forMany: 9 };

const JSON_TYPE = 'application/json; charset=utf-8';

export class Body {
  private readonly tag: string | undefined;
  private gzipped: Buffer | undefined;

  /** With `cacheControl` it is for many callers, and is compressed only once. */
  constructor(
    private readonly bytes: Buffer,
    private readonly cacheControl?: string
  ) {
    this.tag = cacheControl && `"${hash('sha256', bytes, 'base64url')}"`;
  }

  /** As JSON, unless the response already has a type. */
  send(response: Response): void {
    const { req: request } = response;
    const { tag } = this;
    let { bytes } = this;
    const isLarge = bytes.length > COMPRESS_OVER_BYTES;
    response.setHeader('Cache-Control', this.cacheControl ?? 'no-store');
    if (isLarge) response.setHeader('Vary', 'Accept-Encoding');
    if (tag) response.setHeader('ETag', `W/${tag}`);
    // The tag counts even beside the `no-cache` that fetch adds to it.
    if (tag && request.headers['if-none-match']?.includes(tag))
      return void response.writeHead(304).end();

    if (isLarge && accepts(request).encodings('gzip')) {
      const level = GZIP_LEVELS[tag ? 'forMany' : 'forOneCaller'];
      // At these sizes a stream and the thread pool cost more than the work.
      bytes = this.gzipped ??= gzipSync(bytes, { level });
      response.setHeader('Content-Encoding', 'gzip');
    }
    if (!response.hasHeader('Content-Type'))
      response.setHeader('Content-Type', JSON_TYPE);
    response.setHeader('Content-Length', bytes.length);
    response.end(bytes);
  }
}

export const jsonBody = (value: unknown, cacheControl?: string): Body =>
  new Body(Buffer.from(JSON.stringify(value)), cacheControl);
