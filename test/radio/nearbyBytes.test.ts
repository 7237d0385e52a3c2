// What Nearby makes of bytes that are oversized, damaged or out of turn.

import { catClip } from '@pawchime/shared/cats/catClip';
import { EMPTY_DRAWING } from '@pawchime/shared/cats/drawing';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import { call } from '@pawchime/shared/nearby/call';
import { createJoiner, splitMessage } from '@pawchime/shared/nearby/chunks';
import {
  NEARBY_MAILBOX,
  nicknameSchema,
} from '@pawchime/shared/nearby/messages';
import { DAY } from '@pawchime/shared/time/localTime';
import fc from 'fast-check';
import { settleRadio } from '../../dev/standIns/radio/settle';
import { logOf, startNearbyPhone, stateOf, visitorsOf } from './support';

const { look } = STREET_CATS[0];

const across = message => splitMessage(message, 20).map(createJoiner()).at(-1);
const heardAs = nickname => across({ kind: 'hello', nickname }).nickname;

test.each([
  ['  小橘\u0000\n貓 ', '小橘 貓'],
  ['\u202eabc\u2066\u200f', 'abc'],
  ['e\u0301\ud83d', 'é'],
  ['👩🏻‍❤️‍💋‍👨🏼'.repeat(20), '👩🏻‍❤️‍💋‍👨🏼'.repeat(20)],
])('a received nickname is cleaned: case %#', (sent, shown) => {
  expect(heardAs(sent)).toBe(shown);
});

test.each([
  ['\u202e \u200b', 'problems.nameBlank'],
  ['a'.repeat(21), 'problems.nameTooLong'],
  [`x${'\u0316'.repeat(300)}`, 'problems.nameTooLong'],
])('a nickname is refused with its reason: case %#', (sent, reason) => {
  expect(() => heardAs(sent)).toThrow(reason);
});

test('a message may hold 2 KB and no more', () => {
  const sized = bytes => ({ kind: 'done', pad: 'x'.repeat(bytes - 24) });
  expect(JSON.stringify(sized(2048))).toHaveLength(2048);
  expect(across(sized(2048))).toEqual({ kind: 'done' });
  expect(() => across(sized(2049))).toThrow('2048 bytes');
});

test('a sprite brings nothing but its look, and is never blank', () => {
  const sprite = { ...look, id: 'mine', origin: 'custom', isAngel: true };
  expect(across({ kind: 'offer', sprite }).sprite).toEqual(look);
  expect(() => across({ kind: 'offer', sprite: EMPTY_DRAWING })).toThrow();
});

test.each([
  ['a first chunk', Uint8Array.of(0, 32)],
  ['an offer', splitMessage({ kind: 'offer', sprite: look })],
])(
  'a caller hangs up on a peer that repeats %s for ever',
  async (_name, loop) => {
    const repeated = [loop].flat();
    const script = splitMessage({ kind: 'hello', nickname: 'Loop' });
    let reads = 0;
    const doorstep = { leaver: () => null, canHost: () => false };
    const calling = call(
      { nickname: 'Owner', meet: async () => doorstep },
      {
        packetBytes: 182,
        write: async () => {},
        read: async () => script.shift() ?? repeated[reads++ % repeated.length],
      }
    );
    await expect(calling).rejects.toThrow('has no end');
  }
);

const nicknames = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('__proto__', '{{cat}}', '$t(common.save)', "'); --")
);
const anyMessage = fc.oneof(
  fc.record({ kind: fc.constantFrom('welcome', 'refused', 'arrived', 'done') }),
  fc.record({ kind: fc.constant('offer'), sprite: fc.jsonValue() }),
  fc.jsonValue()
);
const faults = fc.record({
  at: fc.nat(),
  byte: fc.nat(255),
  message: anyMessage,
  noise: fc.uint8Array({ maxLength: 182 }),
  kind: fc.constantFrom(
    'drop',
    'repeat',
    'flip',
    'shorten',
    'noise',
    'message'
  ),
});

/** A peer's side of a whole visit, with up to three faults in it. */
const damagedVisits = fc
  .tuple(
    nicknames,
    fc.constantFrom(look, '1.'.repeat(512)),
    fc.array(faults, { maxLength: 3 })
  )
  .map(([nickname, sprite, damage]) => {
    const chunks = [
      { kind: 'hello', nickname },
      { kind: 'offer', sprite },
      { kind: 'left' },
      { kind: 'done' },
    ].flatMap(message => splitMessage(message));
    for (const { at, byte, message, noise, kind } of damage) {
      const chunk = chunks[at % chunks.length];
      const replacements = {
        drop: [],
        repeat: [chunk, chunk],
        flip: [
          chunk.map((old, index) => (index === at % chunk.length ? byte : old)),
        ],
        shorten: [chunk.slice(0, byte % 20)],
        noise: [noise, chunk],
        message: [...splitMessage(message), chunk],
      };
      chunks.splice(at % chunks.length, 1, ...replacements[kind]);
    }
    return chunks;
  });

const ROLES = {
  async answering(phone, chunks) {
    const { air } = phone.radio;
    let stop;
    const { id } = await new Promise(
      found => (stop = air.scan(NEARBY_MAILBOX.service, found))
    );
    stop();
    const link = await new Promise(
      open => (stop = air.connect(id, 'now', open))
    );
    for (const chunk of chunks) await link.write(NEARBY_MAILBOX, chunk);
    stop();
  },
  async calling(phone, chunks) {
    const leave = phone.radio.air.advertise({
      id: phone.services.platform.system.newId(),
      services: [NEARBY_MAILBOX.service],
      write: async () => {},
      read: () => chunks.shift() ?? new Uint8Array(),
    });
    await settleRadio(phone);
    leave();
  },
};

test.each(Object.keys(ROLES))(
  'damaged visits never crash, hang or half-save the phone that is %s',
  async role => {
    const phone = await startNearbyPhone();
    let arrivals = 0;
    for (const chunks of fc.sample(damagedVisits, { seed: 39, numRuns: 500 })) {
      await ROLES[role](phone, chunks);

      const guests = visitorsOf(phone);
      const logged = logOf(phone).filter(
        ({ at, direction }) =>
          at === phone.clock.now() && direction === 'received'
      );
      expect(logged.map(event => event.catId)).toEqual(
        guests.map(cat => cat.id)
      );
      for (const cat of guests) {
        expect(nicknameSchema.parse(cat.visitPeer)).toBe(cat.visitPeer);
        expect(catClip(cat, 'sit').frames[0].pixels.some(Boolean)).toBe(true);
        expect(phone.services.notices.get().text).toContain(cat.visitPeer);
      }
      expect(phone.services.notices.get()?.tone).not.toBe('problem');
      arrivals += guests.length;

      phone.clock.advance(DAY);
      await settleRadio(phone);
    }
    expect(Object.keys(stateOf(phone).cats)).toHaveLength(1);
    expect(arrivals).toBeGreaterThan(50);
    expect(arrivals).toBeLessThan(400);
  }
);
