import { flattenPart, type Knots, type Mark, type Part, transformPart } from '@/printables/kit';
import { drawCarryingMittens, drawElfHead, type ElfPose } from '@/printables/parts/elf';
import { drawTunic, NECK_TO_FACE_DISTANCE, NECK_Y } from '@/printables/parts/elf/elf';
import { drawArm, drawLeg, type Side } from '@/printables/parts/elf/limbs';
import type { Expression } from '@/printables/parts/face';

import { type Gesture, GESTURES } from './gestures';
import type { PropOptions } from './types';

// The shared `drawElf` would be the slowest part of a picture. All pictures together use only a
// few dozen different heads and limbs, so this assembles the same elf from cached ones.

const BELT_Y = -55;

const bodyPartCache = new Map<string, Mark[]>();

function getBodyPart(key: string, drawPart: () => Part): Mark[] {
  const marks = bodyPartCache.get(key) ?? flattenPart(drawPart());
  bodyPartCache.set(key, marks);
  return marks;
}

export function getHead(expression: Expression = 'grin'): Part {
  return getBodyPart(`head ${expression}`, () => drawElfHead({ expression }));
}

/** The sleeve is the first mark, and the rest are the mitten. */
function getArm(side: Side, joints?: Knots): Mark[] {
  return joints ? getBodyPart(`arm ${side} ${joints}`, () => drawArm(side, joints)) : [];
}

export function getLeg(side: Side, joints?: Knots, toeSide = side): Part {
  return joints
    ? getBodyPart(`leg ${side} ${joints} ${toeSide}`, () => drawLeg(side, joints, toeSide, false))
    : [];
}

/** `stance` overrides the gesture, and a stance that has no leg joints is drawn without legs. */
export function drawPosedElf(
  options: PropOptions,
  stance: ElfPose,
  defaultGesture: Gesture = 'rest',
): Part {
  const { arms: gesture = defaultGesture, face, holds, wears } = options;
  const pose: ElfPose = { ...GESTURES[gesture], ...stance };
  const arms = { left: getArm('left', pose.leftArm), right: getArm('right', pose.rightArm) };
  const rotation = options.headTilt ?? pose.headTilt ?? 0;
  const angle = (rotation * Math.PI) / 180;

  return [
    getLeg('left', pose.leftLeg, pose.toeSide),
    getLeg('right', pose.rightLeg, pose.toeSide),
    arms.left,
    arms.right,
    getBodyPart('tunic', drawTunic),
    transformPart([getHead(face), wears], {
      x: NECK_TO_FACE_DISTANCE * Math.sin(angle),
      y: NECK_Y - NECK_TO_FACE_DISTANCE * Math.cos(angle),
      rotation,
    }),
    transformPart(holds, { y: BELT_Y }),
    gesture === 'hold' && drawCarryingMittens(),
    // Only the mitten is repeated in front, because a whole arm there would cover the collar.
    pose.frontArms?.map((side) => arms[side].slice(1)),
  ];
}
