// The living room's service: who is there, care, speech, and rest while hidden.

import { TEXT } from '@pawchime/mobile/src/i18n/i18n';
import { BEHAVIOUR_IDS } from '@pawchime/shared/room/behaviours/catalog';
import { LINE_BOOKS } from '@pawchime/shared/speech/lines/lineBooks';
import { HOUR, MINUTE } from '@pawchime/shared/time/localTime';
import { stroll } from '../../dev/script/stroll';
import { watchCat } from './support';

type Watched = Awaited<ReturnType<typeof watchCat>>;

async function linesHeard({ phone, roomLife }: Watched, ms: number) {
  const lines: string[] = [];
  roomLife.remark.subscribe(remark => remark && lines.push(remark.line));
  await phone.wait(ms);
  return lines;
}

test('every behaviour has a label', () => {
  const labels = Object.keys(TEXT.room.en).filter(key => /^doing_/.test(key));
  expect(labels.sort()).toEqual(BEHAVIOUR_IDS.map(id => `doing_${id}`).sort());
});

test('petting raises the mood, and a restart keeps it', async () => {
  const { phone, id, tap } = await watchCat();
  await tap();
  await phone.restart();
  expect(phone.services.store.get().cats[id].mood).toBe(65);
});

test('no line repeats in 20 taps, however much a cat chatters in between', async () => {
  const { phone, tap } = await watchCat({ personality: 'Very talkative.' });
  const lines = new Set();
  for (let count = 0; count < 21; count++) {
    lines.add(await tap());
    await phone.wait(10 * MINUTE);
  }
  expect(lines.size).toBe(21);
});

test('a talkative cat speaks by itself far more than a quiet one', async () => {
  const heardFrom = async (personality: string) =>
    (await linesHeard(await watchCat({ personality }), HOUR)).length;
  const talk = await heardFrom('Very talkative.');
  expect(talk).toBeGreaterThan(8);
  expect(await heardFrom('Quiet, never meows.')).toBeLessThan(talk / 4);
});

test('a cat greets the user once after a walk, and says so', async () => {
  const watched = await watchCat();
  const { phone, roomLife, view } = watched;
  watched.stopWatching();
  await phone.services.walks.start();
  await stroll(phone, 100);
  await phone.services.walks.end();

  const stopWatching = roomLife.watch();
  expect(view().behaviourId).toBe('greet');
  expect(await linesHeard(watched, 5000)).toHaveLength(1);
  await phone.wait(MINUTE);
  stopWatching();
  roomLife.watch();
  expect(view().behaviourId).not.toBe('greet');
});

test('a visitor is in the room and speaks as a guest; a cat that is away is not', async () => {
  const { phone, roomLife, edit, tap } = await watchCat();
  const visit = { visitPeer: 'Kai', visitEndsAt: phone.clock.now() + HOUR };
  await edit(visit);
  expect(roomLife.scene.get()!.cats).toEqual([]);
  await edit({ origin: 'visitor' });
  const lines = [await tap(), await tap(), await tap(), await tap()];
  expect(LINE_BOOKS.en.visitor.some(line => lines.includes(line))).toBe(true);
});

test('a souvenir lies in the room that it was put in', async () => {
  const { phone, store, roomLife } = await watchCat();
  await phone.services.walks.start();
  await store.update(draft => {
    const [walkId] = Object.keys(draft.walks);
    const roomId = draft.settings.currentRoomId;
    draft.souvenirs.s = {
      id: 's',
      typeId: 'acorn',
      foundAt: 0,
      walkId,
      roomId,
    };
    draft.rooms.other = { ...draft.rooms[roomId], id: 'other' };
  });
  expect(roomLife.scene.get()!.objects).toMatchObject([{ objectId: 'acorn' }]);
  await phone.services.settings.change({ currentRoomId: 'other' });
  expect(roomLife.scene.get()).toMatchObject({ cats: [], objects: [] });
});

test('filling the bowl calls the cat, and a room with no bowl says so', async () => {
  const { phone, store, roomLife, view } = await watchCat();
  roomLife.fillBowls();
  expect(view().behaviourId).toBe('eat');
  await store.update(
    draft => void (draft.furniture['first-bowl'].roomId = null)
  );
  roomLife.fillBowls();
  expect(phone.services.notices.get()?.text).toMatch(/no food bowl/);
});

test('a toy that is left alone is put away, and the chase ends', async () => {
  const { phone, roomLife, view } = await watchCat();
  roomLife.moveToy({ x: 90, y: 160 });
  await phone.wait(10_000);
  expect(view().behaviourId).toBe('chaseToy');
  await phone.wait(10_000);
  expect(roomLife.toy.get()).toBeNull();
  expect(view().behaviourId).not.toBe('chaseToy');
});

test('nothing runs while nobody watches, and the room has moved on afterwards', async () => {
  const { phone, roomLife, stopWatching, edit, tap, view } = await watchCat();
  await tap();
  roomLife.moveToy({ x: 90, y: 160 });
  stopWatching();
  const scene = roomLife.scene.get();
  expect(scene).toMatchObject({ isLive: false, at: roomLife.now() });
  await edit({ habits: 'Loves boxes.' });
  await phone.wait(HOUR);
  expect(roomLife.scene.get()).toBe(scene);

  roomLife.watch();
  expect(view().interests).toContain('box');
});

test('opening the app lays out the scene that the room will open on', async () => {
  const { phone, roomLife, stopWatching, view } = await watchCat();
  stopWatching();
  phone.isOpen.set(false);
  const left = view();
  await phone.wait(3 * HOUR);
  expect(view()).toBe(left);

  phone.isOpen.set(true);
  await phone.wait(MINUTE);
  const prepared = view();
  expect(prepared).not.toBe(left);
  expect(roomLife.remark.get()).toBeNull();
  roomLife.watch();
  expect(view()).toBe(prepared);
  expect(roomLife.now()).toBeLessThan(prepared.segment.endAt);
});
