// Builds and sends scenes: one in answer to each report, and otherwise only
// when the watch would look or feel different.

import { localTime, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import { stopsAt } from '@pawchime/shared/walking/pace';
import { spriteOf, type Picture } from '@pawchime/shared/watch/pictures';
import {
  MAX_MESSAGE_BYTES,
  PROTOCOL_VERSION,
  type Report,
  type Scene,
  type WatchSprite,
} from '@pawchime/shared/watch/protocol';
import { deepEqual } from 'fast-equals';
import { openWalk } from '../../db/selectors';
import type { State } from '../../db/state';
import type { Signal } from '../../helpers/signal';
import type { Core } from '../core/core';
import type { OdometerService } from '../walking/odometerService';
import { chooseCard } from './cards/chooseCard';
import type { Cues } from './cues';
import type { Focus } from './focus';

// The rest of a message is left for the longest card and one more sprite.
const PIXEL_BYTES = MAX_MESSAGE_BYTES / 3;
export const TRACKING_BEGINS_WITHIN_MS = SECOND;

export type SceneServices = Core & {
  odometer: OdometerService;
  pocket: { isTracking: Signal<boolean> };
};

type SilentScene = Omit<Scene, 'cues'>;

export function installOf(state: State): string {
  return String(state.dice.seed);
}

/** As many as fit. The watch asks again for the others. */
function spritesOf(pictures: Picture[]): WatchSprite[] {
  const sprites = [];
  let bytes = 0;
  for (const picture of pictures) {
    if (bytes > PIXEL_BYTES) break;
    const sprite = spriteOf(picture);
    bytes += sprite.png.length;
    sprites.push(sprite);
  }
  return sprites;
}

export function createScenes(
  services: SceneServices,
  focus: Focus,
  cues: Cues
) {
  const { store, clock, platform, odometer, pocket, t } = services;
  let latest: Scene | undefined;

  function build(report?: Report, acknowledged: string[] = []): SilentScene {
    const state = store.get();
    const walk = openWalk(state);
    const now = clock.now();
    const pictures = new Map<string, Picture>();
    const easel = {
      state,
      t,
      format: services.format(),
      today: localTime(now, clock.timeZone()).date,
      isMoving: now < stopsAt(odometer.pace.get()),
      needsPhone:
        walk !== undefined &&
        now - walk.startAt >= TRACKING_BEGINS_WITHIN_MS &&
        !pocket.isTracking.get() &&
        !platform.system.isOpen.get(),
      show(picture: Picture) {
        pictures.set(picture.id, picture);
        return picture.id;
      },
    };
    const card = chooseCard(easel, focus.get());
    const lacked = [...pictures.values()].filter(picture =>
      report?.lackedSpriteIds.includes(picture.id)
    );
    return {
      version: PROTOCOL_VERSION,
      // The time keeps it rising across restarts, and the report when a clock is set back.
      revision: 1 + Math.max(now, latest?.revision ?? 0, report?.revision ?? 0),
      install: installOf(state),
      sentAt: now,
      language: state.settings.language,
      isWalking: walk !== undefined,
      card,
      acknowledged,
      spriteIds: [...pictures.keys()],
      sprites: spritesOf(lacked),
    };
  }

  async function send(draft: SilentScene): Promise<void> {
    const scene = { ...draft, cues: cues.carryIn(draft.revision) };
    latest = scene;
    const hasArrived = await platform.wrist.send(JSON.stringify(scene));
    // A later scene carries the same cues, and may yet arrive.
    if (!hasArrived && latest === scene) cues.giveUpOn(scene.revision);
  }

  return {
    answer(report: Report, acknowledged: string[]): void {
      services.run(send(build(report, acknowledged)));
    },

    refresh(): void {
      const scene = build();
      const isSame =
        scene.isWalking === latest?.isWalking &&
        deepEqual(scene.card, latest.card);
      if (cues.hasUnsent() || !isSame) services.run(send(scene));
    },

    /** For a watch that may have missed the last one. */
    resend: () => services.run(send(build())),

    isStale: () => clock.now() - (latest?.sentAt ?? 0) >= MINUTE,
  };
}
