// Stores each compiled network as one file under `timetables/`. The layout is
// in docs/deployment.md.
/// <reference lib="es2024.arraybuffer" />
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { crc32 } from 'node:zlib';
import type { CompiledNetwork } from '@sydney-transit/transit';
import { InputError, messageOf } from '../errors';
import { replaceFile } from '../files/replaceFile';

const SIGNATURE = 'TIMETABL';
const FORMAT_VERSION = 3;
/** It lacks directions, and some of Sydney Trains' trips and through runs. */
const PREVIOUS_VERSION = 2;
const VERSION_AT = 8;
const CHECKSUM_AT = 12;
const BODY_AT = 16;
const TIMINGS_AT = 24;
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

/** Throws if the folder is out of reach, lest its files be taken for deleted. */
export function listNetworkFiles(dataDir: string): NetworkFile[] {
  const folder = folderOf(dataDir);
  if (!statSync(folder, { throwIfNoEntry: false })) return [];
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
  { timings, ...rest }: CompiledNetwork
): Promise<void> {
  // The timings lie aligned and apart, so that loading need not copy them.
  const body = Buffer.concat([
    new Uint8Array(
      Uint32Array.of(timings.length, timings.BYTES_PER_ELEMENT).buffer
    ),
    new Uint8Array(timings.buffer, timings.byteOffset, timings.byteLength),
    serialize(rest),
  ]);
  const header = Buffer.alloc(BODY_AT, SIGNATURE);
  header.writeUInt32LE(FORMAT_VERSION, VERSION_AT);
  header.writeUInt32LE(crc32(body), CHECKSUM_AT);
  await mkdir(path.dirname(file), { recursive: true });
  await replaceFile(file, Buffer.concat([header, body]));
}

/**
 * A resizable buffer has pages of its own. An ordinary one comes from malloc,
 * which keeps it for good once the loading thread has ended.
 */
async function readIntoOwnPages(file: string): Promise<Buffer> {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    const pages = new ArrayBuffer(size, { maxByteLength: size });
    const bytes = Buffer.from(pages, 0, size);
    return bytes.subarray(0, (await handle.read(bytes, 0, size, 0)).bytesRead);
  } finally {
    await handle.close();
  }
}

/** Why these bytes are not a sound network file; null if they are. */
export function faultOf(bytes: Buffer): string | null {
  if (
    bytes.length < BODY_AT ||
    bytes.toString('latin1', 0, VERSION_AT) !== SIGNATURE
  )
    return 'it is not a compiled timetable';
  const version = bytes.readUInt32LE(VERSION_AT);
  if (version !== FORMAT_VERSION && version !== PREVIOUS_VERSION)
    return `its format is version ${version}, not ${FORMAT_VERSION}`;
  if (crc32(bytes.subarray(BODY_AT)) !== bytes.readUInt32LE(CHECKSUM_AT))
    return 'it is damaged';
  return null;
}

async function readNetwork(file: string): Promise<CompiledNetwork> {
  const bytes = await readIntoOwnPages(file);
  const fault = faultOf(bytes);
  if (fault) throw new Error(fault);
  const [count, width] = new Uint32Array(bytes.buffer, BODY_AT, 2);
  const timings =
    width === Uint16Array.BYTES_PER_ELEMENT
      ? new Uint16Array(bytes.buffer, TIMINGS_AT, count)
      : new Int32Array(bytes.buffer, TIMINGS_AT, count);
  const rest = bytes.subarray(TIMINGS_AT + timings.byteLength);
  const network = { ...(deserialize(rest) as CompiledNetwork), timings };
  if (bytes.readUInt32LE(VERSION_AT) === PREVIOUS_VERSION)
    network.tripDirection = new Int32Array(network.tripId.length).fill(-1);
  return network;
}

/** False when the file is missing or damaged, or was written by an earlier release. */
export function isInCurrentFormat(file: string): boolean {
  try {
    const bytes = readFileSync(file);
    return !faultOf(bytes) && bytes.readUInt32LE(VERSION_AT) === FORMAT_VERSION;
  } catch {
    return false;
  }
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
