// What the cats in the room do and say, and how the user cares for them.

import { cheered, PETTING_POINTS } from '@pawchime/shared/care/mood';
import type { Point } from '@pawchime/shared/pixels/image';
import { holdsFood } from '@pawchime/shared/room/furniture/catalog';
import { cycle } from '@pawchime/shared/room/scenery/painter';
import { hashOf } from '@pawchime/shared/room/simulation/friendship';
import type { CatView } from '@pawchime/shared/room/simulation/types';
import { MEOW_IDS, type SoundId } from '@pawchime/shared/sound/catalog';
import { activityOf } from '@pawchime/shared/speech/activityOf';
import { SECOND } from '@pawchime/shared/time/localTime';
import type { Core } from '../core/core';
import type { SoundService } from '../sound/soundService';
import { hasObjectLanded, newGreeter, newMeower } from './cues';
import { createFleeting } from './fleeting';
import { itemsIn } from './roomContents';
import { createStage } from './stage';
import { createVoices, justEndedWalk, type Occasion } from './voices';
import { warmUpOnOpening } from './warmUp';

const BUBBLE_MS = 5 * SECOND;
const QUIET_AFTER_SPEECH_MS = 14 * SECOND;
/** A cat finishes its answer to a tap before it goes where it said. */
const SETS_OFF_AFTER_MS = 2.6 * SECOND;
const IDLE_TOY_MS = 12 * SECOND;
const SERVING_MS = 1.5 * SECOND;
/** The model is costly, so in a crowd the others are asked for once they speak. */
const MOST_PREPARED_CATS = 8;

interface Remark {
  catId: string;
  line: string;
  occasion: Occasion;
}

export function createRoomLifeService(core: Core & { sound: SoundService }) {
  const { store, clock, sound } = core;
  const stage = createStage(core);
  const voices = createVoices(core);
  const remark = createFleeting<Remark>(clock);
  const quiet = createFleeting<true>(clock);
  const toy = createFleeting<true>(clock);
  const serving = createFleeting<true>(clock);
  let greetedWalkId: string | undefined;

  const cats = () => stage.scene.get()?.cats ?? [];
  const items = () => itemsIn(store.get(), store.get().settings.currentRoomId);
  const meowOf = (catId: string) => cycle(MEOW_IDS, hashOf(catId) >>> 16);

  /** A muted room makes no sound unless it is touched. */
  function playUnasked(id: SoundId): void {
    if (!store.get().settings.isMusicMuted) sound.playEffect(id);
  }

  function speak(view: CatView, occasion: Occasion): void {
    const cat = store.get().cats[view.id];
    if (!cat) return;
    const { line, catalogId } = voices.speak(cat, activityOf(view), occasion);
    remark.show({ catId: cat.id, line, occasion }, BUBBLE_MS);
    quiet.show(true, QUIET_AFTER_SPEECH_MS);
    if (catalogId)
      clock.after(SETS_OFF_AFTER_MS, () => sendTo(cat.id, catalogId));
  }

  function sendTo(catId: string, catalogId: string): void {
    stage.direct((room, at) =>
      items().some(
        item => item.catalogId === catalogId && room.sendTo(catId, item.id, at)
      )
    );
  }

  function greetAfterWalk(): void {
    const walk = justEndedWalk(store.get(), clock.now());
    if (!walk || walk.id === greetedWalkId) return;
    greetedWalkId = walk.id;
    stage.direct((room, at) => room.greet(at));
  }

  warmUpOnOpening(core, stage.layOut);
  stage.scene.subscribe((scene, before) => {
    if (!scene?.isLive || !before?.isLive) return;
    if (hasObjectLanded(scene, before)) playUnasked('thud');
    const speaker =
      newGreeter(scene, before) ??
      (quiet.get() ? undefined : newMeower(scene, before));
    if (!speaker || remark.get()?.occasion === 'answer') return;
    speak(speaker, 'chatter');
    playUnasked(meowOf(speaker.id));
  });
  toy.subscribe(isOut => {
    if (!isOut) stage.direct((room, at) => room.releaseToy(at));
  });

  return {
    scene: stage.scene,
    now: stage.now,
    remark,
    /** Set while the feather wand is out. It puts itself away when left alone. */
    toy,
    /** Set for a moment after the bowls were filled. */
    serving,

    /** Brings the current room to life. Returns the function that stills it. */
    watch(): () => void {
      stage.play();
      greetAfterWalk();
      const firstCats = cats().slice(0, MOST_PREPARED_CATS);
      voices.prepare(...firstCats.map(cat => cat.id));
      const unsubscribe = store.subscribe(greetAfterWalk);
      return () => {
        unsubscribe();
        voices.stopAsking();
        for (const shown of [remark, quiet, toy, serving]) shown.hide();
        stage.pause();
      };
    },

    /** The cat answers at once, and the promise is for saving its mood. */
    async pet(catId: string): Promise<void> {
      const view = cats().find(cat => cat.id === catId);
      if (!view) return;
      speak(view, 'answer');
      const reaction = stage.direct((room, at) => room.pet(catId, at));
      sound.playEffect(reaction === 'enjoyStrokes' ? 'purr' : meowOf(catId));
      await store.update(draft => {
        const cat = draft.cats[catId];
        if (cat) Object.assign(cat, cheered(cat, PETTING_POINTS, clock.now()));
      });
    },

    fillBowls(): void {
      if (!items().some(item => holdsFood(item.catalogId)))
        return core.notices.show({ text: core.t('room.noBowl'), tone: 'info' });
      stage.direct((room, at) => room.fillBowls(at));
      serving.show(true, SERVING_MS);
      sound.playEffect('meow_trill');
    },

    /** `point` is the spot on the floor that the wand dangles over. */
    moveToy(point: Point): void {
      toy.show(true, IDLE_TOY_MS);
      stage.direct((room, at) => room.moveToy(point, at));
    },

    putBack(objectId: string): void {
      if (stage.direct((room, at) => room.putBack(objectId, at)))
        sound.playEffect('soft_tick');
    },
  };
}
