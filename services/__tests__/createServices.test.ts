import { buildSignUp } from '@/test/support/inputs';

import { setUpDevice } from '../notifications/__tests__/fakeDevice';

async function expireSession({ backend, platform, session }) {
  await backend.authorize(await platform.tokenStore.readToken()).logOut();
  await session.synchronize();
}

describe.each([
  ['a sign-out', ({ session }) => session.signOut()],
  ['an expired session', expireSession],
])('the user who follows %s', (_description, endSession) => {
  let device;
  beforeEach(async () => {
    device = await setUpDevice();
    await device.preferences.updatePreferences({
      showsNotificationDetails: true,
      savesPhotoLocation: true,
    });
    await endSession(device);
    await device.session.signUp(buildSignUp());
  });

  it('inherits no privacy choices', () => {
    expect(device.preferences.store.getState()).toMatchObject({
      showsNotificationDetails: false,
      savesPhotoLocation: false,
    });
  });

  it('inherits no cached pictures', () => {
    expect(device.platform.files.clearCaches).toHaveBeenCalled();
  });
});
