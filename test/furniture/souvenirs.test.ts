// Every souvenir has its own words in each language and a picture that fits.

import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import { SOUVENIRS } from '@pawchime/shared/encounters/souvenirs/catalog';
import { CLEAR } from '@pawchime/shared/pixels/image';
import { LANGUAGES } from '@pawchime/shared/text/language';
import { colorsOffPalette } from './colors';

const SIZE = 16;

test('there are 28 souvenirs, no two alike', () => {
  expect(SOUVENIRS).toHaveLength(28);
  expect(
    new Set(SOUVENIRS.map(({ id }) => souvenirArt(id).pixels.join())).size
  ).toBe(28);
});

test.each(LANGUAGES)('each has its own name and note in %s', language => {
  const texts = SOUVENIRS.flatMap(({ names, notes }) => [
    names[language].trim(),
    notes[language].trim(),
  ]);
  expect(new Set(texts.filter(Boolean)).size).toBe(2 * SOUVENIRS.length);
});

test.each(SOUVENIRS)(
  '$id rests on the bottom edge with its outline whole',
  ({ id }) => {
    const art = souvenirArt(id);
    expect(art).toMatchObject({ width: SIZE, height: SIZE });
    expect(colorsOffPalette(art)).toEqual([]);
    expect(art.pixels.slice(-SIZE).some(color => color !== CLEAR)).toBe(true);
    // A grid too large for the square would show a second colour at the border.
    const border = art.pixels.filter(
      (color, index) =>
        color !== CLEAR &&
        [index % SIZE, Math.floor(index / SIZE)].some(
          at => at === 0 || at === SIZE - 1
        )
    );
    expect(new Set(border).size).toBe(1);
  }
);

test('an unknown id is refused', () => {
  expect(() => souvenirArt('diamond')).toThrow('diamond');
});
