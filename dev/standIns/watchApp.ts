// The pretend watch's app. It follows the protocol exactly as the watchOS and
// Wear OS apps do, each in its own WatchStore.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import {
  decode,
  MAX_COMMANDS_PER_REPORT,
  MAX_KEPT_CUES,
  MAX_KEPT_SPRITES,
  PROTOCOL_VERSION,
  sceneSchema,
  type Command,
  type Cue,
  type Report,
  type Scene,
  type WatchSprite,
} from '@pawchime/shared/watch/protocol';
import type { Host } from './host';

interface Hardware {
  /** False if the phone is known to be out of reach. */
  send(text: string): boolean;
  buzz(cue: Cue): void;
}

export function createWatchApp({ clock, remember }: Host, hardware: Hardware) {
  const scene = remember<Scene | null>('watchScene', null);
  const outbox = remember<Command[]>('watchOutbox', []);
  const sprites = remember<WatchSprite[]>('watchSprites', []);
  const playedCueIds = remember<string[]>('watchPlayedCues', []);
  const isOutOfReach = createSignal(false);
  let isAwaitingAnswer = false;

  const lackedSpriteIds = () =>
    (scene.get()?.spriteIds ?? []).filter(
      id => !sprites.get().some(sprite => sprite.id === id)
    );

  function report(): void {
    const message: Report = {
      version: PROTOCOL_VERSION,
      revision: scene.get()?.revision ?? 0,
      install: scene.get()?.install ?? '',
      commands: outbox.get().slice(0, MAX_COMMANDS_PER_REPORT),
      playedCueIds: playedCueIds
        .get()
        .filter(id => scene.get()?.cues.some(cue => cue.id === id)),
      lackedSpriteIds: lackedSpriteIds(),
    };
    if (!hardware.send(JSON.stringify(message))) isOutOfReach.set(true);
  }

  function receive(text: string, canBuzz: boolean): void {
    const previous = scene.get();
    const next = decode(sceneSchema, text);
    if (!next || next.revision <= (previous?.revision ?? 0)) return;
    if (next.install !== previous?.install) {
      outbox.set([]);
      sprites.set([]);
    }

    // A cue gets one chance, so the phone can trust a report that leaves it out.
    const offered = next.cues.filter(
      ({ id }) =>
        !playedCueIds.get().includes(id) &&
        !previous?.cues.some(cue => cue.id === id)
    );
    const due = offered.filter(cue => canBuzz && clock.now() < cue.expiresAt);
    playedCueIds.set(
      [...playedCueIds.get(), ...due.map(cue => cue.id)].slice(-MAX_KEPT_CUES)
    );
    outbox.set(
      outbox.get().filter(({ id }) => !next.acknowledged.includes(id))
    );
    if (next.sprites.length > 0)
      sprites.set([...sprites.get(), ...next.sprites].slice(-MAX_KEPT_SPRITES));
    scene.set(next);
    isAwaitingAnswer = false;
    isOutOfReach.set(false);

    due.forEach(hardware.buzz);
    if (offered.length > 0 || lackedSpriteIds().length > 0) report();
  }

  return {
    scene,
    outbox,
    sprites,
    isOutOfReach,
    report,
    receive,

    /** Called at intervals while the screen is on. */
    poll(): void {
      if (isAwaitingAnswer) isOutOfReach.set(true);
      isAwaitingAnswer = true;
      report();
    },

    tap(action: string): void {
      if (outbox.get().some(command => command.action === action)) return;
      const command = {
        id: crypto.randomUUID(),
        action,
        tappedAt: clock.now(),
      };
      outbox.set([...outbox.get(), command]);
      report();
    },

    /** Keeps only what a real watch writes to its disk. */
    restart(): void {
      isAwaitingAnswer = false;
      isOutOfReach.set(false);
      report();
    },
  };
}
