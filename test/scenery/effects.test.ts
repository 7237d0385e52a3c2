import { CLEAR, getPixel } from '@pawchime/shared/pixels/image';
import { BACKGROUND_IDS, WINDOW } from '@pawchime/shared/room/geometry';
import { BACKGROUNDS } from '@pawchime/shared/room/scenery/backgrounds';
import {
  CAT_SHADOW,
  EFFECTS,
  FISH_COIN,
  FISH_TREAT,
  windowWeather,
} from '@pawchime/shared/room/scenery/effects';
import { COLD, DAY, HOT, isOpaque, NIGHT } from './support';

it.each(Object.entries(EFFECTS))(
  '%s moves and is never blank',
  (_, { frames }) => {
    expect(
      new Set(frames.map(frame => frame.pixels.join())).size
    ).toBeGreaterThan(1);
    expect(frames.every(frame => frame.pixels.some(isOpaque))).toBe(true);
  }
);

it('has a see-through shadow and 12-pixel tokens', () => {
  expect(CAT_SHADOW.pixels.some(isOpaque)).toBe(false);
  expect(FISH_COIN).toMatchObject({ width: 12, height: 12 });
  expect(FISH_TREAT).toMatchObject({ width: 12, height: 12 });
});

describe.each(BACKGROUND_IDS)('weather in the %s window', id => {
  it('shows by day, by night, in cold and in heat', () => {
    for (const ambience of [DAY, NIGHT, COLD, HOT]) {
      const frames = windowWeather(id, ambience)?.frames ?? [];
      expect(frames[0]).toMatchObject({
        width: WINDOW.width,
        height: WINDOW.height,
      });
      expect(frames.some(frame => frame.pixels.some(isOpaque))).toBe(true);
    }
  });

  it('falls behind the glazing bars and curtains', () => {
    const { uprights } = BACKGROUNDS[id].window;
    const covered = (windowWeather(id, COLD)?.frames ?? []).flatMap(frame =>
      [0, 1, 2, ...uprights, WINDOW.width - 2].map(x => getPixel(frame, x, 10))
    );
    expect(new Set(covered)).toEqual(new Set([CLEAR]));
  });
});
