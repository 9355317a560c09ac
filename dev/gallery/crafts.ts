import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import escapeHtml from 'escape-html';

import { INTERESTS } from '@/domain/enums';
import {
  type CraftOptions,
  generateCraft,
  type GeneratedCraft,
  pickNextCraftSeed,
} from '@/printables/crafts';
import { DESIGNS } from '@/printables/crafts/designs';
import { getItem } from '@/printables/kit';

const TEMPLATE_DIRECTORY = 'crafts';
const PREVIEW_DIRECTORY = 'craft-previews';

/** Returns the craft of the first seed from `firstSeed` upward that picks `designId`. */
function findCraft(designId: string, options: CraftOptions, firstSeed: number): GeneratedCraft {
  let craft = generateCraft({ ...options, seed: firstSeed });
  while (craft.designId !== designId) {
    craft = generateCraft({
      ...options,
      seed: pickNextCraftSeed(options, craft.designId, craft.seed),
    });
  }
  return craft;
}

function getFileName({ designId, ageBand }: GeneratedCraft): string {
  return `${designId}-${ageBand.replace('–', '-')}.svg`;
}

function formatCraft(craft: GeneratedCraft): string {
  const steps = craft.steps.map((step) => `<li>${escapeHtml(step)}</li>`).join('');
  return `<article style="display:flex;flex-wrap:wrap;gap:24px;align-items:flex-start;margin-bottom:32px">
  <img src="${TEMPLATE_DIRECTORY}/${getFileName(craft)}" alt="Template" loading="lazy" style="width:380px;background:#fff">
  <div style="flex:1;min-width:280px;max-width:560px">
    <h3>${escapeHtml(craft.title)}</h3>
    <p>Ages ${craft.ageBand}, ${craft.difficulty}, ${craft.minutes} minutes, seed ${craft.seed}</p>
    <img src="${PREVIEW_DIRECTORY}/${getFileName(craft)}" alt="Finished craft" loading="lazy" style="width:280px">
    <p>${escapeHtml(craft.materials.join(' · '))}</p>
    <ol>${steps}</ol>
  </div>
</article>`;
}

/** Writes every design at each of its levels, cycling through the interests, and returns its HTML. */
export async function writeCraftGallery(
  outputDirectory: string,
  firstSeed: number,
): Promise<string> {
  const crafts = DESIGNS.flatMap(({ id, levels }) => levels.map((level) => ({ id, ...level }))).map(
    ({ id, ageBand, difficulty }, index) => {
      const interests = [getItem(INTERESTS, (firstSeed + index) % INTERESTS.length)];
      return findCraft(id, { ageBand, difficulty, interests }, firstSeed);
    },
  );

  await mkdir(path.join(outputDirectory, TEMPLATE_DIRECTORY), { recursive: true });
  await mkdir(path.join(outputDirectory, PREVIEW_DIRECTORY), { recursive: true });
  await writeFile(path.join(outputDirectory, 'crafts.json'), JSON.stringify(crafts, null, 2));
  for (const craft of crafts) {
    await writeFile(
      path.join(outputDirectory, TEMPLATE_DIRECTORY, getFileName(craft)),
      craft.templateSvg,
    );
    await writeFile(
      path.join(outputDirectory, PREVIEW_DIRECTORY, getFileName(craft)),
      craft.previewSvg,
    );
  }
  return `<section><h2>Crafts</h2>${crafts.map(formatCraft).join('\n')}</section>`;
}
