import {
  type ColorRole,
  createBox,
  createOval,
  createPolyline,
  createScallops,
  createStar,
  createSymmetricBlob,
  drawDetail,
  drawLine,
  drawShape,
  joinCurves,
  mapRange,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBow } from '../clothing';
import type { PartContext } from '../context';

const RIBBON_WIDTH = 9;
const LID_OVERLAP = 7;

function drawPaperPattern({ random }: PartContext, width: number, height: number): Part {
  const rowCount = Math.max(1, Math.floor(height / 11));
  const rowHeight = height / rowCount;
  if (random.pickItem(['dots', 'stripes']) === 'dots') {
    const x = (width + RIBBON_WIDTH) / 4;
    return mirrorPart(
      mapRange(rowCount, (row) =>
        drawDetail(createOval(x, -(row + 0.5) * rowHeight, 3.7), 'cream'),
      ),
    );
  }
  return mapRange(rowCount, (row) => {
    const y = (-(row + 1) * height) / (rowCount + 1);
    return drawLine([
      [-width / 2, y],
      [width / 2, y],
    ]);
  });
}

function drawLiddedBox(context: PartContext, width: number, height: number): Part {
  const color = context.random.pickItem<ColorRole>(['blue', 'purple', 'teal']);
  return [
    drawShape(createBox(-width / 2, -height, width, height), color),
    context.detailLevel > 1 && drawPaperPattern(context, width, height - LID_OVERLAP),
    drawDetail(createBox(-RIBBON_WIDTH / 2, -height, RIBBON_WIDTH, height, 0), 'gold'),
    drawShape(createBox(-width / 2 - 3, -height - 3, width + 6, LID_OVERLAP + 3), color),
    drawDetail(createBox(-5.5, -height - 3, 11, LID_OVERLAP + 3, 0), 'gold'),
  ];
}

/** The bow adds 16 to `height`. */
export function drawWrappedBox(context: PartContext, width: number, height: number): Part {
  return [
    transformPart(drawBow('gold'), { y: -height - 4 }),
    drawLiddedBox(context, width, height),
  ];
}

export function drawGift(context: PartContext): Part {
  const [width, height] = context.random.pickItem([
    [40, 30],
    [34, 36],
  ] as const);
  return drawWrappedBox(context, width, height);
}

/** 130 tall, spanning x ±33. */
export function drawGiftTower(context: PartContext): Part {
  return [
    transformPart(drawWrappedBox(context, 36, 30), { x: -2, y: -83 }),
    transformPart(drawLiddedBox(context, 48, 35), { x: 2, y: -45 }),
    drawLiddedBox(context, 60, 42),
  ];
}

export function drawToySack({ detailLevel }: PartContext): Part {
  return [
    drawShape(
      joinCurves(
        createScallops('-14,-52 0,-54 14,-52', 3, 0.35),
        createPolyline('14,-52 6,-40 -6,-40'),
      ),
      'tan',
    ),
    drawShape(createSymmetricBlob('0,-42! 7,-42! 19,-29 23,-12 16,-1 0,0'), 'tan'),
    drawDetail(createStar(0, -19, detailLevel === 0 ? 11 : 10), 'gold'),
    drawShape(createBox(-11, -45, 22, 6.5, 3), 'red'),
  ];
}
