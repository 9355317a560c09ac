import sharp from 'sharp';

import { listDifficulties } from '@/domain/children';
import { AGE_BANDS } from '@/domain/enums';
import { MAX_COUNT, MAX_LENGTH } from '@/domain/limits';
import { listSeasonDates } from '@/domain/season';
import { generateCraft, type GeneratedCraft } from '@/printables/crafts';
import type { PrintablePhoto } from '@/printables/documents';
import { getItem, mapRange } from '@/printables/kit';

const MARKUP_TEXT = '<b>&"';

const FILLERS = ['We found the elf asleep in a mitten. ', 'W', 'Hi\n', '🎄', 'WOW MOM ', '雪'];

/** Has exactly `length` code points. `variant` selects a filler that is hard to lay out. */
export function createLongText(length: number, variant: number): string {
  const ending = `end${variant}`;
  const filler = [...getItem(FILLERS, variant % FILLERS.length).repeat(length)];
  const fillerLength = length - MARKUP_TEXT.length - ending.length;
  return `${MARKUP_TEXT}${filler.slice(0, fillerLength).join('')}${ending}`;
}

export function createLongLine(length: number, variant: number): string {
  return createLongText(length, variant).replaceAll('\n', ' ');
}

const PHOTO_SIZES = [
  { width: 120, height: 160 },
  { width: 160, height: 120 },
  { width: 120, height: 160 },
  { width: 200, height: 50 },
];

export async function createPhoto(note: string, variant: number): Promise<PrintablePhoto> {
  const size = getItem(PHOTO_SIZES, variant % PHOTO_SIZES.length);
  const jpeg = await sharp({ create: { ...size, channels: 3, background: '#8a9bb0' } })
    .jpeg()
    .toBuffer();
  return { ...size, note, dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
}

/** One craft for each design in each age band that has it. */
export function listCraftOfEachDesign(): GeneratedCraft[] {
  const crafts = AGE_BANDS.flatMap((ageBand) =>
    listDifficulties(ageBand).flatMap((difficulty) =>
      mapRange(16, (seed) => generateCraft({ ageBand, difficulty, interests: [], seed })),
    ),
  );
  return [...new Map(crafts.map((craft) => [craft.designId + craft.ageBand, craft])).values()];
}

export const TYPICAL_FAMILY = {
  familyName: 'The Riveras',
  elfName: 'Pip',
  childNames: ['Mia', 'Leo'],
  season: { seasonStart: '2026-12-01', seasonEnd: '2026-12-24' },
};

const TYPICAL_NOTES = [
  'Boo, Mia! I am in a sock!',
  'I read Bear a story. He snored! Can you snore louder?',
  'Good morning, Mia and Leo! I have inspected your cereal, one piece at a time, and it took all night. Verdict: ZVNNZ. (Go back one letter.)',
];

export const TYPICAL_PLANS = listSeasonDates(TYPICAL_FAMILY.season).map((date, index) => ({
  date,
  spotTitle: 'Story time for the bears',
  location: 'Living room',
  props: ['Picture book', 'Teddy bear', 'Washcloth'].map((name) => ({ name, ready: index < 2 })),
  steps: ['Sit the bears in a half circle.', 'Lean the elf on an open book, facing them.'],
  elfNote: getItem(TYPICAL_NOTES, index % TYPICAL_NOTES.length),
}));

export const LARGEST_FAMILY = {
  familyName: createLongLine(MAX_LENGTH.familyName, 3),
  elfName: createLongLine(MAX_LENGTH.elfName, 1),
  childNames: mapRange(6, (index) => createLongLine(MAX_LENGTH.childName, index)),
  season: { seasonStart: '2026-11-10', seasonEnd: '2027-01-08' },
};

/** The second plan has every list at its limit, which makes it taller than a page. */
export const LARGEST_PLANS = listSeasonDates(LARGEST_FAMILY.season).map((date, index) => ({
  date,
  spotTitle: createLongLine(MAX_LENGTH.title, index),
  location: createLongLine(MAX_LENGTH.location, index),
  props: mapRange(index === 1 ? MAX_COUNT.props : 1, (variant) => ({
    name: createLongLine(MAX_LENGTH.prop, variant),
    ready: false,
  })),
  steps: mapRange(index === 1 ? MAX_COUNT.steps : 0, (variant) =>
    createLongLine(MAX_LENGTH.step, variant),
  ),
  elfNote: createLongText(MAX_LENGTH.elfNote, index),
}));
