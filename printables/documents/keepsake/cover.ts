import { formatList } from '@/domain/text';
import { createBox, drawLine, PALETTE, type Part, transformPart } from '@/printables/kit';

import { renderDrawing } from '../decorations/drawing';
import { drawHollySprig, drawLightString } from '../decorations/ornaments';
import { drawSnowScene } from '../decorations/scenes';
import { html, type Markup } from '../layout/html';
import type { Size } from '../layout/page';
import { fitText, renderFittedText } from '../layout/textFitting';

type Cover = { familyName: string; elfName: string; childNames: readonly string[]; years: string };

const TEXT_WIDTH = 15;

export const COVER_STYLES = `
  .cover {
    position: absolute;
    top: 2rem;
    bottom: 11.6rem;
    left: calc(50% - ${TEXT_WIDTH / 2}rem);
    width: ${TEXT_WIDTH}rem;
    text-align: center;
  }
  .cover .overline { margin-bottom: 0.6rem; font-size: 0.5rem; }
  .cover h1 { font-size: 1.1rem; font-weight: 400; }
  .elf-name { color: ${PALETTE.darkRed}; font-style: italic; font-weight: 700; }
  .dedication { margin: 0.4rem 0 0.2rem; font-style: italic; }`;

function drawCoverArt({ width, height }: Size): Part[] {
  const drawFrame = (inset: number, color: 'pine' | 'gold') =>
    drawLine(createBox(inset, inset, width - 2 * inset, height - 2 * inset, 30 - inset), color);
  return [
    [drawFrame(2, 'pine'), drawFrame(3, 'pine'), drawFrame(11, 'gold')],
    transformPart(drawLightString((width - 60) / 1.5, 5), { x: 30, y: 11, scale: 1.5 }),
    ...drawSnowScene('cover').map((layer) =>
      transformPart(layer, { x: width / 2, y: height - 56 }),
    ),
    transformPart(drawHollySprig(), { x: width / 2, y: height - 16, scale: 1.3 }),
  ];
}

function renderCoverText(text: string, height: number, maxFontSize: number, className: string) {
  return renderFittedText(fitText(text, { width: TEXT_WIDTH, height }, maxFontSize), className);
}

export function renderCover(
  { familyName, elfName, childNames, years }: Cover,
  sheet: Size,
): Markup {
  const dedication = childNames.length > 0 ? `for ${formatList(childNames)}` : '';
  return html`<section class="sheet">
    ${renderDrawing(sheet, 'backdrop', drawCoverArt)}
    <div class="cover centered">
      <p class="overline">${years}</p>
      <h1>Our season with</h1>
      ${renderCoverText(elfName, 4.2, 2.7, 'elf-name')}
      ${renderCoverText(dedication, 3, 0.8, 'dedication')}
      ${renderCoverText(familyName, 1.4, 0.52, 'muted')}
    </div>
  </section>`;
}
