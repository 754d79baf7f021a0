// A small gazetteer in memory, of the loading zones' streets and corners.
import {
  boundsOf,
  toPoint,
  type LoadingZone,
  type Point,
} from '@sydney-transit/shared';
import Database from 'better-sqlite3';
import { cornerEntry } from './addressCorners';
import { PROMINENCE } from './entry';
import { closestPair, meanOf } from './geometry';
import { Gazetteer } from './gazetteer';
import { GazetteerWriter } from './gazetteerWriter';
import { isStreetType, streetName, wordsOf } from './words';
import { cornersOf, type Block } from './zoneCorners';

const AREA = { suburb: '', postcode: '' };

/** The data sometimes says "Pitt" for Pitt Street. */
function fullName(text: string): string {
  const name = streetName(text);
  const words = wordsOf(name);
  return words.length === 1 && !isStreetType(words[0])
    ? `${name} Street`
    : name;
}

function blocksOf(zones: LoadingZone[]): Block[] {
  const blocks = new Map<string, Block>();
  for (const zone of zones) {
    const street = fullName(zone.street);
    if (street === '') continue;
    const crossStreets = zone.crossStreets
      .replace(/^(north|south|east|west) of |^between /i, '')
      .split(/ and |[&,/]/i)
      .map(fullName)
      .filter(
        cross => cross !== street && isStreetType(wordsOf(cross).at(-1) ?? '')
      );
    const key = [street, ...crossStreets.toSorted()].join('|');
    const block = blocks.get(key) ?? { street, crossStreets, outline: [] };
    block.outline.push(...zone.polygon.map(toPoint));
    blocks.set(key, block);
  }
  return [...blocks.values()];
}

export function zoneGazetteer(zones: LoadingZone[]): Gazetteer {
  const blocks = blocksOf(zones);
  const db = new Database(':memory:');
  const streets = new Map<string, Point[]>();
  const extend = (street: string, point: Point): void =>
    void streets.set(street, [...(streets.get(street) ?? []), point]);

  db.transaction(() => {
    const writer = new GazetteerWriter(db);
    for (const { street, outline } of blocks) extend(street, meanOf(outline));
    for (const corner of cornersOf(blocks)) {
      writer.addPlace(cornerEntry(corner.streets, corner, AREA));
      for (const street of corner.streets) extend(street, corner);
    }
    for (const [name, points] of streets) {
      const { lat, lon } = closestPair([meanOf(points)], points)!.b;
      const prominence = PROMINENCE.zoneStreet;
      writer.addPlace(
        { kind: 'street', name, ...AREA, about: '', prominence, lat, lon },
        boundsOf(points)
      );
    }
    writer.finish(0);
  })();
  return new Gazetteer(db);
}
