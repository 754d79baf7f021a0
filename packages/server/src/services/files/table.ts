// The one reader of CSV files as people save them: plain or gzipped, with any
// usual delimiter, title rows above the header and blank rows anywhere.
import Papa from 'papaparse';
import { findHeader, type TableColumns, type TableHeader } from './tableHeader';
import { TableRow } from './tableRow';
import { textChunks, type TextOptions } from './textChunks';

export type { TableRow };
export type TableOptions<Column extends string> = TableColumns<Column> &
  TextOptions;

/** Also how much text is searched for the header. */
const MAX_ROW_LENGTH = 256 * 1024;

const isFilled = (cell: string): boolean => cell.trim() !== '';

class TableParser<Column extends string> {
  private readonly parser: Papa.Parser;
  private rowNumber = 0;

  constructor(
    private readonly file: string,
    private readonly header: TableHeader<Column>,
    private readonly onRow: (row: TableRow<Column>) => void
  ) {
    this.parser = new Papa.Parser({
      delimiter: header.delimiter,
      newline: '\n',
    });
  }

  /** Hands on each whole row, and returns the unfinished last one. */
  consume(text: string, moreFollows: boolean): string {
    const { data, errors, meta } = this.parser.parse(
      text,
      0,
      moreFollows
    ) as Papa.ParseResult<string[]>;
    const misquoted = new Set(errors.map(error => error.row));
    data.forEach((cells, index) => this.accept(cells, misquoted.has(index)));
    const rest = text.slice(meta.cursor);
    if (rest.length > MAX_ROW_LENGTH)
      throw this.nextRow([]).error(
        'the row is too long; is a closing quote missing?'
      );
    return rest;
  }

  private nextRow(cells: string[]): TableRow<Column> {
    return new TableRow(this.file, this.header, ++this.rowNumber, cells);
  }

  private accept(cells: string[], misquoted: boolean): void {
    const row = this.nextRow(cells);
    const headings = this.header.cells;
    if (row.rowNumber <= this.header.rowNumber) return;
    if (misquoted) throw row.error('a quote is misplaced or never closed');
    if (!cells.some(isFilled)) return;
    // Files joined end to end repeat their header.
    if (headings.every((heading, index) => heading === cells[index])) return;
    if (
      cells.length > headings.length &&
      cells.slice(headings.length).some(isFilled)
    )
      throw row.error(
        `${cells.length} cells under ${headings.length} headings; put quotes around a cell that holds the delimiter`
      );
    this.onRow(row);
  }
}

/**
 * Calls `onRow` for each filled row below the header. Every fault in the file
 * is an InputError. A file with a header and no rows is for the caller to judge.
 */
export async function readTable<Column extends string>(
  file: string,
  options: TableOptions<Column>,
  onRow: (row: TableRow<Column>) => void
): Promise<void> {
  let pending = '';
  let parser: TableParser<Column> | undefined;
  const startParser = (): TableParser<Column> =>
    new TableParser(file, findHeader(file, pending, options), onRow);

  for await (const text of textChunks(file, options)) {
    pending += text;
    if (!parser && pending.length < MAX_ROW_LENGTH) continue;
    parser ??= startParser();
    pending = parser.consume(pending, true);
  }
  (parser ?? startParser()).consume(pending, false);
}
