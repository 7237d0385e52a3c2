// Draws the street cats and checks that no two could be mistaken.

import { catClip } from '@pawchime/shared/cats/catClip';
import { COAT_SWATCHES, EYE_SWATCHES } from '@pawchime/shared/cats/swatches';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import { CLEAR } from '@pawchime/shared/pixels/image';

const portraits = STREET_CATS.map(({ look, names }) => {
  const clip = catClip({ ...look, drawing: null, isAngel: false }, 'sit');
  return { name: names.en, pixels: [...(clip.frames[0]?.pixels ?? [])] };
});

it.each(STREET_CATS)(
  "colours $names.en from Cat Studio's swatches",
  ({ look }) => {
    const { leftEye, rightEye, notchedEar, tail, ...patches } = look.markings;
    const fur = [...look.colors, ...Object.values(patches)].filter(Boolean);
    expect(COAT_SWATCHES.map(({ hex }) => hex)).toEqual(
      expect.arrayContaining(fur)
    );
    expect(EYE_SWATCHES.map(({ hex }) => hex)).toEqual(
      expect.arrayContaining([leftEye, rightEye])
    );
  }
);

it.each(portraits)(
  'draws a quarter of $name unlike any other cat',
  ({ name, pixels }) => {
    const area = pixels.filter(color => color !== CLEAR).length;
    const alike = portraits.filter(
      other =>
        other.pixels.filter((color, at) => color !== pixels[at]).length <
        area / 4
    );
    expect(alike.map(other => other.name)).toEqual([name]);
  }
);
