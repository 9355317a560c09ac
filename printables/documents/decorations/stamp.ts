import {
  createBox,
  createOval,
  createPolygon,
  createScallops,
  createStar,
  drawDetail,
  drawLabel,
  drawLine,
  drawTint,
  fitPart,
  mapRange,
  type Part,
  transformPart,
} from '@/printables/kit';

function drawPostmark(): Part {
  const style = { fontSize: 11, isBold: true, color: 'slate' } as const;
  const wave = drawLine('-118,0 -106,-4 -94,0 -82,4 -70,0 -58,-4 -46,0', 'gray');
  return [
    drawLine(createOval(0, 0, 40), 'slate'),
    drawLine(createOval(0, 0, 35), 'gray'),
    drawLabel('NORTH', 0, -10, style),
    drawTint(createStar(0, 0, 6), 'slate'),
    drawLabel('POLE', 0, 19, style),
    mapRange(4, (index) => transformPart(wave, { y: -18 + index * 12 })),
  ];
}

/** The stamp spans 0,0 to 100,120. Its postmark reaches x -148. */
export function drawPostageStamp(picture: Part): Part {
  // Scallops along a counterclockwise outline point inward, like perforations.
  const perforatedEdge = createScallops(createPolygon('0,0 0,120 100,120 100,0'), 44, 0.45);
  return [
    drawDetail(perforatedEdge),
    drawTint(createBox(10, 10, 80, 100, 3), 'ice'),
    fitPart(picture, { x: 16, y: 17, width: 68, height: 72 }),
    drawLabel('ELF MAIL', 50, 103, { fontSize: 10, isBold: true, color: 'navy' }),
    transformPart(drawPostmark(), { x: -30, y: 74 }),
  ];
}
