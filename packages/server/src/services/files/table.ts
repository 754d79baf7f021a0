// The one reader of CSV files as people save them: plain or gzipped, with any
// usual delimiter, title rows above the header and blank rows anywhere.
import { InputError } from '../errors';
import { isFilled, readCsvRows } from './csvRows';
import { nearHeadingFault } from './nearHeadings';
import type { TableColumns } from './tableHeader';
import type { TableRow } from './tableRow';
import { textChunks, type TextOptions } from './textChunks';

export type { TableRow };
export type TableOptions<Column extends string> = TableColumns<Column> &
  TextOptions & {
    /** For many publishers' layouts, where ADDRESS_PID is not meant as "address". */
    mayShareWords?: boolean;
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
  let isFirst = true;
  await readCsvRows(csv, options, (row, cells, header) => {
    const fault =
      isFirst && nearHeadingFault(header, options, !!options.mayShareWords);
    if (fault)
      throw new InputError(`${file}, row ${header.rowNumber}: ${fault}`);
    isFirst = false;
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
    onRow(row);
  });
}
