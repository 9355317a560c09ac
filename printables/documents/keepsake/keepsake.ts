import { type CalendarDate, formatDate, getYear } from '@/domain/dates';
import { formatSeasonYears, type Season } from '@/domain/season';

import {
  createDocument,
  type PageSetup,
  type PrintableDocument,
  SHEET_SIZES,
} from '../layout/page';
import type { PrintablePhoto } from '../layout/photoGrid';
import { COVER_STYLES, renderCover } from './cover';
import { ENTRY_STYLES, renderEntryPages } from './entryPages';
import type { Entry } from './pagination';

/** A child reads the book, so a day has no field for the parents' steps or props. */
type KeepsakeDay = {
  date: CalendarDate;
  /** Empty for a date that has photos but no plan, as is `elfNote`. */
  spotTitle: string;
  elfNote: string;
  photos: readonly PrintablePhoto[];
};

export type PrintableKeepsake = {
  familyName: string;
  elfName: string;
  childNames: readonly string[];
  season: Season;
  /** In any order. A day with no title, note or photo is left out. */
  days: readonly KeepsakeDay[];
  /** Photos that belong to no day. They follow the last day. */
  otherPhotos: readonly PrintablePhoto[];
};

function listEntries({ days, otherPhotos }: PrintableKeepsake): Entry[] {
  const dayEntries = days
    .filter((day) => day.spotTitle !== '' || day.elfNote !== '' || day.photos.length > 0)
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ date, spotTitle, elfNote, photos }) => ({
      overline: formatDate(date, 'long'),
      title: spotTitle,
      elfNote,
      photos,
    }));
  if (otherPhotos.length === 0) return dayEntries;
  return [
    ...dayEntries,
    { overline: 'Along the way', title: 'More merry moments', elfNote: '', photos: otherPhotos },
  ];
}

export function buildKeepsakeDocument(
  keepsake: PrintableKeepsake,
  setup: PageSetup,
): PrintableDocument {
  const sheet = SHEET_SIZES[setup.paperSize];
  const years = formatSeasonYears(keepsake.season);
  return createDocument(
    {
      fileName: `Keepsake book ${getYear(keepsake.season.seasonStart)}`,
      styles: COVER_STYLES + ENTRY_STYLES,
      body: [
        renderCover({ ...keepsake, years }, sheet),
        renderEntryPages(listEntries(keepsake), sheet),
      ],
    },
    setup,
  );
}
