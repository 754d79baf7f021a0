// The files of the data folder that replicas pass to one another.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { GARAGES } from '../services/drive/garages';
import { REST_AREAS } from '../services/drive/restAreaStore';
import { StoredJson, type JsonFormat } from '../services/files/storedJson';
import { SYNC_STATE } from '../services/providers/syncState';
import { faultOf, listNetworkFiles } from '../services/transit/networkFiles';
import {
  CORRECTIONS_FORMAT,
  EDITION_FORMAT,
  type Corrections,
} from '../services/zones/formats';

const IMPORTED: JsonFormat<unknown>[] = [
  EDITION_FORMAT,
  CORRECTIONS_FORMAT,
  REST_AREAS,
  GARAGES,
];
const FORMATS = [...IMPORTED, SYNC_STATE];

const TIMETABLE = /^timetables\/[\w%-][\w%.-]*\.timetable$/;

const formatOf = (name: string): JsonFormat<unknown> | undefined =>
  FORMATS.find(({ fileName }) => fileName === name);

/**
 * Those in the folder, and those of `others` that are shared. The zones come
 * before a timetable that may not fit on the disk, and sync.json comes last.
 */
export function sharedNames(dataDir: string, others: string[]): string[] {
  const timetables = new Set([
    ...listNetworkFiles(dataDir).map(
      file => `timetables/${path.basename(file.path)}`
    ),
    ...others.filter(name => TIMETABLE.test(name)),
  ]);
  const imported = IMPORTED.map(({ fileName }) => fileName);
  return [...imported, ...timetables, SYNC_STATE.fileName];
}

/** These change together during a sync, and are passed on only at its end. */
export const isWrittenBySync = (name: string): boolean =>
  TIMETABLE.test(name) || name === SYNC_STATE.fileName;

/** Null if the file is damaged, so that the damage goes no further. */
export async function readIfSound(
  dataDir: string,
  name: string
): Promise<Buffer | null> {
  const bytes = await readFile(path.join(dataDir, name));
  const format = formatOf(name);
  const isSound = format
    ? new StoredJson(dataDir, format).readIfSound() !== null
    : faultOf(bytes) === null;
  return isSound ? bytes : null;
}

/** The others' corrections, and after them those that only this replica has. */
export function joined(others: Corrections, own: Corrections): Corrections {
  const corrections = own.corrections.filter(
    row => !others.corrections.some(other => isDeepStrictEqual(row, other))
  );
  if (corrections.length === 0) return others;
  const added = own.added.filter(
    ({ id }) => !others.added.some(kerb => kerb.id === id)
  );
  return {
    updatedAt: [own.updatedAt, others.updatedAt].sort()[1],
    corrections: [...others.corrections, ...corrections],
    added: [...others.added, ...added],
  };
}
