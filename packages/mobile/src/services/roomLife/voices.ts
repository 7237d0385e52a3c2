// What each cat says next: the model's line if one is ready, else a canned one.

import { moodOf } from '@pawchime/shared/care/mood';
import { personalityOf } from '@pawchime/shared/personality/corrections';
import { dayPartAt } from '@pawchime/shared/personality/types';
import { createRandom, type Random } from '@pawchime/shared/random/random';
import { ambienceAt } from '@pawchime/shared/room/ambience';
import {
  chooseLine,
  REMEMBERED_LINES,
} from '@pawchime/shared/speech/chooseLine';
import type {
  SpeechActivity,
  SpeechContext,
} from '@pawchime/shared/speech/types';
import { localTime, MINUTE } from '@pawchime/shared/time/localTime';
import type { Cat } from '../../db/schema/cats';
import type { Walk } from '../../db/schema/walking';
import { finishedWalks, walkedOn } from '../../db/selectors';
import type { State } from '../../db/state';
import type { Core } from '../core/core';
import { createPreparedReplies } from './preparedReplies';

const JUST_BACK_MS = 30 * MINUTE;

/** An `answer` follows a tap; `chatter` is the cat's own idea. */
export type Occasion = 'answer' | 'chatter';

export function justEndedWalk(state: State, now: number): Walk | undefined {
  const [walk] = finishedWalks(state);
  const endedAgo = now - (walk?.endAt ?? -Infinity);
  return endedAgo >= 0 && endedAgo < JUST_BACK_MS ? walk : undefined;
}

export function createVoices(core: Core) {
  const { store, clock, platform } = core;
  const replies = createPreparedReplies(core);
  // Kept apart, so that chatter cannot push an answer out of memory.
  const recent: Record<Occasion, string[]> = { answer: [], chatter: [] };
  let random: Random | undefined;
  core.lifecycle.add({ forget: replies.forget });

  function contextOf(cat: Cat, activity: SpeechActivity): SpeechContext {
    const state = store.get();
    const now = clock.now();
    const { date } = localTime(now, clock.timeZone());
    return {
      language: state.settings.language,
      personality: personalityOf(cat),
      activity,
      mood: moodOf(cat, now),
      temperature: ambienceAt(now, clock.timeZone()).temperature,
      dayPart: dayPartAt(now, clock.timeZone()),
      stepsToday: walkedOn(state, date).steps,
      justWalked: justEndedWalk(state, now) !== undefined,
      isAngel: cat.isAngel,
      isVisitor: cat.origin === 'visitor',
    };
  }

  return {
    prepare: replies.prepare,
    stopAsking: replies.stopAsking,

    /** `catalogId` is the kind of item that the model sends the cat to. */
    speak(cat: Cat, activity: SpeechActivity, occasion: Occasion) {
      const said = recent[occasion];
      // The model is told nothing of walks, so it cannot welcome anyone home.
      const prepared =
        activity === 'greeting' ? undefined : replies.take(cat.id);
      const reply =
        prepared && !said.includes(prepared.line) ? prepared : undefined;
      random ??= createRandom(platform.system.newSeed());
      const line =
        reply?.line ?? chooseLine(contextOf(cat, activity), said, random);
      recent[occasion] = [...said, line].slice(-REMEMBERED_LINES);
      return { line, catalogId: reply?.itemId };
    },
  };
}
