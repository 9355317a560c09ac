import { type CurveMark, flattenPart, type LabelMark, type Part } from './marks';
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

function isLine(mark: CurveMark): boolean {
  return mark.kind === 'line' || mark.kind === 'dashedLine';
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

function formatUnderstroke(data: string, color: string, width: number): string {
  if (data === '' || width === 0) return '';
  return `<path fill="none" stroke="${color}" stroke-width="${formatNumber(width)}" d="${data}"/>`;
}

/**
 * Paints `part` as one `<g>` with one silhouette: a wide stroke under all of its shapes, of which
 * only the outer half stays visible. `name` becomes the group's `data-part`.
 */
export function paintPart(part: Part, pen: Pen, name?: string): string {
  let silhouetteData = '';
  let haloData = '';
  let elements = '';
  for (const mark of flattenPart(part)) {
    if (mark.kind === 'label') {
      elements += formatLabel(mark, pen);
    } else if (mark.kind !== 'tint' || pen.mode === 'color') {
      const data = formatPathData(mark.curve, !isLine(mark));
      if (mark.kind === 'shape') silhouetteData += data;
      if (mark.kind === 'shape' || isLine(mark)) haloData += data;
      elements += `<path${formatAttributes(mark, pen)} d="${data}"/>`;
    }
  }

  const inkColor = pen.mode === 'color' ? PALETTE.ink : BLACK;
  const silhouetteWidth = pen.silhouetteWidth > pen.outlineWidth ? pen.silhouetteWidth : 0;
  return (
    `<g${name ? ` data-part="${name}"` : ''} fill="${WHITE}" stroke="${inkColor}" ` +
    `stroke-width="${formatNumber(pen.detailWidth)}" stroke-linecap="round" stroke-linejoin="round">` +
    formatUnderstroke(haloData, WHITE, pen.haloWidth ?? 0) +
    formatUnderstroke(silhouetteData, inkColor, silhouetteWidth) +
    `${elements}</g>`
  );
}
