import {
  createPolygon,
  createTube,
  drawAccent,
  drawDashedLine,
  drawShape,
  mapPart,
  mapRange,
} from '@/printables/kit';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawPolygon,
  tintBox,
  tintPolygon,
} from '../shapes';
import type { PropCatalog } from './types';

/** Pretend roads, rails, rivers and aircraft. */
export const TRANSPORT = {
  /** 36 wide, along `path`. */
  road: ({ path = '', color = 'slate' }) => [
    drawShape(createTube(path, 36), color),
    drawDashedLine(path, 'white'),
  ],
  /** 48 tall. */
  trafficCone: () => [
    drawPolygon('-4,-48 4,-48 16,-6 22,-6 22,0 -22,0 -22,-6 -16,-6', 'orange'),
    drawAccent(createPolygon('-7.5,-32 7.5,-32 11,-20 -11,-20'), 'white'),
  ],
  /** Checkered, 36 wide. It runs from the origin to (99, 198). */
  finishLine: () =>
    mapPart(
      [
        drawBox(-18, 0, 36, 198),
        mapRange(11, (index) => tintBox((index % 2) * 18 - 18, index * 18, 18, 18, 'charcoal')),
      ],
      ([x, y]) => [x + y / 2, y],
    ),
  /** Spans x ±210, with its rails at y ±12. */
  trainTrack: () => [
    mapRange(10, (index) => {
      const x = index * 42 - 196;
      return tintPolygon(
        [
          [x + 8, -22],
          [x + 26, -22],
          [x + 16, 24],
          [x - 2, 24],
        ],
        'brown',
      );
    }),
    [-15, 9].map((y) => drawBox(-210, y, 420, 6, 'silver')),
  ],
  /** A blue dish towel with waves, spanning x ±186 and y ±44. */
  towelRiver: () => [
    drawBlob('-170,-40! -90,-46 0,-38 90,-46 170,-40! 186,42! 94,36 0,46 -94,37 -186,44!', 'blue'),
    drawLines('-158,-36 -172,36|158,-36 172,35', 'cream'),
    drawLines(
      '66,-20 78,-14 90,-22! 102,-14 114,-22! 126,-14 138,-20|84,12 96,18 108,10! 120,18 132,12',
      'white',
    ),
  ],
  /** Faces right: 230 tall at the tail, spanning x ±180. */
  airplane: () => [
    drawPolygon('-150,-130 -166,-230 -122,-230 -66,-140', 'red', 10),
    drawPolygon('-46,-146 -72,-200 -44,-200 30,-146', 'silver', 8),
    drawBlob('-176,-146! -60,-152 80,-152 150,-112 182,-48 140,-4 0,0 -100,-22'),
    drawBlob('112,-122! 142,-120! 166,-88! 112,-88!', 'sky'),
    drawDots('-110,-118 -66,-118 -22,-118', 13, 'sky'),
  ],
} satisfies PropCatalog;
