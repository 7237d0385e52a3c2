// Phones side by side, and what the radio tests ask of them.

import { visitors } from '@pawchime/mobile/src/services/nearby/visits';
import { isAway, ownCats } from '@pawchime/mobile/src/db/selectors';
import { chooseLeaver, offersFirst } from '@pawchime/shared/nearby/visits';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';
import { befriendStreetCat } from '../../dev/standIns/radio/meetPeer';
import { settleRadio } from '../../dev/standIns/radio/settle';

export const stateOf = (phone: Phone) => phone.services.store.get();
export const awayCats = (phone: Phone) =>
  ownCats(stateOf(phone)).filter(isAway);
export const visitorsOf = (phone: Phone) => visitors(stateOf(phone));
export const logOf = (phone: Phone) =>
  Object.values(stateOf(phone).nearbyEvents);

export function countCommits(phone: Phone) {
  const commits = { count: 0 };
  phone.disk.aroundCommit = commit => {
    commits.count++;
    return commit();
  };
  return commits;
}

export async function startNearbyPhone(): Promise<Phone> {
  const phone = await startHeadlessPhone();
  await befriendStreetCat(phone);
  await phone.services.nearby.switchOn('Owner');
  return phone;
}

/** A nickname that the owner's cat will follow today. */
function luckyNickname(owner: Phone, isOwnerFirst: boolean): string {
  const { dice, cats } = stateOf(owner);
  const moment = { at: owner.clock.now(), timeZone: owner.clock.timeZone() };
  for (let number = 0; ; number++) {
    const peer = `Host ${number}`;
    const meeting = { ...moment, nickname: 'Owner', peer, isCaller: true };
    const cat = chooseLeaver(dice.seed, meeting, Object.values(cats));
    if (cat && offersFirst(meeting) === isOwnerFirst) return peer;
  }
}

/** Two whole apps in one air. A phone that does not advertise can only call. */
export async function startPair(
  caller: 'owner' | 'host' | 'both',
  firstToOffer: 'owner' | 'host' = 'owner'
) {
  const owner = await startHeadlessPhone({ seed: 1 });
  const host = await startHeadlessPhone({ seed: 2 });
  const { air } = owner.radio;
  host.radio.air = air;
  if (caller !== 'both')
    ({ owner, host })[caller].radio.adapter.serve = () => () => {};
  await befriendStreetCat(owner);
  const hostNickname = luckyNickname(owner, firstToOffer === 'owner');

  return {
    owner,
    host,
    air,
    hostNickname,
    async meet() {
      await Promise.all([
        owner.services.nearby.switchOn('Owner'),
        host.services.nearby.switchOn(hostNickname),
      ]);
      await settleRadio(owner, host);
    },
    async pass(ms: number) {
      owner.clock.advance(ms);
      host.clock.advance(ms);
      await settleRadio(owner, host);
    },
  };
}
