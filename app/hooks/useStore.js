import { useSyncExternalStore } from 'react';

const whole = (value) => value;

/** Reads a store. With `select`, re-renders only when the selected part changes. */
export const useStore = (store, select = whole) =>
  useSyncExternalStore(store.subscribe, () => select(store.get()));
