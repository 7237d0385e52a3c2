// The room's season, daylight and temperature, read from the clock and zone.

import { localTime } from '../time/localTime';
import { FLOOR_TOP, WINDOW } from './geometry';
import { SOUTHERN_ZONES } from './southernZones';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const LIGHTS = ['dawn', 'day', 'dusk', 'night'] as const;
export const TEMPERATURES = ['cold', 'mild', 'hot'] as const;
export const SUN_STEPS = 8;

export type Season = (typeof SEASONS)[number];
export type Light = (typeof LIGHTS)[number];
export type Temperature = (typeof TEMPERATURES)[number];

export interface Ambience {
  season: Season;
  light: Light;
  /** From 0 at sunrise to `SUN_STEPS - 1`; null while the sun is down. */
  sunStep: number | null;
  temperature: Temperature;
}

/** A parallelogram on the floor with level top and bottom edges, in pixels. */
export interface Sunbeam {
  top: number;
  bottom: number;
  /** The x where the top edge starts. */
  topLeft: number;
  /** The x where the bottom edge starts. */
  bottomLeft: number;
  width: number;
}

const SUN_HOURS: Record<Season, { rise: number; set: number }> = {
  spring: { rise: 6, set: 18 },
  summer: { rise: 5, set: 19 },
  autumn: { rise: 6, set: 18 },
  winter: { rise: 7, set: 17 },
};

function seasonOf(month: number, timeZone: string): Season {
  const sinceMarch = (month + (SOUTHERN_ZONES.has(timeZone) ? 3 : 9)) % 12;
  return SEASONS[Math.floor(sinceMarch / 3)] ?? 'spring';
}

function lightOf(season: Season, hours: number): Light {
  const { rise, set } = SUN_HOURS[season];
  if (Math.abs(hours - rise) < 1) return 'dawn';
  if (Math.abs(hours - set) < 1) return 'dusk';
  return hours > rise && hours < set ? 'day' : 'night';
}

function sunStepOf(season: Season, hours: number): number | null {
  const { rise, set } = SUN_HOURS[season];
  if (hours < rise || hours >= set) return null;
  return Math.floor(((hours - rise) / (set - rise)) * SUN_STEPS);
}

function temperatureOf(season: Season, hours: number): Temperature {
  if (season === 'winter' && (hours >= 18 || hours < 6)) return 'cold';
  return season === 'summer' && hours >= 11 && hours < 16 ? 'hot' : 'mild';
}

/** The result changes only on a quarter hour. */
export function ambienceAt(at: number, timeZone: string): Ambience {
  const { month, hour, minute } = localTime(at, timeZone);
  const season = seasonOf(month, timeZone);
  const hours = hour + Math.floor(minute / 15) / 4;
  return {
    season,
    light: lightOf(season, hours),
    sunStep: sunStepOf(season, hours),
    temperature: temperatureOf(season, hours),
  };
}

/** The beam swings from right to left, and is shortest around noon. */
export function sunbeam(sunStep: number): Sunbeam {
  const stepsFromNoon = Math.abs(sunStep - (SUN_STEPS - 1) / 2);
  const lean = 56 - sunStep * 11;
  const top = FLOOR_TOP + 10;
  const topLeft = WINDOW.x + 4 + Math.round(lean / 5);
  return {
    top,
    bottom: top + 50 + stepsFromNoon * 8,
    topLeft,
    bottomLeft: topLeft + lean,
    width: WINDOW.width - 8,
  };
}
