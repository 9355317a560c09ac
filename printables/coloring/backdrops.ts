import {
  createArc,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createTube,
  type Curve,
  drawDetail,
  drawLine,
  drawShape,
  drawStripes,
  drawTrimmedLine,
  joinCurves,
  mapRange,
  PAGE_CANVAS,
  type Part,
  transformCurve,
  transformPart,
} from '@/printables/kit';
import type { PartContext } from '@/printables/parts/context';

import { drawSnowfall } from './snowfall';

// A backdrop is drawn in page millimeters. It overshoots the page, and the frame crops it.

type Backdrop = {
  draw: (horizonY: number, context: PartContext) => Part;
  /** Outdoors only: how far above the horizon the open sky begins. */
  skylineHeight?: number;
};

const CENTER_X = PAGE_CANVAS.width / 2;
const LEFT = -5;
const RIGHT = PAGE_CANVAS.width + 5;
const BOTTOM = PAGE_CANVAS.height + 5;
const TABLE_EDGE_Y = 245;
const TILES_PER_ROW = 8;
const TILE_WIDTH = PAGE_CANVAS.width / TILES_PER_ROW;
const TILE_HEIGHT = 14;

function drawHorizontalLine(y: number): Part {
  return drawLine([
    [LEFT, y],
    [RIGHT, y],
  ]);
}

/** Fills the page below `ridge`, which runs left to right with its y relative to `y`. */
function drawGround(ridge: Curve, y: number): Part {
  return drawShape(
    joinCurves(
      transformCurve(ridge, { y }),
      createPolyline([
        [RIGHT, BOTTOM],
        [LEFT, BOTTOM],
      ]),
    ),
  );
}

function drawFloor(horizonY: number): Part {
  return drawGround(
    createPolyline([
      [LEFT, 0],
      [RIGHT, 0],
    ]),
    horizonY,
  );
}

function drawRoom(horizonY: number, { detailLevel }: PartContext): Part {
  const drawPlankEdge = (index: number) =>
    drawLine([
      [CENTER_X + index * 34, horizonY],
      [CENTER_X + index * 54, BOTTOM],
    ]);
  return [
    detailLevel > 0 && drawHorizontalLine(horizonY - 9),
    drawFloor(horizonY),
    detailLevel > 1 && [-1.5, -0.5, 0.5, 1.5].map(drawPlankEdge),
  ];
}

function drawWallTiles(horizonY: number, rowCount: number): Part {
  return mapRange(rowCount, (row) => {
    const top = horizonY - (row + 1) * TILE_HEIGHT;
    const drawJoint = (column: number) => {
      const x = (column + (row % 2) / 2) * TILE_WIDTH;
      return drawLine([
        [x, top],
        [x, top + TILE_HEIGHT],
      ]);
    };
    return [drawHorizontalLine(top), mapRange(TILES_PER_ROW, drawJoint)];
  });
}

function drawTable(horizonY: number, { detailLevel }: PartContext): Part {
  return [
    detailLevel > 1 && drawWallTiles(horizonY, 3),
    drawFloor(horizonY),
    drawFloor(TABLE_EDGE_Y),
    drawLine(
      createScallops(
        [
          [PAGE_CANVAS.width, TABLE_EDGE_Y],
          [0, TABLE_EDGE_Y],
        ],
        9,
        0.5,
      ),
    ),
  ];
}

function drawFarHill(horizonY: number): Part {
  return drawGround(createArc('-5,4 45,-5 110,2 160,-4 195,-1'), horizonY);
}

function drawHills(horizonY: number): Part {
  const depth = PAGE_CANVAS.height - horizonY;
  return [
    drawFarHill(horizonY),
    depth > 100 && drawGround(createArc('-5,-3 50,-6 125,6 195,-4'), horizonY + depth / 2),
  ];
}

function drawMountain(x: number, y: number, scale: number): Part {
  const peak = createPolygon('-62,10 0,-62 62,10', 9);
  const snowLine = createScallops('30,-35 -30,-35', 4, 0.35);
  return transformPart([drawShape(peak), drawTrimmedLine(peak, snowLine)], { x, y, scale });
}

function drawMountains(horizonY: number, { detailLevel }: PartContext): Part {
  // A simple page's subject is tall enough to cut a middle peak into slivers.
  const peaks =
    detailLevel === 0
      ? [drawMountain(20, horizonY, 0.72), drawMountain(170, horizonY, 0.72)]
      : [
          drawMountain(96, horizonY, 0.78),
          drawMountain(30, horizonY, 0.95),
          drawMountain(160, horizonY, 0.9),
        ];
  return [peaks, drawHills(horizonY)];
}

function drawPond(horizonY: number): Part {
  return [
    drawFarHill(horizonY),
    drawShape(createScallops(createOval(76, 227, 68, 24), 15, 0.22)),
    drawDetail(createOval(76, 227, 62, 18.5)),
    ['112,226 118,220', '117,230 126,221'].map((knots) => drawLine(knots)),
  ];
}

function drawFrostedHills(horizonY: number, { detailLevel }: PartContext): Part {
  const frostingEdge = createScallops('195,10 160,7 110,13 45,6 -5,15', 9, 0.4);
  const candyRoad = createTube('-15,236 45,232 125,240 205,234', 24);
  return [
    drawFarHill(horizonY),
    drawLine(transformCurve(frostingEdge, { y: horizonY })),
    detailLevel > 1 && [drawDetail(candyRoad), drawStripes(candyRoad, 19)],
  ];
}

const BACKDROPS = {
  room: { draw: drawRoom },
  table: { draw: drawTable },
  hills: { draw: drawHills, skylineHeight: 10 },
  mountains: { draw: drawMountains, skylineHeight: 60 },
  pond: { draw: drawPond, skylineHeight: 10 },
  frostedHills: { draw: drawFrostedHills, skylineHeight: 10 },
} satisfies Record<string, Backdrop>;

export type BackdropName = keyof typeof BACKDROPS;

export function drawBackdrop(
  name: BackdropName,
  horizonY: number,
  parts: readonly Part[],
  context: PartContext,
): Part {
  const { draw, skylineHeight }: Backdrop = BACKDROPS[name];
  const isSnowing = skylineHeight !== undefined && context.detailLevel > 0;
  return [isSnowing && drawSnowfall(horizonY - skylineHeight, parts), draw(horizonY, context)];
}
