import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';

import type { User } from '@/domain/records';

import type { AuthorizedBackend, Credentials } from '../backend/backend';
import {
  STORAGE_FAILURE,
  toFailure,
  toSuccess,
  UNAUTHORIZED_FAILURE,
  type Result,
} from '../result';
import { deleteOtherFamilies } from '../storage/recordStorage';
import { createArtworkLoader } from '../sync/artworkLoader';
import type { Outbox } from '../sync/outbox';
import type { Replica } from '../sync/replica';
import { createSynchronizer, type RunTransaction } from '../sync/synchronizer';
import type { SessionDependencies } from './dependencies';
import {
  SIGNED_OUT_STATE,
  type SessionState,
  type SessionStore,
  type SignedOutStatus,
} from './sessionStore';
import { deleteUserData, openUserData, readCurrentUser, writeCurrentUser } from './userData';

export type FamilyContext = ReturnType<typeof createArtworkLoader> & {
  replica: Replica;
  synchronize(): Promise<Result>;
};

/**
 * Everything bound to one token, user and family. When any of those changes, a new context replaces
 * it and its transactions fail, so a late response can never write under another identity.
 */
export type SessionContext = {
  user: User;
  backend: AuthorizedBackend;
  outbox: Outbox;
  family: FamilyContext | null;
  runTransaction: RunTransaction;
};

export type Lifecycle = ReturnType<typeof createLifecycle>;

/** Opens and closes SessionContexts, and serializes every write to the device's storage. */
export function createLifecycle(dependencies: SessionDependencies, store: SessionStore) {
  const { storage, tokenStore, crashReporter } = dependencies;
  const writeMutex = new Mutex();
  let current: SessionContext | null = null;

  function selectState({ user, outbox, family }: SessionContext): Partial<SessionState> {
    const previousAlerts = store.getState().alerts;
    const alerts = outbox.listAlerts();
    return {
      status: 'signedIn',
      user,
      data: family?.replica.getData() ?? null,
      confirmedData: family?.replica.getConfirmedData() ?? null,
      remoteActivity: family?.replica.getRemoteActivity() ?? null,
      outbox: outbox.listPending(),
      alerts: shallow(previousAlerts, alerts) ? previousAlerts : alerts,
    };
  }

  function runWrite<Value>(expected: SessionContext | null, write: () => Promise<Value>) {
    return writeMutex.runExclusive(async (): Promise<Result<Value>> => {
      if (current !== expected) return toFailure(UNAUTHORIZED_FAILURE);
      try {
        return toSuccess(await write());
      } catch (error) {
        crashReporter.reportError('sync-failure', error);
        return toFailure(STORAGE_FAILURE);
      } finally {
        if (current) store.setState(selectState(current));
      }
    });
  }

  async function openContext(user: User, backend: AuthorizedBackend): Promise<void> {
    const { outbox, replica } = await openUserData(storage, user);
    const runTransaction: RunTransaction = (write) => runWrite(context, write);
    const family = replica && {
      replica,
      synchronize: createSynchronizer({ replica, backend, runTransaction }),
      ...createArtworkLoader({ replica, backend, runTransaction }),
    };
    const context: SessionContext = { user, backend, outbox, family, runTransaction };
    current = context;
  }

  function closeContext(status: SignedOutStatus): void {
    current = null;
    store.setState({ ...SIGNED_OUT_STATE, status });
  }

  async function openStoredSession(): Promise<void> {
    const [token, storedUser] = await Promise.all([
      tokenStore.readToken(),
      readCurrentUser(storage),
    ]);
    if (token === null) return closeContext(storedUser ? 'expired' : 'signedOut');

    const backend = dependencies.backend.authorize(token);
    if (storedUser) return openContext(storedUser, backend);

    // The iOS keychain outlives a reinstall, so a token can exist without its user.
    const account = await backend.getAccount();
    if (!account.ok) {
      const { kind } = account.failure;
      if (kind === 'unauthorized' || kind === 'accountDeleted') await tokenStore.clearToken();
      return closeContext('signedOut');
    }
    await writeCurrentUser(storage, account.value);
    await openContext(account.value, backend);
  }

  /** Saves the account's new state, and switches to its family if that has changed. */
  async function saveUser(context: SessionContext, changes: Partial<User>): Promise<void> {
    const user = { ...context.user, ...changes };
    await writeCurrentUser(storage, user);
    if (user.familyId === context.user.familyId) {
      context.user = user;
    } else {
      await openContext(user, context.backend);
      store.setState({ isNewMember: user.familyId !== null });
    }
  }

  async function eraseUser(user: User, status: SignedOutStatus): Promise<void> {
    await dependencies.deleteUserFiles(user.id);
    await dependencies.resetSharedState();
    try {
      await deleteUserData(storage, user.id);
      await tokenStore.clearToken();
    } finally {
      // Even after a failure, the context's cursor no longer describes what is in storage.
      closeContext(status);
    }
  }

  /** Of another user whose session expired, only the unsent operations and photos stay. */
  async function clearPreviousUser(nextUserId: string): Promise<void> {
    const previousUser = await readCurrentUser(storage);
    if (!previousUser || previousUser.id === nextUserId) return;
    await deleteOtherFamilies(storage, previousUser.id, null);
    await dependencies.resetSharedState();
  }

  /**
   * Holds the write lock during `request`. Otherwise a concurrent poll's 401 or 404 would be taken
   * for an expired session or a removal by someone else.
   */
  async function revokeAccess(
    context: SessionContext,
    request: () => Promise<Result>,
    cleanUp: () => Promise<void>,
  ): Promise<Result> {
    const write = await context.runTransaction(async () => {
      const response = await request();
      if (response.ok) await cleanUp();
      return response;
    });
    return write.ok ? write.value : write;
  }

  return {
    getContext: () => current,

    /** Opens the stored session without waiting for the network. Can be retried after an error. */
    async restoreSession(): Promise<void> {
      const result = await runWrite(null, openStoredSession);
      if (!result.ok && result.failure.kind === 'storage')
        store.setState({ status: 'storageError' });
    },

    startSession: ({ token, user }: Credentials) =>
      runWrite(null, async () => {
        await clearPreviousUser(user.id);
        // In this order, no interruption leaves one user's data paired with another's token.
        await tokenStore.clearToken();
        await writeCurrentUser(storage, user);
        await tokenStore.writeToken(token);
        await openContext(user, dependencies.backend.authorize(token));
      }),

    updateUser: (context: SessionContext, changes: Partial<User>) =>
      context.runTransaction(() => saveUser(context, changes)),

    /** Clears only the token, so that the outbox resumes when the same user signs in again. */
    expireSession: (context: SessionContext) =>
      context.runTransaction(async () => {
        await tokenStore.clearToken();
        closeContext('expired');
      }),

    /** Erases what expireSession kept, for a user who cannot or will not sign in again. */
    eraseExpiredSession: () =>
      runWrite(null, async () => {
        const user = await readCurrentUser(storage);
        if (user) await eraseUser(user, 'signedOut');
      }),

    endSession: (context: SessionContext, status: 'signedOut' | 'accountDeleted') =>
      context.runTransaction(() => eraseUser(context.user, status)),

    deleteAccount: (context: SessionContext) =>
      revokeAccess(context, context.backend.deleteAccount, () =>
        eraseUser(context.user, 'signedOut'),
      ),

    exitFamily: (context: SessionContext, request: () => Promise<Result>) =>
      revokeAccess(context, request, () => saveUser(context, { familyId: null })),
  };
}
