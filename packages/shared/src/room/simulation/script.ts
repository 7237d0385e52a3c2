// Writes one cat's next plan, step by step, from wherever the cat is now.

import type { AnimationId } from '../../cats/animationIds';
import type { Facing } from '../../cats/look';
import type { Point } from '../../pixels/image';
import { SECOND } from '../../time/localTime';
import { FLOOR_TOP, ROOM_HEIGHT, ROOM_WIDTH } from '../geometry';
import type { EffectId } from '../scenery/effects';
import { distance, positionAt, type Position } from './motion';
import { floorSeat, type Seat } from './seats';
import type { Cat, Room, Step } from './state';
import { traitFactor } from './temperament';
import type { Segment } from './types';

export type Gait = 'creep' | 'walk' | 'run';

/** In pixels a second. */
const SPEED = { creep: 13, walk: 24, run: 70, climb: 30, jump: 170 };
const JUMP_SECONDS = 0.3;
const JUMP_ARC = 10;
/** A climb ends this far below its seat, and a hop does the rest. */
const LAST_HOP = 12;

function strideFor(from: Point, to: Point, gait: Gait): AnimationId {
  // Running is drawn only from the side, so it serves for steeper lines.
  const steepest = gait === 'run' ? 3 : 1.3;
  if (Math.abs(to.y - from.y) > Math.abs(to.x - from.x) * steepest) {
    return to.y > from.y ? 'walkToward' : 'walkAway';
  }
  return gait === 'run' ? 'run' : 'walk';
}

export class Script {
  readonly cat: Cat;
  readonly steps: Step[] = [];
  /** The time and the place that the plan has got to. */
  at: number;
  seat: Seat;
  /** When the cat first does something other than travel. */
  arrivedAt: number | undefined;
  /** True for a cat not yet in the room: it starts at its first destination. */
  isOffstage: boolean;
  private readonly room: Room;
  private position: Position;
  private facing: Facing;

  constructor(room: Room, cat: Cat) {
    this.room = room;
    this.cat = cat;
    this.at = room.now;
    const present = cat.steps[0]?.segment;
    const landing = cat.steps.find(step => step.footing);
    this.isOffstage = !present;
    this.facing = present?.facing ?? (room.random() < 0.5 ? 'left' : 'right');

    if (!present || !landing?.footing) {
      const anywhere = {
        x: room.random() * ROOM_WIDTH,
        y: FLOOR_TOP + room.random() * (ROOM_HEIGHT - FLOOR_TOP),
      };
      this.seat = floorSeat(room.seating.floor.nearestCell(anywhere).point);
    } else if (
      landing.segment.endAt <= room.now ||
      present.from === present.to
    ) {
      this.seat = landing.footing;
    } else if (present.place === 'air') {
      // Nothing interrupts a jump or a climb.
      this.steps = cat.steps
        .slice(0, cat.steps.indexOf(landing) + 1)
        .map(({ segment, footing }) => ({ segment, footing }));
      this.at = landing.segment.endAt;
      this.seat = landing.footing;
    } else {
      this.seat = floorSeat(positionAt(present, room.now).point);
    }
    this.position = this.seat;
  }

  /** Claims the seat, then gets down, crosses the floor and gets up to it. */
  goTo(seat: Seat, gait: Gait = 'walk'): this {
    if (!this.isOffstage && !this.isAt(seat)) {
      if (this.seat.place !== 'floor') this.jumpTo(floorSeat(this.seat.entry));
      this.cross(seat.entry, gait);
      if (seat.trunkFoot) this.climb(seat.trunkFoot, seat);
      if (seat.place !== 'floor') this.jump(seat, seat);
    }
    return this.settle(seat);
  }

  /** Claims the seat and gets there in one leap. */
  jumpTo(seat: Seat, animation: AnimationId = 'jump'): this {
    // A copy of the point marks even a hop on the spot as a move.
    this.jump({ point: { ...seat.point }, depth: seat.depth }, seat, animation);
    return this.settle(seat);
  }

  /** Starts the plan from wherever the cat is, even in mid-air, and tells where. */
  loseFooting(): Point {
    const present = this.cat.steps[0]?.segment;
    this.steps.length = 0;
    this.at = this.room.now;
    if (present) this.position = positionAt(present, this.at);
    return this.position.point;
  }

  act(animation: AnimationId, seconds: number, effect?: EffectId): this {
    this.arrivedAt ??= this.at;
    this.add(animation, seconds, this.seat, this.seat, 0, effect);
    return this;
  }

  /** Runs `outcome` when the last step ends, unless the cat is called away. */
  causing(outcome: () => void): this {
    const last = this.steps.at(-1);
    if (last) last.outcome = outcome;
    return this;
  }

  /** Holds a pose until `other` has caught up. Waiting is not arriving. */
  waitFor(other: Script, animation: AnimationId): this {
    if (other.at > this.at)
      this.add(animation, (other.at - this.at) / SECOND, this.seat, this.seat);
    return this;
  }

  face({ x }: Point): this {
    const own = this.position.point.x;
    if (x !== own) this.facing = x > own ? 'right' : 'left';
    return this;
  }

  turnRound(): this {
    this.facing = this.facing === 'left' ? 'right' : 'left';
    return this;
  }

  private isAt(seat: Seat): boolean {
    return (
      seat.depth === this.seat.depth &&
      distance(seat.point, this.seat.point) === 0
    );
  }

  private settle(seat: Seat): this {
    this.room.seating.claim(this.cat.id, seat);
    this.seat = seat;
    this.position = seat;
    this.facing = seat.facing ?? this.facing;
    this.isOffstage = false;
    return this;
  }

  private cross(destination: Point, gait: Gait): void {
    const speed = SPEED[gait] * traitFactor(this.cat, 'energy', 1.3);
    for (const point of this.room.seating.floor.route(
      this.position.point,
      destination
    )) {
      const from = this.position.point;
      const length = distance(from, point);
      if (length === 0) continue;
      const end = floorSeat(point);
      this.add(strideFor(from, point, gait), length / speed, end, end);
    }
  }

  private climb(foot: Point, { point, depth }: Seat): void {
    const top = { x: foot.x, y: point.y + LAST_HOP };
    this.jump({ point: foot, depth }, undefined);
    this.add(
      'climb',
      distance(foot, top) / SPEED.climb,
      { point: top, depth },
      undefined
    );
  }

  private jump(
    to: Position,
    footing: Seat | undefined,
    animation: AnimationId = 'jump'
  ): void {
    const from = this.position.point;
    const arc = Math.round(JUMP_ARC + Math.abs(to.point.y - from.y) / 3);
    this.add(
      animation,
      JUMP_SECONDS + distance(from, to.point) / SPEED.jump,
      to,
      footing,
      arc
    );
  }

  private add(
    animation: AnimationId,
    seconds: number,
    to: Position,
    footing: Seat | undefined,
    arc = 0,
    effect: EffectId | null = null
  ): void {
    this.face(to.point);
    const ms = Math.max(1, Math.round(seconds * SECOND));
    const support = arc === 0 ? footing : undefined;
    const segment: Segment = {
      startAt: this.at,
      endAt: this.at + ms,
      from: this.position.point,
      to: to.point,
      arc,
      fromDepth: this.position.depth,
      toDepth: to.depth,
      animation,
      facing: this.facing,
      place: support?.place ?? 'air',
      itemId: support && support.place !== 'floor' ? support.itemId : null,
      effect,
    };
    this.steps.push({ segment, footing });
    this.at = segment.endAt;
    this.position = to;
  }
}
