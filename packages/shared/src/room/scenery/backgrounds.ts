// Every background that a room can have.

import type { BackgroundId } from '../geometry';
import { COTTAGE } from './styles/cottage';
import { LOFT } from './styles/loft';
import { SEASIDE } from './styles/seaside';
import { TATAMI } from './styles/tatami';
import type { Background } from './styles/types';

export const BACKGROUNDS: Readonly<Record<BackgroundId, Background>> = {
  tatami: TATAMI,
  cottage: COTTAGE,
  seaside: SEASIDE,
  loft: LOFT,
};
