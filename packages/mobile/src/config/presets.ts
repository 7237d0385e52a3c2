// The targets that people usually want, in steps or metres.

import type { AlarmType } from '@pawchime/shared/alarms/alarm';
import { METERS_IN, type Units } from '@pawchime/shared/walking/units';

const STEP_PRESETS = [500, 1000, 2000, 3000, 5000, 10_000];
const DISTANCE_PRESETS = [0.5, 1, 1.5, 2, 3, 5];

export function presetTargets(type: AlarmType, units: Units): number[] {
  return type === 'steps'
    ? STEP_PRESETS
    : DISTANCE_PRESETS.map(length => Math.round(length * METERS_IN[units]));
}

export function usualTarget(type: AlarmType, units: Units): number {
  return type === 'steps' ? 2000 : Math.round(METERS_IN[units]);
}
