// Plays a text score, with the slight unevenness of a player's hands.

import { createRandom } from '@pawchime/shared/random/random';
import { isDrum, playDrum } from '../synth/drums';
import { withEcho } from '../synth/filters';
import { playNote } from '../synth/instruments';
import { mixInto, silence, type Signal } from '../synth/signal';
import { between } from '../synth/sources';
import { hertzOf } from './harmony';
import { parseScore, secondsOfScore, timeOfBeat, type Note } from './parse';

const STRUM_SECONDS = 0.011;
const LATEST_SECONDS = 0.007;

function accentOf({ beat }: Note): number {
  if (beat === 0) return 1;
  return Number.isInteger(beat) ? 0.9 : 0.82;
}

export function perform(text: string): Signal {
  const score = parseScore(text);
  const random = createRandom(1);
  const track = silence(secondsOfScore(score));
  score.bars.forEach(({ notes }, barIndex) => {
    for (const note of notes) {
      const { instrument, level } = note.voice;
      const beat = barIndex * score.beatsPerBar + note.beat;
      const start =
        timeOfBeat(score, beat) + between(random, 0, LATEST_SECONDS);
      const seconds = timeOfBeat(score, beat + note.beats) - start;
      const gain = level * accentOf(note) * between(random, 0.88, 1);
      const sounds = isDrum(instrument)
        ? [playDrum(instrument, random)]
        : note.pitches.map(pitch =>
            playNote(instrument, hertzOf(pitch), seconds)
          );
      sounds.forEach((sound, order) =>
        mixInto(track, sound, start + order * STRUM_SECONDS, gain)
      );
    }
  });
  return withEcho(track, score.echo);
}
