import {
  createBlob,
  createBox,
  createHeart,
  createOval,
  createStar,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawLine,
  drawShape,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBobbleHat, drawScarf, drawTopHat } from '../clothing';
import { type PartContext, pickExpression } from '../context';
import { drawCheeks, drawEyes, drawMouth } from '../face';
import { drawStickArm } from './stickArm';

const RAISED_ARM = '34,-76 47,-83 54,-95';

function drawHead(context: PartContext): Part {
  const expression = pickExpression(context);
  const hat = context.random.pickItem([drawTopHat, drawBobbleHat])(context);
  return [
    drawShape(createOval(0, 0, 41, 36), 'snow'),
    transformPart(drawEyes(expression), { y: -11 }),
    drawCheeks(27, 13),
    transformPart(drawMouth(expression), { y: -1 }),
    drawShape(createBlob('-2,1 9,2 22,4! 9,10 -2,12 -6,6.5'), 'orange'),
    transformPart(hat, { y: -29 }),
  ];
}

function drawFigure(context: PartContext): Part {
  const createButton = context.random.pickItem([createOval, createStar, createHeart]);
  return [
    drawShape(createSymmetricBlob('0,-72 40,-60 54,-30 40,-5 0,1'), 'snow'),
    context.detailLevel > 1 &&
      mirrorPart(
        parseKnots('36,-33 24,-15').map(([x, y]) => drawDetail(createStar(x, y, 7.5, 6), 'ice')),
      ),
    drawShape(createOval(0, -72, 42, 31), 'snow'),
    [-71, -54, -29, -12].map((y) => drawDetail(createButton(0, y, 6.5), 'charcoal')),
    transformPart(drawScarf(context, 27), { y: -91 }),
    transformPart(drawHead(context), { y: -129, rotation: -6 }),
  ];
}

export function drawWavingSnowman(context: PartContext): Part {
  return [mirrorPart(drawStickArm(RAISED_ARM)), drawFigure(context)];
}

export function drawSnowmanWithBroom(context: PartContext): Part {
  const broom = [
    drawShape(createTube('0,-3 0,-104', 7), 'wood'),
    drawShape(createBlob('-7,-104! -14,-138! 0,-141 14,-138! 7,-104!'), 'gold'),
    mirrorPart(drawLine('2.4,-106 4.8,-140.4')),
    drawShape(createBox(-9, -109, 18, 9, 3), 'red'),
  ];
  return [
    transformPart(broom, { x: 61, rotation: -1 }),
    drawStickArm('30,-76 42,-76 51,-78'),
    transformPart(drawStickArm(RAISED_ARM), { isFlipped: true }),
    drawFigure(context),
  ];
}
