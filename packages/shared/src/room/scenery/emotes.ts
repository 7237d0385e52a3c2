// How each small animation over a cat is painted, frame by frame.

import { PALETTE } from '../../pixels/palette';
import { outline } from '../../pixels/shapes';
import { cycle, scatter, type Painter } from './painter';

const { amber, cream, leaf, rose, sky, teal } = PALETTE;

export interface Emote {
  size: readonly [width: number, height: number];
  frameCount: number;
  frameMs: number;
  loops: boolean;
  paintFrame: (paint: Painter, frame: number) => void;
}

const HEART = `
  .bb.bb.
  blbbbbb
  bbbbbbb
  .bbbbb.
  ..bbb..
  ...b...`;

const SMALL_HEART = `
  lb.bb
  bbbbb
  .bbb.
  ..b..`;

const QUAVERS = `
  ..bbbbbb
  ..bbbbbb
  ..b....b
  ..b....b
  ..b....b
  bbb..bbb
  bbb..bbb`;

const DROP = `
  ...e...
  ..ebe..
  ..ebe..
  .ebbbe.
  ebwbbbe
  ebwbbbe
  .ebbbe.
  ..eee..`;

const STAR = `
  ...e...
  ..ebe..
  eeebeee
  ebbbbbe
  .ebbbe.
  ebbebbe
  eee.eee`;

function paintZ(paint: Painter, x: number, y: number, size: number): void {
  paint.rect(x, y, size, 1, teal[1]);
  paint.line(x + size - 1, y, x, y + size - 1, teal[1]);
  paint.rect(x, y + size - 1, size, 1, teal[1]);
}

function paintGlint(paint: Painter, x: number, y: number, reach: number) {
  if (reach === 0) return;
  paint.rect(x - reach, y, reach * 2 + 1, 1, amber[4]);
  paint.rect(x, y - reach, 1, reach * 2 + 1, amber[4]);
  if (reach > 2) paint.rect(x - 1, y - 1, 3, 3, amber[4]);
  paint.dot(x, y, cream[4]);
}

export const HEARTS: Emote = {
  size: [18, 16],
  frameCount: 6,
  frameMs: 160,
  loops: true,
  paintFrame(paint, frame) {
    const sway = cycle([0, 0, 1, 1], frame);
    paint.grid(1 + sway, 6 - frame, HEART, { b: rose[2], l: cream[4] });
    const y = 10 - ((frame + 3) % 6);
    paint.grid(12 - sway, y, SMALL_HEART, { b: rose[3], l: cream[4] });
    outline(paint.image, rose[0]);
  },
};

export const SLEEP: Emote = {
  size: [14, 14],
  frameCount: 4,
  frameMs: 600,
  loops: true,
  paintFrame(paint, frame) {
    if (frame < 3) paintZ(paint, 1, 9 - frame, 4);
    if (frame > 0) paintZ(paint, 8, 4 - frame, 5);
    outline(paint.image, cream[4]);
  },
};

export const NOTE: Emote = {
  size: [12, 12],
  frameCount: 4,
  frameMs: 220,
  loops: true,
  paintFrame(paint, frame) {
    const [x, y] = [cycle([1, 2, 3, 2], frame), cycle([3, 1], frame)];
    paint.grid(x, y, QUAVERS, { b: teal[1] });
    outline(paint.image, cream[4]);
  },
};

export const SPARKLE: Emote = {
  size: [18, 16],
  frameCount: 6,
  frameMs: 120,
  loops: true,
  paintFrame(paint, frame) {
    paintGlint(paint, 5, 6, cycle([3, 4, 3, 2, 1, 2], frame));
    paintGlint(paint, 13, 11, cycle([1, 0, 1, 2, 3, 2], frame));
    paintGlint(paint, 14, 3, cycle([1, 2, 1, 0, 0, 0], frame));
    outline(paint.image, amber[1]);
  },
};

export const DUST: Emote = {
  size: [48, 36],
  frameCount: 6,
  frameMs: 110,
  loops: true,
  paintFrame(paint, frame) {
    const around = (turn: number, reach: number): [number, number] => [
      24 + Math.round(Math.cos(turn * 2 * Math.PI) * reach),
      19 + Math.round(Math.sin(turn * 2 * Math.PI) * reach * 0.68),
    ];

    for (let puff = 0; puff < 8; puff++) {
      const [x, y] = around(puff / 8 + frame / 24, 12);
      const half = 5 + scatter(puff, frame, 3);
      paint.ellipse(x - half, y - half, half * 2, half * 2, cream[2]);
      paint.ellipse(x - half, y - half, half * 2 - 1, half * 2 - 2, cream[4]);
    }
    paint.ellipse(13, 12, 22, 14, cream[4]);
    outline(paint.image, cream[0]);
    for (const turn of [0.5, 0.85]) {
      const [x, y] = around(frame * 0.37 + turn, 19);
      paint.grid(x - 3, y - 3, STAR, { e: amber[1], b: amber[4] });
    }
    const paw = paint.from(...around(frame * 0.41, 6));
    paw.rounded(-2, 0, 5, 4, rose[3]);
    paw.rect(-1, -3, 2, 2, rose[3]);
    for (const x of [-4, 2]) paw.rect(x, -2, 2, 2, rose[3]);
  },
};

/** As wide as a cat and a little more: it trembles on both sides. */
export const SHIVER: Emote = {
  size: [38, 14],
  frameCount: 2,
  frameMs: 180,
  loops: true,
  paintFrame(paint, frame) {
    for (let y = 2; y < 12; y++) {
      const wiggle = cycle([0, 0, 1, 1], y + frame * 2);
      paint.dot(1 + wiggle, y, cream[4]);
      paint.dot(36 - wiggle, y, cream[4]);
    }
    outline(paint.image, '#6fa4d8');
  },
};

export const HEAT: Emote = {
  size: [7, 12],
  frameCount: 4,
  frameMs: 300,
  loops: true,
  paintFrame(paint, frame) {
    const water = { e: teal[1], b: sky[0], w: cream[4] };
    paint.grid(0, cycle([0, 1, 2, 4], frame), DROP, water);
  },
};

export const SURPRISE: Emote = {
  size: [15, 14],
  frameCount: 3,
  frameMs: 110,
  loops: false,
  paintFrame(paint, frame) {
    const y = cycle([3, 1, 2], frame);
    paint.rect(6, y, 3, 6, amber[4]);
    paint.rect(6, y + 8, 3, 2, amber[4]);
    if (frame > 0) {
      paint.line(1, 3, 2, 5, amber[4]);
      paint.line(13, 3, 12, 5, amber[4]);
    }
    outline(paint.image, amber[0]);
  },
};

export const CONFETTI: Emote = {
  size: [64, 48],
  frameCount: 16,
  frameMs: 100,
  loops: true,
  paintFrame(paint, frame) {
    for (let piece = 0; piece < 30; piece++) {
      const hex = cycle([rose[2], amber[2], teal[3], leaf[2], rose[3]], piece);
      const flutter = (frame + piece) / 2;
      const x = 1 + piece * 2 + cycle([0, 1, 2, 1], flutter);
      const y = (piece * 13 + scatter(piece, 7, 12) + frame * 3) % 48;
      const width = cycle([3, 3, 1, 2], flutter);
      paint.rect(x, y, width, width === 1 ? 3 : 2, hex);
    }
  },
};
