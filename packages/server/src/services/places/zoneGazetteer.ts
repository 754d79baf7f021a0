// A small gazetteer in memory, of the loading zones' streets and corners.
import { boundsOf, type Point } from '@sydney-transit/shared';
import Database from 'better-sqlite3';
import { cornerEntry } from './addressCorners';
import { PROMINENCE } from './entry';
import { closestPair, meanOf } from './geometry';
import { Gazetteer } from './gazetteer';
import { GazetteerWriter } from './gazetteerWriter';
import { isStreetType, streetName, wordsOf } from './words';
import { cornersOf, type Block } from './zoneCorners';

const AREA = { suburb: '', postcode: '' };

/** Signs sometimes say "Pitt" for Pitt Street. */
function fullName(text: string): string {
  const name = streetName(text);
  const words = wordsOf(name);
  return words.length === 1 && !isStreetType(words[0])
    ? `${name} Street`
    : name;
}

function blocksOf(kerbs: Block[]): Block[] {
  const blocks = new Map<string, Block>();
  for (const kerb of kerbs) {
    const street = fullName(kerb.street);
    const crossStreets = kerb.crossStreets
      .map(fullName)
      .filter(cross => cross !== street);
    const key = [street, ...crossStreets.toSorted()].join('|');
    const block = blocks.get(key) ?? { street, crossStreets, outline: [] };
    block.outline.push(...kerb.outline);
    blocks.set(key, block);
  }
  return [...blocks.values()];
}

export function zoneGazetteer(kerbs: Block[]): Gazetteer {
  const blocks = blocksOf(kerbs);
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
