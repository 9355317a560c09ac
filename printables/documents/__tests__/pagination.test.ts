import { mapRange } from '@/printables/kit';

import { type Entry, paginateEntries } from '../keepsake/pagination';

const AREA = { width: 17.4, height: 23.7 };

function createEntry(photoCount: number, note = ''): Entry {
  const photos = mapRange(photoCount, () => ({ dataUri: '', width: 4, height: 3, note }));
  return { overline: 'Monday', title: 'Zipline', elfNote: 'Whee!', photos };
}

function listPhotoCounts(entries: Entry[]): number[][] {
  return paginateEntries(entries, AREA).map((page) =>
    page.blocks.map(({ photos }) => photos.length),
  );
}

test('each day with photos starts its own page', () => {
  expect(listPhotoCounts([createEntry(1), createEntry(2)])).toEqual([[1], [2]]);
});

test('a day without photos shares a page with its neighbor', () => {
  expect(listPhotoCounts([createEntry(1), createEntry(0)])).toEqual([[1, 0]]);
});

test('many photos are spread evenly over pages', () => {
  expect(listPhotoCounts([createEntry(5)])).toEqual([[3], [2]]);
});

test('photos with long notes go two to a page', () => {
  expect(listPhotoCounts([createEntry(4, 'word '.repeat(60))])).toEqual([[2], [2]]);
});

test('the elf’s note appears only on the first page of its day', () => {
  const pages = paginateEntries([createEntry(5)], AREA);
  expect(pages.map((page) => page.blocks[0]?.elfNote.text)).toEqual(['“Whee!”', '']);
});
