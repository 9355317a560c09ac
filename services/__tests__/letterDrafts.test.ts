import { createMapStorage } from '@/test/support/memoryDevice';
import { buildFamily } from '@/test/support/records';

import { getLetterDraftKey, readLetterDraft, writeLetterDraft } from '../letterDrafts';
import { deleteOtherFamilies } from '../storage/recordStorage';

const DRAFT = { letterId: 'first-visit', editedText: 'Hello!' } as const;
const NEXT_SEASON = { seasonStart: '2028-12-01', seasonEnd: '2028-12-24' };
const family = buildFamily();
const key = getLetterDraftKey('user', family, 'arrival');

async function createStorageWithDraft() {
  const storage = createMapStorage(new Map(), {});
  await writeLetterDraft(storage, key, DRAFT);
  return storage;
}

it('keeps a draft when the season’s dates are edited', async () => {
  const editedKey = getLetterDraftKey('user', { ...family, seasonStart: '2027-11-28' }, 'arrival');
  expect(await readLetterDraft(await createStorageWithDraft(), editedKey)).toEqual(DRAFT);
});

it('has no draft in the next season', async () => {
  const nextFamily = { ...family, ...NEXT_SEASON, pastSeasons: [family] };
  const nextKey = getLetterDraftKey('user', nextFamily, 'arrival');
  expect(await readLetterDraft(await createStorageWithDraft(), nextKey)).toBeNull();
});

it('returns the draft of a reopened season that has a later past season', async () => {
  const reopenedFamily = { ...family, pastSeasons: [NEXT_SEASON] };
  const reopenedKey = getLetterDraftKey('user', reopenedFamily, 'arrival');
  expect(await readLetterDraft(await createStorageWithDraft(), reopenedKey)).toEqual(DRAFT);
});

it('deletes a draft when the user leaves the family', async () => {
  const storage = await createStorageWithDraft();
  await deleteOtherFamilies(storage, 'user', null);
  expect(await readLetterDraft(storage, key)).toBeNull();
});

it('reports a failed write', async () => {
  const storage = createMapStorage(new Map(), {});
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await writeLetterDraft(storage, key, DRAFT)).toMatchObject({
    failure: { kind: 'storage' },
  });
});
