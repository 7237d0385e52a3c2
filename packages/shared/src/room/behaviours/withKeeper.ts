// What cats do with the user. Those with no share start only when prompted.

import type { AnimationId } from '../../cats/animationIds';
import type { SpotUse } from '../furniture/types';
import { distance } from '../simulation/motion';
import { at, type Behaviour, type Turn } from './contract';
import { inTwoBouts, perhapsMeow, pounceAt } from './moves';
import {
  floorNear,
  freeSeat,
  FRONT,
  frontOfRoom,
  hidingPlace,
  onlyIf,
  onTheSpot,
} from './places';

const PROMPTED = { interests: [], pace: 'calm', share: 0 } as const;
/** A cat this near the front has no need to come closer. */
const WITHIN_REACH = 48;
/** Where each chaser lands, from under the toy, so that they do not pile up. */
const SIDES_OF_TOY = [
  { x: -13, y: 0 },
  { x: 13, y: 0 },
  { x: -26, y: 16 },
  { x: 26, y: -16 },
] as const;
/** A chaser crouches this many times as far out as it will land. */
const RUN_UP = 2.2;

const POSE_FOR_USE: Partial<Record<SpotUse, AnimationId>> = {
  box: 'peek',
  tree: 'sit',
  window: 'watchWindow',
  toy: 'push',
  scratcher: 'scratch',
  water: 'drink',
  plant: 'rub',
  pushing: 'sit',
  kneading: 'knead',
  food: 'sit',
};

function nuzzle(turn: Turn): void {
  const { script, seconds } = turn;
  script.act('sit', seconds * 0.15);
  perhapsMeow(turn, 0.4);
  script
    .act('rub', seconds * 0.3, 'hearts')
    .turnRound()
    .act('rub', seconds * 0.25)
    .act('sit', seconds * 0.3);
}

function chaseToy(turn: Turn): boolean {
  const { room, cat, script, seconds } = turn;
  if (!room.toy) return false;
  const below = room.seating.floor.nearestCell(room.toy).point;
  const chasers = room.cats.filter(
    other => other === cat || other.activity?.behaviourId === 'chaseToy'
  );
  const side = SIDES_OF_TOY[chasers.indexOf(cat)] ?? SIDES_OF_TOY[0];
  const beside = (reach: number) => ({
    x: below.x + side.x * reach,
    y: below.y + side.y * reach,
  });
  script
    .goTo(floorNear(turn, beside(RUN_UP), 3), 'run')
    .face(room.toy)
    .act('crouch', seconds * 0.4);
  pounceAt(turn, beside(1));
  script.face(room.toy).act('playFight', seconds * 0.4);
  return true;
}

export const WITH_KEEPER = {
  askForStrokes: {
    interests: ['petting'],
    pace: 'calm',
    share: 1.4,
    seconds: 13,
    traits: { affection: 4, boldness: 2 },
    plan: at(frontOfRoom, nuzzle),
  },
  enjoyStrokes: {
    ...PROMPTED,
    interests: ['petting'],
    seconds: 4,
    plan: at(onTheSpot, ({ script }) =>
      script.act('petted', 2.6, 'hearts').act('sit', 1.4)
    ),
  },
  comeCloser: {
    ...PROMPTED,
    interests: ['petting'],
    seconds: 10,
    plan: at(
      onlyIf(
        ({ cat, script }) =>
          cat.personality.traits.affection === 'high' &&
          distance(script.seat.point, FRONT) > WITHIN_REACH,
        frontOfRoom
      ),
      nuzzle
    ),
  },
  shrugOff: {
    ...PROMPTED,
    seconds: 4,
    plan: at(onTheSpot, ({ script }) =>
      script.act('petted', 0.8).turnRound().act('sit', 3.2)
    ),
  },
  startle: {
    ...PROMPTED,
    seconds: 1,
    plan: at(onTheSpot, ({ script }) => script.act('crouch', 1.2, 'surprise')),
  },
  hideAway: {
    ...PROMPTED,
    seconds: 14,
    plan: at(
      hidingPlace,
      ({ script, seconds }) => {
        const pose = script.seat.place === 'inside' ? 'peek' : 'loaf';
        script
          .act('crouch', seconds * 0.3)
          .act(pose, seconds * 0.55)
          .act(pose, 2, 'hearts');
      },
      'run'
    ),
  },
  greet: { ...PROMPTED, seconds: 11, plan: at(frontOfRoom, nuzzle, 'run') },
  greetFromAfar: {
    ...PROMPTED,
    seconds: 6,
    plan: at(onTheSpot, ({ script, seconds }) =>
      script.act('sit', 1.2, 'surprise').act('sit', seconds, 'note')
    ),
  },
  chaseToy: {
    ...PROMPTED,
    interests: ['toy'],
    pace: 'lively',
    seconds: 2,
    plan: chaseToy,
  },
  visitItem: {
    ...PROMPTED,
    seconds: 20,
    plan: at(
      turn => freeSeat(turn, seat => seat.itemId === turn.itemId),
      turn => {
        const [use] = turn.script.seat.uses;
        inTwoBouts((use && POSE_FOR_USE[use]) ?? 'loaf')(turn);
      }
    ),
  },
  /** From furniture that the user has moved. */
  leapClear: {
    ...PROMPTED,
    seconds: 2,
    plan: turn => {
      const { script, seconds } = turn;
      const point = script.loseFooting();
      script
        .jumpTo(floorNear(turn, point, 3))
        .act('crouch', 0.8, 'surprise')
        .act('sit', seconds);
      return true;
    },
  },
} satisfies Record<string, Behaviour>;
