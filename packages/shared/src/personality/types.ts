// What the app understands of a cat from the words its keeper wrote.

import { localTime } from '../time/localTime';

export const TRAITS = [
  'energy',
  'affection',
  'boldness',
  'mischief',
  'appetite',
  'voice',
  'catSociability',
] as const;

export const INTERESTS = [
  'box',
  'tree',
  'bed',
  'window',
  'sun',
  'heater',
  'sofa',
  'toy',
  'scratcher',
  'water',
  'plant',
  'pushing',
  'wrestling',
  'zoomies',
  'grooming',
  'kneading',
  'petting',
] as const;

export const DAY_PARTS = ['morning', 'day', 'evening', 'night'] as const;

export type Trait = (typeof TRAITS)[number];
export type Level = 'high' | 'low';
export type Interest = (typeof INTERESTS)[number];
export type DayPart = (typeof DAY_PARTS)[number];

export interface Personality {
  traits: Partial<Record<Trait, Level>>;
  likes: Interest[];
  dislikes: Interest[];
  activeAt: DayPart[];
  /** For the liked interests that the text ties to a time of day. */
  habitTimes: Partial<Record<Interest, DayPart[]>>;
}

export function dayPartAt(at: number, timeZone: string): DayPart {
  const { hour } = localTime(at, timeZone);
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 11) return 'morning';
  return hour < 17 ? 'day' : 'evening';
}
