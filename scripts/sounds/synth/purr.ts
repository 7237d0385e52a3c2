// One breath of purring: soft throat pulses, about 25 a second, out and in.

import type { Random } from '@pawchime/shared/random/random';
import { hold, strike } from './envelopes';
import { bandPass, inSeries, lowPass } from './filters';
import { RATE, TAU, record, type Signal } from './signal';
import { between, oscillator, wander, whiteNoise } from './sources';

export function purrBreath(
  random: Random,
  seconds: number,
  pulseHertz: number,
  rate = RATE
): Signal {
  const turn = between(random, 0.54, 0.6);
  const unevenness = wander(random, 12, seconds);
  const noise = whiteNoise(random);
  const larynx = oscillator(rate);
  const chest = bandPass(130, 1.6, rate);
  // Phone speakers cannot play the chest, so throat and nose carry the rhythm.
  const throat = inSeries(bandPass(380, 1.4, rate), lowPass(1200, rate));
  const nose = inSeries(bandPass(900, 1.5, rate), lowPass(1800, rate));

  return record(
    seconds,
    time => {
      const at = time / seconds;
      const out = hold(at, turn, 0.1, 0.2);
      const inward = 0.7 * hold(at - turn, 1 - turn, 0.09, 0.16);
      const hertz =
        pulseHertz * (at < turn ? 1 : 0.9) * (1 + 0.04 * unevenness(time));
      const sincePulse = larynx(hertz) / (TAU * hertz);
      const pulse = strike(sincePulse, 0.003, 0.009) * (out + inward);
      const air = pulse * noise();
      return (
        0.6 * chest(pulse) +
        throat(air + 0.6 * pulse) +
        (0.2 + 0.6 * inward) * nose(air)
      );
    },
    rate
  );
}
