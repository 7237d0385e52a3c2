// Each quarter and meeting is felt one way: on the watch, or else by the phone.

import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { SECOND } from '@pawchime/shared/time/localTime';
import { isCat, startWalker, type Walker } from './support';

const CRUMPET = streetCatKind(1);

const shown = ({ phone }: Walker, channel = 'meeting') =>
  phone.tray.shown.get().filter(note => note.channel === channel);

async function startPocketedWalk(wearing = null) {
  const walker = await startWalker(wearing);
  await walker.phone.services.walks.start();
  await walker.arm(400);
  await walker.pocketPhone();
  return walker;
}

it.each([
  ['a lowered Wear OS watch', { isRaised: false }, 'watch'],
  ['a raised Apple Watch', { shape: 'square' }, 'watch'],
  ['a lowered Apple Watch', { shape: 'square', isRaised: false }, 'notes'],
  [
    'a lowered Apple Watch with its switch on',
    { shape: 'square', isRaised: false, buzzesWristDown: true },
    'watch',
  ],
  ['a watch out of reach', { isInReach: false }, 'notes'],
  ['a watch taken off', { isWorn: false }, 'notes'],
  ['no watch', null, 'notes'],
] as const)('takes one way only with %s', async (_, wearing, way) => {
  const walker = await startPocketedWalk(wearing && {});
  if (wearing) await walker.change(wearing);
  await walker.meet();
  await walker.walk(100);

  const felt = () => ({
    watch: walker.buzzes('watch').length,
    notes: walker.notes('meeting').length + walker.notes('quarter').length,
  });
  expect(felt()).toEqual({ watch: 0, notes: 0, [way]: 2 });
  await walker.phone.wait(60 * SECOND);
  expect(felt()).toEqual({ watch: 0, notes: 0, [way]: 2 });
});

it('sends nothing while there is no watch', async () => {
  const walker = await startPocketedWalk();
  await walker.meet();
  expect(walker.sent).toEqual([]);
});

it('notifies when the watch is silent, and the late cue then stays still', async () => {
  const walker = await startPocketedWalk({});
  const held = [];
  walker.watch.link.carry = (_, text, deliver) =>
    held.push(() => deliver(text));
  await walker.meet();
  expect(walker.notes('meeting')).toEqual([]);
  await walker.phone.wait(7 * SECOND);
  held.forEach(deliver => deliver());
  expect(walker.card().title).toBe('Crumpet');
  expect(walker.notes('meeting')).toHaveLength(1);
  expect(walker.buzzes('watch')).toEqual([]);
});

it('uses the phone’s motor in the open app, resting between two rhythms', async () => {
  const walker = await startWalker(null);
  await walker.arm(400);
  await walker.walk(190);
  await walker.meet();
  const quarter = { strength: 'light', gapMs: 1200 };
  expect(walker.buzzes('phone')).toMatchObject([
    [quarter],
    [quarter, ...CRUMPET.signature.map(({ strength }) => ({ strength }))],
  ]);
  expect([...walker.notes('meeting'), ...walker.notes('quarter')]).toEqual([]);
});

it('keeps one quarter in the tray, and takes it down on arrival', async () => {
  const walker = await startPocketedWalk();
  await walker.walk(200);
  expect(shown(walker, 'quarter')).toMatchObject([
    { title: 'Halfway there', body: '400 steps · 200 steps to go' },
  ]);
  await walker.walk(200);
  expect(shown(walker, 'quarter')).toEqual([]);
});

it('befriends a cat from notifications alone', async () => {
  const walker = await startPocketedWalk();
  const pressed = [];
  for (let meetings = 0; meetings < 3; meetings++) {
    await walker.meet();
    await walker.phone.restart();
    while (shown(walker)[0]?.actions.length) {
      const [{ id, actions }] = shown(walker);
      pressed.push(actions[0].title);
      await walker.phone.tray.respond(id, actions[0].id);
    }
  }
  expect(pressed).toEqual(['Feed', 'Pet', 'Feed', 'Pet', 'Feed']);
  expect(walker.state().streetCats[1].state).toBe('home');
  expect(shown(walker)).toMatchObject([
    { title: 'Crumpet', body: 'Coming home with you!' },
  ]);
});

it('picks up a souvenir from its notification', async () => {
  const walker = await startPocketedWalk();
  await walker.meet(isCat(null));
  await walker.phone.tray.respond(shown(walker)[0].id, 'pickUp');
  expect(Object.values(walker.state().souvenirs)).toHaveLength(1);
  expect(shown(walker)).toEqual([]);
});

it('takes a notification down when its meeting is answered elsewhere', async () => {
  const walker = await startPocketedWalk();
  const { id } = await walker.meet();
  await walker.phone.services.encounters.answer(id, 'pet');
  await walker.phone.settle();
  expect(shown(walker)).toEqual([]);
});

it.each([
  ['open', 'Walk'],
  ['swipe', null],
])('leaves the meeting waiting after "%s"', async (action, screen) => {
  const walker = await startPocketedWalk();
  const { id } = await walker.meet();
  await walker.phone.tray.respond(shown(walker)[0].id, action);
  expect(walker.state().meetings[id]).toMatchObject({
    isFed: false,
    isPetted: false,
  });
  expect(walker.phone.services.requestedScreen.get()).toBe(screen);
});
