// The sixteen street cats, in the order of the Collection's slots.

import { ARIA } from './cats/aria';
import { BUTTON } from './cats/button';
import { CAPTAIN } from './cats/captain';
import { CHAMP } from './cats/champ';
import { COMET } from './cats/comet';
import { CRUMPET } from './cats/crumpet';
import { DOMINO } from './cats/domino';
import { FOOTNOTE } from './cats/footnote';
import { MADGE } from './cats/madge';
import { MOTH } from './cats/moth';
import { ODDSOCK } from './cats/oddsock';
import { PARCEL } from './cats/parcel';
import { PEBBLE } from './cats/pebble';
import { POPPY } from './cats/poppy';
import { TICKET } from './cats/ticket';
import { WICK } from './cats/wick';
import type { StreetCatKind } from './types';

export const STREET_CATS: readonly StreetCatKind[] = [
  CRUMPET,
  PARCEL,
  PEBBLE,
  POPPY,
  DOMINO,
  WICK,
  ODDSOCK,
  MADGE,
  ARIA,
  TICKET,
  FOOTNOTE,
  CHAMP,
  BUTTON,
  CAPTAIN,
  COMET,
  MOTH,
];

/** Throws for an unknown id, so check ids from outside the app first. */
export function streetCatKind(id: number): StreetCatKind {
  const kind = STREET_CATS.find(each => each.id === id);
  if (!kind) throw new Error(`No street cat has the id ${id}`);
  return kind;
}
