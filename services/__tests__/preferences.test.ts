import { createMapStorage } from '@/test/support/memoryDevice';

import { createPreferences } from '../preferences';

it('keeps the stored preferences when one changes after a failed read', async () => {
  const storage = createMapStorage(new Map(), {});
  await createPreferences(storage).updatePreferences({ areNotificationsEnabled: false });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('EIO'));
  const preferences = createPreferences(storage);
  await Promise.allSettled([preferences.restorePreferences()]);
  await preferences.updatePreferences({ appearance: 'dark' });

  const relaunched = createPreferences(storage);
  await relaunched.restorePreferences();
  expect(relaunched.store.getState()).toMatchObject({
    areNotificationsEnabled: false,
    appearance: 'dark',
  });
});
