import {
  createArch,
  createBlob,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createScallops,
  createStar,
  createSymmetricBlob,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import type { PartContext } from '../context';
import { drawTreeTier } from '../outdoors/plants';
import { drawBooks, drawClockFace, drawStocking } from './wallDecor';

// Wide furniture is about 85 tall and spans x ±42. Tall furniture is 130 to 150 tall.

function drawBricks(): Part {
  return [
    [-19, -32, -45].map((y) =>
      drawLine([
        [-37, y],
        [37, y],
      ]),
    ),
    mirrorPart([drawLine('29,-19 29,-32')]),
  ];
}

export function drawFireplace({ detailLevel }: PartContext): Part {
  return [
    drawShape(createBox(-37, -78, 74, 76, 0), 'peach'),
    detailLevel > 1 && drawBricks(),
    drawShape(createArch(0, -4, 42, 44), 'chocolate'),
    drawDetail(
      createBlob('-9,-12 -14,-21 -11,-32! -6,-27! -4,-35 2,-41! 5,-34 8,-28! 12,-32! 14,-21 9,-12'),
      'orange',
    ),
    detailLevel > 0 && drawDetail(createBlob('-4,-13 -5.5,-19 0,-28! 5.5,-19 4,-13'), 'yellow'),
    drawShape(createBox(-16, -14, 32, 8, 4), 'brown'),
    drawShape(createBox(-41, -7, 82, 8), 'silver'),
    drawShape(createBox(-42, -85, 84, 9, 3), 'wood'),
    detailLevel > 0 &&
      [-26, 22].map((x) => transformPart(drawStocking(), { x, y: -63, scale: 0.62 })),
  ];
}

export function drawArmchair({ detailLevel }: PartContext): Part {
  return [
    mirrorPart(drawShape(createPolygon('20,-12 31,-12 29,0 22,0', 1), 'brown')),
    drawShape(createSymmetricBlob('0,-80 22,-75 30,-58 28,-24! 0,-24!'), 'red'),
    drawShape(createBlob('-15,-60! 0,-58 15,-60! 14,-46 16,-32! -16,-32! -14,-46'), 'cream'),
    detailLevel > 0 && drawDetail(createHeart(0, -46, 7), 'red'),
    drawShape(createBox(-30, -24, 60, 15), 'red'),
    drawShape(createBox(-26, -34, 52, 12, 5), 'red'),
    mirrorPart(drawShape(createBlob('24,-9! 24,-38 26,-47 34,-50 41,-44 37,-35! 36,-9!'), 'red')),
  ];
}

export function drawBookcase(context: PartContext): Part {
  return [
    drawShape(createBox(-34, -82, 68, 82), 'wood'),
    [-76, -48].map((y) => drawDetail(createBox(-28, y, 56, 24, 0), 'sand')),
    transformPart(drawBooks(context), { x: -28, y: -52 }),
    drawDetail(createStar(17, -60, 9), 'gold'),
    transformPart(drawBooks(context), { x: 28, y: -24, isFlipped: true }),
    drawDetail(createOval(-17, -32, 8), 'red'),
    drawDetail(createBox(-28, -19, 56, 14), 'tan'),
    mirrorPart(drawInk(createOval(13, -12, 1.8))),
    drawShape(createBox(-38, -87, 76, 7, 3), 'wood'),
  ];
}

export function drawDecoratedTree({ detailLevel }: PartContext): Part {
  const ornamentCenters =
    detailLevel === 0 ? '-16,-33 16,-33 0,-66' : '-24,-30 0,-33 24,-30 -12,-62 12,-66 0,-95';
  const ornamentRadius = detailLevel === 0 ? 7.5 : 5.5;
  return [
    drawShape(createBox(-8, -22, 16, 22), 'brown'),
    drawTreeTier({ top: -60, bottom: -20, topRadius: 17, bottomRadius: 42, bumpCount: 4 }),
    drawTreeTier({ top: -92, bottom: -53, topRadius: 9, bottomRadius: 33, bumpCount: 3 }),
    drawTreeTier({ top: -124, bottom: -85, topRadius: 0, bottomRadius: 23, bumpCount: 2 }),
    parseKnots(ornamentCenters).map(([x, y], index) =>
      detailLevel > 1 && index % 2 === 1
        ? drawDetail(createStar(x, y, 7), 'gold')
        : drawDetail(createOval(x, y, ornamentRadius), 'red'),
    ),
    drawShape(createStar(0, -126, 14), 'gold'),
  ];
}

export function drawGrandfatherClock(): Part {
  return [
    drawShape(createBox(-17, -96, 34, 82), 'wood'),
    drawDetail(createBox(-11, -86, 22, 58, 9), 'sand'),
    drawLine('0,-86 0,-50'),
    drawDetail(createOval(0, -46, 7), 'gold'),
    drawShape(createBox(-23, -20, 46, 20, 3), 'wood'),
    drawShape(createArch(0, -93, 46, 46), 'wood'),
    transformPart(drawClockFace(), { y: -116 }),
  ];
}

/** A rug is centered on its origin and spans x ±60. */
export function drawScallopedRug(): Part {
  return [
    drawShape(createScallops(createOval(0, 0, 58, 14), 18, 0.2), 'cream'),
    drawDetail(createOval(0, 0, 49, 9.5), 'red'),
  ];
}

export function drawStripedRug(): Part {
  return [
    drawShape(createPolygon('-50,-13 50,-13 61,13 -61,13', 3), 'teal'),
    mirrorPart([drawLine('43,-13 52,13'), drawLine('36,-13 43,13')]),
  ];
}
