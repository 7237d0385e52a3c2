// Whether a frame has been drawn since mounting, or since `key` last changed.
// What waits for it is then rendered at low priority.

import { startTransition, useEffect, useState } from 'react';

export function useHasPainted(
  key: string | number | boolean = 'mount'
): boolean {
  const [paintedKey, setPaintedKey] = useState<typeof key>();
  useEffect(() => {
    const request = requestAnimationFrame(() =>
      startTransition(() => setPaintedKey(key))
    );
    return () => cancelAnimationFrame(request);
  }, [key]);
  return paintedKey === key;
}
