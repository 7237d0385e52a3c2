// Puts off building a table until it is first needed.

export function once<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
