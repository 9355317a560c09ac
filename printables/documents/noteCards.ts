import { formatDate } from '@/domain/dates';
import type { DayPlan } from '@/domain/records';
import {
  type ColorRole,
  createBox,
  drawLine,
  fitPart,
  getItem,
  PALETTE,
  type Part,
  transformPart,
} from '@/printables/kit';

import { renderDrawing } from './decorations/drawing';
import { drawMotif } from './decorations/motifs';
import { drawHollySprig, drawLightString } from './decorations/ornaments';
import { splitIntoChunks } from './layout/chunks';
import { html, type Markup } from './layout/html';
import {
  createDocument,
  formatSizeStyle,
  type PageSetup,
  type PrintableDocument,
  type Size,
} from './layout/page';
import { fitText, renderFittedText } from './layout/textFitting';

type DatedNote = Pick<DayPlan, 'date' | 'elfNote'>;

export type PrintableNoteCards = {
  elfName: string;
  /** In any order. Plans without a note get no card; at least one must have a note. */
  plans: readonly DatedNote[];
};

const CARDS_PER_SHEET = 6;
const CARD_SIZE = { width: 9.45, height: 8.6 };
const NOTE_BOX = { width: 7.6, height: 4.3 };
const SIGNATURE_BOX = { width: 4.6, height: 0.9 };
const FRAME_COLORS: readonly ColorRole[] = ['red', 'pine', 'blue'];

const STYLES = `
  .cards { display: flex; flex-wrap: wrap; width: ${2 * CARD_SIZE.width + 0.02}rem; margin: 0 auto; }
  .card {
    position: relative;
    ${formatSizeStyle(CARD_SIZE)};
    border: dashed ${PALETTE.gray};
    border-width: 0 1px 1px 0;
  }
  .card:nth-child(odd) { border-left-width: 1px; }
  .card:nth-child(-n + 2) { border-top-width: 1px; }
  .note, .signature, .date { position: absolute; }
  .note { top: 1.5rem; left: 0.9rem; ${formatSizeStyle(NOTE_BOX)}; text-align: center; }
  .signature {
    top: 6rem;
    right: 1rem;
    width: ${SIGNATURE_BOX.width}rem;
    color: ${PALETTE.darkRed};
    font-style: italic;
    text-align: right;
  }
  .date { right: 0.75rem; bottom: 0.6rem; font-size: 0.25rem; }`;

function drawCardFrame({ width, height }: Size, cardIndex: number): Part[] {
  const inset = 16;
  const frame = createBox(inset, inset, width - 2 * inset, height - 2 * inset, 12);
  return [
    drawLine(frame, getItem(FRAME_COLORS, cardIndex % FRAME_COLORS.length)),
    transformPart(drawLightString(width - 4 * inset, 3), { x: 2 * inset, y: inset }),
    transformPart(drawHollySprig(), { x: width / 2, y: height - inset, scale: 0.75 }),
    fitPart(drawMotif(cardIndex), { x: 26, y: height - 110, width: 88, height: 86 }),
  ];
}

function renderCard({ date, elfNote }: DatedNote, elfName: string): Markup {
  // The date selects the decoration, so a reprinted card matches the one from the full set.
  const dayOfMonth = Number(date.slice(-2));
  const signature = elfNote.includes(elfName) ? '' : `Love, ${elfName}`;
  return html`<div class="card">
    ${renderDrawing(CARD_SIZE, 'backdrop', (canvas) => drawCardFrame(canvas, dayOfMonth - 1))}
    <div class="note centered">${renderFittedText(fitText(elfNote, NOTE_BOX, 0.72))}</div>
    ${renderFittedText(fitText(signature, SIGNATURE_BOX, 0.54), 'signature')}
    <p class="date muted">${formatDate(date, 'short')}</p>
  </div>`;
}

export function buildNoteCardsDocument(
  { elfName, plans }: PrintableNoteCards,
  setup: PageSetup,
): PrintableDocument {
  const notes = plans
    .filter((plan) => plan.elfNote.trim() !== '')
    .sort((first, second) => first.date.localeCompare(second.date));
  const [firstNote] = notes;
  if (!firstNote) throw new RangeError('buildNoteCardsDocument: no plan has an elfNote');

  const body = splitIntoChunks(notes, CARDS_PER_SHEET).map(
    (sheetNotes) =>
      html`<section class="sheet">
        <div class="cards">${sheetNotes.map((note) => renderCard(note, elfName))}</div>
      </section>`,
  );
  const fileName =
    notes.length === 1 ? `Note card ${formatDate(firstNote.date, 'short')}` : 'Note cards';
  return createDocument({ fileName, styles: STYLES, body }, setup);
}
