// The cues that every language has lines for. A line speaks of its own cue
// only: one that named a box anywhere else could reach a cat that hates boxes.

import type { DayPart, Interest, Level, Trait } from '../../personality/types';
import type { Temperature } from '../../room/ambience';
import type { SpeechActivity } from '../types';

export type Lines = readonly string[];

export type TraitLines = Record<Trait, Record<Level, Lines>>;

/** `likes` and `dislikes` are said at any time, `doing` only in the act. */
export type InterestLines = Record<
  Interest,
  Record<'doing' | 'likes' | 'dislikes', Lines>
>;

export type WalkCue = 'none' | 'some' | 'long' | 'justBack';

export interface MomentLines {
  activity: Record<Exclude<SpeechActivity, Interest>, Lines>;
  /** No cat is ever sad, so calm is as low as speech goes. */
  mood: Record<'calm' | 'happy', Lines>;
  temperature: Record<Temperature, Lines>;
  dayPart: Record<DayPart, Lines>;
  /** For a cat that is written to be active at this time of day. */
  liveliest: Record<DayPart, Lines>;
  walk: Record<WalkCue, Lines>;
  /** A big eater's hunger jokes, kept apart so that no angel tells them. */
  peckish: Lines;
  angel: Lines;
  visitor: Lines;
  /** They fit every cat, and outnumber the lines that are remembered. */
  general: readonly [string, ...string[]];
}

export interface LineBook extends MomentLines {
  traits: TraitLines;
  interests: InterestLines;
}
