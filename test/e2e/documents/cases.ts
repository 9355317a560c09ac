import { LETTERS } from '@/content/letters';
import { MAX_COUNT, MAX_LENGTH } from '@/domain/limits';
import { fillNames } from '@/domain/notes';
import { generateColoringPage } from '@/printables/coloring';
import { generateCraft } from '@/printables/crafts';
import {
  buildColoringDocument,
  buildCraftDocument,
  buildCraftTemplateDocument,
  buildKeepsakeDocument,
  buildLetterDocument,
  buildNoteCardsDocument,
  buildPhotoDocument,
  buildSeasonPlanDocument,
  MAX_LETTER_LENGTH,
  type PageSetup,
  type PrintableDocument,
} from '@/printables/documents';
import { getItem, mapRange } from '@/printables/kit';

import {
  createLongLine,
  createLongText,
  createPhoto,
  LARGEST_FAMILY,
  LARGEST_PLANS,
  TYPICAL_FAMILY,
  TYPICAL_PLANS,
} from './samples';

type DocumentCase = {
  name: string;
  buildDocument(setup: PageSetup): PrintableDocument | Promise<PrintableDocument>;
  /** Absent where text flows over pages, since the count then depends on the installed fonts. */
  expectedPageCount?: number;
  expectedTexts: string[];
};

const COLORING_OPTIONS = { theme: 'tree', complexity: 'detailed', seed: 1 } as const;
const CRAFT = generateCraft({ ageBand: '9–12', difficulty: 'hard', interests: ['space'], seed: 1 });

const LARGEST_CRAFT = {
  ...CRAFT,
  title: createLongLine(MAX_LENGTH.title, 1),
  materials: mapRange(MAX_COUNT.materials, (index) => createLongLine(MAX_LENGTH.material, index)),
  steps: mapRange(MAX_COUNT.steps, (index) => createLongLine(MAX_LENGTH.step, index)),
};

const ARRIVAL_TEXT = fillNames(getItem(LETTERS, 0).body, TYPICAL_FAMILY);
const LONGEST_PHOTO_NOTES = mapRange(6, (index) => createLongText(MAX_LENGTH.photoNote, index));
const LONGEST_ELF_NOTES = LARGEST_PLANS.map((plan) => plan.elfNote);
const LONGEST_TITLES = LARGEST_PLANS.map((plan) => plan.spotTitle);

/** `photoNotes` lists the notes of each day's photos, starting with the first day. */
function addPhotos(plans: typeof TYPICAL_PLANS, photoNotes: string[][]) {
  return Promise.all(
    plans.map(async (plan, dayIndex) => ({
      ...plan,
      photos: await Promise.all(
        (photoNotes[dayIndex] ?? []).map((note, index) => createPhoto(note, dayIndex + index)),
      ),
    })),
  );
}

export const DOCUMENT_CASES: DocumentCase[] = [
  {
    name: 'a coloring page',
    buildDocument: (setup) =>
      buildColoringDocument(
        { ...COLORING_OPTIONS, svg: generateColoringPage(COLORING_OPTIONS) },
        setup,
      ),
    expectedPageCount: 1,
    expectedTexts: [],
  },
  {
    name: 'a craft',
    buildDocument: (setup) => buildCraftDocument(CRAFT, setup),
    expectedPageCount: 2,
    expectedTexts: [CRAFT.title, ...CRAFT.materials, ...CRAFT.steps],
  },
  {
    name: 'the largest craft',
    buildDocument: (setup) => buildCraftDocument(LARGEST_CRAFT, setup),
    expectedTexts: [LARGEST_CRAFT.title, ...LARGEST_CRAFT.materials, ...LARGEST_CRAFT.steps],
  },
  {
    name: 'a craft template',
    buildDocument: (setup) => buildCraftTemplateDocument(CRAFT, setup),
    expectedPageCount: 1,
    expectedTexts: [],
  },
  {
    name: 'a season plan',
    buildDocument: (setup) =>
      buildSeasonPlanDocument(
        {
          ...TYPICAL_FAMILY,
          plans: TYPICAL_PLANS.slice(0, 12),
          assigneeNames: { '2026-12-02': 'Sam' },
        },
        setup,
      ),
    expectedTexts: ['The Riveras', 'Sam’s night', 'Nothing planned'],
  },
  {
    name: 'the largest season plan',
    buildDocument: (setup) =>
      buildSeasonPlanDocument({ ...LARGEST_FAMILY, plans: LARGEST_PLANS }, setup),
    // The second day spans a page break, where the text of its two columns interleaves.
    expectedTexts: [LARGEST_FAMILY.elfName, ...LONGEST_TITLES, ...LONGEST_ELF_NOTES.slice(2)],
  },
  {
    name: 'one note card',
    buildDocument: (setup) =>
      buildNoteCardsDocument({ ...TYPICAL_FAMILY, plans: TYPICAL_PLANS.slice(0, 1) }, setup),
    expectedPageCount: 1,
    expectedTexts: ['Boo, Mia! I am in a sock!'],
  },
  {
    name: 'a season of note cards',
    buildDocument: (setup) =>
      buildNoteCardsDocument({ ...TYPICAL_FAMILY, plans: TYPICAL_PLANS }, setup),
    expectedPageCount: 4,
    expectedTexts: ['Boo, Mia! I am in a sock!', 'Love, Pip'],
  },
  {
    name: 'the largest set of note cards',
    buildDocument: (setup) =>
      buildNoteCardsDocument({ ...LARGEST_FAMILY, plans: LARGEST_PLANS }, setup),
    expectedPageCount: 10,
    expectedTexts: LONGEST_ELF_NOTES,
  },
  {
    name: 'an arrival letter',
    buildDocument: (setup) =>
      buildLetterDocument({ ...TYPICAL_FAMILY, occasion: 'arrival', text: ARRIVAL_TEXT }, setup),
    expectedPageCount: 1,
    expectedTexts: [ARRIVAL_TEXT],
  },
  ...['sentences', 'one word', 'line breaks', 'emoji'].map((filler, variant): DocumentCase => {
    const text = createLongText(MAX_LETTER_LENGTH, variant);
    return {
      name: `the longest goodbye letter of ${filler}`,
      buildDocument: (setup) =>
        buildLetterDocument({ ...LARGEST_FAMILY, occasion: 'goodbye', text }, setup),
      expectedPageCount: 1,
      expectedTexts: [text, LARGEST_FAMILY.elfName],
    };
  }),
  {
    name: 'a keepsake book',
    async buildDocument(setup) {
      const note = 'Leo found him first and read along.';
      const photoNotes = [[note], [''], [], [note, ''], ['', note, ''], [note, '', '', note]];
      const days = await addPhotos(TYPICAL_PLANS.slice(0, 11), photoNotes);
      const otherPhotos = [await createPhoto('Cocoa with Grandma', 0), await createPhoto('', 0)];
      return buildKeepsakeDocument({ ...TYPICAL_FAMILY, days, otherPhotos }, setup);
    },
    expectedPageCount: 8,
    expectedTexts: ['for Mia and Leo', 'Story time for the bears', 'Cocoa with Grandma'],
  },
  {
    name: 'the largest keepsake book',
    async buildDocument(setup) {
      const shortNotes = mapRange(4, (index) => createLongText(160, index));
      const photoNotes = [
        [],
        LONGEST_PHOTO_NOTES,
        [],
        shortNotes,
        [getItem(LONGEST_PHOTO_NOTES, 3)],
      ];
      const days = await addPhotos(LARGEST_PLANS, photoNotes);
      return buildKeepsakeDocument({ ...LARGEST_FAMILY, days, otherPhotos: [] }, setup);
    },
    expectedTexts: [
      ...LARGEST_FAMILY.childNames,
      ...LONGEST_TITLES,
      ...LONGEST_ELF_NOTES,
      ...LONGEST_PHOTO_NOTES,
    ],
  },
  {
    name: 'a photo',
    async buildDocument(setup) {
      const photo = await createPhoto(getItem(LONGEST_PHOTO_NOTES, 0), 0);
      return buildPhotoDocument({ photo, date: '2026-12-05', title: 'Zipline' }, setup);
    },
    expectedPageCount: 1,
    expectedTexts: ['Zipline', getItem(LONGEST_PHOTO_NOTES, 0)],
  },
];
