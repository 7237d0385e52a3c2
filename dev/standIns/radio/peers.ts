// Pretend people nearby. They speak the app's own protocol, from a home that
// is kept in memory and always has room.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import type { Stop } from '@pawchime/mobile/src/platform/radio/types';
import { createAnswerer } from '@pawchime/shared/nearby/call';
import type { Home } from '@pawchime/shared/nearby/conversation';
import {
  NEARBY_MAILBOX,
  type VisitSprite,
} from '@pawchime/shared/nearby/messages';
import type { Air } from './air';

export interface Peer {
  nickname: string;
  news: 'waiting' | 'met' | 'sent' | 'refused' | 'hosting';
}

export function createPeersStandIn(air: Air) {
  const near = createSignal<Peer[]>([]);
  const stops: Stop[] = [];

  function homeOf(nickname: string, leaver: VisitSprite | null): Home {
    let hasMet = false;
    const tell = (news: Peer['news']) =>
      near.set(
        near
          .get()
          .map(peer => (peer.nickname === nickname ? { nickname, news } : peer))
      );
    return {
      nickname,
      async meet() {
        if (!hasMet) tell('met');
        hasMet = true;
        return {
          leaver: () => leaver,
          letGo: async () => true,
          async settle(hasArrived) {
            leaver = null;
            tell(hasArrived ? 'sent' : 'refused');
          },
          canHost: () => true,
          async host() {
            tell('hosting');
            return true;
          },
        };
      },
    };
  }

  return {
    near,
    /** `leaver` is the cat that the peer's own roll chose. */
    bringNear(nickname: string, leaver: VisitSprite | null): void {
      near.set([...near.get(), { nickname, news: 'waiting' }]);
      const answer = createAnswerer(homeOf(nickname, leaver));
      stops.push(
        air.serve(air.newAddress(), NEARBY_MAILBOX, (_callerId, bytes) =>
          answer(bytes)
        )
      );
    },
    sendAway(): void {
      stops.splice(0).forEach(stop => stop());
      near.set([]);
    },
  };
}
