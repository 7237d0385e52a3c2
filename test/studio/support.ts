// Shortcuts for making, drawing and deleting cats.

import type { CatDesign } from '@pawchime/mobile/src/services/cats/catDesign';
import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';
import { NO_CORRECTIONS } from '@pawchime/shared/personality/corrections';
import type { Phone } from '../../dev/standIns/phone';

export const PLAIN: CatDesign = {
  ...DEFAULT_LOOK,
  name: 'Mikan',
  personality: 'Shy.',
  habits: '',
  corrections: NO_CORRECTIONS,
  isAngel: false,
  drawing: null,
  png: null,
};

/** A board full of one colour, with a file that can be told from the others. */
export function drawnIn(digit: string): CatDesign {
  return { ...PLAIN, drawing: digit.repeat(1024), png: btoa(`png ${digit}`) };
}

/** Resolves to the notice's Undo. */
export async function remove(phone: Phone, catId: string) {
  await phone.services.cats.remove(catId);
  return phone.services.notices.get().action.run;
}
