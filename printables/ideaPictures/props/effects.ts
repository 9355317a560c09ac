import { createHeart, drawDashedLine, drawShape, type Part, transformPart } from '@/printables/kit';
import { drawQuestionMark, drawSnoreLetter, drawSparkle } from '@/printables/parts/mascotProps';
import { drawCloud, drawMoon, drawSnowflake, drawSun } from '@/printables/parts/outdoors/sky';

import {
  drawBlob,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawPuff,
  drawSymmetric,
  drawText,
  getCycleColor,
  repeatPart,
  tintBlob,
} from '../shapes';
import { getCopyText } from './copyText';
import type { PropCatalog } from './types';

function drawSpeechBubble(text: string, tailSign: 1 | -1): Part {
  const lines = text.split('\n');
  const halfWidth = Math.max(...lines.map((line) => line.length)) * 6.2 + 13;
  const halfHeight = lines.length * 11 + 8;
  const outline = drawPolygon(
    [
      [-halfWidth, -halfHeight],
      [halfWidth, -halfHeight],
      [halfWidth, halfHeight],
      [16, halfHeight],
      [26, halfHeight + 22],
      [-4, halfHeight],
      [-halfWidth, halfHeight],
    ],
    'white',
    13,
  );
  return [transformPart(outline, { isFlipped: tailSign < 0 }), drawText(text, 0, 0, 13)];
}

/** Comic-strip marks that show sound, motion and feeling. */
export const EFFECTS = {
  text: (options) => drawText(getCopyText(options), 0, 0, 14, options.color),
  /** The tail points down and to the left. */
  speechFromLeft: ({ text = '' }) => drawSpeechBubble(text, -1),
  speechFromRight: ({ text = '' }) => drawSpeechBubble(text, 1),
  /** Spans x ±56, and trails down and to the left. */
  thought: ({ holds }) => [
    drawPuff(52, 40, 10),
    drawOval(-48, 48, 7, 6),
    drawOval(-62, 60, 4, 4),
    holds,
  ],
  line: ({ path = '', color }) => drawLines(path, color),
  dashes: ({ path = '', color = 'slate' }) =>
    path.split('|').map((knots) => drawDashedLine(knots, color)),
  sparkle: ({ index, color = 'yellow' }) => drawSparkle(0, 0, index % 2 === 0 ? 14 : 10, color),
  star: ({ color = 'yellow' }) =>
    drawPolygon('0,-11 3.5,-4 11,-3 5.5,2.5 7,10 0,6.5 -7,10 -5.5,2.5 -11,-3 -3.5,-4', color),
  heart: ({ index, color = index % 2 === 0 ? 'red' : 'pink' }) =>
    drawShape(createHeart(0, 0, 15), color),
  question: () => drawQuestionMark(),
  snore: () => [
    drawSnoreLetter(),
    transformPart(drawSnoreLetter(), { x: 26, y: -26, scale: 1.4, rotation: 10 }),
  ],
  musicNote: ({ index }) =>
    drawBlob('2,-20! 18,-13! 17,-5! 7,-9! 7,10! -1,18 -10,13 -6,5 2,5!', getCycleColor(index)),
  /** Trails to the left of something that moves right. */
  speedLines: ({ color = 'slate' }) => drawLines('-14,-14 16,-14|-26,0 12,0|-10,14 16,14', color),
  /** Radiates upward. */
  emphasis: ({ color = 'slate' }) => drawLines('-14,-4 -24,-15|0,-9 0,-24|14,-4 24,-15', color),
  odor: ({ color = 'green' }) =>
    repeatPart(drawLines('0,24 -5,12 4,-2 -3,-16 2,-26', color), '-18,4 0,-4 18,4'),
  drop: () => drawSymmetric('0,-10! 6,2 0,8', 'sky'),
  bubble: ({ index }) => drawOval(0, 0, 6 + (index % 3) * 2, 6 + (index % 3) * 2, 'snow'),
  burst: ({ text = '' }) => [
    drawPolygon(
      '0,-24 14,-36 22,-21 44,-26 40,-9 58,0 40,9 45,26 22,21 12,36 0,24 -14,36 -22,21 -44,26 -40,9 -58,0 -40,-9 -45,-26 -22,-21 -12,-36',
      'yellow',
    ),
    drawText(text, 0, 0, 14, 'darkRed'),
  ],
  arrow: ({ color = 'red' }) => drawLines('-12,0 12,0|3,-8 12,0! 3,8', color),
  cloud: () => drawCloud(),
  sheepCloud: () => [
    drawLines('-14,14 -14,28|12,14 12,28', 'white'),
    drawPuff(28, 16, 9),
    drawOval(32, -8, 11, 9, 'snow'),
    drawDots('35,-9', 1.8),
  ],
  moon: () => drawMoon(),
  sun: () => drawSun(),
  snowflake: () => drawSnowflake(),
  /** The origin is the middle of the pool of light. */
  spotlight: () => tintBlob('-24,-280! 24,-280! 120,0! 0,20 -120,0!', 'white'),
} satisfies PropCatalog;
