import {
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createSymmetricBlob,
  drawDetail,
  drawShape,
  type Knots,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawElfHead, type ElfHeadOptions } from './head';
import { drawArm, drawLeg, type Side } from './limbs';

/**
 * Arms are 'elbow wrist' and start at the shoulders (±16, -78). Legs are 'knee ankle' and start at
 * the hips (±11, -48). A limb looks right at a length of 34 to 45.
 */
export type ElfPose = {
  leftArm?: Knots;
  rightArm?: Knots;
  leftLeg?: Knots;
  rightLeg?: Knots;
  /** Degrees, clockwise. */
  headTilt?: number;
  /** The arms that are drawn over the body, the head and `heldPart`. */
  frontArms?: readonly Side[];
  /** Points both shoes one way. By default they point outward. */
  toeSide?: Side;
};

export type ElfOptions = ElfPose &
  ElfHeadOptions & {
    /** Drawn over the body and under `frontArms`, in the elf's coordinates. */
    heldPart?: Part;
  };

const SIDES: readonly Side[] = ['left', 'right'];
export const NECK_Y = -88;
export const NECK_TO_FACE_DISTANCE = 30;

export const ELF_POSES = {
  stand: {},
  wave: { rightArm: '34,-72 50,-79', headTilt: -7 },
  cheer: { leftArm: '-35,-73 -52,-81', rightArm: '35,-73 52,-81' },
  dance: {
    leftArm: '-30,-70 -42,-65',
    rightArm: '34,-72 50,-79',
    rightLeg: '19,-34 30,-24',
    headTilt: -6,
  },
  /** The hands end behind `heldPart`, which should include `drawCarryingMittens`. */
  carry: { leftArm: '-37,-66 -26,-55', rightArm: '37,-66 26,-55', headTilt: 6 },
  /** On an edge at y -39, with the legs dangling in front of it. */
  sit: {
    leftLeg: '-17,-36 -19,-24',
    rightLeg: '17,-36 21,-25',
    leftArm: '-30,-70 -38,-58',
    rightArm: '30,-70 38,-58',
  },
} as const satisfies Record<string, ElfPose>;

export function drawTunic(): Part {
  return [
    drawShape(createSymmetricBlob('0,-92 16,-88 22,-70 25,-56 32,-41! 0,-39'), 'green'),
    drawShape(createBlob('-23.4,-63! 0,-61 23.4,-63! 25.7,-54! 0,-52 -25.7,-54!'), 'chocolate'),
    drawShape(createBox(-8.5, -64, 17, 15, 3), 'gold'),
    drawDetail(createBox(-3.7, -59.8, 7.4, 6.6, 1), 'chocolate'),
    mirrorPart(drawDetail(createPolygon('0,-75 14,-82 14,-67', 3), 'red')),
    drawDetail(createOval(0, -75, 3.8), 'red'),
  ];
}

/** The origin is on the ground between the shoes. The elf is 200 tall; its face is at y -118. */
export function drawElf({
  leftArm = '-30,-71 -41,-60',
  rightArm = '30,-71 41,-60',
  leftLeg = '-12,-30 -12,-14',
  rightLeg = '12,-30 12,-14',
  headTilt = 0,
  frontArms = [],
  toeSide,
  heldPart,
  isPlain = false,
  ...headOptions
}: ElfOptions = {}): Part {
  const arms = { left: drawArm('left', leftArm), right: drawArm('right', rightArm) };
  const head = transformPart(drawElfHead({ ...headOptions, isPlain }), {
    y: -NECK_TO_FACE_DISTANCE,
  });
  return [
    drawLeg('left', leftLeg, toeSide ?? 'left', isPlain),
    drawLeg('right', rightLeg, toeSide ?? 'right', isPlain),
    SIDES.filter((side) => !frontArms.includes(side)).map((side) => arms[side]),
    drawTunic(),
    transformPart(head, { y: NECK_Y, rotation: headTilt }),
    heldPart,
    frontArms.map((side) => arms[side]),
  ];
}
