// Plays each cue on a react-native-sound player of its own.

import { SOUND_FILES } from '@pawchime/shared/sound/catalog';
import type { Audio } from './types';

interface Player {
  setNumberOfLoops(repeats: number): unknown;
  play(onEnd: (hasSucceeded: boolean) => void): unknown;
  release(): unknown;
}

interface SoundLibrary {
  new (file: string, folder: string, onLoad: (error: unknown) => void): Player;
  MAIN_BUNDLE: string;
  setCategory(category: 'Ambient' | 'Playback', mixWithOthers: boolean): void;
}

const ENDLESS = -1;

export function createSoundPlayers(Sound: SoundLibrary, os: string): Audio {
  const isAndroid = os === 'android';
  let playersWhenLocked = 0;

  function chooseCategory(): void {
    // Android takes Ambient to mean the notification volume.
    if (isAndroid) Sound.setCategory('Playback', true);
    // iOS has one category for the whole app. Ambient mixes by itself, and the
    // library's own mixing adds a Bluetooth option that neither one accepts.
    else
      Sound.setCategory(playersWhenLocked > 0 ? 'Playback' : 'Ambient', false);
  }

  return {
    play({ sound, laps, playsWhenLocked }, onEnd) {
      let isOver = false;
      if (playsWhenLocked) playersWhenLocked++;
      chooseCategory();
      const player = new Sound(
        SOUND_FILES[sound].file,
        Sound.MAIN_BUNDLE,
        begin
      );

      function begin(loadError: unknown): void {
        // A player ignores being released until it has loaded.
        if (isOver) return void player.release();
        if (loadError)
          return end(new Error(`${sound} did not load`, { cause: loadError }));
        // Android takes any number of loops as endless, so its laps are started one by one.
        if (isAndroid && laps !== Infinity) return playTimes(laps);
        player.setNumberOfLoops(laps === Infinity ? ENDLESS : laps - 1);
        playTimes(1);
      }

      function playTimes(times: number): void {
        player.play(hasSucceeded => {
          if (isOver) return;
          if (!hasSucceeded) end(new Error(`${sound} did not play`));
          else if (times > 1) playTimes(times - 1);
          else end();
        });
      }

      function end(error?: Error): void {
        stop();
        onEnd(error);
      }

      function stop(): void {
        if (isOver) return;
        isOver = true;
        if (playsWhenLocked) playersWhenLocked--;
        player.release();
      }

      return stop;
    },
  };
}
