import { PALETTE, transformPart } from '@/printables/kit';

import { BANNER_HEIGHT, BANNER_STYLES, renderBanner } from '../decorations/banner';
import { renderDrawing, renderPart } from '../decorations/drawing';
import { drawMotif } from '../decorations/motifs';
import { drawHollySprig } from '../decorations/ornaments';
import { drawSnowScene } from '../decorations/scenes';
import { html, type Markup } from '../layout/html';
import { formatSizeStyle, type Size } from '../layout/page';
import { PHOTO_GRID_STYLES, type PhotoGrid, renderPhotoGrid } from '../layout/photoGrid';
import { renderFittedText } from '../layout/textFitting';
import {
  type Block,
  type Entry,
  HEADING_PADDING,
  MOTIF_GAP,
  MOTIF_SIZE,
  paginateEntries,
} from './pagination';

/** Leaves room for a hole punch or a binding. */
const SIDE_PADDING = 0.8;
const FOOTER_HEIGHT = 1.2;
const SCENE_HEIGHT = 5.3;
const HOLLY_SIZE = { width: 1.7, height: 0.7 };

export const ENTRY_STYLES = `${BANNER_STYLES}${PHOTO_GRID_STYLES}
  .entries { display: flex; flex-direction: column; justify-content: space-evenly; margin: 0 auto; }
  .entries header {
    display: flex;
    align-items: center;
    gap: ${MOTIF_GAP}rem;
    padding: ${HEADING_PADDING}rem 0;
  }
  .motif { flex: none; ${formatSizeStyle(MOTIF_SIZE)}; }
  .title { color: ${PALETTE.darkPine}; }
  .elf-note { font-style: italic; }
  footer {
    display: flex;
    align-items: center;
    gap: 0.3rem;
    height: ${FOOTER_HEIGHT}rem;
    padding: ${FOOTER_HEIGHT - HOLLY_SIZE.height}rem ${SIDE_PADDING}rem 0;
  }
  footer::before, footer::after { content: ''; flex: 1; border-top: 0.03rem solid ${PALETTE.gold}; }
  .scene { width: 100%; height: ${SCENE_HEIGHT}rem; }
  .holly { ${formatSizeStyle(HOLLY_SIZE)}; }`;

function renderBlock(block: Block, motifIndex: number, photoGrid: PhotoGrid): Markup {
  return html`<article>
    <header>
      ${renderPart(drawMotif(motifIndex), MOTIF_SIZE, 'motif')}
      <div>
        <p class="overline">${block.overline}</p>
        ${renderFittedText(block.title, 'title')} ${renderFittedText(block.elfNote, 'elf-note')}
      </div>
    </header>
    ${block.photos.length > 0 && renderPhotoGrid(photoGrid)}
  </article>`;
}

function renderFillerScene(width: number, pageIndex: number): Markup {
  return renderDrawing({ width, height: SCENE_HEIGHT }, 'scene', (canvas) =>
    drawSnowScene(pageIndex % 2 === 0 ? 'arrival' : 'goodbye').map((layer) =>
      transformPart(layer, { x: canvas.width / 2, y: canvas.height - 2, scale: 0.9 }),
    ),
  );
}

export function renderEntryPages(entries: readonly Entry[], sheet: Size): Markup[] {
  const area = {
    width: sheet.width - 2 * SIDE_PADDING,
    height: sheet.height - BANNER_HEIGHT - FOOTER_HEIGHT,
  };
  const banner = renderBanner();
  const holly = renderPart(drawHollySprig(), HOLLY_SIZE, 'holly');
  const pages = paginateEntries(entries, area);
  const allBlocks = pages.flatMap((page) => page.blocks);
  return pages.map(
    ({ blocks, photoGrid, unusedHeight }, pageIndex) =>
      html`<section class="sheet">
        ${banner}
        <div class="entries" style="${formatSizeStyle(area)}">
          ${blocks.map((block) => renderBlock(block, allBlocks.indexOf(block), photoGrid))}
          ${unusedHeight > SCENE_HEIGHT && renderFillerScene(area.width, pageIndex)}
        </div>
        <footer>${holly}</footer>
      </section>`,
  );
}
