// Reads a date as people and spreadsheets write it.
import { MONTH_NAMES, dateOf, dayOf } from '@sydney-transit/shared';

const MONTHS = MONTH_NAMES.map(name => name.toLowerCase());

/** A spreadsheet set to Australia saves 19/08/2021, 19/8/21 or 19-Aug-21. */
function yearFirstForm(typed: string): string {
  return typed
    .replace(/[ T]\d\d?:\d\d.*$/, '')
    .replace(
      /^(\d\d?)[ -]([a-z]{3})[a-z]*[ -](?=\d)/i,
      (_, day: string, month: string) =>
        `${day}/${MONTHS.indexOf(month.toLowerCase()) + 1}/`
    )
    .replace(/^(\d\d?)[/.](\d\d?)[/.](\d\d)$/, '20$3-$2-$1')
    .replace(/^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/, '$3-$2-$1');
}

/** `2021-08-19`, `2021-08` or `2021`, as exactly as typed. Null if it is no date. */
export function readTypedDate(typed: string): string | null {
  const yearFirst = yearFirstForm(typed);
  if (!/^(19|20)\d\d([/.-]\d\d?){0,2}$/.test(yearFirst)) return null;
  const parts = yearFirst.split(/[/.-]/);
  const [year, month = 1, dayOfMonth = 1] = parts.map(Number);
  return dateOf(dayOf({ year, month, dayOfMonth })).month === month
    ? parts.map(part => part.padStart(2, '0')).join('-')
    : null;
}
