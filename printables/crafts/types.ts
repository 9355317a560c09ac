import type { AgeBand, Difficulty, Interest } from '@/domain/enums';
import type { Random } from '@/domain/random';
import type { ColorRole, Curve, Part, Point, Transform } from '@/printables/kit';

import type { Motif } from './motifs/types';
import type { Step } from './steps';

export type CraftOptions = {
  ageBand: AgeBand;
  /** Empty means that any motif may be picked. */
  interests: readonly Interest[];
  difficulty: Difficulty;
};

export type GeneratedCraft = {
  designId: string;
  ageBand: AgeBand;
  interests: Interest[];
  difficulty: Difficulty;
  seed: number;
  title: string;
  minutes: number;
  materials: string[];
  steps: string[];
  /** Line art of 190 × 259 mm. */
  templateSvg: string;
  /** The finished craft in color, at 4:3. */
  previewSvg: string;
};

/** One flat surface of a craft, in millimeters, shared by its template and its preview. */
export type Panel = { outline: Curve; color: ColorRole; art: Part };

export type Piece = {
  /** Printed on the sheet. Steps refer to the piece as `[label]`. */
  label: string;
  /** The middle of the label's baseline, in sheet coordinates. By default, above the piece. */
  labelPosition?: Point;
  art: Part;
  /** The clockwise cut line around the piece. A piece without one stays on the sheet. */
  outline?: Curve;
  /** The indexes of the straight segments of `outline` that get a glue tab. */
  tabEdges?: readonly number[];
  /** Whether the tabs overlap their partner without being folded. */
  hasFlatTabs?: boolean;
  /** Slits and holes. */
  innerCuts?: readonly Curve[];
  /** From the piece's coordinates to the sheet's. */
  transform?: Pick<Transform, 'x' | 'y' | 'rotation'>;
};

/** Pieces and the steps that use them, included or omitted as a whole. */
export type TemplatePart = {
  /** By default, every band of the design. */
  ageBands?: readonly AgeBand[];
  pieces?: readonly Piece[];
  /** Before the generated step that cuts out the pieces. */
  decorateSteps?: readonly Step[];
  assembleSteps?: readonly Step[];
  playSteps?: readonly Step[];
};

type CraftContext = { ageBand: AgeBand; motif: Motif; random: Random };

export type CraftDesign = {
  /** Stored with saved crafts, so it never changes. */
  id: string;
  /** The title is the motif's title followed by this name. */
  name: string;
  levels: readonly { ageBand: AgeBand; difficulty: Difficulty; minutes: number }[];
  listParts(context: CraftContext): TemplatePart[];
  /** At any scale and position: the result is fitted to the preview's canvas. */
  drawPreview(context: CraftContext): Part;
};
