// Runs the current room's simulation while somebody watches, waking only when
// something changes.

import { moodOf } from '@pawchime/shared/care/mood';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import type {
  RoomContents,
  RoomView,
} from '@pawchime/shared/room/simulation/types';
import type { State } from '../../db/state';
import { createSignal } from '../../helpers/signal';
import type { Core } from '../core/core';
import { roomContents } from './roomContents';

/** Changes closer together than this are drawn as one. */
const SHORTEST_WAIT_MS = 40;
/** Every cat of most homes. Each one more must be drawn while the user waits. */
const MOST_MOVED_WHILE_OPENING = 5;

export interface Scene extends RoomView {
  roomId: string;
  /** Rises whenever this scene does not follow on from the last. */
  showing: number;
  /** The instant whose depths give the drawing order until the next scene. */
  at: number;
  /** False while nobody watches, when everything stands still. */
  isLive: boolean;
}

interface Run {
  roomId: string;
  timeZone: string;
  simulation: RoomSimulation;
}

function haveContentsChanged(state: State, before: State): boolean {
  return (
    state.cats !== before.cats ||
    state.furniture !== before.furniture ||
    state.souvenirs !== before.souvenirs
  );
}

function contentsWithMoods(state: State, at: number): RoomContents {
  const contents = roomContents(state, state.settings.currentRoomId);
  const cats = contents.cats.map(cat => {
    const saved = state.cats[cat.id];
    return { ...cat, mood: saved && moodOf(saved, at) };
  });
  return { ...contents, cats };
}

export function createStage({ store, clock, platform }: Core) {
  const scene = createSignal<Scene | null>(null);
  let run: Run | undefined;
  let isLive = false;
  let wasSeen = false;
  let showing = 0;
  let cancelTimer = () => {};

  function show({ simulation, roomId }: Run, at: number): void {
    cancelTimer();
    if (isLive) {
      const wakeAt = Math.min(
        simulation.nextChangeAt(),
        simulation.nextRestackAt()
      );
      cancelTimer = clock.after(Math.max(SHORTEST_WAIT_MS, wakeAt - at), () =>
        direct((room, now) => room.advance(now))
      );
    }
    scene.set({ ...simulation.view(), roomId, showing, at, isLive });
  }

  /** Does nothing while nobody watches. */
  function direct<T>(
    action: (simulation: RoomSimulation, at: number) => T
  ): T | undefined {
    if (!run || !isLive) return undefined;
    const at = run.simulation.timeAt(clock.now());
    const result = action(run.simulation, at);
    show(run, at);
    return result;
  }

  function mostCatsToMove(): number {
    // A scene that nobody saw is as good as a new one.
    if (!wasSeen) return 0;
    return isLive ? MOST_MOVED_WHILE_OPENING : Infinity;
  }

  function startShowing(): void {
    const state = store.get();
    const roomId = state.settings.currentRoomId;
    const timeZone = clock.timeZone();
    const at = clock.now();
    const contents = contentsWithMoods(state, at);
    if (run?.roomId === roomId && run.timeZone === timeZone) {
      run.simulation.resume(contents, at, mostCatsToMove());
    } else {
      const seed = platform.system.newSeed();
      const setup = { ...contents, seed, at, timeZone };
      run = { roomId, timeZone, simulation: new RoomSimulation(setup) };
    }
    wasSeen = isLive;
    showing++;
    show(run, run.simulation.timeAt(at));
  }

  store.subscribe((state, before) => {
    if (!isLive) return;
    if (state.settings.currentRoomId !== run?.roomId) startShowing();
    else if (haveContentsChanged(state, before))
      direct((room, at) =>
        room.update(contentsWithMoods(state, clock.now()), at)
      );
  });

  return {
    scene: { get: scene.get, subscribe: scene.subscribe },
    direct,
    /** The time that the scene's motions go by. It stands still while nobody watches. */
    now: (): number =>
      run && isLive
        ? run.simulation.timeAt(clock.now())
        : (scene.get()?.at ?? 0),
    layOut(): void {
      if (!isLive) startShowing();
    },
    play(): void {
      isLive = true;
      startShowing();
    },
    pause(): void {
      if (!run || !isLive) return;
      const at = run.simulation.timeAt(clock.now());
      run.simulation.advance(at);
      isLive = false;
      show(run, at);
    },
  };
}
