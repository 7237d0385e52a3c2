// The score format, and the tunes written in it.

import { describe, expect, test } from '@jest/globals';
import { MUSIC, MUSIC_IDS, SOUND_FILES } from '@pawchime/shared/sound/catalog';
import { SCORES } from '../../scripts/sounds/recipes/all';
import { isInChord, parsePitch } from '../../scripts/sounds/score/harmony';
import {
  parseScore,
  secondsOfScore,
  timeOfBeat,
} from '../../scripts/sounds/score/parse';
import { perform } from '../../scripts/sounds/score/perform';

describe.each(MUSIC_IDS)('the %s tune', id => {
  const score = parseScore(SCORES[id]);
  const seconds = secondsOfScore(score);
  const notes = score.bars.flatMap(({ chord, notes: inBar }, bar) =>
    inBar.map(note => ({ ...note, chord, bar }))
  );

  test('lasts 50 to 75 seconds, as the catalog says', () => {
    expect(seconds).toBeCloseTo(SOUND_FILES[MUSIC[id].sound].seconds);
    expect(seconds).toBeGreaterThanOrEqual(50);
    expect(seconds).toBeLessThanOrEqual(75);
  });

  test('ends on a rest long enough to hide a player’s gap', () => {
    const lastBeat = Math.max(
      ...notes.map(
        ({ bar, beat, beats }) => bar * score.beatsPerBar + beat + beats
      )
    );
    expect(seconds - timeOfBeat(score, lastBeat)).toBeGreaterThan(1.5);
  });

  test('leaves the chord only for short notes after the downbeat', () => {
    const exposed = notes.filter(({ beat, beats }) => beat === 0 || beats > 1);
    const clashing = exposed.filter(({ pitches, chord }) =>
      pitches.some(pitch => !chord || !isInChord(pitch, chord))
    );
    expect(exposed.length).toBeGreaterThan(score.bars.length);
    expect(clashing).toEqual([]);
  });
});

describe('a score', () => {
  const scoreOf = (section: string) => `
    tempo 120
    beats 2
    swing 0.6
    voice lead flute 1 G3
    voice drum kick 1
    [A]
    ${section}`;

  test('repeats a pattern of degrees over each chord', () => {
    const { bars } = parseScore(
      scoreOf("chords | C | Fm |\nlead | 1+3+5':2 |")
    );
    expect(bars.map(({ notes }) => notes[0]?.pitches)).toEqual([
      ['C4', 'E4', 'G4'].map(parsePitch),
      ['F4', 'Ab3', 'C5'].map(parsePitch),
    ]);
  });

  test('swings the off-beats and leaves the beats in place', () => {
    const score = parseScore(scoreOf('lead | A4:2 |'));
    expect([0.5, 1, 1.5].map(beat => timeOfBeat(score, beat))).toEqual([
      0.3, 0.5, 0.8,
    ]);
  });

  test('plays A4 at 440 Hz', () => {
    const { samples } = perform(scoreOf('lead | A4:2 |'));
    const rises = samples.filter(
      (sample, index) => sample > 0 && (samples[index - 1] ?? 0) <= 0
    );
    expect(Math.abs(rises.length - 440)).toBeLessThan(5);
  });

  test.each([
    ['lead | C4 D4 E4 |', 'has 3 beats, not 2'],
    ['lead | H4:2 |', '"H4" is not a note'],
    ['lead | C4:long |', 'needs a number above 0'],
    ['lead | 1:2 |', 'needs a line of chords'],
    ['drum | C4:2 |', 'A drum plays x'],
    ['tuba | C4:2 |', '"tuba" is not a voice'],
    ['chords | Cx |', '"Cx" is not a chord'],
    ['chords | C |\nlead | 7:2 |', 'C has no degree 7'],
    ['chords | C | F | G |\nlead | 1:2 | 5:2 |', 'do not fit into 3'],
  ])('refuses %j', (section, message) => {
    expect(() => parseScore(scoreOf(section))).toThrow(message);
  });
});
