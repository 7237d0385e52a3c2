// Builds sound on a circle: filters, swells and events all run on from the
// end into the start, so a loop needs no crossfade and has no seam.

import { createRandom, type Random } from '@pawchime/shared/random/random';
import { highPass, inSeries, lowPass, type Filter } from './filters';
import {
  mixInto,
  record,
  secondsOf,
  silence,
  transform,
  type Signal,
  type Source,
} from './signal';
import { whiteNoise } from './sources';

export interface Loop extends Signal {
  readonly seconds: number;
  readonly random: Random;
}

const SETTLING_SECONDS = 0.4;

export function emptyLoop(seconds: number, rate: number, seed: number): Loop {
  return { ...silence(seconds, rate), seconds, random: createRandom(seed) };
}

/** The filter hears the end first, as it would on a second time round. */
export function filterRound(signal: Signal, filter: Filter): Signal {
  const end = signal.samples.subarray(
    -Math.round(SETTLING_SECONDS * signal.rate)
  );
  for (const sample of end) filter(sample);
  return transform(signal, filter);
}

/** `level` must end where it began. */
export function addNoise(
  loop: Loop,
  [lowHertz, highHertz]: readonly [number, number],
  level: Source
): void {
  const { seconds, rate, random } = loop;
  const band = inSeries(highPass(lowHertz, rate), lowPass(highHertz, rate));
  const noise = filterRound(record(seconds, whiteNoise(random), rate), band);
  // Equal levels give about equal power, whatever the band's width.
  const gain = Math.sqrt(rate / 2 / (highHertz - lowHertz));
  mixInto(
    loop,
    transform(noise, (sample, time) => sample * level(time)),
    0,
    gain
  );
}

/** What runs past the end of the loop comes back in at its start. */
export function addEvent(
  loop: Loop,
  event: Signal,
  at: number,
  gain: number
): void {
  const start = at % loop.seconds;
  const fitting = loop.samples.length - Math.round(start * loop.rate);
  mixInto(loop, event, start, gain);
  mixInto(
    loop,
    { ...event, samples: event.samples.subarray(fitting) },
    0,
    gain
  );
}

export function randomTimes(
  { seconds, random }: Loop,
  perSecond: number
): number[] {
  return Array.from(
    { length: Math.round(seconds * perSecond) },
    () => random() * seconds
  );
}

/** Turns the loop to start near zero, so that a player's gap does not click. */
export function startedAtZero(loop: Signal): Signal {
  const { samples, rate } = loop;
  const edge = (index: number) =>
    Math.abs(samples[index - 1] ?? 0) + Math.abs(samples[index] ?? 0);
  let start = 1;
  for (let index = 2; index < rate / 20; index++) {
    if (edge(index) < edge(start)) start = index;
  }
  const turned = silence(secondsOf(loop), rate);
  turned.samples.set(samples.subarray(start));
  turned.samples.set(samples.subarray(0, start), samples.length - start);
  return turned;
}
