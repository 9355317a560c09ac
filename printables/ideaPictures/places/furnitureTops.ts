import {
  type ColorRole,
  createTube,
  drawTint,
  mapRange,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBox, repeatPart, tintBlob, tintBox, tintOval, tintPolygon } from '../shapes';
import {
  drawGarland,
  drawSpotlitWall,
  drawStripedWall,
  drawTiledWall,
  type PlaceCatalog,
  tintBand,
  tintBelow,
} from './surfaces';

function drawCountertop(topColor: ColorRole, cabinetColor: ColorRole): Part {
  return [
    tintBelow(192, topColor),
    tintBand(192, 4, 'ink'),
    tintBand(284, 10, 'ink'),
    tintBelow(293, cabinetColor),
  ];
}

/** Places in which things stand on furniture, which fills the picture from about y 190 to 285. */
export const FURNITURE_TOPS = {
  table: ({ wall, accent }) => [
    drawSpotlitWall(wall),
    drawGarland(),
    repeatPart(
      [
        tintBox(-38, 92, 76, 18, 'tan', 8),
        [-32, -5, 22].map((x) => tintBox(x, 104, 10, 70, 'tan')),
      ],
      '40,0 360,0',
    ),
    tintBelow(168, accent),
    tintBelow(168, 'white'),
    [180, 216, 262].map((y, index) => tintBand(y, 16 + index * 5, 'white')),
    mapRange(8, (index) => {
      const [far, near] = [index * 52 + 5, index * 76 - 85];
      return tintPolygon(
        [
          [far, 168],
          [far + 26, 168],
          [near + 38, 300],
          [near, 300],
        ],
        'white',
      );
    }),
  ],
  counter: ({ wall, accent }) => [
    drawTiledWall(wall),
    drawCountertop('sand', accent),
    tintBlob('8,160! 0,122 8,106 18,120 16,160!', 'wood'),
    tintBlob('26,160! 28,120 40,104 46,122 33,160!', 'tan'),
    tintBox(0, 154, 42, 50, accent, 8),
    tintBox(356, 124, 60, 78, 'tan', 12),
    tintBox(378, 98, 16, 34, 'tan', 8),
  ],
  vanity: ({ wall, accent }) => [
    drawTiledWall(wall),
    drawCountertop('snow', accent),
    tintOval(398, 232, 52, 19, 'silver'),
    drawTint(createTube('394,204 392,170 376,162 366,178', 10), 'gray'),
    tintBox(8, 162, 30, 46, accent, 8),
    tintPolygon('19,162 19,146 38,146 38,152 27,152 27,162', 'gray'),
  ],
  coffeeTable: ({ wall, accent }) => [
    drawStripedWall(wall),
    tintBox(-20, 96, 440, 150, accent, 30),
    [-8, 134, 276].map((x) => tintBox(x, 106, 132, 110, 'white', 20)),
    tintBelow(236, 'sand'),
    tintOval(200, 252, 236, 66, 'wood'),
    tintOval(200, 238, 236, 62, 'tan'),
  ],
  couch: ({ wall, accent }) => [
    drawStripedWall(wall),
    drawBox(8, 84, 384, 230, accent, 34),
    transformPart(
      mirrorPart([
        drawBox(1, 70, 168, 146, accent, 26),
        tintBox(9, 78, 152, 126, 'white', 20),
        drawBox(1, 204, 180, 88, accent, 18),
        tintBox(4, 272, 174, 18, 'ink', 9),
        drawBox(166, 158, 60, 160, accent, 26),
      ]),
      { x: 200 },
    ),
  ],
} satisfies PlaceCatalog;
