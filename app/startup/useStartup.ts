import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSessionState';
import { startPolling } from '@/services/sync/polling';

/** Returns true once the fonts and the stored session have loaded, and then starts polling. */
export function useStartup(): boolean {
  const { session } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionLoaded = useSessionState((state) => state.status !== 'loading');
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    return startPolling(session.synchronize);
  }, [isReady, session]);

  return isReady;
}
