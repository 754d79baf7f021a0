// Finds a table's header row and delimiter by the columns that it must have.
import Papa from 'papaparse';
import { InputError } from '../errors';

export interface TableColumns<Column extends string> {
  /**
   * Each column's headings, the preferred one first. Letter case, spaces and
   * punctuation are ignored.
   */
  columns: Record<Column, readonly string[]>;
  /** Columns that the header must have; of an inner list, any one will do. */
  required: readonly (NoInfer<Column> | readonly NoInfer<Column>[])[];
}

export interface TableHeader<Column extends string> {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  delimiter: string;
  cells: string[];
  positions: Partial<Record<Column, number>>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 50;

export const headingKey = (heading: string): string =>
  heading.toLowerCase().replace(/[^a-z0-9]/g, '');

function positionsIn<Column extends string>(
  cells: string[],
  columns: Record<Column, readonly string[]>
): Partial<Record<Column, number>> {
  const keys = cells.map(headingKey);
  const positions: Partial<Record<Column, number>> = {};
  for (const column of Object.keys(columns) as Column[])
    positions[column] = columns[column]
      .map(heading => keys.indexOf(headingKey(heading)))
      .find(position => position >= 0);
  return positions;
}

/** `opening` is the start of the file's text. */
export function findHeader<Column extends string>(
  file: string,
  opening: string,
  { columns, required }: TableColumns<Column>
): TableHeader<Column> {
  if (opening.trim() === '') throw new InputError(`${file}: the file is empty`);
  const needs = required.map(need =>
    typeof need === 'string' ? [need] : need
  );
  let fewestMissing = needs;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(opening, {
      delimiter,
      newline: '\n',
      preview: ROWS_SEARCHED,
    });
    for (const [index, cells] of data.entries()) {
      const positions = positionsIn(cells, columns);
      const missing = needs.filter(need =>
        need.every(column => positions[column] === undefined)
      );
      if (missing.length === 0)
        return { rowNumber: index + 1, delimiter, cells, positions };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  const names = fewestMissing.map(need =>
    need.map(column => `"${columns[column][0]}"`).join(' or ')
  );
  throw new InputError(
    `${file}: the header row has no column ${names.join(', and no column ')}`
  );
}
