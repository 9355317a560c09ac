import {
  type ColorRole,
  createBox,
  createPolyline,
  createScallops,
  drawDashedLine,
  drawTint,
  getItem,
  joinCurves,
  mapRange,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawPolygon,
  repeatPart,
  tintBlob,
  tintBox,
  tintOval,
  tintPolygon,
} from '../shapes';
import {
  type ColorScheme,
  drawDiamondWall,
  drawFloor,
  drawGarland,
  drawOvalRug,
  drawPennants,
  drawSpotlitWall,
  drawStripedWall,
  drawTiledFloor,
  drawTiledWall,
  drawWoodFloor,
  type PlaceCatalog,
  tintBand,
  tintBelow,
} from './surfaces';

function drawWindowRoom({ wall, accent }: ColorScheme, sky: ColorRole): Part {
  const drape = [
    tintBlob('116,0! 176,0! 176,186! 140,186! 150,120! 124,64', accent),
    tintBox(146, 114, 30, 9, 'white'),
  ];
  return [
    tintBelow(0, wall),
    drawWoodFloor(),
    tintBox(54, 4, 292, 166, 'cream'),
    tintBox(64, 14, 272, 148, sky),
    tintBlob('64,162! 64,132! 130,120 220,138 336,118! 336,162!', 'snow'),
    repeatPart(
      tintPolygon('0,-40 12,-18 7,-18 17,0 -17,0 -7,-18 -12,-18', 'teal'),
      '94,134 304,132',
    ),
    drawDots('96,40 150,70 176,30 236,52 270,92 310,36 112,84', 2.5, 'white'),
    tintBox(196, 14, 8, 148, 'cream'),
    tintBox(46, 170, 308, 6, 'ink'),
    transformPart(mirrorPart(drape), { x: 200 }),
  ];
}

function drawBookRow(y: number, firstIndex: number): Part {
  return mapRange(13, (index) => {
    const height = 48 + (((index + firstIndex) * 7) % 4) * 6;
    const color = getItem(['pink', 'sky', 'butter'] as const, (index + firstIndex) % 3);
    return index % 6 !== firstIndex && tintBox(46 + index * 24, y - height, 21, height, color);
  });
}

/** Places in which things stand on the floor, which meets the wall at y 204. */
export const ROOMS = {
  hallway: ({ wall }) => [drawStripedWall(wall), drawGarland(), drawWoodFloor()],
  /** Seen from higher up: the floor starts at y 110. */
  wideFloor: ({ wall }) => [
    drawStripedWall(wall),
    tintBand(96, 16, 'cream'),
    tintBelow(110, 'tan'),
    [110, 138, 172, 212, 258].map((y) => tintBand(y, 1.5, 'ink')),
  ],
  wall: ({ wall }) => [drawSpotlitWall(wall), drawWoodFloor()],
  entryway: ({ wall, accent }) => [
    tintBelow(0, wall),
    tintBand(104, 7, 'cream'),
    mapRange(6, (index) => tintBox(index * 68 + 4, 122, 52, 58, 'white')),
    drawFloor('sand'),
    tintPolygon('52,226 348,226 384,292 16,292', accent),
    tintPolygon('62,233 338,233 366,285 34,285', 'white'),
  ],
  bedroom: ({ wall, accent }) => [
    drawDiamondWall(wall),
    drawFloor(accent),
    tintBelow(208, 'white'),
  ],
  rug: ({ wall, accent }) => [drawDiamondWall(wall), drawFloor('tan'), drawOvalRug(accent)],
  rugFromAbove: ({ accent }) => [
    tintBelow(0, 'tan'),
    tintBox(12, 8, 376, 284, accent, 24),
    drawDashedLine(createBox(24, 20, 352, 260, 16), 'white'),
  ],
  playroom: ({ wall, accent }) => [
    drawSpotlitWall(wall),
    drawPennants(),
    drawFloor('sand'),
    drawOvalRug(accent),
  ],
  bookCorner: ({ wall, accent }) => [
    tintBelow(0, wall),
    drawFloor('sand'),
    tintBox(28, 8, 344, 200, 'tan', 8),
    [20, 114].map((y) => tintBox(40, y, 320, 82, 'wood')),
    drawBookRow(102, 2),
    drawBookRow(196, 4),
    drawOvalRug(accent),
  ],
  window: (scheme) => drawWindowRoom(scheme, 'sky'),
  nightWindow: (scheme) => drawWindowRoom(scheme, 'navy'),
  kitchen: ({ wall, accent }) => [
    tintBelow(0, wall),
    tintBand(88, 110, 'sand'),
    tintBand(78, 12, 'wood'),
    mapRange(5, (index) => [
      tintBox(index * 80 + 6, 100, 68, 82, 'white'),
      tintBox(index * 80 + 28, 110, 24, 5, 'wood'),
    ]),
    drawTiledFloor(accent),
  ],
  bathroom: ({ wall, accent }) => [drawTiledWall(wall), drawTiledFloor(accent)],
  underTable: ({ wall, accent }) => [
    drawDiamondWall(wall),
    drawWoodFloor(),
    tintOval(200, 252, 180, 34, 'ink'),
    repeatPart(tintPolygon('-9,50 9,50 6,226 -6,226', 'wood'), '108,0 292,0'),
    repeatPart(drawPolygon('-14,40 14,40 9,272 -9,272', 'wood'), '66,0 334,0'),
    drawBox(80, 38, 240, 18, 'wood'),
    drawBlob('84,4! 150,4! 138,22 117,28 96,22', accent),
    drawBox(276, 4, 26, 26, 'red', 4),
    drawBox(22, 26, 356, 16, 'tan', 6),
  ],
  branches: () => [
    tintBelow(0, 'darkPine'),
    [250, 160, 70].map((y, index) =>
      transformPart(
        drawTint(
          joinCurves(
            createScallops('440,0 200,16 -40,0', 6 + index),
            createPolyline('-40,0 -40,-100 440,-100'),
          ),
          index === 1 ? 'darkPine' : 'pine',
        ),
        { y },
      ),
    ),
    drawDots('30,40 118,28 290,34 372,70 24,160 376,190 60,268 150,286 330,276', 5, 'butter'),
  ],
} satisfies PlaceCatalog;
