// Notification sounds and the room's short effects.

import { createRandom } from '@pawchime/shared/random/random';
import { perform } from '../score/perform';
import { strike } from '../synth/envelopes';
import { bandPass, inSeries, lowPass } from '../synth/filters';
import { meow } from '../synth/meow';
import {
  mixInto,
  record,
  silence,
  transform,
  type Signal,
} from '../synth/signal';
import { oscillator, whiteNoise } from '../synth/sources';
import { CALLS } from './calls';

// Pitched at 1 to 3 kHz, where a phone's speaker and the ear both do best.
const CHIME = `
tempo 150
beats 7
voice melody bell 1
[A]
melody | C6:.5 E6:.5 G6:.5 A6 G6:.5 E6:.5 G6:1.5 - D6:.5 E6:.5 |
melody | G6:.5 A6:.5 C7 -:2.5 G6:.5 C7:.5 -:1.5 |
`;
const CHIME_MEOW_AT = 3.75;

export function alarmChime(): Signal {
  const track = perform(CHIME);
  mixInto(track, meow({ ...CALLS.plain, seconds: 0.9 }), CHIME_MEOW_AT, 1.2);
  return track;
}

export function softTick(): Signal {
  return perform(`
    tempo 200
    beats 1
    voice melody woodblock 1
    [A]
    melody | G5:.3 C6:.2 -:.5 |
  `);
}

export function streetMew(): Signal {
  const track = silence(0.8);
  mixInto(track, meow(CALLS.greeting), 0, 0.75);
  mixInto(track, meow(CALLS.question), 0.33);
  return track;
}

export function coin(): Signal {
  const ring = perform(`
    tempo 200
    beats 2
    voice melody bell 1
    [A]
    melody | G6:.18 C7:.18 E7:.64 - |
  `);
  return transform(ring, (sample, time) => sample * strike(time, 0.001, 0.2));
}

export function thud(): Signal {
  const noise = whiteNoise(createRandom(1));
  const body = oscillator();
  // The knock is the part that a phone's speaker can play.
  const knock = inSeries(bandPass(430, 2), lowPass(1200));
  const landing = record(
    0.3,
    time =>
      Math.sin(body(110 + 130 * Math.exp(-time / 0.02))) *
        strike(time, 0.003, 0.035) +
      5 * knock(noise() * strike(time, 0.002, 0.02))
  );
  const track = silence(0.45);
  mixInto(track, landing);
  mixInto(track, landing, 0.15, 0.35);
  mixInto(track, landing, 0.24, 0.12);
  return track;
}

export function fanfare(): Signal {
  return perform(`
    tempo 200
    beats 2
    echo 0.5
    voice melody chip 1
    voice harmony chip 0.3 E4
    voice bass upright 0.6 C3
    voice sparkle bell 0.3 C6
    form A end
    [A]
    chords  | F               | G               |
    melody  | A5:.5 F5:.5 A5  | B5:.5 G5:.5 D6  |
    harmony | 1+3+5:.5 -:.5 1+3+5:.5 -:.5 |
    bass    | 1 1 |
    [end]
    chords  | C                        | C   |
    melody  | C6:2                     | -:2 |
    harmony | 1+3+5:2                  | -:2 |
    bass    | 1:2                      | -:2 |
    sparkle | -:.5 3:.5 5:.5 1':.5     | -:2 |
  `);
}
