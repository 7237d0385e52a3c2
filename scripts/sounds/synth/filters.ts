// Filters that take one sample at a time, and a small room's echo.

import { RATE, TAU, transform, type Signal } from './signal';

export type Filter = (sample: number) => number;

interface Blend {
  low: number;
  band: number;
  high: number;
}

/** Splits the input into three bands round `hertz` and blends them again. */
function stateVariable(
  hertz: number,
  q: number,
  blend: Blend,
  rate: number
): Filter {
  const step = Math.tan((Math.PI * hertz) / rate);
  const scale = 1 / (1 + step * (step + 1 / q));
  const memory = { band: 0, low: 0 };
  return sample => {
    const band = scale * (memory.band + step * (sample - memory.low));
    const low = memory.low + step * band;
    const high = sample - band / q - low;
    memory.band = 2 * band - memory.band;
    memory.low = 2 * low - memory.low;
    return blend.low * low + (blend.band * band) / q + blend.high * high;
  };
}

export function lowPass(hertz: number, rate = RATE): Filter {
  return stateVariable(hertz, Math.SQRT1_2, { low: 1, band: 0, high: 0 }, rate);
}

export function highPass(hertz: number, rate = RATE, q = Math.SQRT1_2): Filter {
  return stateVariable(hertz, q, { low: 0, band: 0, high: 1 }, rate);
}

export function bandPass(hertz: number, q: number, rate = RATE): Filter {
  return stateVariable(hertz, q, { low: 0, band: 1, high: 0 }, rate);
}

export function highShelf(hertz: number, gain: number, rate = RATE): Filter {
  const blend = { low: 1, band: Math.sqrt(gain), high: gain };
  return stateVariable(hertz, Math.SQRT1_2, blend, rate);
}

export function inSeries(first: Filter, second: Filter): Filter {
  return sample => second(first(sample));
}

/** No delay is a multiple of another, so the room has no note of its own. */
const WALL_DELAYS = [0.0431, 0.0593, 0.0719, 0.0887, 0.1093, 0.1373];
const ECHO_SECONDS = 1.2;
const ECHO_BRIGHTNESS_HERTZ = 2800;

function wall(delay: number, rate: number): Filter {
  const line = new Float64Array(Math.round(delay * rate));
  const feedback = 0.001 ** (delay / ECHO_SECONDS);
  const dulling = 1 - Math.exp((-TAU * ECHO_BRIGHTNESS_HERTZ) / rate);
  let position = 0;
  let returned = 0;
  return sample => {
    returned += dulling * ((line[position] ?? 0) - returned);
    line[position] = sample - feedback * returned;
    position = (position + 1) % line.length;
    return returned;
  };
}

export function withEcho(signal: Signal, amount: number): Signal {
  const walls = WALL_DELAYS.map(delay => wall(delay, signal.rate));
  return transform(signal, sample => {
    let echoes = 0;
    for (const reflect of walls) echoes += reflect(sample);
    return sample + (amount * echoes) / walls.length;
  });
}
