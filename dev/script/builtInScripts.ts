// Invented walks for the bench, each about ten minutes long.

import type { ScriptLine } from './walkScript';

const READINGS = 120;
const STEPS_PER_READING = 10;
const MS_PER_READING = 5000;
const METERS_PER_DEGREE = 111_320;

function walk(
  linesAt: (t: number, steps: number) => ScriptLine[]
): ScriptLine[] {
  const readings = Array.from({ length: READINGS + 1 }, (_, index) =>
    linesAt(index * MS_PER_READING, index * STEPS_PER_READING)
  );
  return [
    { t: 0, event: 'startWalk' },
    ...readings.flat(),
    { t: READINGS * MS_PER_READING, event: 'endWalk' },
  ];
}

export const BUILT_IN_SCRIPTS: Record<string, () => ScriptLine[]> = {
  'Riverside, with GPS': () =>
    walk((t, count) => [
      { t, event: 'steps', count, boot: 1 },
      {
        t,
        event: 'fix',
        at: t,
        lat: 25 + (count * 0.78) / METERS_PER_DEGREE,
        lon: -30,
        accuracy: 5,
      },
    ]),
  'Reboot halfway': () =>
    walk((t, steps) => [
      {
        t,
        event: 'steps',
        count: steps > 600 ? steps - 600 : steps,
        boot: steps > 600 ? 2 : 1,
      },
    ]),
  'Readings in lumps': () =>
    walk((t, count) =>
      count % 300 === 0 ? [{ t, event: 'steps', count, boot: 1 }] : []
    ),
};
