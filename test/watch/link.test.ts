// The protocol over a link that loses, repeats, delays and reorders messages,
// with either side restarting, and against messages that make no sense.

import { DAY, SECOND } from '@pawchime/shared/time/localTime';
import fc from 'fast-check';
import { isCat, startWalker } from './support';

const often = <T>(weight: number, arbitrary: fc.Arbitrary<T>) => ({
  weight,
  arbitrary,
});
const events = fc.array(
  fc.tuple(
    fc.oneof(
      often(10, fc.constant('deliver')),
      often(5, fc.constant('tap')),
      often(8, fc.constantFrom('repeat', 'drop', 'poll', 'meet')),
      often(
        3,
        fc.constantFrom(
          'wait',
          'restartWatch',
          'restartPhone',
          'dieSaving',
          'failSaving'
        )
      )
    ),
    fc.nat(20)
  ),
  { minLength: 60, maxLength: 90 }
);

it('loses no feed or pet, applies none twice and plays no cue twice', async () => {
  let allTaps = 0;
  const property = fc.asyncProperty(events, async script => {
    const { phone, watch, card, state, meet, glance, buzzes } =
      await startWalker();
    const { carry } = watch.link;
    const { aroundCommit } = phone.disk;
    const inFlight: (() => void)[] = [];
    watch.link.carry = (_, text, deliver) => inFlight.push(() => deliver(text));
    const take = (index: number) =>
      inFlight.splice(index % inFlight.length, 1)[0];
    // Each meeting is with a different cat, so its familiarity counts its cares.
    const kindOfMeeting = new Map<number, number>();
    const tapped = new Set<string>();

    for (const [event, pick] of script) {
      if (event === 'deliver') take(pick)?.();
      if (event === 'drop') take(pick);
      if (event === 'repeat') inFlight[pick % inFlight.length]?.();
      if (event === 'poll') watch.app.poll();
      if (event === 'wait') await phone.wait(pick * SECOND);
      if (event === 'restartWatch') watch.app.restart();
      if (event === 'restartPhone') await phone.restart();
      if (event === 'meet' && kindOfMeeting.size < 8) {
        const { id, kindId } = await meet(isCat(kindOfMeeting.size + 1));
        kindOfMeeting.set(id, kindId);
      }
      if (event === 'tap') {
        const cares = card().choices.filter(({ label }) =>
          /Feed|Pet/.test(label)
        );
        const action = cares[pick % cares.length]?.action;
        if (action) watch.app.tap(action);
        if (action) tapped.add(action);
      }
      if (event === 'failSaving') {
        phone.disk.failNextWrites(2);
        take(pick)?.();
      }
      if (event === 'dieSaving') {
        const death = new Promise<void>(resolve => {
          phone.disk.aroundCommit = async commit => {
            if (pick % 2) await commit();
            phone.kill();
            resolve();
          };
        });
        take(pick)?.();
        await Promise.race([death, phone.settle()]);
        phone.disk.aroundCommit = aroundCommit;
        await phone.restart();
      }
      await phone.settle();
      phone.disk.aroundCommit = aroundCommit;
    }

    watch.link.carry = carry;
    await glance();
    inFlight.reverse().forEach(deliver => deliver());
    await phone.settle();

    expect(watch.app.outbox.get()).toEqual([]);
    for (const [meetingId, kindId] of kindOfMeeting) {
      const cares = [...tapped].filter(
        action => JSON.parse(action)[1] === meetingId
      );
      expect(state().streetCats[kindId].familiarity).toBe(20 * cares.length);
    }
    const felt = buzzes('watch').map(beats => JSON.stringify(beats));
    expect(felt).toEqual([...new Set(felt)]);
    allTaps += tapped.size;
  });
  await fc.assert(property, { seed: 7, numRuns: 30, endOnFailure: true });
  expect(allTaps).toBeGreaterThan(100);
});

it('ignores a repeat of a command whose effect was since undone', async () => {
  const { phone, watch, arm, press, card, glance } = await startWalker();
  await arm(500);
  await arm(900);
  let repeatReport: () => void;
  watch.link.carry = (to, text, deliver) => {
    if (to === 'phone') repeatReport ??= () => deliver(text);
    deliver(text);
  };
  await press('Follow 900 steps');
  await press('Follow 500 steps');
  await phone.restart();
  repeatReport();
  await glance();
  expect(card().detail).toBe('500 steps to go');
});

it('carries on after the phone restarts with its clock set back', async () => {
  const { phone, arm, card, glance } = await startWalker();
  phone.clock.set(phone.clock.now() - DAY);
  await phone.restart();
  await arm(500);
  await glance();
  expect(card().detail).toBe('500 steps to go');
});

describe.each<[string, (message) => unknown]>([
  ['not JSON', message => JSON.stringify(message).slice(0, -1)],
  ['null', () => null],
  ['a list', message => [message]],
  ['a newer version', message => ({ ...message, version: 2 })],
  ['short of a field', message => ({ ...message, install: undefined })],
  ['of a wrong type', message => ({ ...message, revision: '9' })],
  ['out of range', message => ({ ...message, revision: 1e300 })],
  ['too long', message => ({ ...message, padding: 'x'.repeat(40_000) })],
])('a message that is %s', (_, spoil) => {
  async function spoilMessagesTo(device: string) {
    const walker = await startWalker();
    walker.watch.link.carry = (to, text, deliver) => {
      const message = to === device ? spoil(JSON.parse(text)) : text;
      deliver(typeof message === 'string' ? message : JSON.stringify(message));
    };
    return walker;
  }

  it('changes nothing on the phone', async () => {
    const { phone, state, press } = await spoilMessagesTo('phone');
    const before = state();
    await press('Start walk');
    expect(state()).toBe(before);
    expect(phone.services.notices.get()).toBeNull();
  });

  it('changes nothing on the watch', async () => {
    const { card, meet, buzzes } = await spoilMessagesTo('watch');
    const before = card();
    await meet();
    expect(card()).toBe(before);
    expect(buzzes('watch')).toEqual([]);
  });
});

it.each(['', '{', '["fly"]', '["feed","1"]', '["cats",-1]'])(
  'acknowledges the unknown action %j without acting on it',
  async action => {
    const { phone, watch, state } = await startWalker();
    const before = state();
    watch.app.tap(action);
    await phone.settle();
    expect(state()).toBe(before);
    expect(watch.app.outbox.get()).toEqual([]);
  }
);
