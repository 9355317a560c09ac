import {
  createStar,
  drawAccent,
  drawShape,
  getItem,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawPlushBody } from '@/printables/parts/animals/anatomy';
import { drawMouse, drawPuppy, drawTeddy } from '@/printables/parts/animals/pets';
import { drawReindeer } from '@/printables/parts/animals/reindeer';
import { drawBunny, drawPenguin } from '@/printables/parts/animals/wildlife';
import { drawToyDuck } from '@/printables/parts/indoors/toys';
import { drawMoon } from '@/printables/parts/outdoors/sky';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawText,
  getCycleColor,
  repeatPart,
  tintBlob,
  tintBox,
  tintPolygon,
} from '../shapes';
import { getCopyText } from './copyText';
import { createPartContext } from './partContext';
import type { PropCatalog } from './types';

const PLUSH_SCALE = 1.6;
const DIE_PIPS = ['0,-20', '-9,-29 9,-11', '-9,-29 9,-29 -9,-11 9,-11'];

function enlargePlush(part: Part): Part {
  return transformPart(part, { scale: PLUSH_SCALE });
}

/** A stuffed animal is about 100 tall, with its face at y -66. */
export const TOYS = {
  teddy: () => enlargePlush(drawTeddy({ detailLevel: 1 })),
  teddyFromBehind: () =>
    enlargePlush([
      drawPlushBody({ detailLevel: 0 }, 'wood'),
      mirrorPart(drawOval(14, -54, 7, 7, 'wood')),
      drawOval(0, -41, 18, 15.5, 'wood'),
      drawOval(0, -10, 5, 5, 'cream'),
    ]),
  bunny: () => enlargePlush(drawBunny(createPartContext())),
  penguin: () => enlargePlush(drawPenguin({ ...createPartContext(), detailLevel: 0 })),
  puppy: () => enlargePlush(drawPuppy()),
  mouse: () => enlargePlush(drawMouse()),
  duck: () => enlargePlush(drawToyDuck()),
  /** Faces right, 156 tall. Its mouth is at (52, -108) and its tail ends at (-104, -66). */
  dinosaur: ({ color = 'purple' }) => [
    drawPolygon(
      '-82,-52 -76,-72 -62,-58 -54,-82 -40,-72 -36,-98 -20,-90 -22,-116 -6,-114 -12,-140 6,-138 0,-60',
      'yellow',
    ),
    drawBlob('6,-36! 28,-40! 28,-14! 42,-9 42,0! 8,0!', color),
    drawPolygon('26,-120 68,-118 62,-96 26,-98', 'darkRed'),
    drawPolygon('38,-118 43,-108 49,-117 55,-108 60,-117 65,-109 69,-120'),
    drawBlob(
      '-106,-68! -70,-54 -34,-70 -10,-100 -2,-140 28,-156 66,-146 76,-120! 30,-114! 44,-102 68,-100! 58,-86 34,-82! 38,-52 18,-22 -28,-20 -76,-34',
      color,
    ),
    tintBlob('28,-78! 34,-52 16,-26! 10,-52', 'white'),
    drawBlob('-34,-44! -16,-54 2,-40 -4,-14! 10,-9 10,0! -28,0! -28,-18', color),
    drawBlob('18,-76! 44,-74 52,-62 42,-63 18,-64!', color),
    drawOval(26, -136, 8, 9),
    drawDots('28,-135', 4),
    drawDots('63,-135', 2),
  ],
  /** Faces right: 52 tall, spanning x ±46. */
  car: ({ index, color = getCycleColor(index) }) => [
    drawBlob('-46,-10! -44,-28 -32,-33! -20,-50 8,-51 22,-33! 42,-27 46,-10!', color),
    drawPolygon('-22,-33 -15,-44 6,-44 13,-33', 'ice'),
    mirrorPart(drawOval(25, -10, 10, 10, 'charcoal')),
    drawDots('-25,-10 25,-10 39,-23', 3.5, 'cream'),
  ],
  /** 80 across. */
  ball: ({ color = 'red' }) => [
    drawOval(0, -40, 40, 40, color),
    drawBlob('-12,-78! 18,-48 12,-2! -16,-34', 'cream'),
    drawAccent(createStar(0, -41, 11), 'blue'),
  ],
  /** 40 square. */
  block: (options) => [
    drawBox(-20, -40, 40, 40, options.color ?? getCycleColor(options.index)),
    tintBox(-14, -34, 28, 28, 'white'),
    drawText(getCopyText(options) || 'ABC'.charAt(options.index % 3), 0, -20, 16, 'white'),
  ],
  /** 24 tall, spanning x ±24. */
  brick: ({ index }) =>
    drawPolygon(
      '-24,0 -24,-22 -18,-22 -18,-27 -6,-27 -6,-22 6,-22 6,-27 18,-27 18,-22 24,-22 24,0',
      getCycleColor(index % 3),
    ),
  die: ({ index }) => [
    drawPolygon('-20,-38 -10,-50 28,-50 28,-12 18,0', 'silver', 4),
    drawBox(-20, -40, 40, 40, 'white', 6),
    drawDots(getItem(DIE_PIPS, index), 4.2, 'red'),
  ],
  /** Face down unless it has `text`. It spans x ±18 and y ±25. */
  card: (options) => [
    drawBox(-18, -25, 36, 50, 'white', 4),
    options.text
      ? [
          drawText(getCopyText(options), 0, -8, 17, 'red'),
          tintPolygon('0,7 6,14 0,21 -6,14', 'red'),
        ]
      : tintBox(-13, -20, 26, 40, 'blue'),
  ],
  coin: () => [drawOval(0, 0, 13, 13, 'yellow'), drawLines('0,-5 0,5', 'orange')],
  /** Closed and lying down: 26 tall, spanning x ±70. */
  book: ({ index, color = getCycleColor(index) }) => [
    drawBox(-70, -26, 140, 26, color, 5),
    drawBox(-58, -20, 128, 14, 'cream'),
  ],
  /** Closed and upright: 130 tall, spanning x ±70. */
  bookCover: ({ color = 'blue' }) => [
    drawPolygon('-70,-122 -62,-134 76,-134 76,-10 68,0', 'cream'),
    drawBox(-72, -124, 142, 124, color, 5),
    drawLines('-56,-124 -56,0'),
    tintBox(-42, -104, 98, 86, 'white', 8),
    transformPart(drawMoon(), { x: 8, y: -60, scale: 1.3 }),
  ],
  /** Spans x ±56 and y ±36. */
  openBook: ({ color = 'blue', holds }) => [
    drawBox(-58, -30, 116, 68, color, 4),
    mirrorPart(drawBlob('0,-28! 24,-37 52,-34! 52,30! 24,27 0,34!', 'cream')),
    holds,
  ],
  /** 150 tall, spanning x ±110. */
  bookTent: () => [
    drawPolygon('-20,-150 66,-156 140,-16 70,0', 'red', 3),
    drawPolygon('-20,-152 -112,0 72,0', 'red', 3),
    drawPolygon('-20,-136 -102,0 62,0', 'cream'),
    drawPolygon('-20,-116 -88,0 48,0', 'navy'),
    drawShape(createStar(66, -82, 19), 'yellow'),
  ],
  finishFlag: () => [
    drawBox(-3, -170, 6, 170, 'wood'),
    drawBox(-67, -168, 64, 48),
    repeatPart(
      tintBox(0, 0, 16, 16, 'charcoal'),
      '-67,-168 -35,-168 -51,-152 -19,-152 -67,-136 -35,-136',
    ),
  ],
  roadSign: () => [
    drawBox(-4, -80, 8, 80, 'gray'),
    drawPolygon('0,-168 50,-118 0,-68 -50,-118', 'orange', 7),
    drawLines('-4,-92 14,-106! -14,-118! 4,-130! 4,-146|-5,-137 4,-146! 13,-137', 'charcoal'),
  ],
  reindeer: () => drawReindeer(),
} satisfies PropCatalog;
