import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState, Linking, Platform, Share } from 'react-native';

import { addDays, toCalendarDate } from '@/domain/dates';
import { keychain, nativeModules, pendingNotifications } from '@/test/jest/nativeModules';
import { createMemoryBackend } from '@/test/memoryBackend';
import { buildPlanCreation, buildSignUp, FAMILY_DETAILS } from '@/test/support/inputs';
import { createMemoryDevice } from '@/test/support/memoryDevice';
import { unwrapValue } from '@/test/support/results';

// Runs index.ts with the real Expo adapters and screens. Only native code and the API are fakes.

const mockBackend = createMemoryBackend();

jest.mock('@/services/backend/httpBackend', () => ({ createHttpBackend: () => mockBackend }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.config').default }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });

// The test renderer has no native views for Reanimated and the bottom sheet to attach to.
const VIEW_HANDLE_WARNING_PATTERN = /animatedRef is not initialized|scrollable node handle/;

const PLAN_DATE = addDays(toCalendarDate(new Date()), 3);
const LOGIN = buildSignUp();

function loadEntryPoint() {
  Object.assign(globalThis.expo.modules, nativeModules);
  AppState.currentState = 'active';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

const App = loadEntryPoint();

/** The same user on another device, which sets up the family and observes the server. */
let otherSession;

async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

async function openSignedInApp() {
  render(<App />);
  if (keychain.size > 0) return;
  fireEvent.changeText(await screen.findByLabelText('E-mail'), LOGIN.email);
  fireEvent.changeText(screen.getByLabelText('Password'), LOGIN.password);
  await pressControl('button', 'Sign in');
}

beforeAll(() => {
  // Polling and uploads update the screens on their own schedule, outside any act() call.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { warn } = console;
  jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
    if (!VIEW_HANDLE_WARNING_PATTERN.test(message)) warn(message, ...details);
  });
});

beforeAll(async () => {
  otherSession = await createMemoryDevice().launchSession(mockBackend);
  const season = { seasonStart: PLAN_DATE, seasonEnd: addDays(PLAN_DATE, 2) };
  await unwrapValue(otherSession.signUp(LOGIN));
  await unwrapValue(otherSession.createFamily({ ...FAMILY_DETAILS, ...season }));
  await unwrapValue(otherSession.synchronize());
  for (const [index, spotTitle] of ['Sock slide', 'Cereal bath'].entries()) {
    const date = addDays(PLAN_DATE, index);
    await unwrapValue(otherSession.dispatch(buildPlanCreation({ date, spotTitle })));
  }
  await unwrapValue(otherSession.synchronize());
});

test('a signed-in app schedules a reminder for a planned day', async () => {
  await openSignedInApp();
  await waitFor(() => {
    const reminder = [...pendingNotifications.values()].find(
      ({ content }) => content.data.date === PLAN_DATE,
    );
    expect(reminder?.trigger.type).toBe('date');
  });
});

test('a signed-in app registers the background refresh', async () => {
  await openSignedInApp();
  await waitFor(() =>
    expect(nativeModules.ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalled(),
  );
});

test('a suggestion reaches the server', async () => {
  await openSignedInApp();
  await pressControl('button', /^Suggest for/);

  await waitFor(async () => {
    await otherSession.synchronize();
    expect(otherSession.store.getState().data.dayPlans).toHaveLength(3);
  });
});

test('a launch from a reminder opens its day', async () => {
  const notification = { request: { content: { data: { date: PLAN_DATE } } } };
  nativeModules.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValueOnce({
    notification,
  });
  await openSignedInApp();

  expect(await screen.findByDisplayValue('Sock slide')).toBeOnTheScreen();
});

test('a plan is shared as text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openSignedInApp();
  await pressControl('button', /: Sock slide/);
  await pressControl('button', 'Share');

  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining('Sock slide') });
});

test('a photo from the camera is uploaded', async () => {
  await openSignedInApp();
  await pressControl('button', /: Cereal bath/);
  await pressControl('button', 'Add photo');
  await pressControl('button', /^Camera/);

  await waitFor(async () => {
    await otherSession.synchronize();
    expect(otherSession.store.getState().data.photos).toMatchObject([{ uploadState: 'uploaded' }]);
  });
});

test('a denied camera leads to the system settings', async () => {
  const denial = { status: 'denied', granted: false, canAskAgain: false };
  nativeModules.ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(denial);
  await openSignedInApp();
  await pressControl('button', /: Cereal bath/);
  await pressControl('button', 'Add photo');
  await pressControl('button', /^Camera/);
  await pressControl('button', 'Open settings');

  expect(
    Platform.select({
      ios: Linking.openSettings,
      android: nativeModules.ExpoIntentLauncher.startActivity,
    }),
  ).toHaveBeenCalledTimes(1);
});

test.each([
  ['Print', nativeModules.ExpoPrint.print, (uri) => [{ uri }]],
  ['Share', nativeModules.ExpoSharing.shareAsync, (uri) => [uri, expect.anything()]],
])(
  '%s passes a coloring page to the system as a named PDF',
  async (label, nativeMethod, createArguments) => {
    await openSignedInApp();
    await pressControl('tab', 'Make');
    await pressControl('tab', 'Coloring');
    await pressControl('button', 'Generate');
    await pressControl('button', label);

    const expectedUri = expect.stringMatching(/Coloring-page.*\.pdf$/);
    await waitFor(() => expect(nativeMethod).toHaveBeenCalledWith(...createArguments(expectedUri)));
  },
);

test('signing out removes the token and the reminders', async () => {
  await openSignedInApp();
  await pressControl('button', 'Settings');
  await pressControl('button', 'Sign out');
  await screen.findByText('Sign out?');
  await pressControl('button', 'Sign out');

  await screen.findByLabelText('E-mail');
  await waitFor(() => expect([keychain.size, pendingNotifications.size]).toEqual([0, 0]));
});
