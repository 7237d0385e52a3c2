// Note names and chord symbols. A pitch is a MIDI number: middle C is 60.

const LETTERS = 'C D EF G A B';

/** Semitones above the root, by the degree that a score writes. */
type Degrees = Readonly<Record<string, number>>;

const MAJOR = { 1: 0, 3: 4, 5: 7 };
const MINOR = { 1: 0, 3: 3, 5: 7 };
const QUALITIES: Readonly<Record<string, Degrees>> = {
  '': MAJOR,
  m: MINOR,
  sus2: { ...MAJOR, 3: 2 },
  sus4: { ...MAJOR, 3: 5 },
  '7': { ...MAJOR, 7: 10 },
  '9': { ...MAJOR, 7: 10, 9: 2 },
  '7b9': { ...MAJOR, 7: 10, 9: 1 },
  maj9: { ...MAJOR, 7: 11, 9: 2 },
  m9: { ...MINOR, 7: 10, 9: 2 },
  // For where the ninth would leave the key: the root stands in for it.
  m7: { ...MINOR, 7: 10, 9: 0 },
};

export interface Chord {
  symbol: string;
  root: number;
  degrees: Degrees;
}

function semitonesAboveC(name: string): number {
  const shift = Number(name[1] === '#') - Number(name[1] === 'b');
  return LETTERS.indexOf(name.charAt(0)) + shift;
}

export function parsePitch(text: string): number {
  const [, name, octave] = /^([A-G][#b]?)(\d)$/.exec(text) ?? [];
  if (!name) throw new Error(`"${text}" is not a note`);
  return 12 * (Number(octave) + 1) + semitonesAboveC(name);
}

export function parseChord(symbol: string): Chord {
  const [, name, quality = ''] = /^([A-G][#b]?)(.*)$/.exec(symbol) ?? [];
  const degrees = QUALITIES[quality];
  if (!name || !degrees) throw new Error(`"${symbol}" is not a chord`);
  return { symbol, root: semitonesAboveC(name), degrees };
}

function withinOctave(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

/** The first such note from `lowest` up, which keeps chord changes smooth. */
export function pitchOfDegree(
  chord: Chord,
  degree: string,
  lowest: number
): number {
  const interval = chord.degrees[degree];
  if (interval === undefined) {
    throw new Error(`${chord.symbol} has no degree ${degree}`);
  }
  return lowest + withinOctave(chord.root + interval - lowest);
}

export function isInChord(pitch: number, chord: Chord): boolean {
  return Object.values(chord.degrees).includes(
    withinOctave(pitch - chord.root)
  );
}

export function hertzOf(pitch: number): number {
  return 440 * 2 ** ((pitch - 69) / 12);
}
