import { loadAsync as loadFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { UiProvider } from '@/components/ui/UiProvider';
import { FONT_ASSETS } from '@/constants/fonts';
import { usePreference } from '@/hooks/usePreference';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { createServices } from '@/services/createServices';
import type { DevicePlatform } from '@/services/device/platform';

import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './startup/ErrorBoundary';
import { useStartup } from './startup/useStartup';

function AppContent() {
  const { platform } = useServices();
  const appearance = usePreference('appearance');
  const isReady = useStartup();
  if (!isReady) return null;

  return (
    <UiProvider appearance={appearance}>
      <ErrorBoundary crashReporter={platform.crashReporter}>
        <RootNavigator />
      </ErrorBoundary>
    </UiProvider>
  );
}

/** Call at module scope: a background launch runs the refresh task without mounting anything. */
export function createApp(platform: DevicePlatform): ComponentType {
  const services = createServices(platform);
  platform.backgroundRefresh.setTask(services.refreshInBackground);
  void preventAutoHideAsync();
  // Fonts load while storage is read. useStartup waits for both, and handles a font error.
  void Promise.allSettled([loadFonts(FONT_ASSETS), services.startServices()]);

  return function App() {
    return (
      <ServicesContext value={services}>
        <AppContent />
      </ServicesContext>
    );
  };
}
