import type { ColorRole, Part } from '@/printables/kit';
import type { Expression } from '@/printables/parts/face';

import type { Gesture } from './gestures';

/** A prop reads the options that apply to it. */
export type PropOptions = {
  /** Counts the copies within a layer, so that they can differ. */
  index: number;
  color?: ColorRole;
  /** Lettering. `|` separates the text of one copy from that of the next. */
  text?: string;
  /** Knots, for a prop that follows a line. */
  path?: string;
  /** What is inside a container, on a sheet or in the elf's hands, in that prop's coordinates. */
  holds?: Part;
  /** What is on the elf's head. The origin is the middle of the face. */
  wears?: Part;
  arms?: Gesture;
  face?: Expression;
  headTilt?: number;
};

/**
 * Props are sized beside an elf 200 tall. One that stands has its origin at the middle of its
 * base, and any other at its center, unless its comment says otherwise.
 */
export type PropCatalog = Record<string, (options: PropOptions) => Part>;
