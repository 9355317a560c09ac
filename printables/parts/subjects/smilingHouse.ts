import {
  createArc,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createScallops,
  createStar,
  drawDetail,
  drawLine,
  drawShape,
  joinCurves,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { type PartContext, pickExpression } from '../context';
import { drawFace } from '../face';
import { drawDoor, drawPanedWindow } from '../outdoors/buildings';

function drawFoundation(): Part {
  return [
    drawLine('-55,-11 55,-11'),
    mirrorPart([drawLine('29,-11 29,0'), drawLine('42,-11 42,0')]),
  ];
}

function drawRoofLights(): Part {
  return [
    drawDetail(createOval(0, -174, 5.5), 'gold'),
    mirrorPart(
      parseKnots('17,-166 35,-147 52,-130').map(([x, y]) => drawDetail(createOval(x, y, 4), 'red')),
    ),
  ];
}

export function drawSmilingHouse(context: PartContext): Part {
  const { detailLevel, random } = context;
  const roof = joinCurves(
    createArc('-66,-108 -67,-124 -36,-158 0,-196! 36,-158 67,-124 66,-108'),
    createScallops('66,-108 32,-138 0,-162 -32,-138 -66,-108', 7, 0.3),
  );
  const createMotif = random.pickItem([createHeart, createStar]);
  return [
    drawShape(createBox(27, -184, 22, 46), 'red'),
    detailLevel > 0 && [
      drawLine('27,-171 49,-171'),
      drawLine('33,-160 49,-160'),
      drawLine('38,-182 38,-171'),
    ],
    drawShape(createBox(22, -194, 32, 13, 6), 'snow'),
    drawShape(createPolygon('-55,0 -55,-120 0,-180 55,-120 55,0', 2), 'butter'),
    detailLevel > 0 && drawFoundation(),
    drawShape(roof, 'snow'),
    detailLevel > 0 && drawRoofLights(),
    drawDetail(createMotif(0, -133, 12), 'red'),
    transformPart(drawFace(pickExpression(context)), { y: -104, scale: 1.3 }),
    detailLevel > 1 && drawDetail(createScallops('55,-61 -55,-61', 8, 0.7), 'green'),
    drawDoor(0, 30, 50),
    detailLevel > 0 && drawDetail(createOval(0, -35, 6), 'yellow'),
    mirrorPart([
      drawPanedWindow(35, -37, 24, 26),
      detailLevel > 0 && drawDetail(createBox(20, -25, 30, 7, 3.5), 'snow'),
    ]),
    drawShape(createBox(-22, -5, 44, 8, 3), 'silver'),
  ];
}
