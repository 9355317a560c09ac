import { type CalendarDate, formatDate } from '@/domain/dates';

import { ENTRY_STYLES, renderEntryPages } from './keepsake/entryPages';
import { createDocument, type PageSetup, type PrintableDocument, SHEET_SIZES } from './layout/page';
import type { PrintablePhoto } from './layout/photoGrid';

type PrintablePhotoPage = {
  photo: PrintablePhoto;
  date: CalendarDate;
  /** The spot title of the photo's day, if it has one. */
  title?: string;
};

/** One page in the keepsake book's design. */
export function buildPhotoDocument(
  { photo, date, title = '' }: PrintablePhotoPage,
  setup: PageSetup,
): PrintableDocument {
  const overline = formatDate(date, 'full');
  const entry = { overline, title, elfNote: '', photos: [photo] };
  return createDocument(
    {
      fileName: `Photo ${overline}`,
      styles: ENTRY_STYLES,
      body: renderEntryPages([entry], SHEET_SIZES[setup.paperSize]),
    },
    setup,
  );
}
