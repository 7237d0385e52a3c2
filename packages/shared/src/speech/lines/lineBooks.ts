// Every canned line. Each language has jokes of its own, so lines at the same
// position need not mean the same.

import type { Localized } from '../../text/language';
import { EN_INTEREST_LINES } from './en/interests';
import { EN_MOMENT_LINES } from './en/moments';
import { EN_TRAIT_LINES } from './en/traits';
import { JA_INTEREST_LINES } from './ja/interests';
import { JA_MOMENT_LINES } from './ja/moments';
import { JA_TRAIT_LINES } from './ja/traits';
import { ZH_HANS_INTEREST_LINES } from './zhHans/interests';
import { ZH_HANS_MOMENT_LINES } from './zhHans/moments';
import { ZH_HANS_TRAIT_LINES } from './zhHans/traits';
import { ZH_HANT_INTEREST_LINES } from './zhHant/interests';
import { ZH_HANT_MOMENT_LINES } from './zhHant/moments';
import { ZH_HANT_TRAIT_LINES } from './zhHant/traits';
import type { LineBook } from './types';

export const LINE_BOOKS: Localized<LineBook> = {
  'zh-Hant': {
    ...ZH_HANT_MOMENT_LINES,
    traits: ZH_HANT_TRAIT_LINES,
    interests: ZH_HANT_INTEREST_LINES,
  },
  'zh-Hans': {
    ...ZH_HANS_MOMENT_LINES,
    traits: ZH_HANS_TRAIT_LINES,
    interests: ZH_HANS_INTEREST_LINES,
  },
  en: {
    ...EN_MOMENT_LINES,
    traits: EN_TRAIT_LINES,
    interests: EN_INTEREST_LINES,
  },
  ja: {
    ...JA_MOMENT_LINES,
    traits: JA_TRAIT_LINES,
    interests: JA_INTEREST_LINES,
  },
};
