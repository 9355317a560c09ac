import type { SavedItemKind } from '@/domain/familyData';
import type { Operation } from '@/domain/operations';

import type { MediaSource, MediaUpload } from '../backend/backend';
import { toSuccess, type Failure, type Result } from '../result';
import type { Transition } from '../sync/replica';
import type { SessionDependencies } from './dependencies';
import type { Lifecycle, SessionContext } from './lifecycle';
import type { RequestRunner } from './requests';
import type { SessionStore } from './sessionStore';

export function createSyncActions(
  { createId, getNow, runAfterPaint, crashReporter }: SessionDependencies,
  store: SessionStore,
  lifecycle: Lifecycle,
  { runAsUser, runAsMember }: RequestRunner,
) {
  /** Touches the store only on a change, so that an idle poll renders nothing. */
  function recordSyncFailure(syncFailure: Failure | null): void {
    if (syncFailure?.kind === store.getState().syncFailure?.kind) return;
    store.setState({ syncFailure });
    if (syncFailure?.kind === 'serverError') {
      crashReporter.reportError('sync-failure', new Error('Sync request failed with status 500'));
    }
  }

  /** While the server is failing or limiting, a new edit waits for the next scheduled poll. */
  function isBackingOff(): boolean {
    const kind = store.getState().syncFailure?.kind;
    return kind === 'serverError' || kind === 'rateLimited';
  }

  /** The user may create or join a family on another device. */
  async function pollMembership(context: SessionContext): Promise<Result> {
    const account = await context.backend.getAccount();
    if (!account.ok) return account;
    if (account.value.familyId === null) return toSuccess(undefined);
    return lifecycle.updateUser(context, account.value);
  }

  /** Sends the outbox and pulls the server's changes. Succeeds at once when signed out. */
  async function synchronize(): Promise<Result> {
    const context = lifecycle.getContext();
    if (!context) return toSuccess(undefined);

    const result = await runAsUser(() => context.family?.synchronize() ?? pollMembership(context));
    const isSameContext = lifecycle.getContext() === context;
    recordSyncFailure(isSameContext && !result.ok ? result.failure : null);
    if (isSameContext && result.ok) void context.family?.prefetchArtwork();
    return result;
  }

  return {
    synchronize,

    /** Validates and applies `operation` locally. On success it is in storage, and will be sent. */
    dispatch: (operation: Operation): Promise<Result<Transition>> =>
      runAsMember(async ({ runTransaction }, { replica }) => {
        const write = await runTransaction(() =>
          replica.enqueueOperation(operation, createId(), getNow().toISOString()),
        );
        const result = write.ok ? write.value : write;
        if (result.ok && !isBackingOff()) runAfterPaint(() => void synchronize());
        return result;
      }),

    dismissAlert: (sequence: number) =>
      runAsUser(({ runTransaction, outbox }) => runTransaction(() => outbox.removeEntry(sequence))),

    /** Reads a saved item's SVG from the device, or else downloads and keeps it. */
    loadArtwork: (kind: SavedItemKind, id: string) =>
      runAsMember((_context, family) => family.loadArtwork(kind, id)),

    uploadMedia: (upload: MediaUpload) => runAsUser(({ backend }) => backend.uploadMedia(upload)),

    getMediaSource: (relativeUrl: string): MediaSource | null =>
      lifecycle.getContext()?.backend.getMediaSource(relativeUrl) ?? null,
  };
}
