import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createSystemSettings } from '../systemSettings';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.merrynook.app' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test('the app’s settings open by link on iOS and by intent on Android', async () => {
  await createSystemSettings().openSettings();

  expect({
    linkCount: jest.mocked(openSettings).mock.calls.length,
    intents: jest.mocked(startActivityAsync).mock.calls,
  }).toEqual(
    Platform.select({
      ios: { linkCount: 1, intents: [] },
      android: {
        linkCount: 0,
        intents: [
          ['android.settings.APPLICATION_DETAILS_SETTINGS', { data: 'package:com.merrynook.app' }],
        ],
      },
    }),
  );
});
