import {
  type ColorRole,
  createTube,
  drawDashedLine,
  drawShape,
  drawStripes,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawBobbleHat } from '@/printables/parts/clothing';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawSymmetric,
  getCycleColor,
  repeatPart,
} from '../shapes';
import { createPartContext } from './partContext';
import type { PropCatalog, PropOptions } from './types';

function drawSock({ index, color = getCycleColor(index) }: PropOptions): Part {
  return [
    drawBlob('-17,-30! 11,-30! 11,6! 29,14 33,30 18,37 -10,30 -18,14', color),
    drawBlob('22,10! 32,19 31,33 18,37! 15,23', 'cream'),
    drawBox(-19, -39, 32, 13, 'cream', 3),
  ];
}

function drawShirt(color: ColorRole): Part {
  return [
    drawPolygon(
      '-10,-26 0,-20 10,-26 24,-22 40,-6 29,5 22,-2 22,28 -22,28 -22,-2 -29,5 -40,-6 -24,-22',
      color,
    ),
    drawLines('-19,6 19,6|-19,16 19,16', 'white'),
  ];
}

function drawMitten(color: ColorRole): Part {
  return [
    drawBlob('-18,24! -22,10 -38,-4 -34,-17 -21,-11! -16,-34 6,-40 23,-26 18,24!', color),
    drawBox(-22, 20, 44, 16, 'cream', 5),
  ];
}

export const CLOTHES = {
  /** 76 tall, with its toe to the right. */
  sock: (options) => [drawSock(options), drawLines('-14,-15 8,-15|-14,-4 8,-4', 'white')],
  sadSock: (options) => [
    drawSock(options),
    repeatPart([drawOval(0, -12, 6, 7), drawDots('0,-10', 3)], '-10,0 4,0'),
    drawLines('-9,7 -3,2 3,7'),
  ],
  /** Lies in a wriggle, spanning x ±125. A head in its cuff is at (-82, -108). */
  longSock: ({ color = 'purple', holds }) => {
    const leg = createTube('-78,-66 -52,-30 -6,-38 34,-46 72,-28', 52);
    return [
      drawBlob('50,-48! 76,-56 90,-84 116,-90 128,-66 112,-22 84,-1 56,-8!', color),
      drawBlob('86,-78! 100,-91 120,-87 128,-64! 106,-66', 'cream'),
      drawShape(leg, color),
      drawStripes(leg, 8, 'yellow'),
      holds,
      transformPart(drawBox(-38, -12, 76, 26, 'cream', 10), { x: -77, y: -68, rotation: -10 }),
    ];
  },
  underwear: ({ index, color = getCycleColor(index) }) => [
    drawSymmetric('0,-16! 31,-16! 33,0! 17,7 9,22! 0,22!', color),
    drawDots('-18,-4 0,8 18,-4', 3.2, 'white'),
    drawBox(-32, -22, 64, 9),
  ],
  shirt: ({ index, color = getCycleColor(index + 1) }) => drawShirt(color),
  /** 26 tall, spanning x ±70. */
  foldedClothes: ({ index, color = getCycleColor(index) }) => [
    drawBox(-70, -26, 140, 26, color, 12),
    drawLines('-70,-13 44,-13'),
  ],
  /** 70 tall, spanning x ±86. */
  laundryHeap: () => [
    drawBlob('-90,0! -60,-30 -34,-66 0,-62 34,-66 60,-30 90,0!', 'lavender'),
    transformPart(drawShirt('orange'), { x: -44, y: -20, rotation: -40, scale: 0.9 }),
    transformPart(drawShirt('yellow'), { x: 42, y: -18, rotation: 34, scale: 0.9 }),
    transformPart(drawSock({ index: 0 }), { y: -32, scale: 0.7, rotation: 10 }),
  ],
  mitten: ({ color = 'pink' }) => drawMitten(color),
  /** The origin is the middle of the cuff. */
  winterHat: () => drawBobbleHat(createPartContext()),
  /** Hangs from the origin: 220 long, spanning x ±108. */
  coat: ({ index, color = getCycleColor(index) }) => [
    mirrorPart([
      drawBlob('44,30! 78,52 98,110 108,172! 72,178! 56,100!', color),
      drawPolygon('69,170 109,164 112,184 72,190', 'cream', 4),
    ]),
    drawSymmetric('0,16 46,28 62,70 76,218! 0,224', color),
    drawSymmetric('0,-4 30,4 44,30 24,50 0,58!', 'cream'),
    drawSymmetric('0,10 22,22 0,44!', color),
    drawLines('0,58 0,224'),
    drawDots('11,82 11,120 11,158 11,196', 5, 'cream'),
  ],
  /** The origin is the middle of its opening. */
  pocket: ({ color = 'red' }) => [
    drawSymmetric('0,0! 58,0! 56,50 36,72 0,75', color),
    drawDashedLine('-48,14 -45,48 -30,63 0,66 30,63 45,48 48,14', 'white'),
  ],
  /** Its toe points right. It spans x ±86, and its opening is at (-42, -66). */
  shoe: ({ index, color = getCycleColor(index), holds }) => [
    drawOval(-42, -66, 38, 10, 'charcoal'),
    holds,
    drawBlob('-82,-70! -46,-58 -14,-66 -2,-80! 24,-54 66,-42 84,-14! -84,-14!', color),
    drawBlob('52,-46! 74,-36 84,-14! 46,-14!', 'cream'),
    drawLines('2,-66 -8,-54|14,-56 4,-44|28,-49 19,-37', 'white'),
    drawBox(-87, -17, 174, 17, 'white', 8),
  ],
  /** Its toe points right. Its opening is at (-12, -120). */
  boot: ({ color = 'yellow', holds }) => [
    holds,
    drawBlob('-56,-116! 32,-116! 30,-60! 66,-48 84,-12! -54,-12!', color),
    drawBox(-61, -124, 98, 18, 'blue', 6),
    drawBox(-58, -14, 146, 14, 'blue', 5),
    drawLines('-40,-92 -39,-44', 'white'),
  ],
  /** A bunny slipper that faces right. It spans x ±104, and its heel is at (-50, -16). */
  slipper: ({ color = 'pink', holds }) => [
    drawBox(-104, -26, 200, 22, color, 10),
    holds,
    drawBlob('50,-54! 44,-84 54,-108 68,-86 64,-50!', color),
    drawBlob('-20,-10! -14,-58! 40,-64 88,-48 104,-10!', color),
    drawBlob('34,-50! 14,-76 16,-102 38,-86 50,-52!', color),
    drawLines('38,-60 24,-88', 'white'),
    drawDots('66,-38', 4),
    drawOval(99, -30, 8, 7, 'red'),
    drawLines('82,-24 64,-22|84,-19 70,-15'),
    drawBox(-106, -12, 213, 12, 'cream', 6),
  ],
  /** A sneaker seen from above, with its toe up. It is 110 long. */
  sleepingShoe: () => [
    drawSymmetric('0,-58 26,-42 30,0 24,46 0,56'),
    drawSymmetric('0,-22 25,-18! 24,6 19,42 0,50', 'red'),
    drawBox(-9, -14, 18, 50, 'darkRed', 6),
    drawLines('-11,-8 11,4! -11,16! 11,28|11,-8 -11,4! 11,16! -11,28', 'white'),
    drawLines('-16,-40 -11,-36 -6,-40|6,-40 11,-36 16,-40|-3,-30 0,-28 3,-30'),
  ],
  /** Swims to the right, spanning x ±70. */
  sockEel: () => {
    const body = createTube('-62,-4 -34,10 0,-6 44,4', 20, 30);
    return [
      drawShape(body, 'yellow'),
      drawStripes(body, 4, 'orange'),
      transformPart(drawBox(-10, -14, 14, 28, 'cream', 3), { x: -63, y: -5, rotation: 38 }),
      drawOval(42, -6, 8, 9),
      drawDots('44,-6', 4),
      drawLines('42,9 49,12 56,10'),
    ];
  },
  /** A mitten with three legs. Its face goes at (0, -10). */
  mittenOctopus: () => [
    ['-14,28 -20,48 -38,48', '0,28 0,50 8,60', '14,28 24,46 40,40'].map((spine) =>
      drawShape(createTube(spine, 14, 9), 'purple'),
    ),
    drawMitten('purple'),
  ],
} satisfies PropCatalog;
