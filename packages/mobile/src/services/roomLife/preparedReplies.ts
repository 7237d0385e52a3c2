// Asks the language model for cats' next lines ahead of time, so that a tap
// never waits. Whatever goes wrong, there is simply no reply to take.

import { personalityOf } from '@pawchime/shared/personality/corrections';
import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import type { Spot } from '@pawchime/shared/room/furniture/types';
import { acceptReply } from '@pawchime/shared/speech/modelReply';
import type { SpeechReply, SpeechRequest } from '@pawchime/shared/speech/types';
import { SECOND } from '@pawchime/shared/time/localTime';
import { deepEqual } from 'fast-equals';
import type { State } from '../../db/state';
import type { Core } from '../core/core';
import { itemsIn } from './roomContents';

const PATIENCE_MS = 2 * SECOND;

/** Items go by their kind, whose id is short and means something to a model. */
function requestFor(state: State, catId: string): SpeechRequest | undefined {
  const cat = state.cats[catId];
  // Nothing is written about a visitor.
  if (!cat || cat.origin === 'visitor') return undefined;
  const { language } = state.settings;
  const { dislikes } = personalityOf(cat);
  const isWelcome = ({ uses }: Spot) =>
    !dislikes.some(interest => uses.includes(interest));
  const kinds = new Set(
    itemsIn(state, cat.roomId).map(item => furnitureKind(item.catalogId))
  );
  const items = [...kinds]
    .filter(kind => kind.spots.some(isWelcome))
    .map(kind => ({ id: kind.id, name: kind.names[language] }));
  const { personality, habits, isAngel } = cat;
  return items.length > 0
    ? { language, personality, habits, isAngel, items }
    : undefined;
}

export function createPreparedReplies({ store, clock, platform }: Core) {
  const ready = new Map<string, [SpeechRequest, SpeechReply]>();
  const waiting = new Set<string>();
  let isAsking = false;

  function ask(request: SpeechRequest): Promise<string | null> {
    return new Promise(resolve => {
      const giveUp = () => resolve(null);
      const cancel = clock.after(PATIENCE_MS, giveUp);
      void platform.speechModel
        .reply(request)
        .then(resolve, giveUp)
        .finally(cancel);
    });
  }

  /** A reply is stale once the cat's text, the language or the furniture changes. */
  function freshReply(catId: string): SpeechReply | undefined {
    const [request, reply] = ready.get(catId) ?? [];
    return reply && deepEqual(request, requestFor(store.get(), catId))
      ? reply
      : undefined;
  }

  async function askInTurn(): Promise<void> {
    isAsking = true;
    for (const catId of waiting) {
      waiting.delete(catId);
      const request = requestFor(store.get(), catId);
      if (!request || freshReply(catId)) continue;
      const answer = await ask(request);
      const reply = answer && acceptReply(answer, request);
      if (reply) ready.set(catId, [request, reply]);
    }
    isAsking = false;
  }

  function prepare(...catIds: string[]): void {
    catIds.forEach(catId => waiting.add(catId));
    if (!isAsking) void askInTurn();
  }

  return {
    prepare,
    /** Hands over the cat's reply, if one is ready, and asks for the next. */
    take(catId: string): SpeechReply | undefined {
      const reply = freshReply(catId);
      ready.delete(catId);
      prepare(catId);
      return reply;
    },
    stopAsking: () => waiting.clear(),
    forget: () => ready.clear(),
  };
}
