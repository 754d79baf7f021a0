// Streams the rows of a feed's files, and gathers the faults that it forgives.
import type { Feed, FeedColumns, FileName } from '@sydney-transit/transit';
import { InputError } from '../errors';
import type { Progress } from '../files/progress';
import { isFilled, readCsvRows } from '../files/csvRows';
import type { TableColumns, TableHeader } from '../files/tableHeader';
import type { TableRow } from '../files/tableRow';
import { sizeOfFeed, type FeedFile, type FeedSource } from './source';

const MAX_LISTED_WARNINGS = 20;

function tableColumns<Column extends string>({
  required,
  optional = [],
}: FeedColumns<Column>): TableColumns<Column> {
  const columns = {} as Record<Column, string[]>;
  for (const column of [...required, ...optional]) columns[column] = [column];
  return { columns, required };
}

export class FeedReader implements Feed {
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

  warn({ message }: Error, outcome: string): void {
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
    columns: FeedColumns<Column>,
    onRow: (row: TableRow<Column>) => void
  ): Promise<void> {
    const file = this.source.files[name];
    if (!file) throw this.error(name, 'the file is missing');
    const csv = {
      file: `${this.source.label}: ${name}`,
      chunks: this.textOf(name, file),
      isLossy: false,
    };
    await readCsvRows(csv, tableColumns(columns), (row, cells, header) => {
      if (cells.length !== header.cells.length)
        this.judgeRagged(row, cells, header, columns);
      onRow(row);
    });
  }

  async readIfPresent<Column extends string>(
    name: FileName,
    columns: FeedColumns<Column>,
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
    for await (const bytes of file.chunks()) {
      this.progress.update((this.bytesRead += bytes.length), total);
      yield decode(bytes);
    }
    yield decode();
  }

  /** Forgiven unless a needed cell is lost or a filled one has no heading. */
  private judgeRagged<Column extends string>(
    row: TableRow<Column>,
    cells: string[],
    { cells: headings, positions }: TableHeader<Column>,
    { required }: FeedColumns<Column>
  ): void {
    const kind = cells.length > headings.length ? 'extra' : 'missing';
    const cause = `${kind} cells: ${cells.length} under ${headings.length} headings`;
    if (cells.slice(headings.length).some(isFilled)) throw row.error(cause);
    if (required.some(column => (positions[column] ?? 0) >= cells.length))
      throw row.error(`${cause}; is the file cut short?`);
    this.warn(row.error(cause), 'row kept');
  }
}
