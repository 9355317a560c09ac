import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { AppState, type AppStateStatus } from 'react-native';

import { createHttpBackend } from '@/services/backend/httpBackend';
import { createServices } from '@/services/createServices';
import type {
  DevicePlatform,
  NotificationMessage,
  ScheduledNotification,
} from '@/services/device/platform';
import type { Session } from '@/services/session/createSession';
import { createMemoryBackend } from '@/test/memoryBackend';
import { createMemoryDevice } from '@/test/support/memoryDevice';
import { unwrapValue } from '@/test/support/results';

jest.mock('@/services/backend/httpBackend', () => ({ createHttpBackend: jest.fn() }));
jest.mock('@/services/catalog', () => ({ createCatalog: () => ({ seedCatalog: jest.fn() }) }));
jest.mock('@/services/photos/createPhotoService', () => ({
  createPhotoService: () => ({
    startUploads: jest.fn(),
    flushUploads: jest.fn(),
    deleteUserFiles: jest.fn(),
  }),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PASSWORD = 'correct horse';
const FAMILY = {
  name: 'The Parks',
  elfName: 'Pip',
  seasonStart: '2027-12-01',
  seasonEnd: '2027-12-03',
};

export const GRANTED = { isGranted: true, canAskAgain: true };
export const UNDETERMINED = { isGranted: false, canAskAgain: true };
export const BLOCKED = { isGranted: false, canAskAgain: false };

/** Runs the debounced reconcile and every promise that follows from it. Needs fake timers. */
export const waitUntilIdle = () => jest.advanceTimersByTimeAsync(1_000);

export async function changeAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  await jest.advanceTimersByTimeAsync(0);
}

export async function planDay(session: Session, date: string): Promise<string> {
  const id = randomUUID();
  await unwrapValue(
    session.dispatch({ type: 'createDayPlan', input: { id, date, spotTitle: 'Zipline' } }),
  );
  await session.synchronize();
  return id;
}

function createFakePlatform(scheduled: Map<string, ScheduledNotification>) {
  let storedToken: string | null = null;
  return {
    storage: AsyncStorage,
    files: { clearCaches: jest.fn(async () => {}) },
    tokenStore: {
      readToken: jest.fn(async () => storedToken),
      writeToken: async (token: string) => void (storedToken = token),
      clearToken: async () => void (storedToken = null),
    },
    notifications: {
      getPermission: jest.fn(async () => GRANTED),
      requestPermission: jest.fn(async () => GRANTED),
      listScheduled: jest.fn(async () => [...scheduled.values()]),
      scheduleNotification: jest.fn(
        async (item: ScheduledNotification) => void scheduled.set(item.id, item),
      ),
      cancelNotification: async (id: string) => void scheduled.delete(id),
      showNotification: jest.fn(async (_message: NotificationMessage) => {}),
      addTapListener: jest.fn(),
    },
    backgroundRefresh: { setTask: jest.fn(), registerTask: jest.fn(async () => {}) },
    pushGateway: { register: jest.fn(async () => 'first-token') },
    crashReporter: { reportError: jest.fn() },
  } satisfies Partial<DevicePlatform>;
}

/** Starts the real services for Alex, who owns a three-day season, at 19:00 before its first day. */
export async function setUpDevice(permission = GRANTED) {
  jest.useFakeTimers({ now: new Date('2027-11-30T19:00') });
  await AsyncStorage.clear();
  const backend = createMemoryBackend();
  jest.mocked(createHttpBackend).mockReturnValue(backend);
  const scheduled = new Map<string, ScheduledNotification>();
  const platform = createFakePlatform(scheduled);
  platform.notifications.getPermission.mockResolvedValue(permission);

  /** Returns the services of a new process, not yet started. */
  function createProcess(appState: AppStateStatus) {
    AppState.currentState = appState;
    jest.mocked(AppState.addEventListener).mockClear();
    const usedAbilities: Partial<DevicePlatform> = platform;
    return createServices(usedAbilities as DevicePlatform);
  }

  const services = createProcess('active');
  const { session } = services;
  await services.startServices();
  services.startNotifications();
  await unwrapValue(
    session.signUp({ email: 'alex@example.com', password: PASSWORD, displayName: 'Alex' }),
  );
  await unwrapValue(session.createFamily(FAMILY));
  await waitUntilIdle();

  /** Returns the session of Sam, who joins from another device. */
  async function addCoParent(): Promise<Session> {
    const coParent = await createMemoryDevice().launchSession(backend);
    await unwrapValue(
      coParent.signUp({ email: 'sam@example.com', password: PASSWORD, displayName: 'Sam' }),
    );
    await unwrapValue(
      coParent.joinFamily({ code: session.store.getState().data!.family.inviteCode }),
    );
    await coParent.synchronize();
    return coParent;
  }

  const findScheduled = (date: string) =>
    [...scheduled.values()].find((item) => item.date === date);
  return { ...services, platform, backend, scheduled, findScheduled, createProcess, addCoParent };
}
