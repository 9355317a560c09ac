import type { Complexity } from '@/domain/enums';
import { type Transform } from '@/printables/kit';

import type { BackdropName } from './backdrops';
import type { PartName } from './catalog';

export type Candidates = readonly PartName[];

/** One counted part: which parts may fill it, and where its origin goes, in page millimeters. */
type Slot = readonly [
  candidates: Candidates,
  x: number,
  y: number,
  scale: number,
  orientation?: Pick<Transform, 'rotation' | 'isFlipped'>,
];

type Layout = {
  /** Where the ground meets the wall or the sky. */
  horizonY: number;
  /** Back to front. */
  slots: readonly Slot[];
};

/** A setting, laid out once for each complexity. */
export type Scene = { backdrop: BackdropName } & Record<Complexity, Layout>;
