// The app's colours and scales. Light and dark have one shape, and both come
// from the pixel palette.

import { PALETTE } from '@pawchime/shared/pixels/palette';
import type { Localized } from '@pawchime/shared/text/language';

const { ink, cream, wood, amber, rose, straw, teal, night } = PALETTE;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { s: 8, m: 12, l: 16, xl: 22 } as const;
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** PostScript names, which are also the font files' names. */
export const PIXEL_FONTS: Localized = {
  'zh-Hant': 'Fusion-Pixel-12px-Proportional-zh_hant-Regular',
  'zh-Hans': 'Fusion-Pixel-12px-Proportional-zh_hans-Regular',
  ja: 'Fusion-Pixel-12px-Proportional-ja-Regular',
  en: 'Fusion-Pixel-12px-Proportional-ja-Regular',
};

const LIGHT_COLORS = {
  background: cream[3],
  card: cream[4],
  inset: cream[2],
  border: cream[1],
  text: wood[0],
  muted: wood[1],
  link: amber[0],
  accent: amber[3],
  accentEdge: amber[1],
  onAccent: wood[0],
  progress: teal[1],
  progressTrack: teal[4],
  danger: rose[0],
  dangerSurface: rose[4],
  noticeSurface: straw[5],
  /** Speech bubbles and other paper that sits on pixel art. */
  paper: cream[4],
  onPaper: wood[0],
  scrim: `${ink[0]}b3`,
};

export type ThemeColor = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ThemeColor, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: night[0],
    card: night[1],
    inset: night[2],
    border: night[3],
    text: cream[4],
    muted: ink[5],
    link: amber[3],
    progress: teal[4],
    progressTrack: night[3],
    danger: rose[3],
    dangerSurface: wood[0],
    noticeSurface: teal[0],
  },
};
