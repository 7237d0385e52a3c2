// Where light falls in a room: the sunbeam, the moonbeam and the lamps' pools.

import { sunbeam, type Ambience, type Sunbeam } from '../ambience';
import { FLOOR_TOP, ROOM_WIDTH, WINDOW } from '../geometry';
import { LightMap, LAMP_RINGS, type Pool, type Rings } from './lightMap';

import type { Bounds } from './painter';
import type { WindowStyle } from './styles/types';
import { alphaOf, SHELL, TONES, type Tone } from './tones';

export interface Lamp {
  /** The bulb, in room pixels. */
  x: number;
  y: number;
  /** Where the floor is under the bulb. */
  floorY: number;
  radius: number;
}

interface Room {
  bounds: Bounds;
  ambience: Ambience;
  window: WindowStyle;
  fixtures: readonly Pool[];
  lights: readonly Lamp[];
  /** In place of the sun's tones, which suit only a floor's warm colours. */
  sunTone?: Tone;
}

type Bars = Pick<WindowStyle, 'uprights' | 'rails'>;

const NO_BARS: Bars = { uprights: [], rails: [] };
const TWILIGHT_RINGS: Rings = [{ tone: TONES.lampCore, reach: 0.6 }];
/** Lifts the middle of the floor, so that the dark is not flat. */
const NIGHT_GLOW: Pool = {
  x: ROOM_WIDTH / 2,
  y: 140,
  radiusX: 100,
  radiusY: 92,
  top: FLOOR_TOP + 3,
};

/** The moon hangs where the sun does at this step. */
const MOON_STEP = 3;

const darkness: Tone = color =>
  alphaOf(color) === SHELL ? TONES.night(color) : TONES.furnitureDark(color);

function tempered(tone: Tone, { temperature }: Ambience): Tone {
  return temperature === 'mild'
    ? tone
    : color => TONES[temperature](tone(color));
}

function lightBeam(
  map: LightMap,
  { top, bottom, topLeft, bottomLeft, width }: Sunbeam,
  { uprights, rails }: Bars,
  tone: Tone,
  spread = 0
): void {
  const depth = bottom - top;
  const cuts = uprights.map(x => Math.round((x / WINDOW.width) * width));
  // The top of the window lights the far end of the beam.
  const railRows = rails.map(y => bottom - (y / WINDOW.height) * depth);
  for (let y = top - spread; y < bottom + spread; y++) {
    if (railRows.some(row => Math.abs(row - y - 0.25) < 1 - spread)) continue;
    const left = topLeft + ((bottomLeft - topLeft) * (y - top)) / depth;
    [-2, ...cuts].forEach((from, pane) => {
      const to = cuts[pane] ?? width + 1;
      map.lightRow(y, left + from + 2 - spread, left + to - 1 + spread, tone);
    });
  }
}

/** A lamp lights the wall less the further into the room it stands. */
function poolsOf({ x, y, floorY, radius }: Lamp): Pool[] {
  const fromWall = Math.max(0, floorY - FLOOR_TOP);
  const onWall = Math.sqrt(Math.max(0, radius ** 2 - (fromWall * 1.3) ** 2));
  return [
    {
      x,
      y: floorY,
      radiusX: radius * 1.15,
      radiusY: radius * 0.75,
      top: FLOOR_TOP,
    },
    { x, y, radiusX: onWall, radiusY: onWall, bottom: FLOOR_TOP },
  ];
}

function lightNight(
  map: LightMap,
  { ambience, fixtures, lights }: Room,
  bars: Bars
): void {
  const glow = tempered(TONES.nightGlow, ambience);
  const moonlight = tempered(TONES.moonlight, ambience);
  const pools = [...fixtures, ...lights.flatMap(poolsOf)];
  const onFloor = pools.filter(pool => pool.top === FLOOR_TOP);
  map.lightPools([NIGHT_GLOW], [{ tone: glow, reach: 1 }]);
  map.lightPools(pools, LAMP_RINGS);
  lightBeam(map, sunbeam(MOON_STEP), bars, moonlight);
  // The moon outshines only a pool's outer ring.
  map.lightPools(onFloor, LAMP_RINGS, 1);
}

export function roomLight(room: Room): LightMap {
  const { ambience } = room;
  const { light, sunStep, temperature } = ambience;
  const map = new LightMap(
    room.bounds,
    tempered(light === 'night' ? darkness : TONES[light], ambience)
  );
  const bars = temperature === 'hot' ? NO_BARS : room.window;

  if (light === 'night') {
    lightNight(map, room, bars);
    return map;
  }
  if (light !== 'day') {
    map.lightPools(room.lights.flatMap(poolsOf), TWILIGHT_RINGS);
  }
  if (sunStep !== null) {
    const tone = light === 'day' ? TONES.sunlight : TONES.lowSunlight;
    const fringe = light === 'day' ? TONES.sunFringe : TONES.lampCore;
    lightBeam(map, sunbeam(sunStep), bars, room.sunTone ?? fringe, 1);
    lightBeam(map, sunbeam(sunStep), bars, room.sunTone ?? tone);
  }
  return map;
}
