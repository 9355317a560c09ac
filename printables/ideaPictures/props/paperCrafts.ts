import {
  createPolyline,
  createScallops,
  createStar,
  drawAccent,
  drawDashedLine,
  drawTint,
  getItem,
  joinCurves,
  mirrorPart,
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
  getCycleColor,
  repeatPart,
  tintBlob,
  tintOval,
} from '../shapes';
import type { PropCatalog } from './types';

/** Things that are cut, torn or folded from paper. */
export const PAPER_CRAFTS = {
  /** A drift seen from above, swept into wings and a skirt around the origin. */
  snowAngel: ({ color = 'sky' }) => [
    drawPuff(146, 122, 20),
    mirrorPart(
      drawTint(
        joinCurves(createScallops('92,-56 116,-4 96,48', 4), createPolyline('96,48 0,20 0,0')),
        color,
      ),
    ),
    tintBlob('0,0! 76,92! 0,112 -76,92!', color),
  ],
  /** The origin is the wrist, and the fingers reach y -78. */
  hand: ({ color = 'orange' }) =>
    drawPolygon(
      '-15,0 -22,-18 -42,-38 -33,-47 -20,-35 -27,-72 -15,-75 -9,-46 -7,-82 6,-82 6,-46 14,-76 26,-72 19,-41 31,-60 41,-53 24,-20 16,0',
      color,
      6,
    ),
  /** The origin is its root, and it grows up and to the right. */
  antler: () =>
    drawPolygon(
      '-6,0 4,-30 -14,-50 -5,-58 10,-43 18,-78 30,-75 24,-46 46,-58 52,-47 18,-28 8,2',
      'brown',
      5,
    ),
  /** Points right, 100 long. */
  paperPlane: ({ color = 'white' }) => [
    drawPolygon('50,0 -34,22 -30,2', 'silver'),
    drawPolygon('50,0 -50,-24 -32,0', color),
    drawPolygon('50,0 -30,6 -46,18', color),
  ],
  /** An elf without a face, 110 tall. Its hands are at x ±30. */
  paperDoll: ({ color = 'red' }) => [
    drawPolygon(
      '-8,-50 -31,-48 -31,-38 -12,-37 -19,-16 -12,-16 -12,-7 -22,-9 -18,0 -4,0 0,-14 4,0 18,0 22,-9 12,-7 12,-16 19,-16 12,-37 31,-38 31,-48 8,-50',
      color,
    ),
    drawPolygon('-28,-76 0,-66 28,-76 18,-58 -18,-58', 'skin'),
    drawOval(0, -67, 19, 20, 'skin'),
    drawBlob('-19,-78! -9,-102 8,-111 22,-102! 11,-99! 19,-78! 0,-81', color),
    drawOval(23, -100, 5, 5, 'yellow'),
  ],
  /** Faces right, 70 long. */
  fish: ({ index, color = getCycleColor(index + 5) }) => [
    drawBlob('-20,-3! 6,-17 34,0! 6,17 -20,3! -36,15! -36,-15!', color),
    drawDots('18,-4', 2.6),
    drawLines('18,6 23,6 27,3'),
  ],
  /** Points up, 190 long. */
  rocket: () => [
    drawSymmetric('0,60! 16,62! 16,86 0,116!', 'yellow'),
    mirrorPart(drawPolygon('24,16 52,54 52,78 24,62', 'red', 3)),
    drawBox(-26, -56, 52, 122, 'tan', 3),
    drawLines('-26,0 26,-20|-26,44 26,24'),
    drawPolygon('-33,-54 0,-108 33,-54', 'red', 3),
  ],
  medal: ({ index }) => [
    drawPolygon('-13,8 -18,42 -7,36 0,44 7,36 18,42 13,8', getCycleColor(index)),
    drawOval(0, 0, 22, 22, 'yellow'),
    drawAccent(createStar(0, 0, 13), 'orange'),
  ],
  /** Points up, 90 long. */
  footprint: () => [
    drawBlob('0,-26 24,-16 18,14 12,42 -10,42 -14,12 -24,-14'),
    drawOval(-18, -36, 9, 10),
    drawOval(2, -40, 7, 8),
    drawOval(19, -33, 6, 7),
  ],
  /** The right half. Its zigzag edge runs along x 0. */
  heartRight: () =>
    drawBlob('0,-24! 24,-46 52,-22 38,18 0,52! 8,30! -7,18! 8,4! -7,-10!', 'darkRed'),
  heartLeft: () => drawBlob('0,-24! -24,-46 -52,-22 -38,18 0,52! 8,30! -7,18! 8,4! -7,-10!', 'red'),
  scarf: ({ color = 'red' }) => [
    drawPolygon('12,0 30,0 36,44 16,46', color),
    drawBox(-42, -8, 84, 16, color, 7),
    drawLines('19,34 31,33', 'white'),
  ],
  /** Rises from the origin, with its face at (-10, -62). */
  worm: () => [
    drawTube('0,0 6,-20 -6,-40 -10,-56', 22, 'pink'),
    drawLines('-5,-16 16,-18|-13,-32 6,-40'),
    drawOval(-10, -62, 19, 18, 'pink'),
  ],
  /** Tear-off tabs that hang from the origin, with one missing. */
  smileTabs: () =>
    repeatPart([drawBox(-15, 0, 30, 34), drawLines('-8,14 0,22 8,14', 'red')], '-45,0 15,0 45,0'),
  /** The origin is its point, and it is 90 tall. */
  pomPomCone: ({ index }) => [
    drawPolygon('-17,-56 17,-56 0,0', 'tan'),
    transformPart(drawPuff(19, 19, 11, getItem(['pink', 'lime', 'purple'] as const, index % 3)), {
      y: -68,
    }),
  ],
  pancake: () => [drawOval(0, 0, 52, 14, 'tan'), tintOval(0, -1, 38, 8, 'wood')],
  iceHole: () => [
    drawPolygon('-170,-62 160,-66 186,56 -186,60', 'snow'),
    drawOval(92, 14, 54, 20, 'blue'),
    drawLines('66,16 78,20 90,16 102,20 114,16', 'white'),
  ],
  /** Droops over a head. */
  floppyPancake: () => [
    drawBlob('-58,14 -42,-22 0,-36 42,-22 58,14 30,12 0,6 -30,12', 'tan'),
    tintOval(0, -14, 32, 13, 'wood'),
    drawBox(-10, -26, 20, 13, 'yellow', 3),
  ],
  /** A Möbius strip, spanning x ±84. */
  twistedRing: () => [
    drawBlob('-82,-20! -56,-56 0,-52! -48,-24 -82,18!', 'blush'),
    drawBlob('82,-20! 54,-22 0,-52! 52,-66 84,-44!', 'red'),
    drawBlob('84,-44! 82,18! 60,-20!', 'blush'),
    drawSymmetric('0,8 54,0 82,-22! 82,18! 54,40 0,48', 'red'),
    drawDashedLine('-78,2 -52,20 0,28 52,20 78,2', 'white'),
    drawDashedLine('14,-50 50,-44 74,-36', 'white'),
  ],
} satisfies PropCatalog;
