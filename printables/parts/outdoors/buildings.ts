import {
  createArc,
  createArch,
  createBox,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createStar,
  createSymmetricBlob,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  drawTrimmedLine,
  joinCurves,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import type { PartContext } from '../context';
import { drawClockFace } from '../indoors/wallDecor';

// Wide buildings are about 74 tall and span x ±39. Narrow ones are about 100 tall and span x ±27.

/** Centered on `x`, `y`. */
export function drawPanedWindow(x: number, y: number, width: number, height: number): Part {
  return [
    drawDetail(createBox(x - width / 2, y - height / 2, width, height, 1.5), 'yellow'),
    drawLine([
      [x, y - height / 2],
      [x, y + height / 2],
    ]),
    drawLine([
      [x - width / 2, y],
      [x + width / 2, y],
    ]),
  ];
}

export function drawDoor(x: number, width: number, height: number): Part {
  return [
    drawDetail(createArch(x, 0, width, height), 'red'),
    drawInk(createOval(x + width * 0.25, -height * 0.42, width * 0.07)),
  ];
}

export function drawCottage({ detailLevel }: PartContext): Part {
  const roof = joinCurves(
    createArc('-38,-30 -38,-38 -20,-54 0,-72! 20,-54 38,-38 38,-30'),
    createScallops('38,-30 16,-48 0,-56 -16,-48 -38,-30', 7, 0.3),
  );
  return [
    drawShape(createBox(14, -68, 12, 26), 'red'),
    drawShape(createBox(11, -74, 18, 8, 4), 'snow'),
    drawShape(createPolygon('-30,0 -30,-36 0,-62 30,-36 30,0', 1), 'butter'),
    drawShape(roof, 'snow'),
    drawDoor(-14, 17, 26),
    drawPanedWindow(13, -17, 20, 19),
    detailLevel > 0 && drawDetail(createOval(0, -39, 5.5), 'yellow'),
  ];
}

export function drawCabin({ detailLevel }: PartContext): Part {
  const roof = joinCurves(
    createArc('-38,-38! -32,-55 -25,-62! 25,-62! 32,-55 38,-38!'),
    createScallops('38,-38 -38,-38', 5, 0.28),
  );
  return [
    drawShape(createBox(-20, -73, 13, 14, 1), 'gray'),
    drawShape(createBox(-32, -40, 64, 40), 'wood'),
    drawShape(roof, 'snow'),
    detailLevel > 0 && mirrorPart(drawDetail(createArch(12, -43, 12, 13), 'yellow')),
    drawDoor(14, 18, 29),
    drawPanedWindow(-13, -17, 20, 17),
  ];
}

export function drawShop({ detailLevel }: PartContext): Part {
  const awning = joinCurves(
    createPolyline('-37,-35 -32,-48 32,-48 37,-35'),
    createScallops('37,-35 -37,-35', 5, 0.36),
  );
  return [
    drawShape(createSymmetricBlob('0,-75 12,-72 19,-64! 31,-64! 31,0! 0,0!'), 'mint'),
    drawDetail(createStar(0, -60, 8), 'gold'),
    drawDoor(17, 16, 26),
    detailLevel > 0
      ? drawPanedWindow(-11, -16, 28, 18)
      : drawDetail(createBox(-25, -25, 28, 18), 'yellow'),
    drawShape(awning, 'red'),
    mirrorPart([drawLine('6.4,-48 7.4,-35'), drawLine('19.2,-48 22.2,-35')]),
  ];
}

export function drawTownhouse({ detailLevel }: PartContext): Part {
  const roof = joinCurves(
    createArc('-27,-62 -27,-70 -14,-85 0,-100! 14,-85 27,-70 27,-62'),
    createScallops('27,-62 13,-74 0,-82 -13,-74 -27,-62', 5, 0.3),
  );
  return [
    drawShape(createPolygon('-22,0 -22,-68 0,-92 22,-68 22,0', 1), 'pink'),
    drawShape(roof, 'snow'),
    detailLevel > 0 && drawDetail(createOval(0, -67, 5), 'yellow'),
    mirrorPart([
      drawDetail(createArch(10, -35, 12, 20), 'yellow'),
      detailLevel > 1 && drawLine('4,-44 16,-44'),
    ]),
    detailLevel > 1 &&
      [-10, -31].map((y) =>
        drawLine([
          [-22, y],
          [22, y],
        ]),
      ),
    drawDoor(0, 18, 27),
  ];
}

export function drawClockTower({ detailLevel }: PartContext): Part {
  return [
    drawShape(createBox(-19, -74, 38, 74, 1), 'sand'),
    drawShape(
      joinCurves(
        createArc('-26,-72! -10,-86 0,-104! 10,-86 26,-72!'),
        createScallops('26,-72 -26,-72', 4, 0.28),
      ),
      'snow',
    ),
    transformPart(drawClockFace(), { y: -51, scale: 0.84 }),
    detailLevel > 1 &&
      [-11, -22, -33].map((y) =>
        drawLine([
          [-19, y],
          [19, y],
        ]),
      ),
    drawDoor(0, 19, 28),
  ];
}

/** 48 tall. */
export function drawIgloo({ detailLevel }: PartContext): Part {
  const dome = createSymmetricBlob('0,-48 26,-36 38,0! 0,0!');
  return [
    drawShape(dome, 'snow'),
    drawTrimmedLine(dome, '-42,-18 0,-15 42,-18'),
    drawTrimmedLine(dome, '-40,-35 0,-32 40,-35'),
    detailLevel > 0 && [
      drawLine('0,-48 0,-32'),
      mirrorPart([drawLine('13,-32.3 18,-15.6'), drawLine('26,-16.2 28,0')]),
    ],
    drawShape(createArch(0, 0, 32, 27), 'snow'),
    drawDetail(createArch(0, 0, 19, 20), 'navy'),
  ];
}
