// Nearby's rules on one phone, against pretend people.

import { ownCats } from '@pawchime/mobile/src/db/selectors';
import { chooseLeaver, offersFirst } from '@pawchime/shared/nearby/visits';
import { DAY, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import { NEARBY_MAILBOX } from '@pawchime/shared/nearby/messages';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import type { Phone } from '../../dev/standIns/phone';
import { meetPeer } from '../../dev/standIns/radio/meetPeer';
import { settleRadio } from '../../dev/standIns/radio/settle';
import {
  awayCats,
  logOf,
  startNearbyPhone,
  stateOf,
  visitorsOf,
} from './support';

async function isOnTheAir(phone: Phone): Promise<boolean> {
  const onSighting = jest.fn();
  const stop = phone.radio.air.scan(
    NEARBY_MAILBOX.service,
    onSighting,
    () => {}
  );
  await settleRadio(phone);
  stop();
  return onSighting.mock.calls.length > 0;
}

test('100,000 meetings give 5% whoever has cats, one cat at most, and only street cats at home', () => {
  const atHome = { isAngel: false, visitEndsAt: null };
  const cats = [
    { ...atHome, name: 'first', origin: 'street' },
    { ...atHome, name: 'second', origin: 'street' },
    { ...atHome, name: 'angel', origin: 'street', isAngel: true },
    { ...atHome, name: 'away', origin: 'street', visitEndsAt: 1 },
    { ...atHome, name: 'made', origin: 'custom' },
    { ...atHome, name: 'guest', origin: 'visitor' },
  ];
  const visits: Record<string, number> = {};
  const readyBySide = [0, 0];
  let mostAtOnce = 0;

  for (let index = 0; index < 100_000; index++) {
    const names = [`Walker ${index % 10}`, `Walker ${index % 101}`];
    const at = Date.UTC(2027, 0, 1 + Math.floor(index / 1000));
    const leavers = names.flatMap((nickname, side) => {
      const peer = names[1 - side];
      const meeting = { nickname, peer, isCaller: !side, at, timeZone: 'UTC' };
      const seed = side ? 100 + (index % 101) : index % 10;
      const cat = chooseLeaver(seed, meeting, cats);
      if (cat) readyBySide[side]++;
      return cat && offersFirst(meeting) ? [`${cat.name} of ${side}`] : [];
    });
    leavers.forEach(key => (visits[key] = (visits[key] ?? 0) + 1));
    mostAtOnce = Math.max(mostAtOnce, leavers.length);
  }

  const counts = Object.values(visits);
  expect(Object.keys(visits).sort()).toEqual([
    'first of 0',
    'first of 1',
    'second of 0',
    'second of 1',
  ]);
  const total = counts.reduce((a, b) => a + b);
  expect(readyBySide).toEqual([total, total]);
  // Three standard deviations each.
  expect(Math.abs(total - 5000)).toBeLessThan(207);
  counts.forEach(count => expect(Math.abs(count - 1250)).toBeLessThan(106));
  expect(mostAtOnce).toBe(1);
});

test('the phone is on the air only with Nearby on, and the app open or on a walk', async () => {
  const phone = await startNearbyPhone();
  const { settings, walks } = phone.services;
  expect(await isOnTheAir(phone)).toBe(true);
  phone.isOpen.set(false);
  expect(await isOnTheAir(phone)).toBe(false);
  await walks.start();
  expect(await isOnTheAir(phone)).toBe(true);
  await settings.change({ nearbyOn: false });
  expect(await isOnTheAir(phone)).toBe(false);
});

test('someone stays listed while in reach, and drops off after leaving', async () => {
  const phone = await startNearbyPhone();
  const peer = await meetPeer(phone, 'natural');
  await phone.wait(5 * MINUTE);
  expect(phone.services.nearby.near.get()).toEqual([peer]);
  phone.radio.peers.sendAway();
  await phone.wait(2 * MINUTE);
  expect(phone.services.nearby.near.get()).toEqual([]);
});

test('a peer that never answers does not hold up the next', async () => {
  const phone = await startNearbyPhone();
  const { air, peers } = phone.radio;
  const leave = air.serve(
    air.newAddress(),
    NEARBY_MAILBOX,
    () => new Promise(() => {})
  );
  peers.bringNear('Second', null);
  await new Promise(setImmediate);
  expect(phone.services.nearby.near.get()).toEqual([]);

  phone.clock.advance(30 * SECOND);
  await new Promise(setImmediate);
  expect(phone.services.nearby.near.get()).toEqual(['Second']);
  leave();
});

test('a failing scan is shown until a round succeeds', async () => {
  const phone = await startNearbyPhone();
  const failing = jest
    .spyOn(phone.radio.air, 'scan')
    .mockImplementation((_service, _onSighting, onFailure) =>
      phone.clock.after(1, onFailure)
    );
  await phone.wait(MINUTE);
  expect(phone.services.nearby.canScan.get()).toBe(false);
  failing.mockRestore();
  await phone.wait(MINUTE);
  expect(phone.services.nearby.canScan.get()).toBe(true);
});

test('a fourth visitor is refused', async () => {
  const phone = await startNearbyPhone();
  for (let count = 0; count < 4; count++)
    await meetPeer(phone, 'theirCatVisits');
  expect(phone.radio.peers.near.get().map(peer => peer.news)).toEqual([
    'sent',
    'sent',
    'sent',
    'refused',
  ]);
  expect([visitorsOf(phone).length, logOf(phone).length]).toEqual([3, 3]);
});

test('one nickname brings one visitor a day', async () => {
  const phone = await startNearbyPhone();
  phone.radio.peers.bringNear('Twin', STREET_CATS[1].look);
  phone.radio.peers.bringNear('Twin', STREET_CATS[2].look);
  await settleRadio(phone);
  expect(visitorsOf(phone)).toMatchObject([STREET_CATS[1].look]);
});

test.each([
  ['is called home', (phone, id) => phone.services.nearby.callHome(id)],
  [
    'is made an angel',
    (phone, id) =>
      phone.services.cats.edit(id, {
        ...stateOf(phone).cats[id],
        png: null,
        isAngel: true,
      }),
  ],
])('a cat that %s is back at once, and stays', async (_name, bringBack) => {
  const phone = await startNearbyPhone();
  await meetPeer(phone, 'ourCatLeaves');
  await bringBack(phone, awayCats(phone)[0].id);
  await phone.settle();
  expect(awayCats(phone)).toEqual([]);

  await phone.restart();
  await settleRadio(phone);
  expect(ownCats(stateOf(phone))).toMatchObject([{ visitPeer: null }]);
});

test('setting the clock back keeps no cat away for more than a day', async () => {
  const phone = await startNearbyPhone();
  await meetPeer(phone, 'ourCatLeaves');
  phone.radio.isOn.set(false);
  phone.clock.set(phone.clock.now() - 365 * DAY);
  await phone.restart();
  expect(awayCats(phone)).toHaveLength(1);
  await phone.wait(DAY);
  expect(awayCats(phone)).toEqual([]);
});

test('deleting all data takes the phone off the air and forgets everyone', async () => {
  const phone = await startNearbyPhone();
  await meetPeer(phone, 'theirCatVisits');
  await phone.services.settings.deleteAllData();
  const { cats, nearbyEvents, nearbyMeetings } = stateOf(phone);
  expect([cats, nearbyEvents, nearbyMeetings]).toEqual([{}, {}, {}]);
  expect(phone.services.nearby.near.get()).toEqual([]);
  phone.radio.peers.sendAway();
  expect(await isOnTheAir(phone)).toBe(false);
});
