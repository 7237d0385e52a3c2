// What a fresh install holds: one empty room, no cats and no coins.

import { languageFor } from '@pawchime/shared/text/language';
import { NO_SOURCES } from '@pawchime/shared/walking/sources';
import { STRIDE_CM } from '@pawchime/shared/walking/stride';
import type { Contents } from '../../db/state';
import type { System } from '../../platform/system/types';

export function freshContents(system: System): Partial<Contents> {
  const roomId = system.newId();
  return {
    rooms: [
      { id: roomId, name: '', backgroundId: 'tatami', musicTrackId: 'tatami' },
    ],
    odometer: [{ id: 1, steps: 0, cm: 0, sources: NO_SOURCES }],
    wallet: [{ id: 1, coins: 0 }],
    dice: [{ id: 1, seed: system.newSeed(), rollCount: 0, carriedSteps: 0 }],
    settings: [
      {
        id: 1,
        isOnboarded: false,
        language: languageFor(system.locales()),
        units: 'km',
        strideCm: STRIDE_CM.usual,
        theme: 'system',
        stepSource: 'phone',
        liveStatus: true,
        nearbyOn: false,
        nickname: '',
        isMusicMuted: false,
        currentRoomId: roomId,
        widgetCatId: null,
        companionCatId: null,
      },
    ],
  };
}
