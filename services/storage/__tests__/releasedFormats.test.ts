import { createMemoryBackend } from '@/test/memoryBackend';
import { createMemoryDevice } from '@/test/support/memoryDevice';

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
