import {
  createBlob,
  createHeart,
  createOval,
  createPolyline,
  createScallops,
  createStar,
  drawAccent,
  drawInk,
  drawShape,
  joinCurves,
  type Knot,
  mapRange,
  mirrorPart,
  transformPart,
} from '@/printables/kit';
import { drawFace } from '@/printables/parts/face';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawPuff,
  drawSymmetric,
  getCycleColor,
  repeatPart,
} from '../shapes';
import type { PropCatalog } from './types';

/** For the elf's `wears`, except where a comment names another origin. */
export const COSTUMES = {
  crown: () => [
    drawPolygon('-38,-24 -46,-66 -22,-48 0,-76 22,-48 46,-66 38,-24 0,-29', 'yellow', 2),
    drawDots('-22,-37 0,-43 22,-37', 4.5, 'red'),
  ],
  roosterComb: () => [
    drawBlob(
      '-30,-36! -38,-58 -56,-72 -50,-88 -30,-78! -22,-102 8,-110 40,-98 54,-68 32,-36!',
      'red',
    ),
    drawBox(-40, -44, 80, 24, 'blush', 8),
    drawPolygon('-13,19 13,19 0,36', 'orange', 2),
    drawPolygon('-17,16 0,6 17,16 0,26', 'gold', 2),
  ],
  beard: () =>
    drawShape(
      createScallops(
        createBlob('-36,26! 0,38 36,26! 40,70 56,112 110,122 150,132! 90,148 10,138 -32,88'),
        28,
      ),
    ),
  tinselWig: () => [
    transformPart(
      drawPolygon(
        mapRange(29, (index): Knot => {
          const angle = (index / 28 - 0.5) * 3.7;
          const radius = index % 2 === 0 ? 72 : 56;
          return [Math.sin(angle) * radius, -Math.cos(angle) * radius];
        }),
        'yellow',
      ),
      { y: -32 },
    ),
    repeatPart(drawAccent(createStar(0, 0, 9, 4), 'white'), '-34,-38 -10,-68 8,-34 32,-56'),
  ],
  foilHelmet: () => [
    drawBlob('4,-80! 14,-100 44,-100 66,-76 60,-52! 44,-56! 34,-66', 'red'),
    drawSymmetric('0,-84 32,-68 45,-36 45,-10! 0,-16', 'silver'),
    drawSymmetric('0,-54! 47,-40! 47,-18! 0,-24!', 'gray'),
    drawLines('-28,-39 -28,-27|-14,-43 -14,-29|0,-46 0,-31|14,-43 14,-29|28,-39 28,-27'),
  ],
  /** At the belt. */
  foilArmor: () => [
    drawPolygon('-20,-28 0,-24 20,-28 25,-4 32,16 0,20 -32,16 -25,-4', 'silver', 2),
    drawLines('-25,-2 0,2! 25,-2|0,-24 0,20'),
  ],
  /** Centered. */
  shield: () => [
    drawSymmetric('0,-32! 27,-24! 23,10 0,34!', 'silver'),
    drawShape(createHeart(0, 0, 14), 'red'),
  ],
  mane: () => [
    transformPart(drawPuff(58, 50, 14, 'orange'), { y: -8 }),
    drawOval(0, -3, 46, 42, 'yellow'),
    mirrorPart(drawOval(28, -28, 11, 11, 'tan')),
    drawOval(0, 4, 37, 30, 'skin'),
    drawFace('grin'),
  ],
  whiskers: () => [
    drawPolygon('-7,9 7,9 0,17', 'chocolate', 2),
    mirrorPart(drawLines('20,16 46,12|20,21 45,25')),
  ],
  /** At the belt. */
  tutu: () =>
    [62, 48].map((radius, index) => [
      drawShape(
        joinCurves(
          createPolyline('-24,-5 24,-5'),
          createScallops(
            [
              [radius, 12 - index * 8],
              [0, 26 - index * 11],
              [-radius, 12 - index * 8],
            ],
            9,
          ),
        ),
        index === 0 ? 'pink' : 'blush',
      ),
      index === 1 && mirrorPart(drawLines('5,-1 7,13|14,-1 24,10')),
    ]),
  /** Hangs from the neck at the origin. */
  cape: ({ color = 'purple' }) => [
    drawSymmetric('0,0 22,-4! 46,24 60,58! 0,62', color),
    drawLines('-52,48 0,53 52,48', 'white'),
  ],
  /** Centered. */
  wings: () =>
    mirrorPart([
      drawBlob('0,0! 60,6 88,40 66,68 28,52', 'pink'),
      drawBlob('0,0! 36,-62 96,-86 118,-50 86,-2', 'purple'),
      drawDots('90,-52', 13, 'yellow'),
      drawDots('64,42', 9, 'yellow'),
    ]),
  /** Stands on its origin, 150 tall. */
  ghostSheet: () => [
    drawBlob(
      '-66,-6! -54,-70 -36,-128 4,-152 40,-126 54,-70 66,-6! 42,-14 22,-4 0,-14 -22,-4 -44,-14',
    ),
    drawLines('-60,-30 0,-32 60,-30|-58,-39 0,-41 58,-39', 'red'),
    mirrorPart(drawInk(createOval(15, -102, 6.5, 10))),
    drawInk(createOval(0, -72, 8, 11)),
  ],
  /** Stands on its origin, 50 tall. */
  partyHat: ({ index, color = getCycleColor(index) }) => [
    drawBlob('0,-48! 18,0! 0,4 -18,0!', color),
    drawDots('0,-26 -7,-8 7,-12', 3, 'white'),
    drawOval(0, -49, 5, 5, 'yellow'),
  ],
  /** Centered. */
  bowTiePasta: () => [
    drawPolygon(
      '-4,-4 -20,-13 -17,-7 -22,-3 -18,2 -22,7 -19,13 -4,4 4,4 19,13 22,7 18,2 22,-3 17,-7 20,-13 4,-4',
      'yellow',
    ),
    drawLines('-11,0 -4,0|4,0 11,0'),
  ],
  nurseBadge: () => [drawOval(0, -50, 17, 17), drawAccent(createHeart(0, -50, 10), 'red')],
  eyePatch: () => [drawLines('-34,-8 37,12'), drawOval(16, 6, 10, 9.5, 'charcoal')],
  blindfold: () => [
    drawBox(-41, -6, 82, 19, 'purple', 7),
    drawLines('-20,-3 -20,10|0,-3 0,10|20,-3 20,10', 'white'),
  ],
  chefHat: () => [
    drawShape(createScallops(createOval(2, -68, 50, 20), 8)),
    drawSymmetric('0,-54 40,-48! 45,-12! 0,-21'),
    drawLines('-18,-48 -19,-32|0,-50 0,-34|18,-48 19,-32', 'silver'),
  ],
  hardHat: () => [
    drawSymmetric('0,-66 32,-55 46,-20! 0,-20!', 'yellow'),
    drawBox(-8, -70, 16, 46, 'gold', 4),
    drawBox(-54, -27, 108, 14, 'yellow', 6),
  ],
} satisfies PropCatalog;
