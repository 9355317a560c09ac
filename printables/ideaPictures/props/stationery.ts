import {
  type ColorRole,
  createHeart,
  drawShape,
  getItem,
  type Knot,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import {
  drawBox,
  drawLines,
  drawOval,
  drawPolygon,
  drawText,
  getCycleColor,
  tintBox,
} from '../shapes';
import { getCopyText } from './copyText';
import type { PropCatalog } from './types';

const NOTE_COLORS: readonly ColorRole[] = ['yellow', 'pink', 'lime'];

/** A straight strip with square ends. */
function drawStrip([startX, startY]: Knot, [endX, endY]: Knot, color: ColorRole): Part {
  const length = Math.hypot(endX - startX, endY - startY);
  const rotation = (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
  return transformPart(drawBox(-3, -5, length + 6, 10, color), { x: startX, y: startY, rotation });
}

/** Lettering that is as large as fits `maxWidth`, up to `maxSize`. */
function drawFittedText(text: string, maxWidth: number, maxSize: number): Part {
  const letterCount = Math.max(...text.split('\n').map((line) => line.length));
  const size = Math.min(maxSize, maxWidth / letterCount);
  return drawText(text, 0, 0, size, size < 8 ? 'ink' : 'navy');
}

export const STATIONERY = {
  /** Spans x ±60 and y ±45. */
  sheet: (options) => [
    drawBox(-60, -45, 120, 90, options.color),
    drawFittedText(getCopyText(options), 108, 18),
    options.holds,
  ],
  /** Spans x ±45 and y ±60. */
  page: (options) => [
    drawBox(-45, -60, 90, 120, options.color),
    drawFittedText(getCopyText(options), 78, 15),
    options.holds,
  ],
  /** The elf's note, spanning x ±36 and y ±24. Without `text` it shows scribbles. */
  note: (options) => [
    drawBox(-36, -24, 72, 48, options.color ?? 'cream'),
    options.text
      ? drawFittedText(getCopyText(options), 58, 13)
      : drawLines('-24,-11 24,-11|-24,0 24,0|-24,11 6,11', 'gray'),
  ],
  /** 40 square. */
  stickyNote: (options) => [
    drawPolygon(
      '-20,-20 20,-20 20,13 13,20 -20,20',
      options.color ?? getItem(NOTE_COLORS, options.index % NOTE_COLORS.length),
    ),
    drawFittedText(getCopyText(options), 36, 20),
    options.holds,
  ],
  /** Spans x ±44 and y ±28. */
  envelope: ({ color = 'cream' }) => [
    drawBox(-44, -28, 88, 56, color),
    drawLines('-44,-28 0,6! 44,-28'),
    drawShape(createHeart(0, 5, 9), 'red'),
  ],
  paperBall: () => [
    drawPolygon('-16,-5 -9,-15 3,-17 14,-10 17,3 10,15 -3,17 -14,10'),
    drawLines('-8,-6 0,-2! 6,-9|-4,9 4,4! 10,6', 'silver'),
  ],
  scrap: ({ color }) => drawPolygon('-11,-6 2,-9 12,-4 8,7 -7,8', color),
  /** Points right, 60 long. */
  crayon: ({ index, color = getCycleColor(index) }) => [
    drawPolygon('-30,-6 18,-6 31,0 18,6 -30,6', color),
    tintBox(-20, -5, 30, 10, 'white'),
  ],
  /** Straight lengths between the knots of `path`. `|` starts a new run. */
  tape: ({ path = '', color = 'sky' }) =>
    path
      .split('|')
      .map(parseKnots)
      .map((knots) =>
        knots.slice(1).map((end, index) => drawStrip(getItem(knots, index), end, color)),
      ),
  tapeRoll: () => [drawOval(0, 0, 20, 20, 'sky'), drawOval(0, 0, 11, 11, 'cream')],
  scissors: () =>
    mirrorPart([
      drawPolygon('-8,12 16,-40 6,4 -2,16', 'silver'),
      drawOval(-12, 24, 11, 13, 'orange'),
      drawOval(-12, 24, 5, 7, 'cream'),
    ]),
  /** Links along `path`. */
  paperChain: ({ path = '' }) =>
    parseKnots(path).map(([x, y], index) => [
      drawOval(x, y, 24, 15, getCycleColor(index)),
      drawOval(x, y - 2, 16, 7, 'cream'),
    ]),
  /** Spans x ±130 and y ±30. */
  banner: (options) => [
    drawBox(-130, -30, 260, 60, options.color),
    drawFittedText(getCopyText(options), 250, 18),
  ],
  tornPiece: (options) => [
    drawPolygon('-26,-18 -4,-22 4,-16 24,-21 20,-4 28,6 22,20 0,16 -10,22 -27,17 -21,0'),
    drawText(getCopyText(options), 0, 0, 16),
  ],
} satisfies PropCatalog;
