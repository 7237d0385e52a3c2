// Every sound the app ships, and the titles of the tunes and tapes.
// scripts/sounds makes the files.

import type { Localized } from '../text/language';

/** An id is its file's name, and so its resource name in Android's res/raw. */
export const SOUND_FILES = {
  alarm_chime: { file: 'alarm_chime.wav', seconds: 5.6 },
  soft_tick: { file: 'soft_tick.wav', seconds: 0.3 },
  street_mew: { file: 'street_mew.wav', seconds: 0.8 },
  meow_plain: { file: 'meow_plain.wav', seconds: 0.8 },
  meow_high: { file: 'meow_high.wav', seconds: 0.55 },
  meow_low: { file: 'meow_low.wav', seconds: 1.05 },
  meow_trill: { file: 'meow_trill.wav', seconds: 0.7 },
  purr: { file: 'purr.wav', seconds: 2.4 },
  coin: { file: 'coin.wav', seconds: 0.6 },
  thud: { file: 'thud.wav', seconds: 0.45 },
  fanfare: { file: 'fanfare.wav', seconds: 2.4 },
  music_tatami: { file: 'music_tatami.m4a', seconds: 66 },
  music_cottage: { file: 'music_cottage.m4a', seconds: 61.2 },
  music_seaside: { file: 'music_seaside.m4a', seconds: 63.75 },
  music_loft: { file: 'music_loft.m4a', seconds: 67.5 },
  tape_rain_a: { file: 'tape_rain_a.wav', seconds: 13 },
  tape_rain_b: { file: 'tape_rain_b.wav', seconds: 17 },
  tape_waves_a: { file: 'tape_waves_a.wav', seconds: 19 },
  tape_waves_b: { file: 'tape_waves_b.wav', seconds: 23 },
  tape_fireplace_a: { file: 'tape_fireplace_a.wav', seconds: 13 },
  tape_fireplace_b: { file: 'tape_fireplace_b.wav', seconds: 19 },
  tape_purring_a: { file: 'tape_purring_a.wav', seconds: 17 },
  tape_purring_b: { file: 'tape_purring_b.wav', seconds: 23 },
  tape_fan_a: { file: 'tape_fan_a.wav', seconds: 17 },
  tape_fan_b: { file: 'tape_fan_b.wav', seconds: 23 },
} as const;

export type SoundId = keyof typeof SOUND_FILES;

export const SOUND_IDS = Object.keys(SOUND_FILES) as readonly SoundId[];

export const MEOW_IDS = [
  'meow_plain',
  'meow_high',
  'meow_low',
  'meow_trill',
] as const satisfies readonly SoundId[];

export const MUSIC_IDS = ['tatami', 'cottage', 'seaside', 'loft'] as const;

export type MusicId = (typeof MUSIC_IDS)[number];

interface Tune {
  readonly sound: SoundId;
  readonly title: Localized;
}

export const MUSIC: Readonly<Record<MusicId, Tune>> = {
  tatami: {
    sound: 'music_tatami',
    title: {
      'zh-Hant': '簷下曬太陽',
      'zh-Hans': '檐下晒太阳',
      en: 'Sun on the Veranda',
      ja: '縁側でひなたぼっこ',
    },
  },
  cottage: {
    sound: 'music_cottage',
    title: {
      'zh-Hant': '毛線球圓舞曲',
      'zh-Hans': '毛线团圆舞曲',
      en: 'Yarn Ball Waltz',
      ja: '毛糸玉のワルツ',
    },
  },
  seaside: {
    sound: 'music_seaside',
    title: {
      'zh-Hant': '沙灘上的小腳印',
      'zh-Hans': '沙滩上的小脚印',
      en: 'Sandy Paws Bossa',
      ja: '潮風のボサノバ',
    },
  },
  loft: {
    sound: 'music_loft',
    title: {
      'zh-Hant': '頂樓夜貓子',
      'zh-Hans': '天台夜猫子',
      en: 'Rooftops After Dark',
      ja: '屋根の上の夜ふかし',
    },
  },
};

export const TAPE_IDS = [
  'rain',
  'waves',
  'fireplace',
  'purring',
  'fan',
] as const;

export type TapeId = (typeof TAPE_IDS)[number];

interface Tape {
  /**
   * Two loops of unequal length, played together. Android's player pauses at
   * the end of each loop, and the other layer covers that gap.
   */
  readonly layers: readonly [SoundId, SoundId];
  readonly title: Localized;
}

export const TAPES: Readonly<Record<TapeId, Tape>> = {
  rain: {
    layers: ['tape_rain_a', 'tape_rain_b'],
    title: {
      'zh-Hant': '窗外的雨',
      'zh-Hans': '窗外的雨',
      en: 'Rain on the Window',
      ja: '窓辺の雨音',
    },
  },
  waves: {
    layers: ['tape_waves_a', 'tape_waves_b'],
    title: {
      'zh-Hant': '海浪輕拍',
      'zh-Hans': '海浪轻拍',
      en: 'Gentle Waves',
      ja: '寄せては返す波',
    },
  },
  fireplace: {
    layers: ['tape_fireplace_a', 'tape_fireplace_b'],
    title: {
      'zh-Hant': '壁爐柴火',
      'zh-Hans': '壁炉柴火',
      en: 'Crackling Fire',
      ja: '暖炉のそばで',
    },
  },
  purring: {
    layers: ['tape_purring_a', 'tape_purring_b'],
    title: {
      'zh-Hant': '貓咪呼嚕嚕',
      'zh-Hans': '猫咪呼噜声',
      en: 'Purring Cats',
      ja: '猫のゴロゴロ',
    },
  },
  fan: {
    layers: ['tape_fan_a', 'tape_fan_b'],
    title: {
      'zh-Hant': '夏夜電風扇',
      'zh-Hans': '夏夜电风扇',
      en: 'Bedside Fan',
      ja: '夏の夜の扇風機',
    },
  },
};
