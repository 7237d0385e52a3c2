// A cat's diary: true to its personality, and stable through the day.

import { diaryOf } from '@pawchime/shared/room/diary';
import { cat, itemFor, plainCats, setup, taipei } from './support';

const boxFan = cat('a', { likes: ['box'], traits: { catSociability: 'high' } });
const cats = [boxFan, ...plainCats(19)];
const diaryAt = (time: string, day = '04-10', id = 'a') =>
  diaryOf(id, setup({ cats, at: taipei(day, time) }));

test('it names the favourite spot and the closest friend', () => {
  const box = itemFor('box', 2, 5);
  const friend = cat('friend', { traits: { catSociability: 'high' } });
  const loner = cat('loner', { traits: { catSociability: 'low' } });
  const room = setup({
    cats: [boxFan, loner, friend],
    items: [box, itemFor('bed', 7, 5)],
    at: taipei('04-10', '22:00'),
  });
  expect(diaryOf('a', room)).toMatchObject({
    favouriteSpot: { kind: 'item', item: box },
    closestFriendId: 'friend',
  });
});

test('it runs from local midnight to now, and the morning stays as it was', () => {
  const morning = diaryAt('10:59')?.entries ?? [];
  expect(morning.map(entry => entry.dayPart)).toEqual([
    'night',
    'night',
    'morning',
    'morning',
  ]);
  expect(morning[0]?.at).toBeGreaterThanOrEqual(taipei('04-10', '00:00'));
  expect(diaryAt('23:00')?.entries.slice(0, 4)).toEqual(morning);
});

test('days differ, and so do cats', () => {
  const story = (day: string, id: string) =>
    diaryAt('23:00', day, id)?.entries.map(entry => entry.behaviourId);
  expect(story('04-10', 'cat0')).not.toEqual(story('04-11', 'cat0'));
  expect(story('04-10', 'cat0')).not.toEqual(story('04-10', 'cat1'));
});

test('a lone cat in a bare room has an entry on the stroke of midnight', () => {
  const diary = diaryOf(
    'a',
    setup({ items: [], at: taipei('04-10', '00:00') })
  );
  expect(diary?.entries).toHaveLength(1);
  expect(diary?.closestFriendId).toBeNull();
});

test('a cat that is not in the room has no diary', () => {
  expect(diaryOf('nobody', setup())).toBeUndefined();
});
