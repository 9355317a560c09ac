import { STORAGE_FAILURE } from '@/services/result';

import { getSyncStatus } from '../syncStatus';

describe('getSyncStatus', () => {
  it('gives the server’s reason for a rate limit', () => {
    const failure = { kind: 'rateLimited', message: 'Try again in 5 minutes.' } as const;
    expect(getSyncStatus(failure, null).message).toContain(failure.message);
  });

  it('does not claim that everything is saved after a storage failure', () => {
    expect(getSyncStatus(STORAGE_FAILURE, null).message).toBe(STORAGE_FAILURE.message);
  });

  it('is not up to date while a photo exists only on this device', () => {
    const unsentWork = { changeCount: 0, photoCount: 1, description: '1 photo' };
    expect(getSyncStatus(null, unsentWork).title).toBe('Photos to upload');
  });
});
