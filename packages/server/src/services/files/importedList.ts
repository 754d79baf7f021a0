// What the importers of short lists share: unique ids, and at least one row.
import { InputError } from '../errors';
import { readTable, type TableOptions, type TableRow } from './table';

/** A row repeated exactly is read once; an id on two different rows is refused. */
export async function readList<
  Column extends string,
  Item extends { id: string },
>(
  file: string,
  options: TableOptions<Column>,
  itemOf: (row: TableRow<Column>) => Item
): Promise<Item[]> {
  const items = new Map<string, Item>();
  await readTable(file, options, row => {
    const item = itemOf(row);
    if (item.id === '') throw row.error('the id is blank');
    const earlier = items.get(item.id) ?? item;
    if (JSON.stringify(earlier) !== JSON.stringify(item)) {
      throw row.error('an earlier row has the same id');
    }
    items.set(item.id, item);
  });
  if (items.size === 0) throw new InputError(`${file}: there are no rows`);
  return [...items.values()];
}
