// Writes the cats' contact sheets to docs/images.

import { mkdirSync, writeFileSync } from 'node:fs';
import {
  ANIMATION_IDS,
  type AnimationId,
} from '@pawchime/shared/cats/animationIds';
import { FUR } from '@pawchime/shared/cats/art/furColors';
import { BREEDS } from '@pawchime/shared/cats/breeds';
import { catClip } from '@pawchime/shared/cats/catClip';
import { drawingFromLook } from '@pawchime/shared/cats/drawing';
import {
  BREED_IDS,
  CAT_SIZE,
  PATTERN_IDS,
  type BreedId,
  type CatAppearance,
  type Facing,
  type Markings,
  type PatternId,
} from '@pawchime/shared/cats/look';
import { PATTERNS } from '@pawchime/shared/cats/patterns';
import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';
import {
  colorOf,
  createImage,
  fromGrid,
  gridRows,
  stamp,
  type PixelImage,
} from '@pawchime/shared/pixels/image';
import { PALETTE } from '@pawchime/shared/pixels/palette';
import { encodePng } from '@pawchime/shared/pixels/png';

interface Strip {
  label: string;
  frames: readonly PixelImage[];
}

const FOLDER = 'docs/images';
const GAP = 2;
const MARGIN = 5;
const LABEL_HEIGHT = 7;
const { amber, cream, leaf, rose, sky, teal, wood } = PALETTE;

const ALPHABET = [
  `
    .#. ##. .## ##. ### ### .## #.# ### ..# #.# #.. #...#
    #.# #.# #.. #.# #.. #.. #.. #.# .#. ..# #.# #.. ##.##
    ### ##. #.. #.# ##. ##. #.# ### .#. ..# ##. #.. #.#.#
    #.# #.# #.. #.# #.. #.. #.# #.# .#. #.# #.# #.. #...#
    #.# ##. .## ##. ### #.. .## #.# ### .#. #.# ### #...#
  `,
  `
    #..# .#. ##. .#. ##. .## ### #.# #.# #...# #.# #.# ###
    ##.# #.# #.# #.# #.# #.. .#. #.# #.# #...# #.# #.# ..#
    #.## #.# ##. #.# ##. .#. .#. #.# #.# #.#.# .#. .#. .#.
    #..# #.# #.. ##. #.# ..# .#. #.# #.# ##.## #.# .#. #..
    #..# .#. #.. .## #.# ##. .#. ### .#. #...# #.# .#. ###
  `,
].flatMap(half => {
  const rows = gridRows(half).map(row => row.split(' '));
  return Array.from({ length: 13 }, (_, index) =>
    fromGrid(rows.map(row => row[index]).join('\n'), { '#': wood[1] })
  );
});

type Coat = [pattern: PatternId, eyes: string, main?: string];

const TYPICAL_COATS: Record<BreedId, Coat> = {
  mixed: ['mackerel', amber[3]],
  americanShorthair: ['classic', leaf[2]],
  britishShorthair: ['solid', amber[2]],
  scottishFold: ['bicolor', amber[3]],
  siamese: ['pointed', sky[0]],
  persian: ['solid', sky[0], FUR.white],
  exotic: ['van', amber[1]],
  ragdoll: ['pointed', sky[0], FUR.white],
  maineCoon: ['tabbyWhite', amber[3]],
  norwegianForest: ['tuxedo', leaf[3]],
  munchkin: ['cow', amber[3]],
  bengal: ['spotted', leaf[2]],
  abyssinian: ['ticked', leaf[3]],
  russianBlue: ['solid', leaf[3], FUR.blue],
  sphynx: ['solid', teal[3], rose[4]],
  japaneseBobtail: ['calico', amber[3]],
};

function catOf(
  breedId: BreedId,
  [patternId, eyes, main]: Coat,
  markings: Partial<Markings> = {}
): CatAppearance {
  const [first, second, third] = PATTERNS[patternId].defaultColors;
  return {
    breedId,
    patternId,
    colors: [main ?? first, second, third],
    markings: {
      ...DEFAULT_LOOK.markings,
      leftEye: eyes,
      rightEye: eyes,
      ...markings,
    },
    drawing: null,
    isAngel: false,
  };
}

function stills(
  cat: CatAppearance,
  animations: readonly AnimationId[],
  facing?: Facing
): PixelImage[] {
  return animations.flatMap(id => catClip(cat, id, facing).frames.slice(0, 1));
}

function filled(width: number, height: number, hex: string): PixelImage {
  const image = createImage(width, height);
  image.pixels.fill(colorOf(hex));
  return image;
}

function writeLabel(
  sheet: PixelImage,
  label: string,
  left: number,
  top: number
): void {
  let x = left;
  for (const letter of label.toUpperCase()) {
    const glyph = ALPHABET[letter.charCodeAt(0) - 'A'.charCodeAt(0)];
    if (glyph) stamp(sheet, glyph, x, top);
    x += (glyph?.width ?? 2) + 1;
  }
}

function writeSheet(
  name: string,
  columns: number,
  strips: readonly Strip[]
): void {
  const longest = Math.max(...strips.map(strip => strip.frames.length));
  const stripWidth = longest * (CAT_SIZE + GAP) - GAP + MARGIN;
  const stripHeight = LABEL_HEIGHT + CAT_SIZE + MARGIN;
  const sheet = filled(
    MARGIN + columns * stripWidth,
    MARGIN + Math.ceil(strips.length / columns) * stripHeight,
    cream[3]
  );
  const backdrop = filled(CAT_SIZE, CAT_SIZE, teal[4]);
  strips.forEach(({ label, frames }, index) => {
    const left = MARGIN + (index % columns) * stripWidth;
    const top = MARGIN + Math.floor(index / columns) * stripHeight;
    writeLabel(sheet, label, left, top);
    frames.forEach((frame, place) => {
      const x = left + place * (CAT_SIZE + GAP);
      stamp(sheet, backdrop, x, top + LABEL_HEIGHT);
      stamp(sheet, frame, x, top + LABEL_HEIGHT);
    });
  });
  writeFileSync(`${FOLDER}/cats-${name}.png`, encodePng(sheet, 4));
}

const GINGER = catOf('mixed', TYPICAL_COATS.mixed, { tailTip: FUR.ivory });
const CAST = [
  GINGER,
  catOf('mixed', ['tuxedo', leaf[3]], { tailTip: FUR.white }),
  catOf('mixed', ['calico', amber[3]]),
  catOf('siamese', TYPICAL_COATS.siamese),
  catOf('scottishFold', TYPICAL_COATS.scottishFold),
];
const MARKED: Record<string, CatAppearance> = {
  'Odd eyes and one white paw': catOf('mixed', ['solid', amber[4], FUR.black], {
    leftEye: sky[0],
    frontLeftPaw: FUR.white,
    chest: FUR.white,
  }),
  'Notched ear and kinked tail': catOf('mixed', TYPICAL_COATS.mixed, {
    notchedEar: 'left',
    tail: 'kinked',
  }),
  'Short tail and white muzzle': catOf('mixed', ['solid', leaf[2]], {
    tail: 'short',
    muzzle: FUR.white,
  }),
  Angel: { ...catOf('ragdoll', TYPICAL_COATS.ragdoll), isAngel: true },
  'Drawn angel': { ...GINGER, drawing: drawingFromLook(GINGER), isAngel: true },
};

mkdirSync(FOLDER, { recursive: true });
writeSheet(
  'breeds',
  4,
  BREED_IDS.map(id => ({
    label: BREEDS[id].names.en,
    frames: stills(catOf(id, TYPICAL_COATS[id]), ['sit', 'walk', 'loaf']),
  }))
);
writeSheet(
  'patterns',
  3,
  PATTERN_IDS.map(id => ({
    label: PATTERNS[id].names.en,
    frames: stills(catOf('mixed', [id, id === 'pointed' ? sky[0] : amber[3]]), [
      'sit',
      'walk',
      'watchWindow',
    ]),
  }))
);
writeSheet(
  'animations',
  2,
  ANIMATION_IDS.map((id, index) => ({
    label: id.replace(/[A-Z]/g, ' $&'),
    frames: catClip(CAST[index % CAST.length] ?? GINGER, id).frames,
  }))
);
writeSheet(
  'markings',
  1,
  Object.entries(MARKED).map(([label, cat]) => ({
    label,
    frames: [
      ...stills(cat, ['sit', 'walk', 'stretch', 'curl']),
      ...stills(cat, ['sit', 'walk', 'sprawl', 'walkAway'], 'right'),
    ],
  }))
);
