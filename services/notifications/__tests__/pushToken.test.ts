import type { Session } from '@/services/session/createSession';

import { changeAppState, setUpDevice, waitUntilIdle } from './fakeDevice';

const getPushToken = (session: Session) => session.store.getState().user?.pushToken;

describe('the push token', () => {
  it('is saved on the account after signing in', async () => {
    const { session } = await setUpDevice();
    expect(getPushToken(session)).toBe('first-token');
  });

  it('is not sent again while it is unchanged', async () => {
    const { session } = await setUpDevice();
    const updateAccount = jest.spyOn(session, 'updateAccount');
    await changeAppState('active');
    expect(updateAccount).not.toHaveBeenCalled();
  });

  it('is saved on the next return to the app after a failed request', async () => {
    const { session, platform, backend } = await setUpDevice();
    platform.pushGateway.register.mockResolvedValue('second-token');
    backend.switches.isOffline = true;
    await changeAppState('active');
    backend.switches.isOffline = false;
    await changeAppState('active');
    expect(getPushToken(session)).toBe('second-token');
  });

  it('is withdrawn when notifications are turned off', async () => {
    const { session, preferences } = await setUpDevice();
    await preferences.updatePreferences({ areNotificationsEnabled: false });
    await waitUntilIdle();
    expect(getPushToken(session)).toBeNull();
  });
});
