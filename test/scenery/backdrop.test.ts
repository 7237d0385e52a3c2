import { getPixel } from '@pawchime/shared/pixels/image';
import {
  SUN_STEPS,
  sunbeam,
  type Ambience,
} from '@pawchime/shared/room/ambience';
import { BACKGROUND_IDS, WINDOW } from '@pawchime/shared/room/geometry';
import { drawBackdrop } from '@pawchime/shared/room/scenery/backdrop';
import { BACKGROUNDS } from '@pawchime/shared/room/scenery/backgrounds';
import type { Bounds } from '@pawchime/shared/room/scenery/painter';
import type { Lamp } from '@pawchime/shared/room/scenery/roomLight';
import { LANGUAGES } from '@pawchime/shared/text/language';
import fc from 'fast-check';
import {
  AMBIENCES,
  blue,
  brightness,
  COLD,
  DAY,
  HOT,
  isOpaque,
  mean,
  NIGHT,
  rectangleCount,
  red,
} from './support';

const ROOM = { x: 0, y: 0, width: 192, height: 256 };
const PHONE = { x: -12, y: -70, width: 216, height: 490 };
const WIDEST = { x: -40, y: -70, width: 272, height: 490 };
const LAMP = { x: 120, y: 56, floorY: 104, radius: 60 };

describe.each(BACKGROUND_IDS)('the %s background', backgroundId => {
  const draw = (
    ambience: Ambience,
    bounds: Bounds = ROOM,
    lights: Lamp[] = []
  ) => drawBackdrop({ backgroundId, ambience, bounds, lights });

  it.each(LANGUAGES)('has a name of its own in %s', language => {
    const name = BACKGROUNDS[backgroundId].names[language];
    const namesakes = BACKGROUND_IDS.filter(
      id => BACKGROUNDS[id].names[language] === name
    );
    expect(name).toMatch(language === 'en' ? /^[A-Za-z ]+$/ : /^[^ -~]+$/);
    expect(namesakes).toEqual([backgroundId]);
  });

  it('fills its bounds in every ambience, and on a tablet', () => {
    const tablet = { x: -150, y: -160, width: 492, height: 640 };
    expect(draw(DAY, tablet).pixels.every(isOpaque)).toBe(true);
    for (const ambience of AMBIENCES) {
      const { width, height, pixels } = draw(ambience, WIDEST, [LAMP]);
      expect([width, height]).toEqual([WIDEST.width, WIDEST.height]);
      expect(pixels.every(isOpaque)).toBe(true);
    }
  });

  it('shows the same room through any bounds', () => {
    const whole = draw(COLD, WIDEST, [LAMP]);
    const size = fc.integer({ min: 1, max: 80 });
    const corner = fc.integer({ min: -40, max: 150 });
    const anyBounds = fc.record({
      x: corner,
      y: corner,
      width: size,
      height: size,
    });
    fc.assert(
      fc.property(anyBounds, bounds =>
        draw(COLD, bounds, [LAMP]).pixels.every((color, index) => {
          const x = bounds.x - WIDEST.x + (index % bounds.width);
          const y = bounds.y - WIDEST.y + Math.floor(index / bounds.width);
          return color === getPixel(whole, x, y);
        })
      ),
      { seed: 5, numRuns: 12 }
    );
  });

  it('has a different view for every season and light', () => {
    const views = AMBIENCES.map(each => draw(each, WINDOW).pixels.join());
    expect(new Set(views).size).toBe(AMBIENCES.length);
  });

  it('is much darker at night', () => {
    expect(mean(draw(NIGHT), brightness)).toBeLessThan(
      mean(draw(DAY), brightness) * 0.6
    );
  });

  it('is bluer when cold and warmer when hot', () => {
    const warmth = (ambience: Ambience) =>
      mean(draw(ambience), color => red(color) - blue(color));
    expect(warmth(COLD)).toBeLessThan(
      warmth({ ...COLD, temperature: 'mild' }) - 8
    );
    expect(warmth(HOT)).toBeGreaterThan(
      warmth({ ...HOT, temperature: 'mild' }) + 8
    );
  });

  it('lights the floor where the cats look for the sunbeam', () => {
    const sunless = draw({ ...DAY, sunStep: null });
    for (let sunStep = 0; sunStep < SUN_STEPS; sunStep++) {
      const { bottom, bottomLeft } = sunbeam(sunStep);
      const spot = { x: bottomLeft + 8, y: bottom - 2, width: 1, height: 1 };
      const sunlit = mean(draw({ ...DAY, sunStep }, spot), brightness);
      expect(sunlit).toBeGreaterThan(
        brightness(getPixel(sunless, spot.x, spot.y)) + 15
      );
    }
  });

  it('pools lamplight on the wall and floor, at night only', () => {
    const gain = (ambience: Ambience, x: number, y: number) => {
      const spot = { x, y, width: 1, height: 1 };
      return (
        mean(draw(ambience, spot, [LAMP]), brightness) -
        mean(draw(ambience, spot), brightness)
      );
    };
    expect(gain(NIGHT, LAMP.x, LAMP.y)).toBeGreaterThan(40);
    expect(gain(NIGHT, LAMP.x, LAMP.floorY)).toBeGreaterThan(40);
    expect(gain(NIGHT, 10, 240)).toBe(0);
    expect(gain(DAY, LAMP.x, LAMP.y)).toBe(0);
  });

  it('stays within the rectangle budget on a tall phone', () => {
    for (const ambience of [DAY, NIGHT, COLD, HOT]) {
      expect(rectangleCount(draw(ambience, PHONE, [LAMP]))).toBeLessThan(6000);
    }
  });
});
