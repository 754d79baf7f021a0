// Bytes that many callers share, compressed only once for each encoding.
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Request, Response } from 'express';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const ENCODERS: Record<string, (bytes: Buffer) => Promise<Buffer>> = {
  br: bytes => promisify(brotliCompress)(bytes, BROTLI),
  gzip: bytes => promisify(gzip)(bytes, { level: 9 }),
};

export class SharedBody {
  private readonly encoded: Record<string, Promise<Buffer>> = {};
  private readonly tag: string;

  /** `type` is a file extension. */
  constructor(
    private readonly bytes: Buffer,
    private readonly type: string,
    private readonly cacheControl: string
  ) {
    this.tag = `"${createHash('sha256').update(bytes).digest('base64url')}"`;
  }

  async send(request: Request, response: Response): Promise<void> {
    response
      .vary('Accept-Encoding')
      .set({ ETag: `W/${this.tag}`, 'Cache-Control': this.cacheControl });
    // Express would ignore the tag beside the `no-cache` that fetch adds to it.
    if (request.get('If-None-Match')?.includes(this.tag)) {
      response.status(304).end();
      return;
    }
    // Browsers list gzip first, but take the smaller Brotli just as gladly.
    const encoding = Object.keys(ENCODERS).find(name =>
      request.acceptsEncodings(name)
    );
    const body = encoding
      ? await (this.encoded[encoding] ??= ENCODERS[encoding](this.bytes))
      : this.bytes;
    if (encoding) response.set('Content-Encoding', encoding);
    response.type(this.type).send(body);
  }
}
