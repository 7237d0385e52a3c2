// The small things that cats push off tables, upright and fallen.

import type { PixelImage } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import type { Localized } from '../../text/language';
import { DARUMA, TANGERINE } from './drawings/ornaments';
import { spriteImage } from './painting/paletteGrid';

interface LooseObject {
  /** Worded to sit inside a sentence. */
  names: Localized;
  edge: string;
  upright: string;
  fallen: string;
}

const { amber, rose, teal, wood } = PALETTE;

const LOOSE_OBJECTS: Readonly<Record<string, LooseObject>> = {
  mug: {
    names: {
      'zh-Hant': '馬克杯',
      'zh-Hans': '马克杯',
      en: 'mug',
      ja: 'マグカップ',
    },
    edge: wood[1],
    upright: `
      ehhhhe..
      eeeeecec
      eeeeec.c
      CCCCCB.c
      eeeeccc.
      .eccc...
    `,
    fallen: `
      .eee.........
      .e.e.........
      eeCeeed......
      eeCeefd......
      eeCeefd......
      ddCddhi......
      ccBcchiijjii.
      ......hiiiiih
    `,
  },
  tangerine: {
    names: {
      'zh-Hant': '橘子',
      'zh-Hans': '橘子',
      en: 'tangerine',
      ja: 'みかん',
    },
    edge: amber[0],
    upright: TANGERINE.grid,
    fallen: `
      .nnmm..
      nommmm.
      nmmmvwx
      mmmmlw.
      .llll..
    `,
  },
  pen: {
    names: { 'zh-Hant': '鋼筆', 'zh-Hans': '钢笔', en: 'pen', ja: '万年筆' },
    edge: teal[0],
    upright: `
      ......DC
      .....DCB
      ....onB.
      ...DCB..
      ..DCB...
      .onB....
      .n......
    `,
    fallen: `
      .onDDDDoDDD
      onmBBBBmBBB
    `,
  },
  daruma: {
    names: {
      'zh-Hant': '達摩不倒翁',
      'zh-Hans': '达摩不倒翁',
      en: 'daruma doll',
      ja: 'だるま',
    },
    edge: rose[0],
    upright: DARUMA.grid,
    fallen: `
      ...rrqq.
      .rqqqqqq
      reeeqqnn
      qe0eeqqq
      qeeesqnn
      qe0eeqqq
      qeeeqqnn
      .qqqqqqp
      ...qppp.
    `,
  },
  bubbleTea: {
    names: {
      'zh-Hant': '珍珠奶茶',
      'zh-Hans': '珍珠奶茶',
      en: 'bubble tea',
      ja: 'タピオカミルクティー',
    },
    edge: wood[0],
    upright: `
      ....sr.
      ...sr..
      ...sr..
      eeeeee5
      edccccb
      edrrrcb
      .dcccb.
      .gcgcg.
      .cgcgb.
      .gcggg.
    `,
    fallen: `
      ...eeeee........
      gdgdddde..ss....
      dgdcccesss......
      gcgcccce........
      cgccccce........
      ...bbbb5.g..g..g
    `,
  },
};

const artCache = new Map<string, PixelImage>();

function looseObject(objectId: string): LooseObject {
  const object = LOOSE_OBJECTS[objectId];
  if (!object) throw new Error(`Unknown loose object "${objectId}"`);
  return object;
}

/** The object rests on the middle of the image's bottom edge. */
export function looseObjectArt(objectId: string, fallen: boolean): PixelImage {
  const object = looseObject(objectId);
  const pose = fallen ? 'fallen' : 'upright';
  const key = `${objectId} ${pose}`;
  const art =
    artCache.get(key) ?? spriteImage({ edge: object.edge, grid: object[pose] });
  artCache.set(key, art);
  return art;
}

export function looseObjectNames(objectId: string): Localized {
  return looseObject(objectId).names;
}
