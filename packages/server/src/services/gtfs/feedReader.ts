// Streams the rows of a feed's files, and gathers the faults that it forgives.
import Papa from 'papaparse';
import { InputError } from '../../errors';
import type { Progress } from '../../jobs/job';
import { findHeader, type TableHeader } from '../files/tableHeader';
import { TableRow } from '../files/tableRow';
import {
  sizeOfFeed,
  type FeedFile,
  type FeedSource,
  type FileName,
} from './source';

const MAX_ROW_LENGTH = 256 * 1024;
const MAX_LISTED_WARNINGS = 20;

export interface Columns<Column extends string> {
  required: readonly Column[];
  optional?: readonly Column[];
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

function headerOf<Column extends string>(
  file: string,
  opening: string,
  { required, optional = [] }: Columns<Column>
): TableHeader<Column> {
  const columns = {} as Record<Column, string[]>;
  for (const column of [...required, ...optional]) columns[column] = [column];
  return findHeader(file, opening, { columns, required });
}

export class FeedReader {
  private readonly listed: string[] = [];
  private warningCount = 0;
  private bytesRead = 0;

  constructor(
    private readonly source: FeedSource,
    private readonly progress: Progress
  ) {}

  has(name: FileName): boolean {
    return (this.source.files[name]?.size ?? 0) > 0;
  }

  /** A fault of a whole file, or of a row that has been read already. */
  error(name: FileName, cause: string, rowNumber?: number): InputError {
    const row = rowNumber === undefined ? '' : `, row ${rowNumber}`;
    return new InputError(`${this.source.label}: ${name}${row}: ${cause}`);
  }

  warn({ message }: InputError, outcome: string): void {
    if (this.warningCount++ < MAX_LISTED_WARNINGS)
      this.listed.push(`${message}; ${outcome}`);
  }

  get warnings(): string[] {
    const unlisted = this.warningCount - this.listed.length;
    return unlisted > 0
      ? [...this.listed, `${this.source.label}: and ${unlisted} more`]
      : this.listed;
  }

  async read<Column extends string>(
    name: FileName,
    columns: Columns<Column>,
    onRow: (row: TableRow<Column>) => void
  ): Promise<void> {
    const file = this.source.files[name];
    if (!file) throw this.error(name, 'the file is missing');
    let pending = '';
    let consume: ((text: string, moreFollows: boolean) => string) | undefined;
    for await (const text of this.textOf(name, file)) {
      pending += text;
      if (!consume && pending.length < MAX_ROW_LENGTH) continue;
      consume ??= this.parserFor(name, pending, columns, onRow);
      pending = consume(pending, true);
    }
    (consume ?? this.parserFor(name, pending, columns, onRow))(pending, false);
  }

  async readIfPresent<Column extends string>(
    name: FileName,
    columns: Columns<Column>,
    onRow: (row: TableRow<Column>) => void
  ): Promise<void> {
    if (this.has(name)) await this.read(name, columns, onRow);
  }

  private async *textOf(
    name: FileName,
    file: FeedFile
  ): AsyncGenerator<string> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const decode = (bytes?: Buffer): string => {
      try {
        return decoder.decode(bytes, { stream: bytes !== undefined });
      } catch {
        throw this.error(name, 'this is not UTF-8 text');
      }
    };
    const total = sizeOfFeed(this.source);
    let heldReturn = '';
    for await (const bytes of file.chunks()) {
      this.progress.update((this.bytesRead += bytes.length), total);
      const text = heldReturn + decode(bytes);
      heldReturn = text.endsWith('\r') ? '\r' : '';
      yield text
        .slice(0, text.length - heldReturn.length)
        .replace(/\r\n?/g, '\n');
    }
    yield decode();
  }

  /** The parser hands on each whole row and returns the unfinished last one. */
  private parserFor<Column extends string>(
    name: FileName,
    opening: string,
    columns: Columns<Column>,
    onRow: (row: TableRow<Column>) => void
  ): (text: string, moreFollows: boolean) => string {
    const file = `${this.source.label}: ${name}`;
    const header = headerOf(file, opening, columns);
    const parser = new Papa.Parser({
      delimiter: header.delimiter,
      newline: '\n',
      // Despite its name, that mode takes twice as long.
      fastMode: false,
    });
    let rowNumber = 0;
    return (text, moreFollows) => {
      const { data, errors, meta } = parser.parse(
        text,
        0,
        moreFollows
      ) as Papa.ParseResult<string[]>;
      // A quote left open by the end of this piece may close in the next.
      const misquoted = errors.find(({ row = 0 }) => row < data.length);
      if (misquoted)
        throw this.error(
          name,
          'a quote is misplaced or never closed',
          rowNumber + (misquoted.row ?? 0) + 1
        );
      for (const cells of data) {
        if (++rowNumber <= header.rowNumber || !cells.some(isFilled)) continue;
        const row = new TableRow(file, header, rowNumber, cells);
        if (cells.length !== header.cells.length)
          this.judgeRagged(row, cells, header, columns);
        onRow(row);
      }
      const rest = text.slice(meta.cursor);
      if (rest.length > MAX_ROW_LENGTH)
        throw this.error(name, 'the row is too long', rowNumber + 1);
      return rest;
    };
  }

  /** Forgiven unless a needed cell is lost or a filled one has no heading. */
  private judgeRagged<Column extends string>(
    row: TableRow<Column>,
    cells: string[],
    { cells: headings, positions }: TableHeader<Column>,
    { required }: Columns<Column>
  ): void {
    const kind = cells.length > headings.length ? 'extra' : 'missing';
    const cause = `${kind} cells: ${cells.length} under ${headings.length} headings`;
    if (cells.slice(headings.length).some(isFilled)) throw row.error(cause);
    if (required.some(column => (positions[column] ?? 0) >= cells.length))
      throw row.error(`${cause}; is the file cut short?`);
    this.warn(row.error(cause), 'row kept');
  }
}
