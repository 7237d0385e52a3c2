// One cat's day so far, found by looking in on the room's simulation each hour.

import { dayPartAt, type DayPart } from '../personality/types';
import { DAY, HOUR, MINUTE, nextMidnight } from '../time/localTime';
import { BEHAVIOURS, type BehaviourId } from './behaviours/catalog';
import type { PlacedItem } from './furniture/types';
import { cheapest } from './simulation/cheapest';
import { friendship, hashOf } from './simulation/friendship';
import { RoomSimulation } from './simulation/roomSimulation';
import type { ActivityRecord, RoomCat, RoomSetup } from './simulation/types';

export type DiarySpot =
  { kind: 'item'; item: PlacedItem } | { kind: 'sill' | 'sunbeam' | 'floor' };

export interface DiaryEntry {
  at: number;
  dayPart: DayPart;
  behaviourId: BehaviourId;
  spot: DiarySpot;
  partnerId: string | null;
}

export interface Diary {
  favouriteSpot: DiarySpot;
  closestFriendId: string | null;
  /** In order of time, with no behaviour twice. */
  entries: DiaryEntry[];
}

type DiarySetup = Omit<RoomSetup, 'onActivity'>;

// These two bound the work, whatever the hour and however many cats there are.
const MOST_COMPANIONS = 2;
const WATCHED_EACH_HOUR = 5 * MINUTE;

const ENTRIES_PER_DAY_PART = 2;
const COMMONPLACE_SHARE = 15;

function withCompanions(cat: RoomCat, cats: readonly RoomCat[]): RoomCat[] {
  const companions = cats
    .filter(other => other !== cat)
    .map(other => ({ other, closeness: friendship(cat, other) }))
    .sort((a, b) => b.closeness - a.closeness)
    .slice(0, MOST_COMPANIONS)
    .map(({ other }) => other);
  // Mood changes with every stroke, and must not rewrite the morning.
  return [cat, ...companions].map(each => ({ ...each, mood: undefined }));
}

/** What the cat was seen to do, in one list for each part of the day so far. */
function watchDay(cat: RoomCat, setup: DiarySetup) {
  const { at, timeZone } = setup;
  const midnight = nextMidnight(
    nextMidnight(at, timeZone) - 1.5 * DAY,
    timeZone
  );
  const parts: { dayPart: DayPart; records: ActivityRecord[] }[] = [];
  const simulation = new RoomSimulation({
    ...setup,
    seed: setup.seed + hashOf(cat.id) + Math.floor(midnight / HOUR),
    at: midnight,
    cats: withCompanions(cat, setup.cats),
    onActivity: record => {
      if (record.catId === cat.id && record.startAt <= at)
        parts.at(-1)?.records.push(record);
    },
  });
  for (let hourAt = midnight; hourAt <= at; hourAt += HOUR) {
    const dayPart = dayPartAt(hourAt, timeZone);
    if (dayPart !== parts.at(-1)?.dayPart) {
      parts.push({ dayPart, records: [] });
      if (dayPart === 'morning' || dayPart === 'evening')
        simulation.fillBowls(hourAt);
    }
    simulation.playUntil(hourAt + WATCHED_EACH_HOUR);
    simulation.skipTo(hourAt + HOUR);
  }
  return parts;
}

function lengthOf(record: ActivityRecord): number {
  return record.endAt - record.startAt;
}

/** The first record of the group that scores highest. A null key is no group. */
function foremost(
  records: readonly ActivityRecord[],
  keyOf: (record: ActivityRecord) => string | null,
  scoreOf = lengthOf
): ActivityRecord | undefined {
  const grouped = records.filter(record => keyOf(record) !== null);
  const totals = new Map<string | null, number>();
  for (const record of grouped) {
    totals.set(
      keyOf(record),
      (totals.get(keyOf(record)) ?? 0) + scoreOf(record)
    );
  }
  return cheapest(grouped, record => -(totals.get(keyOf(record)) ?? 0));
}

/** Time spent, discounted for what every cat does a lot of and for idling. */
function newsworthiness(record: ActivityRecord): number {
  const { share, pace, interests, need } = BEHAVIOURS[record.behaviourId];
  const isIdling =
    pace === 'calm' &&
    interests.length === 0 &&
    !need &&
    record.partnerId === null;
  return (
    (lengthOf(record) / (1 + Math.min(share, COMMONPLACE_SHARE))) *
    (isIdling ? 0.3 : 1)
  );
}

function spotOf(
  record: ActivityRecord,
  items: readonly PlacedItem[]
): DiarySpot {
  const item =
    record.itemId === null
      ? undefined
      : items.find(({ id }) => id === record.itemId);
  if (item) return { kind: 'item', item };
  if (record.place === 'sill') return { kind: 'sill' };
  return { kind: record.interests.includes('sun') ? 'sunbeam' : 'floor' };
}

/** The bare floor is the favourite only of a cat that went nowhere else. */
function favouriteSpot(
  records: readonly ActivityRecord[],
  items: readonly PlacedItem[]
): DiarySpot {
  const favourite = foremost(records, record => {
    if (record.itemId !== null) return `item:${record.itemId}`;
    const { kind } = spotOf(record, items);
    return kind === 'floor' ? null : kind;
  });
  return favourite ? spotOf(favourite, items) : { kind: 'floor' };
}

/**
 * The diary from local midnight to `setup.at`; undefined if the cat is not
 * among `setup.cats`. Entries stay as they are once their part of the day ends.
 */
export function diaryOf(catId: string, setup: DiarySetup): Diary | undefined {
  const cat = setup.cats.find(({ id }) => id === catId);
  if (!cat) return undefined;
  const parts = watchDay(cat, setup);

  const entries: DiaryEntry[] = [];
  const untold = ({ behaviourId }: ActivityRecord) =>
    entries.some(entry => entry.behaviourId === behaviourId)
      ? null
      : behaviourId;
  for (const { dayPart, records } of parts) {
    for (let count = 0; count < ENTRIES_PER_DAY_PART; count++) {
      const record = foremost(records, untold, newsworthiness);
      if (!record) break;
      const { startAt, behaviourId, partnerId } = record;
      entries.push({
        at: startAt,
        dayPart,
        behaviourId,
        spot: spotOf(record, setup.items),
        partnerId,
      });
    }
  }

  const records = parts.flatMap(part => part.records);
  return {
    favouriteSpot: favouriteSpot(records, setup.items),
    closestFriendId:
      foremost(records, record => record.partnerId)?.partnerId ?? null,
    entries: entries.sort((a, b) => a.at - b.at),
  };
}
