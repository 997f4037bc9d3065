/** A set of listeners. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** One value, in the shape that `useSyncExternalStore` reads. */
export function createStore(initial) {
  const { emit, subscribe } = createEmitter();
  let value = initial;
  return {
    subscribe,
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      emit(value);
    },
  };
}
