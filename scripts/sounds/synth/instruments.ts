// Instruments, each a set of sine overtones that fade at their own speeds.

import { ease, hold } from './envelopes';
import { RATE, TAU, record, type Signal } from './signal';

const { exp, sin } = Math;

type Overtone = readonly [ratio: number, level: number, decay: number];

interface Instrument {
  overtones: readonly Overtone[];
  attack: number;
  /** How long a note rings after its written length. */
  release: number;
  /** Depth as a fraction of the pitch. It sets in late, on long notes only. */
  vibrato?: number;
  tremolo?: number;
}

/** A string plucked nearer its end (a small `position`) sounds brighter. */
function pluckedString(
  count: number,
  position: number,
  dullness: number,
  decay: number
): Overtone[] {
  return Array.from({ length: count }, (_, index) => {
    const harmonic = index + 1;
    const level = sin(Math.PI * harmonic * position) / harmonic ** dullness;
    return [harmonic, level, decay / harmonic ** 0.8];
  });
}

const INSTRUMENTS = {
  bell: {
    overtones: [
      [1, 1, 0.5],
      [1.003, 0.25, 0.6],
      [2, 0.5, 0.3],
      [3.01, 0.2, 0.16],
      [4.2, 0.1, 0.06],
    ],
    attack: 0.003,
    release: 0.6,
  },
  woodblock: {
    overtones: [
      [1, 1, 0.03],
      [2.4, 0.25, 0.012],
      [3.9, 0.08, 0.006],
    ],
    attack: 0.002,
    release: 0.1,
  },
  chip: {
    overtones: [
      [1, 1, 0.9],
      [2, 0.2, 0.6],
      [3, 0.3, 0.5],
      [5, 0.12, 0.3],
      [7, 0.05, 0.2],
    ],
    attack: 0.006,
    release: 0.07,
    vibrato: 0.006,
  },
  koto: {
    overtones: pluckedString(10, 0.14, 1.5, 0.9),
    attack: 0.004,
    release: 0.7,
    vibrato: 0.004,
  },
  harp: {
    overtones: pluckedString(6, 0.3, 1.7, 1.2),
    attack: 0.006,
    release: 0.45,
  },
  guitar: {
    overtones: pluckedString(7, 0.22, 1.7, 0.7),
    attack: 0.005,
    release: 0.09,
  },
  // Its overtones carry the line on phone speakers, which lose the lowest one.
  upright: {
    overtones: pluckedString(6, 0.18, 1.6, 0.9),
    attack: 0.012,
    release: 0.09,
  },
  musicbox: {
    overtones: [
      [1, 1, 0.7],
      [2, 0.12, 0.35],
      [3, 0.04, 0.2],
      [6.27, 0.07, 0.05],
    ],
    attack: 0.003,
    release: 0.6,
  },
  flute: {
    overtones: [
      [1, 1, 3],
      [2, 0.28, 2],
      [3, 0.12, 1],
      [4, 0.03, 0.4],
    ],
    attack: 0.045,
    release: 0.08,
    vibrato: 0.005,
    tremolo: 0.07,
  },
  keys: {
    overtones: [
      [1, 1, 1.9],
      [2, 0.35, 0.9],
      [3, 0.12, 0.45],
      [4, 0.05, 0.25],
      [7, 0.02, 0.06],
    ],
    attack: 0.008,
    release: 0.2,
    vibrato: 0.0012,
    tremolo: 0.12,
  },
  vibes: {
    overtones: [
      [1, 1, 1.4],
      [2, 0.06, 0.6],
      [4, 0.14, 0.22],
    ],
    attack: 0.006,
    release: 0.3,
    tremolo: 0.2,
  },
} as const satisfies Record<string, Instrument>;

export type InstrumentId = keyof typeof INSTRUMENTS;

export function isInstrument(name: string): name is InstrumentId {
  return Object.hasOwn(INSTRUMENTS, name);
}

const WOBBLE_RADIANS_PER_SECOND = TAU * 4.8;
/** Anything near half the sample rate would fold back as a false note. */
const HIGHEST_HERTZ = 0.45 * RATE;

export function playNote(
  id: InstrumentId,
  hertz: number,
  seconds: number
): Signal {
  const {
    overtones,
    attack,
    release,
    vibrato = 0,
    tremolo = 0,
  }: Instrument = INSTRUMENTS[id];
  const audible = overtones
    .filter(([ratio]) => ratio * hertz < HIGHEST_HERTZ)
    .map(([ratio, level, decay]) => ({ ratio, level, decay }));
  const strength = Math.hypot(...audible.map(({ level }) => level));
  const length = seconds + release;
  return record(length, time => {
    const wobble = sin(WOBBLE_RADIANS_PER_SECOND * time) * ease(time / 0.6);
    const phase =
      TAU * hertz * (time + (vibrato * wobble) / WOBBLE_RADIANS_PER_SECOND);
    let sum = 0;
    for (const { ratio, level, decay } of audible) {
      sum += level * exp(-time / decay) * sin(ratio * phase);
    }
    const envelope = hold(time, length, attack, release);
    return (sum / strength) * envelope * (1 + tremolo * wobble);
  });
}
