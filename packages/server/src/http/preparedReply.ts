// A reply that many callers share: serialised and compressed only once.
import { createHash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { Envelope } from '@sydney-transit/shared';
import type { Request, Response } from 'express';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export class PreparedReply<Data> {
  private readonly bodies: Record<string, Buffer>;
  private readonly etag: string;

  constructor(readonly envelope: Envelope<Data>) {
    const identity = Buffer.from(JSON.stringify(envelope));
    this.bodies = {
      br: brotliCompressSync(identity, BROTLI),
      gzip: gzipSync(identity, { level: 9 }),
      identity,
    };
    this.etag = `W/"${createHash('sha256').update(identity).digest('base64url')}"`;
  }

  send(request: Request, response: Response): void {
    response
      .vary('Accept-Encoding')
      .set({ ETag: this.etag, 'Cache-Control': 'private, no-cache' });
    // Express would ignore the tag beside the `no-cache` that fetch adds to it.
    if (request.get('If-None-Match')?.includes(this.etag.slice(2))) {
      response.status(304).end();
      return;
    }
    const encoding = request.acceptsEncodings('br', 'gzip') || 'identity';
    if (encoding !== 'identity') response.set('Content-Encoding', encoding);
    response.type('json').send(this.bodies[encoding]);
  }
}
