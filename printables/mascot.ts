import {
  createArch,
  createBox,
  createHeart,
  createOval,
  createStar,
  createStickerSvg,
  createTube,
  drawShape,
  drawTint,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawTeddy } from './parts/animals/pets';
import { drawCarryingMittens, drawElf, drawElfHead, ELF_POSES } from './parts/elf';
import {
  drawCalendar,
  drawCamera,
  drawCrayon,
  drawMagnifier,
  drawQuestionMark,
  drawSnoreLetter,
  drawSparkle,
} from './parts/mascotProps';
import { drawMoon } from './parts/outdoors/sky';

function drawWelcomeScene(): Part {
  return [
    drawElf({ ...ELF_POSES.wave, expression: 'grin' }),
    drawSparkle(-74, -150, 13),
    drawSparkle(80, -134, 10),
    drawSparkle(-80, -100, 8, 'sky'),
  ];
}

function drawPlannerScene(): Part {
  return drawElf({
    rightArm: '30,-66 45,-59',
    headTilt: -6,
    frontArms: ['right'],
    heldPart: transformPart(drawCalendar(), { x: 92, y: -70, rotation: 8, scale: 1.15 }),
  });
}

function drawIdeasScene(): Part {
  return [
    transformPart(drawMagnifier(), { x: 59, y: -74, rotation: 28, scale: 1.15 }),
    drawElf({ rightArm: '32,-68 48,-70', headTilt: -6, expression: 'wink' }),
  ];
}

function drawAlbumScene(): Part {
  return [
    drawElf({
      ...ELF_POSES.carry,
      expression: 'wink',
      heldPart: [transformPart(drawCamera(), { y: -55 }), drawCarryingMittens()],
    }),
    drawSparkle(72, -86, 15, 'yellow'),
    drawSparkle(-70, -78, 9, 'yellow'),
  ];
}

function drawMakeScene(): Part {
  return [
    drawShape(createTube('58,-3 72,-3 82,-12 92,-3 103,-12 113,-5', 5), 'blue'),
    transformPart(drawCrayon(), { x: 72, y: -64, rotation: 193 }),
    drawElf({ rightArm: '34,-71 52,-68', headTilt: -7, expression: 'grin' }),
  ];
}

function drawChildrenScene(): Part {
  return [
    drawElf({
      leftArm: '-34,-72 -50,-79',
      rightArm: '32,-72 46,-68',
      headTilt: 6,
      expression: 'content',
    }),
    transformPart(drawTeddy({ detailLevel: 1 }), { x: 78, scale: 1.4 }),
    drawShape(createHeart(88, -112, 13), 'red'),
  ];
}

function drawSleepingScene(): Part {
  return [
    drawShape(createArch(0, 60, 156, 128), 'wood'),
    drawShape(createBox(-66, -26, 132, 66, 20), 'ice'),
    transformPart(drawElfHead({ expression: 'asleep', hat: 'floppy' }), {
      rotation: -8,
      isFlipped: true,
    }),
    drawShape(createBox(-80, 34, 160, 58, 14), 'blue'),
    [-52, -18, 18, 52].map((x) => drawTint(createStar(x, 71, 9), 'butter')),
    drawShape(createBox(-83, 32, 166, 18, 9), 'cream'),
    mirrorPart(drawShape(createOval(36, 35, 10, 8), 'red')),
    transformPart(drawSnoreLetter(), { x: 66, y: -66, rotation: 10, scale: 0.85 }),
    transformPart(drawSnoreLetter(), { x: 86, y: -92, rotation: 10, scale: 1.15 }),
    transformPart(drawMoon(), { x: -76, y: -88, scale: 0.9 }),
  ];
}

function drawCelebratingScene(): Part {
  return [
    drawElf({ ...ELF_POSES.dance, ...ELF_POSES.cheer, expression: 'laugh' }),
    drawShape(createStar(-74, -168, 14), 'gold'),
    drawShape(createStar(86, -140, 12), 'gold'),
    drawShape(createTube('-92,-132 -84,-128 -88,-119 -80,-114', 5), 'red'),
    drawShape(createTube('66,-196 75,-192 72,-182 82,-177', 5), 'sky'),
    drawSparkle(-76, -48, 11, 'sky'),
    drawSparkle(86, -52, 10, 'pink'),
    drawShape(createOval(-46, -194, 5), 'pink'),
  ];
}

function drawPuzzledScene(): Part {
  return [
    drawElf({
      leftArm: '-31,-66 -47,-70',
      rightArm: '31,-66 47,-70',
      headTilt: -10,
      expression: 'puzzled',
    }),
    transformPart(drawQuestionMark(), { x: 76, y: -160, rotation: 14, scale: 1.15 }),
  ];
}

const SCENES = {
  welcome: drawWelcomeScene,
  planner: drawPlannerScene,
  ideas: drawIdeasScene,
  album: drawAlbumScene,
  make: drawMakeScene,
  children: drawChildrenScene,
  sleeping: drawSleepingScene,
  celebrating: drawCelebratingScene,
  puzzled: drawPuzzledScene,
};

export type MascotScene = keyof typeof SCENES;

export const MASCOT_SCENES = Object.keys(SCENES) as MascotScene[];

/** Returns a square color SVG with a transparent background, for dark and light surfaces. */
export function drawMascot(scene: MascotScene): string {
  return createStickerSvg(SCENES[scene]());
}
