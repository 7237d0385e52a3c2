// A long day as its user would live it: after a mishap they open the app
// again, and repeat only what they can see was not done.

import { drawnIn, PLAIN } from '../studio/support';
import { plan } from '../support/walker';

const named = (rows, name) =>
  Object.values(rows).find(row => (row.name ?? row.label) === name);
const isWalking = state =>
  Object.values(state.walks).some(walk => walk.endAt === null);

const walkTo = count => [
  state => state.odometer.steps === count && state.odometer.sources.phone,
  (_services, _state, phone) => phone.pedometer.report({ count, run: '1' }),
];

const answerMeetings = answer => [
  () => false,
  async ({ encounters }, state) => {
    for (const { id } of Object.values(state.meetings))
      await encounters.answer(id, answer);
  },
];

const dismissLap = round => [
  state => named(state.alarms, 'Lap').round > round,
  ({ alarms }, state) => alarms.answer(named(state.alarms, 'Lap'), 'dismiss'),
];

const lap = round => [
  walkTo(round * 1500 - 700),
  walkTo(round * 1500),
  ...['feed', 'pet', 'pickUp'].map(answerMeetings),
  dismissLap(round),
];

/** Pairs of "is it done?" and "do it". */
export const DAY = [
  walkTo(0),
  [state => named(state.cats, 'Mikan'), ({ cats }) => cats.add(drawnIn('1'))],
  [
    state => named(state.cats, 'Sora'),
    ({ cats }) => cats.add({ ...PLAIN, name: 'Sora', isAngel: true }),
  ],
  [
    state => named(state.alarms, 'Lap'),
    ({ alarms }) => alarms.arm(plan(1500, { label: 'Lap', repeat: true })),
  ],
  [
    state => named(state.alarms, 'Home'),
    ({ alarms }) => alarms.armRoundTrip(plan(5000, { type: 'distance' })),
  ],
  [isWalking, ({ walks }) => walks.start()],
  ...[1, 2, 3, 4, 5].flatMap(lap),
  [state => !isWalking(state), ({ walks }) => walks.end()],
  [state => state.furniture.tree, ({ rooms }) => rooms.buy('tree', 'catTree')],
  [state => state.furniture.tree.roomId, ({ rooms }) => rooms.place('tree')],
  [
    state => named(state.rooms, 'Attic'),
    ({ rooms }) =>
      rooms.add({ name: 'Attic', backgroundId: 'loft', musicTrackId: 'loft' }),
  ],
  [
    state =>
      named(state.cats, 'Sora').roomId === named(state.rooms, 'Attic').id,
    ({ rooms }, state) =>
      rooms.moveCats(
        [named(state.cats, 'Sora').id],
        named(state.rooms, 'Attic').id
      ),
  ],
  [
    state => named(state.cats, 'Mikan').drawing.startsWith('2'),
    ({ cats }, state) => cats.edit(named(state.cats, 'Mikan').id, drawnIn('2')),
  ],
];
