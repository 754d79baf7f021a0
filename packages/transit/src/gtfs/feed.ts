// A GTFS feed as the compiler reads it: rows by column, wherever they come from.

export const FEED_FILES = [
  'agency.txt',
  'calendar.txt',
  'calendar_dates.txt',
  'frequencies.txt',
  'routes.txt',
  'shapes.txt',
  'stop_times.txt',
  'stops.txt',
  'transfers.txt',
  'trips.txt',
] as const;
export type FileName = (typeof FEED_FILES)[number];

export interface FeedColumns<Column extends string> {
  required: readonly Column[];
  optional?: readonly Column[];
}

export interface FeedRow<Column extends string> {
  readonly rowNumber: number;
  /** Trimmed; empty for a blank cell or an absent column. */
  text(column: Column): string;
  /** Null when blank. */
  number(column: Column): number | null;
  /** Names the file and row, for the caller to throw. */
  error(cause: string): Error;
}

type ReadFile = <Column extends string>(
  name: FileName,
  columns: FeedColumns<Column>,
  onRow: (row: FeedRow<Column>) => void
) => Promise<void>;

export interface Feed {
  has(name: FileName): boolean;
  read: ReadFile;
  readIfPresent: ReadFile;
  /** A fault of a whole file, or of a row that has been read already. */
  error(name: FileName, cause: string, rowNumber?: number): Error;
  /** Records a fault that is forgiven, and what was done about it. */
  warn(fault: Error, outcome: string): void;
}
