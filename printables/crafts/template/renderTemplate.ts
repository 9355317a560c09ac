import type { AgeBand } from '@/domain/enums';
import {
  createPolyline,
  createSvg,
  drawLabel,
  drawLine,
  flattenPart,
  PAGE_CANVAS,
  paintPart,
  type Part,
  type Pen,
  transformPart,
} from '@/printables/kit';

import { drawFold, drawRule } from '../drawing/layout';
import { drawLettering } from '../drawing/lettering';
import type { Piece } from '../types';
import { layOutPiece } from './layOutPiece';

/** Pieces stay above this line. The title and the key are below it. */
export const FOOTER_TOP = 251;
const FOOTER_BASELINE = FOOTER_TOP + 6;
const KEY_ENTRY_WIDTH = 24;

const ART_PEN: Pen = { mode: 'line', silhouetteWidth: 0, outlineWidth: 0.5, detailWidth: 0.35 };
/** For sheets without cut lines, where bold art cannot be mistaken for one. */
const BOLD_ART_PEN: Pen = {
  mode: 'line',
  silhouetteWidth: 1.7,
  outlineWidth: 1.1,
  detailWidth: 0.75,
};
const CUT_PEN: Pen = { ...ART_PEN, detailWidth: 1.2 };
const PRESCHOOL_ART_PEN: Pen = { ...ART_PEN, outlineWidth: 0.7, detailWidth: 0.5 };
const PRESCHOOL_CUT_PEN: Pen = { ...ART_PEN, detailWidth: 1.8 };

function paintKey(hasCuts: boolean, hasFolds: boolean, hasTabs: boolean, cutPen: Pen): string[] {
  const tabSample: Part = [
    drawLine(createPolyline('-2,1 0,-3.6 9,-3.6 11,1')),
    drawLettering('Glue', { x: 4.5, y: -1.2, size: 2 }),
  ];
  const entries = [
    { isUsed: hasCuts, text: 'color', sample: drawRule(0, -1, 10), pen: ART_PEN },
    { isUsed: hasCuts, text: 'cut', sample: drawRule(0, -1, 10), pen: cutPen },
    { isUsed: hasFolds, text: 'fold', sample: drawFold([0, -1], [10, -1]), pen: ART_PEN },
    { isUsed: hasTabs, text: 'glue tab', sample: tabSample, pen: ART_PEN },
  ].filter((entry) => entry.isUsed);

  return entries.flatMap(({ text, sample, pen }, index) => {
    const x = PAGE_CANVAS.width - (entries.length - index) * KEY_ENTRY_WIDTH;
    return [
      paintPart(transformPart(sample, { x, y: FOOTER_BASELINE }), pen),
      paintPart(
        drawLabel(text, x + 12, FOOTER_BASELINE, { fontSize: 3, anchor: 'start' }),
        ART_PEN,
      ),
    ];
  });
}

export function renderTemplate(title: string, pieces: readonly Piece[], ageBand: AgeBand): string {
  const layouts = pieces.map(layOutPiece);
  const artMarks = flattenPart(layouts.map(({ art, label }) => [art, label]));
  const cutMarks = flattenPart(layouts.map(({ cutLines }) => cutLines));
  const hasCuts = cutMarks.length > 0;
  const hasFolds = artMarks.some((mark) => mark.kind === 'dashedLine');
  const hasTabs = pieces.some((piece) => piece.tabEdges);
  const [artPen, cutPen] =
    ageBand === '4–5' ? [PRESCHOOL_ART_PEN, PRESCHOOL_CUT_PEN] : [ART_PEN, CUT_PEN];
  const titleLabel = drawLabel(title, 1, FOOTER_BASELINE, {
    fontSize: 3.6,
    anchor: 'start',
    isBold: true,
  });

  return createSvg(PAGE_CANVAS, [
    paintPart(artMarks, hasCuts ? artPen : BOLD_ART_PEN, 'pieces'),
    hasCuts ? paintPart(cutMarks, cutPen, 'cut-lines') : '',
    paintPart(titleLabel, ART_PEN),
    ...paintKey(hasCuts, hasFolds, hasTabs, cutPen),
  ]);
}
