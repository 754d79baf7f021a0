// Adds addresses and named places to a gazetteer, merging those it already has.
import {
  boundsCentre,
  displayName,
  nameKey,
  pointBetween,
  streetName,
  type Point,
} from '@sydney-transit/shared';
import Database, { type Statement } from 'better-sqlite3';
import type { HouseNumber } from './address';
import {
  streetProminence,
  suburbProminence,
  type Entry,
  type NewEntry,
} from './entry';
import { metresToBounds, pointBounds } from './geometry';
import { createTables, hasTables } from './schema';
import { rebuildWordIndex } from './wordIndex';

export interface NewAddress extends Point {
  /** Null for a lot, which still shows where its street runs. */
  number: HouseNumber | null;
  street: string;
  suburb: string;
  postcode: string;
  /** A flat or shop stands in for its building, but never moves it. */
  isPart: boolean;
}

export interface Totals {
  addresses: number;
  entries: number;
}

/** Two things of one name and kind are the same thing within this distance. */
function sameWithinMetres({ kind, suburb }: NewEntry): number {
  if (kind === 'suburb') return 15_000;
  if (kind === 'street') return suburb === '' ? 1500 : 30_000;
  return 250;
}

function identityOf({ kind, name, suburb }: NewEntry): string {
  return `${kind}|${nameKey(name)}|${kind === 'street' ? nameKey(suburb) : ''}`;
}

/** Use within one transaction, and call `finish` before committing. */
export class GazetteerWriter {
  private readonly entries: Entry[];
  private readonly namesakes = new Map<string, Entry[]>();
  /** By the text of a row, which saves tidying a street's name for every house. */
  private readonly lastStreet = new Map<string, Entry>();
  private readonly changed = new Set<Entry>();
  private readonly addressedStreets = new Set<Entry>();
  private readonly putAddress: Statement;
  private readonly offerAddress: Statement;

  constructor(private readonly db: Database.Database) {
    if (!hasTables(db)) createTables(db);
    this.entries = db.prepare<[], Entry>('SELECT * FROM entries').all();
    for (const entry of this.entries) this.namesakesOf(entry).push(entry);
    const into = 'INTO addresses VALUES (?, ?, ?, ?, ?, ?)';
    this.putAddress = db.prepare(`INSERT OR REPLACE ${into}`);
    this.offerAddress = db.prepare(`INSERT OR IGNORE ${into}`);
  }

  /** Of two records of one place, the better known wins, and then the later. */
  addPlace(place: NewEntry): void {
    const entry = this.entryFor(place);
    if (place.prominence >= entry.prominence) {
      Object.assign(entry, place, pointBounds(place), {
        suburb: place.suburb || entry.suburb,
        postcode: place.postcode || entry.postcode,
      });
      this.changed.add(entry);
    }
  }

  /** For lists whose namesakes are different places. */
  addDistinct(place: NewEntry): void {
    this.changed.add(this.newEntry(place));
  }

  /** Returns the address's street. */
  addAddress(address: NewAddress): Entry {
    const { number, lat, lon } = address;
    const street = this.streetOf(address);
    if (street.suburb) street.postcode ||= address.postcode;
    street.south = Math.min(street.south, lat);
    street.north = Math.max(street.north, lat);
    street.west = Math.min(street.west, lon);
    street.east = Math.max(street.east, lon);
    if (number) {
      const insert = address.isPart ? this.offerAddress : this.putAddress;
      insert.run(street.id, number.first, number.label, number.last, lat, lon);
    }
    return street;
  }

  finish(importedAt: number): Totals {
    this.addSuburbsOf(this.settleStreets());
    this.saveChanged();
    rebuildWordIndex(this.db, this.entries);
    this.db.exec('DELETE FROM summary');
    return this.db
      .prepare<[number, number], Totals>(
        `INSERT INTO summary VALUES (?, (SELECT count(*) FROM addresses), ?)
         RETURNING addresses, entries`
      )
      .get(importedAt, this.entries.length)!;
  }

  private namesakesOf(place: NewEntry): Entry[] {
    const identity = identityOf(place);
    const namesakes = this.namesakes.get(identity) ?? [];
    this.namesakes.set(identity, namesakes);
    return namesakes;
  }

  private entryFor(place: NewEntry): Entry {
    const namesakes = this.namesakesOf(place);
    const known = namesakes.find(
      entry => metresToBounds(place, entry) <= sameWithinMetres(place)
    );
    if (known) return known;
    const entry = this.newEntry(place);
    namesakes.push(entry);
    return entry;
  }

  private newEntry(place: NewEntry): Entry {
    const id = this.entries.length + 1;
    const entry = { id, ...place, ...pointBounds(place) };
    this.entries.push(entry);
    return entry;
  }

  private streetOf(address: NewAddress): Entry {
    const text = `${address.street}|${address.suburb}`;
    const last = this.lastStreet.get(text);
    if (last && metresToBounds(address, last) <= sameWithinMetres(last))
      return last;
    const street = this.entryFor({
      kind: 'street',
      name: streetName(address.street),
      suburb: displayName(address.suburb),
      postcode: '',
      about: '',
      prominence: streetProminence(0),
      lat: address.lat,
      lon: address.lon,
    });
    this.lastStreet.set(text, street);
    this.addressedStreets.add(street);
    return street;
  }

  /** Puts each street at its middlemost address, and counts its addresses. */
  private settleStreets(): Map<Entry, number> {
    // SQLite takes the bare columns from the row that gives min() its value.
    const survey = this.db.prepare<
      Point & { id: number },
      Point & { count: number }
    >(
      `SELECT count(*) AS count, min(abs(lat - :lat) + abs(lon - :lon)), lat, lon
       FROM addresses WHERE streetId = :id`
    );
    const counts = new Map<Entry, number>();
    for (const street of this.addressedStreets) {
      const { count, lat, lon } = survey.get({
        id: street.id,
        ...boundsCentre(street),
      })!;
      if (count > 0)
        Object.assign(street, {
          lat,
          lon,
          prominence: streetProminence(count),
        });
      counts.set(street, Math.max(1, count));
      this.changed.add(street);
    }
    return counts;
  }

  private addSuburbsOf(streets: Map<Entry, number>): void {
    const suburbs = new Map<
      string,
      { street: Entry; at: Point; count: number }
    >();
    for (const [street, count] of streets) {
      if (street.suburb === '' || street.postcode === '') continue;
      const key = `${nameKey(street.suburb)}|${street.postcode}`;
      const suburb = suburbs.get(key) ?? { street, at: street, count: 0 };
      suburb.count += count;
      suburb.at = pointBetween(suburb.at, street, count / suburb.count);
      suburbs.set(key, suburb);
    }
    for (const { street, at, count } of suburbs.values())
      this.addPlace({
        kind: 'suburb',
        name: street.suburb,
        suburb: '',
        postcode: street.postcode,
        about: '',
        prominence: suburbProminence(count),
        ...at,
      });
  }

  private saveChanged(): void {
    const putEntry = this.db.prepare(
      `INSERT OR REPLACE INTO entries VALUES (:id, :kind, :key, :name, :suburb,
         :postcode, :about, :prominence, :lat, :lon, :south, :west, :north, :east)`
    );
    const putBounds = this.db.prepare(
      'INSERT OR REPLACE INTO entry_bounds VALUES (:id, :south, :north, :west, :east)'
    );
    for (const entry of this.changed) {
      // Stops and lines are found only by their words.
      const isPlace = entry.kind !== 'stop' && entry.kind !== 'line';
      putEntry.run({ ...entry, key: isPlace ? nameKey(entry.name) : '' });
      if (isPlace) putBounds.run(entry);
    }
  }
}

export function writeInMemory(
  fill: (writer: GazetteerWriter) => void
): Database.Database {
  const db = new Database(':memory:');
  db.transaction(() => {
    const writer = new GazetteerWriter(db);
    fill(writer);
    writer.finish(0);
  })();
  return db;
}
