// The English word lists, American and British. Words are compared by stem.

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
import { UNRELATED } from './unrelated';

export const ENGLISH: Entry[] = [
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
];
