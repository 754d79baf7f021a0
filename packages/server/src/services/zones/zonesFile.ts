// Reads a file of zones: TfNSW's zip, its Esri JSON, or GeoJSON.
import { open } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { formatSourceDate, isInCbd, toPoint } from '@sydney-transit/shared';
import { z } from 'zod';
import { InputError, messageOf } from '../errors';
import { textChunks } from '../files/textChunks';
import { openZip } from '../files/zip';
import type { Kerb } from './formats';
import { readFeature } from './zoneFeature';

const MAX_MEGABYTES = 20;
const MAX_ZONES = 5000;

const collectionSchema = z.object({
  features: z.array(z.unknown()),
  attribution: z.string().optional(),
  exceededTransferLimit: z.boolean().optional(),
});

/** By content, since a download has no telling name. */
async function isZip(file: string): Promise<boolean> {
  const handle = await open(file).catch(() => null);
  const start = await handle?.read(Buffer.alloc(2), 0, 2, 0).catch(() => null);
  await handle?.close();
  return start?.buffer.toString() === 'PK';
}

async function zippedText(file: string): Promise<string> {
  const zip = await openZip(file);
  try {
    const jsonFiles = zip.entries.filter(({ name }) =>
      /\.(geo)?json$/i.test(name)
    );
    const entry =
      jsonFiles.length === 1
        ? jsonFiles[0]
        : jsonFiles.find(({ name }) => /LoadingzoneData\.json$/i.test(name));
    if (!entry)
      throw new InputError(`${file}: the zip has no LoadingzoneData.json`);
    if (entry.size > MAX_MEGABYTES * 2 ** 20)
      throw new InputError(
        `${file}: larger than the limit of ${MAX_MEGABYTES} MB`
      );
    return await text(entry.chunks());
  } finally {
    zip.close();
  }
}

async function readCollection(
  file: string
): Promise<z.infer<typeof collectionSchema>> {
  const json = (await isZip(file))
    ? await zippedText(file)
    : await text(textChunks(file, { maxMegabytes: MAX_MEGABYTES }));
  const refuse = (cause: string): InputError =>
    new InputError(`${file}: ${cause}`);
  let parsed: unknown;
  try {
    parsed = JSON.parse(json);
  } catch (error) {
    throw refuse(`not JSON, or cut short (${messageOf(error)})`);
  }
  const { data } = collectionSchema.safeParse(parsed);
  if (!data)
    throw refuse('expected Esri JSON or GeoJSON with a list of "features"');
  if (data.exceededTransferLimit)
    throw refuse('it holds only the first page of the zones');
  if (data.features.length > MAX_ZONES)
    throw refuse(`over the limit of ${MAX_ZONES} zones`);
  return data;
}

/** Every fault in the file is an InputError. `today` is like `2027-01-13`. */
export async function readZonesFile(
  file: string,
  today: string,
  report: (line: string) => void
): Promise<Kerb[]> {
  const { features, attribution = '' } = await readCollection(file);
  const date = /\bdated (\d{4}-\d\d-\d\d)/.exec(attribution)?.[1] ?? null;
  // Its hours would outlast every sighting until that day.
  if (date !== null && date > today)
    throw new InputError(
      `${file}: it is dated ${formatSourceDate(date)}, which is in the future`
    );
  const kerbs = new Map<string, Kerb>();
  features.forEach((feature, index) => {
    const place = `${file}, feature ${index + 1}`;
    const warn = (problem: string): void => report(`${place}: ${problem}`);
    try {
      const kerb = readFeature(feature, date, warn);
      const content = JSON.stringify({ ...kerb, id: null });
      if (!kerb.polygon.map(toPoint).every(isInCbd))
        warn('skipped, as it is outside the CBD');
      else if (kerbs.has(content))
        warn('skipped, as it repeats an earlier one');
      else kerbs.set(content, kerb);
    } catch (error) {
      throw new InputError(`${place}: ${messageOf(error)}`);
    }
  });
  if (kerbs.size === 0)
    throw new InputError(`${file}: it has no zones in the CBD`);
  return [...kerbs.values()];
}
