import { randomUUID } from 'node:crypto';

import type { Backend } from '@/services/backend/backend';
import type { ErrorKind, TokenStore } from '@/services/device/platform';
import { createSession } from '@/services/session/createSession';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

type LaunchOptions = {
  /** Awaited before each single-key write, so that a test can fail or suspend it. */
  beforeWrite?: (key: string) => Promise<void> | void;
  getNow?: () => Date;
};

export function createMapStorage(entries: Map<string, string>, { beforeWrite }: LaunchOptions) {
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...entries.keys()].sort(),
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async setItem(key, value) {
      await beforeWrite?.(key);
      entries.set(key, value);
    },
    async removeItem(key) {
      await beforeWrite?.(key);
      entries.delete(key);
    },
    // One key at a time, as on iOS.
    async multiSet(pairs) {
      for (const [key, value] of pairs) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}

/** A device whose storage outlives the sessions that are launched on it. */
export function createMemoryDevice() {
  const entries = new Map<string, string>();
  const secureEntries = new Map<string, string>();
  const reportedErrors: { kind: ErrorKind; error: unknown }[] = [];

  /** Returns a new, not yet restored, session: the equivalent of a new process. */
  function createProcess(backend: Backend, options: LaunchOptions = {}) {
    const secureStorage = createMapStorage(secureEntries, options);
    const tokenStore: TokenStore = {
      readToken: () => secureStorage.getItem('token'),
      writeToken: (token) => secureStorage.setItem('token', token),
      clearToken: () => secureStorage.removeItem('token'),
    };
    return createSession({
      backend,
      storage: createMapStorage(entries, options),
      tokenStore,
      crashReporter: { reportError: (kind, error) => void reportedErrors.push({ kind, error }) },
      createId: randomUUID,
      getNow: options.getNow ?? (() => new Date()),
      runAfterPaint: (task) => task(),
      deleteUserFiles: () => Promise.resolve(),
      resetSharedState: () => Promise.resolve(),
    });
  }

  async function launchSession(backend: Backend, options: LaunchOptions = {}) {
    const session = createProcess(backend, options);
    await session.restoreSession();
    return session;
  }

  return {
    entries,
    reportedErrors,
    getToken: () => secureEntries.get('token'),
    setToken: (token: string) => secureEntries.set('token', token),
    createProcess,
    launchSession,
  };
}
