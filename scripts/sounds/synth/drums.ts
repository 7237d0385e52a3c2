// Soft percussion.

import type { Random } from '@pawchime/shared/random/random';
import { strike } from './envelopes';
import { bandPass } from './filters';
import { record, type Signal, type Source } from './signal';
import { oscillator, whiteNoise } from './sources';

const HIT_SECONDS = 0.6;

function noiseHit(hertz: number, q: number, attack: number, decay: number) {
  return (random: Random): Source => {
    const noise = whiteNoise(random);
    const tone = bandPass(hertz, q);
    return time => tone(noise() * strike(time, attack, decay));
  };
}

const DRUMS = {
  kick: (): Source => {
    const skin = oscillator();
    return time =>
      Math.sin(skin(55 + 70 * Math.exp(-time / 0.03))) *
      strike(time, 0.004, 0.07);
  },
  brush: noiseHit(2000, 0.8, 0.008, 0.07),
  shaker: noiseHit(5500, 2.5, 0.018, 0.022),
  rim: noiseHit(1500, 4, 0.001, 0.014),
};

export type DrumId = keyof typeof DRUMS;

export function isDrum(name: string): name is DrumId {
  return Object.hasOwn(DRUMS, name);
}

export function playDrum(id: DrumId, random: Random): Signal {
  return record(HIT_SECONDS, DRUMS[id](random));
}
