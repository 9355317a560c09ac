import { transformPart } from '@/printables/kit';

import {
  drawBlob,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawPuff,
  drawSymmetric,
} from '../shapes';
import type { PropCatalog } from './types';

export const PRODUCE = {
  /** Upright and bowed to the right, 130 long. */
  banana: () => [
    drawBlob(
      '-18,-66! -8,-68! -4,-54! 22,-26 26,20 4,54 -20,64! -22,56! -6,22 -4,-18 -15,-52!',
      'yellow',
    ),
    drawLines('-6,-44 10,-14 10,22 -8,50', 'gold'),
    drawDots('-13,-66 -20,60', 4.5, 'brown'),
  ],
  /** 66 tall. */
  apple: ({ color = 'red' }) => [
    drawLines('0,-52 -3,-70', 'brown'),
    drawSymmetric('0,-54! 18,-61 34,-40 28,-12 12,0 0,-2', color),
    drawBlob('0,-62! 8,-73 22,-73! 14,-63', 'lime'),
    drawLines('-23,-36 -21,-45 -15,-50', 'white'),
  ],
  /** 48 tall. */
  clementine: ({ holds }) => [
    drawOval(0, -24, 27, 24, 'orange'),
    drawBlob('0,-47! 7,-57 20,-56! 13,-47', 'pine'),
    holds,
  ],
  /** 120 tall. */
  potato: () => [
    drawBlob('0,-122 34,-106 42,-62 42,-20 4,0 -38,-16 -44,-58 -32,-104', 'wood'),
    drawDots('-22,-98 26,-56 -28,-54 18,-106', 2.2, 'brown'),
  ],
  /** Points right, 90 long. */
  carrot: () => [
    drawPolygon('-34,0 -56,-16 -48,-3 -62,2 -47,5 -54,17', 'lime'),
    drawBlob('-34,-12 10,-9 48,0! 10,9 -34,12 -40,0', 'orange'),
    drawLines('-18,-12 -17,-3|4,9 5,2'),
  ],
  /** Points right from the origin. */
  carrotNose: () => drawBlob('0,-8! 44,3! 0,9! -4,0', 'orange'),
  /** 76 tall. */
  broccoli: () => [
    drawPolygon('-10,0 -8,-22 -22,-42 22,-42 8,-22 10,0', 'lime'),
    transformPart(drawPuff(30, 20, 9, 'pine'), { y: -54 }),
    drawDots('-14,-56 2,-64 14,-51', 3, 'green'),
  ],
  /** 56 tall. */
  egg: ({ color = 'cream' }) => drawSymmetric('0,-56 15,-46 22,-20 14,-4 0,0', color),
  /** Holds four eggs, and spans x ±100. */
  eggCarton: () => [
    drawPolygon('-98,-30 -92,-98 92,-98 98,-30', 'gray', 8),
    [-72, -24, 24, 72].map((x, index) =>
      transformPart(
        [
          drawSymmetric('0,-56 15,-46 22,-20 14,-4 0,0', 'cream'),
          index === 2
            ? [drawDots('-7,-35 7,-35', 2), drawLines('-7,-24 7,-24')]
            : [
                drawLines('-12,-35 -8,-39! -4,-35|4,-35 8,-39! 12,-35'),
                drawBlob('-9,-29! 9,-29! 0,-18', 'darkRed'),
              ],
        ],
        { x, y: -22 },
      ),
    ),
    drawPolygon(
      '-100,-34 100,-34 88,0 58,0 48,-14 38,0 10,0 0,-14 -10,0 -38,0 -48,-14 -58,0 -88,0',
      'silver',
    ),
  ],
} satisfies PropCatalog;
