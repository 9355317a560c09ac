import {
  createBox,
  createHeart,
  drawAccent,
  drawShape,
  mapRange,
  mirrorPart,
} from '@/printables/kit';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawSymmetric,
  tintBox,
  tintOval,
  tintPolygon,
} from '../shapes';
import type { PropCatalog } from './types';

/** Each draws what it `holds` between its far and near sides. */
export const CONTAINERS = {
  /** The rim is at y -82 and spans x ±92. */
  bowl: ({ color = 'blue', holds }) => [
    drawBox(-40, -12, 80, 12, color, 4),
    drawOval(0, -82, 92, 17, 'cream'),
    holds,
    drawSymmetric('0,-66 56,-70 92,-82! 78,-36 40,-10 0,-7', color),
    drawDots('-56,-47 -28,-38 0,-36 28,-38 56,-47', 6.5, 'white'),
  ],
  /** The rim is at y -60 and spans x ±28. */
  mug: ({ color = 'red', holds }) => [
    drawBlob('26,-52! 46,-48 49,-24 26,-12! 26,-21! 40,-28 39,-41 26,-43!', color),
    drawOval(0, -60, 28, 7, 'cream'),
    holds,
    drawSymmetric('0,-53 28,-60! 27,-14 18,-1 0,0', color),
    drawAccent(createHeart(0, -27, 11), 'white'),
  ],
  /** 50 tall. */
  cup: ({ color = 'red', holds }) => [
    holds,
    drawPolygon('-20,-48 20,-48 14,0 -14,0', color),
    drawLines('-15,-26 15,-26', 'white'),
    drawBox(-22, -52, 44, 6),
  ],
  /** Centered, spanning x ±100 and y ±32. */
  plate: ({ holds }) => [
    tintOval(0, 6, 101, 31, 'ink'),
    drawOval(0, 0, 100, 32),
    tintOval(0, 1, 78, 22, 'snow'),
    holds,
  ],
  /** The rim is at y -88 and spans x ±108. */
  laundryBasket: ({ color = 'sky', holds }) => [
    holds,
    drawPolygon('-100,-78 100,-78 84,0 -84,0', color, 8),
    mapRange(7, (index) =>
      [-62, -34].map((y) => drawAccent(createBox(index * 22 - 71, y, 10, 20, 0), 'snow')),
    ),
    drawBox(-108, -88, 216, 16, color, 8),
  ],
  /** The rim is at y -84 and spans x ±90. */
  toyBasket: ({ holds }) => [
    holds,
    drawPolygon('-84,-74 84,-74 72,0 -72,0', 'tan', 10),
    mapRange(10, (index) =>
      tintBox(((index * 2) % 7) * 20 - 70, Math.floor((index * 2) / 7) * 20 - 64, 20, 18, 'wood'),
    ),
    drawBox(-90, -84, 180, 16, 'wood', 8),
  ],
  /** Open. The rim is at y -70 and spans x ±92. */
  shoebox: ({ color = 'orange', holds }) => [
    drawPolygon('-92,-70 -78,-86 78,-86 92,-70', 'brown'),
    holds,
    drawBox(-92, -70, 184, 70, color, 3),
    tintBox(-84, -62, 168, 54, 'white'),
  ],
  /** Centered, spanning x ±98. */
  lid: ({ color = 'orange' }) => drawBox(-98, -10, 196, 20, color, 3),
  /** 110 tall, spanning x ±48. */
  paperBag: ({ holds }) => [
    holds,
    drawPolygon(
      '-48,-110 -36,-104 -24,-110 -12,-104 0,-110 12,-104 24,-110 36,-104 48,-110 46,0 -46,0',
      'tan',
    ),
    tintPolygon('32,-104 47,-108 45,-1 22,-1 32,-16', 'ink'),
  ],
  /** A rolled-down paper bag, 62 tall. */
  sack: ({ holds }) => [
    holds,
    drawPolygon('-38,-54 38,-54 42,0 -42,0', 'sand', 6),
    drawLines('-26,-10 -18,-22|20,-34 27,-18'),
    drawBox(-43, -64, 86, 15, 'sand', 7),
  ],
  /** The slot is at y -74. It spans x ±84. */
  tissueBox: ({ color = 'teal', holds }) => [
    drawPolygon('-84,-62 -68,-86 68,-86 84,-62', color),
    drawOval(0, -74, 48, 7, 'navy'),
    holds,
    drawBlob('-38,-71! -54,-104! -28,-98 0,-106 26,-98 54,-106! 38,-71! 0,-68'),
    drawLines('-14,-74 -19,-90|14,-74 18,-88'),
    drawBox(-84, -62, 168, 62, color),
    drawDots('-60,-40 -30,-20 0,-40 30,-20 60,-40', 8, 'white'),
  ],
  /** Upside down, 60 tall. */
  saucepan: () => [
    drawBox(-104, -26, 60, 12, 'charcoal', 6),
    drawOval(0, -10, 57, 11, 'silver'),
    drawSymmetric('0,-54! 50,-54! 50,-13! 0,-4', 'red'),
    drawOval(0, -54, 50, 12, 'silver'),
    drawLines('-38,-36 -38,-18', 'white'),
  ],
  /** Upside down. The origin is the middle of the rim, which spans x ±74. */
  colander: () => [
    drawBox(-22, -76, 44, 14, 'gray', 3),
    drawSymmetric('0,-68 44,-52 64,-4! 0,-4!', 'silver'),
    drawDots(
      '-42,-20 -21,-20 0,-20 21,-20 42,-20 -30,-37 -10,-37 10,-37 30,-37 -14,-53 14,-53',
      3,
      'slate',
    ),
    drawBox(-78, -8, 156, 11, 'gray', 5),
  ],
  /** 90 tall, spanning x ±88. */
  upturnedBowl: () => [
    drawBox(-40, -90, 80, 14, 'blue', 4),
    drawSymmetric('0,-82 44,-76 76,-46 88,-4! 0,2', 'blue'),
    drawDots('-60,-26 -30,-22 0,-20 30,-22 60,-26', 7, 'white'),
  ],
  /** 100 tall, spanning x ±56. */
  suitcase: () => [
    drawLines('-18,-82 -16,-98! 16,-98! 18,-82', 'chocolate'),
    drawBox(-56, -82, 112, 82, 'gold', 10),
    mirrorPart(drawBox(28, -82, 10, 82, 'brown')),
    drawShape(createHeart(0, -42, 13), 'red'),
  ],
} satisfies PropCatalog;
