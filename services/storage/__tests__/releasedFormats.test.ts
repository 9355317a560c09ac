import { getLetterDraftKey, readLetterDraft } from '@/services/letterDrafts';
import { createMemoryBackend } from '@/test/memoryBackend';
import { createMapStorage, createMemoryDevice } from '@/test/support/memoryDevice';
import { buildFamily } from '@/test/support/records';

// What a released app has stored. Never edit it: make the code read it, or migrate it.
import formatVersion1 from './formatVersion1.json';

async function launchFromVersion1() {
  const device = createMemoryDevice();
  for (const [key, value] of Object.entries(formatVersion1)) device.entries.set(key, value);
  device.setToken('stored-token');
  return device.launchSession(createMemoryBackend());
}

it('opens the records, unsent edits and alerts of format version 1', async () => {
  expect((await launchFromVersion1()).store.getState()).toMatchObject({
    data: {
      family: { elfName: 'Pip' },
      children: [{ name: 'Mia' }],
      ideas: [{ title: 'Tuba solo' }],
      dayPlans: [{ spotTitle: 'Zipline' }, { spotTitle: 'Snow angel' }],
      photos: [{ note: 'Found!' }],
      crafts: [{ title: 'Crown' }],
      coloringPages: [{ theme: 'tree' }],
    },
    outbox: [{ operation: { type: 'createDayPlan' } }],
    alerts: [{ kind: 'rejected', text: 'Sock nap' }],
  });
});

it('opens the saved artwork of format version 1', async () => {
  const session = await launchFromVersion1();
  const [page] = session.store.getState().data.coloringPages;
  expect(await session.loadArtwork('coloringPages', page.id)).toEqual({
    ok: true,
    value: { svg: '<svg/>' },
  });
});

it.each([
  ['arrival', 'first-visit'],
  ['arrival', 'returning'],
  ['arrival', 'late-arrival'],
  ['goodbye', 'until-next-year'],
  ['goodbye', 'last-goodbye'],
] as const)('opens an edited %s letter "%s" of format version 1', async (occasion, letterId) => {
  const storedKey = `merrynook/v1/users/USER/families/FAMILY/letters/1/${occasion}`;
  const storedValue = `{"letterId":"${letterId}","editedText":"Hello!"}`;
  const storage = createMapStorage(new Map([[storedKey, storedValue]]), {});
  const pastSeasons = [{ seasonStart: '2026-12-01', seasonEnd: '2026-12-24' }];
  const key = getLetterDraftKey('USER', buildFamily({ id: 'FAMILY', pastSeasons }), occasion);

  expect(await readLetterDraft(storage, key)).toEqual({ letterId, editedText: 'Hello!' });
});
