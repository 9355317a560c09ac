import {
  type ColorRole,
  createOval,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import type { PartContext } from '../context';

// An animal stands on its origin, about 60 tall and within x ±26.

export function drawAnimalFace(eyeY: number): Part {
  const face = [
    mirrorPart([drawInk(createOval(8.5, 0, 2, 2.5)), drawLine('0,5 2,8.5 5.5,7.5')]),
    drawInk(createOval(0, 3.4, 2.8, 2)),
  ];
  return transformPart(face, { y: eyeY });
}

/** A body that sits like a stuffed toy, with its soles forward. */
export function drawPlushBody(
  { detailLevel }: Pick<PartContext, 'detailLevel'>,
  color: ColorRole,
): Part {
  return [
    mirrorPart(drawShape(createTube('9,-26 16,-23 21,-19', 10), color)),
    drawShape(createOval(0, -16, 14.5, 15), color),
    detailLevel > 0 && drawDetail(createOval(0, -14, 7.5, 8), 'cream'),
    mirrorPart(drawShape(createOval(13, -7, 8, 7.5), color)),
  ];
}

/** A body that sits on its haunches, with straight forelegs. */
export function drawHaunches(color: ColorRole): Part {
  return [
    mirrorPart(drawShape(createOval(16, -4.5, 6.5, 4.2), color)),
    drawShape(createSymmetricBlob('0,-32 9,-29 15,-17 15,-6 0,-3'), color),
    mirrorPart([
      drawLine('2.5,-15 2.8,-5'),
      drawLine('10,-17 10,-5'),
      drawShape(createOval(7, -3.5, 5.6, 4), color),
    ]),
  ];
}
