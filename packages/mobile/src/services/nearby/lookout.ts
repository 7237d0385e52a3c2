// Scans for other phones in rounds, calls each new one, answers those who
// call, and keeps the list of who is near.

import type { Home } from '@pawchime/shared/nearby/conversation';
import { NEARBY_MAILBOX } from '@pawchime/shared/nearby/messages';
import { MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import type { Sighting, Stop } from '../../platform/radio/types';
import type { Core } from '../core/core';
import { answerCalls, placeCall } from './calls';
import { openDoorstep } from './doorstep';

const SCAN_MS = 5 * SECOND;
const ROUND_MS = 15 * SECOND;
const GONE_AFTER_MS = MINUTE;
// By then the day may have changed, or the peer's nickname.
const CALL_AGAIN_MS = 10 * MINUTE;
const MAX_LISTED = 20;

interface LookoutListener {
  onNear(nicknames: string[]): void;
  onScan(isWorking: boolean): void;
}

interface Passerby {
  seenAt: number;
  callFrom: number;
  nickname?: string;
}

export function startLookout(
  core: Core,
  nickname: string,
  { onNear, onScan }: LookoutListener
): Stop {
  const { clock, platform } = core;
  /** By radio address, which phones change several times an hour. */
  const passersby = new Map<string, Passerby>();
  const heardAt = new Map<string, number>();
  let stopCall: Stop | undefined;
  let stopRound: Stop[] = [];

  const isGone = (at: number) => Math.abs(clock.now() - at) > GONE_AFTER_MS;

  function hear(peer: string): void {
    const isNew = !heardAt.has(peer);
    if (isNew && heardAt.size >= MAX_LISTED) return;
    heardAt.set(peer, clock.now());
    if (isNew) onNear([...heardAt.keys()]);
  }

  function homeFor(passerby?: Passerby): Home {
    return {
      nickname,
      meet(peer, isCaller) {
        if (passerby) passerby.nickname = peer;
        hear(peer);
        const moment = { at: clock.now(), timeZone: clock.timeZone() };
        return openDoorstep(core, { nickname, peer, isCaller, ...moment });
      },
    };
  }

  /** One call at a time, to whoever has waited longest and was seen since. */
  function callNext(): void {
    if (stopCall) return;
    const [next] = [...passersby]
      .filter(([, each]) => each.seenAt >= each.callFrom)
      .sort(([, a], [, b]) => a.callFrom - b.callFrom);
    if (!next) return;
    const [id, passerby] = next;
    stopCall = placeCall(core, homeFor(passerby), id, wasCompleted => {
      passerby.callFrom =
        passerby.seenAt + (wasCompleted ? CALL_AGAIN_MS : SCAN_MS);
      stopCall = undefined;
      callNext();
    });
  }

  function sight({ id }: Sighting): void {
    const passerby = passersby.get(id) ?? { seenAt: 0, callFrom: 0 };
    passerby.seenAt = clock.now();
    passersby.set(id, passerby);
    if (passerby.nickname) hear(passerby.nickname);
    callNext();
  }

  function startRound(): void {
    passersby.forEach(
      (each, id) => isGone(each.seenAt) && passersby.delete(id)
    );
    const listed = heardAt.size;
    heardAt.forEach((at, peer) => isGone(at) && heardAt.delete(peer));
    if (heardAt.size < listed) onNear([...heardAt.keys()]);

    const cancelRest = clock.after(SCAN_MS, () => {
      stopScan();
      onScan(true);
    });
    const stopScan = platform.radio.scan(NEARBY_MAILBOX.service, sight, () => {
      cancelRest();
      onScan(false);
    });
    stopRound = [stopScan, cancelRest, clock.after(ROUND_MS, startRound)];
  }

  const stopAnswering = answerCalls(core, homeFor());
  startRound();
  return () => {
    stopRound.forEach(stop => stop());
    stopCall?.();
    stopAnswering();
    onNear([]);
    onScan(true);
  };
}
