// Long lists whose records many callers share, each with a few fields of its
// own. A record is serialised only once, so it must never change.
import type { Envelope } from '@sydney-transit/shared';

/** Neither part may be empty. */
type Row<Shared = object, Own = object> = [record: Shared, own: Own];

const rowsOfList = new WeakMap<object, Row[]>();
/** A record's JSON, less its opening brace. */
const tails = new WeakMap<object, Buffer>();

/** An ordinary list, which `serialise` can write quickly. */
export function listOfRecords<Shared extends object, Own extends object>(
  rows: Row<Shared, Own>[]
): (Shared & Own)[] {
  const list = rows.map(([record, own]) => Object.assign({}, own, record));
  rowsOfList.set(list, rows);
  return list;
}

function tailOf(record: object): Buffer {
  let tail = tails.get(record);
  if (!tail)
    tails.set(record, (tail = Buffer.from(JSON.stringify(record).slice(1))));
  return tail;
}

export function serialise(envelope: Envelope<unknown>): Buffer {
  const rows = rowsOfList.get(envelope.data as object);
  if (!rows) return Buffer.from(JSON.stringify(envelope));
  const parts: Buffer[] = [Buffer.from('{"data":[')];
  rows.forEach(([record, own], index) => {
    const head = JSON.stringify(own).slice(0, -1);
    parts.push(Buffer.from(`${index > 0 ? ',' : ''}${head},`), tailOf(record));
  });
  parts.push(Buffer.from(`],"meta":${JSON.stringify(envelope.meta)}}`));
  return Buffer.concat(parts);
}
