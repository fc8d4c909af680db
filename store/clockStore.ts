import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ClockStore extends StoreApi<{ now: number }> {
  refresh: () => void;
}

/** Holds the instant that screens render, so that all of them agree on the time. */
export function createClockStore(): ClockStore {
  const store = createStore(() => ({ now: Date.now() }));
  return { ...store, refresh: () => store.setState({ now: Date.now() }) };
}
