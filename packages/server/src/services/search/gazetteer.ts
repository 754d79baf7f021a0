// Every question that is put to a gazetteer's tables.
import type { Bounds, Point } from '@sydney-transit/shared';
import type { Database, Statement } from 'better-sqlite3';
import type { HouseNumber } from './address';
import type { Entry } from './entry';
import type { Totals } from './gazetteerWriter';
import { RANK_STEP } from './wordIndex';
import { nameKey } from './words';

export type Address = HouseNumber & Point;

const MOST_WORDS = 24;

const OVERLAPPING = `
  SELECT entries.* FROM entry_bounds AS box CROSS JOIN entries USING (id)
  WHERE box.north >= :south AND box.south <= :north
    AND box.east >= :west AND box.west <= :east`;
const ADDRESSES = 'SELECT label, first, last, lat, lon FROM addresses';

export class Gazetteer {
  private readonly statements = new Map<string, Statement>();

  constructor(private readonly db: Database) {}

  /** The best known entries that match an FTS5 expression. */
  matching(expression: string, limit: number): Entry[] {
    return this.rows(
      `SELECT entries.* FROM (
         SELECT rowid FROM entry_words(?) ORDER BY rowid LIMIT ?
       ) AS hit CROSS JOIN entries ON id = hit.rowid % ${RANK_STEP}`,
      expression,
      limit
    );
  }

  /** The commonest words that begin so. */
  wordsStarting(start: string): string[] {
    return this.words(
      `SELECT word FROM words WHERE word >= :start AND word < :start || '~'`,
      { start }
    );
  }

  /** The commonest words with one of these skeletons, or that begin with one. */
  wordsShaped(skeletons: Iterable<string>, orBeginning: boolean): string[] {
    const fits = orBeginning ? "BETWEEN value AND value || '~'" : '= value';
    return this.words(
      `SELECT DISTINCT word FROM json_each(?) CROSS JOIN words ON skeleton ${fits}`,
      JSON.stringify([...skeletons])
    );
  }

  knownAmong(words: string[]): string[] {
    return this.words(
      'SELECT word FROM json_each(?) CROSS JOIN words ON word = value',
      JSON.stringify(words)
    );
  }

  within(bounds: Bounds): Entry[] {
    return this.rows(OVERLAPPING, bounds);
  }

  suburbsWithin(bounds: Bounds): Entry[] {
    return this.rows(`${OVERLAPPING} AND kind = 'suburb'`, bounds);
  }

  streetsNamed(name: string, bounds: Bounds): Entry[] {
    return this.rows(
      `SELECT * FROM entries WHERE key = :key AND kind = 'street'
         AND north >= :south AND south <= :north
         AND east >= :west AND west <= :east`,
      { key: nameKey(name), ...bounds }
    );
  }

  /** The few addresses on either side of a number, and any that have it. */
  addressesAround(street: Entry, number: number): Address[] {
    return this.rows(
      `SELECT * FROM (${ADDRESSES} WHERE streetId = :id AND first < :number
                      ORDER BY first DESC LIMIT 8)
       UNION ALL
       SELECT * FROM (${ADDRESSES} WHERE streetId = :id AND first >= :number
                      ORDER BY first LIMIT 12)`,
      { id: street.id, number }
    );
  }

  addressesWithin(street: Entry, bounds: Bounds): Address[] {
    return this.rows(
      `${ADDRESSES} WHERE streetId = :id
         AND lat BETWEEN :south AND :north AND lon BETWEEN :west AND :east`,
      { id: street.id, ...bounds }
    );
  }

  summary(): Totals & { importedAt: number } {
    return this.rows<Totals & { importedAt: number }>(
      'SELECT * FROM summary'
    )[0];
  }

  close(): void {
    this.db.close();
  }

  private words(sql: string, ...parameters: unknown[]): string[] {
    return this.rows<{ word: string }>(
      `${sql} ORDER BY uses DESC LIMIT ${MOST_WORDS}`,
      ...parameters
    ).map(row => row.word);
  }

  private rows<Row>(sql: string, ...parameters: unknown[]): Row[] {
    const statement = this.statements.get(sql) ?? this.db.prepare(sql);
    this.statements.set(sql, statement);
    return statement.all(...parameters) as Row[];
  }
}
