// Keeps the home-screen widget showing the chosen cat, and takes in its taps.

import { appearanceKey } from '@pawchime/shared/cats/catClip';
import pLimit from 'p-limit';
import type { Core } from '../core/core';
import { Refusal } from '../core/refusal';
import { applyTaps } from './applyTaps';
import { widgetCatOf } from './widgetCat';

export function createWidgetService(core: Core) {
  const { store, clock, lifecycle, run, t } = core;
  const { widget, system } = core.platform;
  const inTurn = pLimit(1);
  let isStarted = false;
  let shownKey: string | undefined;

  async function takeTaps(): Promise<void> {
    const tallies = await widget.tallies();
    if (tallies.length > 0)
      await store.update(draft => applyTaps(draft, tallies, clock.now()));
  }

  async function publish(): Promise<void> {
    const state = store.get();
    const cat = widgetCatOf(state);
    // No name: iOS backs a widget's text up to the cloud.
    const label = t(cat ? 'widget.pet' : 'widget.makeCat', {
      lng: state.settings.language,
    });
    const key = [label, cat?.id, cat && appearanceKey(cat)].join();
    if (key === shownKey) return;
    await widget.show({ cat, label });
    shownKey = key;
  }

  function queue(...jobs: (() => Promise<void>)[]): void {
    if (isStarted) jobs.forEach(job => run(inTurn(job)));
  }

  store.subscribe(({ cats, settings }, before) => {
    if (cats !== before.cats || settings !== before.settings) queue(publish);
  });
  system.isOpen.subscribe(isOpen => isOpen && queue(takeTaps, publish));
  widget.onTap(() => {
    queue(takeTaps);
    return core.idle();
  });
  widget.onInvitationOpened(() => {
    // Android opens an old link again when the app is picked from Recents.
    if (!widgetCatOf(store.get())) core.requestedScreen.set('CatEditor');
  });
  lifecycle.add({
    start() {
      isStarted = true;
      queue(takeTaps, publish);
    },
    stop() {
      isStarted = false;
      return inTurn(() => (shownKey = undefined));
    },
    forget: () => widget.clear(),
  });

  return {
    canRequestPin: widget.requestPin !== undefined,
    async requestPin(): Promise<void> {
      if (!(await widget.requestPin?.())) throw new Refusal('widget.cannotPin');
    },
  };
}
