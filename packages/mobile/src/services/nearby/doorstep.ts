// This phone's side of a meeting: each step of a handover is one transaction.

import type { Doorstep } from '@pawchime/shared/nearby/conversation';
import {
  appearanceOf,
  spriteOf,
  type VisitSprite,
} from '@pawchime/shared/nearby/messages';
import { offersFirst, type PeerMeeting } from '@pawchime/shared/nearby/visits';
import type { State } from '../../db/state';
import { moveIn } from '../cats/moveIn';
import type { Core } from '../core/core';
import {
  beginVisit,
  canHost,
  leaverOf,
  noteMeeting,
  settleHandover,
  visitorLike,
} from './visits';

export async function openDoorstep(
  { store, platform, notices, t }: Core,
  meeting: PeerMeeting
): Promise<Doorstep> {
  const { peer } = meeting;
  const announce = (text: string) => notices.show({ text, tone: 'info' });

  function takeIn(draft: State, sprite: VisitSprite): boolean {
    if (!canHost(draft, meeting, sprite)) return false;
    const name = t('nearby.visitorName');
    const catId =
      visitorLike(draft, meeting, sprite)?.id ??
      moveIn(
        draft,
        { ...appearanceOf(sprite), name, origin: 'visitor' },
        platform
      );
    beginVisit(draft, meeting, catId, 'received');
    return true;
  }

  await store.update(draft => noteMeeting(draft, meeting));
  return {
    leaver(hasPeerPassed) {
      if (!hasPeerPassed && !offersFirst(meeting)) return null;
      const cat = leaverOf(store.get(), meeting);
      return cat ? spriteOf(cat) : null;
    },

    letGo: () =>
      store.update(draft => {
        const cat = leaverOf(draft, meeting);
        if (cat) beginVisit(draft, meeting, cat.id, 'sent');
        return cat !== undefined;
      }),

    async settle(hasArrived) {
      const cat = leaverOf(store.get(), meeting)?.name;
      await store.update(draft => settleHandover(draft, meeting, hasArrived));
      if (cat && hasArrived) announce(t('nearby.sent', { cat, peer }));
    },

    canHost: sprite => canHost(store.get(), meeting, sprite),

    async host(sprite) {
      const isHere = await store.update(draft => takeIn(draft, sprite));
      if (isHere) announce(t('nearby.received', { peer }));
      return isHere;
    },
  };
}
