// Writes contact sheets of the rooms, the street, the furniture, the
// souvenirs and the effects to docs/images, to be judged side by side.

import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { catClip } from '@pawchime/shared/cats/catClip';
import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import { SOUVENIRS } from '@pawchime/shared/encounters/souvenirs/catalog';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import {
  createImage,
  getPixel,
  setPixel,
  type PixelImage,
} from '@pawchime/shared/pixels/image';
import { PALETTE } from '@pawchime/shared/pixels/palette';
import { encodePng } from '@pawchime/shared/pixels/png';
import { rect } from '@pawchime/shared/pixels/shapes';
import { ambienceAt, type Ambience } from '@pawchime/shared/room/ambience';
import { furnitureArt } from '@pawchime/shared/room/furniture/art';
import {
  FURNITURE,
  furnitureKind,
} from '@pawchime/shared/room/furniture/catalog';
import * as room from '@pawchime/shared/room/geometry';
import { footprint, type Placement } from '@pawchime/shared/room/layout';
import { drawBackdrop } from '@pawchime/shared/room/scenery/backdrop';
import * as effects from '@pawchime/shared/room/scenery/effects';
import { lampsOf, litItemArt } from '@pawchime/shared/room/scenery/itemLight';
import { litCat } from '@pawchime/shared/room/scenery/lighting';
import { TILE } from '@pawchime/shared/street/geometry';
import {
  STREET_GROUND_Y,
  streetLayers,
} from '@pawchime/shared/street/streetLayers';

const FOLDER = join(__dirname, '../../docs/images');
const GAP = 4;
const ROOM = { x: 0, y: -40, width: room.ROOM_WIDTH, height: 296 };
const WIDE_ROOM = { x: -40, y: -70, width: 272, height: 260 };

const on = (time: string) => ambienceAt(Date.parse(`2026-${time}Z`), 'UTC');
const HOURS = {
  day: on('04-01T10:00'),
  night: on('04-01T22:00'),
  cold: on('01-15T22:00'),
  hot: on('07-15T13:00'),
  dusk: on('10-15T17:30'),
  dawn: on('01-15T07:15'),
};

/** Each item is its id, column and row. */
const LAYOUTS: Record<room.BackgroundId, string> = {
  tatami:
    'wallClock 7 -5, wallShelf 9 -5, fishGarland 8 -3, waveRug 4 5, floorLamp 7 0, sofa 8 0, catTree 0 3, teaTable 6 5, catBed 0 6, cardboardBox 10 4, foodBowl 1 9, paperLantern 7 9, leafyPlant 10 9',
  cottage:
    'memorialFrame 9 -4, braidedRug 6 5, stove 7 0, armchair 9 0, floorLamp 11 5, blossomTree 0 8, wickerBasket 7 6, yarnBasket 5 9, catGrass 11 9, fishDish 8 9',
  seaside:
    'wallShelf 8 -4, fishRug 4 7, cupboard 8 0, fishTank 0 1, carpTunnel 8 4, toastCushion 0 6, tangerineCrate 9 8, fountain 1 9, paperLantern 11 9',
  loft: 'mountainPrint 7 -5, braidedRug 0 6, bookcase 9 0, writingDesk 6 1, kotatsu 7 5, floorLamp 0 5, beanbag 1 7, cactusScratcher 11 9, ballTower 7 9',
};

/** Like `stamp`, but translucent pixels blend. */
function overlay(target: PixelImage, source: PixelImage, x: number, y: number) {
  source.pixels.forEach((color, index) => {
    const share = (color & 0xff) / 0xff;
    if (share === 0) return;
    const left = x + (index % source.width);
    const top = y + Math.floor(index / source.width);
    const under = getPixel(target, left, top);
    const blend = (shift: number) =>
      Math.round(
        ((color >>> shift) & 0xff) * share +
          ((under >>> shift) & 0xff) * (1 - share)
      ) << shift;
    setPixel(target, left, top, blend(24) | blend(16) | blend(8) | 0xff);
  });
}

/** Returns a function that stands the next street cat's feet on a point. */
function catPlacer(scene: PixelImage, ambience: Ambience, first: number) {
  let next = first;
  return (animation: AnimationId, x: number, y: number) => {
    const look = STREET_CATS[next++ % STREET_CATS.length]?.look;
    const [frame] = look
      ? catClip({ ...look, drawing: null, isAngel: false }, animation, 'right')
          .frames
      : [];
    if (!frame) return;
    overlay(scene, effects.CAT_SHADOW, x - 11, y - 3);
    overlay(scene, litCat(frame, ambience), x - CAT_SIZE / 2, y - CAT_SIZE);
  };
}

function itemsOf(backgroundId: room.BackgroundId): Placement[] {
  return LAYOUTS[backgroundId].split(', ').map(entry => {
    const [catalogId = '', column, row] = entry.split(' ');
    return { catalogId, x: Number(column), y: Number(row) };
  });
}

function furnishedRoom(backgroundId: room.BackgroundId, ambience: Ambience) {
  const items = itemsOf(backgroundId);
  const lighting = { backgroundId, ambience, lights: lampsOf(items) };
  const scene = drawBackdrop({ ...lighting, bounds: ROOM });
  const weather = effects.windowWeather(backgroundId, ambience)?.frames[0];
  if (weather) overlay(scene, weather, room.WINDOW.x, room.WINDOW.y - ROOM.y);

  const placeCat = catPlacer(
    scene,
    ambience,
    room.BACKGROUND_IDS.indexOf(backgroundId) * 5
  );
  if (backgroundId === 'loft')
    placeCat('watchWindow', 40, room.SILL_Y - ROOM.y);
  placeCat(
    ambience.temperature === 'cold' ? 'curl' : 'sprawl',
    76,
    146 - ROOM.y
  );
  for (const item of items) {
    const kind = furnitureKind(item.catalogId);
    const base = footprint(item);
    const { back, front, left, top } = litItemArt(item, lighting);
    const draw = (image: PixelImage) =>
      overlay(scene, image, left, top - ROOM.y);
    draw(back);
    const seat = kind.ledge
      ? undefined
      : kind.spots.find(spot => spot.place !== 'beside');
    if (seat)
      placeCat(
        seat.place === 'on' ? 'loaf' : 'sit',
        base.left + seat.x,
        base.bottom - seat.lift - ROOM.y
      );
    if (front) draw(front);
  }
  return scene;
}

function street(ambience: Ambience, index: number): PixelImage {
  const scene = createImage(TILE.width, TILE.height);
  for (const { image, top } of streetLayers(ambience)) {
    overlay(scene, image, 0, top);
  }
  const placeCat = catPlacer(scene, ambience, index * 3);
  for (const x of [60, 150, 330]) placeCat('walk', x, STREET_GROUND_Y);
  return scene;
}

/** Lays the pictures out in rows, wrapping before `widest` pixels. */
function writeSheet(name: string, pictures: PixelImage[], widest: number) {
  let [x, y, width, height] = [GAP, GAP, 0, 0];
  const places = pictures.map(picture => {
    if (x + picture.width > widest) [x, y] = [GAP, height];
    const place = [picture, x, y] as const;
    x += picture.width + GAP;
    width = Math.max(width, x);
    height = Math.max(height, y + picture.height + GAP);
    return place;
  });
  const sheet = createImage(width, height);
  rect(sheet, 0, 0, width, height, PALETTE.straw[3]);
  for (const place of places) overlay(sheet, ...place);
  writeFileSync(join(FOLDER, `room-sheet-${name}.png`), encodePng(sheet, 2));
}

mkdirSync(FOLDER, { recursive: true });
for (const hour of ['day', 'night', 'cold', 'hot'] as const) {
  writeSheet(
    hour,
    room.BACKGROUND_IDS.map(id => furnishedRoom(id, HOURS[hour])),
    800
  );
}
const emptyRooms = room.BACKGROUND_IDS.map((backgroundId, index) => {
  const ambience = [HOURS.cold, HOURS.dawn, HOURS.dusk][index] ?? HOURS.night;
  return drawBackdrop({
    backgroundId,
    ambience,
    bounds: WIDE_ROOM,
    lights: [],
  });
});
writeSheet('empty', emptyRooms, 600);
writeSheet('street', Object.values(HOURS).map(street), 800);
writeSheet(
  'furniture',
  FURNITURE.map(({ id }) => furnitureArt(id).back),
  480
);
writeSheet(
  'souvenirs',
  SOUVENIRS.map(({ id }) => souvenirArt(id)),
  240
);
const { EFFECTS, WAND_TOY, FISH_TREAT, FISH_COIN } = effects;
const emotes = Object.values(EFFECTS).flatMap(clip => clip.frames.slice(0, 4));
writeSheet('effects', [WAND_TOY, FISH_TREAT, FISH_COIN, ...emotes], 360);
