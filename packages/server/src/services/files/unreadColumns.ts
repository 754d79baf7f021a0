// Notices an unknown heading, which may be meant for an absent column.
import { isFilled } from './csvRows';
import { headingKey, type TableColumns, type TableHeader } from './tableHeader';

const quoted = (heading: string): string => `"${heading.trim()}"`;

export class UnreadColumns<Column extends string> {
  private readonly absent: Column[];
  private readonly unknown: number[];
  private readonly filled = new Set<number>();

  constructor(
    private readonly header: TableHeader<Column>,
    private readonly columns: TableColumns<Column>['columns'],
    unneeded: readonly string[] = []
  ) {
    const { cells, positions } = header;
    const used = new Set(Object.values(positions));
    const unneededKeys = new Set(unneeded.map(headingKey));
    this.absent = (Object.keys(columns) as Column[]).filter(
      column => positions[column] === undefined
    );
    this.unknown = [...cells.keys()].filter(
      position =>
        !used.has(position) && !unneededKeys.has(headingKey(cells[position]))
    );
  }

  /** A column with no heading matters only once it holds something. */
  note(cells: string[]): void {
    for (const position of this.unknown)
      if (isFilled(cells[position] ?? '')) this.filled.add(position);
  }

  /** Names what was not read and those of `among` that are absent, if both exist. */
  doubt(among: readonly Column[] = this.absent): string | null {
    const { cells } = this.header;
    const unread = this.unknown
      .filter(
        position => isFilled(cells[position]) || this.filled.has(position)
      )
      .map(position =>
        isFilled(cells[position])
          ? quoted(cells[position])
          : `column ${position + 1}`
      );
    const lacking = among
      .filter(column => this.absent.includes(column))
      .map(column => quoted(this.columns[column][0]));
    return unread.length > 0 && lacking.length > 0
      ? `nothing is read from ${unread.join(', ')}, and there is no column ${lacking.join(', ')}`
      : null;
  }
}
