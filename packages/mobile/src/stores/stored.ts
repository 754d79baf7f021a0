// The stored values in memory. Each change is written through to the phone.
import { create } from 'zustand';
import { newId } from '../helpers/newId';
import { readKey, removeKeysExcept, writeKey } from './storage/disk';
import { REPLY_SLOTS } from './storage/replySlots';
import {
  SLOTS,
  STORAGE_VERSION,
  type SlotName,
  type Stored,
} from './storage/schema';
import type { Slot } from './storage/slot';

interface State {
  /** By storage key; a missing key holds its slot's initial value. */
  values: Record<string, unknown>;
  unsavedKeys: string[];
}

const useStore = create<State>(() => ({ values: {}, unsavedKeys: [] }));

/** What these hold may yet be readable, so this run must not write over it. */
const unreadKeys = new Set<string>();

const slotOf = (name: SlotName): Slot<unknown> => SLOTS[name];
const NAMES = Object.keys(SLOTS) as SlotName[];

function keyOf(name: SlotName, onStandIn: boolean): string {
  const realm = onStandIn && SLOTS[name].holdsSamples ? 'sample/' : '';
  return `v${STORAGE_VERSION}/${realm}${name}`;
}

const NAMES_BY_KEY = new Map(
  NAMES.flatMap(name =>
    [false, true].map(onStandIn => [keyOf(name, onStandIn), name] as const)
  )
);

function currentKey({ values }: State, name: SlotName): string {
  return keyOf(name, values[keyOf('onStandIn', false)] === true);
}

function valueIn<Name extends SlotName>(
  state: State,
  name: Name
): Stored[Name] {
  return (state.values[currentKey(state, name)] ??
    SLOTS[name].initial) as Stored[Name];
}

function noteSaved(key: string, saved: boolean): void {
  const { unsavedKeys } = useStore.getState();
  if (saved !== unsavedKeys.includes(key)) return;
  useStore.setState({
    unsavedKeys: saved
      ? unsavedKeys.filter(other => other !== key)
      : [...unsavedKeys, key],
  });
}

function save(key: string): void {
  const name = NAMES_BY_KEY.get(key);
  if (!name || unreadKeys.has(key)) return noteSaved(key, false);
  const slot = slotOf(name);
  const text = slot.write(useStore.getState().values[key]);
  writeKey(key, text === slot.write(slot.initial) ? null : text).then(
    () => noteSaved(key, true),
    () => noteSaved(key, false)
  );
}

export function useStored<Name extends SlotName>(name: Name): Stored[Name] {
  return useStore(state => valueIn(state, name));
}

export function useSaveFailed(): boolean {
  return useStore(state => state.unsavedKeys.length > 0);
}

export function getStored<Name extends SlotName>(name: Name): Stored[Name] {
  return valueIn(useStore.getState(), name);
}

export function setStored<Name extends SlotName>(
  name: Name,
  value: Stored[Name]
): void {
  const state = useStore.getState();
  if (value === valueIn(state, name)) return;
  const key = currentKey(state, name);
  useStore.setState({ values: { ...state.values, [key]: value } });
  save(key);
  // There may be room again for what failed before.
  state.unsavedKeys.filter(other => other !== key).forEach(save);
}

export function updateStored<Name extends SlotName>(
  name: Name,
  change: (value: Stored[Name]) => Stored[Name]
): void {
  setStored(name, change(getStored(name)));
}

export async function loadStored(): Promise<void> {
  const values: State['values'] = {};
  unreadKeys.clear();
  await Promise.all(
    [...NAMES_BY_KEY].map(async ([key, name]) => {
      try {
        const text = await readKey(key);
        if (text !== null) values[key] = slotOf(name).read(text);
      } catch {
        // A reply can be fetched again; anything else has no other copy.
        if (!(name in REPLY_SLOTS)) unreadKeys.add(key);
      }
    })
  );
  useStore.setState({ values, unsavedKeys: [] });
  if (!getStored('installId')) setStored('installId', newId());
}

/** Forgets all but the `kept` slots at once, and takes a new install id. */
export function wipeStored(kept: SlotName[]): Promise<void> {
  const keys = kept.flatMap(name => [keyOf(name, false), keyOf(name, true)]);
  const entries = Object.entries(useStore.getState().values);
  const removed = removeKeysExcept(keys);
  for (const key of unreadKeys) if (!keys.includes(key)) unreadKeys.delete(key);
  useStore.setState({
    values: Object.fromEntries(entries.filter(([key]) => keys.includes(key))),
    unsavedKeys: [],
  });
  setStored('installId', newId());
  return removed.catch(() => noteSaved('wipe', false));
}
