// Eating, washing and the small things that a cat does between bigger ones.

import { at, type Behaviour } from './contract';
import { inTwoBouts, lookAbout, MEOW_SECONDS, perhapsMeow } from './moves';
import {
  hereabouts,
  nearbyFloor,
  onlyIf,
  seatFor,
  settledSeatFor,
} from './places';

const HUMMING_MOOD = 80;

export const EVERYDAY = {
  eat: {
    interests: [],
    pace: 'calm',
    share: 0.8,
    seconds: 12,
    need: 'food',
    traits: { appetite: 4 },
    plan: turn => {
      const { room, cat, script } = turn;
      const seat = room.servings > 0 && settledSeatFor('food')(turn);
      if (!seat) return false;
      script.goTo(
        seat,
        cat.personality.traits.appetite === 'high' ? 'run' : 'walk'
      );
      inTwoBouts('eat')(turn)
        .causing(() => (room.servings = Math.max(0, room.servings - 1)))
        .act('sit', 2, 'note');
      return true;
    },
  },
  waitByBowl: {
    interests: [],
    pace: 'calm',
    share: 0.6,
    seconds: 12,
    traits: { appetite: 4 },
    plan: at(
      onlyIf(
        ({ room, cat }) => room.servings === 0 && !cat.isAngel,
        seatFor('food')
      ),
      ({ script, seconds }) =>
        script.act('sit', seconds * 0.6).act('loaf', seconds * 0.4)
    ),
  },
  drink: {
    interests: ['water'],
    pace: 'calm',
    share: 1,
    seconds: 9,
    need: 'water',
    weather: { hot: 3 },
    plan: at(seatFor('water'), inTwoBouts('drink')),
  },
  groom: {
    interests: ['grooming'],
    pace: 'calm',
    share: 3,
    seconds: 14,
    plan: at(hereabouts, inTwoBouts('groom')),
  },
  knead: {
    interests: ['kneading'],
    pace: 'calm',
    share: 1.3,
    seconds: 13,
    traits: { affection: 1.5 },
    plan: at(
      turn => seatFor('kneading')(turn) ?? nearbyFloor(turn),
      ({ script, seconds }) =>
        script
          .act('knead', seconds * 0.6)
          .act('knead', seconds * 0.2, 'hearts')
          .act('loaf', seconds * 0.2)
    ),
  },
  stretch: {
    interests: [],
    pace: 'calm',
    share: 1,
    seconds: 4,
    plan: at(hereabouts, ({ script }) =>
      script.act('stretch', 2.2).act('sit', 2)
    ),
  },
  yawn: {
    interests: [],
    pace: 'calm',
    share: 0.7,
    seconds: 4,
    traits: { energy: 0.5 },
    plan: at(hereabouts, ({ script }) =>
      script.act('yawn', 1.6).act('sit', 2.5)
    ),
  },
  meow: {
    interests: [],
    pace: 'calm',
    share: 0.6,
    seconds: 5,
    traits: { voice: 8 },
    plan: at(hereabouts, ({ script }) =>
      script.act('meow', MEOW_SECONDS).act('sit', 3.5)
    ),
  },
  hum: {
    interests: [],
    pace: 'calm',
    share: 2.5,
    seconds: 5,
    plan: at(
      onlyIf(({ cat }) => (cat.mood ?? 0) >= HUMMING_MOOD, hereabouts),
      ({ script, seconds }) => script.act('sit', seconds, 'note')
    ),
  },
  sit: {
    interests: [],
    pace: 'calm',
    share: 2,
    seconds: 9,
    plan: at(hereabouts, turn => {
      lookAbout(turn.script, 'sit', turn.seconds);
      perhapsMeow(turn, 0.1);
    }),
  },
} satisfies Record<string, Behaviour>;
