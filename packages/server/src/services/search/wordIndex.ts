// Builds the full-text index. Rows are numbered best known first, so a search
// can stop after its first few hits however many entries match.
import {
  distanceMetres,
  SYDNEY_CENTRE,
  wordsOf,
  type Point,
} from '@sydney-transit/shared';
import type { Database } from 'better-sqlite3';
import { aliasOf, contextWordsOf, type Entry } from './entry';
import { normalisedKey } from './spelling';

/** A row's number is its rank times this, plus the entry's id. */
export const RANK_STEP = 2 ** 26;

/** Grid squares of about 3 and 30 km, in degrees. */
const GRID_SIZES = [0.03, 0.3];

// Tags open with a sign that no word has, so no typed prefix reaches them.
export const kindTag = (kind: Entry['kind']): string => `§${kind}`;

function squareTag({ lat, lon }: Point, grid: number): string {
  const [row, column] = [lat + 90, lon + 180].map(degrees =>
    Math.abs(Math.floor(degrees / GRID_SIZES[grid]))
  );
  return `§${grid}x${row}x${column}`;
}

/** For each size of grid, the tags of the nine squares around a point. */
export function squaresAround({ lat, lon }: Point): string[][] {
  return GRID_SIZES.map((size, grid) =>
    [-size, 0, size].flatMap(north =>
      [-size, 0, size].map(east =>
        squareTag({ lat: lat + north, lon: lon + east }, grid)
      )
    )
  );
}

function rowNumberOf(entry: Entry): number {
  const kilometres = distanceMetres(entry, SYDNEY_CENTRE) / 1000;
  const obscurity = 1 - entry.prominence + 0.02 * Math.log2(1 + kilometres);
  return Math.round(obscurity * 200) * RANK_STEP + entry.id;
}

export function rebuildWordIndex(db: Database, entries: Entry[]): void {
  db.exec(`INSERT INTO entry_words (entry_words) VALUES ('delete-all');
           DELETE FROM words`);
  const addRow = db.prepare(
    'INSERT INTO entry_words (rowid, name, context) VALUES (?, ?, ?)'
  );
  const uses = new Map<string, number>();
  const rows = entries
    .map(entry => ({ entry, rowNumber: rowNumberOf(entry) }))
    .sort((a, b) => a.rowNumber - b.rowNumber);
  for (const { entry, rowNumber } of rows) {
    const name = wordsOf(entry.name);
    const context = contextWordsOf(entry);
    for (const word of [...name, ...context])
      uses.set(word, (uses.get(word) ?? 0) + 1);
    const squares = GRID_SIZES.map((_, grid) => squareTag(entry, grid));
    addRow.run(
      BigInt(rowNumber),
      [...name, aliasOf(entry)].join(' '),
      [...context, kindTag(entry.kind), ...squares].join(' ')
    );
  }
  db.exec(`INSERT INTO entry_words (entry_words) VALUES ('optimize')`);

  const addWord = db.prepare('INSERT INTO words VALUES (?, ?, ?)');
  for (const [word, count] of uses)
    addWord.run(word, normalisedKey(word), count);
}
