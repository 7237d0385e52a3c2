// Every breed, pattern and animation gives whole, distinct, shared frames.

import { ANIMATION_IDS } from '@pawchime/shared/cats/animationIds';
import { BREEDS } from '@pawchime/shared/cats/breeds';
import {
  appearanceKey,
  catClip,
  MAX_CACHED_CLIPS,
} from '@pawchime/shared/cats/catClip';
import {
  BREED_IDS,
  lookSchema,
  PATTERN_IDS,
  type CatLook,
} from '@pawchime/shared/cats/look';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { ANIMATIONS } from '@pawchime/shared/cats/poses/animations';
import { coatOf } from '@pawchime/shared/cats/rig/coat';
import {
  figureImage,
  figureOf,
  partsOf,
} from '@pawchime/shared/cats/rig/figure';
import { lightness, rampOf } from '@pawchime/shared/cats/rig/ramp';
import {
  COAT_SWATCHES,
  DEFAULT_LOOK,
  EYE_SWATCHES,
} from '@pawchime/shared/cats/swatches';
import { CLEAR } from '@pawchime/shared/pixels/image';
import { LANGUAGES } from '@pawchime/shared/text/language';
import fc from 'fast-check';
import {
  bottomOf,
  catWith,
  differences,
  distinctCount,
  firstFrame,
  painted,
} from './appearances';

describe('frames', () => {
  test.each(BREED_IDS)(
    'a %s fits its cell, outline and all, in every pattern and frame',
    breedId => {
      const faults = new Set<string>();
      for (const patternId of PATTERN_IDS) {
        const { layout, defaultColors: colors } = PATTERNS[patternId];
        const coat = coatOf(catWith({ colors }), layout, 'left');
        const parts = partsOf(BREEDS[breedId], coat);
        for (const animation of ANIMATION_IDS) {
          for (const pose of new Set(ANIMATIONS[animation].poses)) {
            const figure = figureOf(pose, parts);
            const isClipped = figure.layers.some(layer =>
              layer.some(({ x, y }) => x < 1 || y < 1 || x > 30 || y > 30)
            );
            if (isClipped) faults.add(`${animation} is clipped`);
            let area = 0;
            for (const color of figureImage(figure, false).pixels)
              if (color !== CLEAR) area++;
            if (area < 250) faults.add(`${animation} is nearly empty`);
          }
        }
      }
      expect([...faults]).toEqual([]);
    }
  );

  test.each(ANIMATION_IDS)(
    'no two breeds share a silhouette in %s',
    animation => {
      const shapes = BREED_IDS.map(breedId =>
        firstFrame(catWith({ breedId }), animation)
          .pixels.map(color => (color === CLEAR ? 0 : 1))
          .join('')
      );
      expect(new Set(shapes).size).toBe(BREED_IDS.length);
    }
  );

  test('a cat is on the ground line unless it leaps or climbs', () => {
    const airborne = ['run', 'jump', 'pounce', 'climb'];
    const floating = ANIMATION_IDS.filter(id => !airborne.includes(id)).flatMap(
      animation =>
        BREED_IDS.filter(breedId =>
          catClip(catWith({ breedId }), animation).frames.some(
            frame => bottomOf(painted(frame)) !== 31
          )
        ).map(breedId => `${breedId} ${animation}`)
    );
    expect(floating).toEqual([]);
  });
});

describe('animations', () => {
  test.each(ANIMATION_IDS)('%s has real frames', animation => {
    const { frames, loops } = catClip(catWith(), animation);
    expect(frames.length).toBeLessThanOrEqual(8);
    expect(distinctCount(frames)).toBeGreaterThanOrEqual(
      /walk|run/.test(animation) ? 4 : 3
    );
    // A held pose is one image, so that it is traced once.
    expect(new Set(frames).size).toBe(distinctCount(frames));
    expect(loops).toBe(animation !== 'jump');
  });

  test('no animation repeats another', () => {
    const films = ANIMATION_IDS.map(id =>
      catClip(catWith(), id)
        .frames.map(frame => frame.pixels.join())
        .join()
    );
    expect(new Set(films).size).toBe(ANIMATION_IDS.length);
  });
});

describe('coats', () => {
  const colors: CatLook['colors'] = ['#f29b42', '#41354f', '#fffaf0'];

  test.each(['sit', 'walk', 'curl'] as const)(
    'the patterns differ in %s, given the same colours',
    animation => {
      const frames = PATTERN_IDS.map(patternId =>
        firstFrame(catWith({ patternId, colors }), animation)
      );
      expect(distinctCount(frames)).toBe(PATTERN_IDS.length);
    }
  );

  test.each(PATTERN_IDS)(
    '%s uses exactly the colours it asks for',
    patternId => {
      const before = firstFrame(catWith({ patternId, colors }), 'sit');
      const used = [0, 1, 2].filter(slot => {
        const changed: CatLook['colors'] = [...colors];
        changed[slot] = '#3366cc';
        return (
          differences(
            before,
            firstFrame(catWith({ patternId, colors: changed }), 'sit')
          ).length > 0
        );
      });
      expect(used).toEqual([0, 1, 2].slice(0, PATTERNS[patternId].colorCount));
    }
  );

  test('fur of any colour is lighter than its outline', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 0xffffff }), rgb => {
        const { outline, base } = rampOf(rgb * 256 + 255);
        expect(lightness(base) - lightness(outline)).toBeGreaterThan(0.03);
      }),
      { seed: 32, numRuns: 500 }
    );
  });
});

describe('the catalogue', () => {
  test.each(LANGUAGES)('every choice has a name of its own in %s', language => {
    for (const list of [
      Object.values(BREEDS),
      Object.values(PATTERNS),
      COAT_SWATCHES,
      EYE_SWATCHES,
    ]) {
      const names = list.map(entry => entry.names[language]).filter(Boolean);
      expect(new Set(names).size).toBe(list.length);
    }
  });

  test('the defaults are valid and can be found among the swatches', () => {
    expect(lookSchema.parse(DEFAULT_LOOK)).toEqual(DEFAULT_LOOK);
    expect(COAT_SWATCHES.map(({ hex }) => hex)).toEqual(
      expect.arrayContaining(
        Object.values(PATTERNS).flatMap(pattern => pattern.defaultColors)
      )
    );
    expect(EYE_SWATCHES.map(({ hex }) => hex)).toContain(
      DEFAULT_LOOK.markings.leftEye
    );
  });
});

describe('the cache', () => {
  test('cats that look alike share frames, whatever else their rows hold', () => {
    const row = { ...catWith(), id: 'a', name: 'Mochi' };
    expect(appearanceKey(row)).toBe(appearanceKey(catWith()));
    expect(catClip(row, 'walk')).toBe(catClip(catWith(), 'walk', 'left'));
  });

  test('every visible difference changes the key', () => {
    const cats = [
      catWith(),
      catWith({ isAngel: true }),
      catWith({ breedId: 'sphynx' }),
      catWith({ patternId: 'cow' }),
      catWith({ colors: ['#000000', '#000000', '#000000'] }),
      catWith({ drawing: '1'.repeat(1024) }),
      catWith({}, { frontLeftPaw: '#ffffff' }),
      catWith({}, { frontRightPaw: '#ffffff' }),
    ];
    expect(new Set(cats.map(appearanceKey)).size).toBe(cats.length);
  });

  test('it drops the stalest clip and keeps one in use', () => {
    const stale = catClip(catWith(), 'yawn');
    const inUse = catClip(catWith(), 'walk');
    for (let count = 0; count < MAX_CACHED_CLIPS; count++) {
      catClip(
        catWith({}, { chest: `#${String(count).padStart(6, '0')}` }),
        'sleep'
      );
      catClip(catWith(), 'walk');
    }
    expect(catClip(catWith(), 'walk')).toBe(inUse);
    expect(catClip(catWith(), 'yawn')).not.toBe(stale);
  });
});
