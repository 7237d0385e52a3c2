// Visits between phones: when the radio looks for others, and when visits end.

import { nicknameSchema } from '@pawchime/shared/nearby/messages';
import { isAway, openWalk } from '../../db/selectors';
import { createSignal } from '../../helpers/signal';
import type { Core } from '../core/core';
import { keepRadioTask } from '../devices/radioTask';
import { startLookout } from './lookout';
import { endDueVisits, endVisit } from './visits';

export function createNearbyService(core: Core) {
  const { store, clock, permissions, run } = core;
  const { isOpen } = core.platform.system;
  const near = createSignal<string[]>([]);
  const canScan = createSignal(true);
  let cancelHomecoming: (() => void) | undefined;

  function nicknameOnAir(): string | null {
    const state = store.get();
    const { nearbyOn, nickname } = state.settings;
    return nearbyOn && (isOpen.get() || openWalk(state)) ? nickname : null;
  }

  function awaitHomecoming(): void {
    cancelHomecoming?.();
    const ends = Object.values(store.get().cats).flatMap(
      cat => cat.visitEndsAt ?? []
    );
    const wait = Math.min(...ends) - clock.now();
    if (wait <= 0) run(endVisits());
    else if (ends.length > 0)
      cancelHomecoming = clock.after(wait, () => run(endVisits()));
  }

  async function endVisits(): Promise<void> {
    await store.update(draft => endDueVisits(draft, clock.now()));
    awaitHomecoming();
  }

  keepRadioTask(core, nicknameOnAir, nickname =>
    startLookout(core, nickname, { onNear: near.set, onScan: canScan.set })
  );
  store.subscribe((state, before) => {
    if (state.cats !== before.cats) awaitHomecoming();
  });
  core.i18n.on('languageChanged', () =>
    run(
      store.update(draft => {
        for (const cat of Object.values(draft.cats)) {
          if (cat.origin === 'visitor') cat.name = core.t('nearby.visitorName');
        }
      })
    )
  );
  isOpen.subscribe(open => open && run(endVisits()));
  core.lifecycle.add({ start: endVisits, stop: () => cancelHomecoming?.() });

  return {
    near,
    canScan,

    async switchOn(nickname: string): Promise<void> {
      await store.update(({ settings }) => {
        settings.nickname = nicknameSchema.parse(nickname);
        settings.nearbyOn = true;
      });
      if (permissions.get().bluetooth === 'askable')
        await permissions.ask('bluetooth');
    },

    callHome: (catId: string) =>
      store.update(draft => {
        const cat = draft.cats[catId];
        if (cat && isAway(cat)) endVisit(draft, cat);
      }),
  };
}
