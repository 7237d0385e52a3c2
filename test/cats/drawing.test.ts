// The Pixel Board's cells, and the life that a drawn cat is given.

import { ANIMATION_IDS } from '@pawchime/shared/cats/animationIds';
import { HALO } from '@pawchime/shared/cats/art/halo';
import { catClip } from '@pawchime/shared/cats/catClip';
import {
  BOARD_COLORS,
  drawingFromLook,
  drawingImage,
  EMPTY_DRAWING,
} from '@pawchime/shared/cats/drawing';
import { drawingSchema } from '@pawchime/shared/cats/look';
import { COAT_SWATCHES, DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';
import { colorOf, getPixel, mirrored } from '@pawchime/shared/pixels/image';
import {
  bottomOf,
  catWith,
  differences,
  distinctCount,
  firstFrame,
  painted,
  pointsOf,
  topOf,
} from './appearances';

const INK = BOARD_COLORS[0]!;
const RIM_ROW = 21;

function inked(isInk: (x: number, y: number) => boolean): string {
  return Array.from(EMPTY_DRAWING, (_, index) =>
    isInk(index % 32, index >> 5) ? '0' : '.'
  ).join('');
}

describe('the board', () => {
  test('its sixteen digits are sixteen colours, and a dot is clear', () => {
    const image = drawingImage('0123456789abcdef'.padEnd(1024, '.'));
    expect(new Set(BOARD_COLORS).size).toBe(16);
    expect([...image.pixels.slice(0, 16)]).toEqual(BOARD_COLORS.map(colorOf));
    expect(painted(image)).toHaveLength(16);
  });

  test('a look becomes a drawing of the cat sitting', () => {
    const drawing = drawingSchema.parse(drawingFromLook(DEFAULT_LOOK));
    expect(painted(drawingImage(drawing))).toEqual(
      painted(firstFrame(catWith(), 'sit'))
    );
  });

  test.each(COAT_SWATCHES)('a $names.en cat keeps its outline', ({ hex }) => {
    const image = drawingImage(
      drawingFromLook(catWith({ patternId: 'solid', colors: [hex, hex, hex] }))
    );
    const crown = topOf(painted(image).filter(({ x }) => x === 15));
    expect(getPixel(image, 15, crown)).not.toBe(getPixel(image, 15, crown + 3));
  });
});

describe.each([
  ['a small cat in mid-board', inked((x, y) => x > 3 && y > 9 && x + y < 22)],
  ['a traced cat', drawingFromLook(DEFAULT_LOOK).replace(/[^.]/g, '0')],
  ['a full board', inked(() => true)],
])('%s', (_, drawing) => {
  const cat = catWith({ drawing });

  test('moves in every animation', () => {
    expect(
      ANIMATION_IDS.filter(id => distinctCount(catClip(cat, id).frames) < 2)
    ).toEqual([]);
  });

  test('is mirrored when it faces right', () => {
    expect(
      differences(
        firstFrame(cat, 'run', 'right'),
        mirrored(firstFrame(cat, 'run'))
      )
    ).toEqual([]);
  });

  test('sits whole on the ground, hops along and settles to sleep', () => {
    const sitting = painted(firstFrame(cat, 'sit'));
    expect(sitting).toHaveLength(painted(drawingImage(drawing)).length);
    expect(bottomOf(sitting)).toBe(31);
    expect(
      catClip(cat, 'walk').frames.some(frame => bottomOf(painted(frame)) < 31)
    ).toBe(true);
    expect(topOf(painted(firstFrame(cat, 'sleep')))).toBeGreaterThan(
      topOf(sitting)
    );
  });

  test('rises over the rim of a box and ducks', () => {
    const tops = catClip(cat, 'peek').frames.map(frame =>
      topOf(painted(frame))
    );
    expect(Math.min(...tops)).toBeLessThan(RIM_ROW - 3);
    expect(Math.max(...tops)).toBeGreaterThanOrEqual(RIM_ROW - 5);
  });

  test('wears the whole halo above its top in every frame', () => {
    const frames = ANIMATION_IDS.flatMap(
      id => catClip({ ...cat, isAngel: true }, id).frames
    );
    for (const frame of frames) {
      const top = topOf(pointsOf(frame, INK));
      expect(painted(frame).filter(({ y }) => y < top)).toHaveLength(
        painted(HALO).length
      );
    }
  });
});

test('a drawing of one cell never vanishes', () => {
  const cat = catWith({ drawing: inked((x, y) => x === 31 && y === 0) });
  const areas = ANIMATION_IDS.flatMap(id =>
    catClip(cat, id).frames.map(frame => painted(frame).length)
  );
  expect(new Set(areas)).toEqual(new Set([1]));
});
