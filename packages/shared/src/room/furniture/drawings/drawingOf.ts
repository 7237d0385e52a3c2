// Finds an item's drawing. Each drawing is exported under its catalog id.

import type { Drawing } from '../painting/painter';
import * as beds from './beds';
import * as boxes from './boxes';
import * as cabinets from './cabinets';
import * as dishes from './dishes';
import * as heaters from './heaters';
import * as lamps from './lamps';
import * as livingThings from './livingThings';
import * as rugs from './rugs';
import * as seats from './seats';
import * as tables from './tables';
import * as towers from './towers';
import * as toys from './toys';
import * as wallHangings from './wallHangings';

const DRAWINGS: Readonly<Record<string, Drawing>> = {
  ...beds,
  ...boxes,
  ...cabinets,
  ...dishes,
  ...heaters,
  ...lamps,
  ...livingThings,
  ...rugs,
  ...seats,
  ...tables,
  ...towers,
  ...toys,
  ...wallHangings,
};

export function drawingOf(id: string): Drawing {
  const drawing = DRAWINGS[id];
  if (!drawing) throw new Error(`No drawing for "${id}"`);
  return drawing;
}
