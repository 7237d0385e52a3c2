// Making, changing and deleting cats, on the real services.

import { catDesignSchema } from '@pawchime/mobile/src/services/cats/catDesign';
import { moveIn } from '@pawchime/mobile/src/services/cats/moveIn';
import { companionOf } from '@pawchime/mobile/src/db/selectors';
import { moodOf } from '@pawchime/shared/care/mood';
import { EMPTY_DRAWING } from '@pawchime/shared/cats/drawing';
import { HOUR } from '@pawchime/shared/time/localTime';
import { sampleCats } from '../../dev/samples/sampleCats';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';
import { drawnIn, PLAIN, remove } from './support';

let phone: Phone;

beforeEach(async () => {
  phone = await startHeadlessPhone();
});

const state = () => phone.services.store.get();
const onlyCat = () => {
  expect(Object.keys(state().cats)).toHaveLength(1);
  return Object.values(state().cats)[0];
};

async function befriend(id: number) {
  await phone.services.store.update(draft => {
    draft.streetCats[id] = {
      id,
      familiarity: 100,
      state: 'friend',
      metCount: 3,
    };
  });
  await phone.services.encounters.inviteBack(id);
}

test.each([
  [{ name: '👩‍👩‍👧'.repeat(20), habits: '貓'.repeat(300) }, undefined],
  [{ name: '　 ' }, 'problems.nameBlank'],
  [{ name: '貓'.repeat(21) }, 'problems.nameTooLong'],
  [{ personality: 'a'.repeat(301) }, 'problems.descriptionTooLong'],
  [{ drawing: EMPTY_DRAWING }, 'board.empty'],
])('design %# meets the rules or is told why not', (change, problem) => {
  const { error } = catDesignSchema.safeParse({ ...PLAIN, ...change });
  expect(error?.issues[0].message).toBe(problem);
});

test('the 201st custom cat is refused, by undo too, and street cats do not count', async () => {
  const { cats, store, platform } = phone.services;
  await befriend(1);
  await store.update(draft =>
    sampleCats(199).forEach(cat => moveIn(draft, cat, platform))
  );
  const undo = await remove(phone, await cats.add(PLAIN));
  await cats.add(PLAIN);
  await expect(cats.add(drawnIn('1'))).rejects.toThrow('cats.full');
  await expect(undo()).rejects.toThrow('cats.full');
  expect(Object.keys(state().cats)).toHaveLength(201);
  expect(phone.sprites.files.get()).toEqual({});
});

test('a cat that becomes an angel comes home and keeps the mood it had', async () => {
  const { cats, store, clock } = phone.services;
  const id = await cats.add(PLAIN);
  await phone.wait(10 * HOUR);
  await store.update(draft => {
    Object.assign(draft.cats[id], {
      visitPeer: 'Momo',
      visitEndsAt: clock.now() + HOUR,
    });
  });
  await cats.edit(id, { ...PLAIN, isAngel: true });
  expect(onlyCat()).toMatchObject({ visitPeer: null, visitEndsAt: null });
  expect(moodOf(onlyCat(), clock.now() + 100 * HOUR)).toBe(55);
});

test('an edit cannot bring back a cat that was deleted meanwhile', async () => {
  const id = await phone.services.cats.add(PLAIN);
  await remove(phone, id);
  await expect(phone.services.cats.edit(id, PLAIN)).rejects.toThrow(
    'cats.missing'
  );
  expect(state().cats).toEqual({});
});

describe('deleting and undoing', () => {
  test('clears the widget’s and the walk’s cat, then restores everything', async () => {
    const id = await phone.services.cats.add(PLAIN);
    await phone.services.settings.change({
      widgetCatId: id,
      companionCatId: id,
    });
    const { cats, settings } = state();
    const undo = await remove(phone, id);
    expect(state().settings).toMatchObject({
      widgetCatId: null,
      companionCatId: null,
    });
    await undo();
    await phone.restart();
    expect([state().cats, state().settings]).toEqual([cats, settings]);
  });

  test('gives the walk back to a cat that had it unchosen, but keeps a choice made meanwhile', async () => {
    const { cats, settings } = phone.services;
    const [first, second] = [await cats.add(PLAIN), await cats.add(PLAIN)];
    await settings.change({ widgetCatId: first });
    const undo = await remove(phone, first);
    await settings.change({ widgetCatId: second });
    await undo();
    expect(companionOf(state()).id).toBe(first);
    expect(state().settings.widgetCatId).toBe(second);
  });

  test('returns a cat whose room has gone to the current room', async () => {
    const { cats, store } = phone.services;
    const id = await cats.add(PLAIN);
    const home = state().settings.currentRoomId;
    await store.update(draft => {
      draft.rooms.attic = { ...draft.rooms[home], id: 'attic' };
      draft.cats[id].roomId = 'attic';
    });
    const undo = await remove(phone, id);
    await store.update(draft => void delete draft.rooms.attic);
    await undo();
    expect(onlyCat().roomId).toBe(home);
  });

  test.each([false, true])(
    'restores a street friend once (invited back meanwhile: %s)',
    async isInvited => {
      await befriend(3);
      await phone.services.cats.edit(onlyCat().id, {
        ...PLAIN,
        name: 'Renamed',
      });
      const undo = await remove(phone, onlyCat().id);
      expect(state().streetCats[3].state).toBe('friend');
      if (isInvited) await phone.services.encounters.inviteBack(3);
      await undo();
      expect(onlyCat()).toMatchObject({
        name: 'Renamed',
        origin: 'street',
        streetKindId: 3,
      });
      expect(state().streetCats[3].state).toBe('home');
    }
  );
});
