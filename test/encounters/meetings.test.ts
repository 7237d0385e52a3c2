// Meetings from the walk that rolls them to the friend or souvenir they leave.

import {
  meetingType,
  waitingMeetings,
} from '@pawchime/mobile/src/services/encounters/meetings';
import { rollFor } from '@pawchime/shared/encounters/rolls';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { stroll } from '../../dev/script/stroll';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';
import { seedMeeting } from './support';

const CRUMPET = 1;
const ATTIC = {
  name: 'Attic',
  backgroundId: 'loft',
  musicTrackId: 'loft',
} as const;

let phone: Phone;

const state = () => phone.services.store.get();
const waitingIds = () => waitingMeetings(state()).map(({ id }) => id);
const familiarity = () => state().streetCats[CRUMPET].familiarity;
const answer = (...args) => phone.services.encounters.answer(...args);
const know = (amount: number) =>
  phone.services.store.update(
    draft => void (draft.streetCats[CRUMPET].familiarity = amount)
  );

async function loadDice(...kindIds: (number | null)[]) {
  phone = await startHeadlessPhone();
  await phone.services.store.update(
    draft => void (draft.dice.seed = seedMeeting(...kindIds))
  );
}

async function walkInto(...kindIds: (number | null)[]) {
  await loadDice(...kindIds);
  await phone.services.walks.start();
  await stroll(phone, 250 * kindIds.length, 250);
}

describe('rolling', () => {
  test('counts only walk steps, and carries the remainder to the next walk', async () => {
    await loadDice(CRUMPET);
    await phone.services.walks.start();
    await stroll(phone, 249, 249);
    await phone.services.walks.end();
    await stroll(phone, 1000, 500);
    expect(waitingIds()).toEqual([]);

    await phone.services.walks.start();
    await stroll(phone, 1);
    expect(waitingIds()).toEqual([1]);
    expect(state().streetCats[CRUMPET]).toMatchObject({
      state: 'met',
      metCount: 1,
      familiarity: 0,
    });
  });

  test('a restart rolls nothing again and forgets no answer', async () => {
    await walkInto(CRUMPET);
    await answer(1, 'feed');
    const { dice, meetings, streetCats } = state();
    await phone.restart();
    phone.pedometer.add(0);
    await answer(1, 'feed');
    expect(state()).toEqual(
      expect.objectContaining({ dice, meetings, streetCats })
    );
  });

  test('the latest 20 wait', async () => {
    await loadDice();
    const { finds } = rollFor(25_000, state().dice);
    await phone.services.walks.start();
    await stroll(phone, 25_000, 5000);
    await phone.restart();
    expect(finds.length).toBeGreaterThan(20);
    expect(waitingIds()).toEqual(finds.slice(-20).map(({ id }) => id));
  });
});

describe('answering', () => {
  test('one feed and one pet count, however often they are sent', async () => {
    await walkInto(CRUMPET);
    await Promise.all([answer(1, 'pet'), answer(1, 'pet')]);
    expect([familiarity(), waitingIds()]).toEqual([20, [1]]);
    await Promise.all([answer(1, 'feed'), answer(1, 'feed'), answer(1, 'pet')]);
    expect([familiarity(), waitingIds()]).toEqual([40, []]);
  });

  test('a souvenir is picked up once', async () => {
    await walkInto(null);
    const { souvenirTypeId: typeId, walkId } = state().meetings[1];
    await Promise.all([answer(1, 'pickUp'), answer(1, 'pickUp')]);
    expect(Object.values(state().souvenirs)).toMatchObject([
      { typeId, walkId, roomId: null },
    ]);
  });

  test('an answer that does not fit changes nothing', async () => {
    await walkInto(CRUMPET, null);
    const before = state();
    await Promise.all([
      answer(1, 'pickUp'),
      answer(2, 'feed'),
      answer(99, 'pet'),
    ]);
    expect(state()).toBe(before);
  });
});

describe('becoming friends', () => {
  test('the cat moves into the current room once, and then brings souvenirs', async () => {
    await walkInto(CRUMPET, CRUMPET);
    await know(80);
    await phone.services.settings.change({ language: 'ja' });
    const roomId = await phone.services.rooms.add(ATTIC);
    await Promise.all([answer(1, 'feed'), answer(1, 'pet'), answer(2, 'feed')]);

    const { names, personality, habits, look } = streetCatKind(CRUMPET);
    expect(state().streetCats[CRUMPET]).toMatchObject({
      familiarity: 100,
      state: 'home',
    });
    expect(Object.values(state().cats)).toMatchObject([
      {
        ...look,
        name: names.ja,
        personality: personality.ja,
        habits: habits.ja,
        origin: 'street',
        roomId,
      },
    ]);
    expect(
      waitingMeetings(state()).map(each => meetingType(state(), each))
    ).toEqual(['gift']);
  });

  test('a failed save leaves the meeting to be answered again', async () => {
    await walkInto(CRUMPET);
    await know(80);
    phone.disk.failNextWrites(2);
    await expect(answer(1, 'feed')).rejects.toThrow('could not be saved');
    expect([familiarity(), state().cats]).toEqual([80, {}]);
    await answer(1, 'feed');
    expect(Object.keys(state().cats)).toHaveLength(1);
  });

  test('only a friend who has left can be invited back', async () => {
    await walkInto(CRUMPET);
    const { encounters, cats } = phone.services;
    await know(80);
    await encounters.inviteBack(CRUMPET);
    expect(state().cats).toEqual({});

    await answer(1, 'pet');
    await cats.remove(Object.keys(state().cats)[0]);
    await Promise.all([
      encounters.inviteBack(CRUMPET),
      encounters.inviteBack(CRUMPET),
    ]);
    expect(Object.values(state().cats)).toMatchObject([{ name: 'Crumpet' }]);
  });
});

test('a room takes one souvenir of a stack, from the shelf before another room', async () => {
  await walkInto(null);
  const { encounters, rooms, store } = phone.services;
  const { walkId } = state().meetings[1];
  await store.update(draft => {
    for (const id of ['a', 'b'])
      draft.souvenirs[id] = {
        id,
        typeId: 'acorn',
        foundAt: 0,
        walkId,
        roomId: null,
      };
  });
  const places = () =>
    Object.values(state().souvenirs).map(each => each.roomId);
  const first = state().settings.currentRoomId;

  await encounters.putInRoom('acorn');
  await encounters.putInRoom('acorn');
  expect(places()).toEqual([first, null]);
  const second = await rooms.add(ATTIC);
  await encounters.putInRoom('acorn');
  const third = await rooms.add(ATTIC);
  await encounters.putInRoom('acorn');
  expect(places()).toEqual([third, second]);
  await encounters.putOnShelf('b');
  expect(places()).toEqual([third, null]);
});
