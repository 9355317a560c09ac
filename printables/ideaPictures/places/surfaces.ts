import {
  type ColorRole,
  getItem,
  mapRange,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { PICTURE_HEIGHT, PICTURE_WIDTH } from '../paintPicture';
import { drawDots, repeatPart, tintBlob, tintBox, tintOval, tintPolygon } from '../shapes';

// Backdrops are mostly tints without outlines, so that the outlined subject stands out.

export type ColorScheme = { wall: ColorRole; accent: ColorRole };
export type PlaceCatalog = Record<string, (scheme: ColorScheme) => Part>;

const FLOOR_Y = 204;

/** Fills the picture from `top` downward. */
export function tintBelow(top: number, color: ColorRole): Part {
  return tintBox(0, top, PICTURE_WIDTH, PICTURE_HEIGHT - top, color);
}

export function tintBand(top: number, height: number, color: ColorRole): Part {
  return tintBox(0, top, PICTURE_WIDTH, height, color);
}

export function drawStripedWall(color: ColorRole): Part {
  return [
    tintBelow(0, color),
    mapRange(8, (index) => tintBox(index * 52 + 6, 0, 24, FLOOR_Y, 'white')),
  ];
}

export function drawDiamondWall(color: ColorRole): Part {
  const diamond = tintPolygon('0,-10 7,0 0,10 -7,0', 'white');
  return [
    tintBelow(0, color),
    mapRange(22, (index) =>
      transformPart(diamond, {
        x: ((index * 2) % 11) * 38 + 10,
        y: Math.floor((index * 2) / 11) * 46 + 24,
      }),
    ),
  ];
}

export function drawSpotlitWall(color: ColorRole): Part {
  return [tintBelow(0, color), tintOval(200, 165, 165, 150, 'white')];
}

export function drawTiledWall(color: ColorRole): Part {
  return [
    tintBelow(0, color),
    mapRange(23, (index) =>
      tintBox(((index * 2) % 9) * 45, Math.floor((index * 2) / 9) * 45 - 20, 44, 44, 'white'),
    ),
  ];
}

export function drawFloor(color: ColorRole): Part {
  return [
    tintBand(FLOOR_Y - 14, 16, 'cream'),
    tintBelow(FLOOR_Y, color),
    tintBand(FLOOR_Y, 4, 'ink'),
  ];
}

export function drawWoodFloor(): Part {
  return [drawFloor('tan'), [226, 252, 282].map((y) => tintBand(y, 1.5, 'ink'))];
}

export function drawTiledFloor(color: ColorRole): Part {
  return [
    drawFloor(color),
    repeatPart(
      tintPolygon('0,0 50,0 40,30 -10,30', 'white'),
      '10,209 110,209 210,209 310,209 50,240 150,240 250,240 350,240 -10,271 90,271 190,271 290,271 390,271',
    ),
  ];
}

export function drawOvalRug(color: ColorRole): Part {
  return [
    tintOval(200, 258, 196, 46, color),
    tintOval(200, 257, 176, 38, 'white'),
    tintOval(200, 256, 160, 32, color),
    tintOval(200, 255, 146, 27, 'white'),
  ];
}

export function drawGarland(): Part {
  const swag = [
    tintBlob('0,-6! 66,12 133,-6! 110,15 66,25 23,15', 'green'),
    drawDots('38,16 95,16', 4.5, 'red'),
    drawDots('66,21', 4.5, 'yellow'),
  ];
  return repeatPart(swag, '0,0 133,0 266,0');
}

export function drawPennants(): Part {
  return parseKnots('22,4 72,13 122,19 174,22 226,22 278,19 328,13 378,4').map(([x, y], index) =>
    transformPart(
      tintPolygon('-24,0 24,0 0,28', getItem(['pink', 'sky', 'gold', 'teal'] as const, index % 4)),
      { x, y: y - 8, rotation: 12 - index * 3.43 },
    ),
  );
}
