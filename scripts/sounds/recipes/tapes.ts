// The white-noise tapes. A tape's two layers share a recipe, not a seed.

import {
  SOUND_FILES,
  TAPES,
  TAPE_IDS,
  type TapeId,
} from '@pawchime/shared/sound/catalog';
import { atLoudness } from '../levels';
import { LOUDNESS } from '../master';
import { curve, strike, type Point } from '../synth/envelopes';
import { bandPass, highPass } from '../synth/filters';
import {
  addEvent,
  addNoise,
  emptyLoop,
  filterRound,
  randomTimes,
  startedAtZero,
  type Loop,
} from '../synth/loop';
import { purrBreath } from '../synth/purr';
import { RATE, TAU, mixInto, record, type Signal } from '../synth/signal';
import { between, wander, whiteNoise } from '../synth/sources';

const { sin } = Math;

type Layer = 0 | 1;

/** A burst of noise round one pitch: a raindrop landing, or wood splitting. */
function tap({ random, rate }: Loop, hertz: number, decay: number): Signal {
  const noise = whiteNoise(random);
  const tone = bandPass(hertz, 1.6, rate);
  return record(
    decay * 8,
    time => tone(noise() * strike(time, 0.0003, decay)),
    rate
  );
}

/** A drip into a puddle traps a bubble, whose pitch rises as it fades. */
function drip({ rate }: Loop, hertz: number): Signal {
  return record(
    0.08,
    time =>
      sin(TAU * hertz * time * (1 + 7 * time)) * strike(time, 0.001, 0.01),
    rate
  );
}

function rain(loop: Loop): void {
  const { random, seconds } = loop;
  const gust = wander(random, 0.5, seconds);
  addNoise(loop, [120, 600], () => 0.5);
  addNoise(loop, [500, 2200], time => 0.75 + 0.07 * gust(time));
  addNoise(loop, [2000, 6500], time => 0.45 + 0.07 * gust(time));
  for (const at of randomTimes(loop, 140)) {
    const drop = tap(
      loop,
      between(random, 900, 5200),
      between(random, 0.001, 0.004)
    );
    addEvent(loop, drop, at, 8 * random() ** 3);
  }
  for (const at of randomTimes(loop, 3)) {
    addEvent(
      loop,
      drip(loop, between(random, 800, 2400)),
      at,
      between(random, 0.3, 1.2)
    );
  }
}

/** Where each wave starts, breaks and has drained, as a share of the loop. */
const WAVES = [
  { from: 0, breaks: 0.15, to: 0.53, height: 1 },
  { from: 0.53, breaks: 0.68, to: 1, height: 0.8 },
];

function waves(loop: Loop, layer: Layer): void {
  const { random, seconds } = loop;
  const swell = (calm: number, lateBy: number) =>
    curve(
      WAVES.flatMap(({ from, breaks, to, height }): Point[] => {
        const crest = (breaks + 0.05 * layer) * seconds + lateBy;
        return [
          [from * seconds + lateBy, calm],
          [crest, height],
          [to * seconds, calm],
        ];
      })
    );
  // The rumble comes first, then the crash, then the hiss of foam.
  const [rumble, crash, foam] = [
    swell(0.4, 0),
    swell(0.18, 0.6),
    swell(0.08, 1.5),
  ];
  const churn = wander(random, 5, seconds);
  const fizz = wander(random, 45, seconds);
  addNoise(loop, [60, 350], rumble);
  addNoise(loop, [300, 1400], time => crash(time) * (0.9 + 0.12 * churn(time)));
  addNoise(loop, [1400, 4800], time => foam(time) * (0.42 + 0.09 * fizz(time)));
}

function fireplace(loop: Loop): void {
  const { random, seconds } = loop;
  const flicker = wander(random, 7, seconds);
  const sap = wander(random, 1.3, seconds);
  addNoise(loop, [50, 220], time => 1 + 0.25 * flicker(time));
  addNoise(loop, [200, 700], time => 0.45 + 0.15 * flicker(time));
  addNoise(loop, [1800, 6000], time => 0.07 + 0.04 * sap(time));
  for (const at of randomTimes(loop, 6)) {
    // Wood cracks in short runs.
    const hertz = between(random, 1400, 5200);
    for (let left = Math.ceil(random() * 5); left > 0; left--) {
      const crack = tap(loop, hertz, between(random, 0.0005, 0.002));
      addEvent(loop, crack, at + random() * 0.12, 1 + 10 * random() ** 3);
    }
  }
  for (const at of randomTimes(loop, 0.8)) {
    addEvent(
      loop,
      tap(loop, between(random, 600, 1500), 0.006),
      at,
      between(random, 5, 11)
    );
  }
}

const BREATH_SECONDS = 2.5;

/** Each layer is its own cat. */
function purring(loop: Loop, layer: Layer): void {
  const { random, seconds, rate } = loop;
  const breaths = Math.round(seconds / BREATH_SECONDS);
  const spacing = seconds / breaths;
  for (let index = 0; index < breaths; index++) {
    const pulseHertz =
      (layer === 0 ? 26.5 : 23.5) * between(random, 0.98, 1.02);
    const breath = purrBreath(
      random,
      spacing * between(random, 1.04, 1.1),
      pulseHertz,
      rate
    );
    addEvent(loop, breath, index * spacing, between(random, 0.85, 1));
  }
  addNoise(loop, [80, 500], () => 0.012);
}

function fan(loop: Loop, layer: Layer): void {
  const { random, seconds, rate } = loop;
  // Whole numbers of hertz fit the loop exactly. The layers hum a fifth apart,
  // since one shared pitch would cancel itself as the players drift.
  const humHertz = layer === 0 ? 120 : 180;
  const bladeHertz = humHertz / 6;
  const draught = wander(random, 0.4, seconds);
  addNoise(loop, [60, 320], () => 1);
  addNoise(loop, [280, 950], time => 0.85 + 0.1 * sin(TAU * bladeHertz * time));
  addNoise(loop, [900, 2800], time => 0.33 + 0.02 * draught(time));
  mixInto(
    loop,
    record(seconds, time => 0.2 * sin(TAU * humHertz * time), rate)
  );
}

/** Duller sounds take lower sample rates, which keeps the app small. */
const TAPE_RECIPES = {
  rain: { fill: rain, rate: RATE },
  waves: { fill: waves, rate: 16_000 },
  fireplace: { fill: fireplace, rate: RATE },
  purring: { fill: purring, rate: 8000 },
  fan: { fill: fan, rate: 11_025 },
};

export function tapeLayer(tape: TapeId, layer: Layer): Signal {
  const { fill, rate } = TAPE_RECIPES[tape];
  const { seconds } = SOUND_FILES[TAPES[tape].layers[layer]];
  const loop = emptyLoop(seconds, rate, 2 * TAPE_IDS.indexOf(tape) + layer);
  fill(loop, layer);
  const centred = filterRound(loop, highPass(30, rate));
  return atLoudness(startedAtZero(centred), LOUDNESS.tapeLayer);
}
