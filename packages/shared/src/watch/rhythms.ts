// The buzzes that belong to no street cat.

import { signatureOf } from '../encounters/streetCats/signature';

export const RHYTHMS = {
  quarter: signatureOf('o'),
  arrival: signatureOf('OOO'),
  souvenir: signatureOf('oo ooo'),
};
