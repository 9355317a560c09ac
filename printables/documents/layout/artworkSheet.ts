import { PAGE_CANVAS } from '@/printables/kit';

import { html, type Markup, renderSvg } from './html';

export const ARTWORK_STYLES = `
  .artwork {
    width: ${PAGE_CANVAS.width / 10}rem;
    max-width: 100%;
    height: ${PAGE_CANVAS.height / 10}rem;
  }`;

/** Centers a full-page SVG at true size. Some crafts fold the whole sheet on its middle line. */
export function renderArtworkSheet(svg: string): Markup {
  return html`<section class="sheet centered">${renderSvg(svg, 'artwork')}</section>`;
}
