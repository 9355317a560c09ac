import {
  type Curve,
  drawLabel,
  drawLine,
  getBounds,
  getItem,
  joinCurves,
  type Part,
  transformCurve,
  transformPart,
} from '@/printables/kit';

import { createSegment } from '../drawing/layout';
import type { Piece } from '../types';
import { attachTabs } from './glueTabs';

const LABEL_FONT_SIZE = 3.2;
const LABEL_GAP = 1.9;

/** A piece in sheet coordinates. `outline` includes the glue tabs. */
type PieceLayout = { outline?: Curve; art: Part; cutLines: Part; label: Part };

function closeCurve(curve: Curve): Curve {
  return joinCurves(
    curve,
    createSegment(getItem(curve.segments, -1)[3], getItem(curve.segments, 0)[0]),
  );
}

/** Names a piece, or an area of one that a step refers to. */
export function drawPieceLabel(label: string, x: number, y: number): Part {
  return drawLabel(label.toUpperCase(), x, y, { fontSize: LABEL_FONT_SIZE, isBold: true });
}

export function layOutPiece(piece: Piece): PieceLayout {
  const { transform = {}, tabEdges = [], hasFlatTabs = false, innerCuts = [] } = piece;
  const tabbed = piece.outline && attachTabs(piece.outline, tabEdges, hasFlatTabs);
  const outline = tabbed && transformCurve(closeCurve(tabbed.outline), transform);
  const art = transformPart([piece.art, tabbed?.marks], transform);
  const bounds = getBounds(outline ? drawLine(outline) : art);
  const [labelX, labelY] = piece.labelPosition ?? [
    bounds.x + bounds.width / 2,
    bounds.y - LABEL_GAP,
  ];
  return {
    outline,
    art,
    cutLines: [
      outline && drawLine(outline),
      innerCuts.map((cut) => drawLine(transformCurve(cut, transform))),
    ],
    label: drawPieceLabel(piece.label, labelX, labelY),
  };
}
