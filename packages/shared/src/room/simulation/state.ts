// The simulation's working state, which only its own modules see.

import type { DayPart, Interest } from '../../personality/types';
import type { Point } from '../../pixels/image';
import type { Random } from '../../random/random';
import type { Ambience } from '../ambience';
import type { Need } from '../behaviours/contract';
import type { PlacedItem } from '../furniture/types';
import type { Position } from './motion';
import type { Seating } from './seating';
import type { Seat } from './seats';
import type {
  ActivityRecord,
  CatView,
  ObjectView,
  RoomCat,
  RoomSetup,
  Segment,
} from './types';

export interface Step {
  segment: Segment;
  /** Where the cat stands when the step ends; undefined part way up a climb. */
  footing: Seat | undefined;
  /** What happens to the room when the step ends, such as a mug falling. */
  outcome?: () => void;
  view?: CatView;
}

export interface Cat extends RoomCat {
  /** The rest of its plan, starting with the present step. */
  steps: Step[];
  activity: ActivityRecord | undefined;
  needMetAt: Record<Need, number>;
  /** Written habits that it has yet to show since the room opened. */
  habitsToShow: Interest[];
  showsHabitsUntil: number;
}

export interface LooseObject {
  view: ObjectView;
  /** The ledge that it belongs on, and where it lands when pushed off. */
  home?: { itemId: string; ledge: Position; landing: Position };
  /** The cat that last set out to play with it, and for how long. */
  claim?: { catId: string; until: number };
}

export interface Conditions {
  ambience: Ambience;
  dayPart: DayPart;
  /** By the clock, not in the room's own time. */
  holdUntil: number;
}

export interface Room {
  now: number;
  /** How far `now` is behind the clock, from standing still unwatched. */
  lag: number;
  readonly timeZone: string;
  readonly random: Random;
  readonly onActivity: RoomSetup['onActivity'];
  conditions: Conditions;
  items: readonly PlacedItem[];
  seating: Seating;
  cats: Cat[];
  objects: LooseObject[];
  /** Meals left in the bowls. */
  servings: number;
  /** Where the user holds the toy. */
  toy: Point | null;
}
