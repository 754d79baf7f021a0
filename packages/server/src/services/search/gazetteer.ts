// Every question that is put to a gazetteer's tables.
import { nameKey, type Bounds, type Point } from '@sydney-transit/shared';
import type { Database, Statement } from 'better-sqlite3';
import type { HouseNumber } from './address';
import type { Entry } from './entry';
import type { Totals } from './gazetteerWriter';
import { MOST_ALTERNATIVES, Vocabulary } from './vocabulary';
import { RANK_STEP } from './wordIndex';

export type Address = HouseNumber & Point;

type Summary = Totals & { importedAt: number };

const OVERLAPPING = `
  SELECT entries.* FROM entry_bounds AS box CROSS JOIN entries USING (id)
  WHERE box.north >= :south AND box.south <= :north
    AND box.east >= :west AND box.west <= :east`;
const ADDRESSES = 'SELECT label, first, last, lat, lon FROM addresses';

export class Gazetteer {
  private readonly statements = new Map<string, Statement>();
  private words?: Vocabulary;

  constructor(
    private readonly db: Database,
    readonly origin: 'import' | 'bundle' | 'timetable'
  ) {}

  /** The best known entries that match an FTS5 expression. */
  matching(expression: string, limit: number): Entry[] {
    // With the limit as a parameter, SQLite would compile this anew every time.
    return this.rows(
      `SELECT entries.* FROM (
         SELECT rowid FROM entry_words(?) ORDER BY rowid LIMIT ${limit}
       ) AS hit CROSS JOIN entries ON id = hit.rowid % ${RANK_STEP}`,
      expression
    );
  }

  entry(id: number): Entry | undefined {
    return this.rows<Entry>('SELECT * FROM entries WHERE id = ?', id)[0];
  }

  /** The commonest words that begin so. */
  wordsStarting(start: string): string[] {
    return this.rows<{ word: string }>(
      `SELECT word FROM words WHERE word >= :start AND word < :start || '~'
       ORDER BY uses DESC LIMIT ${MOST_ALTERNATIVES}`,
      { start }
    ).map(row => row.word);
  }

  /** As it was when first asked for. */
  vocabulary(): Vocabulary {
    return (this.words ??= new Vocabulary(
      this.rows('SELECT word, skeleton AS key FROM words ORDER BY uses DESC')
    ));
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

  /** The addresses on either side of a number, and any that have it. */
  addressesAround(street: Entry, number: number): Address[] {
    return this.rows(
      `SELECT * FROM (${ADDRESSES} WHERE streetId = :id AND first < :number
                      ORDER BY first DESC LIMIT 24)
       UNION ALL
       SELECT * FROM (${ADDRESSES} WHERE streetId = :id AND first >= :number
                      ORDER BY first LIMIT 16)`,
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

  /** Undefined once the only import has been undone. */
  summary(): Summary | undefined {
    return this.rows<Summary>('SELECT * FROM summary')[0];
  }

  private rows<Row>(sql: string, ...parameters: unknown[]): Row[] {
    const statement = this.statements.get(sql) ?? this.db.prepare(sql);
    this.statements.set(sql, statement);
    return statement.all(...parameters) as Row[];
  }
}
