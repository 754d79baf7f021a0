// Reads GTFS's kinds of value from a row, refusing what is malformed.
import { dateOf, dayOf, type Point } from '@sydney-transit/shared';
import type { FeedRow } from './feed';

/** A time that the feed leaves blank. */
export const NO_TIME = -0x8000_0000;

const MAX_HOURS = 240;
const MAX_WHOLE = 0x7fff_ffff;
const QUOTED_LENGTH = 60;
const COLON = ':'.charCodeAt(0);
const ZERO = '0'.charCodeAt(0);

export const quoted = (text: string): string =>
  JSON.stringify(text.slice(0, QUOTED_LENGTH));

export function badCell<Column extends string>(
  row: FeedRow<Column>,
  column: Column,
  problem: string
): Error {
  return row.error(`${column} ${quoted(row.text(column))} ${problem}`);
}

/** NaN unless the range is all digits. Far quicker than a regular expression. */
function digitsIn(text: string, from: number, to: number): number {
  let value = from < to ? 0 : NaN;
  for (let at = from; at < to; at++) {
    const digit = text.charCodeAt(at) - ZERO;
    value = digit >= 0 && digit <= 9 ? value * 10 + digit : NaN;
  }
  return value;
}

function twoDigitsAfter(text: string, colon: number): number {
  return text.charCodeAt(colon) === COLON
    ? digitsIn(text, colon + 1, colon + 3)
    : NaN;
}

export function idIn<Column extends string>(
  row: FeedRow<Column>,
  column: Column
): string {
  const id = row.text(column);
  if (id === '') throw row.error(`${column} is blank`);
  return id;
}

/** A blank cell is refused unless there is a value `ifBlank`. */
export function wholeNumberIn<Column extends string>(
  row: FeedRow<Column>,
  column: Column,
  ifBlank?: number
): number {
  const text = row.text(column);
  if (text === '' && ifBlank !== undefined) return ifBlank;
  const value = digitsIn(text, 0, text.length);
  if (value <= MAX_WHOLE) return value;
  // Data tools write "1.0" in a column that has blanks.
  if (/^\d{1,9}\.0+$/.test(text)) return Number(text);
  throw badCell(row, column, 'is not a whole number');
}

/** Seconds, or NO_TIME. A spreadsheet's `8:05` is read as `08:05:00`. */
export function timeIn<Column extends string>(
  row: FeedRow<Column>,
  column: Column
): number {
  const text = row.text(column);
  if (text === '') return NO_TIME;
  const hasSeconds =
    text.length > 6 && text.charCodeAt(text.length - 6) === COLON;
  const colon = text.length - (hasSeconds ? 6 : 3);
  const hours = digitsIn(text, 0, colon);
  const minutes = twoDigitsAfter(text, colon);
  const seconds = hasSeconds ? twoDigitsAfter(text, colon + 3) : 0;
  if (hours < MAX_HOURS && minutes < 60 && seconds < 60)
    return hours * 3600 + minutes * 60 + seconds;
  throw badCell(row, column, 'is not a time such as 08:05:00');
}

/** Days since 1970-01-01. */
export function dayIn<Column extends string>(
  row: FeedRow<Column>,
  column: Column
): number {
  const text = row.text(column);
  const month = digitsIn(text, 4, 6);
  const year = digitsIn(text, 0, 4);
  const day = dayOf({ year, month, dayOfMonth: digitsIn(text, 6, 8) });
  if (text.length === 8 && dateOf(day).month === month) return day;
  throw badCell(row, column, 'is not a date in the format YYYYMMDD');
}

export function pointIn<Column extends string>(
  row: FeedRow<Column>,
  latColumn: Column,
  lonColumn: Column
): Point {
  const degrees = (column: Column, limit: number): number => {
    const value = row.number(column);
    if (value !== null && Math.abs(value) <= limit) return value;
    throw badCell(row, column, `is not between -${limit} and ${limit}`);
  };
  return { lat: degrees(latColumn, 90), lon: degrees(lonColumn, 180) };
}
