// The one reader of CSV files as people save them: plain or gzipped, with any
// usual delimiter, title rows above the header and blank rows anywhere.
import { isFilled, readCsvRows } from './csvRows';
import type { TableColumns } from './tableHeader';
import type { TableRow } from './tableRow';
import { textChunks, type TextOptions } from './textChunks';

export type { TableRow };
export type TableOptions<Column extends string> = TableColumns<Column> &
  TextOptions;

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
  await readCsvRows(csv, options, (row, cells, { cells: headings }) => {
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
