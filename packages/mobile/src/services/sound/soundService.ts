// Decides what is heard. Music gives way to a tape, and everything to an alarm.

import {
  MUSIC,
  type MusicId,
  type SoundId,
} from '@pawchime/shared/sound/catalog';
import type { Core } from '../core/core';
import { watchChime } from './chime';
import { createTapeDeck, type Pocket } from './tapeDeck';

type MusicRequest = () => MusicId | undefined;

export function createSoundService(core: Core & { pocket: Pocket }) {
  const { store, platform, notices } = core;
  const { isOpen } = platform.system;
  const isChiming = watchChime(core);
  const effects = new Map<SoundId, () => void>();
  const requests = new Set<MusicRequest>();
  let music: { id: MusicId; stop(): void } | undefined;

  core.lifecycle.add({
    stop() {
      requests.clear();
      followRequests();
      effects.forEach(stop => stop());
    },
  });
  const tapes = createTapeDeck(core, isChiming);
  const mayBeHeard = () => isOpen.get() && !isChiming.get();

  function play(sound: SoundId, laps: number): () => void {
    return platform.audio.play(
      { sound, laps, playsWhenLocked: false },
      error => error && notices.report(error)
    );
  }

  function followRequests(): void {
    const isWanted =
      mayBeHeard() && !tapes.get().tapeId && !store.get().settings.isMusicMuted;
    const id = isWanted ? [...requests].at(-1)?.() : undefined;
    if (id === music?.id) return;
    music?.stop();
    music = id && { id, stop: play(MUSIC[id].sound, Infinity) };
  }

  function requestMusic(request: MusicRequest): () => void {
    requests.add(request);
    followRequests();
    return () => {
      requests.delete(request);
      followRequests();
    };
  }

  for (const signal of [store, isOpen, isChiming, tapes])
    signal.subscribe(followRequests);

  return {
    tapes,

    /** An effect that is still sounding starts over. */
    playEffect(id: SoundId): void {
      if (!mayBeHeard()) return;
      effects.get(id)?.();
      effects.set(id, play(id, 1));
    },

    /** Plays the current room's music. Returns the function that leaves. */
    enterRoom: () =>
      requestMusic(() => {
        const { settings, rooms } = store.get();
        return rooms[settings.currentRoomId]?.musicTrackId;
      }),

    /** Returns the function that ends the preview. */
    previewMusic: (id: MusicId) => requestMusic(() => id),
  };
}

export type SoundService = ReturnType<typeof createSoundService>;
