import {
  type Curve,
  getDirection,
  getItem,
  getLeftNormal,
  joinCurves,
  type Knots,
  mapRange,
  type Point,
  translatePoint,
} from './geometry';
import { drawDetail, drawLine, type Part } from './marks';
import { createRoundCorner } from './outlines';
import type { ColorRole } from './palette';
import { sampleCurve } from './sampling';
import { createArc } from './splines';
import type { Transform } from './transform';

const SPINE_INTERVAL_COUNT = 60;

type CrossSection = { center: Point; left: Point; right: Point; direction: Point; radius: number };

/** A closed outline around a spine. */
export type Tube = Curve & {
  /** Moves a part that is drawn pointing up from the origin onto the end of the spine. */
  readonly tip: Required<Pick<Transform, 'x' | 'y' | 'rotation'>>;
  /** `ratio` runs from 0 at the start of the spine to 1 at its end. */
  getCrossSection(ratio: number): CrossSection;
};

function createCap(from: Point, to: Point, section: CrossSection, sign: 1 | -1): Curve {
  const extendPoint = (point: Point) =>
    translatePoint(point, section.direction, sign * section.radius);
  const apex = extendPoint(section.center);
  return {
    segments: [
      createRoundCorner(from, extendPoint(from), apex),
      createRoundCorner(apex, extendPoint(to), to),
    ],
  };
}

/** A tapered tube with round ends, for limbs, scarves and handles. */
export function createTube(spine: Knots, startWidth: number, endWidth = startWidth): Tube {
  const spineCurve = createArc(spine);
  const points = sampleCurve(spineCurve, SPINE_INTERVAL_COUNT);

  function getCrossSection(ratio: number): CrossSection {
    const index = Math.round(Math.min(1, Math.max(0, ratio)) * SPINE_INTERVAL_COUNT);
    const center = getItem(points, index);
    const direction = getDirection(points[index - 2] ?? center, points[index + 2] ?? center);
    const normal = getLeftNormal(direction);
    const radius = (startWidth + (endWidth - startWidth) * ratio) / 2;
    const left = translatePoint(center, normal, radius);
    const right = translatePoint(center, normal, -radius);
    return { center, left, right, direction, radius };
  }

  const spineSegmentCount = spineCurve.segments.length;
  const intervalCount = spineSegmentCount === 1 ? 1 : Math.min(30, spineSegmentCount * 3);
  const sections = mapRange(intervalCount + 1, (index) => getCrossSection(index / intervalCount));
  const first = getItem(sections, 0);
  const last = getItem(sections, -1);
  const { segments } = joinCurves(
    createArc(sections.map((section) => section.left)),
    createCap(last.left, last.right, last, 1),
    createArc(sections.map((section) => section.right).reverse()),
    createCap(first.right, first.left, first, -1),
  );
  const rotation = (Math.atan2(last.direction[1], last.direction[0]) * 180) / Math.PI + 90;
  return { segments, tip: { x: last.center[0], y: last.center[1], rotation }, getCrossSection };
}

/**
 * Divides `tube` with `lineCount` cross lines. With `color`, every second band is filled.
 * `slant` shifts the two ends of each line, as a fraction of the spine's length.
 */
export function drawStripes(tube: Tube, lineCount: number, color?: ColorRole, slant = 0): Part {
  const getRatio = (index: number) => (index + 1) / (lineCount + 1);
  const getLeft = (index: number) => tube.getCrossSection(getRatio(index) - slant).left;
  const getRight = (index: number) => tube.getCrossSection(getRatio(index) + slant).right;
  const getMiddle = (index: number) => {
    const { center, direction, radius } = tube.getCrossSection(getRatio(index));
    return translatePoint(center, direction, radius * 0.22);
  };
  const getCrossLine = (index: number) => [getLeft(index), getMiddle(index), getRight(index)];
  if (!color) return mapRange(lineCount, (index) => drawLine(getCrossLine(index)));

  return mapRange(Math.floor(lineCount / 2), (bandIndex) => {
    const index = bandIndex * 2;
    const band = joinCurves(
      createArc(getCrossLine(index)),
      createArc([getRight(index), getRight(index + 0.5), getRight(index + 1)]),
      createArc(getCrossLine(index + 1).reverse()),
      createArc([getLeft(index + 1), getLeft(index + 0.5), getLeft(index)]),
    );
    return drawDetail(band, color);
  });
}
