// Turns word lists into a prefix tree. The tree grows as texts walk it, so
// patterns that could spell millions of phrases cost little to load.

import type { Entry, Meaning } from '../vocabulary/entries';
import { keyOf } from './tokens';

/** A point in the tree: where all the patterns that lead here have got to. */
export interface Node {
  program: Program;
  positions: number[];
  branches: Branches | undefined;
}

export interface Branches {
  byToken: Map<string, Node>;
  /** After a space, which has room for fillers and negations. */
  space: Node | undefined;
  /** After `~`, which has room for a few words of any kind. */
  gap: Node | undefined;
  clauseStart: Node | undefined;
  clauseEnd: Node | undefined;
  /** What must follow (`>`) or must not (`!`) for a pattern to go on. */
  guards: { ahead: Node; wanted: boolean; next: Node }[];
  /** Of the patterns that end here, the first listed. */
  ending: Ending | undefined;
}

export interface Ending {
  meaning: Meaning;
  rank: number;
}

/** All of a language's patterns as one string, with its brackets paired up. */
interface Program {
  source: string;
  /** For each `(` and `|`, where the next `|` or `)` of its group is. */
  nextBar: Int32Array;
  guardEnds: Set<number>;
  entries: { end: number; meaning: Meaning }[];
  keys: Map<string, string>;
}

const WORD = /[a-z]+|\d+|[^]/uy;
const SIGNS = {
  ' ': 'space',
  '~': 'gap',
  '^': 'clauseStart',
  $: 'clauseEnd',
} as const;

export function compile(vocabulary: readonly Entry[]): Node {
  let source = '';
  const entries = vocabulary.map(({ meaning, patterns }) => {
    source += `${tidy(patterns)},`;
    return { end: source.length, meaning };
  });
  const nextBar = new Int32Array(source.length);
  const guardEnds = new Set<number>();
  const positions = [0];
  const open: { start: number; lastBar: number }[] = [];
  const signs = /[(|),]/g;
  while (signs.test(source)) {
    const at = signs.lastIndex - 1;
    const sign = source[at];
    const group = sign === ')' ? open.pop() : open[open.length - 1];
    if (sign === '(') open.push({ start: at, lastBar: at });
    else if (sign === ',' && !group) positions.push(at + 1);
    else if (sign !== ',' && group) {
      nextBar[group.lastBar] = at;
      group.lastBar = at;
      const prefix = source[group.start - 1];
      if (sign === ')' && (prefix === '!' || prefix === '>')) guardEnds.add(at);
    } else {
      const pattern = source.slice(positions[positions.length - 1], at + 1);
      throw new Error(`Unbalanced brackets in the pattern "${pattern}"`);
    }
  }
  positions.pop();
  const program = { source, nextBar, guardEnds, entries, keys: new Map() };
  return nodeAt(program, positions);
}

/** Drops the white space that is there only for the eye. */
const tidy = (patterns: string) =>
  patterns
    .trim()
    .replace(/\|\n */g, '|')
    .replace(/, |\n */g, ',')
    .replace(/ ~ /g, '~')
    .replace(/ (?=[!>$])/g, '');

const nodeAt = (program: Program, positions: number[]): Node => ({
  program,
  positions,
  branches: undefined,
});

export function branchesOf(node: Node): Branches {
  if (node.branches) return node.branches;
  const branches: Branches = {
    byToken: new Map(),
    space: undefined,
    gap: undefined,
    clauseStart: undefined,
    clauseEnd: undefined,
    guards: [],
    ending: undefined,
  };
  for (const at of node.positions) grow(branches, node.program, at);
  return (node.branches = branches);
}

function grow(branches: Branches, program: Program, at: number): void {
  const { source, nextBar, guardEnds } = program;
  const sign = source[at];
  switch (sign) {
    case '(': {
      let bar = at;
      for (; source[bar] !== ')'; bar = nextBar[bar] ?? 0) {
        grow(branches, program, bar + 1);
      }
      if (source[bar + 1] === '?') grow(branches, program, bar + 2);
      return;
    }
    case '|':
      return grow(branches, program, groupEnd(program, at));
    case ')':
    case '?':
      return guardEnds.has(at)
        ? addEnding(branches, program, at)
        : grow(branches, program, at + 1);
    case ',':
      return addEnding(branches, program, at);
    case '!':
    case '>':
      branches.guards.push({
        ahead: nodeAt(program, [at + 1]),
        wanted: sign === '>',
        next: nodeAt(program, [groupEnd(program, at + 1) + 1]),
      });
      return;
    case ' ':
    case '~':
    case '^':
    case '$':
      (branches[SIGNS[sign]] ??= nodeAt(program, [])).positions.push(at + 1);
      return;
    default:
      return addWord(branches, program, at);
  }
}

function groupEnd({ source, nextBar }: Program, from: number): number {
  let at = from;
  while (source[at] !== ')') at = nextBar[at] ?? 0;
  return at;
}

function addEnding(branches: Branches, { entries }: Program, rank: number) {
  if (branches.ending && branches.ending.rank < rank) return;
  const entry = entries.find(({ end }) => end > rank);
  if (entry) branches.ending = { meaning: entry.meaning, rank };
}

function addWord(branches: Branches, program: Program, at: number) {
  WORD.lastIndex = at;
  const word = WORD.exec(program.source)?.[0] ?? '';
  let key = program.keys.get(word);
  if (key === undefined) program.keys.set(word, (key = keyOf(word)));
  const end = at + word.length;
  const known = branches.byToken.get(key);
  if (known) known.positions.push(end);
  else branches.byToken.set(key, nodeAt(program, [end]));
  if (program.source[end] === '?') grow(branches, program, end);
}
