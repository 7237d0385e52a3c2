// Runs a use case from a button: once at a time, with any failure shown.

import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';

export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
) {
  const { run } = useServices();
  const isBusy = useRef(false);
  return (...args: Args): void => {
    if (isBusy.current) return;
    isBusy.current = true;
    run(action(...args).finally(() => (isBusy.current = false)));
  };
}
