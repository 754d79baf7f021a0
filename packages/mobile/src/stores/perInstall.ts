// State that lives in memory only, and that Delete my data must also forget.
import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resets: (() => void)[] = [];

export function createInstallStore<State>(
  initial: State
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

export function resetInstallStores(): void {
  for (const reset of resets) reset();
}
