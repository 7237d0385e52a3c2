// Adds, changes and removes rooms, and moves cats between them.

import { BACKGROUND_IDS } from '@pawchime/shared/room/geometry';
import { MUSIC_IDS } from '@pawchime/shared/sound/catalog';
import { nameSchema } from '@pawchime/shared/text/length';
import { z } from 'zod';
import type { Room } from '../../db/schema/rooms';
import type { State } from '../../db/state';
import type { Core } from '../core/core';
import { Refusal } from '../core/refusal';
import { createFurnitureService } from './furnitureService';

export const MAX_ROOMS = 20;

export const roomPlanSchema = z.object({
  name: nameSchema,
  backgroundId: z.enum(BACKGROUND_IDS),
  musicTrackId: z.enum(MUSIC_IDS),
});

export type RoomPlan = z.infer<typeof roomPlanSchema>;

function refuseIfHomeIsFull(state: State): void {
  if (Object.keys(state.rooms).length >= MAX_ROOMS)
    throw new Refusal('furnishing.tooManyRooms', { most: MAX_ROOMS });
}

function existingRoom(state: State, roomId: string): Room {
  const room = state.rooms[roomId];
  if (!room) throw new Refusal('furnishing.roomIsGone');
  return room;
}

/** Where a removed room's cats and souvenirs go. The last room has nowhere. */
export function roomToMoveInto(
  state: State,
  removedId: string
): Room | undefined {
  const others = Object.values(state.rooms).filter(
    ({ id }) => id !== removedId
  );
  return (
    others.find(({ id }) => id === state.settings.currentRoomId) ?? others[0]
  );
}

export function createRoomService(core: Core) {
  const { store, platform } = core;
  return {
    ...createFurnitureService(core),

    switchTo: (roomId: string) =>
      store.update(draft => {
        draft.settings.currentRoomId = existingRoom(draft, roomId).id;
      }),

    /** Lets a screen refuse before the user has filled in a form. */
    checkCanAdd: async () => refuseIfHomeIsFull(store.get()),

    /** The new room becomes the current one. Returns its id. */
    add: (plan: RoomPlan) =>
      store.update(draft => {
        refuseIfHomeIsFull(draft);
        const id = platform.system.newId();
        draft.rooms[id] = { id, ...roomPlanSchema.parse(plan) };
        draft.settings.currentRoomId = id;
        return id;
      }),

    edit: (roomId: string, changes: Partial<RoomPlan>) =>
      store.update(draft => {
        Object.assign(
          existingRoom(draft, roomId),
          roomPlanSchema.partial().parse(changes)
        );
      }),

    remove: (roomId: string) =>
      store.update(draft => {
        const next = roomToMoveInto(draft, roomId);
        if (!next) throw new Refusal('furnishing.lastRoom');
        for (const mover of [
          ...Object.values(draft.cats),
          ...Object.values(draft.souvenirs),
        ]) {
          if (mover.roomId === roomId) mover.roomId = next.id;
        }
        for (const item of Object.values(draft.furniture)) {
          if (item.roomId === roomId) item.roomId = null;
        }
        draft.settings.currentRoomId = next.id;
        delete draft.rooms[roomId];
      }),

    moveCats: (catIds: readonly string[], roomId: string) =>
      store.update(draft => {
        const room = existingRoom(draft, roomId);
        for (const catId of catIds) {
          // A visitor may have gone home since it was chosen.
          const cat = draft.cats[catId];
          if (cat) cat.roomId = room.id;
        }
      }),
  };
}
