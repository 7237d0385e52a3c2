// How each sound in the catalog is made.

import { createRandom } from '@pawchime/shared/random/random';
import type { MusicId, SoundId } from '@pawchime/shared/sound/catalog';
import { LOUDNESS, master } from '../master';
import { perform } from '../score/perform';
import { meow } from '../synth/meow';
import { purrBreath } from '../synth/purr';
import type { Signal } from '../synth/signal';
import { CALLS } from './calls';
import {
  alarmChime,
  coin,
  fanfare,
  softTick,
  streetMew,
  thud,
} from './effects';
import { tapeLayer } from './tapes';
import { COTTAGE } from './tunes/cottage';
import { LOFT } from './tunes/loft';
import { SEASIDE } from './tunes/seaside';
import { TATAMI } from './tunes/tatami';

export const SCORES: Readonly<Record<MusicId, string>> = {
  tatami: TATAMI,
  cottage: COTTAGE,
  seaside: SEASIDE,
  loft: LOFT,
};

export const RECIPES: Readonly<Record<SoundId, () => Signal>> = {
  alarm_chime: () => master(alarmChime(), LOUDNESS.alarm),
  soft_tick: () => master(softTick(), LOUDNESS.quiet),
  street_mew: () => master(streetMew(), LOUDNESS.notice),
  meow_plain: () => master(meow(CALLS.plain), LOUDNESS.meow),
  meow_high: () => master(meow(CALLS.high), LOUDNESS.meow),
  meow_low: () => master(meow(CALLS.low), LOUDNESS.meow),
  meow_trill: () => master(meow(CALLS.trill), LOUDNESS.meow),
  purr: () => master(purrBreath(createRandom(1), 2.4, 26), LOUDNESS.quiet),
  coin: () => master(coin(), LOUDNESS.reward),
  thud: () => master(thud(), LOUDNESS.quiet),
  fanfare: () => master(fanfare(), LOUDNESS.reward),
  music_tatami: () => master(perform(SCORES.tatami), LOUDNESS.music),
  music_cottage: () => master(perform(SCORES.cottage), LOUDNESS.music),
  music_seaside: () => master(perform(SCORES.seaside), LOUDNESS.music),
  music_loft: () => master(perform(SCORES.loft), LOUDNESS.music),
  tape_rain_a: () => tapeLayer('rain', 0),
  tape_rain_b: () => tapeLayer('rain', 1),
  tape_waves_a: () => tapeLayer('waves', 0),
  tape_waves_b: () => tapeLayer('waves', 1),
  tape_fireplace_a: () => tapeLayer('fireplace', 0),
  tape_fireplace_b: () => tapeLayer('fireplace', 1),
  tape_purring_a: () => tapeLayer('purring', 0),
  tape_purring_b: () => tapeLayer('purring', 1),
  tape_fan_a: () => tapeLayer('fan', 0),
  tape_fan_b: () => tapeLayer('fan', 1),
};
