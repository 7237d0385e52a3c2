// The colours of the watch apps, on the black that a watch's screen wants.

import { PALETTE } from '../pixels/palette';

const { amber, cream, ink, night, rose, teal, wood } = PALETTE;

export const WATCH_COLORS = {
  text: cream[4],
  muted: ink[5],
  surface: night[1],
  accent: amber[3],
  onAccent: wood[0],
};

const rgb = (hex: string) => parseInt(hex.slice(1), 16);

/** An alarm fills by quarters, and a friendship by fifths. */
export const RINGS = {
  alarm: { segments: 4, color: rgb(teal[3]) },
  friendship: { segments: 5, color: rgb(rose[2]) },
  gold: { segments: 1, color: rgb(amber[3]), percent: 100 },
  plain: { segments: 1, color: rgb(night[3]), percent: 100 },
};
