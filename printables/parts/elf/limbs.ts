import {
  createBlob,
  createBox,
  createOval,
  createTube,
  drawShape,
  drawStripes,
  type Knots,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

/** As the viewer sees it: left is negative x. */
export type Side = 'left' | 'right';

const SIGNS = { left: -1, right: 1 };

/** Points up from its cuff at the origin, with the thumb on the left. */
export function drawElfMitten(): Part {
  return [
    drawShape(
      createBlob(
        '-5.5,0! -7,-4 -12,-8 -11.5,-12.5 -6.5,-11! -4.5,-17.5 2,-19.5 7.5,-14 7.5,-6 5.5,0!',
      ),
      'red',
    ),
    drawShape(createBox(-8.5, -2, 17, 7.5, 3.5), 'cream'),
  ];
}

/** Grips both sides of a part that spans x ±33 around y -52. Use it with the `carry` pose. */
export function drawCarryingMittens(): Part {
  return mirrorPart(
    transformPart(drawElfMitten(), { x: 39, y: -57, rotation: -135, isFlipped: true }),
  );
}

/** The ankle is at the origin, the sole at y 14, and the toe points right. */
export function drawElfShoe(): Part {
  return [
    drawShape(createBlob('-7,-2! -9,7 -6,13 8,14 22,11 30,1 28,-8! 23,-1 15,2 7,-2!'), 'red'),
    drawShape(createOval(27, -10, 4.2), 'gold'),
    drawShape(createBox(-9, -6, 18, 7, 3.5), 'cream'),
  ];
}

export function drawArm(side: Side, joints: Knots): Part {
  const sleeve = createTube([[SIGNS[side] * 16, -78], ...parseKnots(joints)], 15, 12.5);
  return [
    drawShape(sleeve, 'green'),
    transformPart(drawElfMitten(), { ...sleeve.tip, isFlipped: side === 'left' }),
  ];
}

export function drawLeg(side: Side, joints: Knots, toeSide: Side, isPlain: boolean): Part {
  const stocking = createTube([[SIGNS[side] * 11, -48], ...parseKnots(joints)], 14, 12);
  const { x, y, rotation } = stocking.tip;
  return [
    drawShape(stocking, isPlain ? 'red' : 'cream'),
    !isPlain && drawStripes(stocking, 4, 'red'),
    transformPart(drawElfShoe(), { x, y, rotation: rotation - 180, isFlipped: toeSide === 'left' }),
  ];
}
