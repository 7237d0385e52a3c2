// Wall-clock time in a named time zone.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface LocalTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** 1 to 12. */
  month: number;
  hour: number;
  minute: number;
}

// Zones change offset only on a quarter hour, and Intl is slow on phones.
const OFFSET_HOLDS_MS = 15 * MINUTE;
let known:
  | {
      timeZone: string;
      format: Intl.DateTimeFormat;
      from: number;
      offset: number;
    }
  | undefined;

/** Milliseconds that the zone's clocks are ahead of UTC at that instant. */
export function zoneOffset(at: number, timeZone: string): number {
  const from = at - (at % OFFSET_HOLDS_MS);
  if (known?.timeZone === timeZone && known.from === from) return known.offset;

  const format =
    known?.timeZone === timeZone
      ? known.format
      : new Intl.DateTimeFormat('en-US', {
          timeZone,
          hour12: false,
          year: 'numeric',
          month: 'numeric',
          day: 'numeric',
          hour: 'numeric',
          minute: 'numeric',
        });
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = (
    format.format(from).match(/\d+/g) ?? []
  ).map(Number);
  const offset = Date.UTC(year, month - 1, day, hour % 24, minute) - from;
  known = { timeZone, format, from, offset };
  return offset;
}

export function localTime(at: number, timeZone: string): LocalTime {
  const wall = new Date(at + zoneOffset(at, timeZone));
  return {
    date: wall.toISOString().slice(0, 10),
    month: wall.getUTCMonth() + 1,
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
}

/** The first instant of the local day after the one that holds `at`. */
export function nextMidnight(at: number, timeZone: string): number {
  const offset = zoneOffset(at, timeZone);
  const wallMidnight = (Math.floor((at + offset) / DAY) + 1) * DAY;
  const guess = wallMidnight - zoneOffset(wallMidnight - offset, timeZone);
  // Where clocks jump forward at midnight, the guess is still the day before.
  return Math.max(guess, wallMidnight - zoneOffset(guess, timeZone));
}
