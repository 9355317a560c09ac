import {
  createBox,
  createOval,
  createScallops,
  createStar,
  drawDetail,
  drawLabel,
  type Knots,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawElf, drawElfHead, ELF_POSES, type ElfOptions } from '@/printables/parts/elf';
import type { Expression } from '@/printables/parts/face';
import { drawPine } from '@/printables/parts/outdoors/plants';

import type { Motif } from '../motifs/types';
import { centerPart, drawRule } from './layout';
import { drawHeading } from './lettering';

export function drawCharacter(motif: Motif, x: number, y: number, size: number): Part {
  return centerPart(motif.drawCharacter(), x, y, size);
}

export function drawTokens(motif: Motif, centers: Knots, size: number): Part {
  const token = centerPart(motif.drawToken(), 0, 0, size);
  return parseKnots(centers).map(([x, y]) => transformPart(token, { x, y }));
}

export function drawStars(centers: Knots, radius: number): Part {
  return parseKnots(centers).map(([x, y]) => drawDetail(createStar(x, y, radius), 'yellow'));
}

/** The character inside a scalloped ring. */
export function drawMedallion(motif: Motif, x: number, y: number, radius: number): Part {
  return [
    drawDetail(createScallops(createOval(x, y, radius * 0.92), 16, 0.3), 'gold'),
    drawDetail(createOval(x, y, radius * 0.82), motif.backgroundColor),
    drawCharacter(motif, x, y, radius * 1.2),
  ];
}

export function drawElfFigure(
  x: number,
  y: number,
  height: number,
  options: ElfOptions = {},
): Part {
  return centerPart(drawElf({ ...ELF_POSES.wave, expression: 'grin', ...options }), x, y, height);
}

export function drawElfPortrait(
  x: number,
  y: number,
  size: number,
  expression: Expression = 'grin',
): Part {
  return centerPart(drawElfHead({ expression }), x, y, size);
}

/** A heading on a plaque that is centered on `x`, `y`. */
export function drawSign(text: string, x: number, y: number, width: number, height: number): Part {
  return [
    drawDetail(createBox(x - width / 2, y - height / 2, width, height, height / 4), 'cream'),
    drawHeading(text, { x, y, size: height * 0.45, maxWidth: width * 0.86 }),
  ];
}

/** A line to write on, under `prompt`. Only for pieces that are printed upright. */
export function drawBlank(prompt: string, x: number, y: number, width: number): Part {
  return [drawLabel(prompt, x, y - 8, { fontSize: 3.4, anchor: 'start' }), drawRule(x, y, width)];
}

/** A tree with a star and baubles. */
export function drawTrimmedTree(): Part {
  const baubles = parseKnots('0,-60 -7,-42 7,-44 -13,-22 0,-24 13,-21');
  return [
    drawPine(),
    baubles.map(([x, y], index) => drawDetail(createOval(x, y, 3), index % 2 ? 'gold' : 'red')),
    drawStars('0,-80', 9),
  ];
}
