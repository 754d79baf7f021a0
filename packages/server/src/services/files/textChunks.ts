// Streams a UTF-8 file, plain or gzipped, as text.
import { open, type FileHandle } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { InputError, messageOf } from '../../errors';
import type { Progress } from '../../jobs/job';

export interface TextOptions {
  /** Counted after unzipping. */
  maxMegabytes: number;
  /** Updated with bytes read. The caller finishes it. */
  progress?: Progress;
}

const MEGABYTE = 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;
const GZIP_MAGIC = 0x1f8b;

const CAUSES: Record<string, string> = {
  ENOENT: 'no such file',
  EISDIR: 'this is a folder, not a file',
  EACCES: 'no permission to read it',
  Z_BUF_ERROR: 'the gzip data is cut short',
  Z_DATA_ERROR: 'the gzip data is damaged',
};

async function* byteChunks(
  handle: FileHandle,
  { maxMegabytes, progress }: TextOptions
): AsyncGenerator<Buffer> {
  const refuseOver = (bytes: number): void => {
    if (bytes > maxMegabytes * MEGABYTE)
      throw new Error(`larger than the limit of ${maxMegabytes} MB`);
  };
  const { size } = await handle.stat();
  refuseOver(size);
  const { buffer } = await handle.read(Buffer.alloc(2), 0, 2, 0);
  const stored = handle.createReadStream({
    start: 0,
    highWaterMark: CHUNK_BYTES,
    autoClose: false,
  });
  // A failure in the pipeline surfaces in the loop below.
  const source: Readable =
    buffer.readUInt16BE() === GZIP_MAGIC
      ? pipeline(stored, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
      : stored;
  let total = 0;
  for await (const chunk of source as AsyncIterable<Buffer>) {
    refuseOver((total += chunk.length));
    progress?.update(stored.bytesRead, size);
    yield chunk;
  }
}

export async function* textChunks(
  file: string,
  options: TextOptions
): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let handle: FileHandle | undefined;
  try {
    handle = await open(file);
    for await (const bytes of byteChunks(handle, options))
      yield decoder.decode(bytes, { stream: true });
    yield decoder.decode();
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw new InputError(`${file}: ${CAUSES[code] ?? messageOf(error)}`);
  } finally {
    await handle?.close();
  }
}
