// Reads a CSV of corrections to zones.
import { MAX_SIGN_LENGTH, parseSign } from '@sydney-transit/shared';
import { InputError } from '../errors';
import { readTable, type TableRow } from '../files/table';
import { readTypedDate } from '../files/typedDate';
import { EFFECTS, type Correction } from './formats';

const COLUMNS = {
  zoneId: ['zone_id', 'zone', 'id'],
  effect: ['effect'],
  sign: ['sign'],
  date: ['date'],
  source: ['source'],
};
const MAX_MEGABYTES = 2;
const UNNAMED_SOURCE = "This service's operator";

type Row = TableRow<keyof typeof COLUMNS>;

function effectOf(row: Row): Correction['effect'] {
  const typed = row
    .text('effect')
    .toLowerCase()
    .replace(/[\s_–-]+/g, '-');
  const effect = EFFECTS.find(name => name === typed);
  if (effect) return effect;
  throw row.error(
    `the effect "${row.text('effect')}" is not one of ${EFFECTS.join(', ')}`
  );
}

function sourceDateOf(row: Row): string | null {
  const typed = row.text('date');
  const date = readTypedDate(typed);
  if (date || typed === '') return date;
  throw row.error(
    `the date "${typed}" is not like 2021-08-19, 19/08/2021 or 2021`
  );
}

function signOf(row: Row, effect: Correction['effect']): string {
  const sign = row.text('sign').replace(/\s+/g, ' ');
  const needsSign = effect === 'replaced' || effect === 'maybe-replaced';
  if (needsSign && sign === '')
    throw row.error(`"${effect}" needs the sign's wording`);
  return needsSign ? sign : '';
}

function correctionOf(row: Row, zoneIds: Set<string>): Correction {
  for (const column of Object.keys(COLUMNS) as (keyof typeof COLUMNS)[])
    if (row.text(column).length > MAX_SIGN_LENGTH)
      throw row.error(
        `${COLUMNS[column][0]} is over the limit of ${MAX_SIGN_LENGTH} characters`
      );
  const zoneId = row.text('zoneId').toLowerCase();
  if (!zoneIds.has(zoneId))
    throw row.error(`there is no zone "${row.text('zoneId')}"`);
  const effect = effectOf(row);
  return {
    zoneId,
    effect,
    date: sourceDateOf(row),
    source: row.text('source').replace(/\s+/g, ' ') || UNNAMED_SOURCE,
    sign: signOf(row, effect),
  };
}

const isUnreadable = (sign: string): boolean =>
  parseSign(sign).panels.some(({ kind }) => kind === 'unreadable');

/** Every fault in the file is an InputError. */
export async function readCorrectionsFile(
  file: string,
  zoneIds: Set<string>,
  report: (line: string) => void
): Promise<Correction[]> {
  const corrections: Correction[] = [];
  await readTable(
    file,
    {
      columns: COLUMNS,
      required: ['zoneId', 'effect'],
      maxMegabytes: MAX_MEGABYTES,
    },
    row => {
      const correction = correctionOf(row, zoneIds);
      corrections.push(correction);
      if (correction.sign !== '' && isUnreadable(correction.sign))
        report(
          `Row ${row.rowNumber}: the sign is not fully understood, so ${correction.zoneId} will say "Check the sign".`
        );
    }
  );
  if (corrections.length === 0)
    throw new InputError(`${file}: there are no rows`);
  return corrections;
}
