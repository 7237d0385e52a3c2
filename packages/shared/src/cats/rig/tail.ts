// Draws a tail of the breed's kind along a pose's line, kinked or cut short.

import type { Point } from '../../pixels/image';
import { TAILS, type TailKind } from '../art/tails';
import type { Breed } from '../breeds';
import type { Markings } from '../look';
import type { Coat } from './coat';
import { toneOf, type Layer } from './layer';
import { bandAt, brushOf, stroke, trace } from './stroke';

const SHORT_SHARE = 0.4;
const FEWEST_STEPS = 3;
const TIP_STEPS = 3;
const KINK_STEPS = 6;
const TRUNK_TOP_ROW = 20;
const FLOOR_ROW = 28;
/** A plume flattens to this on the floor, and leaves a sleeping face in view. */
const FLATTENED_WIDTH = 4;

/** Folds the line into a sharp elbow near its end, as a healed break does. */
function kinked(line: Point[]): Point[] {
  const root = line.slice(0, Math.max(1, line.length - KINK_STEPS));
  const from = root[root.length - 1];
  const tip = line[line.length - 1];
  if (!from || !tip) return line;
  if (Math.abs(tip.y - from.y) < Math.abs(tip.x - from.x)) {
    const elbow = { x: (from.x + tip.x) >> 1, y: from.y - 2 };
    return trace([
      ...root,
      { x: elbow.x, y: from.y },
      elbow,
      { x: tip.x, y: elbow.y },
    ]);
  }
  // Beside the trunk it bends outwards, where it shows; above it, inwards.
  const aside = from.y > TRUNK_TOP_ROW ? 1 : -1;
  const elbow = { x: from.x + 2 * aside, y: tip.y + 2 };
  return trace([
    ...root,
    { x: from.x - aside, y: elbow.y },
    elbow,
    { x: elbow.x, y: tip.y - 2 },
  ]);
}

function lineOf(
  corners: readonly Point[],
  { reach }: TailKind,
  shape: Markings['tail']
): Point[] {
  const whole = trace(corners);
  const share = reach * (shape === 'short' ? SHORT_SHARE : 1);
  const grown = whole.slice(
    0,
    Math.max(FEWEST_STEPS, Math.ceil(whole.length * share))
  );
  return shape === 'kinked' ? kinked(grown) : grown;
}

function widthAt(
  step: number,
  line: readonly Point[],
  { reach, widths }: TailKind,
  shape: Markings['tail']
): number {
  const full =
    widths[Math.floor((step * widths.length) / line.length)] ?? FLATTENED_WIDTH;
  const liesOnFloor = reach === 1 && (line[step]?.y ?? 0) >= FLOOR_ROW;
  const width =
    liesOnFloor || shape === 'short' ? Math.min(full, FLATTENED_WIDTH) : full;
  // A thinner end keeps the corners of a kink sharp.
  const isInKink =
    shape === 'kinked' && step > 2 && step >= line.length - KINK_STEPS - 2;
  return isInKink ? width - 1 : width;
}

export function drawTail(
  corners: readonly Point[],
  breed: Breed,
  coat: Coat
): Layer {
  const kind = TAILS[breed.tail];
  const line = lineOf(corners, kind, coat.markings.tail);
  const tip = coat.marking('tailTip');
  const tipSteps = Math.min(TIP_STEPS, line.length >> 1);
  const brushAt = (step: number) => {
    const [here, before] = [line[step], line[step - 1]];
    const isSlanted = here?.x !== before?.x && here?.y !== before?.y;
    return brushOf(
      widthAt(step, line, kind, coat.markings.tail),
      isSlanted && step < line.length - 1
    );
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
