import dayjs from 'dayjs';

import type { CaptureTime } from './platform';

// In order of preference. "DateTime" is the time of the last edit.
const EXIF_DATE_TAGS = ['DateTimeOriginal', 'DateTimeDigitized', 'DateTime'];
const EXIF_DATE_PATTERN = /^(\d{4})[:-](\d{2})[:-](\d{2})[ T]((?:[01]\d|2[0-3]):[0-5]\d)/;

// A camera whose clock was never set reports 1 January of 1970, 1980 or 2000.
const EARLIEST_DATE = '2000-01-02';

function parseExifDate(value: unknown): CaptureTime | null {
  const [, year, month, day, time] = EXIF_DATE_PATTERN.exec(String(value)) ?? [];
  if (!time) return null;

  const date = `${year}-${month}-${day}`;
  // dayjs rolls 31 February over into March, so only a real date survives the round trip.
  const isCalendarDate = dayjs(date).format('YYYY-MM-DD') === date;
  // One day of tolerance covers a photo taken in a later time zone.
  const isInFuture = dayjs(date).isAfter(dayjs().add(1, 'day'));
  return isCalendarDate && !isInFuture && date >= EARLIEST_DATE ? { date, time } : null;
}

/** Returns null when no EXIF tag holds a plausible date. */
export function readCaptureTime(exif?: Record<string, unknown> | null): CaptureTime | null {
  return EXIF_DATE_TAGS.map((tag) => parseExifDate(exif?.[tag])).find(Boolean) ?? null;
}
