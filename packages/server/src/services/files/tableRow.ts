// One row of a table, read by column, with errors that name file and row.
import { isInAustralia, type Point } from '@sydney-transit/shared';
import { InputError } from '../errors';
import type { TableHeader } from './tableHeader';

const PLAIN_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_OR_DECIMAL = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const QUOTED_LENGTH = 40;
/** Stands for bytes that fit no character. Refused only in a cell that is read. */
export const UNDECODED = '\ufffd';

export class TableRow<Column extends string> {
  constructor(
    private readonly file: string,
    private readonly header: TableHeader<Column>,
    /** Counted from 1, as a spreadsheet shows it. */
    readonly rowNumber: number,
    private readonly cells: string[],
    /** False when no cell can hold UNDECODED, which spares looking. */
    private readonly isSuspect: boolean
  ) {}

  /** Whether the file has this column at all. */
  has(column: Column): boolean {
    return this.header.positions[column] !== undefined;
  }

  /** Trimmed; empty for a blank cell or an absent column. */
  text(column: Column): string {
    const position = this.header.positions[column];
    const text =
      position === undefined ? '' : (this.cells[position]?.trim() ?? '');
    if (this.isSuspect && text.includes(UNDECODED))
      throw this.error(
        `${this.heading(column)} holds damaged text (${UNDECODED}); retype it`
      );
    return text;
  }

  /** Null when blank. "1,200" is 1200 in a comma file, and 1.2 in any other. */
  number(column: Column): number | null {
    const text = this.text(column);
    const grouped =
      this.header.delimiter === ',' && GROUPED_OR_DECIMAL.test(text);
    return this.parseNumber(column, grouped ? text.replace(',', '') : text);
  }

  /** Refuses a point that is blank, swapped or outside Australia. */
  point(latColumn: Column, lonColumn: Column): Point {
    const lat = this.degrees(latColumn);
    const lon = this.degrees(lonColumn);
    if (isInAustralia({ lat, lon })) return { lat, lon };
    throw this.error(
      isInAustralia({ lat: lon, lon: lat })
        ? `latitude ${lat} and longitude ${lon} are swapped`
        : `latitude ${lat}, longitude ${lon} is outside Australia`
    );
  }

  /** For the caller to throw. */
  error(cause: string): InputError {
    return new InputError(`${this.file}, row ${this.rowNumber}: ${cause}`);
  }

  private degrees(column: Column): number {
    const value = this.parseNumber(column, this.text(column));
    if (value === null) throw this.error(`${this.heading(column)} is blank`);
    return value;
  }

  private parseNumber(column: Column, text: string): number | null {
    if (text === '') return null;
    const plain = PLAIN_NUMBER.test(text)
      ? text
      : text.replace(',', '.').replace('−', '-');
    const value = PLAIN_NUMBER.test(plain) ? Number(plain) : NaN;
    if (Number.isFinite(value)) return value;
    throw this.error(
      `${this.heading(column)} "${text.slice(0, QUOTED_LENGTH)}" is not a number`
    );
  }

  private heading(column: Column): string {
    const position = this.header.positions[column];
    return position === undefined ? column : this.header.cells[position].trim();
  }
}
