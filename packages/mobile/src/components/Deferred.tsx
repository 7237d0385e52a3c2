// Draws its children just after the first frame, so that text and controls do
// not wait for pictures.

import { useDeferredValue, type ReactNode } from 'react';

export default function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
