// What the widget is told to show, and how its taps become mood.

import { TALLIES_KEPT } from '@pawchime/mobile/src/platform/widget/types';
import { applyTaps } from '@pawchime/mobile/src/services/widget/applyTaps';
import fc from 'fast-check';
import { stroll } from '../../dev/script/stroll';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';
import { addCats } from './support';

let phone: Phone;

async function startWithCats() {
  phone = await startHeadlessPhone();
  await addCats(phone);
}

const state = () => phone.services.store.get();
const moods = () => Object.values(state().cats).map(cat => cat.mood);

async function update(change) {
  await phone.services.store.update(draft => void change(draft));
  await phone.settle();
}

const choose = (id: string) =>
  update(draft => (draft.settings.widgetCatId = id));

async function reopen() {
  phone.isOpen.set(false);
  phone.isOpen.set(true);
  await phone.settle();
}

async function withFullDisk(work) {
  phone.disk.failNextWrites(Infinity);
  await work();
  phone.disk.failNextWrites(0);
}

async function tapAndKill(when: 'before' | 'after') {
  await new Promise<void>(killed => {
    phone.disk.aroundCommit = async commit => {
      if (when === 'after') await commit();
      phone.kill();
      killed();
      return new Promise(() => {});
    };
    void phone.widget.tap();
  });
  phone.disk.failNextWrites(0);
  await phone.restart();
}

beforeEach(startWithCats);

describe('what it shows', () => {
  test('the first cat until one is chosen, in the language of the app', async () => {
    expect(phone.widget.view.get()).toMatchObject({
      cat: { id: 'Mikan' },
      label: 'Pet your cat',
    });
    await choose('Sumi');
    await update(draft => (draft.settings.language = 'ja'));
    expect(phone.widget.view.get()).toMatchObject({
      cat: { id: 'Sumi' },
      label: '猫をなでる',
    });
  });

  test('steps, taps and other cats publish nothing, and a halo does', async () => {
    const published = jest.fn();
    phone.widget.view.subscribe(published);
    await stroll(phone, 200);
    await phone.widget.tap();
    await reopen();
    await update(draft => (draft.cats.Sumi.isAngel = true));
    expect(published).not.toHaveBeenCalled();
    await update(draft => (draft.cats.Mikan.isAngel = true));
    expect(published).toHaveBeenCalledTimes(1);
  });

  test('a view that could not be published is tried again', async () => {
    jest
      .spyOn(phone.widget.adapter, 'show')
      .mockRejectedValueOnce(new Error('No space'));
    await choose('Sumi');
    expect(phone.services.notices.get()?.tone).toBe('problem');
    await reopen();
    expect(phone.widget.view.get().cat.id).toBe('Sumi');
  });

  test('after deleting all data, an invitation that opens the cat editor', async () => {
    await phone.widget.tap();
    phone.widget.tapUnheard();
    await phone.services.settings.deleteAllData();
    await phone.settle();
    expect(phone.widget.view.get()).toEqual({ cat: null, label: 'Make a cat' });
    expect(await phone.widget.adapter.tallies()).toEqual([]);
    expect(state().widgetTaps).toEqual({});
    await phone.widget.tap();
    expect(phone.services.requestedScreen.get()).toBe('CatEditor');
  });
});

describe('taps', () => {
  test('each raises the mood by 5, up to 100', async () => {
    await phone.widget.tap();
    expect(moods()).toEqual([65, 60]);
    await Promise.all(Array.from({ length: 9 }, phone.widget.tap));
    expect(moods()).toEqual([100, 60]);
  });

  test('those made while the app is closed count at its launch', async () => {
    phone.kill();
    await phone.widget.tap();
    await phone.widget.tap();
    await phone.restart();
    expect(moods()).toEqual([70, 60]);
  });

  test('those on a deleted cat go to no other, and return with it', async () => {
    const { Mikan } = state().cats;
    phone.widget.tapUnheard();
    await update(draft => delete draft.cats.Mikan);
    await reopen();
    expect(moods()).toEqual([60]);
    await update(draft => (draft.cats.Mikan = Mikan));
    await reopen();
    expect(state().cats.Mikan.mood).toBe(65);
  });

  test('a restored backup takes none from before, and all from after', async () => {
    const { store, lifecycle } = phone.services;
    await phone.widget.tap();
    const backup = await store.readContents();
    await phone.widget.tap();
    phone.widget.tapUnheard();
    await lifecycle.replaceData(() => store.replaceContents(backup));
    await phone.settle();
    expect(await store.readContents()).toMatchObject({
      cats: backup.cats,
      widgetTaps: backup.widgetTaps,
    });
    await phone.widget.tap();
    expect(moods()).toEqual([70, 60]);
  });

  test('each counts once for its cat, whatever goes wrong', async () => {
    const TAPS = {
      heard: () => phone.widget.tap(),
      unheard: () => phone.widget.tapUnheard(),
      onFullDisk: () => withFullDisk(phone.widget.tap),
      killedBeforeCommit: () => tapAndKill('before'),
      killedAfterCommit: () => tapAndKill('after'),
    };
    const BETWEEN = {
      nothing: () => {},
      reopen,
      restart: () => phone.restart(),
      chooseMikan: () => choose('Mikan'),
      chooseSumi: () => choose('Sumi'),
    };
    const [tap, between] = [TAPS, BETWEEN].map(all =>
      fc.constantFrom(...Object.keys(all))
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(tap, between), { maxLength: 7 }),
        async turns => {
          await startWithCats();
          const expected = { Mikan: 60, Sumi: 60 };
          for (const [how, then] of turns) {
            expected[phone.widget.view.get().cat.id] += 5;
            await TAPS[how]();
            await BETWEEN[then]();
          }
          await phone.restart();
          expect(moods()).toEqual(Object.values(expected));
        }
      ),
      { seed: 11, numRuns: 30 }
    );
  });

  test('old counts are dropped, but not while the widget holds their tally', () => {
    const draft = { cats: { a: { mood: 60, moodAt: 0 } }, widgetTaps: {} };
    const tally = (id: string) => ({ id, catId: 'a', count: 1 });
    for (let turn = 0; turn < 50; turn++)
      applyTaps(draft, [tally('held'), tally(`t${turn}`)], 0);
    expect(Object.keys(draft.widgetTaps)).toHaveLength(TALLIES_KEPT + 1);
    expect(Object.keys(draft.widgetTaps)[0]).toBe('held');
  });
});
