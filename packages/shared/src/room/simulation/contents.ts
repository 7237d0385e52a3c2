// Applies changes to the room's cats and furniture while cats are about.

import type { PlacedItem } from '../furniture/types';
import { startActivity } from './activity';
import { chooseActivity } from './choose';
import { distance } from './motion';
import { arrangeObjects, playerOf } from './objects';
import { Seating } from './seating';
import type { Seat } from './seats';
import type { Cat, Room } from './state';
import { admitCat, dismissCat, queueHabits } from './timeline';
import type { RoomCat, RoomContents } from './types';

function isSameData<T>(a: T, b: T): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** The seat as it is in the new layout, if it is still in the same place. */
function survivingSeat({ floor, seats }: Seating, old: Seat): Seat | undefined {
  if (old.place === 'floor' && old.itemId === null) {
    return floor.isOpenAt(old.point.x, old.point.y) ? old : undefined;
  }
  return seats.find(
    seat =>
      seat.key === old.key &&
      seat.itemId === old.itemId &&
      seat.uses.join() === old.uses.join() &&
      seat.depth === old.depth &&
      distance(seat.point, old.point) === 0
  );
}

/** Lets a cat that is staying put carry on, if its seat is still there. */
function keepSeat(room: Room, cat: Cat): boolean {
  const old = cat.steps[0]?.footing;
  const isStayingPut =
    cat.steps.every(({ segment }) => segment.from === segment.to) &&
    !room.objects.some(object => playerOf(room, object) === cat.id);
  const seat =
    old && isStayingPut ? survivingSeat(room.seating, old) : undefined;
  if (!seat) return false;
  room.seating.claim(cat.id, seat);
  for (const step of cat.steps) step.footing = seat;
  return true;
}

function setItems(room: Room, items: readonly PlacedItem[]): void {
  if (isSameData(room.items, items)) return;
  room.items = items;
  room.seating = new Seating(items);
  room.cats
    .filter(cat => !keepSeat(room, cat))
    .forEach(cat => startActivity(room, cat, 'leapClear'));
}

function editCat(
  room: Room,
  cat: Cat,
  { personality, mood, isAngel }: RoomCat
): void {
  cat.mood = mood;
  cat.isAngel = isAngel;
  if (isSameData(cat.personality, personality)) return;
  cat.personality = personality;
  queueHabits(room, cat);
  chooseActivity(room, cat);
}

function setCats(room: Room, cats: readonly RoomCat[]): void {
  const newcomers = new Map(cats.map(cat => [cat.id, cat]));
  room.cats
    .filter(cat => !newcomers.has(cat.id))
    .forEach(cat => dismissCat(room, cat));
  for (const cat of room.cats) {
    editCat(room, cat, newcomers.get(cat.id) ?? cat);
    newcomers.delete(cat.id);
  }
  // Cats with habits come in first, while their favourite seats are free.
  const hasHabits = (cat: RoomCat) => Math.sign(cat.personality.likes.length);
  [...newcomers.values()]
    .sort((a, b) => hasHabits(b) - hasHabits(a))
    .forEach(cat => admitCat(room, cat));
}

export function setContents(
  room: Room,
  { cats, items, souvenirIds = [] }: RoomContents
): void {
  setItems(room, items);
  arrangeObjects(room, souvenirIds);
  setCats(room, cats);
}
