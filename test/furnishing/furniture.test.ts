// Buying furniture, placing it and putting it away.

import { itemUses } from '@pawchime/mobile/src/screens/furnishing/shop/itemUses';
import { stepsToAfford } from '@pawchime/mobile/src/services/rooms/furnitureService';
import { movedBy, nudged } from '@pawchime/mobile/src/services/rooms/placing';
import { FURNITURE } from '@pawchime/shared/room/furniture/catalog';
import { stroll } from '../../dev/script/stroll';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';

let phone: Phone;
let rooms: Phone['services']['rooms'];
const state = () => phone.services.store.get();
const setCoins = (coins: number) =>
  phone.services.store.update(draft => void (draft.wallet.coins = coins));
const refusalOf = (work: Promise<unknown>) =>
  work.then(() => 'accepted', phone.services.notices.explain);

beforeEach(async () => {
  phone = await startHeadlessPhone();
  rooms = phone.services.rooms;
});

describe('buying', () => {
  test('an order sent twice is paid once, and lasts', async () => {
    await setCoins(100);
    await Promise.all([
      rooms.buy('tree', 'catTree'),
      rooms.buy('tree', 'catTree'),
    ]);
    await phone.restart();
    expect(state().wallet.coins).toBe(60);
    expect(Object.values(state().furniture)).toMatchObject([
      { catalogId: 'catTree', roomId: null },
    ]);
  });

  test('two orders cannot spend the same coins', async () => {
    await setCoins(40);
    const answers = await Promise.all(
      ['one', 'two'].map(id => refusalOf(rooms.buy(id, 'catTree')))
    );
    expect(answers).toEqual([
      'accepted',
      'There aren’t enough fish coins for that yet.',
    ]);
    expect(state().wallet.coins).toBe(0);
  });

  test('a failed save costs nothing', async () => {
    await setCoins(50);
    phone.disk.failNextWrites(2);
    expect(await refusalOf(rooms.buy('tree', 'catTree'))).toMatch(
      'couldn’t be saved'
    );
    expect(state().wallet.coins).toBe(50);
    expect(state().furniture).toEqual({});
  });

  test('the steps still needed are exact', async () => {
    await stroll(phone, 330);
    expect(stepsToAfford(state(), 10)).toBe(670);
    await stroll(phone, 669);
    expect([state().wallet.coins, stepsToAfford(state(), 10)]).toEqual([9, 1]);
    await stroll(phone, 1);
    expect([state().wallet.coins, stepsToAfford(state(), 10)]).toEqual([10, 0]);
  });

  test('the shop has words for every use of every item', () => {
    for (const kind of FURNITURE) {
      const uses = new Set(kind.spots.flatMap(spot => spot.uses));
      expect(itemUses(kind)).toHaveLength(uses.size + (kind.light ? 1 : 0));
    }
  });
});

describe('placing', () => {
  beforeEach(async () => {
    await setCoins(10_000);
    await rooms.buy('sofa', 'sofa');
    await rooms.place('sofa', { x: 4, y: 4 });
  });

  test.each([
    ['catTree', 2, 5, 'Sofa is in the way.'],
    ['catTree', 8, -1, 'This goes on the floor.'],
    ['catTree', 10, 0, 'This goes on the floor.'],
    ['wallClock', 8, -1, 'This hangs on the wall.'],
    ['wallClock', 3, -4, 'That would cover the window.'],
    ['wallClock', 8, -2, 'accepted'],
    ['waveRug', 3, 4, 'accepted'],
  ])('%s at %i, %i: %s', async (catalogId, x, y, answer) => {
    await rooms.buy('new', catalogId);
    expect(await refusalOf(rooms.place('new', { x, y }))).toBe(answer);
    expect(state().furniture.new.roomId !== null).toBe(answer === 'accepted');
  });

  test('an item may move onto its own old place', async () => {
    await rooms.place('sofa', { x: 5, y: 4 });
    expect(state().furniture.sofa).toMatchObject({ x: 5, y: 4 });
  });

  test('a full room refuses more until something is put away', async () => {
    const bowlIds = Array.from({ length: 88 }, (_, index) => `bowl${index}`);
    await Promise.all(
      [...bowlIds, 'last'].map(id => rooms.buy(id, 'foodBowl'))
    );
    await Promise.all(bowlIds.map(id => rooms.place(id)));
    const cells = bowlIds
      .map(id => state().furniture[id])
      .map(({ x, y }) => `${x},${y}`);
    expect(new Set(cells).size).toBe(bowlIds.length);

    const x = [0, 1, 2].find(each => !cells.includes(`${each},9`));
    expect(await refusalOf(rooms.place('last', { x, y: 9 }))).toBe(
      'The cats need some open floor.'
    );
    expect(await refusalOf(rooms.place('last'))).toMatch('no space');
    await rooms.putAway('sofa');
    expect(await refusalOf(rooms.place('last'))).toBe('accepted');
  });
});

describe('moving', () => {
  const bowl = { id: 'bowl', catalogId: 'foodBowl', x: 3, y: 0 };
  const sofa = { id: 'sofa', catalogId: 'sofa', x: 4, y: 0 };

  test('a drag snaps to the nearest cell and stops at the edges', () => {
    expect(movedBy(sofa, { x: 1.6, y: -0.4 })).toMatchObject({ x: 6, y: 0 });
    expect(movedBy(sofa, { x: 40, y: 40 })).toMatchObject({ x: 8, y: 8 });
    expect(movedBy(sofa, { x: -40, y: -40 })).toMatchObject({ x: 0, y: -5 });
  });

  test('a nudge hops over what is in the way, and stops at the wall', () => {
    expect(nudged([bowl, sofa], bowl, { x: 1, y: 0 })).toMatchObject({
      x: 8,
      y: 0,
    });
    expect(nudged([bowl, sofa], bowl, { x: 0, y: -1 })).toBeUndefined();
  });
});
