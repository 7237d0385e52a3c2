// Runs the current room's simulation while somebody watches, waking only when
// something changes.

import { moodOf } from '@pawchime/shared/care/mood';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import type { RoomView } from '@pawchime/shared/room/simulation/types';
import type { State } from '../../db/state';
import { createSignal } from '../../helpers/signal';
import type { Core } from '../core/core';
import { roomContents } from './roomContents';

/** Changes closer together than this are drawn as one. */
const SHORTEST_WAIT_MS = 40;

export interface Scene extends RoomView {
  roomId: string;
  /** Rises whenever this scene does not follow on from the last. */
  showing: number;
  /** The instant whose depths give the drawing order until the next scene. */
  at: number;
  /** False for the scene that is laid out before anybody has looked. */
  isLive: boolean;
}

interface Run {
  roomId: string;
  timeZone: string;
  simulation: RoomSimulation;
}

function hasRoomChanged(state: State, before: State): boolean {
  return (
    state.cats !== before.cats ||
    state.furniture !== before.furniture ||
    state.souvenirs !== before.souvenirs ||
    state.settings.currentRoomId !== before.settings.currentRoomId
  );
}

export function createStage({ store, clock, platform }: Core) {
  const scene = createSignal<Scene | null>(null);
  let run: Run | undefined;
  let isPlaying = false;
  let showing = 0;
  let cancelTimer = () => {};

  /** Does nothing while nobody watches. */
  function direct<T>(
    action: (simulation: RoomSimulation, at: number) => T
  ): T | undefined {
    if (!run || !isPlaying) return undefined;
    const { simulation, roomId } = run;
    const at = clock.now();
    const result = action(simulation, at);
    const wakeAt = Math.min(
      simulation.nextChangeAt(),
      simulation.nextRestackAt()
    );
    cancelTimer();
    cancelTimer = clock.after(Math.max(SHORTEST_WAIT_MS, wakeAt - at), () =>
      direct((room, now) => room.advance(now))
    );
    scene.set({ ...simulation.view(), roomId, showing, at, isLive: true });
    return result;
  }

  function takeContents(): void {
    const state = store.get();
    const roomId = state.settings.currentRoomId;
    const timeZone = clock.timeZone();
    const at = clock.now();
    const contents = roomContents(state, roomId);
    contents.cats = contents.cats.map(cat => {
      const saved = state.cats[cat.id];
      return { ...cat, mood: saved && moodOf(saved, at) };
    });
    if (run?.roomId !== roomId || run.timeZone !== timeZone) {
      const seed = platform.system.newSeed();
      const setup = { ...contents, seed, at, timeZone };
      run = { roomId, timeZone, simulation: new RoomSimulation(setup) };
      showing++;
    }
    direct((room, now) => room.update(contents, now));
  }

  store.subscribe((state, before) => {
    if (isPlaying && hasRoomChanged(state, before)) takeContents();
  });

  return {
    scene: { get: scene.get, subscribe: scene.subscribe },
    direct,
    layOut(): void {
      if (scene.get()) return;
      takeContents();
      if (run)
        scene.set({
          ...run.simulation.view(),
          roomId: run.roomId,
          showing,
          at: clock.now(),
          isLive: false,
        });
    },
    play(): void {
      isPlaying = true;
      showing++;
      takeContents();
    },
    pause(): void {
      isPlaying = false;
      cancelTimer();
    },
  };
}
