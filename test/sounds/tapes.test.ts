// The shipped tapes: their seams, and how their two layers play together.

import { describe, expect, test } from '@jest/globals';
import { TAPES, TAPE_IDS } from '@pawchime/shared/sound/catalog';
import { readSound } from '../../scripts/sounds/files';
import { loudnessOf, peakOf } from '../../scripts/sounds/levels';
import { LOUDNESS, PEAK_CEILING } from '../../scripts/sounds/master';
import { seamOf } from '../../scripts/sounds/seam';
import { ease } from '../../scripts/sounds/synth/envelopes';
import {
  TAU,
  record,
  secondsOf,
  transform,
} from '../../scripts/sounds/synth/signal';

/** In plain noise, about one change in ten is over twice the mean. */
const ORDINARY_CHANGE = 2;

describe.each(TAPE_IDS)('the %s tape', id => {
  const layers = TAPES[id].layers.map(readSound);

  test('has layers of unequal length, so their gaps fall apart', () => {
    expect(new Set(layers.map(secondsOf)).size).toBe(2);
  });

  test('changes no more across its seams than elsewhere', () => {
    for (const { step, level } of layers.map(seamOf)) {
      expect(step).toBeLessThan(1);
      expect(level).toBeLessThan(ORDINARY_CHANGE);
    }
  });

  test('starts and ends near zero, so a player’s gap does not click', () => {
    for (const { samples } of layers) {
      expect(samples[0]).toBeCloseTo(0, 2);
      expect(samples.at(-1)).toBeCloseTo(0, 2);
    }
  });

  test('is as loud as the other tapes', () => {
    for (const layer of layers) {
      expect(loudnessOf(layer)).toBeCloseTo(LOUDNESS.tapeLayer, 1);
    }
  });

  test('does not clip even when both layers peak together', () => {
    const sum = layers.reduce(
      (total, layer) => total + 10 ** (peakOf(layer) / 20),
      0
    );
    expect(20 * Math.log10(sum)).toBeLessThan(PEAK_CEILING);
  });
});

describe('the seam measure', () => {
  test('finds a hum cut off mid-cycle', () => {
    const hum = record(1, time => Math.sin(TAU * 100.25 * time));
    expect(seamOf(hum).step).toBeGreaterThan(10);
  });

  test('finds a loop that fades in', () => {
    const faded = transform(
      readSound('tape_fan_a'),
      (sample, time) => sample * ease(time / 0.05)
    );
    expect(seamOf(faded).level).toBeGreaterThan(ORDINARY_CHANGE);
  });
});
