// Draws a leg from hip to toe, with its sock and paw.

import { colorOf, type Point } from '../../pixels/image';
import { PALETTE } from '../../pixels/palette';
import { PAWS } from '../art/paws';
import type { Breed } from '../breeds';
import type { LegId, LegPose } from '../poses/pose';
import type { Coat } from './coat';
import { clamp } from './grid';
import { FIRST_FUR, LAST_FUR, toneOf, type Dab, type Layer } from './layer';
import type { Ramp } from './ramp';
import { bandAt, brushOf, stroke, trace } from './stroke';

const PAD = colorOf(PALETTE.rose[3]);
const SOCK_HEIGHT = 3;

function drawPaw({ paw, toe }: LegPose, fur: Ramp): Dab[] {
  if (!paw) return [];
  const { width, height, cells } = PAWS[paw];
  const left = clamp(toe[0] - (width >> 1), FIRST_FUR, LAST_FUR + 1 - width);
  return cells.map(cell => ({
    x: left + cell.x,
    y: toe[1] - height + 1 + cell.y,
    color: cell.letter === '@' ? PAD : toneOf(fur, cell),
    outline: fur.outline,
    joins: false,
  }));
}

export function drawLeg(
  id: LegId,
  pose: LegPose,
  breed: Breed,
  coat: Coat
): Layer {
  const sock = coat.marking(`${id}Paw`);
  const furAt = (height: number) =>
    sock && height < SOCK_HEIGHT
      ? sock
      : coat.dye(bandAt(coat.layout.leg, height));
  const paw = drawPaw(pose, furAt(0));
  const [hipX, hipY] = pose.hip;
  const [toeX, toeY] = pose.toe;
  if (paw.length > 0 && hipX === toeX && hipY === toeY) return paw;

  const ankle: Point = { x: toeX, y: toeY - 1 };
  const line = trace([ankle, { x: hipX, y: hipY }]);
  const shin = brushOf(3);
  const slimShin = brushOf(breed.girth < -1 ? 2 : 3);
  const limb = stroke(line, step => (step === 0 ? shin : slimShin)).map(
    cell => {
      const fur = furAt(cell.step + 1);
      const isInShadow = pose.depth === 'far' && cell.step > 0;
      return {
        x: cell.x,
        y: cell.y,
        color: isInShadow || cell.letter === 'f' ? fur.shade : fur.base,
        outline: fur.outline,
        joins: cell.step >= line.length - 1,
      };
    }
  );
  return [...limb, ...paw];
}
