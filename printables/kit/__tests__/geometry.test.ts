import {
  createArc,
  createBox,
  createOval,
  createPolygon,
  createPolyline,
  createSymmetricBlob,
  createTube,
  drawShape,
  drawTrimmedLine,
  fitPart,
  formatPathData,
  getBounds,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

function getRoundedBounds(part: Part) {
  const { x, y, width, height } = getBounds(part);
  return [x, y, width, height].map((value) => Math.round(value) + 0);
}

describe('knots', () => {
  it('parses coordinates and corner flags', () => {
    expect(parseKnots('0,0 10.5,-5!')).toEqual([
      [0, 0, false],
      [10.5, -5, true],
    ]);
  });

  it('rejects a knot without two coordinates', () => {
    expect(() => parseKnots('0,0 10')).toThrow('invalid knot "10"');
  });
});

describe('curves', () => {
  it('passes an arc through every knot', () => {
    const { segments } = createArc('0,0 10,5 20,0');
    expect(segments.map((segment) => segment[3])).toEqual([
      [10, 5],
      [20, 0],
    ]);
  });

  it('mirrors the right half of a symmetric blob', () => {
    const { x, width } = getBounds(drawShape(createSymmetricBlob('0,0 8,4 12,20 0,30')));
    expect(x).toBeCloseTo(-width / 2);
  });

  it('extends a tube past each end of its spine by its radius', () => {
    expect(getRoundedBounds(drawShape(createTube('0,0 40,0', 10)))).toEqual([-5, -5, 50, 10]);
  });

  it('orients the tip of a tube along its spine', () => {
    expect(createTube('0,0 40,0', 10).tip.rotation).toBeCloseTo(90);
  });

  it('trims a line to the inside of an outline', () => {
    const line = drawTrimmedLine(createOval(0, 0, 10), '-30,6 30,6');
    expect(getRoundedBounds(line)).toEqual([-8, 6, 16, 0]);
  });
});

describe('transforms', () => {
  const rectangle = drawShape(createBox(0, 0, 20, 10, 0));

  it('flips and scales before it rotates and translates', () => {
    const part = transformPart(rectangle, { x: 100, scale: 2, rotation: 90, isFlipped: true });
    expect(getRoundedBounds(part)).toEqual([80, -40, 20, 40]);
  });

  it('centers a fitted part and keeps its proportions', () => {
    const part = fitPart(rectangle, { x: 0, y: 0, width: 100, height: 100 });
    expect(getRoundedBounds(part)).toEqual([0, 25, 100, 50]);
  });
});

describe('path data', () => {
  it('writes straight segments as relative lines', () => {
    expect(formatPathData(createPolygon('1,1 11,1 11,6'), true)).toBe('M1 1l10 0l0 5l-10-5z');
  });

  it('does not accumulate rounding errors', () => {
    expect(formatPathData(createPolyline('0,0 0.14,0 0.28,0'), false)).toBe('M0 0l0.1 0l0.2 0');
  });

  it('is unaffected by floating-point noise at a rounding boundary', () => {
    const formatLine = (x: number) =>
      formatPathData(
        createPolyline([
          [0, 0],
          [x, 0],
        ]),
        false,
      );
    expect(formatLine(0.25 - 1e-12)).toBe(formatLine(0.25 + 1e-12));
  });
});
