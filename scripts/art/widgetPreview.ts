// Writes the picture that Android's widget picker shows.

import { writeFileSync } from 'node:fs';
import { MASCOT } from '@pawchime/mobile/src/config/mascot';
import { encodePng } from '@pawchime/shared/pixels/png';
import { widgetPicture } from '@pawchime/shared/widget/picture';
import { USUAL_SIZE } from '@pawchime/shared/widget/windowSeat';

const setting = { ...USUAL_SIZE, isNight: false };
writeFileSync(
  'packages/mobile/src/assets/images/widget-preview.png',
  encodePng(widgetPicture(MASCOT, 3, setting), 9)
);
