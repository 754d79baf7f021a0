// Stores each compiled network as one file under `timetables/`: a signature,
// the format's version, a checksum, then the network in V8's serial format.
import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { crc32 } from 'node:zlib';
import writeFileAtomic from 'write-file-atomic';
import { InputError, messageOf } from '../../errors';
import type { CompiledNetwork } from '../gtfs/compile';

const SIGNATURE = 'TIMETABL';
const FORMAT_VERSION = 1;
const VERSION_AT = 8;
const CHECKSUM_AT = 12;
const BODY_AT = 16;
const EXTENSION = '.timetable';
const NETWORK_NAME = /^[A-Za-z0-9][\w./-]{0,63}$/;

export interface NetworkFile {
  path: string;
  size: number;
  /** Changes whenever the file is replaced. */
  stamp: string;
}

const folderOf = (dataDir: string): string => path.join(dataDir, 'timetables');

export function networkPath(dataDir: string, name: string): string {
  if (!NETWORK_NAME.test(name))
    throw new InputError(
      '--network: use up to 64 letters, digits and the signs - _ . /, starting with a letter or digit'
    );
  return path.join(folderOf(dataDir), encodeURIComponent(name) + EXTENSION);
}

export function listNetworkFiles(dataDir: string): NetworkFile[] {
  const folder = folderOf(dataDir);
  if (!existsSync(folder)) return [];
  return readdirSync(folder)
    .filter(name => name.endsWith(EXTENSION) && !name.startsWith('.'))
    .sort()
    .flatMap(name => {
      const file = path.join(folder, name);
      const found = statSync(file, { throwIfNoEntry: false });
      if (!found) return [];
      const stamp = `${name} ${found.ino} ${found.mtimeMs} ${found.size}`;
      return [{ path: file, size: found.size, stamp }];
    });
}

export async function writeNetwork(
  file: string,
  network: CompiledNetwork
): Promise<void> {
  const body = serialize(network);
  const header = Buffer.alloc(BODY_AT, SIGNATURE);
  header.writeUInt32LE(FORMAT_VERSION, VERSION_AT);
  header.writeUInt32LE(crc32(body), CHECKSUM_AT);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFileAtomic(file, Buffer.concat([header, body]));
}

async function readNetwork(file: string): Promise<CompiledNetwork> {
  const bytes = await readFile(file);
  if (
    bytes.length < BODY_AT ||
    bytes.toString('latin1', 0, VERSION_AT) !== SIGNATURE
  )
    throw new Error('it is not a compiled timetable');
  const version = bytes.readUInt32LE(VERSION_AT);
  if (version !== FORMAT_VERSION)
    throw new Error(`its format is version ${version}, not ${FORMAT_VERSION}`);
  const body = bytes.subarray(BODY_AT);
  if (crc32(body) !== bytes.readUInt32LE(CHECKSUM_AT))
    throw new Error('it is damaged');
  return deserialize(body) as CompiledNetwork;
}

/** A file that cannot be used is named in `problems`; the rest still load. */
export async function readNetworks(
  files: NetworkFile[]
): Promise<{ networks: CompiledNetwork[]; problems: string[] }> {
  const networks: CompiledNetwork[] = [];
  const problems: string[] = [];
  for (const file of files) {
    try {
      networks.push(await readNetwork(file.path));
    } catch (error) {
      problems.push(
        `The timetable ${path.basename(file.path)} is left out because ${messageOf(error)}. Import that network again.`
      );
    }
  }
  return { networks, problems };
}
