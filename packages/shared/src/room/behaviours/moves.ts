// Short sequences that several behaviours share.

import type { AnimationId } from '../../cats/animationIds';
import type { Point } from '../../pixels/image';
import { withinWalls } from '../simulation/cells';
import { distance } from '../simulation/motion';
import type { Script } from '../simulation/script';
import { floorSeat } from '../simulation/seats';
import { traitFactor } from '../simulation/temperament';
import type { Turn } from './contract';

export const MEOW_SECONDS = 1.4;
const LONGEST_POUNCE = 30;

/** Settles, sleeps, turns over once and wakes with a yawn. */
export function nap(
  { script, seconds }: Pick<Turn, 'script' | 'seconds'>,
  pose: AnimationId = 'sleep'
): void {
  script
    .act('loaf', 2)
    .act(pose, seconds * 0.55, 'sleep')
    .act('loaf', 1.5)
    .turnRound()
    .act(pose, seconds * 0.45, 'sleep')
    .act('yawn', 1.6);
}

/** Meows with this chance: more often if talkative, hardly ever if quiet. */
export function perhapsMeow({ room, cat, script }: Turn, chance: number): void {
  if (room.random() < chance * traitFactor(cat, 'voice', 5))
    script.act('meow', MEOW_SECONDS);
}

/** Holds a pose, looking one way and then the other. */
export function lookAbout(
  script: Script,
  pose: AnimationId,
  seconds: number
): Script {
  return script
    .act(pose, seconds * 0.6)
    .turnRound()
    .act(pose, seconds * 0.4);
}

/** Keeps at something, with a short rest in the middle. */
export function inTwoBouts(animation: AnimationId, rest: AnimationId = 'sit') {
  return ({ script, seconds }: Turn): Script =>
    script
      .act(animation, seconds * 0.5)
      .act(rest, 1.6)
      .act(animation, seconds * 0.4);
}

/** Leaps toward the point, or straight up if furniture is in the way. */
export function pounceAt({ room, script }: Turn, target: Point): Script {
  const from = script.seat.point;
  const reach = Math.min(1, LONGEST_POUNCE / distance(from, target));
  const landing = {
    x: withinWalls(Math.round(from.x + (target.x - from.x) * reach)),
    y: Math.round(from.y + (target.y - from.y) * reach),
  };
  const { floor } = room.seating;
  const isClear =
    floor.isOpenAt(landing.x, landing.y) && floor.isClearBetween(from, landing);
  return script
    .face(target)
    .jumpTo(isClear ? floorSeat(landing) : script.seat, 'pounce');
}
