import {
  createOval,
  drawDashedLine,
  drawLabel,
  drawLine,
  drawShape,
  drawTint,
  paintPart,
  PALETTE,
  type Pen,
  transformPart,
} from '@/printables/kit';

const LINE_PEN: Pen = { mode: 'line', silhouetteWidth: 2, outlineWidth: 1, detailWidth: 0.5 };
const COLOR_PEN: Pen = { ...LINE_PEN, mode: 'color' };
const CIRCLE = createOval(0, 0, 10);

describe('paintPart', () => {
  it('fills a shape with its color role in color mode', () => {
    expect(paintPart(drawShape(CIRCLE, 'red'), COLOR_PEN)).toContain(`fill="${PALETTE.red}"`);
  });

  it('uses only black and white in line mode', () => {
    const markup = paintPart([drawShape(CIRCLE, 'red'), drawLine('0,0 5,5', 'blue')], LINE_PEN);
    expect(new Set(markup.match(/#\w+/g))).toEqual(new Set(['#000', '#fff']));
  });

  it('omits tints in line mode', () => {
    expect(paintPart(drawTint(CIRCLE, 'red'), LINE_PEN)).not.toContain('<path');
  });

  it('keeps stroke widths when a part is scaled', () => {
    const listWidths = (scale: number) =>
      paintPart(transformPart(drawShape(CIRCLE), { scale }), LINE_PEN).match(
        /stroke-width="[^"]+"/g,
      );
    expect(listWidths(3)).toEqual(listWidths(1));
  });

  it('writes a dash pattern for a dashed line', () => {
    expect(paintPart(drawDashedLine('0,0 10,0'), LINE_PEN)).toContain('stroke-dasharray="2 2"');
  });

  it('moves and scales a label with its part', () => {
    const label = transformPart(drawLabel('Glue', 1, 2), { x: 10, scale: 2 });
    expect(paintPart(label, LINE_PEN)).toContain('<text x="12" y="4" font-size="8"');
  });
});

describe('drawLabel', () => {
  it('rejects markup characters', () => {
    expect(() => drawLabel('Cut & fold', 0, 0)).toThrow(RangeError);
  });
});
