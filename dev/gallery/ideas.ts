import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import escapeHtml from 'escape-html';

import { BUILT_IN_IDEAS, type BuiltInIdea } from '@/content/ideas';
import { IDEA_CATEGORIES } from '@/domain/enums';
import { fillNote } from '@/domain/notes';
import { drawIdeaPicture } from '@/printables/ideaPictures';

import { writeFigures } from './figures';

const PICTURE_DIRECTORY = 'ideas';
const SAMPLE_NAMES = { elfName: 'Pip', childNames: ['Mia', 'Leo'] };

function formatIdea(idea: BuiltInIdea): string {
  const steps = idea.steps.map((step) => `<li>${escapeHtml(step)}</li>`).join('');
  return `<article id="${idea.id}" style="display:flex;flex-wrap:wrap;gap:24px;align-items:flex-start;margin-bottom:32px">
  <img src="${PICTURE_DIRECTORY}/${idea.id}.svg" alt="Picture" loading="lazy" width="358" height="269">
  <img src="${PICTURE_DIRECTORY}/${idea.id}.svg" alt="List thumbnail" loading="lazy" width="72" height="72" style="object-fit:cover">
  <div style="flex:1;min-width:280px;max-width:560px">
    <h3 style="margin-top:0">${escapeHtml(idea.title)}</h3>
    <p>${idea.category}, ${escapeHtml(idea.room)}, ages ${idea.minAge}+, ${idea.minutes} min</p>
    <p>${escapeHtml(idea.props.join(' · ') || 'No props')}</p>
    <ol>${steps}</ol>
    <blockquote>${escapeHtml(fillNote(idea.elfNote, SAMPLE_NAMES))}</blockquote>
  </div>
</article>`;
}

/** Writes `ideas.json` and every idea's picture, and returns HTML with each beside its text. */
export async function writeIdeaGallery(outputDirectory: string): Promise<string> {
  await mkdir(path.join(outputDirectory, PICTURE_DIRECTORY), { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'ideas.json'),
    JSON.stringify(BUILT_IN_IDEAS, null, 2),
  );
  for (const { id } of BUILT_IN_IDEAS) {
    await writeFile(
      path.join(outputDirectory, PICTURE_DIRECTORY, `${id}.svg`),
      drawIdeaPicture(id),
    );
  }
  const fallbackFigures = await writeFigures(outputDirectory, 'idea-categories', [
    ...IDEA_CATEGORIES.map((name) => ({ name, svg: drawIdeaPicture(null, name) })),
    { name: 'generic', svg: drawIdeaPicture(null) },
  ]);
  return `<section><h2>Ideas</h2>${BUILT_IN_IDEAS.map(formatIdea).join('\n')}
<h3>A family's own ideas</h3>${fallbackFigures}</section>`;
}
