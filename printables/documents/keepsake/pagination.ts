import { countCodePoints } from '@/domain/text';

import { splitIntoChunks } from '../layout/chunks';
import type { Size } from '../layout/page';
import { layOutPhotoGrid, type PhotoGrid, type PrintablePhoto } from '../layout/photoGrid';
import { type FittedText, fitText } from '../layout/textFitting';

export type Entry = {
  overline: string;
  title: string;
  elfNote: string;
  photos: readonly PrintablePhoto[];
};

/** The part of an entry that is on one page. */
export type Block = {
  overline: string;
  title: FittedText;
  elfNote: FittedText;
  photos: readonly PrintablePhoto[];
  headingHeight: number;
};

/** At most one block has photos, and `photoGrid` is its layout. */
type Page = { blocks: Block[]; photoGrid: PhotoGrid; unusedHeight: number };

export const MOTIF_SIZE = { width: 2.4, height: 2.4 };
export const MOTIF_GAP = 0.6;
export const HEADING_PADDING = 0.35;

const OVERLINE_HEIGHT = 0.45;
const MIN_SINGLE_PHOTO_HEIGHT = 13;
const MIN_PHOTO_GRID_HEIGHT = 15;
const MAX_SHORT_NOTE_LENGTH = 160;

function splitPhotos(photos: readonly PrintablePhoto[]): PrintablePhoto[][] {
  if (photos.length === 0) return [[]];
  const hasLongNote = photos.some(({ note }) => countCodePoints(note) > MAX_SHORT_NOTE_LENGTH);
  const pageCount = Math.ceil(photos.length / (hasLongNote ? 2 : 4));
  return splitIntoChunks(photos, Math.ceil(photos.length / pageCount));
}

function createBlocks(entry: Entry, pageWidth: number): Block[] {
  const width = pageWidth - MOTIF_SIZE.width - MOTIF_GAP;
  const title = fitText(entry.title, { width, height: 1.9 }, 0.85);
  const quotation = entry.elfNote.trim() && `“${entry.elfNote.trim()}”`;
  return splitPhotos(entry.photos).map((photos, index) => {
    const elfNote = fitText(index === 0 ? quotation : '', { width, height: 3.4 }, 0.48);
    const textHeight = OVERLINE_HEIGHT + title.height + elfNote.height;
    const headingHeight = Math.max(textHeight, MOTIF_SIZE.height) + 2 * HEADING_PADDING;
    return { overline: entry.overline, title, elfNote, photos, headingHeight };
  });
}

function getRemainingHeight(blocks: readonly Block[], area: Size): number {
  return blocks.reduce((height, block) => height - block.headingHeight, area.height);
}

function canSharePage(blocks: readonly Block[], area: Size): boolean {
  const [photoBlock, secondPhotoBlock] = blocks.filter((block) => block.photos.length > 0);
  const remainingHeight = getRemainingHeight(blocks, area);
  if (secondPhotoBlock) return false;
  if (!photoBlock) return remainingHeight >= 0;
  const isSinglePhoto = photoBlock.photos.length === 1;
  return remainingHeight >= (isSinglePhoto ? MIN_SINGLE_PHOTO_HEIGHT : MIN_PHOTO_GRID_HEIGHT);
}

/** Keeps `entries` in order. Entries without photos share pages with their neighbors. */
export function paginateEntries(entries: readonly Entry[], area: Size): Page[] {
  const pages: Block[][] = [];
  for (const block of entries.flatMap((entry) => createBlocks(entry, area.width))) {
    const lastPage = pages.at(-1);
    if (lastPage && canSharePage([...lastPage, block], area)) lastPage.push(block);
    else pages.push([block]);
  }
  return pages.map((blocks) => {
    const height = getRemainingHeight(blocks, area);
    const photos = blocks.flatMap((block) => block.photos);
    const photoGrid = layOutPhotoGrid(photos, { width: area.width, height });
    return { blocks, photoGrid, unusedHeight: height - photoGrid.height };
  });
}
