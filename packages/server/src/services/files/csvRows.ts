// Splits streamed CSV text into the filled rows below its header.
import { Readable } from 'node:stream';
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

/** Ends every line with \n, and makes the first piece long enough to hold the header. */
async function* evenedOut(
  chunks: AsyncIterable<string>
): AsyncGenerator<string, undefined> {
  let pending = '';
  let leastLength = MAX_ROW_LENGTH;
  let endedInReturn = false;
  for await (const text of chunks) {
    const from = endedInReturn && text.startsWith('\n') ? 1 : 0;
    endedInReturn = text.endsWith('\r');
    pending += text.slice(from).replace(/\r\n?/g, '\n');
    if (pending.length < leastLength) continue;
    yield pending;
    [pending, leastLength] = ['', 1];
  }
  if (pending !== '') yield pending;
}

function parseRows<Column extends string>(
  { file, isLossy }: CsvText,
  stream: Readable,
  header: TableHeader<Column>,
  onCells: OnCells<Column>
): Promise<unknown> {
  let rowNumber = 0;
  let lengthRead = 0;
  let isSuspect = false;
  stream.on('data', (text: string) => {
    lengthRead += text.length;
    isSuspect ||= isLossy && text.includes(UNDECODED);
  });
  const chunk = ({ data, errors, meta }: Papa.ParseResult<string[]>): void => {
    const firstRow = rowNumber + 1;
    const misquoted = errors
      .map(({ row = 0 }) => firstRow + row)
      .find(number => number > header.rowNumber);
    for (const cells of data) {
      if (++rowNumber <= header.rowNumber) continue;
      const row = new TableRow(file, header, rowNumber, cells, isSuspect);
      if (rowNumber === misquoted)
        throw row.error('a quote is misplaced or never closed');
      if (cells.some(isFilled)) onCells(row, cells, header);
    }
    if (lengthRead - meta.cursor > MAX_ROW_LENGTH)
      throw new TableRow(file, header, rowNumber + 1, [], false).error(
        'the row is too long; is a closing quote missing?'
      );
  };
  return new Promise((complete, error) =>
    Papa.parse<string[]>(stream, {
      delimiter: header.delimiter,
      newline: '\n',
      // Despite its name, that mode takes twice as long.
      fastMode: false,
      chunk,
      complete,
      error,
    })
  );
}

export async function readCsvRows<Column extends string>(
  csv: CsvText,
  columns: TableColumns<Column>,
  onCells: OnCells<Column>
): Promise<void> {
  const pieces = evenedOut(csv.chunks);
  const { value: opening = '' } = await pieces.next();
  const stream = Readable.from(pieces);
  try {
    const header = findHeader(csv.file, opening, columns);
    stream.unshift(opening);
    await parseRows(csv, stream, header, onCells);
  } finally {
    stream.destroy();
  }
}
