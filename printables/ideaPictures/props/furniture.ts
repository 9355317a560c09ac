import {
  type ColorRole,
  createPolyline,
  createScallops,
  drawShape,
  joinCurves,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawPuff,
  drawSymmetric,
  drawTube,
  tintBox,
  tintPolygon,
} from '../shapes';
import type { PropCatalog } from './types';

function drawDoor(color: ColorRole): Part {
  return [
    drawBox(-78, -260, 156, 260, 'cream'),
    drawBox(-67, -260, 134, 260, color),
    [-210, -84].map((y, index) => mirrorPart(tintBox(7, y, 42, 104 - index * 38, 'white'))),
    drawOval(54, -95, 8, 8, 'gold'),
  ];
}

export const FURNITURE = {
  /** Spans x ±78, and runs off the top of the picture. */
  door: ({ color = 'sky' }) => drawDoor(color),
  frontDoor: ({ color = 'red' }) => [
    drawDoor(color),
    transformPart(
      [
        drawPuff(29, 29, 10, 'pine'),
        drawOval(0, 0, 14, 14, color),
        drawDots('0,-23 22,-6 -22,-6 14,19 -14,19', 3.5, 'yellow'),
      ],
      { y: -152 },
    ),
  ],
  /** 220 tall, spanning x ±76. */
  fridge: ({ color = 'snow' }) => [
    drawBox(-68, -12, 136, 12, 'slate'),
    drawBox(-76, -220, 152, 212, color, 16),
    tintBox(58, -212, 12, 196, 'ink', 6),
    drawLines('-76,-156 76,-156'),
    drawBox(-68, -198, 8, 32, 'gray', 4),
    drawBox(-68, -146, 8, 50, 'gray', 4),
  ],
  /** Seen from the side, facing right. The seat is at y -80. */
  chair: ({ color = 'wood' }) => [
    drawBox(-42, -38, 84, 8, color),
    drawBox(34, -72, 12, 72, color),
    drawPolygon('-60,-186 -47,-188 -36,-80 -36,0 -48,0 -48,-80', color, 4),
    drawBox(-52, -82, 106, 14, color, 6),
  ],
  /** Seen from the front. The seat is at y -72, and spans x ±70. */
  chairFront: ({ color = 'wood' }) => [
    mirrorPart([
      drawBox(46, -200, 12, 186, color),
      drawBox(12, -196, 12, 110, color),
      drawBox(54, -62, 13, 62, color),
    ]),
    drawBox(-66, -218, 132, 28, color, 12),
    drawPolygon('-58,-94 58,-94 72,-66 -72,-66', 'tan', 4),
    drawBox(-73, -68, 146, 13, color, 5),
  ],
  /** The glass spans x ±70 and y ±82. */
  mirror: ({ color = 'gold', holds }) => [
    drawBox(-80, -92, 160, 184, color, 50),
    drawBox(-70, -82, 140, 164, 'ice', 42),
    drawLines('-54,-34 -28,-62|-54,-16 -42,-29', 'white'),
    holds,
  ],
  /** Spans x ±150. */
  towelBar: () => [
    drawBox(-146, -5, 292, 10, 'silver'),
    mirrorPart(drawOval(146, 0, 11, 11, 'gray')),
  ],
  /** The rim is at y -100 and spans x ±170. Its near side hides what is below y -62. */
  bathtub: ({ holds }) => [
    mirrorPart(drawBlob('84,-22! 112,-28! 120,0! 100,0!', 'gold')),
    drawOval(0, -104, 172, 48),
    drawOval(0, -102, 156, 38, 'silver'),
    drawOval(108, -94, 13, 5, 'slate'),
    drawTube('140,-126 140,-168 122,-178 108,-162', 12, 'gray'),
    holds,
    drawSymmetric('0,-66 110,-75 172,-104! 156,-48 104,-16 0,-10'),
    drawLines('-162,-84 -106,-62 0,-54 106,-62 162,-84', 'silver'),
  ],
  /** Spans x ±72, and runs off the top of the picture. */
  curtain: ({ color = 'red' }) => [
    drawShape(
      joinCurves(createScallops('72,-8 -72,-8', 4, 0.3), createPolyline('-72,-8 -58,-300 58,-300')),
      color,
    ),
    tintPolygon('-36,-8 -30,-300 -18,-300 -24,-4', 'ink'),
    tintPolygon('0,-8 0,-300 12,-300 13,-4', 'ink'),
    tintPolygon('36,-8 30,-300 42,-300 49,-4', 'ink'),
  ],
  /** Spans x ±170. */
  coatRail: () => [
    drawBox(-170, -10, 340, 20, 'wood', 6),
    drawDots('-130,0 -65,0 0,0 65,0 130,0', 5, 'yellow'),
  ],
  /** 150 tall, spanning x ±110. */
  sideTable: () => [
    mirrorPart(drawPolygon('76,-138 94,-138 90,0 80,0', 'wood')),
    drawBox(-110, -150, 220, 16, 'tan', 5),
  ],
  /** The seat is at y -52. It spans x ±140. */
  sofa: ({ color = 'blue' }) => [
    drawBox(-120, -140, 240, 120, color, 26),
    mirrorPart(tintBox(4, -130, 102, 70, 'white', 16)),
    drawBox(-120, -58, 240, 58, color, 12),
    drawLines('-110,-26 110,-26|0,-58 0,-26'),
    mirrorPart(drawBox(104, -92, 36, 92, color, 16)),
  ],
  /** A seat cushion that slopes down to the right, centered and 280 long. */
  ramp: () =>
    transformPart([drawBox(-140, -16, 280, 32, 'snow', 14), drawLines('-126,2 126,2', 'ice')], {
      rotation: 22,
    }),
} satisfies PropCatalog;
