// Streams a file, plain or gzipped, as text in whichever encoding it was saved.
import { isAscii } from 'node:buffer';
import { open, type FileHandle } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { InputError, messageOf } from '../errors';
import type { Progress } from './progress';

export interface TextOptions {
  /** Counted after unzipping. */
  maxMegabytes: number;
  /** Updated with bytes read. The caller finishes it. */
  progress?: Progress;
}

const MEGABYTE = 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;
const GZIP_MAGIC = '1f8b';
const NOT_TEXT: Record<string, string> = {
  '504b0304': 'a zip or a workbook',
  d0cf11e0: 'an Excel 97 workbook',
};

/** What Excel, Notepad and PowerShell write in Australia; the last takes any bytes. */
const ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'windows-1252'] as const;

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
  const { buffer } = await handle.read(Buffer.alloc(4), 0, 4, 0);
  const magic = buffer.toString('hex');
  if (magic in NOT_TEXT)
    throw new Error(
      `this is ${NOT_TEXT[magic]}, not text; unzip it, or save it as CSV`
    );
  const stored = handle.createReadStream({
    start: 0,
    highWaterMark: CHUNK_BYTES,
    autoClose: false,
  });
  // A failure in the pipeline surfaces in the loop below.
  const source: Readable = magic.startsWith(GZIP_MAGIC)
    ? pipeline(stored, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
    : stored;
  let total = 0;
  for await (const chunk of source as AsyncIterable<Buffer>) {
    refuseOver((total += chunk.length));
    progress?.update(stored.bytesRead, size);
    yield chunk;
  }
}

function decoderFor(bytes: Buffer): ReturnType<typeof iconv.getDecoder> {
  const possible = analyse(bytes).map(({ name }) => name);
  return iconv.getDecoder(
    ENCODINGS.find(name => possible.includes(name)) ?? ENCODINGS[3]
  );
}

export async function* textChunks(
  file: string,
  options: TextOptions
): AsyncGenerator<string> {
  let decoder: ReturnType<typeof decoderFor> | undefined;
  let handle: FileHandle | undefined;
  try {
    handle = await open(file);
    for await (const bytes of byteChunks(handle, options)) {
      // ASCII tells nothing of the encoding, and a long file may open with it.
      if (!isAscii(bytes)) decoder ??= decoderFor(bytes);
      yield decoder?.write(bytes) ?? bytes.toString();
    }
    yield decoder?.end() ?? '';
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw new InputError(`${file}: ${CAUSES[code] ?? messageOf(error)}`);
  } finally {
    await handle?.close();
  }
}
