// Writes the app's icons: a ginger cat with its paws up and a bell on its collar.

import { mkdirSync, writeFileSync } from 'node:fs';
import {
  colorOf,
  createImage,
  fromGrid,
  getPixel,
  setPixel,
  stamp,
  type PixelImage,
} from '@pawchime/shared/pixels/image';
import { PALETTE } from '@pawchime/shared/pixels/palette';
import { encodePng } from '@pawchime/shared/pixels/png';

const FOLDER = 'packages/mobile/src/assets/images';
const ICON_SIZE = 1024;
/** Android may mask everything outside the middle 66 of 108 units. */
const SAFE_RADIUS = (ICON_SIZE * 33) / 108;
const { amber, cream, ink, rose, teal, wood } = PALETTE;

const LEGEND = {
  o: amber[0],
  S: amber[1],
  F: amber[2],
  L: amber[3],
  y: amber[4],
  c: cream[2],
  C: cream[3],
  W: cream[4],
  d: rose[0],
  R: rose[1],
  N: rose[2],
  i: rose[2],
  I: rose[3],
  K: ink[0],
  q: wood[1],
};

const HEAD = fromGrid(
  `
    ....oo...................oo....
    ...oLFo.................oFLo...
    ..oLFFFo...............oFFFLo..
    ..oFIIFFo.............oFFIIFo..
    ..oFIIIFFoooooooooooooFFIIIFo..
    ..oFIiIIFFFFSFFSFFSFFFFIIiIFo..
    ..oFIiiFLLFFSFFSFFSFFLLFiiIFo..
    ..oFIiFLFFFFSFFSFFSFFFFLFiIFo..
    ..oFFFFFFFFFFFFSFFFFFFFFFFFFo..
    .oFFFFFFFFFFFFFFFFFFFFFFFFFFFo.
    .oFFFFKKKFFFFFFFFFFFFFKKKFFFFo.
    .oFFFKWWKKFFFFFCFFFFFKWWKKFFFo.
    oSSSFKWWKKFFFFCCCFFFFKWWKKFSSSo
    oFFFFKKKKKFFFCCCCCFFFKKKKKFFFFo
    oSSFFKqqqKFFCCNNNCCFFKqqqKFFSSo
    oFFFFFKKKFCCCCCNCCCCCFKKKFFFFFo
    oFFCIIICCCCCoCCoCCoCCCCCIIICFFo
    .oCCIIICCCCCCooCooCCCCCCIIICCo.
    .ocCCCCCCCCCCCCCCCCCCCCCCCCCco.
    ..occCCCCCCCCCCCCCCCCCCCCCcco..
    ...oocccccccccccccccccccccoo...
    .....ooooooooooooooooooooo.....
    ......dRRRRRRRRRRRRRRRRRd......
    .......ddddddddddddddddd.......
  `,
  LEGEND
);

const BELL = fromGrid(
  `
    ..ooooo..
    .oyWyyLo.
    oyWyyyyLo
    oFFFFFFFo
    oyyyyyLLo
    oyyyoyLLo
    .oLLoLFo.
    ..ooooo..
  `,
  LEGEND
);

const PAW = fromGrid(
  `
    ..ooooo..
    .oCCICCo.
    oCICCCICo
    oCCCICCCo
    oCCIIICco
    oCCIIICco
    .occccco.
    ..ooooo..
  `,
  LEGEND
);

const SPARKLE = fromGrid(
  `
    .y.
    yWy
    .y.
  `,
  { y: amber[4], W: cream[4] }
);

/** The system tints these icons, so the face is cut out of one colour. */
const GLYPH = fromGrid(
  `
    ..##............##..
    .####..........####.
    .#####........#####.
    .##################.
    .##################.
    .##################.
    .##################.
    ####..########..####
    ####..########..####
    ####..###..###..####
    ####################
    #######.#..#.#######
    .#######.##.#######.
    ..################..
    ....############....
    ....................
    ........####........
    .......######.......
    .......##..##.......
    ........#..#........
  `,
  { '#': '#ffffff' }
);

function belledCat(): PixelImage {
  const cat = createImage(HEAD.width, HEAD.width);
  stamp(cat, HEAD, 0, 1);
  stamp(cat, BELL, 11, 23);
  stamp(cat, PAW, 0, 22);
  stamp(cat, PAW, 22, 22);
  return cat;
}

function onBackdrop(cat: PixelImage): PixelImage {
  const size = 41;
  const middle = (size - 1) / 2;
  const scene = createImage(size, size);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const isInDisc = Math.hypot(x - middle, y - middle) < 18.4;
      setPixel(scene, x, y, colorOf(isInDisc ? teal[3] : teal[2]));
    }
  }
  stamp(scene, SPARKLE, 3, 5);
  stamp(scene, SPARKLE, 35, 33);
  stamp(scene, cat, 5, 5);
  return scene;
}

/** Enlarged by a whole number and centred on a square of `size`. */
function framed(art: PixelImage, scale: number, size: number): PixelImage {
  const image = createImage(size, size);
  const artPixel = (pixel: number, length: number) =>
    Math.floor((pixel - size / 2) / scale + length / 2);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      setPixel(
        image,
        x,
        y,
        getPixel(art, artPixel(x, art.width), artPixel(y, art.height))
      );
    }
  }
  return image;
}

function safeScale({ width, height, pixels }: PixelImage): number {
  const reaches = Array.from(pixels, (color, index) => {
    const dx = Math.abs((index % width) + 0.5 - width / 2);
    const dy = Math.abs(Math.floor(index / width) + 0.5 - height / 2);
    return color ? Math.hypot(dx + 0.5, dy + 0.5) : 0;
  });
  return Math.floor(SAFE_RADIUS / Math.max(...reaches));
}

function writeIcon(
  name: string,
  art: PixelImage,
  scale: number,
  size = ICON_SIZE
): void {
  writeFileSync(`${FOLDER}/${name}.png`, encodePng(framed(art, scale, size)));
}

const cat = belledCat();
const scene = onBackdrop(cat);
mkdirSync(FOLDER, { recursive: true });
writeIcon('icon', scene, Math.ceil(ICON_SIZE / scene.width));
writeIcon('adaptive-icon', cat, safeScale(cat));
writeIcon('monochrome-icon', GLYPH, safeScale(GLYPH));
writeIcon('splash-icon', cat, 24);
writeIcon('notification-icon', GLYPH, 4, 96);
