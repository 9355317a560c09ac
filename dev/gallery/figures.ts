import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

type Figure = { name: string; svg: string };

/** Writes each figure to `subdirectory/NAME.svg`, and returns an HTML grid that links to them. */
export async function writeFigures(
  outputDirectory: string,
  subdirectory: string,
  figures: readonly Figure[],
): Promise<string> {
  await mkdir(path.join(outputDirectory, subdirectory), { recursive: true });
  let html = '';
  for (const { name, svg } of figures) {
    const relativePath = `${subdirectory}/${name}.svg`;
    await writeFile(path.join(outputDirectory, relativePath), svg);
    html += `<a href="${relativePath}"><img src="${relativePath}" alt="" loading="lazy">${name}</a>\n`;
  }
  return `<div class="figures">${html}</div>`;
}
