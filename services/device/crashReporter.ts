import Constants from 'expo-constants';

import type { CrashReporter } from './platform';

async function loadReporter(): Promise<CrashReporter | null> {
  // Importing React Native Firebase throws in a build that does not link it.
  if (Constants.expoConfig?.extra?.hasFirebase !== true) return null;
  const { startCrashlytics } = await import('./crashlytics');
  return startCrashlytics();
}

/** Reports through Crashlytics in a build with Firebase files, and does nothing otherwise. */
export function createCrashReporter(): CrashReporter {
  const pendingReporter = loadReporter().catch((error: unknown) => {
    console.warn('Crashlytics failed to start.', error);
    return null;
  });

  return {
    reportError(kind, error) {
      void pendingReporter.then((reporter) => reporter?.reportError(kind, error));
    },
  };
}
