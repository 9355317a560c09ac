import {
  createBox,
  createHeart,
  createStar,
  createTube,
  drawDetail,
  drawLine,
  drawShape,
  drawStripes,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { type PartContext, pickExpression } from '../context';
import {
  drawCarryingMittens,
  drawElf,
  drawElfMitten,
  ELF_POSES,
  type ElfHeadOptions,
} from '../elf';
import { drawWrappedBox } from '../indoors/gifts';

function pickLook(context: PartContext): ElfHeadOptions {
  const { random, detailLevel } = context;
  return {
    expression: pickExpression(context),
    hat: random.pickItem(['floppy', 'curly']),
    brim: random.pickItem(['fur', 'band']),
    hair: random.pickItem(detailLevel === 0 ? ['swept', 'parted'] : ['swept', 'parted', 'bob']),
    isPlain: detailLevel === 0,
  };
}

export function drawWavingElf(context: PartContext): Part {
  const pose = context.random.pickItem([ELF_POSES.wave, ELF_POSES.dance, ELF_POSES.cheer]);
  return drawElf({ ...pose, ...pickLook(context) });
}

export function drawElfWithGift(context: PartContext): Part {
  return drawElf({
    ...pickLook(context),
    ...ELF_POSES.carry,
    heldPart: [transformPart(drawWrappedBox(context, 64, 32), { y: -35 }), drawCarryingMittens()],
  });
}

export function drawElfWithCandyCane(context: PartContext): Part {
  const cane = createTube('-50,-6 -50,-50 -50,-80 -53,-91 -62,-95 -70,-90 -72,-81', 10);
  return transformPart(
    drawElf({
      ...pickLook(context),
      ...ELF_POSES.wave,
      leftArm: '-28,-68 -38,-60',
      headTilt: 4,
      heldPart: [
        drawShape(cane),
        drawStripes(cane, context.detailLevel === 0 ? 6 : 10, 'red', 0.015),
        transformPart(drawElfMitten(), { x: -38, y: -60, rotation: -125, isFlipped: true }),
      ],
    }),
    { x: 4 },
  );
}

export function drawElfInGift(context: PartContext): Part {
  const { detailLevel, random } = context;
  const createMotif = random.pickItem([createStar, createHeart]);
  return [
    drawElf({ ...pickLook(context), ...ELF_POSES.cheer, headTilt: -4 }),
    drawShape(createBox(-48, -46, 96, 47), 'blue'),
    drawDetail(createBox(-9, -46, 18, 47, 0), 'gold'),
    mirrorPart(drawDetail(createMotif(28.5, -17, 11), 'cream')),
    drawShape(createBox(-53, -49, 106, 13, 3), 'sky'),
    drawDetail(createBox(-11, -49, 22, 13, 0), 'gold'),
    detailLevel > 1 && mirrorPart([drawLine('25,-49 25,-36'), drawLine('39,-49 39,-36')]),
  ];
}

/** In the coordinates of the shoe that it is fixed to. */
function drawSkateBlade(): Part {
  return [
    [-3, 13].map((x) => drawShape(createBox(x, 10, 6, 12, 0), 'silver')),
    drawShape(createTube('-10,22 8,22 24,22 32,17', 5.5), 'silver'),
  ];
}

export function drawSkatingElf(context: PartContext): Part {
  const skater = [
    transformPart(drawSkateBlade(), { x: 11, y: -14 }),
    transformPart(drawSkateBlade(), { x: -33, y: -22, rotation: 40, isFlipped: true }),
    drawElf({
      ...pickLook(context),
      leftArm: '-33,-74 -49,-79',
      rightArm: '32,-72 46,-68',
      leftLeg: '-22,-35 -33,-22',
      rightLeg: '11,-30 11,-14',
      headTilt: 6,
    }),
  ];
  return transformPart(skater, { y: -22, scale: 0.9 });
}
