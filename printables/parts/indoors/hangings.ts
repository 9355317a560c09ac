import {
  type ColorRole,
  createArc,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createPolyline,
  createStar,
  createSymmetricBlob,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  drawTrimmedLine,
  getItem,
  interpolatePoints,
  type Part,
  sampleCurve,
  transformPart,
} from '@/printables/kit';

import { drawBow } from '../clothing';
import type { PartContext } from '../context';

// An ornament is centered on its origin, within ±18, on a cord that runs off the top of the page.
// A garland hangs from the top of the page and spans its width.

const GARLAND_CORD = '-88,3 0,13 88,3';
const GARLAND_COLORS: readonly ColorRole[] = ['red', 'gold', 'green', 'blue'];

function drawCord(): Part {
  return drawLine('0,-160 0,-10');
}

export function drawBauble({ random }: PartContext): Part {
  const ball = createOval(0, 0, 16);
  const decorations = [
    drawDetail(createStar(0, 0.5, 9.5), 'gold'),
    [drawTrimmedLine(ball, '-18,-7 0,-3 18,-7'), drawTrimmedLine(ball, '-18,3 0,7 18,3')],
    drawTrimmedLine(ball, createPolyline('-18,-4 -11,4 -4,-4 4,4 11,-4 18,4')),
  ];
  return [
    drawCord(),
    drawShape(createBox(-5, -22.5, 10, 9), 'gold'),
    drawShape(ball, 'red'),
    random.pickItem(decorations),
  ];
}

export function drawHangingStar({ detailLevel }: PartContext): Part {
  return [
    drawCord(),
    drawShape(createStar(0, 0, 18), 'gold'),
    detailLevel > 0 && drawDetail(createStar(0, 0, 8.5), 'butter'),
  ];
}

export function drawBell(): Part {
  return [
    drawCord(),
    drawShape(createOval(0, 15, 5.5), 'brown'),
    drawShape(createSymmetricBlob('0,-17 9,-12 12,0 16,9! 0,9!'), 'gold'),
    drawShape(createBox(-18, 7, 36, 7, 3.5), 'gold'),
    transformPart(drawBow(), { y: -13, scale: 0.85 }),
  ];
}

/** Calls `drawItem` for each span of the cord, and hangs the result from the span's middle. */
function drawGarland(itemCount: number, drawItem: (color: ColorRole, width: number) => Part): Part {
  const points = sampleCurve(createArc(GARLAND_CORD), itemCount);
  const items = points.slice(1).map((end, index) => {
    const start = getItem(points, index);
    const [x, y] = interpolatePoints(start, end, 0.5);
    const rotation = (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
    const color = getItem(GARLAND_COLORS, index % GARLAND_COLORS.length);
    return transformPart(drawItem(color, end[0] - start[0]), { x, y, rotation });
  });
  return [drawLine(createPolyline([[-98, 0], ...points, [98, 0]])), items];
}

export function drawBunting({ detailLevel }: PartContext): Part {
  return drawGarland(6 + detailLevel, (color, width) => [
    drawShape(
      createPolygon([
        [-width / 2, 0],
        [width / 2, 0],
        [0, 21],
      ]),
      color,
    ),
    detailLevel > 1 && drawDetail(createOval(0, 7, 3.4), 'cream'),
  ]);
}

export function drawStringLights({ detailLevel }: PartContext): Part {
  return drawGarland(6 + detailLevel * 2, (color) => [
    drawShape(createSymmetricBlob('0,3 5,5.5 6.5,12 0,22!'), color),
    detailLevel === 0
      ? drawInk(createBox(-3, -1, 6, 5, 1))
      : drawShape(createBox(-3.6, -1, 7.2, 6, 1), 'pine'),
  ]);
}

export function drawHeartGarland({ detailLevel }: PartContext): Part {
  return drawGarland(6 + detailLevel, (color) => [
    drawShape(createHeart(0, 6, 10), color),
    detailLevel > 1 && drawDetail(createHeart(0, 6.6, 4.4), 'cream'),
  ]);
}
