import { drawTrimmedLine, flattenPart, getBounds, getItem, PAGE_CANVAS } from '@/printables/kit';

import { renderPreview } from '../preview/renderPreview';
import { layOutPiece } from '../template/layOutPiece';
import { FOOTER_TOP, renderTemplate } from '../template/renderTemplate';
import { DESIGN_LEVELS } from './variants';

const MAX_TEMPLATE_BYTES = 60_000;
/** Half of the widest stroke. */
const EDGE_MARGIN = 0.9;

function listLabels(svg: string): string[] {
  return [...svg.matchAll(/>([^<]+)<\/text>/g)].map((match) => getItem(match, 1));
}

describe.each(DESIGN_LEVELS)(
  'the template of $id for ages $ageBand',
  ({ design, ageBand, variants }) => {
    const templates = variants.map(({ pieces }) => renderTemplate(design.name, pieces, ageBand));
    const { pieces, context } = getItem(variants, 0);
    const layouts = pieces.map(layOutPiece);

    it('labels every piece that a step names', () => {
      variants.forEach(({ steps }, index) => {
        const names = [...steps.join().matchAll(/\[(.+?)\]/g)].map((match) =>
          getItem(match, 1).toUpperCase(),
        );
        expect(listLabels(getItem(templates, index))).toEqual(expect.arrayContaining(names));
      });
    });

    it('is drawn differently for each interest', () => {
      const drawings = templates.map((svg) => svg.replace(/<text.*?<\/text>/g, ''));
      expect(new Set(drawings).size).toBe(variants.length);
    });

    it('stays within the size limit', () => {
      for (const svg of templates)
        expect(Buffer.byteLength(svg)).toBeLessThanOrEqual(MAX_TEMPLATE_BYTES);
    });

    it('stays inside the canvas and above the footer', () => {
      // Motifs are fitted into fixed boxes, so one variant stands for all.
      const { x, y, width, height } = getBounds(
        layouts.map(({ art, cutLines }) => [art, cutLines]),
      );
      expect(
        Math.min(x, y, PAGE_CANVAS.width - x - width, FOOTER_TOP - y - height),
      ).toBeGreaterThanOrEqual(EDGE_MARGIN);
    });

    it('has no overlapping pieces', () => {
      const outlines = layouts.flatMap(({ outline }) => outline ?? []);
      const overlaps = outlines.map((outline) =>
        outlines.map((other) => other !== outline && drawTrimmedLine(outline, other)),
      );
      expect(flattenPart(overlaps)).toEqual([]);
    });

    it('has a key entry for exactly the kinds of line that it uses', () => {
      const labels = listLabels(getItem(templates, 0));
      expect(['cut', 'fold', 'glue tab'].map((entry) => labels.includes(entry))).toEqual([
        pieces.some((piece) => piece.outline),
        flattenPart(layouts.map(({ art }) => art)).some(({ kind }) => kind === 'dashedLine'),
        pieces.some((piece) => piece.tabEdges),
      ]);
    });

    it('has a preview with finite coordinates', () => {
      expect(renderPreview(design.drawPreview(context))).not.toMatch(/NaN|Infinity/);
    });
  },
);
