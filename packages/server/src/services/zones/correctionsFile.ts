// Reads a CSV of corrections to zones, and of zones to add.
import {
  EFFECTS,
  MAX_SIGN_LENGTH,
  formatSourceDate,
  isLater,
  parseSign,
  type Correction,
  type Effect,
} from '@sydney-transit/shared';
import { InputError } from '../errors';
import { readTable, type TableRow } from '../files/table';
import { readTypedDate } from '../files/typedDate';
import { KERB_COLUMNS, addedKerbOf } from './addedKerb';
import type { Kerb } from './formats';
import { occupants } from './matchKerbs';

const COLUMNS = {
  zoneId: ['zone_id', 'zone', 'id'],
  effect: ['effect'],
  sign: ['sign'],
  date: ['date'],
  source: ['source'],
  ...KERB_COLUMNS,
};
const MAX_MEGABYTES = 2;
const MAX_ADDED = 1000;
const UNNAMED_SOURCE = "This service's operator";
const SIGNED: Effect[] = ['replaced', 'maybe-replaced', 'proposed'];

type Column = keyof typeof COLUMNS;
type Row = TableRow<Column>;

export interface Known {
  /** Every zone that a row may name. */
  ids: Set<string>;
  /** A row whose ends lie on one of these corrects it, and adds no other. */
  kerbs: Kerb[];
  /** `2027-01-13`, in Sydney. */
  today: string;
}

/** An apostrophe keeps a spreadsheet from running a cell as a formula. */
const wordsOf = (row: Row, column: Column): string =>
  row
    .text(column)
    .replace(/^'(?=[=+\-@])/, '')
    .replace(/\s+/g, ' ');

/** A new zone counts as seen only if its row says so. */
function effectOf(row: Row, isNew: boolean): Effect {
  const typed = row
    .text('effect')
    .toLowerCase()
    .replace(/[\s_–-]+/g, '-');
  if (isNew && typed === '') return 'proposed';
  if (isNew && typed === 'added') return 'replaced';
  const allowed = isNew ? ['replaced', 'proposed'] : EFFECTS;
  const effect = EFFECTS.find(name => name === typed);
  if (effect && allowed.includes(effect)) return effect;
  const choices = isNew ? 'added, proposed' : EFFECTS.join(', ');
  throw row.error(
    `the effect "${row.text('effect')}" is not one of ${choices}`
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

function correctionOf(row: Row, isNew: boolean, today: string): Correction {
  for (const column of Object.keys(COLUMNS) as Column[])
    if (row.text(column).length > MAX_SIGN_LENGTH)
      throw row.error(
        `${COLUMNS[column][0]} is over the limit of ${MAX_SIGN_LENGTH} characters`
      );
  const effect = effectOf(row, isNew);
  const correction = {
    zoneId: row.text('zoneId').toLowerCase(),
    effect,
    date: sourceDateOf(row),
    source: wordsOf(row, 'source') || UNNAMED_SOURCE,
    sign: SIGNED.includes(effect) ? wordsOf(row, 'sign') : '',
  };
  if (SIGNED.includes(effect) && correction.sign === '')
    throw row.error(
      `"${row.text('effect') || effect}" needs the sign's wording`
    );
  // It would outlast every sighting until that day.
  if (isLater(correction, { source: '', date: today }))
    throw row.error(
      `the date "${row.text('date')}" is read as ${formatSourceDate(correction.date)}, which is in the future`
    );
  return correction;
}

/** What the operator should know of how a row was read. */
function remarksOn(
  row: Row,
  { zoneId, effect, sign, date }: Correction
): string[] {
  const isUnreadable =
    sign !== '' &&
    parseSign(sign).panels.some(({ kind }) => kind === 'unreadable');
  return [
    isUnreadable &&
      `the sign is not fully understood, so ${zoneId} will say "Check the sign"`,
    date !== null &&
      date !== row.text('date') &&
      `the date "${row.text('date')}" is read as ${formatSourceDate(date)}`,
    effect === 'proposed' &&
      row.text('effect') === '' &&
      `${zoneId} is only proposed; give the effect "added" if its sign has been seen`,
  ].filter(remark => remark !== false);
}

/** Every fault in the file is an InputError. */
export async function readCorrectionsFile(
  file: string,
  { ids, kerbs, today }: Known,
  report: (line: string) => void
): Promise<{ corrections: Correction[]; added: Kerb[] }> {
  const corrections: Correction[] = [];
  const added: Kerb[] = [];

  function zoneAtEnds(row: Row, date: string | null): string {
    const kerb = addedKerbOf(row, date);
    const occupant = occupants([kerb], [...kerbs, ...added]).get(kerb);
    if (!occupant && added.push(kerb) > MAX_ADDED)
      throw row.error(`over the limit of ${MAX_ADDED} new zones`);
    return (occupant ?? kerb).id;
  }

  await readTable(
    file,
    {
      columns: COLUMNS,
      required: [
        ['zoneId', 'fromLat'],
        ['effect', 'fromLat'],
      ],
      // An undated row always applies, even over a later removal.
      vital: ['date'],
      maxMegabytes: MAX_MEGABYTES,
      report,
    },
    row => {
      const isNew = row.text('zoneId') === '' && row.has('fromLat');
      const correction = correctionOf(row, isNew, today);
      if (isNew) correction.zoneId = zoneAtEnds(row, correction.date);
      else if (!ids.has(correction.zoneId))
        throw row.error(`there is no zone "${row.text('zoneId')}"`);
      corrections.push(correction);
      for (const remark of remarksOn(row, correction))
        report(`Row ${row.rowNumber}: ${remark}.`);
    }
  );
  if (corrections.length === 0)
    throw new InputError(`${file}: there are no rows`);
  return { corrections, added };
}
