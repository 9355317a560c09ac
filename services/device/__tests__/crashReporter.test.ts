import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '../crashReporter';
import { startCrashlytics } from '../crashlytics';
import { redactError } from '../redactError';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasFirebase: false } } }));

const HERMES_FRAMES = [
  '    at savePlan (address at index.android.bundle:1:4521)',
  '    at forEach (native)',
];

const crashlyticsHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

function createPrivateError() {
  const error = new TypeError('Bad note for Maya\n    at sam@example.com:21:00', {
    cause: 'token',
  });
  error.stack = [String(error), ...HERMES_FRAMES].join('\n');
  return Object.assign(error, { config: { headers: { Authorization: 'Bearer token' } } });
}

function startReporter({ isCollectionEnabled = true } = {}) {
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled: isCollectionEnabled };
  });
  return startCrashlytics();
}

function listRecordedMessages() {
  return jest.mocked(recordError).mock.calls.map(([, error]) => error.message);
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
});

test('a redacted error keeps only its kind, class and stack frames', () => {
  const redacted = redactError('sync-failure', createPrivateError());
  expect(redacted.stack.split('\n')).toEqual(['Error: sync-failure: TypeError', ...HERMES_FRAMES]);
  expect(Object.getOwnPropertyNames(redacted).sort()).toEqual(['message', 'stack']);
});

test.each(['Maya', { note: 'Maya' }, null, Object.assign(new Error(), { name: 'Maya' })])(
  'nothing of thrown value %# is kept',
  (value) => {
    const redacted = redactError('unhandled-rejection', value);
    expect(redacted.message).toBe('unhandled-rejection: UnknownError');
    expect(redacted.stack).not.toContain('Maya');
  },
);

test('a reported error is redacted before Crashlytics records it', () => {
  startReporter().reportError('sync-failure', createPrivateError());
  expect(listRecordedMessages()).toEqual(['sync-failure: TypeError']);
});

test('an unhandled error is redacted before the Crashlytics handler gets it', () => {
  startReporter();
  ErrorUtils.getGlobalHandler()(createPrivateError(), true);
  expect(crashlyticsHandler.mock.calls).toEqual([[new Error('unhandled-error: TypeError'), true]]);
});

test('an unhandled rejection on Hermes is recorded', () => {
  startReporter();
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, createPrivateError());
  expect(listRecordedMessages()).toEqual(['unhandled-rejection: TypeError']);
});

test('a debug build keeps the default error handling', () => {
  startReporter({ isCollectionEnabled: false });
  expect(ErrorUtils.getGlobalHandler()).toBe(crashlyticsHandler);
  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});

test('a build without Firebase files never loads Firebase', async () => {
  jest.spyOn(console, 'warn');
  createCrashReporter().reportError('sync-failure', new Error());
  await new Promise((resolve) => setTimeout(resolve));
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
