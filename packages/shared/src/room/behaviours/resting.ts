// Naps and lounging, and how cats cope with cold and heat.

import { likesAny } from '../simulation/temperament';
import { at, type Behaviour, type Turn } from './contract';
import { lookAbout, nap } from './moves';
import {
  inSunbeam,
  isSunUp,
  nearbyFloor,
  onlyIf,
  openFloor,
  seatFor,
  settledSeatFor,
} from './places';

const NAP = { pace: 'asleep', need: 'sleep', seconds: 170 } as const;
const CURL = {
  pace: 'asleep',
  share: 48,
  seconds: 170,
  weather: { cold: 1, mild: 0, hot: 0 },
} as const;

/** In winter, a cat that loves its bed does not wait for the cold of night. */
function wantsWarmBed({ room, cat }: Turn): boolean {
  const { temperature, season } = room.conditions.ambience;
  return (
    temperature === 'cold' || (season === 'winter' && likesAny(cat, ['bed']))
  );
}

function curlUp(turn: Turn): void {
  turn.script.act('loaf', 3, 'shiver');
  nap(turn, 'curl');
}

function napCurled(turn: Turn): void {
  nap(turn, 'curl');
}

function lounge({ script, seconds }: Turn): void {
  lookAbout(script, 'loaf', seconds);
}

export const RESTING = {
  napOnFloor: {
    ...NAP,
    interests: [],
    share: 22,
    traits: { energy: 0.5 },
    plan: at(openFloor, nap),
  },
  napInBed: {
    ...NAP,
    interests: ['bed'],
    share: 5,
    traits: { energy: 0.6 },
    plan: at(settledSeatFor('bed'), nap),
  },
  napInBox: {
    ...NAP,
    interests: ['box'],
    share: 3,
    traits: { energy: 0.6, boldness: 0.6 },
    plan: at(settledSeatFor('box'), napCurled),
  },
  napOnSofa: {
    ...NAP,
    interests: ['sofa'],
    share: 5,
    traits: { energy: 0.6 },
    plan: at(settledSeatFor('sofa'), nap),
  },
  napUpHigh: {
    ...NAP,
    interests: ['tree'],
    share: 4,
    traits: { energy: 0.6, boldness: 0.7 },
    plan: at(settledSeatFor('tree'), napCurled),
  },
  loaf: {
    interests: [],
    pace: 'calm',
    share: 3,
    seconds: 22,
    traits: { energy: 0.5 },
    plan: at(openFloor, lounge),
  },
  loafInBed: {
    interests: ['bed'],
    pace: 'calm',
    share: 1,
    seconds: 24,
    plan: at(settledSeatFor('bed'), lounge),
  },
  loungeOnSofa: {
    interests: ['sofa'],
    pace: 'calm',
    share: 1.5,
    seconds: 24,
    plan: at(seatFor('sofa'), lounge),
  },
  sunbathe: {
    interests: ['sun'],
    pace: 'calm',
    share: 3,
    seconds: 36,
    weather: { hot: 0.2 },
    plan: at(inSunbeam, ({ script, seconds }) =>
      script
        .act('stretch', 2)
        .act('loaf', seconds * 0.3)
        .act('sprawl', seconds * 0.7)
    ),
  },
  sunAtWindow: {
    interests: ['sun', 'window'],
    pace: 'calm',
    share: 1,
    seconds: 36,
    weather: { hot: 0.2 },
    plan: at(onlyIf(isSunUp, settledSeatFor('window')), ({ script, seconds }) =>
      script
        .act('watchWindow', seconds * 0.25)
        .act('yawn', 1.6)
        .act('loaf', seconds * 0.75)
    ),
  },
  warmUp: {
    interests: ['heater'],
    pace: 'calm',
    share: 1.2,
    seconds: 26,
    weather: { cold: 2.5, hot: 0.1 },
    plan: at(seatFor('heater'), ({ script, seconds }) =>
      script.act('sit', seconds * 0.3).act('loaf', seconds * 0.7)
    ),
  },
  napByHeater: {
    ...NAP,
    interests: ['heater'],
    share: 2,
    weather: { cold: 1.5, hot: 0 },
    plan: at(settledSeatFor('heater'), nap),
  },
  curlInBed: {
    ...CURL,
    interests: ['bed'],
    weather: { ...CURL.weather, mild: 0.25 },
    plan: at(onlyIf(wantsWarmBed, settledSeatFor('bed')), curlUp),
  },
  curlOnFloor: {
    ...CURL,
    interests: [],
    plan: at(
      onlyIf(turn => !seatFor('bed')(turn), nearbyFloor),
      curlUp
    ),
  },
  sprawl: {
    interests: [],
    pace: 'asleep',
    share: 110,
    seconds: 130,
    weather: { cold: 0, mild: 0, hot: 1 },
    plan: at(openFloor, ({ script, seconds }) =>
      script
        .act('sprawl', seconds * 0.6, 'heat')
        .turnRound()
        .act('sprawl', seconds * 0.4, 'sleep')
        .act('stretch', 2)
    ),
  },
} satisfies Record<string, Behaviour>;
