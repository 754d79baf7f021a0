// Reads rows copied from a spreadsheet or saved as CSV.
import { hasAddress } from './lines';
import { readClock, readTimes } from './times';

/** One docket's words, and the part of them that says where it goes. */
export interface Entry {
  text: string;
  where?: string;
}

export interface Entries {
  entries: Entry[];
  /** Lines that were read as a title or a heading. */
  headings: string[];
}

const DELIMITERS = ['\t', ';', '|', ','];
const MOST_TITLE_ROWS = 10;

/** The first that matches a heading names its column. */
const COLUMNS = [
  ['other', /e ?mail|pick ?up|sender|billing|return/],
  ['house', /^((street|st|house) )?(number|no|num)$/],
  ['street', /^street( name)?$/],
  [
    'address',
    /address|^addr|^(location|destination|deliver to|ship to|where)$/,
  ],
  ['suburb', /suburb|^(city|town|locality|state|post ?code|zip)$/],
  ['name', /building|company|business|customer|consignee|receiver|^name$/],
  ['minutes', /\bmin(ute)?s?\b|duration|(service|dwell) time|time (at|on) /],
  ['earliest', /\b(after|from|earliest|opens?|start|not before)\b/],
  [
    'latest',
    /\b(by|before|due|deadline|latest|until|end|close|time|window|eta|when)\b|^to$/,
  ],
  [
    'notes',
    /^(dockets?|jobs?|drops?|stops?|id|ref|reference|notes?|instructions|details|comments?|contact|phone)$/,
  ],
] as const;
type Column = (typeof COLUMNS)[number][0];
const PLACE_COLUMNS: Column[] = ['address', 'street', 'suburb'];

export const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();
export const joinParts = (parts: string[]): string =>
  parts
    .map(part => tidy(part).replace(/^[,; ]+|[,; ]+$/g, ''))
    .filter(Boolean)
    .join(', ');

/** A quoted cell may hold the delimiter or line breaks; a stray quote is text. */
export function splitRows(text: string, delimiter: string): string[][] {
  const ends = `[${delimiter}\\n]|$`;
  const cell = new RegExp(
    `(?: *"((?:[^"]|""){0,2000})" *|([^${delimiter}\\n]*))(${ends})`,
    'y'
  );
  const rows: string[][] = [[]];
  for (let match; (match = cell.exec(text));) {
    const [, quoted, plain, end] = match;
    const lines = (plain ?? quoted.replaceAll('""', '"')).split('\n');
    rows[rows.length - 1].push(lines.length > 1 ? joinParts(lines) : lines[0]);
    if (end === '') break;
    if (end === '\n') rows.push([]);
  }
  return rows;
}

function columnOf(heading: string): Column {
  const words = tidy(
    heading
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[\W_]/g, ' ')
      .toLowerCase()
  );
  return COLUMNS.find(([, names]) => names.test(words))?.[0] ?? 'other';
}

function isHeader(cells: string[]): boolean {
  const filled = cells.map(tidy).filter(Boolean);
  const isLabel = (cell: string): boolean =>
    cell.split(' ').length <= 4 && !/:.|[,;|]/.test(cell) && !hasAddress(cell);
  const columns = filled.map(columnOf);
  const known = columns.filter(column => column !== 'other');
  const isNamed =
    columns.includes('address') ||
    columns.includes('street') ||
    (known.length > 1 && !/\d/.test(filled.join()));
  return isNamed && filled.every(isLabel);
}

/** A spreadsheet may give a time with its date, or as a fraction of a day. */
function clockIn(cell: string): string {
  if (/^0[.,]\d+$/.test(cell)) {
    const minute = Math.round(Number(cell.replace(',', '.')) * 1440);
    return `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`.padStart(
      5,
      '0'
    );
  }
  return cell.replace(/^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}[ T](?=\d)/, '');
}

/** A cell in words that mean the same without their column. */
function spell(cell: string, column: Column, heading: string): string {
  if (column === 'latest' || column === 'earliest') {
    const clock = clockIn(cell);
    if (readClock(clock) !== null)
      return `${column === 'latest' ? 'by' : 'after'} ${clock}`;
    if (readTimes(`from ${cell}`).rest === '') return `from ${cell}`;
  }
  if (column === 'minutes') {
    const [, hours = 0, minutes] =
      /^(?:(\d\d?):)?(\d+(?:[.,]\d+)?)(?::00)?$/.exec(cell) ?? [];
    if (minutes)
      return `${Math.ceil(Number(hours) * 60 + Number(minutes.replace(',', '.')))} min`;
  }
  const needsLabel = /^[\d.,:]+$/.test(cell) && column !== 'suburb';
  return needsLabel ? tidy(`${heading} ${cell}`) : cell;
}

function entryOf(row: string[], header: string[]): Entry {
  const columns = header.map(columnOf);
  const cells = [...row];
  // An address with unquoted commas spills into the columns after it.
  const address = columns.indexOf('address');
  while (cells.length > header.length && cells.at(-1)?.trim() === '')
    cells.pop();
  const spill = cells.length - header.length;
  if (spill > 0 && address >= 0)
    cells.splice(
      address,
      spill + 1,
      joinParts(row.slice(address, address + spill + 1))
    );
  const [house, street] = [columns.indexOf('house'), columns.indexOf('street')];
  if (house >= 0 && /^\D/.test(cells[street] ?? '')) {
    cells[street] = `${cells[house]} ${cells[street]}`;
    cells[house] = '';
  }
  const words = cells.map((cell, index) =>
    spell(tidy(cell), columns[index] ?? 'other', header[index] ?? '')
  );
  const within = (wanted: Column[]): string =>
    joinParts(
      wanted.flatMap(column =>
        words.filter((_, index) => columns[index] === column)
      )
    );
  const place = within(PLACE_COLUMNS);
  const text = joinParts(words);
  if (hasAddress(place)) return { text, where: place };
  const isElsewhere = address < 0 && hasAddress(text);
  return {
    text,
    where: isElsewhere ? text : within(['name', ...PLACE_COLUMNS]),
  };
}

/** Null unless a row near the top names the columns. */
export function readTable(text: string): Entries | null {
  const tables = DELIMITERS.flatMap(delimiter => {
    const rows = splitRows(text, delimiter).filter(row =>
      /[\p{L}\d]/u.test(row.join(''))
    );
    const top = rows.slice(0, MOST_TITLE_ROWS).findIndex(isHeader);
    const above = rows.slice(0, top).map(joinParts);
    return top < 0 || above.some(hasAddress) ? [] : [{ rows, top, above }];
  });
  const [table] = tables.sort(
    (a, b) => b.rows[b.top].length - a.rows[a.top].length
  );
  // One column is a list under a title.
  if (!table || table.rows[table.top].filter(tidy).length < 2) return null;
  const header = table.rows[table.top];
  const entries: Entry[] = [];
  const headings = [...table.above, joinParts(header)];
  for (const row of table.rows.slice(table.top + 1)) {
    const entry = entryOf(row, header);
    const isTotal = /^(grand |sub)?totals?\b/i.test(joinParts(row));
    if (isHeader(row) || (isTotal && !hasAddress(entry.text)))
      headings.push(joinParts(row));
    else entries.push(entry);
  }
  return { entries, headings };
}
