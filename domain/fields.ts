import { z } from 'zod';

import { countCodePoints } from './text';

// PostgreSQL cannot store NUL or an unpaired surrogate. With the u flag, a valid pair doesn't match.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

/** Multi-line text: trimmed, NFC-normalized, and at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string('Enter some text.')
    .trim()
    .normalize('NFC')
    .refine(isStorableText, 'One character can’t be saved. Try typing this again.')
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Single-line text, in which each run of whitespace becomes one space. */
export function createLineSchema(maxLength: number) {
  return z
    .string('Enter some text.')
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .pipe(createTextSchema(maxLength));
}

export function createRequiredLineSchema(maxLength: number, messageWhenBlank: string) {
  return createLineSchema(maxLength).refine((text) => text !== '', messageWhenBlank);
}

// PostgreSQL returns UUIDs in lower case, and ids are compared as strings.
export const idSchema = z.guid('This id is not a UUID.').toLowerCase();

/** A built-in idea's slug, or the UUID of a family's own idea. */
export const ideaIdSchema = z.string().regex(/^[\w-]{1,80}$/, 'This is not an idea’s id.');

const INVALID_DATE = 'Choose a real date.';

export const dateSchema = z.iso
  .date({ error: INVALID_DATE, abort: true })
  .refine((date) => date >= '1900' && date < '3000', { error: INVALID_DATE, abort: true });

export const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time of day.' });

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Choose a real date and time.', abort: true })
  .refine((timestamp) => timestamp >= '1900' && timestamp < '3000', INVALID_DATE)
  .transform((timestamp) => new Date(timestamp).toISOString());
