// Walks as they look and feel on the wrist.

import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { HOUR, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import { catPicture } from '@pawchime/shared/watch/pictures';
import { RHYTHMS } from '@pawchime/shared/watch/rhythms';
import { SAMPLES } from '../../dev/samples/samples';
import { isCat, startWalker } from './support';

const { quarter, arrival, souvenir } = RHYTHMS;
const CRUMPET = streetCatKind(1);

it('watch: picks a cat, feels three quarters and the arrival, and befriends a street cat', async () => {
  const walker = await startWalker();
  const { phone, state, card, press, walk } = walker;
  await SAMPLES.home.add(phone);
  await walker.arm(2000);
  await walker.pocketPhone();

  await press('Choose a cat');
  await press('Latte');
  const angel = state().cats[state().settings.companionCatId];
  expect(angel).toMatchObject({ name: 'Latte', isAngel: true });
  await press('Start walk');
  await walk(100);
  await walker.glance();
  expect(card()).toMatchObject({
    title: '100 steps',
    detail: '1,900 steps to go',
    dial: { percent: 5, spriteId: catPicture(angel, 'walk').id },
  });

  await walk(1900);
  const ofAlarm = walker
    .buzzes('watch')
    .filter(beats =>
      [quarter, arrival].some(
        rhythm => JSON.stringify(rhythm) === JSON.stringify(beats)
      )
    );
  expect(ofAlarm).toEqual([quarter, quarter, quarter, arrival]);
  expect(card().title).toBe('You’re there!');
  await press('Dismiss');

  const friend = () =>
    Object.values(state().cats).find(cat => cat.origin === 'street');
  while (!friend()) {
    await walk(250, 250);
    for (const care of ['Feed', 'Pet'])
      if (walker.labels().includes(care)) await press(care);
    expect(state().odometer.steps).toBeLessThan(50_000);
  }
  const kind = streetCatKind(friend().streetKindId);
  expect(walker.buzzes('watch').at(-1)).toEqual(kind.signature);
  expect(card()).toMatchObject({
    title: kind.names.en,
    detail: 'Coming home with you!',
    footnote: kind.story.en[4],
    dial: { percent: 100 },
  });

  await press('Done');
  await press('End walk');
  expect(card().title).toBe('Welcome home');
  expect([...walker.notes('meeting'), ...walker.notes('quarter')]).toEqual([]);
  expect(walker.buzzes('phone')).toEqual([]);
});

it('keeps a walk that the locked phone cannot follow, and says to open it', async () => {
  const { phone, pocketPhone, press, card } = await startWalker();
  const { keep } = phone.pocket.adapter;
  phone.pocket.adapter.keep = async duty => phone.isOpen.get() && keep(duty);
  await pocketPhone();
  await press('Start walk');
  await phone.wait(SECOND);
  expect(card().detail).toBe('Open on phone to count steps');
  phone.isOpen.set(true);
  await phone.settle();
  expect(card()).toMatchObject({ id: 'walk', detail: '0 m' });
});

it('learns that the walk is over while it shows another card', async () => {
  const { phone, watch, meet, card } = await startWalker();
  await meet();
  const meetingCard = card();
  await phone.services.walks.end();
  await phone.settle();
  expect(watch.app.scene.get()).toMatchObject({
    isWalking: false,
    card: meetingCard,
  });
});

it('puts a pair of buttons right under the ring, and their words below', async () => {
  const { meet, arm, walk, card } = await startWalker();
  await meet();
  expect(card()).not.toHaveProperty('detail');
  expect(card().footnote).toBe('A new street cat!');
  await arm(100);
  await walk(100);
  expect(card()).not.toHaveProperty('detail');
  expect(card().footnote).toMatch('100 steps');
});

describe('alarms', () => {
  it('buzzes once when one reading crosses several quarters', async () => {
    const { arm, walk, buzzes } = await startWalker();
    await arm(800);
    await walk(622, 622);
    expect(buzzes('watch')).toEqual([quarter]);
  });

  it('crosses no quarter by an edit or a restart', async () => {
    const { phone, arm, walk, buzzes, state } = await startWalker();
    await arm(1000);
    await walk(200);
    const [alarm] = Object.values(state().alarms);
    await phone.services.alarms.edit(alarm.id, { ...alarm, target: 380 });
    await phone.restart();
    await walk(10);
    expect(buzzes('watch')).toEqual([]);
  });

  it('follows the nearest, until another is chosen', async () => {
    const { phone, arm, walk, buzzes, card, press } = await startWalker();
    await arm(1400, { type: 'distance', label: 'Bakery' });
    await arm(400);
    expect(card().detail).toBe('400 steps to go');
    await press('Follow Bakery');
    await phone.restart();
    expect(card().detail).toBe('1.4 km to go');
    await walk(500);
    expect(buzzes('watch')).toEqual([arrival, quarter]);
  });

  it('goes again, and stops one that repeats', async () => {
    const { arm, walk, card, press, state } = await startWalker();
    await arm(100);
    await arm(150, { repeat: true });
    await walk(100);
    await press('Again');
    await walk(50);
    await press('Stop repeating');
    expect(Object.values(state().alarms)).toMatchObject([
      { state: 'armed', round: 2 },
      { state: 'dismissed' },
    ]);
    expect(card().detail).toBe('50 steps to go');
  });

  it('gives the reason when Again is refused, and lets the tap go', async () => {
    const { arm, walk, card, press, watch } = await startWalker();
    await arm(100);
    await walk(100);
    for (let count = 0; count < 10; count++) await arm(5000);
    await press('Again');
    expect(card().detail).toMatch('Up to 10 alarms');
    expect(watch.app.outbox.get()).toEqual([]);
    await press('Back');
    expect(card().id).toBe('arrival');
  });
});

describe('meetings', () => {
  it('shows the cat’s own reaction, then returns to the walk', async () => {
    const { phone, meet, card, press, glance } = await startWalker();
    await meet();
    await press('Pet');
    expect(card()).toMatchObject({
      detail: CRUMPET.pettedLine.en,
      choices: [{ label: 'Feed' }],
      dial: { percent: 20 },
    });
    await press('Feed');
    expect(card().detail).toBe(CRUMPET.fedLine.en);
    await phone.wait(MINUTE);
    await glance();
    expect(card().id).toBe('walk');
  });

  it('lets one wait, and plays its signature again when asked', async () => {
    const { meet, press, buzzes } = await startWalker();
    await meet();
    await press('Later');
    await press('1 meeting waits');
    await press('Feel its buzz');
    expect(buzzes('watch')).toEqual([CRUMPET.signature, CRUMPET.signature]);
  });

  it('shares one feed and one pet with the phone', async () => {
    const { phone, meet, press, change, state } = await startWalker();
    const { id } = await meet();
    await change({ isInReach: false });
    await press('Feed');
    await phone.services.encounters.answer(id, 'feed');
    await change({ isInReach: true });
    expect(state().streetCats[1].familiarity).toBe(20);
  });

  it('picks up a souvenir, and a friend’s gift', async () => {
    const { phone, meet, press, buzzes, state, card } = await startWalker();
    const found = await meet(isCat(null));
    await press('Pick up');
    await phone.services.store.update(draft => {
      draft.streetCats[1] = {
        id: 1,
        familiarity: 100,
        state: 'friend',
        metCount: 3,
      };
    });
    const gift = await meet();
    expect(card().detail).toMatch('A gift');
    await press('Pick up');
    expect(buzzes('watch')).toEqual([souvenir, CRUMPET.signature]);
    expect(Object.values(state().souvenirs).map(each => each.typeId)).toEqual([
      found.souvenirTypeId,
      gift.souvenirTypeId,
    ]);
  });

  it('follows the app’s language', async () => {
    const { phone, meet, card, watch } = await startWalker();
    await meet();
    await phone.services.settings.change({ language: 'ja' });
    await phone.settle();
    expect(watch.app.scene.get().language).toBe('ja');
    expect(card().title).toBe(CRUMPET.names.ja);
    expect(card().choices[1].label).toBe('なでる');
  });
});

describe('out of reach', () => {
  it('keeps taps, and replays no buzz on return', async () => {
    const walker = await startWalker();
    await walker.meet();
    await walker.arm(400);
    await walker.change({ isInReach: false });
    await walker.press('Feed');
    await walker.press('Pet');
    await walker.walk(100);
    expect(walker.watch.app.isOutOfReach.get()).toBe(true);
    expect(walker.state().streetCats[1].familiarity).toBe(0);

    await walker.change({ isInReach: true });
    expect(walker.watch.app.isOutOfReach.get()).toBe(false);
    expect(walker.state().streetCats[1].familiarity).toBe(40);
    expect(walker.buzzes('watch')).toEqual([CRUMPET.signature]);
  });

  it('keeps Start until the phone’s app is opened', async () => {
    const { phone, watch, card, glance } = await startWalker();
    phone.kill();
    watch.app.tap(card().choices[0].action);
    watch.app.poll();
    watch.app.poll();
    expect(watch.app.isOutOfReach.get()).toBe(true);
    await phone.restart();
    await glance();
    expect(card().id).toBe('walk');
  });

  it('starts no walk for a tap from hours ago', async () => {
    const { phone, press, change, state } = await startWalker();
    await change({ isInReach: false });
    await press('Start walk');
    await phone.wait(3 * HOUR);
    await change({ isInReach: true });
    expect(state().walks).toEqual({});
  });

  it('neither starts nor ends a walk that the phone has moved past', async () => {
    const { phone, press, change, card } = await startWalker();
    const { walks } = phone.services;
    await change({ isInReach: false });
    await press('Start walk');
    await walks.start().then(walks.end);
    await change({ isInReach: true });
    expect(card().id).toBe('rest');

    await press('Start walk');
    await change({ isInReach: false });
    await press('End walk');
    await walks.end().then(walks.start);
    await change({ isInReach: true });
    expect(card().id).toBe('walk');
  });

  it('is wiped by "Delete all data", its kept taps included', async () => {
    const { phone, watch, press, change, state, card } = await startWalker();
    await SAMPLES.home.add(phone);
    await phone.settle();
    await press('Choose a cat');
    await press('Sumi');
    await change({ isInReach: false });
    await press('Start walk');
    await phone.services.settings.deleteAllData();
    await change({ isInReach: true });

    expect(state().walks).toEqual({});
    expect(watch.app.outbox.get()).toEqual([]);
    expect(watch.app.sprites.get().map(({ id }) => id)).toEqual([
      card().dial.spriteId,
    ]);
    expect(card().dial.label).toBe('Pawchime');
  });
});
