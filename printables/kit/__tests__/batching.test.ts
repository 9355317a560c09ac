import { createOval, drawLine, drawShape, paintPart, type Part, type Pen } from '@/printables/kit';

const PEN: Pen = { mode: 'color', silhouetteWidth: 0, outlineWidth: 2, detailWidth: 1 };

const drawCircle = (x: number, color) => drawShape(createOval(x, 0, 10), color);
const countPaths = (part: Part) => paintPart(part, PEN).match(/<path/g)?.length;

test('separate shapes of one style share an element', () => {
  expect(countPaths([drawCircle(0, 'red'), drawCircle(30, 'red')])).toBe(1);
});

test('overlapping shapes keep their own elements', () => {
  expect(countPaths([drawCircle(0, 'red'), drawCircle(15, 'red')])).toBe(2);
});

test('crossing lines of one style share an element', () => {
  expect(countPaths([drawLine('0,0 9,9'), drawLine('0,9 9,0')])).toBe(1);
});

test('a shape joins an element behind one that it does not touch', () => {
  expect(countPaths([drawCircle(0, 'red'), drawCircle(30, 'blue'), drawCircle(60, 'red')])).toBe(2);
});

test('a shape stays in front of one whose outline it covers', () => {
  expect(countPaths([drawCircle(0, 'red'), drawCircle(30, 'blue'), drawCircle(51, 'red')])).toBe(3);
});
