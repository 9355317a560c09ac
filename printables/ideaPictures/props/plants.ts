import { type ColorRole, createStar, drawShape, type Part, transformPart } from '@/printables/kit';
import { drawTreeTier } from '@/printables/parts/outdoors/plants';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawPuff,
  drawSymmetric,
  getCycleColor,
} from '../shapes';
import type { PropCatalog } from './types';

/** Points up from its stem at the origin, 130 long. */
function drawLeaf(color: ColorRole): Part {
  return [drawSymmetric('0,-132! 22,-104 25,-70 0,-44!', color), drawLines('0,0 0,-112')];
}

function drawOrnament(color: ColorRole): Part {
  return [
    drawBox(-4, -19, 8, 7, 'silver'),
    drawOval(0, 0, 14, 14, color),
    drawLines('-8,-2 -6,-6 -2,-8', 'white'),
  ];
}

export const PLANTS = {
  /** 250 tall, spanning x ±118. */
  tree: () => [
    drawBox(-14, -40, 28, 40, 'brown'),
    drawTreeTier(
      { top: -130, bottom: -34, topRadius: 48, bottomRadius: 118, bumpCount: 6 },
      'pine',
    ),
    drawTreeTier(
      { top: -180, bottom: -100, topRadius: 28, bottomRadius: 90, bumpCount: 5 },
      'pine',
    ),
    drawTreeTier({ top: -230, bottom: -160, topRadius: 0, bottomRadius: 58, bumpCount: 4 }, 'pine'),
    drawDots('-16,-180 44,-116 -70,-52 20,-54', 7, 'pink'),
    drawDots('20,-174 -40,-118 76,-50 -26,-66', 7, 'yellow'),
    drawShape(createStar(0, -232, 18), 'yellow'),
  ],
  ornament: ({ index, color = getCycleColor(index) }) => [
    drawLines('0,-18 0,-46', 'butter'),
    drawOrnament(color),
  ],
  /** Spans x ±90. */
  bough: () => [
    drawPuff(88, 15, 14, 'green'),
    drawLines('-64,0 64,0|-40,0 -52,8|-10,0 -22,-8|16,0 28,8|42,0 54,-8', 'pine'),
  ],
  /** 200 tall. The pot's rim is at y -72 and spans x ±50. */
  plant: ({ color = 'orange', holds }) => [
    [-56, 56, -29, 29, 0].map((rotation, index) =>
      transformPart(drawLeaf(index === 2 || index === 3 ? 'lime' : 'pine'), {
        y: -66,
        rotation,
        scale: index < 2 ? 0.85 : 1,
      }),
    ),
    holds,
    drawPolygon('-44,-58 44,-58 34,0 -34,0', color, 5),
    drawBox(-50, -72, 100, 18, color, 5),
  ],
  leaf: ({ index }) => drawLeaf(index % 2 === 0 ? 'lime' : 'pine'),
  /** 110 tall. */
  seaweed: () =>
    drawBlob(
      '-14,0! -30,-30 -24,-54 -32,-80! -10,-56 -8,-28! -4,-60 -8,-86 6,-112! 10,-84 14,-56 8,-24! 20,-44 34,-62! 30,-30 14,0!',
      'teal',
    ),
} satisfies PropCatalog;
