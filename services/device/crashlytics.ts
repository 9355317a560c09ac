import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './platform';
import { redactError } from './redactError';

type HermesRuntime = {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** getCrashlytics() installs a global handler that would upload each error's message. */
function redactUnhandledErrors(): void {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError('unhandled-error', error), isFatal),
  );
}

/** Crashlytics tracks only the `promise` polyfill, which Hermes does not use. */
function trackUnhandledRejections(reporter: CrashReporter): void {
  const runtime: HermesRuntime | null = typeof HermesInternal === 'object' ? HermesInternal : null;
  runtime?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reporter.reportError('unhandled-rejection', reason),
  });
}

/**
 * Installs the handlers for unhandled errors and rejections. Returns null when collection is
 * off, as in debug builds, where LogBox should keep showing complete errors.
 */
export function startCrashlytics(): CrashReporter | null {
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return null;

  const reporter: CrashReporter = {
    reportError: (kind, error) => recordError(crashlytics, redactError(kind, error)),
  };
  redactUnhandledErrors();
  trackUnhandledRejections(reporter);
  return reporter;
}
