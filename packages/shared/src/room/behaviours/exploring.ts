// Getting about the room and making use of its furniture.

import { at, type Behaviour } from './contract';
import { inTwoBouts, lookAbout, perhapsMeow } from './moves';
import { floorAwayFrom, isSunUp, onlyIf, openFloor, seatFor } from './places';

export const EXPLORING = {
  wander: {
    interests: [],
    pace: 'calm',
    share: 4,
    seconds: 10,
    traits: { energy: 1.8, boldness: 1.4 },
    plan: at(openFloor, turn => {
      const { script, seconds } = turn;
      lookAbout(script, 'sit', seconds * 0.3);
      script
        .goTo(floorAwayFrom(turn, script.seat.point))
        .act('sit', seconds * 0.3);
      perhapsMeow(turn, 0.1);
    }),
  },
  hideInBox: {
    interests: ['box'],
    pace: 'calm',
    share: 1.3,
    seconds: 24,
    traits: { boldness: 0.4 },
    plan: at(seatFor('box'), ({ script, seconds }) =>
      script
        .act('peek', seconds * 0.2)
        .act('crouch', seconds * 0.25)
        .act('peek', seconds * 0.3)
        .act('crouch', seconds * 0.25)
    ),
  },
  peekFromBox: {
    interests: ['box'],
    pace: 'calm',
    share: 1.5,
    seconds: 16,
    traits: { mischief: 1.6 },
    plan: at(seatFor('box'), inTwoBouts('peek', 'crouch')),
  },
  climbTree: {
    interests: ['tree'],
    pace: 'calm',
    share: 2.5,
    seconds: 18,
    traits: { energy: 1.6 },
    plan: at(seatFor('tree'), ({ script, seconds }) =>
      lookAbout(script, 'sit', seconds * 0.6).act('loaf', seconds * 0.4)
    ),
  },
  watchWindow: {
    interests: ['window'],
    pace: 'calm',
    share: 2.5,
    seconds: 28,
    plan: at(seatFor('window'), inTwoBouts('watchWindow')),
  },
  chatterAtBirds: {
    interests: ['window'],
    pace: 'lively',
    share: 0.8,
    seconds: 12,
    traits: { voice: 2 },
    plan: at(
      onlyIf(isSunUp, seatFor('window')),
      turn => {
        turn.script.act('watchWindow', 1.2, 'surprise').act('crouch', 2.5);
        perhapsMeow(turn, 0.4);
        turn.script.act('watchWindow', turn.seconds * 0.7);
      },
      'run'
    ),
  },
  scratch: {
    interests: ['scratcher'],
    pace: 'calm',
    share: 1.4,
    seconds: 9,
    plan: at(seatFor('scratcher'), inTwoBouts('scratch', 'stretch')),
  },
  nibblePlant: {
    interests: ['plant'],
    pace: 'calm',
    share: 0.7,
    seconds: 10,
    traits: { mischief: 2, appetite: 1.5 },
    plan: at(seatFor('plant'), inTwoBouts('eat', 'push')),
  },
  rubOnPlant: {
    interests: ['plant'],
    pace: 'calm',
    share: 0.6,
    seconds: 9,
    plan: at(seatFor('plant'), inTwoBouts('rub')),
  },
  pawAtWater: {
    interests: ['water'],
    pace: 'calm',
    share: 0.5,
    seconds: 9,
    traits: { mischief: 2.5 },
    weather: { hot: 2 },
    plan: at(seatFor('water'), ({ script, seconds }) =>
      script
        .act('crouch', seconds * 0.4)
        .act('push', seconds * 0.5)
        .act('sit', 1.2, 'surprise')
    ),
  },
} satisfies Record<string, Behaviour>;
