// Furniture and cats as they are drawn in a lit room.

import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';
import { ambienceAt } from '@pawchime/shared/room/ambience';
import { furnitureArt } from '@pawchime/shared/room/furniture/art';
import { figureOf } from '@pawchime/shared/room/scenery/figure';
import { litItemArt } from '@pawchime/shared/room/scenery/itemLight';
import { alphaOf } from '@pawchime/shared/room/scenery/tones';
import type { Segment } from '@pawchime/shared/room/simulation/types';

const NOON = ambienceAt(Date.parse('2027-04-10T12:00Z'), 'UTC');
const NIGHT = ambienceAt(Date.parse('2027-04-10T23:00Z'), 'UTC');
const CAT = { ...DEFAULT_LOOK, drawing: null, isAngel: true };

test('the sunbeam crosses a rug that lies in it, and leaves its shape alone', () => {
  const { pixels } = furnitureArt('waveRug').back;
  const litAt = (y: number) =>
    litItemArt(
      { catalogId: 'waveRug', x: 2, y },
      { backgroundId: 'tatami', ambience: NOON, lights: [] }
    ).back.pixels;
  expect(litAt(7)).toEqual(pixels);
  expect(litAt(1)).not.toEqual(pixels);
  expect(litAt(1).map(alphaOf)).toEqual(pixels.map(alphaOf));
});

test('a still figure is the first frame of the moving one, with no emote', () => {
  const segment = {
    animation: 'curl',
    facing: 'right',
    place: 'inside',
    effect: 'sleep',
  } as Segment;
  const still = figureOf(CAT, segment, NIGHT, true);
  const moving = figureOf(CAT, segment, NIGHT, false);
  expect(still.body.clip.frames).toEqual([moving.body.clip.frames[0]]);
  expect([still.body.y, still.emote]).toEqual([moving.body.y, null]);
});
