import {
  createArc,
  createBlob,
  createHeart,
  createOval,
  createScallops,
  createStar,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawLine,
  drawShape,
  drawStripes,
  joinCurves,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBow, drawBowTie } from '../clothing';
import { type PartContext, pickExpression } from '../context';
import { drawFace } from '../face';

function drawIcing(): Part {
  return drawDetail(createTube('-11,1.5 -5.5,-1.5 0,1.5 5.5,-1.5 11,1.5', 5), 'white');
}

function drawRaisedWristIcing(): Part {
  return transformPart(drawIcing(), { x: 50, y: -107, rotation: 62, scale: 0.95 });
}

function drawBody(): Part {
  const outline = createBlob(
    '0,-122 24,-114 44,-121 61,-124 68,-110 58,-96 34,-81! 37,-54 50,-25 46,-5 27,-1 13,-19 0,-33 ' +
      '-13,-19 -27,-1 -46,-5 -50,-25 -37,-54 -33,-77! -50,-71 -66,-76 -67,-93 -50,-104 -24,-114',
  );
  return [
    drawShape(outline, 'wood'),
    drawRaisedWristIcing(),
    transformPart(drawIcing(), { x: -51, y: -87, rotation: 68, scale: 0.95 }),
    mirrorPart(transformPart(drawIcing(), { x: 30, y: -23, rotation: -26, scale: 1.15 })),
  ];
}

function drawHead(context: PartContext): Part {
  return [
    drawShape(createOval(0, -155, 47, 43), 'wood'),
    drawDetail(
      createTube('-22,-177 -15,-183 -7.5,-180 0,-186 7.5,-180 15,-183 22,-177', 6),
      'white',
    ),
    transformPart(drawFace(pickExpression(context)), { y: -164, scale: 1.2 }),
  ];
}

function drawButtons({ random }: PartContext): Part {
  const createButton = random.pickItem([createOval, createHeart, createStar]);
  return [
    drawDetail(createButton(0, -82, 7.5), 'green'),
    drawDetail(createButton(0, -60, 7.5), 'red'),
  ];
}

function drawVest(): Part {
  return mirrorPart([
    drawDetail(createBlob('12,-112! 28,-114.6! 29,-96 33.6,-79! 37,-54! 22,-52 14,-62'), 'green'),
    drawDetail(createOval(25, -64, 4.5)),
    drawDetail(createOval(22, -80, 4.5)),
  ]);
}

function drawHeadWithBowTie(context: PartContext): Part {
  return [drawHead(context), transformPart(drawBowTie(), { y: -109 })];
}

export function drawGingerbreadBoy(context: PartContext): Part {
  return [
    drawBody(),
    context.detailLevel > 0 && drawVest(),
    drawButtons(context),
    drawHeadWithBowTie(context),
  ];
}

export function drawGingerbreadGirl(context: PartContext): Part {
  const skirt = joinCurves(
    createArc('-54,-42! -34,-76! 0,-74 35,-77! 54,-42!'),
    createScallops('54,-42 0,-35 -54,-42', 6, 0.35),
  );
  return [
    drawBody(),
    drawShape(skirt, 'pink'),
    drawDetail(createHeart(0, -53, 9), 'white'),
    context.detailLevel > 0 && mirrorPart(drawDetail(createHeart(26, -55, 7), 'white')),
    drawDetail(createOval(0, -86, 6), 'green'),
    drawDetail(createScallops('27,-116 0,-104 -27,-116', 4, 0.45), 'white'),
    drawHead(context),
    transformPart(drawBow(), { x: -32, y: -181, rotation: -42, scale: 1.15 }),
  ];
}

function drawChefHat({ detailLevel }: PartContext): Part {
  return [
    drawShape(createSymmetricBlob('0,-52 13,-48 20,-39! 36,-39 43,-25 30,-10! 0,-10!')),
    mirrorPart(drawLine('11,-14 12,-21 15,-27')),
    drawShape(createBlob('-32,-13! 0,-16 32,-13! 33,4! 0,0 -33,4!')),
    detailLevel > 0 && mirrorPart([drawLine('6.5,-16 6.5,0'), drawLine('19.5,-15 19.5,1.3')]),
  ];
}

export function drawGingerbreadBaker(context: PartContext): Part {
  const spoon = [
    drawShape(createTube('0,24 0,-26', 8), 'tan'),
    drawShape(createOval(0, -38, 12, 17), 'tan'),
    context.detailLevel > 0 && drawDetail(createOval(0, -39, 6, 10), 'sand'),
  ];
  const baker = [
    transformPart(spoon, { x: 62, y: -112, rotation: 8 }),
    drawBody(),
    drawShape(createSymmetricBlob('0,-116! 17,-116! 19,-92 29,-80! 28,-56 16,-46 0,-44')),
    drawDetail(createHeart(0, -66, 12), 'red'),
    context.detailLevel > 0 && drawLine(createScallops('20.5,-89 -20.5,-89', 4)),
    drawHeadWithBowTie(context),
    transformPart(drawChefHat(context), { y: -174.5, scale: 1.15 }),
  ];
  return transformPart(baker, { scale: 0.85 });
}

function drawCheeringTorso(): Part {
  return [
    drawShape(
      createSymmetricBlob('0,-122 24,-114 44,-121 61,-124 68,-110 58,-96 34,-81! 36,-50! 0,-50!'),
      'wood',
    ),
    mirrorPart(drawRaisedWristIcing()),
  ];
}

export function drawGingerbreadInCocoa(context: PartContext): Part {
  const rim = createTube('-50,-76 50,-76', 12);
  const mug = createSymmetricBlob('0,-78! 52,-78! 51,-40 42,-14 26,-7! 0,-7!');
  const createMotif = context.random.pickItem([createHeart, createStar]);
  return [
    drawShape(createOval(0, -9, 64, 10), 'cream'),
    drawShape(createTube('46,-61 60,-62 66,-49 58,-34 42,-29', 10), 'red'),
    transformPart([drawCheeringTorso(), drawHeadWithBowTie(context)], { y: -24, scale: 0.88 }),
    drawShape(createScallops(createOval(0, -80, 48, 9), 11, 0.4), 'cream'),
    drawShape(mug, 'red'),
    drawDetail(createMotif(0, -39, 20), 'cream'),
    context.detailLevel > 1 && drawDetail(createMotif(0, -38.5, 10), 'red'),
    context.detailLevel > 0 &&
      mirrorPart([
        drawDetail(createOval(35, -54, 6), 'cream'),
        drawDetail(createOval(30, -27, 6), 'cream'),
      ]),
    drawShape(rim),
    context.detailLevel > 0 && drawStripes(rim, 8, 'red', 0.02),
  ];
}
