// Which cats get on, and whom a cat asks to share a nap or a game.

import { pickWeighted } from '../../random/random';
import type { Behaviour, Turn } from '../behaviours/contract';
import type { Cat } from './state';
import { dislikesAny, likesAny, traitFactor, urge } from './temperament';
import type { RoomCat } from './types';

/** A cat in a crowd considers only this many others. */
const MOST_CONSIDERED = 8;

export function hashOf(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
  }
  return hash;
}

/** Mutual and lasting: part chemistry, part shared likes, part sociability. */
export function friendship(a: RoomCat, b: RoomCat): number {
  const chemistry = ((hashOf(a.id) ^ hashOf(b.id)) >>> 0) / 2 ** 32;
  return (
    (0.3 + 2 * chemistry ** 2) *
    (likesAny(a, b.personality.likes) ? 2 : 1) *
    traitFactor(a, 'catSociability', 3) *
    traitFactor(b, 'catSociability', 3)
  );
}

/** The chance that the cat joins in; 1 or more is a sure yes. */
function willingness(
  cat: Cat,
  { interests, pace }: Behaviour,
  now: number
): number {
  if (dislikesAny(cat, interests)) return 0;
  if (likesAny(cat, interests)) return 3;
  const suitability =
    pace === 'lively'
      ? traitFactor(cat, 'energy', 2) * traitFactor(cat, 'boldness', 2)
      : traitFactor(cat, 'energy', 0.7);
  return (
    0.6 *
    suitability *
    traitFactor(cat, 'catSociability', 8) *
    urge(cat, 'company', now) ** 2
  );
}

/** A cat that is free and agrees to join in. */
export function findPartner({
  room,
  cat,
  behaviour,
  isAvailable,
}: Turn): Cat | undefined {
  const { cats, random, now } = room;
  const first = Math.floor(random() * cats.length);
  const considered = cats.filter(
    (other, index) =>
      (index + first) % cats.length < MOST_CONSIDERED &&
      other !== cat &&
      isAvailable(other)
  );
  const asked = pickWeighted(
    random,
    considered,
    other => friendship(cat, other) * willingness(other, behaviour, now)
  );
  return asked && random() < willingness(asked, behaviour, now)
    ? asked
    : undefined;
}
