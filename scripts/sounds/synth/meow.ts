// A cat's voice: a gliding buzz, shaped by a mouth that opens and closes.

import { createRandom } from '@pawchime/shared/random/random';
import { curve, ease, hold, type Point } from './envelopes';
import { bandPass } from './filters';
import { RATE, TAU, record, type Signal } from './signal';
import { oscillator, wander, whiteNoise } from './sources';

const { sin, sqrt } = Math;

/** A cat's throat is half as long as ours, so its formants are twice as high. */
const MOUTH_SHAPES = {
  m: { formants: [600, 2400, 4400], levels: [0.4, 0.025, 0.006] },
  i: { formants: [950, 3500, 5200], levels: [0.65, 0.55, 0.2] },
  a: { formants: [1650, 2850, 4900], levels: [1.2, 0.8, 0.22] },
  o: { formants: [1200, 1950, 4400], levels: [0.9, 0.45, 0.05] },
  w: { formants: [750, 1400, 4100], levels: [0.5, 0.12, 0.008] },
} as const;

/** Positions run from 0 at the start of the call to 1 at its end. */
export interface Call {
  seconds: number;
  pitch: readonly Point[];
  mouth: readonly (readonly [at: number, keyof typeof MOUTH_SHAPES])[];
  /** The call is rolled, "mrrr", up to this position. */
  rolledUntil?: number;
  seed: number;
}

const ROLL_HERTZ = 27;
const HIGHEST_HERTZ = 0.42 * RATE;

function formantTracks(mouth: Call['mouth']) {
  return ([0, 1, 2] as const).map(index => ({
    hertz: curve(
      mouth.map(([at, shape]) => [at, MOUTH_SHAPES[shape].formants[index]])
    ),
    level: curve(
      mouth.map(([at, shape]) => [at, MOUTH_SHAPES[shape].levels[index]])
    ),
    width: 330 + 110 * index,
  }));
}

export function meow({
  seconds,
  pitch,
  mouth,
  rolledUntil = 0,
  seed,
}: Call): Signal {
  const random = createRandom(seed);
  // A perfectly steady voice sounds like a theremin.
  const waver = wander(random, 14, seconds);
  const jitter = wander(random, 170, seconds);
  const shimmer = wander(random, 90, seconds);
  const noise = whiteNoise(random);
  const breathTone = bandPass(3000, 1.2);
  const pitchAt = curve(pitch);
  const tracks = formantTracks(mouth);
  const folds = oscillator();

  return record(seconds, time => {
    const at = time / seconds;
    const rolling = ease((rolledUntil - at) / 0.15);
    const flap = rolling * (0.5 + 0.5 * sin(TAU * ROLL_HERTZ * time));
    const hertz =
      pitchAt(at) *
      (1 + 0.014 * waver(time) + 0.011 * jitter(time) - 0.07 * flap);
    const phase = folds(hertz);
    const formants = tracks.map(track => ({
      centre: track.hertz(at),
      level: track.level(at),
      width: track.width,
    }));

    let voice = 0;
    for (let harmonic = 1; harmonic * hertz < HIGHEST_HERTZ; harmonic++) {
      const overtone = harmonic * hertz;
      // The lowest harmonic also escapes through the nose.
      let gain = harmonic === 1 ? 0.15 : 0;
      for (const { centre, level, width } of formants) {
        const distance = (overtone - centre) / width;
        gain += level / (1 + distance * distance);
      }
      gain *= ease((HIGHEST_HERTZ - overtone) / 2000) / sqrt(harmonic);
      voice += gain * sin(harmonic * phase);
    }
    const breath = 0.16 * voice * breathTone(noise());
    const level =
      hold(at, 1, 0.1, 0.24) * (1 + 0.1 * shimmer(time)) * (1 - 0.8 * flap);
    return (voice + breath) * level;
  });
}
