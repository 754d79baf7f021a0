// Splits streamed CSV text into the filled rows below its header.
import Papa from 'papaparse';
import { findHeader, type TableColumns, type TableHeader } from './tableHeader';
import { TableRow, UNDECODED } from './tableRow';

export interface CsvText {
  /** Names the text in messages. */
  file: string;
  chunks: AsyncIterable<string>;
  /** Whether bytes that are not UTF-8 were replaced, rather than refused. */
  isLossy: boolean;
}

export type OnCells<Column extends string> = (
  row: TableRow<Column>,
  cells: string[],
  header: TableHeader<Column>
) => void;

/** Also how much text is searched for the header. */
const MAX_ROW_LENGTH = 256 * 1024;

export const isFilled = (cell: string): boolean => cell.trim() !== '';

/** The result hands on each whole row, and returns the unfinished last one. */
function rowParser<Column extends string>(
  { file, isLossy }: CsvText,
  header: TableHeader<Column>,
  onCells: OnCells<Column>
): (text: string, moreFollows: boolean) => string {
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
    const firstRow = rowNumber + 1;
    const misquoted = errors
      .map(({ row = 0 }) => firstRow + row)
      .find(number => number > header.rowNumber);
    const isSuspect = isLossy && text.includes(UNDECODED);
    for (const cells of data) {
      if (++rowNumber <= header.rowNumber) continue;
      const row = new TableRow(file, header, rowNumber, cells, isSuspect);
      if (rowNumber === misquoted)
        throw row.error('a quote is misplaced or never closed');
      if (cells.some(isFilled)) onCells(row, cells, header);
    }
    const rest = text.slice(meta.cursor);
    if (rest.length > MAX_ROW_LENGTH)
      throw new TableRow(file, header, rowNumber + 1, [], false).error(
        'the row is too long; is a closing quote missing?'
      );
    return rest;
  };
}

export async function readCsvRows<Column extends string>(
  csv: CsvText,
  columns: TableColumns<Column>,
  onCells: OnCells<Column>
): Promise<void> {
  let pending = '';
  let endedInReturn = false;
  let consume: ReturnType<typeof rowParser> | undefined;
  const start = (): ReturnType<typeof rowParser> =>
    rowParser(csv, findHeader(csv.file, pending, columns), onCells);

  for await (const text of csv.chunks) {
    const from = endedInReturn && text.startsWith('\n') ? 1 : 0;
    endedInReturn = text.endsWith('\r');
    pending += text.slice(from).replace(/\r\n?/g, '\n');
    if (!consume && pending.length < MAX_ROW_LENGTH) continue;
    consume ??= start();
    pending = consume(pending, true);
  }
  (consume ?? start())(pending, false);
}
