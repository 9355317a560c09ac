import { mirrorPart, type Part, transformPart } from '@/printables/kit';
import { drawElfHat } from '@/printables/parts/elf';
import { NECK_Y } from '@/printables/parts/elf/elf';

import { drawBox, drawOval, drawSymmetric } from '../shapes';
import { drawPosedElf, getHead, getLeg } from './posedElf';
import type { PropCatalog, PropOptions } from './types';

function drawLowerBody(leftLeg: string, rightLeg: string): Part {
  return [
    getLeg('left', leftLeg),
    getLeg('right', rightLeg),
    drawSymmetric('0,-76! 21,-76! 25,-56 32,-41! 0,-39', 'green'),
    drawBox(-25, -63, 50, 9, 'chocolate'),
    drawBox(-8, -65, 16, 13, 'gold'),
  ];
}

function drawHead({ face, wears }: PropOptions): Part {
  return [getHead(face), wears];
}

/** The elf's stances. What it `holds` has its origin at the belt. */
export const ELVES = {
  /** The face is at y -118. */
  elfStanding: (options) =>
    drawPosedElf(options, { leftLeg: '-12,-30 -12,-14', rightLeg: '12,-30 12,-14' }),
  elfDancing: (options) =>
    drawPosedElf(options, { leftLeg: '-12,-30 -12,-14', rightLeg: '24,-34 40,-23' }, 'cheer'),
  elfWalking: (options) =>
    drawPosedElf(
      options,
      { leftLeg: '-15,-30 -22,-15', rightLeg: '22,-33 24,-14', toeSide: 'right' },
      'wide',
    ),
  /** The face is at y -89. */
  elfSitting: (options) =>
    transformPart(
      drawPosedElf(options, { leftLeg: '-28,-38 -47,-32', rightLeg: '28,-38 47,-32' }, 'lap'),
      { y: 29 },
    ),
  /** The origin is the edge that it sits on, and the face is at y -78. */
  elfPerching: (options) =>
    transformPart(
      drawPosedElf(options, { leftLeg: '-19,-35 -24,-21', rightLeg: '19,-35 24,-21' }),
      { y: 40 },
    ),
  /** On its back. The face is at (-27, -46) and the belt at (30, -26). */
  elfLying: (options) =>
    transformPart(
      drawPosedElf(options, {
        leftArm: '-19,-68 -17,-60',
        leftLeg: '-12,-26 -13,-2',
        rightLeg: '17,-29 16,-12',
        toeSide: 'right',
        frontArms: [],
        headTilt: 34,
      }),
      { x: 82, y: -19, rotation: -82 },
    ),
  /** On its tummy with its heels up. The face is at (-38, -56). */
  elfCrawling: (options) =>
    transformPart(
      drawPosedElf(options, {
        leftArm: '-21,-98 -22,-124',
        rightArm: '-8,-72 -20,-86',
        leftLeg: '-12,-24 0,-3',
        rightLeg: '14,-28 33,-16',
        toeSide: 'left',
        headTilt: 66,
      }),
      { x: 56, y: -18, rotation: -84 },
    ),
  /** Centered on the neck. */
  elfSprawling: (options) =>
    transformPart(
      drawPosedElf(options, { leftLeg: '-19,-32 -28,-17', rightLeg: '19,-32 28,-17' }, 'cheer'),
      { y: -NECK_Y },
    ),
  /** The origin is between the hands. */
  elfHanging: (options) =>
    transformPart(
      drawPosedElf(
        options,
        { leftLeg: '-18,-32 -32,-20', rightLeg: '8,-30 -2,-13', toeSide: 'right' },
        'overhead',
      ),
      { y: 143 },
    ),
  /** The face is at y -78. */
  elfUpsideDown: (options) =>
    transformPart(
      drawPosedElf(options, { leftLeg: '-16,-30 -22,-14', rightLeg: '19,-32 28,-17' }, 'wide'),
      { y: -196, rotation: 180 },
    ),
  /** Centered on the face. The chin is at y 34. */
  elfHead: drawHead,
  /** The origin is the edge that its mittens grip. */
  elfPeeking: (options) => [
    transformPart(drawHead(options), { y: -30, rotation: options.headTilt }),
    mirrorPart([drawOval(41, 2, 11, 9, 'red')]),
  ],
  /** Only the legs, which point up from the waist at the origin. */
  elfLegs: () =>
    transformPart(drawLowerBody('-16,-26 -24,-6', '14,-26 20,-2'), { y: -66, rotation: 180 }),
  /** Only the legs, sitting. */
  elfLap: () => transformPart(drawLowerBody('-27,-34 -46,-24', '27,-34 46,-24'), { y: 22 }),
  /** Without legs, for a container. The hem is at the origin, and the face at y -78. */
  elfBust: (options) => transformPart(drawPosedElf(options, {}), { y: 40 }),
  elfHat: () => drawElfHat(),
} satisfies PropCatalog;
