import { ELF_POSES, type ElfPose } from '@/printables/parts/elf';

/** Arm positions, which combine with any stance. Hand positions are relative to the belt. */
export const GESTURES = {
  rest: { leftArm: '-29,-70 -35,-59', rightArm: '29,-70 35,-59' },
  /** The right hand is at (59, -28). */
  wave: { ...ELF_POSES.wave, leftArm: '-31,-73 -44,-69', frontArms: ['right'] },
  /** The right hand is at (60, -10). */
  present: {
    leftArm: '-38,-70 -31,-58',
    rightArm: '33,-69 50,-68',
    frontArms: ['left', 'right'],
    headTilt: 6,
  },
  /** The hands are at (±33, 4). */
  hold: ELF_POSES.carry,
  tucked: { leftArm: '-21,-68 -19,-58', rightArm: '21,-68 19,-58' },
  cheer: ELF_POSES.cheer,
  shrug: { leftArm: '-31,-66 -47,-70', rightArm: '31,-66 47,-70', headTilt: -10 },
  wide: { leftArm: '-36,-74 -55,-72', rightArm: '36,-74 55,-72' },
  hips: { leftArm: '-40,-70 -32,-58', rightArm: '40,-70 32,-58', frontArms: ['left', 'right'] },
  lap: { leftArm: '-31,-67 -25,-55', rightArm: '31,-67 25,-55', frontArms: ['left', 'right'] },
  /** The right hand is beside the cheek, at (48, -40). */
  think: {
    leftArm: '-31,-67 -25,-55',
    rightArm: '38,-70 46,-85',
    frontArms: ['left', 'right'],
    headTilt: 8,
  },
  gasp: { leftArm: '-36,-66 -38,-80', rightArm: '36,-66 38,-80', frontArms: ['left', 'right'] },
  /** The hands are at (±66, -88). */
  overhead: { leftArm: '-52,-96 -65,-132', rightArm: '52,-96 65,-132' },
} as const satisfies Record<string, ElfPose>;

export type Gesture = keyof typeof GESTURES;
