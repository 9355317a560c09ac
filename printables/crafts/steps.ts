/**
 * One instruction. It marks template pieces as `[label]` and materials as `{name}`:
 * `Stick the [roof] on with the {glue stick}.` The materials list is derived from these marks.
 */
export type Step = string;

const MATERIAL_PATTERN = /\{([^}]+)\}/g;
const MARKUP_PATTERN = /[[\]{}]/g;

export function listMaterialNames(steps: readonly Step[]): string[] {
  const marks = steps.flatMap((step) => step.match(MATERIAL_PATTERN) ?? []);
  return [...new Set(marks.map(stripMarkup))];
}

export function stripMarkup(step: Step): string {
  return step.replace(MARKUP_PATTERN, '');
}

export function createCutOutStep(pieceLabels: readonly string[]): Step {
  const marks = pieceLabels.map((label) => `[${label}]`);
  const lastMark = marks.pop();
  const list = marks.length > 0 ? `${marks.join(', ')} and ${lastMark}` : lastMark;
  return `Cut out the ${list} with the {scissors}, following the thick outside lines.`;
}
