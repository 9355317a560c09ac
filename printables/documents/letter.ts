import type { Letter } from '@/content/letters';
import { PALETTE, type Part, transformPart } from '@/printables/kit';
import { drawElfHead } from '@/printables/parts/elf';

import { renderDrawing } from './decorations/drawing';
import { drawAirmailBorder } from './decorations/ornaments';
import { drawSnowScene } from './decorations/scenes';
import { drawPostageStamp } from './decorations/stamp';
import { html } from './layout/html';
import {
  createDocument,
  formatSizeStyle,
  type PageSetup,
  type PrintableDocument,
  SHEET_SIZES,
  type Size,
} from './layout/page';
import { fitText, renderFittedText } from './layout/textFitting';

export type PrintableLetter = {
  occasion: Letter['occasion'];
  elfName: string;
  /** The whole letter, from greeting to signature. It is scaled to fit one page. */
  text: string;
};

/** In code points. At this length ordinary text still prints at about 12 points. */
export const MAX_LETTER_LENGTH = 1200;

const WORDING = {
  arrival: { fileName: 'Arrival letter', overline: 'Special delivery from' },
  goodbye: { fileName: 'Goodbye letter', overline: 'One last letter from' },
};

const SIDE_PADDING = 1.9;
const NAME_BOX = { width: 8.8, height: 2.2 };
const TEXT_TOP = 5.1;
const SCENE_HEIGHT = 6.6;

const STYLES = `
  header, .letter { position: absolute; left: ${SIDE_PADDING}rem; }
  header { top: 1.9rem; width: ${NAME_BOX.width}rem; }
  .name { color: ${PALETTE.darkPine}; font-style: italic; font-weight: 700; }
  .letter { top: ${TEXT_TOP}rem; align-items: stretch; }`;

function drawStationery(canvas: Size, occasion: Letter['occasion']): Part[] {
  const portrait = drawElfHead({
    expression: occasion === 'arrival' ? 'grin' : 'wink',
    isPlain: true,
  });
  return [
    drawAirmailBorder(canvas),
    transformPart(drawPostageStamp(portrait), { x: canvas.width - 150, y: 48 }),
    ...drawSnowScene(occasion).map((layer) =>
      transformPart(layer, { x: canvas.width / 2, y: canvas.height - 30 }),
    ),
  ];
}

export function buildLetterDocument(
  { occasion, elfName, text }: PrintableLetter,
  setup: PageSetup,
): PrintableDocument {
  const sheet = SHEET_SIZES[setup.paperSize];
  const textBox = {
    width: sheet.width - 2 * SIDE_PADDING,
    height: sheet.height - TEXT_TOP - SCENE_HEIGHT,
  };
  const body = html`<section class="sheet">
    ${renderDrawing(sheet, 'backdrop', (canvas) => drawStationery(canvas, occasion))}
    <header>
      <p class="overline">${WORDING[occasion].overline}</p>
      ${renderFittedText(fitText(elfName, NAME_BOX, 1.4), 'name')}
    </header>
    <div class="letter centered" style="${formatSizeStyle(textBox)}">
      ${renderFittedText(fitText(text, textBox, 0.7))}
    </div>
  </section>`;
  return createDocument({ fileName: WORDING[occasion].fileName, styles: STYLES, body }, setup);
}
