// The places that come with the program: the CBD in full, and every suburb.
// scripts/bundle-places.js makes the file.
import polyline from '@mapbox/polyline';
import {
  isInCbd,
  toPoint,
  type Place,
  type Point,
} from '@sydney-transit/shared';
import type { Database } from 'better-sqlite3';
import file from '../../../assets/places.json';
import { readHouseNumber } from './address';
import { PROMINENCE, suburbProminence } from './entry';
import { Frontages } from './frontages';
import { Gazetteer } from './gazetteer';
import {
  writeInMemory,
  type GazetteerWriter,
  type NewAddress,
} from './gazetteerWriter';

type Area = [suburb: string, postcode: string];
type Position = [lat: number, lon: number];

/** Points come as encoded polylines. A point with no house number has no label. */
interface BundleFile {
  suburbs: [name: string, postcode: string, addresses: number, ...Position][];
  streets: [name: string, ...Area, labels: string, points: string][];
  lines: [street: string, ...centreLines: string[]][];
  corners: [name: string, ...Area, ...Position][];
  landmarks: [
    name: string,
    about: string,
    ...Area,
    prominence: number,
    ...Position,
  ][];
}

export interface Bundle {
  gazetteer: Gazetteer;
  frontages: Frontages;
}

const tables = file as unknown as BundleFile;

const decode = (points: string): Point[] =>
  polyline.decode(points).map(toPoint);

const addresses = (): NewAddress[] =>
  tables.streets.flatMap(([street, suburb, postcode, labels, points]) => {
    const numbers = labels.split(' ').map(readHouseNumber);
    return decode(points).map((point, at) => ({
      ...point,
      number: numbers[at],
      street,
      suburb,
      postcode,
      isPart: false,
    }));
  });

function fill(writer: GazetteerWriter): void {
  const blank = { suburb: '', about: '' };
  for (const [name, postcode, count, lat, lon] of tables.suburbs) {
    const prominence = suburbProminence(count);
    writer.addPlace({
      ...blank,
      kind: 'suburb',
      name,
      postcode,
      prominence,
      lat,
      lon,
    });
  }
  for (const address of addresses()) writer.addAddress(address);
  for (const [name, suburb, postcode, lat, lon] of tables.corners) {
    const prominence = PROMINENCE.corner;
    writer.addDistinct({
      ...blank,
      kind: 'corner',
      name,
      suburb,
      postcode,
      prominence,
      lat,
      lon,
    });
  }
  for (const [
    name,
    about,
    suburb,
    postcode,
    prominence,
    lat,
    lon,
  ] of tables.landmarks)
    writer.addDistinct({
      kind: 'landmark',
      name,
      about,
      suburb,
      postcode,
      prominence,
      lat,
      lon,
    });
}

export const indexBundle = (): Database => writeInMemory(fill);

let opened: Bundle | undefined;

/** Indexed at first use, and then shared by the whole process. */
export function bundle(index = indexBundle): Bundle {
  return (opened ??= {
    gazetteer: new Gazetteer(index(), 'bundle'),
    frontages: new Frontages(
      tables.lines.flatMap(([name, ...lines]) =>
        lines.map(line => ({ name, points: decode(line) }))
      )
    ),
  });
}

/** Every numbered address in the CBD. */
export function bundledAddresses(): (Place & { door: Point })[] {
  return addresses()
    .filter(isInCbd)
    .flatMap(({ number, street, suburb, postcode, lat, lon }) => {
      const door = bundle().frontages.doorOf({ lat, lon }, street);
      if (!number || !door) return [];
      const [name, detail] = [
        `${number.label} ${street}`,
        `${suburb} ${postcode}`,
      ];
      return { kind: 'address' as const, name, detail, lat, lon, door };
    });
}
