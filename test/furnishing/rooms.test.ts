// Adding, renaming and removing rooms, and moving cats between them.

import { Refusal } from '@pawchime/mobile/src/services/core/refusal';
import fc from 'fast-check';
import { SAMPLES } from '../../dev/samples/samples';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';

const DEN = {
  name: 'Den',
  backgroundId: 'loft',
  musicTrackId: 'seaside',
} as const;

let phone: Phone;
let rooms: Phone['services']['rooms'];
let firstId: string;
const state = () => phone.services.store.get();

async function startAfresh() {
  phone = await startHeadlessPhone();
  rooms = phone.services.rooms;
  firstId = state().settings.currentRoomId;
}

beforeEach(startAfresh);

test('a new room becomes the current one, and lasts', async () => {
  const id = await rooms.add(DEN);
  await phone.restart();
  expect(state().rooms[state().settings.currentRoomId]).toEqual({ id, ...DEN });
});

test('the 21st room is refused with the reason, before and after the form', async () => {
  for (let count = 1; count < 20; count++) await rooms.add(DEN);
  for (const attempt of [rooms.checkCanAdd, () => rooms.add(DEN)])
    expect(await attempt().catch(phone.services.notices.explain)).toMatch(
      'can have 20 rooms'
    );
  expect(Object.keys(state().rooms)).toHaveLength(20);
});

test.each([
  ['  Sun\nroom ', 'Sun room'],
  ['👨‍👩‍👧'.repeat(20), '👨‍👩‍👧'.repeat(20)],
])('the name %j is accepted', async (name, stored) => {
  await rooms.edit(firstId, { name });
  expect(state().rooms[firstId].name).toBe(stored);
});

test.each(['', ' \u200b', '貓'.repeat(21)])(
  'the name %j is refused',
  async name => {
    await expect(rooms.edit(firstId, { name })).rejects.toThrow(
      /problems\.name/
    );
  }
);

test('the last room cannot be removed', async () => {
  await expect(rooms.remove(firstId)).rejects.toThrow('furnishing.lastRoom');
});

test('nothing moves into a room that is gone', async () => {
  const goneId = await rooms.add(DEN);
  await rooms.remove(goneId);
  await expect(rooms.switchTo(goneId)).rejects.toThrow('furnishing.roomIsGone');
  await expect(rooms.moveCats([], goneId)).rejects.toThrow(
    'furnishing.roomIsGone'
  );
});

test('only the chosen cats move', async () => {
  await SAMPLES.home.add(phone);
  const denId = await rooms.add(DEN);
  await rooms.moveCats([Object.keys(state().cats)[1], 'gone'], denId);
  expect(Object.values(state().cats).map(cat => cat.roomId)).toEqual([
    firstId,
    denId,
    firstId,
    firstId,
    firstId,
  ]);
});

async function furnishWithSouvenir() {
  await SAMPLES.home.add(phone);
  await phone.services.walks.start();
  await phone.services.store.update(draft => {
    const [walkId] = Object.keys(draft.walks);
    draft.souvenirs.acorn = {
      id: 'acorn',
      typeId: 'acorn',
      foundAt: 0,
      walkId,
      roomId: firstId,
    };
  });
}

test('a removed room sends cats and souvenirs to the current room, and stores its furniture', async () => {
  await furnishWithSouvenir();
  await rooms.add(DEN);
  const currentId = await rooms.add(DEN);
  await rooms.remove(firstId);
  const roomsOf = (rows: Record<string, { roomId: string | null }>) =>
    new Set(Object.values(rows).map(row => row.roomId));
  const { cats, souvenirs, furniture, settings } = state();
  expect(roomsOf({ ...cats, ...souvenirs })).toEqual(new Set([currentId]));
  expect(roomsOf(furniture)).toEqual(new Set([null]));
  expect(settings.currentRoomId).toBe(currentId);
});

test('no run of changes loses a cat, a souvenir or an item', async () => {
  const pick = (rows: object, number: number) =>
    Object.keys(rows)[number % Object.keys(rows).length];
  const changes: ((number: number) => Promise<unknown>)[] = [
    () => rooms.add(DEN),
    number => rooms.remove(pick(state().rooms, number)),
    number => rooms.switchTo(pick(state().rooms, number)),
    number =>
      rooms.moveCats([pick(state().cats, number)], pick(state().rooms, number)),
    number => rooms.place(pick(state().furniture, number)),
  ];
  const belongings = () =>
    Object.keys({
      ...state().cats,
      ...state().souvenirs,
      ...state().furniture,
    });
  const runs = fc.array(fc.tuple(fc.constantFrom(...changes), fc.nat()), {
    minLength: 30,
    maxLength: 30,
  });

  await fc.assert(
    fc.asyncProperty(runs, async run => {
      await startAfresh();
      await furnishWithSouvenir();
      const before = belongings();
      for (const [change, number] of run)
        await change(number).catch(error =>
          expect(error).toBeInstanceOf(Refusal)
        );
      await phone.restart();
      expect(belongings()).toEqual(before);
      const inUse = [
        state().settings.currentRoomId,
        ...Object.values(state().cats).map(cat => cat.roomId),
      ];
      expect(Object.keys(state().rooms)).toEqual(expect.arrayContaining(inUse));
    }),
    { seed: 5, numRuns: 15 }
  );
});
