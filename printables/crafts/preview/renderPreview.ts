import {
  createBox,
  createOval,
  createStar,
  createSvg,
  drawTint,
  fitPart,
  flattenPart,
  paintPart,
  parseKnots,
  type Part,
  type Pen,
} from '@/printables/kit';

const CANVAS = { width: 240, height: 180 };
const CRAFT_BOUNDS = { x: 18, y: 11, width: 204, height: 158 };
const PEN: Pen = { mode: 'color', silhouetteWidth: 1.5, outlineWidth: 0.65, detailWidth: 0.45 };
const SPARKLE_POSITIONS = parseKnots('16,20 34,44 12,84 222,18 206,40 228,72');

function drawBackdrop(): Part {
  return [
    drawTint(createBox(0, 0, CANVAS.width, CANVAS.height, 0), 'cream'),
    drawTint(createOval(120, 88, 82), 'butter'),
    drawTint(createBox(0, 122, CANVAS.width, CANVAS.height - 122, 0), 'sand'),
    SPARKLE_POSITIONS.map(([x, y], index) =>
      drawTint(createStar(x, y, 6 - (index % 3) * 1.3, 4), 'gold'),
    ),
  ];
}

/** Omits fold lines, which are creases by now, and labels, which cannot follow a tilted panel. */
export function renderPreview(craft: Part): string {
  const marks = flattenPart(craft).filter(({ kind }) => kind !== 'label' && kind !== 'dashedLine');
  return createSvg(CANVAS, [
    paintPart(drawBackdrop(), PEN),
    paintPart(fitPart(marks, CRAFT_BOUNDS), PEN),
  ]);
}
