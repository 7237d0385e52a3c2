// Buys furniture, places it in the current room and puts it away.

import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import { firstFreePlace } from '@pawchime/shared/room/layout';
import { STEPS_PER_COIN } from '@pawchime/shared/walking/coins';
import type { State } from '../../db/state';
import type { Core } from '../core/core';
import { Refusal } from '../core/refusal';
import { itemsIn } from '../roomLife/roomContents';
import { whyNotThere, type Cell } from './placing';

/** Zero once there are enough coins. */
export function stepsToAfford(
  { wallet, odometer }: State,
  price: number
): number {
  const towardNextCoin = odometer.steps % STEPS_PER_COIN;
  return Math.max(0, (price - wallet.coins) * STEPS_PER_COIN - towardNextCoin);
}

export function countOwned(state: State, catalogId: string): number {
  return Object.values(state.furniture).filter(
    item => item.catalogId === catalogId
  ).length;
}

export function createFurnitureService({ store }: Core) {
  return {
    /** The buyer names the new item, so an order that arrives twice is paid once. */
    buy: (itemId: string, catalogId: string) =>
      store.update(draft => {
        if (draft.furniture[itemId]) return;
        const { price } = furnitureKind(catalogId);
        if (draft.wallet.coins < price)
          throw new Refusal('furnishing.tooFewCoins');
        draft.wallet.coins -= price;
        draft.furniture[itemId] = {
          id: itemId,
          catalogId,
          roomId: null,
          x: 0,
          y: 0,
        };
      }),

    /** Given no cell, it finds a free one. */
    place: (itemId: string, cell?: Cell) =>
      store.update(draft => {
        const item = draft.furniture[itemId];
        if (!item) return;
        const { currentRoomId: roomId, language } = draft.settings;
        // The search reads each item hundreds of times, which is slow through a draft.
        const placed = itemsIn(store.get(), roomId);
        const target = cell ?? firstFreePlace(placed, item.catalogId);
        if (!target) throw new Refusal('furnishing.noSpace');
        const move = { roomId, x: target.x, y: target.y };
        const refusal = whyNotThere(placed, { ...item, ...move }, language);
        if (refusal) throw refusal;
        Object.assign(item, move);
      }),

    putAway: (itemId: string) =>
      store.update(draft => {
        const item = draft.furniture[itemId];
        if (item) item.roomId = null;
      }),
  };
}
