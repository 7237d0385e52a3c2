// A value that can be watched, in the shape that useSyncExternalStore takes.

export interface Signal<T> {
  get(): T;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (value: T, previous: T) => void): () => void;
}

export function createSignal<T>(
  initial: T
): Signal<T> & { set(value: T): void } {
  const listeners = new Set<(value: T, previous: T) => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      const previous = current;
      current = value;
      if (value !== previous)
        [...listeners].forEach(listener => listener(value, previous));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
