// Whether an alarm would ring on the locked phone, and the way to each remedy.

import {
  POCKET_CHECKS,
  type PocketCheck,
} from '@pawchime/shared/pocket/checks';
import { leadingSource } from '@pawchime/shared/walking/sources';
import { shallowEqual } from 'fast-equals';
import type { State } from '../../db/state';
import { createSignal } from '../../helpers/signal';
import type { Faults } from '../../platform/pocket/types';
import type { Core } from '../core/core';
import type { SourceService } from '../walking/sourceService';
import type { Keeper } from './keeper';

const counterLeads = (state: State) =>
  leadingSource(state.odometer.sources) === 'device';

export function createReadiness(
  core: Core & { sources: SourceService },
  keeper: Keeper
) {
  const { store, permissions, run } = core;
  const { pocket, system } = core.platform;
  const checks: readonly PocketCheck[] = POCKET_CHECKS[pocket.keepAlive];
  const failing = createSignal<PocketCheck[]>([]);
  let faults: Faults = {};

  function judge(): void {
    const state = store.get();
    const fails: Partial<Record<PocketCheck, boolean>> = {
      ...faults,
      steps: !core.sources.isUsable(state),
      notifications: !permissions.isGranted('notifications'),
      // Each packet from a counter wakes the app, as location would.
      location: !permissions.isGranted('location') && !counterLeads(state),
      running: keeper.standing.get() === 'refused',
    };
    const failed = checks.filter(check => fails[check]);
    if (!shallowEqual(failed, failing.get())) failing.set(failed);
  }

  async function recheck(): Promise<void> {
    faults = await pocket.findFaults();
    judge();
  }

  permissions.subscribe(() => run(recheck()));
  keeper.standing.subscribe(() => run(recheck()));
  system.isOpen.subscribe(isOpen => isOpen && run(recheck()));
  store.subscribe(
    (state, before) => counterLeads(state) !== counterLeads(before) && judge()
  );
  core.lifecycle.add({ start: recheck });

  return {
    checks,
    /** The gravest first. */
    failing,
    recheck,
    async fix(check: PocketCheck): Promise<void> {
      switch (check) {
        case 'steps':
          return permissions.get().motion === 'unavailable'
            ? core.requestedScreen.set('Devices')
            : permissions.ask('motion');
        case 'notifications':
        case 'location':
          return permissions.ask(check);
        case 'running':
          return keeper.askAgain();
        default:
          await pocket.openSetting(check);
          return recheck();
      }
    },
  };
}
