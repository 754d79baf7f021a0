// The one reader of CSV files as people save them: plain or gzipped, with any
// usual delimiter, title rows above the header and blank rows anywhere.
import { InputError } from '../errors';
import { isFilled, readCsvRows } from './csvRows';
import { nearHeadingFault } from './nearHeadings';
import type { TableColumns } from './tableHeader';
import type { TableRow } from './tableRow';
import { textChunks, type TextOptions } from './textChunks';
import { UnreadColumns } from './unreadColumns';

export type { TableRow };
export type TableOptions<Column extends string> = TableColumns<Column> &
  TextOptions & {
    /** For many publishers' layouts, where ADDRESS_PID is not meant as "address". */
    mayShareWords?: boolean;
    /** The publisher's other headings, which are passed over without a word. */
    unneeded?: readonly string[];
    /** Too risky to lose to an unknown heading, so that refuses the file. */
    vital?: readonly NoInfer<Column>[];
    report: (line: string) => void;
  };

/**
 * Calls `onRow` for each filled row below the header. Every fault in the file
 * is an InputError. A file with a header and no rows is for the caller to judge.
 */
export async function readTable<Column extends string>(
  file: string,
  options: TableOptions<Column>,
  onRow: (row: TableRow<Column>) => void
): Promise<void> {
  const csv = { file, chunks: textChunks(file, options), isLossy: true };
  let unread: UnreadColumns<Column> | undefined;
  await readCsvRows(csv, options, (row, cells, header) => {
    const fault =
      !unread && nearHeadingFault(header, options, !!options.mayShareWords);
    if (fault)
      throw new InputError(`${file}, row ${header.rowNumber}: ${fault}`);
    unread ??= new UnreadColumns(header, options.columns, options.unneeded);
    const headings = header.cells;
    // Files joined end to end repeat their header.
    if (headings.every((heading, index) => heading === cells[index])) return;
    if (
      cells.length > headings.length &&
      cells.slice(headings.length).some(isFilled)
    )
      throw row.error(
        `${cells.length} cells under ${headings.length} headings; put quotes around a cell that holds the delimiter`
      );
    unread.note(cells);
    onRow(row);
  });
  const risk = unread?.doubt(options.vital ?? []);
  if (risk)
    throw new InputError(
      `${file}: ${risk}; rename the heading, or add that column with blank cells`
    );
  const doubt = unread?.doubt();
  if (doubt)
    options.report(
      `Warning: ${doubt}. If one was meant for another, rename it and import again.`
    );
}
