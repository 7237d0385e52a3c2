// What a phone replies to each message. The owner marks a cat as away before
// the host takes it in, so no broken link shows one cat in two homes.

import type { Message, VisitSprite } from './messages';

/** One home's side of a meeting. Each step may be repeated after a broken link. */
export interface Doorstep {
  /** The cat that wants to follow the peer, if any. A peer passes by offering none. */
  leaver(hasPeerPassed: boolean): VisitSprite | null;
  /** Marks it as away. False if it may no longer go. */
  letGo(): Promise<boolean>;
  /** Ends the handover. A cat that did not arrive is home again. */
  settle(hasArrived: boolean): Promise<void>;
  canHost(sprite: VisitSprite): boolean;
  host(sprite: VisitSprite): Promise<boolean>;
}

export interface Home {
  nickname: string;
  meet(peer: string, isCaller: boolean): Promise<Doorstep>;
}

/** The function throws on a message that comes out of turn. */
export function createConversation(home: Home, isCaller: boolean) {
  let doorstep: Doorstep | undefined;
  let guest: VisitSprite | undefined;
  let said: Message['kind'] | undefined;

  function offer(sprite: VisitSprite | null): Message {
    return sprite ? { kind: 'offer', sprite } : { kind: 'done' };
  }

  async function replyTo(heard: Message): Promise<Message> {
    if (heard.kind === 'hello' && !(isCaller && doorstep)) {
      guest = undefined;
      doorstep = await home.meet(heard.nickname, isCaller);
      return isCaller
        ? offer(doorstep.leaver(false))
        : { kind: 'hello', nickname: home.nickname };
    }
    if (!doorstep) throw new Error('A conversation starts with hello');

    if (heard.kind === 'done') return offer(doorstep.leaver(!guest));
    if (heard.kind === 'offer') {
      guest = heard.sprite;
      return { kind: doorstep.canHost(guest) ? 'welcome' : 'refused' };
    }
    if (heard.kind === 'welcome' && said === 'offer')
      return { kind: (await doorstep.letGo()) ? 'left' : 'done' };
    if (heard.kind === 'left' && said === 'welcome' && guest)
      return { kind: (await doorstep.host(guest)) ? 'arrived' : 'refused' };
    if (
      (heard.kind === 'arrived' && said === 'left') ||
      (heard.kind === 'refused' && (said === 'left' || said === 'offer'))
    ) {
      await doorstep.settle(heard.kind === 'arrived');
      return { kind: 'done' };
    }
    throw new Error(`"${heard.kind}" came out of turn`);
  }

  return async (heard: Message): Promise<Message> => {
    const reply = await replyTo(heard);
    said = reply.kind;
    return reply;
  };
}
