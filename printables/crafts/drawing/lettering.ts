import {
  type ColorRole,
  createTube,
  type Curve,
  drawGlint,
  drawInk,
  drawLine,
  drawTint,
  type Knot,
  parseKnots,
  type Part,
} from '@/printables/kit';

import { GLYPH_HEIGHT, GLYPHS } from './glyphs';

type Stroke = readonly Knot[];

const WORD_SPACING = 5;
const LINE_HEIGHT_RATIO = 1.6;

/** `letterSpacing` is in glyph units. */
function layOutLine(text: string, letterSpacing: number): { strokes: Stroke[]; width: number } {
  const strokes: Stroke[] = [];
  let cursor = 0;
  for (const character of text.toUpperCase()) {
    if (character === ' ') {
      cursor += WORD_SPACING;
      continue;
    }
    const glyph = GLYPHS[character]?.split('|').map(parseKnots);
    if (!glyph) throw new RangeError(`layOutLine: no glyph for "${character}" in text "${text}"`);
    for (const stroke of glyph) {
      strokes.push(stroke.map(([x, y, isCorner]) => [cursor + x, y, isCorner]));
    }
    cursor += Math.max(...glyph.flat().map(([x]) => x)) + letterSpacing;
  }
  return { strokes, width: cursor - letterSpacing };
}

type TextBox = {
  /** The center of the whole text. */
  x: number;
  y: number;
  /** The height of a capital, unless `maxWidth` reduces it. */
  size: number;
  maxWidth?: number;
};

function layOutText(text: string, box: TextBox, letterSpacing: number) {
  const lines = text.split('\n').map((line) => layOutLine(line, letterSpacing));
  const widestLine = Math.max(...lines.map((line) => line.width));
  const scale = Math.min(box.size / GLYPH_HEIGHT, (box.maxWidth ?? Infinity) / widestLine);
  const size = scale * GLYPH_HEIGHT;
  const strokes = lines.flatMap((line, index) => {
    const left = box.x - (line.width * scale) / 2;
    const top = box.y + (index - (lines.length - 1) / 2) * size * LINE_HEIGHT_RATIO - size / 2;
    return line.strokes.map((stroke) =>
      stroke.map(([x, y, isCorner]): Knot => [left + x * scale, top + y * scale, isCorner]),
    );
  });
  return { strokes, size };
}

/** A tube cannot turn a sharp corner, so each stroke is split at its corners. */
function thickenStrokes(strokes: readonly Stroke[], width: number): Curve[] {
  return strokes.flatMap((stroke) => {
    const endIndexes = stroke.flatMap(([, , isCorner], index) =>
      isCorner || index === stroke.length - 1 ? [index] : [],
    );
    return endIndexes.map((endIndex, index) =>
      createTube(stroke.slice(endIndexes[index - 1] ?? 0, endIndex + 1), width),
    );
  });
}

/** Unlike a kit label, lettering is geometry: it rotates and skews with its piece. */
export function drawLettering(text: string, box: TextBox): Part {
  return layOutText(text, box, 2.8).strokes.map((stroke) => drawLine(stroke));
}

export function drawHeading(text: string, box: TextBox): Part {
  const { strokes, size } = layOutText(text, box, 3.4);
  return thickenStrokes(strokes, size * 0.17).map(drawInk);
}

/** Hollow letters to color in. Each fill is drawn after every border, which hides the joints. */
export function drawBubbleLetters(text: string, box: TextBox, color: ColorRole): Part {
  const { strokes, size } = layOutText(text, box, 4.6);
  const fillWidth = size * 0.26;
  const borderWidth = Math.min(0.9, size * 0.05);
  const fills = thickenStrokes(strokes, fillWidth);
  return [
    thickenStrokes(strokes, fillWidth + 2 * borderWidth).map(drawInk),
    fills.map(drawGlint),
    fills.map((fill) => drawTint(fill, color)),
  ];
}
