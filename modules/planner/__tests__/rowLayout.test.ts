import {
  countRowsAbove,
  findRowIndex,
  getEdgeScrollSpeed,
  getRowTop,
  NO_ROW,
} from '../drag/rowLayout';

const LAYOUT = { firstRowTop: 500, rowHeights: [140, 90, 90] };

test('getRowTop adds the heights of the earlier rows', () => {
  expect([0, 1, 2].map((index) => getRowTop(LAYOUT, index))).toEqual([500, 640, 730]);
});

test('countRowsAbove runs from none above the first row to all below the last', () => {
  expect([0, 500, 700, 2000].map((contentY) => countRowsAbove(LAYOUT, contentY))).toEqual([
    0, 1, 2, 3,
  ]);
});

describe('findRowIndex', () => {
  test.each([
    [499, NO_ROW],
    [500, 0],
    [639, 0],
    [640, 1],
    [819, 2],
    [820, NO_ROW],
  ])('maps contentY %d to index %d', (contentY, expected) => {
    expect(findRowIndex(LAYOUT, 3, contentY)).toBe(expected);
  });

  test('ignores the heights left over from a longer season', () => {
    expect(findRowIndex(LAYOUT, 2, 750)).toBe(NO_ROW);
  });
});

describe('getEdgeScrollSpeed', () => {
  const getSpeed = (pointerY: number) => getEdgeScrollSpeed(pointerY, 100, 600);

  test('is zero between the edge zones', () => {
    expect(getSpeed(350)).toBe(0);
  });

  test('points toward the nearer edge', () => {
    expect([getSpeed(120), getSpeed(580)].map(Math.sign)).toEqual([-1, 1]);
  });

  test('grows toward the edge', () => {
    expect(getSpeed(590)).toBeGreaterThan(getSpeed(560));
  });

  test('stops growing past the edge', () => {
    expect(getSpeed(900)).toBe(getSpeed(600));
  });
});
