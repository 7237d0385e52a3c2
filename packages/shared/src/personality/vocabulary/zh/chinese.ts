// The Chinese word lists. They are written in Simplified characters, to which
// all text is folded, and cover Taiwan, Hong Kong and mainland usage.

import type { Entry } from '../entries';
import { ACTIVITIES } from './activities';
import { ATTITUDES } from './attitudes';
import { COMPANY } from './company';
import { GRAMMAR } from './grammar';
import { IDIOMS } from './idioms';
import { PLACES } from './places';
import { REFUSALS } from './refusals';
import { TEMPERAMENT } from './temperament';
import { TIMES } from './times';
import { TYPOS } from './typos';
import { UNRELATED } from './unrelated';

export const CHINESE: Entry[] = [
  ...TEMPERAMENT,
  ...COMPANY,
  ...PLACES,
  ...ACTIVITIES,
  ...IDIOMS,
  ...TIMES,
  ...REFUSALS,
  ...ATTITUDES,
  ...GRAMMAR,
  ...UNRELATED,
  ...TYPOS,
];
