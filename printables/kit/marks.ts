import type { Curve, Knots, Point } from './geometry';
import type { ColorRole } from './palette';
import { resolveCurve } from './splines';

export type CurveMark = {
  readonly kind: 'shape' | 'detail' | 'accent' | 'tint' | 'ink' | 'glint' | 'line' | 'dashedLine';
  readonly curve: Curve;
  readonly color: ColorRole;
};

type LabelStyle = {
  readonly fontSize: number;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly isBold: boolean;
  readonly color: ColorRole;
};

export type LabelMark = LabelStyle & {
  readonly kind: 'label';
  readonly text: string;
  readonly position: Point;
};

export type Mark = CurveMark | LabelMark;

/** Marks from back to front, nested freely. `false` and `undefined` entries are skipped. */
export type Part = Mark | false | undefined | readonly Part[];

/** An opaque outlined shape that contributes to the part's bold silhouette. */
export function drawShape(curve: Curve, color: ColorRole = 'white'): Mark {
  return { kind: 'shape', curve, color };
}

/** An opaque shape with a finer outline: decoration on top of a shape. */
export function drawDetail(curve: Curve, color: ColorRole = 'white'): Mark {
  return { kind: 'detail', curve, color };
}

/** A shape that is outlined in line art and has no outline in color, such as a cheek. */
export function drawAccent(curve: Curve, color: ColorRole): Mark {
  return { kind: 'accent', curve, color };
}

/** A fill without an outline, such as a wall or a shadow. Line art omits it. */
export function drawTint(curve: Curve, color: ColorRole): Mark {
  return { kind: 'tint', curve, color };
}

/** A solid dark fill, such as a pupil. */
export function drawInk(curve: Curve): Mark {
  return { kind: 'ink', curve, color: 'ink' };
}

/** A white highlight on ink. */
export function drawGlint(curve: Curve): Mark {
  return { kind: 'glint', curve, color: 'white' };
}

export function drawLine(path: Knots | Curve, color: ColorRole = 'ink'): Mark {
  return { kind: 'line', curve: resolveCurve(path), color };
}

export function drawDashedLine(path: Knots | Curve, color: ColorRole = 'ink'): Mark {
  return { kind: 'dashedLine', curve: resolveCurve(path), color };
}

/**
 * Fixed text whose baseline is at `y`. A transform moves and scales it, but it stays upright.
 * Markup characters are rejected because react-native-svg does not decode entities.
 */
export function drawLabel(
  text: string,
  x: number,
  y: number,
  style: Partial<LabelStyle> = {},
): Mark {
  if (/[<>&]/.test(text)) throw new RangeError(`drawLabel: text "${text}" contains <, > or &`);
  const { fontSize = 4, anchor = 'middle', isBold = false, color = 'ink' } = style;
  return { kind: 'label', text, position: [x, y], fontSize, anchor, isBold, color };
}

function collectMarks(part: Part, marks: Mark[]): void {
  if (!part) return;
  if ('kind' in part) marks.push(part);
  else for (const child of part) collectMarks(child, marks);
}

export function flattenPart(part: Part): Mark[] {
  const marks: Mark[] = [];
  collectMarks(part, marks);
  return marks;
}

export function listCurveMarks(part: Part): CurveMark[] {
  return flattenPart(part).filter((mark) => mark.kind !== 'label');
}

export function isLine(mark: CurveMark): boolean {
  return mark.kind === 'line' || mark.kind === 'dashedLine';
}
