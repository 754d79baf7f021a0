// Opens a zip file and streams its entries without unpacking them to disk.
import { pipeline, type Readable } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { InputError, messageOf } from '../errors';

export interface ZipEntry {
  /** With its folders, as in `feed/stops.txt`. */
  name: string;
  /** Unzipped. An entry that turns out larger fails as it is read. */
  size: number;
  /** Throws an InputError when the data is damaged. */
  chunks(): AsyncGenerator<Buffer>;
}

export interface Zip {
  /** Files only, without those that macOS adds. */
  entries: ZipEntry[];
  close(): void;
}

const STORED = 0;
const CHUNK_BYTES = 128 * 1024;
const MAX_ENTRIES = 10_000;
const NOT_CONTENT = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;
/** Excel's and LibreOffice's workbooks are zips too. */
const WORKBOOK_PART = /^(xl\/workbook\.\w+|content\.xml)$/;

/** Inflated here, because yauzl's own pieces are too small to be quick. */
async function streamOf(zip: ZipFile, entry: Entry): Promise<Readable> {
  if (!entry.canDecodeFileData())
    throw new Error('it has a password or an unusual compression');
  const stored = await zip.openReadStreamPromise(entry, {
    decodeFileData: false,
  });
  if (entry.compressionMethod === STORED) return stored;
  // A failure in the pipeline surfaces as the result is read.
  return pipeline(
    stored,
    createInflateRaw({ chunkSize: CHUNK_BYTES }),
    () => {}
  );
}

async function* chunksOf(
  file: string,
  zip: ZipFile,
  entry: Entry
): AsyncGenerator<Buffer> {
  try {
    let [checksum, size] = [0, 0];
    const stream: AsyncIterable<Buffer> = await streamOf(zip, entry);
    for await (const chunk of stream) {
      if ((size += chunk.length) > entry.uncompressedSize)
        throw new Error('it is larger than it claims');
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('its checksum is wrong');
  } catch (error) {
    throw new InputError(
      `${file}: ${entry.fileName} is damaged (${messageOf(error)})`
    );
  }
}

async function listFiles(file: string, zip: ZipFile): Promise<ZipEntry[]> {
  if (zip.entryCount > MAX_ENTRIES)
    throw new Error(`it holds more than ${MAX_ENTRIES} files`);
  const entries: ZipEntry[] = [];
  for await (const entry of zip.eachEntry()) {
    const { fileName: name, uncompressedSize: size } = entry;
    if (WORKBOOK_PART.test(name))
      throw new InputError(
        `${file}: this is a workbook, not a zip of data files`
      );
    if (NOT_CONTENT.test(name)) continue;
    entries.push({ name, size, chunks: () => chunksOf(file, zip, entry) });
  }
  return entries;
}

/** The caller closes it. Every fault in the file is an InputError. */
export async function openZip(file: string): Promise<Zip> {
  let zip: ZipFile | undefined;
  try {
    zip = await yauzl.openPromise(file, { autoClose: false });
    return { entries: await listFiles(file, zip), close: () => zip?.close() };
  } catch (error) {
    zip?.close();
    if (error instanceof InputError) throw error;
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw new InputError(
      isMissing
        ? `${file}: no such file`
        : `${file}: not a zip file, or cut short (${messageOf(error)})`
    );
  }
}
