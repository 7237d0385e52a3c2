// The coat patterns: where each of the user's colours goes.

import type { Localized } from '../text/language';
import { BODY_MAPS } from './art/bodyMaps';
import { FACE_MAPS } from './art/faceMaps';
import { FUR } from './art/furColors';
import type { CatLook, PatternId } from './look';
import { named } from './named';
import type { CoatLayout } from './rig/coat';

interface Pattern {
  names: Localized;
  /** How many of a look's three colours show. */
  colorCount: 1 | 2 | 3;
  defaultColors: CatLook['colors'];
  layout: CoatLayout;
}

const TABBY: CoatLayout = {
  isTabby: true,
  face: FACE_MAPS.tabby,
  nape: FACE_MAPS.stripedNape,
  body: BODY_MAPS.striped,
  chest: 'p',
  belly: 'p',
  leg: 'pp..2.',
  tail: 'ss.2..2..2..2..2..',
};

export const PATTERNS: Readonly<Record<PatternId, Pattern>> = {
  solid: {
    names: named('Solid', '純色', '纯色', '単色'),
    colorCount: 1,
    defaultColors: [FUR.grey, FUR.blue, FUR.white],
    layout: { chest: 's', belly: 's', leg: 'ss.' },
  },
  mackerel: {
    names: named('Mackerel tabby', '條紋虎斑', '鱼骨纹虎斑', 'トラ柄'),
    colorCount: 2,
    defaultColors: [FUR.ginger, FUR.red, FUR.white],
    layout: TABBY,
  },
  classic: {
    names: named('Classic tabby', '古典虎斑', '经典虎斑', 'クラシックタビー'),
    colorCount: 2,
    defaultColors: [FUR.silver, FUR.blue, FUR.white],
    layout: {
      ...TABBY,
      face: FACE_MAPS.marbled,
      body: BODY_MAPS.marbled,
      tail: '222..22..22..22..',
    },
  },
  spotted: {
    names: named('Spotted', '豹紋斑點', '豹纹斑点', 'ヒョウ柄'),
    colorCount: 2,
    defaultColors: [FUR.golden, FUR.chocolate, FUR.white],
    layout: {
      ...TABBY,
      face: FACE_MAPS.spotted,
      body: BODY_MAPS.spotted,
      leg: 'pp.m..',
      tail: '222..2..2..2..2..',
    },
  },
  ticked: {
    names: named('Ticked', '麻紋', '渐层', 'ティックドタビー'),
    colorCount: 2,
    defaultColors: [FUR.brown, FUR.chocolate, FUR.white],
    layout: {
      isTabby: true,
      face: FACE_MAPS.ticked,
      body: BODY_MAPS.ticked,
      ears: 'm',
      chest: 'p',
      belly: 'p',
      leg: 'ss.',
      tail: '222nnm',
    },
  },
  tabbyWhite: {
    names: named('Tabby and white', '白底虎斑', '狸花加白', 'トラ白'),
    colorCount: 3,
    defaultColors: [FUR.sand, FUR.chocolate, FUR.white],
    layout: {
      ...TABBY,
      face: FACE_MAPS.tabbyBlaze,
      chest: '3',
      belly: '3',
      leg: '3333.',
    },
  },
  tuxedo: {
    names: named('Tuxedo', '賓士貓', '燕尾服', 'タキシード'),
    colorCount: 2,
    defaultColors: [FUR.black, FUR.white, FUR.white],
    layout: { face: FACE_MAPS.tuxedo, chest: '2', belly: '2', leg: '22.' },
  },
  bicolor: {
    names: named('Bicolour', '雙色', '双色', 'ハチワレ'),
    colorCount: 2,
    defaultColors: [FUR.grey, FUR.white, FUR.white],
    layout: {
      face: FACE_MAPS.parted,
      body: BODY_MAPS.saddled,
      chest: '2',
      belly: '2',
      leg: '2',
    },
  },
  cow: {
    names: named('Cow', '乳牛貓', '奶牛猫', '牛柄'),
    colorCount: 2,
    defaultColors: [FUR.white, FUR.black, FUR.white],
    layout: {
      face: FACE_MAPS.cow,
      nape: FACE_MAPS.cow,
      body: BODY_MAPS.cow,
      ears: '2',
      tail: '2',
    },
  },
  van: {
    names: named('Van', '梵色', '梵色', 'バン'),
    colorCount: 2,
    defaultColors: [FUR.white, FUR.ginger, FUR.white],
    layout: { face: FACE_MAPS.capped, nape: FACE_MAPS.capped, tail: '2' },
  },
  calico: {
    names: named('Calico', '三花', '三花', '三毛'),
    colorCount: 3,
    defaultColors: [FUR.white, FUR.ginger, FUR.smoke],
    layout: {
      face: FACE_MAPS.calico,
      nape: FACE_MAPS.calico,
      body: BODY_MAPS.calico,
      tail: '33332',
    },
  },
  tortoiseshell: {
    names: named('Tortoiseshell', '玳瑁', '玳瑁', 'サビ'),
    colorCount: 2,
    defaultColors: [FUR.black, FUR.red, FUR.white],
    layout: {
      face: FACE_MAPS.brindled,
      nape: FACE_MAPS.brindled,
      body: BODY_MAPS.brindled,
      tail: '22m...m22...2m.',
    },
  },
  pointed: {
    names: named('Colourpoint', '重點色', '重点色', 'ポインテッド'),
    colorCount: 2,
    defaultColors: [FUR.ivory, FUR.chocolate, FUR.white],
    layout: {
      face: FACE_MAPS.mask,
      body: BODY_MAPS.toasted,
      ears: '2',
      leg: '22nml.',
      tail: '2',
    },
  },
};
