// Turns whatever a dispatcher sent into dockets.
import { MAX_DOCKETS, MAX_DOCKET_LENGTH } from '../../model/places';
import { readList } from './list';
import { readTable, type Entry } from './table';
import { readTimes, type DocketTimes } from './times';

const MOST_PASTED_CHARACTERS = 200_000;
const MOST_LINES = 15 * MAX_DOCKETS;
const MOST_DOCKET_CHARACTERS = 2000;

/** Its message is written for whoever pasted the text. */
export class DocketError extends Error {}

export interface WrittenDocket extends DocketTimes {
  /** The docket's own words, on one line. */
  text: string;
  /** What to look its door up by. */
  query: string;
}

export interface WrittenDockets {
  dockets: WrittenDocket[];
  /** Lines that were read as a title or a heading, and so are not dockets. */
  headings: string[];
}

export function docketOf({ text, where }: Entry): WrittenDocket {
  const { rest, earliest, latest, minutes } = readTimes(text);
  const query = (where && readTimes(where).rest) || rest || text;
  return {
    text,
    query: query.slice(0, MAX_DOCKET_LENGTH),
    earliest,
    latest,
    minutes,
  };
}

/** One kind of line end and of space and of digit, and nothing invisible. */
export function plainText(pasted: string): string {
  const isTooMuch =
    pasted.length > MOST_PASTED_CHARACTERS ||
    (pasted.match(/\w.*/g)?.length ?? 0) > MOST_LINES;
  if (isTooMuch)
    throw new DocketError(
      `This is too much text for one run, which takes ${MAX_DOCKETS} dockets at most.`
    );
  return pasted
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(
      /[^\P{Cc}\n\t]|[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/gu,
      ''
    )
    .replace(/[\uFF01-\uFF5E]/g, wide => wide.normalize('NFKC'))
    .replace(/[^\S\n\t]+/g, ' ');
}

export function refuseTooMany(count: number): void {
  if (count > MAX_DOCKETS)
    throw new DocketError(
      `That makes ${count} dockets, and a run takes ${MAX_DOCKETS} at most. Split them into two runs.`
    );
}

export function readDockets(pasted: string): WrittenDockets {
  const text = plainText(pasted);
  const long = text
    .split('\n')
    .findIndex(line => line.length > MOST_DOCKET_CHARACTERS);
  if (long >= 0)
    throw new DocketError(
      `Line ${long + 1} is too long for a docket. Put each docket on its own line.`
    );
  const { entries, headings } = readTable(text) ?? readList(text);
  refuseTooMany(entries.length);
  return { dockets: entries.map(docketOf), headings };
}
