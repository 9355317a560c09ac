import { createBox, createPolygon, drawAccent, drawLine, mirrorPart } from '@/printables/kit';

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
  tintPolygon,
} from '../shapes';
import type { PropCatalog } from './types';

export const LINENS = {
  /** Upright, 100 square. */
  cushion: ({ index, color = getCycleColor(index) }) => [
    drawSymmetric('0,-96 30,-97 54,-102! 50,-76 51,-26 55,1! 30,-1 0,0', color),
    tintPolygon('0,-84 34,-49 0,-14 -34,-49', 'white'),
  ],
  /** Lying down: 44 tall, spanning x ±74. */
  pillow: ({ index, color = getCycleColor(index) }) => [
    drawSymmetric('0,-50 44,-47 66,-48 76,-42 74,-24 76,-6 66,0 44,-1 0,2', color),
    tintOval(0, -28, 56, 15, 'white'),
    mirrorPart(drawLines('68,-39 57,-34|68,-9 57,-14')),
  ],
  /** Covers a lap: 54 tall, spanning x ±88. */
  blanket: ({ color = 'blue' }) => [
    drawBlob('-62,-48 0,-46 62,-48 80,-26 90,-4 60,3 24,-2 -16,3 -56,-1 -90,-3 -80,-26', color),
    drawDots('-58,-14 -30,-22 0,-12 30,-22 58,-12', 5, 'white'),
    drawSymmetric('0,-50 40,-54 66,-56 73,-42 40,-38 0,-35', 'cream'),
  ],
  /** 120 tall, spanning x ±150. */
  lumpyBlanket: ({ color = 'red' }) => [
    drawSymmetric('0,-122 54,-104 76,-62 84,-36 142,-26 152,0! 100,3 50,-2 0,3', color),
    drawDots('-110,-14 -64,-22 -40,-60 0,-22 -8,-88 38,-66 62,-24 112,-14', 7, 'cream'),
  ],
  nest: ({ color = 'gold', holds }) => [
    drawOval(0, -38, 88, 20, color),
    holds,
    drawSymmetric('0,-30 56,-36 88,-46 98,-24 70,-3 0,2', color),
    drawLines('-82,-28 -30,-16 30,-20|-20,-7 40,-9 84,-28'),
  ],
  /** A washcloth or dish towel, spanning x ±70 and y ±45. */
  cloth: ({ color = 'red' }) => [
    drawBox(-70, -45, 140, 90, color, 6),
    [-56, -36, 26, 46].map((x) => drawAccent(createBox(x, -44, 10, 88, 0), 'cream')),
  ],
  /** Hangs from the origin: 130 long, spanning x ±48. */
  towel: ({ color = 'pink' }) => [
    drawBox(-42, 0, 92, 134, color, 5),
    drawBox(-48, -9, 96, 130, color, 8),
    drawLines('-45,92 45,92|-45,102 45,102', 'white'),
  ],
  /** Its cords meet at the origin. */
  parachute: () => [
    drawLines('-76,-76 -20,0|76,-76 20,0'),
    drawBlob(
      '-78,-74! -56,-118 0,-136 56,-118 78,-74! 52,-84 26,-76! 0,-86 -26,-76! -52,-84',
      'yellow',
    ),
    drawBlob('0,-136! 20,-112 26,-76! 0,-86 -26,-76! -20,-112', 'red'),
  ],
  /** Drapes a table: 250 tall, spanning x ±190. */
  blanketCave: ({ color = 'red' }) => [
    drawSymmetric('0,-246 150,-246! 174,-200 192,0! 0,0!', color),
    drawSymmetric('0,-216 90,-192 138,-100 150,0! 0,0!', 'navy'),
    tintPolygon('-144,-50 144,-50 149,-1 -149,-1', 'slate'),
    mirrorPart(drawDots('70,-226 136,-214 152,-150 168,-70', 7, 'cream')),
  ],
  /** Lies flat, spanning x ±160. */
  carpet: () => [
    mirrorPart(
      drawLines('130,-26 144,-28|136,-13 151,-14|142,0 157,0|148,13 163,14|154,26 169,28', 'cream'),
    ),
    drawPolygon('-128,-30 128,-30 156,30 -156,30', 'red'),
    drawLine(createPolygon('-118,-21 118,-21 138,21 -138,21'), 'yellow'),
    repeatPart(tintPolygon('0,-12 22,0 0,12 -22,0', 'yellow'), '-92,0 -40,0 92,0'),
  ],
  /** Covers a lying elf from the neck, at x -60, to the toes. */
  duvet: ({ color = 'teal' }) => [
    drawBlob('-50,-86! 0,-84 50,-92 84,-60 96,0! 20,3 -66,0! -64,-46', color),
    drawDots('-14,-58 22,-30 52,-62 68,-20 -22,-18', 7, 'white'),
    drawBlob('-56,-90! -34,-90! -46,-46 -48,2! -72,2! -70,-46', 'cream'),
  ],
} satisfies PropCatalog;
