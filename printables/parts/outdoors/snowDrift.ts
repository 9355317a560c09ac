import {
  createArc,
  createPolyline,
  drawGlint,
  drawLine,
  joinCurves,
  type Part,
} from '@/printables/kit';

/** Covers the base of a part that stands in snow, so that the part does not appear to float. */
export function drawSnowDrift(halfWidth: number): Part {
  const crest = createArc([
    [-halfWidth - 7, 1],
    [-halfWidth, -2],
    [0, -2.6],
    [halfWidth, -2],
    [halfWidth + 7, 1],
  ]);
  return [
    drawGlint(
      joinCurves(
        crest,
        createPolyline([
          [halfWidth, 2.5],
          [-halfWidth, 2.5],
        ]),
      ),
    ),
    drawLine(crest),
  ];
}
