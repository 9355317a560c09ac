import { createAccountActions } from './accountActions';
import type { SessionDependencies } from './dependencies';
import { createLifecycle } from './lifecycle';
import { createRequestRunner } from './requests';
import { createSessionStore } from './sessionStore';
import { createSyncActions } from './syncActions';

export type Session = ReturnType<typeof createSession>;

/** The signed-in user's state in a zustand store, and every action that changes it. */
export function createSession(dependencies: SessionDependencies) {
  const store = createSessionStore();
  const lifecycle = createLifecycle(dependencies, store);
  const requests = createRequestRunner(lifecycle);
  const syncActions = createSyncActions(dependencies, store, lifecycle, requests);
  return {
    store,
    restoreSession: lifecycle.restoreSession,
    eraseExpiredSession: lifecycle.eraseExpiredSession,
    ...syncActions,
    ...createAccountActions(dependencies.backend, lifecycle, requests, syncActions.synchronize),
  };
}
