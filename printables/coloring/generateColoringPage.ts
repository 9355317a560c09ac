import type { ColoringTheme, Complexity } from '@/domain/enums';
import { createRandom, type Random } from '@/domain/random';
import {
  createSvg,
  getItem,
  PAGE_CANVAS,
  paintPart,
  type Pen,
  type Transform,
  transformPart,
} from '@/printables/kit';
import type { PartContext } from '@/printables/parts/context';

import { drawBackdrop } from './backdrops';
import { type PartName, PARTS, SUBJECTS } from './catalog';
import { paintFrame } from './frame';
import type { Candidates } from './scene';
import { SCENES } from './scenes';

type ColoringRequest = { theme: ColoringTheme; complexity: Complexity; seed: number };

type PageStyle = {
  detailLevel: PartContext['detailLevel'];
  pen: Pen;
  subjectSilhouetteWidth: number;
};

const PAGE_STYLES: Record<Complexity, PageStyle> = {
  simple: {
    detailLevel: 0,
    pen: { mode: 'line', silhouetteWidth: 1.8, outlineWidth: 1.3, detailWidth: 1.1 },
    subjectSilhouetteWidth: 2.2,
  },
  medium: {
    detailLevel: 1,
    pen: { mode: 'line', silhouetteWidth: 1.3, outlineWidth: 0.95, detailWidth: 0.8 },
    subjectSilhouetteWidth: 1.8,
  },
  detailed: {
    detailLevel: 2,
    pen: { mode: 'line', silhouetteWidth: 1, outlineWidth: 0.7, detailWidth: 0.55 },
    subjectSilhouetteWidth: 1.5,
  },
};

const PAGE_ORIENTATIONS: readonly Transform[] = [{}, { x: PAGE_CANVAS.width, isFlipped: true }];

/** Repeats a part only when every candidate is already on the page. */
function pickPartName(
  random: Random,
  candidates: Candidates,
  usedNames: ReadonlySet<PartName>,
): PartName {
  const unusedNames = candidates.filter((name) => !usedNames.has(name));
  return random.pickItem(unusedNames.length > 0 ? unusedNames : candidates);
}

/** Returns a printable line-art SVG. The same request always gives the same string. */
export function generateColoringPage({ theme, complexity, seed }: ColoringRequest): string {
  const { detailLevel, pen, subjectSilhouetteWidth } = PAGE_STYLES[complexity];
  const subjectPen = { ...pen, silhouetteWidth: subjectSilhouetteWidth };
  const random = createRandom(seed);
  const context = { random, detailLevel };

  // Consecutive seeds cycle through the scenes, so a short run of seeds covers every layout.
  const scene = getItem(SCENES[theme], seed % SCENES[theme].length);
  const { horizonY, slots } = scene[complexity];
  const pageOrientation = random.pickItem(PAGE_ORIENTATIONS);

  const usedNames = new Set<PartName>();
  const filledSlots = slots.map(([candidates, x, y, scale, orientation]) => {
    const name = pickPartName(random, candidates, usedNames);
    usedNames.add(name);
    return { name, part: transformPart(PARTS[name](context), { x, y, scale, ...orientation }) };
  });
  const parts = filledSlots.map(({ part }) => part);
  const backdrop = drawBackdrop(scene.backdrop, horizonY, parts, context);

  return createSvg(PAGE_CANVAS, [
    paintPart(transformPart(backdrop, pageOrientation), { ...pen, silhouetteWidth: 0 }),
    ...filledSlots.map(({ name, part }) =>
      paintPart(transformPart(part, pageOrientation), name in SUBJECTS ? subjectPen : pen, name),
    ),
    paintFrame(pen.silhouetteWidth),
  ]);
}
