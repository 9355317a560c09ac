import {
  createPolyline,
  type Curve,
  joinCurves,
  type Part,
  type Point,
  transformCurve,
  transformPart,
} from '@/printables/kit';

import { drawFold, drawRule } from '../drawing/layout';
import { drawLettering } from '../drawing/lettering';

const TAB_DEPTH = 8;
const TAB_TAPER = 5;

/** A tab on the left of travel from `start` to `end`, which is outside a clockwise outline. */
function createTab(start: Point, end: Point, isFlat: boolean): { edge: Curve; marks: Part } {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const length = Math.hypot(deltaX, deltaY);
  const taper = Math.min(TAB_TAPER, length / 6);
  const transform = {
    x: start[0],
    y: start[1],
    rotation: (Math.atan2(deltaY, deltaX) * 180) / Math.PI,
  };
  const edge = createPolyline([
    [0, 0],
    [taper, -TAB_DEPTH],
    [length - taper, -TAB_DEPTH],
    [length, 0],
  ]);
  const marks = [
    isFlat ? drawRule(0, 0, length) : drawFold([0, 0], [length, 0]),
    drawLettering('Glue', {
      x: length / 2,
      y: -TAB_DEPTH / 2 + 0.2,
      size: 2.8,
      maxWidth: length * 0.6,
    }),
  ];
  return { edge: transformCurve(edge, transform), marks: transformPart(marks, transform) };
}

/** Reroutes `outline` around a tab on each of `tabEdges`, so a tab is as long as its edge. */
export function attachTabs(
  outline: Curve,
  tabEdges: readonly number[],
  hasFlatTabs: boolean,
): { outline: Curve; marks: Part } {
  const edges = outline.segments.map((segment, index) =>
    tabEdges.includes(index)
      ? createTab(segment[0], segment[3], hasFlatTabs)
      : { edge: { segments: [segment] }, marks: undefined },
  );
  return {
    outline: joinCurves(...edges.map(({ edge }) => edge)),
    marks: edges.map(({ marks }) => marks),
  };
}
