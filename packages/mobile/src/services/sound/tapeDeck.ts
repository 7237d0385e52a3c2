// The tape that is playing, and its sleep timer.

import {
  SOUND_FILES,
  TAPES,
  type TapeId,
} from '@pawchime/shared/sound/catalog';
import { MINUTE } from '@pawchime/shared/time/localTime';
import { createSignal, type Signal } from '../../helpers/signal';
import type { Core } from '../core/core';

export interface Pocket {
  holdAwake(reason: 'tape'): () => void;
}

interface Deck {
  tapeId: TapeId | null;
  /** Null plays until stopped. The choice is kept for the next tape. */
  sleepMinutes: number | null;
  stopsAt: number | null;
}

const EMPTY_DECK: Deck = { tapeId: null, sleepMinutes: null, stopsAt: null };

export function createTapeDeck(
  { platform, clock, notices, lifecycle, pocket }: Core & { pocket: Pocket },
  isChiming: Signal<boolean>
) {
  const deck = createSignal(EMPTY_DECK);
  let cancels: (() => void)[] = [];
  let letSleep: (() => void) | undefined;

  function load(tapeId: TapeId | null, sleepMinutes: number | null): void {
    const stopsAt =
      tapeId && sleepMinutes ? clock.now() + sleepMinutes * MINUTE : null;
    deck.set({ tapeId, sleepMinutes, stopsAt });
  }

  const stop = () => load(null, deck.get().sleepMinutes);

  function restartPlayers(): void {
    cancels.forEach(cancel => cancel());
    cancels = [];
    const { tapeId, stopsAt } = deck.get();
    if (!tapeId || isChiming.get()) return;
    const msLeft = (stopsAt ?? Infinity) - clock.now();
    if (msLeft <= 0) return stop();

    cancels = TAPES[tapeId].layers.map(sound => {
      // A locked Android phone holds timers back. The tape then ends by running out.
      const laps = Math.ceil(msLeft / 1000 / SOUND_FILES[sound].seconds);
      return platform.audio.play(
        { sound, laps, playsWhenLocked: true },
        error => {
          stop();
          if (error) notices.report(error);
        }
      );
    });
    if (stopsAt) cancels.push(clock.after(msLeft, stop));
  }

  /** Android would otherwise freeze or end the app in the middle of a tape. */
  function stayAwakeWhilePlaying({ tapeId }: Deck): void {
    if (!tapeId) letSleep?.();
    letSleep = tapeId ? (letSleep ?? pocket.holdAwake('tape')) : undefined;
  }

  deck.subscribe(stayAwakeWhilePlaying);
  deck.subscribe(restartPlayers);
  isChiming.subscribe(restartPlayers);
  lifecycle.add({ stop: () => deck.set(EMPTY_DECK) });

  return {
    get: deck.get,
    subscribe: deck.subscribe,
    play: (tapeId: TapeId) => load(tapeId, deck.get().sleepMinutes),
    stop,
    /** Counts from now, or from the start of the next tape. */
    setSleepMinutes: (minutes: number | null) =>
      load(deck.get().tapeId, minutes),
  };
}
