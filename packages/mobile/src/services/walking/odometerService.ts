// Takes readings from the step sources and GPS, and saves what they add,
// together with the alarms that they reach.

import {
  checked,
  MAX_STEPS_AHEAD,
  type Position,
} from '@pawchime/shared/alarms/alarm';
import { addSteps, USUAL_PACE } from '@pawchime/shared/walking/pace';
import {
  applySourceEvent,
  leadingSource,
  type SourceEvent,
} from '@pawchime/shared/walking/sources';
import {
  addFix,
  measuredStepCm,
  NO_TRACK,
} from '@pawchime/shared/walking/track';
import { current } from 'immer';
import pLimit from 'p-limit';
import type { State } from '../../db/state';
import { SaveError } from '../../db/store';
import { createSignal } from '../../helpers/signal';
import type { Core } from '../core/core';
import { credit, type Circumstances } from './credit';

// Readings are cumulative, so the older ones can go without losing a step.
const MOST_UNSAVED_EVENTS = 100;

export function createOdometerService({
  store,
  clock,
  permissions,
  platform,
  lifecycle,
}: Core) {
  const pace = createSignal(USUAL_PACE);
  const refused = createSignal<State | undefined>(undefined);
  // One save at a time, so that a refused batch goes back ahead of newer events.
  const inTurn = pLimit(1);
  let unsaved: { event: SourceEvent; circumstances: Circumstances }[] = [];
  let track = NO_TRACK;
  let stepsAhead = 0;

  function gpsStepCm(): number | null {
    return permissions.isGranted('location')
      ? measuredStepCm(track, clock.now())
      : null;
  }

  /** The odometer plus the detector's newer steps, which are never stored. */
  function position({ odometer, settings }: State): Position {
    const ahead = leadingSource(odometer.sources) === 'phone' ? stepsAhead : 0;
    return {
      steps: odometer.steps + ahead,
      cm: odometer.cm + Math.round(ahead * (gpsStepCm() ?? settings.strideCm)),
    };
  }

  function checkAlarms(draft: State): void {
    const punctual = position(draft);
    // Reading every alarm through the draft would be several times slower.
    for (const alarm of Object.values(current(draft.alarms))) {
      const next = checked(
        alarm,
        alarm.punctual ? punctual : draft.odometer,
        clock.now()
      );
      if (next !== alarm) draft.alarms[alarm.id] = next;
    }
  }

  function apply(
    draft: State,
    { event, circumstances }: (typeof unsaved)[number]
  ): void {
    const before = current(draft.odometer).sources;
    const { sources, credit: stretch } = applySourceEvent(before, event);
    if (sources.phone !== before.phone || sources.counter !== before.counter)
      draft.odometer.sources = sources;
    if (event.from === 'phone') {
      const behind = (sources.phone?.count ?? 0) - event.count;
      stepsAhead = Math.max(
        0,
        Math.min((event.ahead ?? 0) - behind, MAX_STEPS_AHEAD)
      );
    }
    credit(draft, stretch, circumstances);
    checkAlarms(draft);
  }

  /** Saves the events that are waiting, those that the disk refused included. */
  async function save(): Promise<void> {
    let batch: typeof unsaved = [];
    try {
      await store.update(draft => {
        batch = unsaved.splice(0);
        batch.forEach(entry => apply(draft, entry));
      });
    } catch (error) {
      if (error instanceof SaveError) {
        unsaved = [...batch, ...unsaved].slice(-MOST_UNSAVED_EVENTS);
        refused.set(error.refused);
      }
      throw error;
    }
  }

  platform.location.onFix(fix => {
    track = addFix(track, fix, position(store.get()).steps, clock.now());
  });
  store.subscribe(({ odometer }, before) => {
    const steps = odometer.steps - before.odometer.steps;
    if (steps > 0) pace.set(addSteps(pace.get(), steps, clock.now()));
  });
  lifecycle.add({
    forget() {
      unsaved = [];
      track = NO_TRACK;
      stepsAhead = 0;
      pace.set(USUAL_PACE);
    },
  });

  return {
    pace,
    /** The state that the disk last refused, whose alarms must ring anyway. */
    refused,
    position,
    checkAlarms,
    save: () => inTurn(save),
    take(event: SourceEvent): Promise<void> {
      const circumstances = {
        at: event.at,
        timeZone: clock.timeZone(),
        gpsStepCm: gpsStepCm(),
        hasLocation: permissions.isGranted('location'),
      };
      unsaved.push({ event, circumstances });
      return inTurn(save);
    },
  };
}

export type OdometerService = ReturnType<typeof createOdometerService>;
