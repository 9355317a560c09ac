import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createDialogGuard } from './dialogGuard';
import type { SystemSettings } from './platform';

async function openAndroidSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export function createSystemSettings(): SystemSettings {
  const runUnlessOpen = createDialogGuard();

  return {
    openSettings: () =>
      runUnlessOpen(Platform.OS === 'android' ? openAndroidSettings : openSettings),
  };
}
