// The real audio adapter, against a double of react-native-sound.

import { createSoundPlayers } from '@pawchime/mobile/src/platform/audio/soundPlayers';
import type { Cue } from '@pawchime/mobile/src/platform/audio/types';
import { createSoundLibraryDouble } from './soundLibraryDouble';

function setUp(os: 'android' | 'ios') {
  const { Sound, players, session } = createSoundLibraryDouble(os);
  const audio = createSoundPlayers(Sound, os);
  function play(cue: Partial<Cue> = {}) {
    const onEnd = jest.fn();
    const stop = audio.play(
      { sound: 'coin', laps: 1, playsWhenLocked: false, ...cue },
      onEnd
    );
    return { player: players.at(-1), onEnd, stop };
  }
  return { play, session };
}

describe.each(['android', 'ios'] as const)('on %s', os => {
  test('a file is looked for where the build puts it', () => {
    expect(setUp(os).play().player.path).toBe(
      { android: 'coin', ios: '/Pawchime.app/coin.wav' }[os]
    );
  });

  test.each([1, 70])(
    'a cue of %i laps ends by itself and is released',
    laps => {
      const { player, onEnd } = setUp(os).play({ laps });
      player.finishLoading();
      player.playLaps(500);
      expect(player).toMatchObject({ lapsPlayed: laps, state: 'released' });
      expect(onEnd.mock.calls).toEqual([[undefined]]);
    }
  );

  test('an endless cue loops in the player until it is stopped', () => {
    const { player, onEnd, stop } = setUp(os).play({ laps: Infinity });
    player.finishLoading();
    player.playLaps(500);
    expect(player).toMatchObject({ starts: 1, state: 'playing' });
    stop();
    expect(player.state).toBe('released');
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('a cue stopped while loading is never heard, and is still released', () => {
    const { player, stop } = setUp(os).play({ laps: Infinity });
    stop();
    player.finishLoading();
    expect(player).toMatchObject({ starts: 0, state: 'released' });
  });

  test('a lap that ends just as the cue is stopped changes nothing', () => {
    const { player, onEnd, stop } = setUp(os).play({ laps: 3 });
    player.finishLoading();
    stop();
    player.reportEnd(true);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('failures to load and to play are reported', () => {
    const { play } = setUp(os);
    const [missing, broken] = [play(), play({ laps: 3 })];
    missing.player.finishLoading({ code: -1, message: 'resource not found' });
    broken.player.finishLoading();
    broken.player.reportEnd(false);
    expect(missing.onEnd.mock.calls).toEqual([[expect.any(Error)]]);
    expect(broken.onEnd.mock.calls).toEqual([[expect.any(Error)]]);
    expect(broken.player.state).toBe('released');
  });
});

test('iOS counts laps in the player, which leaves no gap', () => {
  const { player } = setUp('ios').play({ laps: 70 });
  player.finishLoading();
  player.playLaps(70);
  expect(player.starts).toBe(1);
});

test('iOS interrupts other apps only while a tape plays, and an effect does not undo that', () => {
  const { play, session } = setUp('ios');
  play();
  expect(session).toEqual({ category: 'Ambient', mixWithOthers: false });
  const [first, second] = [1, 2].map(() => play({ playsWhenLocked: true }));
  first.stop();
  first.stop();
  play();
  expect(session).toEqual({ category: 'Playback', mixWithOthers: false });
  second.stop();
  play();
  expect(session.category).toBe('Ambient');
});

test('Android plays at the media volume and leaves other apps the audio focus', () => {
  const { play, session } = setUp('android');
  play();
  expect(session).toEqual({ category: 'Playback', mixWithOthers: true });
});
