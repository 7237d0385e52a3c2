// How likes, dislikes, traits and times of day show in the room.

import { readPersonality } from '@pawchime/shared/personality/readPersonality';
import {
  INTERESTS,
  type Interest,
  type Level,
} from '@pawchime/shared/personality/types';
import { BEHAVIOURS } from '@pawchime/shared/room/behaviours/catalog';
import { distance } from '@pawchime/shared/room/simulation/motion';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import { timeSpent } from '@pawchime/shared/room/timeSpent';
import { MINUTE } from '@pawchime/shared/time/localTime';
import {
  activities,
  cat,
  hoursOn,
  MORNING,
  plainCats,
  setup,
  taipei,
  watchCats,
} from './support';

function interestsShown(simulation: RoomSimulation, until: number): Interest[] {
  return watchCats(simulation, until)
    .filter(({ id, hasArrived }) => id === 'a' && hasArrived)
    .flatMap(({ interests }) => interests);
}

test.each(INTERESTS)(
  'a fan of %s gives it twice the time, and a hater none',
  interest => {
    const cats = [
      cat('plain'),
      cat('fan', { likes: [interest] }),
      cat('hater', { dislikes: [interest] }),
    ];
    const seconds = timeSpent(
      setup({ cats, at: taipei('01-10', '12:00') }),
      12
    );
    expect(seconds('plain', interest)).toBeGreaterThan(0);
    expect(seconds('fan', interest)).toBeGreaterThan(
      2 * seconds('plain', interest)
    );
    expect(seconds('hater', interest)).toBe(0);
  }
);

test.each([1, 2, 3])(
  'a lone fan of beds doubles even a winter day in bed (seed %i)',
  seed => {
    const inBed = (likes: Interest[]) =>
      timeSpent(
        setup({
          seed,
          at: taipei('01-10', '00:00'),
          cats: [cat('a', { likes })],
        }),
        24
      )('a', 'bed');
    expect(inBed(['bed'])).toBeGreaterThan(2 * inBed([]));
  }
);

test.each([
  ['energy', 'zoomies'],
  ['affection', 'askForStrokes'],
  ['boldness', 'askForStrokes'],
  ['mischief', 'pushOffLedge'],
  ['appetite', 'waitByBowl'],
  ['voice', 'meow'],
  ['catSociability', 'napTogether'],
])('high %s means far more %s than low', (trait, behaviourId) => {
  const cats = [
    cat('high', { traits: { [trait]: 'high' } }),
    cat('low', { traits: { [trait]: 'low' } }),
    ...plainCats(2),
  ];
  const records = activities({ cats }, 12).filter(
    record => record.behaviourId === behaviourId
  );
  const hoursOf = (id: string) =>
    hoursOn(records, record => record.catId === id);
  expect(hoursOf('high')).toBeGreaterThan(2 * hoursOf('low'));
});

test('an energetic cat walks faster than a lazy one', () => {
  const speed = (energy: Level) => {
    const simulation = new RoomSimulation(
      setup({ cats: [cat('a', { traits: { energy } })] })
    );
    const walk = watchCats(simulation, MORNING + 120 * MINUTE).find(
      ({ behaviourId, segment }) =>
        behaviourId === 'wander' && segment.animation === 'walk'
    )?.segment;
    return walk
      ? distance(walk.from, walk.to) / (walk.endAt - walk.startAt)
      : NaN;
  };
  expect(speed('high')).toBeGreaterThan(1.5 * speed('low'));
});

test('a night owl plays at night', () => {
  const playFrom = (time: string) =>
    hoursOn(
      activities(
        {
          at: taipei('04-10', time),
          cats: [cat('a', { activeAt: ['night'] })],
        },
        6
      ),
      record => BEHAVIOURS[record.behaviourId].pace === 'lively'
    );
  expect(playFrom('22:00')).toBeGreaterThan(3 * playFrom('11:00'));
});

test.each(INTERESTS)(
  'a newly written liking for %s shows within half a minute',
  interest => {
    for (let seed = 0; seed < 5; seed++) {
      const others = plainCats(12);
      const simulation = new RoomSimulation(
        setup({ seed, cats: [...others, cat('a')] })
      );
      simulation.update(
        setup({ cats: [...others, cat('a', { likes: [interest] })] }),
        MORNING
      );
      expect(interestsShown(simulation, MORNING + MINUTE / 2)).toContain(
        interest
      );
    }
  }
);

test('several habits all show soon after the room opens, even on a cold night', () => {
  const likes: Interest[] = ['box', 'zoomies', 'bed'];
  const at = taipei('01-10', '22:00');
  const simulation = new RoomSimulation(
    setup({ at, cats: [...plainCats(5), cat('a', { likes })] })
  );
  expect(interestsShown(simulation, at + 1.2 * MINUTE)).toEqual(
    expect.arrayContaining(likes)
  );
});

test('a cat written as shy avoids the box and suns itself at the window in the morning', () => {
  const personality = readPersonality({
    personality: '怕生，不喜歡紙箱，早上在窗邊曬太陽',
    habits: '',
  });
  const cats = [{ id: 'a', personality }];
  const sunningFrom = (time: string) =>
    hoursOn(
      activities({ cats, at: taipei('04-10', time) }, 5),
      record => record.behaviourId === 'sunAtWindow'
    );
  expect(sunningFrom('06:00')).toBeGreaterThan(
    Math.max(1, 4 * sunningFrom('12:00'))
  );

  const simulation = new RoomSimulation(setup({ cats }));
  expect(simulation.view().cats[0]?.behaviourId).toBe('sunAtWindow');
  expect(simulation.pet('a', MORNING)).toBe('startle');
  expect(interestsShown(simulation, MORNING + 120 * MINUTE)).not.toContain(
    'box'
  );
});
