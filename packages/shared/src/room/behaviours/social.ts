// What two cats do together.

import { together, type Behaviour } from './contract';
import { floorAwayFrom, floorNear } from './places';
import { GAME } from './playing';

const CHASE_LAP_SECONDS = 3;

export const SOCIAL = {
  playFight: {
    ...GAME,
    interests: ['wrestling'],
    share: 2.2,
    seconds: 8,
    traits: { energy: 2, mischief: 2, catSociability: 1.5 },
    plan: together(({ script, seconds }, partner) => {
      script.act('crouch', 1).act('push', 0.8);
      partner.act('crouch', 1).act('sit', 0.8, 'surprise');
      for (const fighter of [script, partner]) {
        fighter
          .act('playFight', seconds * 0.35, 'dust')
          .jumpTo(fighter.seat, 'pounce')
          .act('playFight', seconds * 0.3, 'dust')
          .act('sit', 1);
      }
    }),
  },
  chase: {
    ...GAME,
    interests: [],
    share: 2.5,
    seconds: 10,
    traits: { energy: 2.5, catSociability: 3 },
    plan: together(({ room, script, seconds }, partner) => {
      let [chaser, runner] = [script, partner];
      for (let lap = 0; lap < seconds / CHASE_LAP_SECONDS; lap++) {
        chaser.act('push', 0.6).act('crouch', 0.4);
        runner.act('crouch', 0.6, 'surprise');
        runner.goTo(
          floorAwayFrom({ room, cat: runner.cat }, runner.seat.point),
          'run'
        );
        chaser.goTo(
          floorNear({ room, cat: chaser.cat }, runner.seat.point, 3),
          'run'
        );
        runner.face(chaser.seat.point).waitFor(chaser, 'crouch');
        chaser.face(runner.seat.point).waitFor(runner, 'crouch');
        [chaser, runner] = [runner, chaser];
      }
      runner.act('sit', 1.5, 'note');
    }),
  },
  groomEachOther: {
    interests: ['grooming'],
    pace: 'calm',
    share: 1.5,
    seconds: 14,
    traits: { catSociability: 5 },
    plan: together(({ script, seconds }, partner) => {
      script.act('groom', seconds / 2).act('petted', seconds / 2, 'hearts');
      partner.act('petted', seconds / 2, 'hearts').act('groom', seconds / 2);
    }),
  },
  touchNoses: {
    interests: [],
    pace: 'calm',
    share: 1,
    seconds: 5,
    traits: { catSociability: 5 },
    plan: together(({ script, seconds }, partner) => {
      script.act('sit', 1).act('rub', seconds * 0.7, 'hearts');
      partner.act('sit', 1.5).act('rub', seconds * 0.6);
    }),
  },
  napTogether: {
    interests: [],
    pace: 'asleep',
    share: 12,
    seconds: 150,
    need: 'sleep',
    traits: { catSociability: 5, energy: 0.7 },
    weather: { cold: 0.3, hot: 0 },
    plan: together(({ script, seconds }, partner) => {
      script
        .act('loaf', 3, 'hearts')
        .act('sleep', seconds, 'sleep')
        .act('yawn', 1.6);
      partner.act('loaf', 3).act('curl', seconds).act('stretch', 2);
    }),
  },
} satisfies Record<string, Behaviour>;
