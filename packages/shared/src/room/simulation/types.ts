// What goes into the room's simulation and what a screen reads from it.

import type { AnimationId } from '../../cats/animationIds';
import type { Facing } from '../../cats/look';
import type { Interest, Personality } from '../../personality/types';
import type { Ambience } from '../ambience';
import type { BehaviourId } from '../behaviours/catalog';
import type { PlacedItem } from '../furniture/types';
import type { EffectId } from '../scenery/effects';
import type { Motion } from './motion';

/** `air` is a jump or a climb. */
export type Place = 'floor' | 'on' | 'inside' | 'sill' | 'air';

export interface RoomCat {
  id: string;
  personality: Personality;
  /** 0 to 100. A happy cat hums. */
  mood?: number;
  /** An angel never waits for food. */
  isAngel?: boolean;
}

export interface RoomContents {
  cats: readonly RoomCat[];
  items: readonly PlacedItem[];
  /** The souvenirs that lie on the floor. */
  souvenirIds?: readonly string[];
}

export interface RoomSetup extends RoomContents {
  seed: number;
  at: number;
  timeZone: string;
  /** Hears of each activity once it is over. */
  onActivity?: (record: ActivityRecord) => void;
}

/** A stretch of a cat's plan with one animation. */
export interface Segment extends Motion {
  animation: AnimationId;
  facing: Facing;
  place: Place;
  /** The item that the cat is on or inside. */
  itemId: string | null;
  effect: EffectId | null;
}

export interface CatView {
  id: string;
  segment: Segment;
  behaviourId: BehaviourId;
  /** False while the cat is still on its way there. */
  hasArrived: boolean;
  interests: readonly Interest[];
  partnerId: string | null;
}

export interface ObjectView {
  id: string;
  /** `resting` on its ledge, `fallen` from it, or a `souvenir` on the floor. */
  state: 'resting' | 'fallen' | 'souvenir';
  /** What to draw: a ledge's `objectId` or a souvenir's id. */
  objectId: string;
  motion: Motion;
}

/** Each part keeps its identity until it changes. */
export interface RoomView {
  ambience: Ambience;
  hasFood: boolean;
  cats: readonly CatView[];
  objects: readonly ObjectView[];
}

export interface ActivityRecord {
  catId: string;
  behaviourId: BehaviourId;
  /** The behaviour's own, and those of the place where it happened. */
  interests: readonly Interest[];
  /** From the cat's arrival: the walk there does not count. */
  startAt: number;
  endAt: number;
  place: Place;
  /** The item that the cat was on, inside or beside. */
  itemId: string | null;
  partnerId: string | null;
}
