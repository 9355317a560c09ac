import {
  createBlob,
  createOval,
  createSymmetricBlob,
  createTube,
  drawAccent,
  drawDetail,
  drawGlint,
  drawInk,
  drawLine,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

export type Expression =
  'smile' | 'grin' | 'laugh' | 'content' | 'wink' | 'asleep' | 'surprised' | 'puzzled';

const EYES = {
  open: (): Part => [drawInk(createOval(0, 5, 4.8, 6.2)), drawGlint(createOval(-1.4, 2.6, 1.9))],
  happy: (): Part => drawInk(createTube('-5,7 0,2.5 5,7', 2)),
  closed: (): Part => drawInk(createTube('-5.5,5 0,8.5 5.5,5', 2)),
};

const MOUTHS = {
  smile: (): Part => [drawLine('-9,18.5 0,24.5 9,18.5'), mirrorPart(drawLine('7.3,17.3 10.8,19'))],
  grin: (): Part => [
    drawDetail(createSymmetricBlob('0,18 10.5,16.5! 7.5,25.5 0,29'), 'darkRed'),
    drawDetail(createBlob('-6.2,26.7! 0,23.4 6.2,26.7! 0,29'), 'pink'),
  ],
  round: (): Part => drawDetail(createOval(0, 23, 4, 4.8), 'darkRed'),
  small: (): Part => drawLine('-4.5,21 0,23.5 4.5,21'),
  wavy: (): Part => drawLine('-7,23.5 -2.5,21.5 2.5,23 7,21'),
};

const FEATURES: Record<
  Expression,
  [left: keyof typeof EYES, right: keyof typeof EYES, mouth: keyof typeof MOUTHS]
> = {
  smile: ['open', 'open', 'smile'],
  grin: ['open', 'open', 'grin'],
  laugh: ['happy', 'happy', 'grin'],
  content: ['happy', 'happy', 'smile'],
  wink: ['open', 'happy', 'grin'],
  asleep: ['closed', 'closed', 'small'],
  surprised: ['open', 'open', 'round'],
  puzzled: ['open', 'open', 'wavy'],
};

export function drawEyes(expression: Expression): Part {
  const [leftEye, rightEye] = FEATURES[expression];
  return [transformPart(EYES[leftEye](), { x: -16 }), transformPart(EYES[rightEye](), { x: 16 })];
}

export function drawMouth(expression: Expression): Part {
  const [, , mouth] = FEATURES[expression];
  return MOUTHS[mouth]();
}

export function drawCheeks(x: number, y: number): Part {
  return mirrorPart(drawAccent(createOval(x, y, 5.2, 4.1), 'cheek'));
}

/** Eyes, cheeks and mouth without a nose, spanning x ±30 and y -2 to 29. */
export function drawFace(expression: Expression): Part {
  return [drawCheeks(24.5, 17.5), drawEyes(expression), drawMouth(expression)];
}

/** Two dots and a smile for small things, spanning x ±9 and y -3 to 8. */
export function drawDotFace(): Part {
  return [mirrorPart(drawInk(createOval(7, 0, 2, 2.6))), drawLine('-4,5 0,8 4,5')];
}
