// What becomes of the room while nobody watches. The less of it changes, the
// sooner a screen can show it again.

import { HOUR, SECOND } from '../../time/localTime';
import { conditionsAt } from './conditions';
import { tidyForgottenObjects } from './objects';
import type { Cat, Room } from './state';
import { dismissCat, queueHabits, setClock } from './timeline';

export const LONGEST_GLANCE_AWAY = 20 * SECOND;

/** Sends every cat out, and sets the room's time to `at`. */
export function startAfresh(room: Room, at: number): void {
  for (const cat of room.cats) dismissCat(room, cat);
  if (at < room.now) room.objects = [];
  for (const object of room.objects) object.claim = undefined;
  room.toy = null;
  setClock(room, at);
  tidyForgottenObjects(room);
}

function dismissThoseDoneBy(room: Room, at: number, most: number): void {
  const doneAt = (cat: Cat) => cat.activity?.endAt ?? room.now;
  room.cats
    .filter(cat => doneAt(cat) <= at)
    .sort((a, b) => doneAt(a) - doneAt(b))
    .slice(0, most)
    .forEach(cat => dismissCat(room, cat));
  for (const cat of room.cats) queueHabits(room, cat);
}

/** Sends out the cats that are to be found elsewhere at `clockAt`. */
export function endAbsence(room: Room, clockAt: number, mostMoved: number) {
  const at = clockAt - room.lag;
  const awayMs = at - room.now;
  const { ambience } = room.conditions;
  const conditions = conditionsAt(clockAt, room.timeZone, ambience);
  const hasWeatherTurned =
    conditions.ambience.temperature !== ambience.temperature;
  if (hasWeatherTurned || Math.abs(awayMs) >= HOUR)
    return startAfresh(room, at);

  room.lag += awayMs;
  room.conditions = conditions;
  if (awayMs > LONGEST_GLANCE_AWAY) dismissThoseDoneBy(room, at, mostMoved);
}
