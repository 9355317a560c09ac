import axios from 'axios';

import { createHttpBackend } from '../httpBackend';

describe('a 204 response to a pull', () => {
  const backend = createHttpBackend('').authorize('token');
  beforeEach(() => {
    jest.spyOn(axios, 'request').mockResolvedValue({ status: 204 });
  });

  it('means that nothing has changed since the cursor', async () => {
    expect(await backend.getChanges('family-id', '1.a')).toEqual({ ok: true, value: null });
  });

  it('is not the API’s when the request had no cursor', async () => {
    expect(await backend.getChanges('family-id', null)).toMatchObject({
      failure: { kind: 'unavailable' },
    });
  });
});
