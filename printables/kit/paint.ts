import { formatBatchedPaths, type MarkPath } from './batching';
import {
  type CurveMark,
  flattenPart,
  isLine,
  type LabelMark,
  listCurveMarks,
  type Part,
} from './marks';
import { PALETTE } from './palette';
import { formatPathData } from './pathData';

/** Stroke widths are in viewBox units. */
export type Pen = {
  readonly mode: 'line' | 'color';
  /** Around the union of a part's shapes. It shows only where it exceeds `outlineWidth`. */
  readonly silhouetteWidth: number;
  readonly outlineWidth: number;
  /** For details and lines. */
  readonly detailWidth: number;
  /** A white border under the whole part, which keeps dark lines visible on a dark surface. */
  readonly haloWidth?: number;
};

const BLACK = '#000';
const WHITE = '#fff';
const LABEL_FONT = 'Helvetica, Arial, sans-serif';

function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

/** Returns the attributes in which `mark` differs from the group that `paintPart` opens. */
function formatAttributes(mark: CurveMark, pen: Pen): string {
  const isColor = pen.mode === 'color';
  const fill = isColor ? ` fill="${PALETTE[mark.color]}"` : '';
  const stroke = isColor && mark.color !== 'ink' ? ` stroke="${PALETTE[mark.color]}"` : '';
  switch (mark.kind) {
    case 'shape':
      return `${fill} stroke-width="${formatNumber(pen.outlineWidth)}"`;
    case 'detail':
      return fill;
    case 'accent':
      return isColor ? `${fill} stroke="none"` : '';
    case 'tint':
    case 'glint':
      return `${fill} stroke="none"`;
    case 'ink':
      return ` fill="${isColor ? PALETTE.ink : BLACK}" stroke="none"`;
    case 'line':
      return ` fill="none"${stroke}`;
    case 'dashedLine': {
      const dashLength = formatNumber(Math.max(2, pen.detailWidth * 3));
      return ` fill="none"${stroke} stroke-dasharray="${dashLength} ${dashLength}"`;
    }
  }
}

function formatLabel(label: LabelMark, pen: Pen): string {
  const [x, y] = label.position.map(formatNumber);
  const fill = pen.mode === 'color' ? PALETTE[label.color] : BLACK;
  return (
    `<text x="${x}" y="${y}" font-size="${formatNumber(label.fontSize)}" ` +
    `font-family="${LABEL_FONT}" font-weight="${label.isBold ? 700 : 400}" ` +
    `text-anchor="${label.anchor}" fill="${fill}" stroke="none">${label.text}</text>`
  );
}

function formatUnderstroke(paths: MarkPath[], color: string, width: number): string {
  if (paths.length === 0 || width === 0) return '';
  const data = paths.map((path) => path.data).join('');
  return `<path fill="none" stroke="${color}" stroke-width="${formatNumber(width)}" d="${data}"/>`;
}

/**
 * Paints `part` as one `<g>` with one silhouette: a wide stroke under all of its shapes, of which
 * only the outer half stays visible. Labels go on top. `name` becomes the group's `data-part`.
 */
export function paintPart(part: Part, pen: Pen, name?: string): string {
  const labels = flattenPart(part).filter((mark) => mark.kind === 'label');
  const paths = listCurveMarks(part)
    .filter((mark) => mark.kind !== 'tint' || pen.mode === 'color')
    .map((mark) => ({
      mark,
      attributes: formatAttributes(mark, pen),
      data: formatPathData(mark.curve, !isLine(mark)),
    }));
  const shapes = paths.filter(({ mark }) => mark.kind === 'shape');
  const shapesAndLines = paths.filter(({ mark }) => mark.kind === 'shape' || isLine(mark));

  const inkColor = pen.mode === 'color' ? PALETTE.ink : BLACK;
  const silhouetteWidth = pen.silhouetteWidth > pen.outlineWidth ? pen.silhouetteWidth : 0;
  return (
    `<g${name ? ` data-part="${name}"` : ''} fill="${WHITE}" stroke="${inkColor}" ` +
    `stroke-width="${formatNumber(pen.detailWidth)}" stroke-linecap="round" stroke-linejoin="round">` +
    formatUnderstroke(shapesAndLines, WHITE, pen.haloWidth ?? 0) +
    formatUnderstroke(shapes, inkColor, silhouetteWidth) +
    formatBatchedPaths(paths, Math.max(pen.outlineWidth, pen.detailWidth)) +
    labels.map((label) => formatLabel(label, pen)).join('') +
    '</g>'
  );
}
