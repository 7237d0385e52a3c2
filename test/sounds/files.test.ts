// The shipped files against the catalog, the recipes and their target levels.

import { readFileSync, readdirSync, statSync } from 'node:fs';
import { describe, expect, test } from '@jest/globals';
import {
  MEOW_IDS,
  MUSIC,
  MUSIC_IDS,
  SOUND_FILES,
  SOUND_IDS,
} from '@pawchime/shared/sound/catalog';
import {
  FULL_SCALE,
  SOUNDS_FOLDER,
  isWav,
  pathOf,
  readSound,
} from '../../scripts/sounds/files';
import { loudnessOf, meanOf, peakOf } from '../../scripts/sounds/levels';
import { PEAK_CEILING } from '../../scripts/sounds/master';
import { RECIPES } from '../../scripts/sounds/recipes/all';
import { highPass } from '../../scripts/sounds/synth/filters';
import {
  mixInto,
  secondsOf,
  transform,
} from '../../scripts/sounds/synth/signal';

const WAV_IDS = SOUND_IDS.filter(isWav);
const EFFECT_IDS = WAV_IDS.filter(id => !id.startsWith('tape_'));
const ONE_BIT_DECIBELS = 20 * Math.log10(1 / FULL_SCALE);

describe('the catalog', () => {
  test('lists exactly the shipped files', () => {
    const shipped = readdirSync(SOUNDS_FOLDER).filter(name =>
      /\.(wav|m4a)$/.test(name)
    );
    expect(shipped.sort()).toEqual(
      SOUND_IDS.map(id => SOUND_FILES[id].file).sort()
    );
  });

  test('has ids that are the files’ Android resource names', () => {
    for (const id of SOUND_IDS) {
      expect(id).toMatch(/^[a-z][a-z_]*$/);
      expect(SOUND_FILES[id].file.split('.')[0]).toBe(id);
    }
  });

  test('comes to under 9 MB', () => {
    const bytes = SOUND_IDS.reduce(
      (sum, id) => sum + statSync(pathOf(id)).size,
      0
    );
    expect(bytes).toBeLessThan(9_000_000);
  });

  test.each(MUSIC_IDS)('gives the length of the encoded %s tune', id => {
    const { sound } = MUSIC[id];
    const file = readFileSync(pathOf(sound));
    const movieHeader = file.indexOf('mvhd');
    const ticksPerSecond = file.readUInt32BE(movieHeader + 16);
    const ticks = file.readUInt32BE(movieHeader + 20);
    expect(ticks / ticksPerSecond).toBeCloseTo(SOUND_FILES[sound].seconds, 1);
  });
});

describe.each(WAV_IDS)('%s', id => {
  const shipped = readSound(id);

  test('has the listed length, headroom and no offset', () => {
    expect(secondsOf(shipped)).toBeCloseTo(SOUND_FILES[id].seconds, 3);
    expect(peakOf(shipped)).toBeLessThan(PEAK_CEILING);
    expect(Math.abs(meanOf(shipped.samples))).toBeLessThan(0.0001);
  });

  test('is what its recipe renders, to the last bit', () => {
    const difference = RECIPES[id]();
    expect(difference.rate).toBe(shipped.rate);
    expect(difference.samples.length).toBe(shipped.samples.length);
    mixInto(difference, shipped, 0, -1);
    expect(peakOf(difference)).toBeLessThan(ONE_BIT_DECIBELS);
  });
});

describe('effects', () => {
  test.each(EFFECT_IDS)('%s starts and ends without a click', id => {
    const { samples } = readSound(id);
    expect(samples[0]).toBeCloseTo(0, 3);
    expect(samples.at(-1)).toBeCloseTo(0, 3);
  });

  test('the meows are equally loud', () => {
    const levels = MEOW_IDS.map(id => loudnessOf(readSound(id)));
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.5);
  });

  test('the alarm stays loud on a speaker with no bass', () => {
    const fromSpeaker = transform(readSound('alarm_chime'), highPass(700));
    expect(loudnessOf(fromSpeaker)).toBeGreaterThan(-14);
  });

  test('the tick is far quieter than the alarm', () => {
    expect(loudnessOf(readSound('soft_tick'))).toBeLessThan(
      loudnessOf(readSound('alarm_chime')) - 10
    );
  });
});
