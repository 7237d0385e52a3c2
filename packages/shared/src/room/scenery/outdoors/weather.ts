// What moves outside the window: petals, leaves, snow, birds or starlight.

import { PALETTE } from '../../../pixels/palette';
import type { Ambience } from '../../ambience';
import { WINDOW } from '../../geometry';
import type { Emote } from '../emotes';
import { SNOW } from '../materials';
import { cycle, scatter } from '../painter';
import { FOLIAGE } from './foliage';
import { paintStar } from './sky';

type Weather = Omit<Emote, 'size'>;

const WINGS_UP = `
  b...b
  .b.b.
  ..b..`;

const WINGS_DOWN = `
  .....
  .bbb.
  b.b.b`;

/** Each fleck falls a pixel a frame, so a window's height makes one loop. */
function falling(
  count: number,
  colors: readonly [string, ...string[]],
  tumbles: boolean
): Weather {
  return {
    frameCount: WINDOW.height,
    frameMs: 160,
    loops: true,
    paintFrame(paint, frame) {
      for (let fleck = 0; fleck < count; fleck++) {
        const y = (scatter(fleck, 5, WINDOW.height) + frame) % WINDOW.height;
        const sway = Math.sin(y / 5 + fleck) * 2 - (tumbles ? y / 3 - 8 : 0);
        const x = Math.round(((fleck + 0.5) * WINDOW.width) / count + sway);
        const width = tumbles || fleck % 3 === 0 ? 2 : 1;
        const height = tumbles ? cycle([1, 2], y / 3) : width;
        paint.rect(x, y, width, height, cycle(colors, fleck));
      }
    },
  };
}

const PASSING_BIRDS: Weather = {
  frameCount: 56,
  frameMs: 180,
  loops: true,
  paintFrame(paint, frame) {
    for (const bird of [0, 1]) {
      const y = 12 + bird * 4 - Math.round(frame / 6);
      const wings = cycle([WINGS_UP, WINGS_DOWN], frame / 2 + bird);
      paint.grid(frame * 2 - bird * 9, y, wings, { b: PALETTE.teal[0] });
    }
  },
};

const TWINKLING_STARS: Weather = {
  frameCount: 6,
  frameMs: 450,
  loops: true,
  paintFrame(paint, frame) {
    const [x, y] = [
      cycle([25, 52, 39], frame / 2),
      cycle([6, 4, 9], frame / 2),
    ];
    if (frame % 2) paint.dot(x, y, PALETTE.cream[4]);
    else paintStar(paint, x, y, PALETTE.cream[4]);
  },
};

export function weatherOf({ season, light }: Ambience): Weather | null {
  if (season === 'winter') return falling(18, [SNOW.light, SNOW.base], false);
  if (light === 'night') return TWINKLING_STARS;
  if (season === 'summer') return light === 'dusk' ? null : PASSING_BIRDS;
  const { shade, base } = FOLIAGE[season];
  return falling(7, [shade, base], true);
}
