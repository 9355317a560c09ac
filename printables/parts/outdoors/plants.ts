import {
  type ColorRole,
  createArc,
  createBox,
  createOval,
  createScallops,
  createSymmetricBlob,
  drawDetail,
  drawShape,
  drawTrimmedLine,
  joinCurves,
  parseKnots,
  type Part,
  type Point,
} from '@/printables/kit';

import type { PartContext } from '../context';
import { drawSnowDrift } from './snowDrift';

type TreeTier = {
  top: number;
  bottom: number;
  topRadius: number;
  bottomRadius: number;
  bumpCount: number;
};

export function drawTreeTier(
  { top, bottom, topRadius, bottomRadius, bumpCount }: TreeTier,
  color: ColorRole = 'green',
): Part {
  const middleRadius = topRadius + (bottomRadius - topRadius) * 0.44;
  const rightSide: Point[] = [
    [topRadius, top],
    [middleRadius, (top + bottom) / 2],
    [bottomRadius, bottom - 4],
  ];
  const leftSide = rightSide.map(([x, y]): Point => [-x, y]).reverse();
  const hem = createScallops(
    [
      [bottomRadius, bottom - 4],
      [0, bottom + 1],
      [-bottomRadius, bottom - 4],
    ],
    bumpCount,
    0.32,
  );
  return drawShape(joinCurves(createArc(rightSide), hem, createArc(leftSide)), color);
}

function drawTrunk(): Part {
  return [drawShape(createBox(-5.5, -16, 11, 16), 'brown'), drawSnowDrift(7)];
}

/** 78 tall, spanning x ±27. */
export function drawPine(): Part {
  return [
    drawTrunk(),
    drawTreeTier({ top: -42, bottom: -14, topRadius: 9, bottomRadius: 27, bumpCount: 4 }),
    drawTreeTier({ top: -59, bottom: -34, topRadius: 5, bottomRadius: 21, bumpCount: 3 }),
    drawTreeTier({ top: -78, bottom: -53, topRadius: 0, bottomRadius: 14, bumpCount: 2 }),
  ];
}

/** 78 tall, spanning x ±24. */
export function drawSnowyFir({ detailLevel }: PartContext): Part {
  const crown = createSymmetricBlob('0,-78! 12,-54 25,-19! 14,-14 0,-13');
  return [
    drawTrunk(),
    drawShape(crown, 'pine'),
    drawTrimmedLine(crown, createScallops('28,-35 -28,-35', 4, 0.4)),
    detailLevel > 1 && [-13, 0, 13].map((x) => drawDetail(createOval(x, -22.5, 4.5), 'snow')),

    drawShape(
      joinCurves(
        createArc('-16,-52 -9,-67 0,-79! 9,-67 16,-52'),
        createScallops('16,-52 -16,-52', 3, 0.5),
      ),
      'snow',
    ),
  ];
}

/** 28 tall. */
export function drawBerryBush(): Part {
  return [
    drawShape(createScallops('-19,0 -15,-17 0,-24 15,-17 19,0', 6, 0.38), 'green'),
    parseKnots('-10,-8 0,-16 10,-8').map(([x, y]) => drawDetail(createOval(x, y, 3.7), 'red')),
  ];
}

/** 30 tall. */
export function drawMushroom(): Part {
  return [
    drawShape(createSymmetricBlob('0,-16! 5,-16! 7,-3 0,0'), 'cream'),
    drawShape(createSymmetricBlob('0,-31 12,-27 17,-16 12,-12 0,-12'), 'red'),
    parseKnots('-8,-19 1,-25 8.5,-18.5').map(([x, y]) => drawDetail(createOval(x, y, 3.4))),
  ];
}
