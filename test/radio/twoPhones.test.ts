// Two whole apps meet in the pretend air.

import { ownCats } from '@pawchime/mobile/src/db/selectors';
import { appearanceKey } from '@pawchime/shared/cats/catClip';
import { drawingFromLook } from '@pawchime/shared/cats/drawing';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import { DAY, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import type { Phone } from '../../dev/standIns/phone';
import { befriendStreetCat } from '../../dev/standIns/radio/meetPeer';
import {
  awayCats,
  countCommits,
  logOf,
  startPair,
  stateOf,
  visitorsOf,
} from './support';

const CALLERS = ['owner', 'host', 'both'] as const;
const CALLERS_AND_TURNS = CALLERS.flatMap(caller =>
  (['owner', 'host'] as const).map(first => [caller, first] as const)
);
const NEXT_ROUND_MS = 15 * SECOND;

type Pair = Awaited<ReturnType<typeof startPair>>;

function drawTheCat({ services }: Phone) {
  return services.store.update(draft => {
    ownCats(draft)[0].drawing = drawingFromLook(STREET_CATS[3].look);
  });
}

function expectOneVisit({ owner, host, hostNickname }: Pair): void {
  const [cat] = ownCats(stateOf(owner));
  expect(awayCats(owner)).toMatchObject([{ visitPeer: hostNickname }]);
  expect(visitorsOf(host).map(appearanceKey)).toEqual([appearanceKey(cat)]);
  expect(logOf(owner)).toMatchObject([
    { direction: 'sent', peerNick: hostNickname, catId: cat.id },
  ]);
  expect(logOf(host)).toMatchObject([
    { direction: 'received', peerNick: 'Owner', catId: visitorsOf(host)[0].id },
  ]);
}

test.each(CALLERS)('one cat of two visits, with caller %s', async caller => {
  const pair = await startPair(caller);
  await befriendStreetCat(pair.host);
  await pair.meet();
  expect(pair.owner.services.nearby.near.get()).toEqual([pair.hostNickname]);
  expect(pair.host.services.nearby.near.get()).toEqual(['Owner']);

  await pair.owner.restart();
  await pair.host.restart();
  const commits = [pair.owner, pair.host].map(countCommits);
  for (let minutes = 0; minutes < 30; minutes++) await pair.pass(MINUTE);
  expectOneVisit(pair);
  expect(commits).toEqual([{ count: 0 }, { count: 0 }]);
});

test.each(['rigged', 'drawn'])(
  'the air carries only nicknames, the sprite and framing, for a %s cat',
  async kind => {
    const pair = await startPair('owner');
    if (kind === 'drawn') await drawTheCat(pair.owner);
    let heard = '';
    pair.air.carries = bytes => {
      heard += Buffer.from(bytes.subarray(1)).toString();
      return true;
    };
    await pair.meet();

    const { drawing } = ownCats(stateOf(pair.owner))[0];
    expect(JSON.parse(`[${heard.replaceAll('}{', '},{')}]`)).toEqual([
      { kind: 'hello', nickname: 'Owner' },
      { kind: 'hello', nickname: pair.hostNickname },
      { kind: 'offer', sprite: drawing ?? STREET_CATS[0].look },
      ...['welcome', 'left', 'arrived', 'done', 'done'].map(kind => ({ kind })),
    ]);
    expectOneVisit(pair);
  }
);

test('a drawing crosses in the smallest packets that Bluetooth has', async () => {
  const pair = await startPair('owner');
  pair.air.packetBytes = 20;
  await drawTheCat(pair.owner);
  await pair.meet();
  expectOneVisit(pair);
});

test.each(CALLERS_AND_TURNS)(
  'a link cut at any chunk loses or doubles no cat, with caller %s and the %s first to offer',
  async (caller, first) => {
    let cuts = 0;
    for (; ; cuts++) {
      const pair = await startPair(caller, first);
      const { owner, host, air } = pair;
      // A host that is first passes for want of a cat. One that is second must keep its own.
      if (first === 'owner') await befriendStreetCat(host);
      let carried = 0;
      air.carries = () => carried++ < cuts;
      await pair.meet();
      if (carried <= cuts) break;

      expect(ownCats(stateOf(owner))).toHaveLength(1);
      expect(visitorsOf(host).length).toBeLessThanOrEqual(
        awayCats(owner).length
      );
      for (const { services } of [owner, host])
        expect(services.notices.get()?.tone).not.toBe('problem');

      air.carries = () => true;
      await pair.pass(NEXT_ROUND_MS);
      expectOneVisit(pair);
    }
    expect(cuts).toBeGreaterThan(12);
  }
);

test('a cat whose host could not save it arrives at the next round', async () => {
  const pair = await startPair('owner');
  pair.air.carries = bytes => {
    if (Buffer.from(bytes).includes('"kind":"left"')) {
      pair.host.disk.failNextWrites(2);
      pair.air.carries = () => true;
    }
    return true;
  };
  await pair.meet();
  expect([visitorsOf(pair.host), logOf(pair.host)]).toEqual([[], []]);
  expect(pair.host.services.notices.get()?.tone).toBe('problem');

  await pair.pass(NEXT_ROUND_MS);
  expectOneVisit(pair);
});

test('a cat that is called home in mid-handover stays home', async () => {
  const pair = await startPair('owner');
  pair.air.carries = bytes => !Buffer.from(bytes).includes('"kind":"left"');
  await pair.meet();
  await pair.owner.services.nearby.callHome(awayCats(pair.owner)[0].id);

  pair.air.carries = () => true;
  await pair.pass(NEXT_ROUND_MS);
  expect([awayCats(pair.owner), visitorsOf(pair.host)]).toEqual([[], []]);
});

test('each phone ends its side after 24 hours, with no radio, running or not', async () => {
  const pair = await startPair('both');
  const { owner, host } = pair;
  await pair.meet();
  owner.radio.isOn.set(false);
  host.radio.isOn.set(false);
  await pair.pass(DAY - SECOND);
  expectOneVisit(pair);

  host.kill();
  await pair.pass(SECOND);
  await host.restart();
  expect(ownCats(stateOf(owner))).toMatchObject([
    { visitPeer: null, visitEndsAt: null },
  ]);
  expect(stateOf(host).cats).toEqual({});
  expect([logOf(owner).length, logOf(host).length]).toEqual([1, 1]);
});
