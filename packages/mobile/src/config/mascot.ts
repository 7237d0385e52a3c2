// The cat on the app's icon, who also hosts onboarding and empty screens.

import type { CatAppearance } from '@pawchime/shared/cats/look';
import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';

export const APP_NAME = 'Pawchime';

export const MASCOT: CatAppearance = {
  ...DEFAULT_LOOK,
  drawing: null,
  isAngel: false,
};
