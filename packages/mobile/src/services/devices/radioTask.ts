// Runs something on the radio exactly while it is wanted and Bluetooth is
// allowed and on. The radio sleeps until the first task is wanted.

import type { Stop } from '../../platform/radio/types';
import type { Core } from '../core/core';

/**
 * `wanted` names what to run the task for, and a new name restarts it. The
 * returned function asks it again, for changes outside the store.
 */
export function keepRadioTask(
  { store, permissions, platform, lifecycle }: Core,
  wanted: () => string | null,
  start: (name: string) => Stop
): () => void {
  const { radio, system } = platform;
  let hasStarted = false;
  let runningFor: string | null = null;
  let stop: Stop | undefined;

  function isRadioReady(): boolean {
    if (!permissions.isGranted('bluetooth')) return false;
    radio.wake();
    return radio.power.get() === 'on';
  }

  function review(): void {
    const name = hasStarted ? wanted() : null;
    const next = name !== null && isRadioReady() ? name : null;
    if (next === runningFor) return;
    runningFor = next;
    stop?.();
    stop = next === null ? undefined : start(next);
  }

  for (const signal of [store, permissions, radio.power, system.isOpen])
    signal.subscribe(review);
  lifecycle.add({
    start() {
      hasStarted = true;
      review();
    },
    stop() {
      hasStarted = false;
      review();
    },
  });
  return review;
}
