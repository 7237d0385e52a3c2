// Draws a tail of the breed's kind along a pose's line, kinked or cut short.

import type { Point } from '../../pixels/image';
import { TAILS } from '../art/tails';
import type { Breed } from '../breeds';
import type { Coat } from './coat';
import { LAST_FUR, toneOf, type Layer } from './layer';
import { bandAt, brushOf, stroke, trace } from './stroke';

const SHORT_SHARE = 0.4;
const FEWEST_STEPS = 3;
const TIP_STEPS = 3;
const KINK_STEPS = 4;

/** Knocks the end of the line two pixels aside, as a healed break does. */
function kinked(line: readonly Point[]): Point[] {
  const bend = Math.max(1, line.length - KINK_STEPS);
  const before = line[bend - 1];
  const after = line[bend + 1];
  if (!before || !after) return [...line];
  const isUpright =
    Math.abs(after.y - before.y) >= Math.abs(after.x - before.x);
  const aside = after.x + 3 < LAST_FUR ? 3 : -3;
  const end = line
    .slice(bend - 1, -1)
    .map(({ x, y }) => (isUpright ? { x: x + aside, y } : { x, y: y - 3 }));
  return trace([...line.slice(0, bend), ...end]);
}

export function drawTail(
  corners: readonly Point[],
  breed: Breed,
  coat: Coat
): Layer {
  const { reach, widths } = TAILS[breed.tail];
  const whole = trace(corners);
  const share = reach * (coat.markings.tail === 'short' ? SHORT_SHARE : 1);
  const grown = whole.slice(
    0,
    Math.max(FEWEST_STEPS, Math.ceil(whole.length * share))
  );
  const line = coat.markings.tail === 'kinked' ? kinked(grown) : grown;
  const tip = coat.marking('tailTip');
  const tipSteps = Math.min(TIP_STEPS, line.length >> 1);
  const brushAt = (step: number) => {
    const width = widths[Math.floor((step * widths.length) / line.length)] ?? 3;
    // A plume's brush narrows every third step, which leaves locks on its edge.
    return brushOf(width === 6 && step % 3 !== 0 ? 4 : width);
  };
  return stroke(line, brushAt).map(cell => {
    const fromTip = line.length - 1 - cell.step;
    const fur =
      tip && fromTip < tipSteps
        ? tip
        : coat.dye(bandAt(coat.layout.tail, fromTip));
    return {
      x: cell.x,
      y: cell.y,
      color: toneOf(fur, cell),
      outline: fur.outline,
      joins: cell.step === 0,
    };
  });
}
