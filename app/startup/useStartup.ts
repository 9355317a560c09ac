import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSessionState';
import { startPolling } from '@/services/sync/polling';

const MAX_IDLE_WAIT_MS = 3000;

/** Returns true once the fonts and the stored session have loaded. Syncing starts after that. */
export function useStartup(): boolean {
  const { session, startServices, startNotifications } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionLoaded = useSessionState((state) => state.status !== 'loading');
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();

    let stopPolling: (() => void) | undefined;
    function startBackgroundWork() {
      stopPolling = startPolling(session.synchronize);
      void startServices().then(startNotifications);
    }
    const idleHandle = requestIdleCallback(startBackgroundWork, { timeout: MAX_IDLE_WAIT_MS });
    return () => {
      cancelIdleCallback(idleHandle);
      stopPolling?.();
    };
  }, [isReady, session, startServices, startNotifications]);

  return isReady;
}
