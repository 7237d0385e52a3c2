// A speaker that only lists what is sounding. The bench makes it heard.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import type { Audio, Cue } from '@pawchime/mobile/src/platform/audio/types';
import { SOUND_FILES } from '@pawchime/shared/sound/catalog';
import type { Host } from './host';

export function createAudioStandIn({ clock, isRunning }: Host) {
  const playing = createSignal<Cue[]>([]);
  isRunning.subscribe(() => playing.set([]));

  const adapter: Audio = {
    play(cue, onEnd) {
      const release = () =>
        playing.set(playing.get().filter(each => each !== cue));
      const cancelEnd = clock.after(
        Math.round(cue.laps * SOUND_FILES[cue.sound].seconds * 1000),
        () => {
          release();
          onEnd();
        }
      );
      playing.set([...playing.get(), cue]);
      return () => {
        cancelEnd();
        release();
      };
    },
  };
  return { adapter, playing };
}
