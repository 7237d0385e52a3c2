// The small things drawn over a scene: emotes, the cats' shadow, toys and
// the weather in the window.

import {
  fromGrid,
  CLEAR,
  type Clip,
  type PixelImage,
} from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import type { Ambience } from '../ambience';
import { WINDOW, type BackgroundId } from '../geometry';
import { drawUnlitRoom } from './backdrop';
import * as emotes from './emotes';
import { weatherOf } from './outdoors/weather';
import { Painter } from './painter';
import { alphaOf, OUTDOORS } from './tones';

const { amber, cream, rose, teal } = PALETTE;

/** The frames are drawn on first use, so importing costs nothing. */
function clipOf({
  size,
  frameCount,
  paintFrame,
  ...timing
}: emotes.Emote): Clip {
  const [width, height] = size;
  let frames: PixelImage[] | undefined;
  return {
    ...timing,
    get frames() {
      return (frames ??= Array.from({ length: frameCount }, (_, frame) => {
        const paint = new Painter({ x: 0, y: 0, width, height });
        paintFrame(paint, frame);
        return paint.image;
      }));
    },
  };
}

export const EFFECTS = {
  hearts: clipOf(emotes.HEARTS),
  sleep: clipOf(emotes.SLEEP),
  note: clipOf(emotes.NOTE),
  sparkle: clipOf(emotes.SPARKLE),
  dust: clipOf(emotes.DUST),
  shiver: clipOf(emotes.SHIVER),
  heat: clipOf(emotes.HEAT),
  surprise: clipOf(emotes.SURPRISE),
  confetti: clipOf(emotes.CONFETTI),
} as const;

export type EffectId = keyof typeof EFFECTS;

export const CAT_SHADOW = fromGrid(
  `
  ...ssssssssssssssss...
  ssssssssssssssssssssss
  ssssssssssssssssssssss
  ...ssssssssssssssss...`,
  { s: '#3a203838' }
);

export const WAND_TOY = fromGrid(
  `
  .........eee....
  .......eeppre...
  ......eppprre...
  ..tt..epprrre...
  .tmmtepprrre....
  .tmnteprrrre....
  .tmnteprrreaaa..
  .tmnnerrreayyya.
  ..tmnereeayyooa.
  ..tnteeayyoooa..
  ..aaaeayoooaa...
  .aywyaaaaaa.....
  aywyyoa.........
  ayyyooa.........
  .ayaoa..........
  ..aaa...........`,
  {
    e: rose[0],
    r: rose[2],
    p: rose[3],
    t: teal[0],
    n: teal[2],
    m: teal[4],
    a: amber[0],
    o: amber[2],
    y: amber[3],
    w: cream[4],
  }
);

export const FISH_TREAT = fromGrid(
  `
  ............
  ....eee.....
  ...esse.....
  ..eeeeee..ee
  .ebbbbbbeebe
  ebwkbsbbbese
  elkklsllbbe.
  ellplllllese
  .ewwwwwweebe
  ..eeeeee..ee
  .....ee.....
  ............`,
  {
    e: teal[0],
    s: teal[1],
    b: teal[2],
    l: teal[4],
    w: cream[4],
    k: PALETTE.ink[0],
    p: rose[3],
  }
);

export const FISH_COIN = fromGrid(
  `
  ....eeee....
  ..eewwllee..
  .ewwllllbbe.
  .ewllllllbe.
  ewlfffllfbse
  elflffffflse
  elfffffffbse
  ellffflbfbse
  .elllbbbbse.
  .ebbbbbbsse.
  ..eessssee..
  ....eeee....`,
  {
    e: amber[0],
    f: amber[1],
    s: amber[2],
    b: amber[3],
    l: amber[4],
    w: cream[4],
  }
);

/**
 * Shown at `WINDOW`, behind the cats; null when the air is still.
 * Every call draws anew, so keep the clip while the ambience lasts.
 */
export function windowWeather(
  backgroundId: BackgroundId,
  ambience: Ambience
): Clip | null {
  const weather = weatherOf(ambience);
  if (!weather) return null;
  const { width, height } = WINDOW;
  const glass = drawUnlitRoom(backgroundId, ambience, WINDOW).image.pixels;
  const { frames, ...timing } = clipOf({ ...weather, size: [width, height] });
  for (const { pixels } of frames) {
    for (let index = 0; index < pixels.length; index++) {
      if (pixels[index] === CLEAR) continue;
      if (alphaOf(glass[index] ?? CLEAR) !== OUTDOORS) pixels[index] = CLEAR;
    }
  }
  return { ...timing, frames };
}
