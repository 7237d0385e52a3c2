// The living room as a screen drives it. It owns no clock and no timer: every
// call is told the time, and the same calls and seed give the same room.

import type { Point } from '../../pixels/image';
import { createRandom } from '../../random/random';
import { SECOND } from '../../time/localTime';
import { endAbsence, LONGEST_GLANCE_AWAY, startAfresh } from './absence';
import { startActivity } from './activity';
import {
  fillBowls,
  fullServings,
  greet,
  moveToy,
  pet,
  putBack,
  type PetReaction,
} from './care';
import { conditionsAt } from './conditions';
import { setContents } from './contents';
import { Seating } from './seating';
import { nextRestackAt } from './stacking';
import type { Cat, Room } from './state';
import { nextChangeAt, playUntil, releaseLonePartners } from './timeline';
import type { RoomContents, RoomSetup, RoomView } from './types';
import { viewOf } from './view';

/** Low enough that the user soon has bowls to fill. */
const FOOD_LEFT_ON_OPENING = 1 / 3;

export class RoomSimulation {
  private readonly room: Room;
  private contents: RoomContents;
  private lastView: RoomView | undefined;

  constructor({ seed, at, timeZone, onActivity, ...contents }: RoomSetup) {
    this.contents = contents;
    this.room = {
      now: at,
      lag: 0,
      timeZone,
      random: createRandom(seed),
      onActivity,
      conditions: conditionsAt(at, timeZone),
      items: contents.items,
      seating: new Seating(contents.items),
      cats: [],
      objects: [],
      servings: Math.round(
        fullServings(contents.cats.length) * FOOD_LEFT_ON_OPENING
      ),
      toy: null,
    };
    setContents(this.room, contents);
  }

  /** The room's own time, which every call but `resume` takes. */
  timeAt(clockAt: number): number {
    return clockAt - this.room.lag;
  }

  /** The same object until something in it changes. */
  view(): RoomView {
    this.lastView = viewOf(this.room, this.lastView);
    return this.lastView;
  }

  /** Nothing changes by itself before this instant. */
  nextChangeAt(): number {
    return nextChangeAt(this.room);
  }

  /** When something next passes in front of something else, or lands. */
  nextRestackAt(): number {
    const { cats, objects } = this.view();
    return nextRestackAt(
      [...cats.map(cat => cat.segment), ...objects.map(each => each.motion)],
      this.room.items,
      this.room.now
    );
  }

  /** Brings the room up to `at`, skipping any long gap or change of clock. */
  advance(at: number): void {
    const { now } = this.room;
    if (at > this.nextChangeAt() + LONGEST_GLANCE_AWAY || at < now - SECOND)
      this.skipTo(at);
    else this.playUntil(Math.max(at, now));
  }

  /** Lives through every moment up to `at`, however far off it is. */
  playUntil(at: number): void {
    playUntil(this.room, at);
  }

  /** Ends every activity, and finds the cats in the middle of others at `at`. */
  skipTo(at: number): void {
    startAfresh(this.room, at);
    setContents(this.room, this.contents);
  }

  /** Carries on after a time unwatched, with up to `mostMoved` cats found elsewhere. */
  resume(contents: RoomContents, clockAt: number, mostMoved: number): void {
    endAbsence(this.room, clockAt, mostMoved);
    this.update(contents, this.room.now);
  }

  update(contents: RoomContents, at: number): void {
    this.contents = contents;
    this.apply(at, room => setContents(room, contents));
  }

  /** Undefined if the cat is not in the room. */
  pet(catId: string, at: number): PetReaction | undefined {
    return this.applyToCat(catId, at, pet);
  }

  /** False if the item has no free seat that the cat can reach and would use. */
  sendTo(catId: string, itemId: string, at: number): boolean {
    return (
      this.applyToCat(catId, at, (room, cat) =>
        startActivity(room, cat, 'visitItem', { itemId })
      ) ?? false
    );
  }

  fillBowls(at: number): void {
    this.apply(at, fillBowls);
  }

  greet(at: number): void {
    this.apply(at, greet);
  }

  /** Cheap enough for every move of a drag. */
  moveToy(point: Point, at: number): void {
    this.apply(at, room => moveToy(room, point));
  }

  /** The chasers finish their pounce and go back to their day. */
  releaseToy(at: number): void {
    this.advance(at);
    this.room.toy = null;
  }

  /** False unless the object with this `id` has fallen. */
  putBack(id: string, at: number): boolean {
    return this.apply(at, room => putBack(room, id));
  }

  private apply<T>(at: number, action: (room: Room) => T): T {
    this.advance(at);
    const result = action(this.room);
    releaseLonePartners(this.room);
    return result;
  }

  private applyToCat<T>(
    catId: string,
    at: number,
    action: (room: Room, cat: Cat) => T
  ): T | undefined {
    return this.apply(at, room => {
      const cat = room.cats.find(each => each.id === catId);
      return cat && action(room, cat);
    });
  }
}
