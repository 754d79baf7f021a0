// Finds a feed's files in a zip or a folder, which may wrap them in another.
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { FEED_FILES, type FileName } from '@sydney-transit/transit';
import { InputError, messageOf } from '../errors';
import { openZip, type Zip, type ZipEntry } from '../files/zip';

const GIGABYTE = 1024 ** 3;
const MAX_ZIP_GIGABYTES = 1;
const MAX_TEXT_GIGABYTES = 6;

export interface FeedFile {
  size: number;
  chunks(): AsyncIterable<Buffer> | Iterable<Buffer>;
}

export interface FeedSource {
  /** How messages name the feed. */
  label: string;
  files: Partial<Record<FileName, FeedFile>>;
}

const fileNameOf = ({ name }: ZipEntry): FileName | undefined =>
  FEED_FILES.find(known => known === path.basename(name).toLowerCase());

async function filesIn(folder: string, depth: number): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for (const item of await readdir(folder, { withFileTypes: true })) {
    const name = path.join(folder, item.name);
    if (item.isDirectory()) {
      if (depth > 0) entries.push(...(await filesIn(name, depth - 1)));
    } else if (/\.txt$/i.test(name)) {
      const { size } = await stat(name);
      entries.push({ name, size, chunks: () => chunksOf(name) });
    }
  }
  return entries;
}

async function* chunksOf(file: string): AsyncGenerator<Buffer> {
  try {
    yield* createReadStream(file) as AsyncIterable<Buffer>;
  } catch (error) {
    throw new InputError(`${file}: cannot be read (${messageOf(error)})`);
  }
}

async function openEntries(file: string): Promise<Zip> {
  const found = await stat(file).catch(() => undefined);
  if (found?.isDirectory())
    return { entries: await filesIn(file, 1), close() {} };
  if (found && found.size > MAX_ZIP_GIGABYTES * GIGABYTE)
    throw new InputError(
      `${file}: larger than the limit of ${MAX_ZIP_GIGABYTES} GB`
    );
  return openZip(file);
}

/** The outermost folder that holds GTFS files. */
function feedFolder(label: string, entries: ZipEntry[]): string {
  const depthOf = (folder: string): number =>
    folder === '.' ? 0 : folder.split(/[\\/]/).length;
  const [outermost, next] = [
    ...new Set(
      entries.filter(fileNameOf).map(({ name }) => path.dirname(name))
    ),
  ].sort((a, b) => depthOf(a) - depthOf(b));
  if (outermost === undefined)
    throw new InputError(
      `${label}: not a GTFS feed; it has no stops.txt or stop_times.txt`
    );
  if (next !== undefined && depthOf(next) === depthOf(outermost))
    throw new InputError(
      `${label}: holds several feeds (${outermost}, ${next}); import one at a time`
    );
  return outermost;
}

export function sizeOfFeed({ files }: FeedSource): number {
  return Object.values(files).reduce((sum, file) => sum + file.size, 0);
}

/** The feed is readable until `use` ends. */
export async function withFeed<Result>(
  file: string,
  use: (source: FeedSource) => Promise<Result>
): Promise<Result> {
  const opened = await openEntries(file);
  try {
    const folder = feedFolder(file, opened.entries);
    const source: FeedSource = { label: file, files: {} };
    for (const entry of opened.entries) {
      const name = fileNameOf(entry);
      if (name && path.dirname(entry.name) === folder)
        source.files[name] = entry;
    }
    if (sizeOfFeed(source) > MAX_TEXT_GIGABYTES * GIGABYTE)
      throw new InputError(
        `${file}: larger than the limit of ${MAX_TEXT_GIGABYTES} GB of text`
      );
    return await use(source);
  } finally {
    opened.close();
  }
}

/** A feed made in memory, from each file's text. */
export function feedOfTexts(
  label: string,
  texts: Partial<Record<FileName, string>>
): FeedSource {
  const source: FeedSource = { label, files: {} };
  for (const name of FEED_FILES) {
    const text = texts[name];
    if (text === undefined) continue;
    const bytes = Buffer.from(text);
    source.files[name] = { size: bytes.length, chunks: () => [bytes] };
  }
  return source;
}
