// What every behaviour declares, and the two usual ways to write its plan.

import type { Interest, Trait } from '../../personality/types';
import type { Temperature } from '../ambience';
import { findPartner } from '../simulation/friendship';
import { Script, type Gait } from '../simulation/script';
import type { Seat } from '../simulation/seats';
import type { Cat, Room } from '../simulation/state';
import { floorForTwo } from './places';

export type Pace = 'asleep' | 'calm' | 'lively';
export type Need = 'food' | 'water' | 'sleep' | 'play' | 'company';

/** One cat's chance to start one behaviour. */
export interface Turn {
  room: Room;
  cat: Cat;
  behaviour: Behaviour;
  script: Script;
  /** How long to keep at it this time. */
  seconds: number;
  /** The item that the cat was sent to. */
  itemId: string | undefined;
  isAvailable(other: Cat): boolean;
  /** Set by a plan that calls another cat away to join in. */
  guest: Script | undefined;
}

export interface Behaviour {
  /** A cat that likes one does this far more; one that dislikes one, never. */
  interests: readonly Interest[];
  pace: Pace;
  /** Roughly the percentage of an ordinary cat's day; 0 if it is never drawn. */
  share: number;
  /** Its usual length, without the walk there. */
  seconds: number;
  /** The need that it meets. */
  need?: Need;
  /** Multiplies the share when the trait is high, and divides it when low. */
  traits?: Partial<Record<Trait, number>>;
  /** Multiplies the share at that temperature. */
  weather?: Partial<Record<Temperature, number>>;
  /** Writes the script, or returns false before changing anything. */
  plan(turn: Turn): boolean;
}

export type FindSeat = (turn: Turn) => Seat | undefined;

/** A plan for one cat: find a seat, go there and perform. */
export function at(
  findSeat: FindSeat,
  perform: (turn: Turn) => void,
  gait?: Gait
): Behaviour['plan'] {
  return turn => {
    const seat = findSeat(turn);
    if (!seat) return false;
    turn.script.goTo(seat, gait);
    perform(turn);
    return true;
  };
}

/** A plan for two cats, who meet face to face on the floor and finish together. */
export function together(
  perform: (turn: Turn, partner: Script) => void
): Behaviour['plan'] {
  return turn => {
    const { script, behaviour } = turn;
    const other = script.isOffstage ? undefined : findPartner(turn);
    const seats = other && floorForTwo(turn, other);
    if (!other || !seats) return false;

    const partner = new Script(turn.room, other);
    turn.guest = partner;
    const pose = behaviour.pace === 'lively' ? 'crouch' : 'sit';
    script.goTo(seats.own).face(seats.partner.point);
    partner.goTo(seats.partner).face(seats.own.point).waitFor(script, pose);
    script.waitFor(partner, pose);
    perform(turn, partner);
    script.waitFor(partner, 'sit');
    partner.waitFor(script, 'sit');
    return true;
  };
}
