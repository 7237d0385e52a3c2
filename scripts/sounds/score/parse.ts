// Reads a text score into timed notes. docs/sound.md describes the format.

import { isDrum, type DrumId } from '../synth/drums';
import { isInstrument, type InstrumentId } from '../synth/instruments';
import { parseChord, parsePitch, pitchOfDegree, type Chord } from './harmony';

interface Voice {
  name: string;
  instrument: InstrumentId | DrumId;
  level: number;
  /** Chord degrees are played in the octave from this pitch up. */
  lowest: number;
}

export interface Note {
  voice: Voice;
  /** Counted from the start of the bar. */
  beat: number;
  beats: number;
  /** Empty for a drum. */
  pitches: number[];
}

interface Bar {
  chord: Chord | undefined;
  notes: Note[];
}

interface Score {
  tempo: number;
  beatsPerBar: number;
  /** The share of a beat taken by its first half; 0.5 is straight. */
  swing: number;
  echo: number;
  bars: Bar[];
}

/** The text of a block's lines, by their first word. */
type Block = Map<string, string[]>;

const wordsOf = (text: string) => text.trim().split(/\s+/);

function readBlock(text: string): Block {
  const block: Block = new Map();
  for (const line of text.split('\n')) {
    const [key, ...rest] = wordsOf(line);
    if (key) block.set(key, [...(block.get(key) ?? []), rest.join(' ')]);
  }
  return block;
}

function parseAmount(text: string | undefined, what: string): number {
  const amount = Number(text);
  if (!(amount > 0)) throw new Error(`${what} needs a number above 0`);
  return amount;
}

function parseVoice(line: string): Voice {
  const [name = '', instrument = '', level, lowest = 'C4'] = wordsOf(line);
  if (!isInstrument(instrument) && !isDrum(instrument)) {
    throw new Error(`"${instrument}" is not an instrument`);
  }
  return {
    name,
    instrument,
    level: parseAmount(level, `The level of ${name}`),
    lowest: parsePitch(lowest),
  };
}

function parsePitches(
  text: string,
  voice: Voice,
  chord: Chord | undefined
): number[] {
  if (isDrum(voice.instrument)) {
    if (text !== 'x') throw new Error(`A drum plays x, not "${text}"`);
    return [];
  }
  return text.split('+').map(name => {
    const [, degree, octaves = ''] = /^(\d)('*)$/.exec(name) ?? [];
    if (!degree) return parsePitch(name);
    if (!chord) throw new Error(`Degree ${degree} needs a line of chords`);
    return pitchOfDegree(chord, degree, voice.lowest) + 12 * octaves.length;
  });
}

function parseBar(
  text: string,
  voice: Voice,
  chord: Chord | undefined,
  beatsPerBar: number
): Note[] {
  const notes: Note[] = [];
  let beat = 0;
  for (const word of wordsOf(text)) {
    const [sound = '', length = '1'] = word.split(':');
    const beats = parseAmount(length, `The length of "${word}"`);
    if (sound !== '-') {
      notes.push({
        voice,
        beat,
        beats,
        pitches: parsePitches(sound, voice, chord),
      });
    }
    beat += beats;
  }
  if (Math.abs(beat - beatsPerBar) > 1e-9) {
    throw new Error(
      `${voice.name} "${text}" has ${beat} beats, not ${beatsPerBar}`
    );
  }
  return notes;
}

function barsOf(lines: readonly string[] = []): string[] {
  return lines
    .flatMap(line => line.split('|'))
    .map(bar => bar.trim())
    .filter(Boolean);
}

function parseSection(
  block: Block,
  voices: readonly Voice[],
  beatsPerBar: number
): Bar[] {
  const chords = barsOf(block.get('chords')).map(parseChord);
  const parts = [...block]
    .filter(([name]) => name !== 'chords')
    .map(([name, lines]) => {
      const voice = voices.find(each => each.name === name);
      if (!voice) throw new Error(`"${name}" is not a voice`);
      return { voice, bars: barsOf(lines) };
    });
  const length =
    chords.length || Math.max(...parts.map(({ bars }) => bars.length));
  for (const { voice, bars } of parts) {
    if (length % bars.length !== 0) {
      throw new Error(
        `${bars.length} bars of ${voice.name} do not fit into ${length}`
      );
    }
  }
  return Array.from({ length }, (_, index) => ({
    chord: chords[index],
    notes: parts.flatMap(({ voice, bars }) =>
      parseBar(
        bars[index % bars.length] ?? '',
        voice,
        chords[index],
        beatsPerBar
      )
    ),
  }));
}

export function parseScore(text: string): Score {
  const [headerText = '', ...sections] = text.split('[');
  const header = readBlock(headerText);
  const setting = (name: string, fallback?: string) =>
    parseAmount(header.get(name)?.[0] ?? fallback, name);
  const beatsPerBar = setting('beats');
  const voices = (header.get('voice') ?? []).map(parseVoice);
  const form = wordsOf(header.get('form')?.[0] ?? 'A');
  const bars = form.flatMap(name => {
    const section = sections.find(each => each.startsWith(`${name}]`));
    if (!section) throw new Error(`There is no section [${name}]`);
    const block = readBlock(section.slice(name.length + 1));
    return parseSection(block, voices, beatsPerBar);
  });
  return {
    tempo: setting('tempo'),
    beatsPerBar,
    swing: setting('swing', '0.5'),
    echo: setting('echo', '0.3'),
    bars,
  };
}

/** Seconds from the start of the score, with swing applied. */
export function timeOfBeat({ tempo, swing }: Score, beat: number): number {
  const part = beat % 1;
  const swung =
    part <= 0.5 ? 2 * part * swing : 1 - 2 * (1 - part) * (1 - swing);
  return ((Math.floor(beat) + swung) * 60) / tempo;
}

export function secondsOfScore(score: Score): number {
  return timeOfBeat(score, score.bars.length * score.beatsPerBar);
}
