import {
  type ColorRole,
  createArc,
  createTube,
  drawDashedLine,
  drawLine,
  drawShape,
  interpolatePoints,
  joinCurves,
  mapRange,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawBow } from '@/printables/parts/clothing';
import { drawCamera, drawMagnifier } from '@/printables/parts/mascotProps';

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
  tintOval,
} from '../shapes';
import type { PropCatalog } from './types';

function drawPortrait(color: ColorRole, skin: ColorRole): Part {
  return [
    drawSymmetric('0,14 16,20 21,44! 0,44!', color),
    drawOval(0, -5, 18, 17, 'chocolate'),
    drawOval(0, 2, 16, 15, skin),
    drawDots('-6,-1 6,-1', 1.8),
    drawLines('-5,8 0,11 5,8'),
  ];
}

export const HOUSEHOLD = {
  /** Points up, 150 long. */
  woodenSpoon: () => [
    drawSymmetric('0,-78 16,-64 14,-40 5,-26 5,68 0,74', 'tan'),
    tintOval(0, -54, 9, 15, 'ink'),
  ],
  /** Points up, 110 long. Its hollow is at y -34. */
  spoon: () => [
    drawSymmetric('0,-58 16,-44 14,-20 4,-8 6,48 0,55', 'silver'),
    tintOval(0, -35, 11, 17, 'white'),
  ],
  /** Points right, 110 long. */
  toothbrush: () => [
    drawBox(24, -18, 30, 15),
    drawLines('34,-17 34,-5|44,-17 44,-5'),
    drawBox(-56, -5, 112, 10, 'blue', 5),
  ],
  /** Points up, 90 long. */
  hairbrush: () => [
    drawSymmetric('0,-50 19,-38 18,-10 6,6 7,38 0,44', 'pink'),
    drawOval(0, -24, 12, 18, 'charcoal'),
    drawDots('0,-35 -5,-27 5,-27 -5,-19 5,-19 0,-12', 1.6, 'white'),
  ],
  /** Fur that is brushed straight up from the origin. */
  quiff: () => [
    drawPolygon(
      '-22,4 -36,-44 -20,-30 -18,-70 -6,-42 3,-82 11,-42 24,-68 23,-28 38,-42 22,4 0,-2',
      'wood',
    ),
    drawLines('-8,-8 -10,-26|8,-8 10,-26'),
  ],
  /** Upright: 70 tall, spanning x ±38. */
  toiletRoll: () => [
    drawSymmetric('0,-62! 38,-62! 38,-7! 0,1'),
    drawOval(0, -62, 38, 10),
    drawOval(0, -62, 13, 4, 'wood'),
  ],
  /** Seen from its end, 100 across. */
  rollEnd: ({ holds }) => [
    drawOval(0, -50, 50, 50),
    drawLines('-36,-50 -26,-76 0,-86|36,-50 26,-24 0,-14', 'silver'),
    drawOval(0, -50, 20, 20, 'wood'),
    holds,
  ],
  /** A length of toilet paper along `path`. */
  paperTrail: ({ path = '' }) => {
    const tube = createTube(path, 32);
    const sections = mapRange(9, (index) => tube.getCrossSection(index / 8));
    const leftEdge = createArc(sections.map(({ left }) => left));
    const rightEdge = createArc(sections.map(({ right }) => right).reverse());
    return [
      drawShape(joinCurves(leftEdge, rightEdge)),
      sections
        .slice(1, -1)
        .map(({ left, right }) =>
          drawDashedLine(
            [interpolatePoints(left, right, 0.2), interpolatePoints(left, right, 0.85)],
            'silver',
          ),
        ),
    ];
  },
  /** Wraps a body: spans x ±36 and y ±32. */
  bandage: () => [
    drawBox(-36, -32, 72, 64, 'white', 16),
    drawLines('-35,-18 36,-8|-36,4 35,-20|-36,4 35,18|-32,24 10,12'),
  ],
  tissue: () => [
    drawBlob('-20,-12! -2,-11 16,-19! 17,-2 23,13! 2,12 -16,19! -15,2'),
    drawLines('-5,-2 6,3'),
  ],
  /** 120 tall, spanning x ±72. Its faces are at (-38, -66), (0, -54) and (38, -66). */
  familyPhoto: ({ color = 'gold' }) => [
    drawBox(-74, -118, 148, 118, color, 5),
    drawBox(-63, -107, 126, 96, 'ice'),
    transformPart(drawPortrait('blue', 'tan'), { x: -36, y: -66, scale: 1.24 }),
    transformPart(drawPortrait('purple', 'skin'), { x: 36, y: -66, scale: 1.24 }),
    transformPart(drawPortrait('red', 'tan'), { y: -50, scale: 0.88 }),
  ],
  /** 240 tall. */
  ruler: () => [
    drawBox(-17, -240, 34, 240, 'yellow', 3),
    mapRange(11, (index) =>
      drawLine([
        [-17, -20 - index * 20],
        [index % 2 === 0 ? -6 : 3, -20 - index * 20],
      ]),
    ),
  ],
  button: ({ index }) => [
    drawOval(0, 0, 10, 10, getCycleColor(index)),
    drawLines('-3,0 -3,0.5|3,0 3,0.5'),
  ],
  giftBow: ({ index, color = getCycleColor(index) }) => [
    drawPolygon('0,0 17,19 7,22 0,6 -7,22 -17,19', color),
    drawSymmetric('0,-2! 14,-14 23,-8 21,6 0,3!', color),
    drawOval(0, 0, 5.5, 5.5, color),
  ],
  /** Wraps a body: spans x ±40 and y ±36. */
  giftWrap: () => [
    drawPolygon(
      '-42,-36 -26,-30 -12,-35 0,-29 14,-35 28,-30 42,-36 37,0 43,34 22,30 0,36 -22,30 -43,34 -37,0',
      'blue',
    ),
    drawDots('-24,-19 24,-19 -24,20 0,24 24,20', 4, 'white'),
    drawBox(-38, -5, 76, 11, 'yellow'),
    transformPart(drawBow('yellow'), { y: 5, scale: 1.4 }),
  ],
  /** Spans x ±186 and y ±50. */
  foilRink: () => [
    drawPolygon('-150,-50 0,-46 152,-51 186,48 10,51 -186,48', 'snow'),
    drawLines(
      '-156,34 -108,14 -100,-26 -128,-16 -96,32 -48,12 -42,-28 -70,-14 -30,34 30,30',
      'blue',
    ),
  ],
  /** Spans x ±200 and y ±56. */
  syrup: () => [
    drawBlob(
      '-200,0 -160,-44 -70,-46 20,-54 130,-46 200,-10 164,44 60,46 -40,58 -150,42',
      'orange',
    ),
    drawLines('-182,4 -172,22 -150,30|120,36 150,32 176,10|-50,46 -10,46', 'butter'),
  ],
  /** The origin is its hollow, which reflects what it `holds`. */
  bigSpoon: ({ holds }) => [
    drawSymmetric('0,-54 36,-32 38,20 7,58 7,110 0,116', 'silver'),
    tintOval(0, -2, 33, 44, 'white'),
    holds,
  ],
  camera: () => drawCamera(),
  /** The origin is the grip. */
  magnifier: () => drawMagnifier(),
  /** Four squares, spanning x and y ±62. */
  strawGrid: () => {
    const rows = repeatPart(
      [drawBox(-27, -4, 54, 8), drawLines('-18,0 -12,0|-3,0 3,0|12,0 18,0', 'red')],
      '-31,-62 31,-62 -31,0 31,0 -31,62 31,62',
    );
    return [rows, transformPart(rows, { rotation: 90 })];
  },
  /** A long wooden spoon that lies along x. */
  balancePole: () => [
    drawBox(-112, -4, 190, 9, 'sand', 4),
    drawOval(92, 0, 24, 16, 'sand'),
    tintOval(93, 0, 15, 9, 'ink'),
  ],
} satisfies PropCatalog;
