// Games that a cat plays by itself.

import { at, type Behaviour } from './contract';
import { pounceAt } from './moves';
import { floorAwayFrom, nearbyFloor, openFloor, seatFor } from './places';

export const GAME = {
  pace: 'lively',
  need: 'play',
  weather: { hot: 0.5 },
} as const;

const ZOOMIE_LAP_SECONDS = 2.2;
const SPIN_SECONDS = 0.35;

export const PLAYING = {
  playWithToy: {
    ...GAME,
    interests: ['toy'],
    share: 1.8,
    seconds: 12,
    traits: { energy: 2 },
    plan: at(seatFor('toy'), ({ script, seconds }) =>
      script
        .act('crouch', seconds * 0.15)
        .act('push', seconds * 0.3)
        .jumpTo(script.seat, 'pounce')
        .act('playFight', seconds * 0.3)
        .act('sit', seconds * 0.2, 'note')
    ),
  },
  zoomies: {
    ...GAME,
    interests: ['zoomies'],
    share: 0.9,
    seconds: 10,
    traits: { energy: 3 },
    plan: at(nearbyFloor, turn => {
      const { script, seconds } = turn;
      script.act('crouch', 0.8, 'surprise');
      for (let lap = 1; lap < seconds / ZOOMIE_LAP_SECONDS; lap++) {
        script
          .goTo(floorAwayFrom(turn, script.seat.point), 'run')
          .act('crouch', 0.35, 'dust');
      }
      script.act('sit', 2);
    }),
  },
  shadowWrestle: {
    ...GAME,
    interests: ['wrestling'],
    share: 0.8,
    seconds: 9,
    traits: { energy: 2, mischief: 1.5 },
    plan: at(openFloor, turn => {
      const shadow = openFloor(turn).point;
      turn.script.face(shadow).act('crouch', 1.5);
      pounceAt(turn, shadow)
        .act('playFight', turn.seconds * 0.4, 'dust')
        .turnRound()
        .act('playFight', turn.seconds * 0.3);
    }),
  },
  chaseTail: {
    ...GAME,
    interests: [],
    share: 0.4,
    seconds: 6,
    traits: { energy: 2.5 },
    plan: at(nearbyFloor, ({ script, seconds }) => {
      script.act('sit', 1, 'surprise');
      for (let spun = 0; spun < seconds / 2; spun += SPIN_SECONDS) {
        script.turnRound().act('run', SPIN_SECONDS, 'dust');
      }
      script.act('sit', 2);
    }),
  },
  stalkDust: {
    ...GAME,
    interests: [],
    share: 0.7,
    seconds: 7,
    traits: { energy: 2, boldness: 1.5 },
    plan: at(
      openFloor,
      turn => {
        for (const speck of [openFloor(turn).point, openFloor(turn).point]) {
          turn.script.face(speck).act('crouch', turn.seconds * 0.25);
          pounceAt(turn, speck).act('push', 1);
        }
      },
      'creep'
    ),
  },
} satisfies Record<string, Behaviour>;
