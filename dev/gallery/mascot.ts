import { COLORING_THEMES } from '@/domain/enums';
import { drawThemeTile } from '@/printables/coloring';
import { drawMascot, MASCOT_SCENES } from '@/printables/mascot';

import { writeFigures } from './figures';

/** Writes every mascot scene and theme tile, and returns their HTML. */
export async function writeMascotGallery(outputDirectory: string): Promise<string> {
  const html = await writeFigures(outputDirectory, 'mascot', [
    ...MASCOT_SCENES.map((scene) => ({ name: scene, svg: drawMascot(scene) })),
    ...COLORING_THEMES.map((theme) => ({ name: `tile-${theme}`, svg: drawThemeTile(theme) })),
  ]);
  return `<section><h2>Mascot and theme tiles</h2>${html}</section>`;
}
