import { COLORING_THEMES, COMPLEXITIES } from '@/domain/enums';
import { generateColoringPage } from '@/printables/coloring';
import { mapRange } from '@/printables/kit';

import { writeFigures } from './figures';

const SEED_COUNT = 16;

/** Writes 16 consecutive seeds of every theme and complexity, and returns their HTML. */
export async function writeColoringGallery(
  outputDirectory: string,
  firstSeed: number,
): Promise<string> {
  let html = '';
  for (const theme of COLORING_THEMES) {
    for (const complexity of COMPLEXITIES) {
      const figures = mapRange(SEED_COUNT, (index) => {
        const seed = firstSeed + index;
        return {
          name: `${theme}-${complexity}-${seed}`,
          svg: generateColoringPage({ theme, complexity, seed }),
        };
      });
      html += `<h3>${theme}, ${complexity}</h3>${await writeFigures(outputDirectory, 'coloring', figures)}`;
    }
  }
  return `<section><h2>Coloring pages</h2>${html}</section>`;
}
