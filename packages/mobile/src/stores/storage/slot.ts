// How a stored value is written as text: one JSON record a line, so that
// damage to one record leaves the others readable.
import type { Guard } from '@sydney-transit/shared';

export interface Slot<Value> {
  /** The value on a fresh install. */
  initial: Value;
  /** Kept apart while the backend is the stand-in. */
  holdsSamples: boolean;
  read(text: string): Value;
  write(value: Value): string;
}

interface SlotOptions {
  holdsSamples?: boolean;
}

function soundRecords(text: string, guard: Guard): unknown[] {
  return text.split('\n').flatMap(line => {
    try {
      const record: unknown = JSON.parse(line);
      return guard(record) ? [record] : [];
    } catch {
      return [];
    }
  });
}

export function valueSlot<Value>(
  initial: Value,
  guard: Guard,
  { holdsSamples = false }: SlotOptions = {}
): Slot<Value> {
  return {
    initial,
    holdsSamples,
    read: text => (soundRecords(text, guard)[0] ?? initial) as Value,
    write: value => JSON.stringify(value),
  };
}

export function listSlot<Item>(
  guard: Guard,
  { holdsSamples = false }: SlotOptions = {}
): Slot<readonly Item[]> {
  return {
    initial: [],
    holdsSamples,
    read: text => soundRecords(text, guard) as Item[],
    write: items => items.map(item => JSON.stringify(item)).join('\n'),
  };
}
