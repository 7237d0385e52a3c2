// How cats answer the user: strokes, food, the toy, tidying and coming home.

import type { Personality } from '@pawchime/shared/personality/types';
import { ROOM_HEIGHT } from '@pawchime/shared/room/geometry';
import { distance } from '@pawchime/shared/room/simulation/motion';
import { RoomSimulation } from '@pawchime/shared/room/simulation/roomSimulation';
import { HOUR, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import {
  activities,
  cat,
  itemFor,
  MORNING,
  plainCats,
  setup,
  watch,
  watchCats,
} from './support';

test.each<[Partial<Personality>, string, string]>([
  [{}, 'enjoyStrokes', 'enjoyStrokes'],
  [
    { traits: { affection: 'high' }, likes: ['window'] },
    'enjoyStrokes',
    'comeCloser',
  ],
  [{ traits: { boldness: 'low' } }, 'startle', 'hideAway'],
  [{ dislikes: ['petting'] }, 'shrugOff', 'shrugOff'],
])('a tap on %j gives %s and leads to %s', (personality, reaction, outcome) => {
  const simulation = new RoomSimulation(
    setup({ cats: [cat('a', personality)] })
  );
  expect(simulation.pet('a', MORNING)).toBe(reaction);
  expect(
    watchCats(simulation, MORNING + 6 * SECOND).map(seen => seen.behaviourId)
  ).toContain(outcome);
});

test('unknown cats, items and objects are refused', () => {
  const simulation = new RoomSimulation(setup());
  const before = simulation.view();
  expect(simulation.pet('nobody', MORNING)).toBeUndefined();
  expect(simulation.sendTo('a', 'nothing', MORNING)).toBe(false);
  expect(simulation.putBack('nothing', MORNING)).toBe(false);
  expect(simulation.view()).toBe(before);
});

test('bowls run empty, and filling them brings a cat to eat', () => {
  const simulation = new RoomSimulation(setup());
  const later = MORNING + 8 * HOUR;
  simulation.playUntil(later);
  expect(simulation.view().hasFood).toBe(false);
  simulation.fillBowls(later);
  expect(simulation.view()).toMatchObject({
    hasFood: true,
    cats: [{ behaviourId: 'eat' }],
  });
});

test('an angel never waits for food', () => {
  const waiting = activities(
    { cats: [cat('a'), { ...cat('angel'), isAngel: true }] },
    12
  )
    .filter(record => record.behaviourId === 'waitByBowl')
    .map(record => record.catId);
  expect(new Set(waiting)).toEqual(new Set(['a']));
});

test('a cat follows the dragged toy until it is let go, unless it dislikes toys', () => {
  const simulation = new RoomSimulation(
    setup({ items: [], cats: [cat('a'), cat('b', { dislikes: ['toy'] })] })
  );
  let now = MORNING;
  for (const toy of [
    { x: 30, y: 120 },
    { x: 160, y: 230 },
  ]) {
    for (let frame = 0; frame < 400; frame++)
      simulation.moveToy(toy, (now += 16));
    const [chaser, onlooker] = simulation.view().cats;
    expect(chaser && distance(chaser.segment.to, toy)).toBeLessThan(32);
    expect(onlooker?.behaviourId).not.toBe('chaseToy');
  }
  simulation.releaseToy(now);
  simulation.advance(now + 6 * SECOND);
  expect(simulation.view().cats[0]?.behaviourId).not.toBe('chaseToy');
});

test('a pushed object falls to the floor and can be put back', () => {
  const simulation = new RoomSimulation(setup({ cats: [] }));
  const ledge = simulation.view().objects[0]?.motion.to;
  simulation.update(
    setup({ cats: [cat('a', { likes: ['pushing'] })] }),
    MORNING
  );
  let now = MORNING;
  while (
    simulation.view().objects[0]?.state !== 'fallen' &&
    now < MORNING + HOUR
  ) {
    simulation.advance((now += SECOND));
  }
  const fallen = simulation.view().objects[0];
  expect(fallen?.motion.to.y).toBeGreaterThan(ledge?.y ?? Infinity);
  expect(simulation.putBack(fallen?.id ?? '', now)).toBe(true);
  expect(simulation.view().objects[0]).toMatchObject({
    state: 'resting',
    motion: { to: ledge },
  });
});

test('a souvenir gets batted about', () => {
  const simulation = new RoomSimulation(
    setup({
      items: [],
      souvenirIds: ['acorn'],
      cats: [cat('a', { likes: ['toy'] })],
    })
  );
  const places = watch(simulation, MORNING + MINUTE).map(
    view => view.objects[0]?.motion.to.x
  );
  expect(new Set(places).size).toBeGreaterThan(1);
});

test('cats come to the front to greet the user, but a shy one stays put', () => {
  const simulation = new RoomSimulation(
    setup({
      cats: [...plainCats(2), cat('shy', { traits: { boldness: 'low' } })],
    })
  );
  simulation.greet(MORNING);
  const greeters = watchCats(simulation, MORNING + 10 * SECOND)
    .filter(
      ({ behaviourId, segment }) =>
        behaviourId === 'greet' && segment.to.y > ROOM_HEIGHT - 64
    )
    .map(({ id }) => id);
  expect(new Set(greeters)).toEqual(new Set(['cat0', 'cat1']));
});

test('a cat sent to a box gets in, stays as other furniture comes, and leaps out when the box goes', () => {
  const box = itemFor('box', 5, 5);
  const simulation = new RoomSimulation(setup({ items: [box] }));
  expect(simulation.sendTo('a', box.id, MORNING)).toBe(true);
  const later = MORNING + 11 * SECOND;
  simulation.update(setup({ items: [box, itemFor('bed', 0, 0)] }), later);
  expect(simulation.view().cats[0]?.segment).toMatchObject({
    place: 'inside',
    itemId: box.id,
  });
  simulation.update(setup({ items: [] }), later);
  expect(simulation.view().cats[0]?.segment).toMatchObject({
    place: 'air',
    animation: 'jump',
  });
});
