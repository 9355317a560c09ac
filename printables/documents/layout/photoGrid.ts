import { mapRange, PALETTE } from '@/printables/kit';

import { splitIntoChunks } from './chunks';
import { html, type Markup } from './html';
import { formatSizeStyle, type Size } from './page';
import { type FittedText, fitText, renderFittedText } from './textFitting';

/** `width` and `height` are in pixels. Only their ratio matters. */
export type PrintablePhoto = Size & { dataUri: string; note: string };

type Cell = { photo: PrintablePhoto; width: number; imageSize: Size; caption: FittedText };

export type PhotoGrid = { rows: Cell[][]; height: number };

const GAP = 0.5;
const MAT_WIDTH = 0.22;
const CAPTION_GAP = 0.25;
const MAX_CAPTION_HEIGHT_RATIO = 0.35;

export const PHOTO_GRID_STYLES = `
  .photo-row { display: flex; justify-content: space-between; }
  .photo-row + .photo-row { margin-top: ${GAP}rem; }
  .photo { text-align: center; }
  .photo img {
    box-sizing: content-box;
    margin: 0 auto;
    padding: ${MAT_WIDTH - 0.03}rem;
    border: 0.03rem solid ${PALETTE.gold};
    border-radius: 0.1rem;
  }
  .photo p { margin-top: ${CAPTION_GAP}rem; }`;

function layOutCell(photo: PrintablePhoto, { width, height }: Size, fontSize: number): Cell {
  const captionBox = { width, height: height * MAX_CAPTION_HEIGHT_RATIO };
  const caption = fitText(photo.note, captionBox, fontSize);
  const scale = Math.min(
    (width - 2 * MAT_WIDTH) / photo.width,
    (height - 2 * MAT_WIDTH - CAPTION_GAP - caption.height) / photo.height,
  );
  const imageSize = { width: photo.width * scale, height: photo.height * scale };
  return { photo, width, imageSize, caption };
}

function layOutRows(photos: readonly PrintablePhoto[], area: Size, columnCount: number): Cell[][] {
  const rows = splitIntoChunks(photos, columnCount);
  const height = (area.height + GAP) / rows.length - GAP;
  const fontSize = photos.length === 1 ? 0.48 : 0.38;
  return rows.map((row) => {
    const width = (area.width + GAP) / row.length - GAP;
    return row.map((photo) => layOutCell(photo, { width, height }, fontSize));
  });
}

function getSmallestImageArea(rows: Cell[][]): number {
  return Math.min(...rows.flat().map(({ imageSize }) => imageSize.width * imageSize.height));
}

function renderCell({ photo, width, imageSize, caption }: Cell): Markup {
  return html`<figure class="photo" style="width: ${width.toFixed(3)}rem">
    <img alt="" style="${formatSizeStyle(imageSize)}" src="${photo.dataUri}" />
    ${renderFittedText(caption)}
  </figure>`;
}

function getRowHeight(row: Cell[]): number {
  return Math.max(...row.map(({ imageSize, caption }) => imageSize.height + caption.height));
}

/** Arranges uncropped `photos` and their notes within `area`, in the grid that shows them largest. */
export function layOutPhotoGrid(photos: readonly PrintablePhoto[], area: Size): PhotoGrid {
  const [rows = []] = mapRange(photos.length, (index) => layOutRows(photos, area, index + 1)).sort(
    (first, second) => getSmallestImageArea(second) - getSmallestImageArea(first),
  );
  const rowSpacing = 2 * MAT_WIDTH + CAPTION_GAP + GAP;
  return { rows, height: rows.reduce((sum, row) => sum + getRowHeight(row) + rowSpacing, 0) };
}

export function renderPhotoGrid({ rows }: PhotoGrid): Markup[] {
  return rows.map((row) => html`<div class="photo-row">${row.map(renderCell)}</div>`);
}
