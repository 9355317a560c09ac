import {
  type ColorRole,
  createBox,
  createOval,
  createPolygon,
  drawDetail,
  drawShape,
  PAGE_CANVAS,
  type Part,
  type Transform,
  transformPart,
} from '@/printables/kit';

import { drawPanel } from './projection';

export function drawCrayon(color: ColorRole, transform: Transform): Part {
  const crayon = [
    drawShape(createPolygon('-6,35 -6,-22 0,-37 6,-22 6,35', 2), color),
    drawDetail(createBox(-6, -14, 12, 40, 0), 'cream'),
    drawDetail(createOval(0, 6, 3, 11), color),
  ];
  return transformPart(crayon, transform);
}

/** A whole uncut page, lying beside two crayons. */
export function drawFinishedSheet(art: Part): Part {
  const outline = createBox(-6, -6, PAGE_CANVAS.width + 12, PAGE_CANVAS.height + 2);
  return [
    drawPanel({ outline, color: 'white', art }, { rotation: -3 }),
    drawCrayon('red', { x: -36, y: 205, rotation: -18, scale: 1.3 }),
    drawCrayon('blue', { x: 240, y: 200, rotation: 22, scale: 1.3 }),
  ];
}
