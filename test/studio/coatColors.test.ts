// The colours that a cat wears when it tries on another pattern.

import { FUR } from '@pawchime/shared/cats/art/furColors';
import { coatColors, pickedColorsOf } from '@pawchime/shared/cats/coatColors';
import { PATTERN_IDS } from '@pawchime/shared/cats/look';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';

test('a cat whose colours were never picked takes each pattern as it usually is', () => {
  expect(coatColors('calico', pickedColorsOf(DEFAULT_LOOK))).toEqual(
    PATTERNS.calico.defaultColors
  );
});

test.each(PATTERN_IDS)(
  'a picked colour stays in %s, and the pattern still shows',
  patternId => {
    const { colorCount } = PATTERNS[patternId];
    for (const fur of Object.values(FUR)) {
      const colors = coatColors(patternId, [fur, null, null]);
      expect(colors[0]).toBe(fur);
      expect(new Set(colors.slice(0, colorCount)).size).toBe(colorCount);
    }
  }
);
