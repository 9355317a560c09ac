import {
  createBlob,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createStar,
  drawDetail,
  drawLine,
  drawShape,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBobbleHat, drawScarf } from '../clothing';
import { type PartContext, pickExpression } from '../context';
import { drawFace } from '../face';
import { drawTreeTier } from '../outdoors/plants';
import { drawSnowDrift } from '../outdoors/snowDrift';
import { drawStickArm } from './stickArm';

function drawLowerTier(): Part {
  return drawTreeTier({ top: -92, bottom: -38, topRadius: 32, bottomRadius: 66, bumpCount: 5 });
}

function drawFaceTier(context: PartContext): Part {
  return [
    drawTreeTier({ top: -142, bottom: -82, topRadius: 20, bottomRadius: 54, bumpCount: 4 }),
    transformPart(drawFace(pickExpression(context)), { y: -115, scale: 0.92 }),
  ];
}

function drawOrnaments({ random, detailLevel }: PartContext): Part {
  const createMotif = random.pickItem([createStar, createHeart]);
  if (detailLevel === 0) {
    return [
      drawDetail(createMotif(0, -54, 11), 'gold'),
      mirrorPart(drawDetail(createOval(32, -56, 8), 'red')),
    ];
  }
  return [
    drawDetail(createMotif(0, -48, 8.5), 'gold'),
    mirrorPart([
      drawDetail(createOval(23, -48, 6), 'red'),
      drawDetail(createMotif(44, -51, 7), 'gold'),
    ]),
    detailLevel > 1 &&
      mirrorPart([
        drawDetail(createOval(12, -64, 4.5), 'sky'),
        drawDetail(createOval(33, -66, 4.5), 'sky'),
      ]),
  ];
}

function drawDecoratedCrown(context: PartContext): Part {
  return [
    drawLowerTier(),
    drawOrnaments(context),
    drawFaceTier(context),
    drawTreeTier({ top: -180, bottom: -133, topRadius: 0, bottomRadius: 38, bumpCount: 3 }),
    context.detailLevel === 0
      ? drawDetail(createOval(0, -145, 7.5), 'red')
      : [
          drawDetail(createOval(0, -152, 5), 'sky'),
          mirrorPart(drawDetail(createOval(15, -141, 5), 'red')),
        ],
    drawShape(createStar(0, -181, 19), 'gold'),
  ];
}

export function drawPottedTree(context: PartContext): Part {
  const pot = createPolygon('-25,-20 25,-20 20,0 -20,0', 4);
  return [
    drawShape(createBox(-10, -42, 20, 22), 'brown'),
    drawShape(pot, 'red'),
    context.detailLevel > 0 && mirrorPart([drawLine('5,-16 4,0'), drawLine('15,-16 12,0')]),
    drawShape(createBox(-29, -23, 58, 10, 4), 'gold'),
    drawDecoratedCrown(context),
  ];
}

function drawBoot(): Part {
  return [
    drawShape(createBlob('-7,-16! 7,-16! 9,-12! 19,-10 22,-4 19,0! -8,0!'), 'red'),
    drawShape(createBox(-10, -22, 20, 8, 4), 'cream'),
  ];
}

export function drawWavingTree(context: PartContext): Part {
  return [
    mirrorPart([
      drawShape(createBox(8, -42, 12, 24), 'brown'),
      transformPart(drawBoot(), { x: 14 }),
      drawStickArm('28,-104 46,-109 55,-121'),
    ]),
    drawDecoratedCrown(context),
  ];
}

export function drawBundledTree(context: PartContext): Part {
  const snowDots =
    context.detailLevel === 0
      ? '-34,-31 0,-28 34,-31'
      : '-44,-29 -22,-31 0,-26 22,-31 44,-29 -30,-63 -8,-65';
  return [
    drawShape(createBlob('-11,-22! 11,-22! 12,-8 17,0! -17,0! -12,-8'), 'brown'),
    drawSnowDrift(20),
    drawTreeTier({ top: -64, bottom: -20, topRadius: 36, bottomRadius: 67, bumpCount: 5 }),
    drawTreeTier({ top: -100, bottom: -52, topRadius: 28, bottomRadius: 58, bumpCount: 4 }),
    parseKnots(snowDots).map(([x, y]) =>
      drawDetail(createOval(x, y, context.detailLevel === 0 ? 7 : 5), 'snow'),
    ),
    drawTreeTier({ top: -156, bottom: -98, topRadius: 22, bottomRadius: 50, bumpCount: 4 }),
    transformPart(drawFace(pickExpression(context)), { y: -135, scale: 0.88 }),
    transformPart(drawScarf(context, 34), { y: -92 }),
    transformPart(drawBobbleHat(context), { y: -157, scale: 0.88, rotation: -5 }),
  ];
}
