import { type Part, transformPart } from '@/printables/kit';
import { drawFace, type Expression } from '@/printables/parts/face';

export function drawMotifFace(
  x: number,
  y: number,
  scale: number,
  expression: Expression = 'smile',
): Part {
  return transformPart(drawFace(expression), { x, y, scale });
}
