import { toFailure, UNAUTHORIZED_FAILURE, type Failure, type Result } from '../result';
import { REMOVED_ALERT } from '../sync/alerts';
import type { FamilyContext, Lifecycle, SessionContext } from './lifecycle';

const NO_FAMILY: Failure = {
  kind: 'rejected',
  status: 404,
  code: 'not_found',
  message: 'You’re not in a family yet.',
};

export type RequestRunner = ReturnType<typeof createRequestRunner>;

/** Runs requests in the current context, and handles a lost session or membership in one place. */
export function createRequestRunner(lifecycle: Lifecycle) {
  async function handleLostAccess(context: SessionContext, failure: Failure): Promise<void> {
    if (failure.kind === 'unauthorized') await lifecycle.expireSession(context);
    if (failure.kind === 'accountDeleted') await lifecycle.endSession(context, 'accountDeleted');
    if (failure.kind === 'rejected' && failure.code === 'family_not_found') {
      await context.runTransaction(() => context.outbox.appendAlert(REMOVED_ALERT));
      await lifecycle.updateUser(context, { familyId: null });
    }
  }

  async function runAsUser<Value>(
    request: (context: SessionContext) => Promise<Result<Value>>,
  ): Promise<Result<Value>> {
    const context = lifecycle.getContext();
    if (!context) return toFailure(UNAUTHORIZED_FAILURE);
    const result = await request(context);
    if (!result.ok) await handleLostAccess(context, result.failure);
    return result;
  }

  function runAsMember<Value>(
    request: (context: SessionContext, family: FamilyContext) => Promise<Result<Value>>,
  ): Promise<Result<Value>> {
    return runAsUser(async (context) =>
      context.family ? request(context, context.family) : toFailure(NO_FAMILY),
    );
  }

  return { runAsUser, runAsMember };
}
