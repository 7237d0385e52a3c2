// Brings a pretend person near, with the roll left to chance or forced.

import {
  FULL_FAMILIARITY,
  isFriend,
} from '@pawchime/shared/encounters/friendship';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import {
  chooseLeaver,
  mayVisit,
  meetingIdOf,
  offersFirst,
} from '@pawchime/shared/nearby/visits';
import { SECOND } from '@pawchime/shared/time/localTime';
import type { Phone } from '../phone';
import { settleRadio } from './settle';

export type Roll = 'natural' | 'theirCatVisits' | 'ourCatLeaves';

const UNTIL_NEXT_SCAN_MS = 10 * SECOND;
const THEIR_CATS = STREET_CATS.map(({ look }) => ({
  look,
  origin: 'street' as const,
  isAngel: false,
  visitEndsAt: null,
}));

/** The cat that is offered whatever cats the other side has. */
const rollVisit: typeof chooseLeaver = (installSeed, meeting, cats) =>
  offersFirst(meeting) ? chooseLeaver(installSeed, meeting, cats) : undefined;

/**
 * Returns the peer's nickname. The app has no switch that forces a roll, but a
 * roll follows from the nickname, so this looks for one that gives the outcome.
 */
export async function meetPeer(phone: Phone, roll: Roll): Promise<string> {
  const { clock, radio, services } = phone;
  const { cats, dice, nearbyMeetings, settings } = services.store.get();
  const { nickname, nearbyOn } = settings;
  const ourCats = Object.values(cats);
  if (!nearbyOn) throw new Error('Turn on Nearby in Settings first.');
  if (roll === 'ourCatLeaves' && !ourCats.some(mayVisit))
    throw new Error('No befriended street cat is at home.');

  const moment = { at: clock.now(), timeZone: clock.timeZone() };
  for (let number = 1; ; number++) {
    const peer = `Walker ${number}`;
    const ours = { ...moment, nickname, peer, isCaller: true };
    const theirCat = rollVisit(
      services.platform.system.newSeed(),
      { ...moment, nickname: peer, peer: nickname, isCaller: false },
      THEIR_CATS
    );
    const isKnown =
      meetingIdOf(ours) in nearbyMeetings ||
      radio.peers.near.get().some(each => each.nickname === peer);
    if (isKnown) continue;
    if (roll === 'theirCatVisits' && !theirCat) continue;
    if (roll === 'ourCatLeaves' && !rollVisit(dice.seed, ours, ourCats))
      continue;

    radio.peers.bringNear(peer, theirCat?.look ?? null);
    await settleRadio(phone);
    await phone.wait(UNTIL_NEXT_SCAN_MS);
    await settleRadio(phone);
    return peer;
  }
}

/** Makes a friend of the next street cat, who moves in. */
export async function befriendStreetCat({ services }: Phone): Promise<void> {
  const kindId = await services.store.update(({ streetCats }) => {
    const id = STREET_CATS.find(kind => !isFriend(streetCats[kind.id]))?.id;
    if (!id) throw new Error('Every street cat is a friend already.');
    streetCats[id] = {
      id,
      familiarity: FULL_FAMILIARITY,
      state: 'friend',
      metCount: 3,
    };
    return id;
  });
  await services.encounters.inviteBack(kindId);
}
