import type {
  JoinFamilyInput,
  LoginInput,
  ResetPasswordInput,
  SignUpInput,
  UpdateAccountInput,
} from '@/domain/account';
import type { FamilyDetails } from '@/domain/inputs';
import type { Family } from '@/domain/records';

import type { AuthorizedBackend, Backend, Credentials } from '../backend/backend';
import { toSuccess, type Result } from '../result';
import type { Lifecycle } from './lifecycle';
import type { RequestRunner } from './requests';

type FamilyRequest<Value> = (
  backend: AuthorizedBackend,
  familyId: string,
  userId: string,
) => Promise<Result<Value>>;

/** Account and membership changes. Unlike operations, all but signing out need a connection. */
export function createAccountActions(
  publicBackend: Backend,
  lifecycle: Lifecycle,
  { runAsUser, runAsMember }: RequestRunner,
  synchronize: () => Promise<Result>,
) {
  async function completeSignIn(request: Promise<Result<Credentials>>): Promise<Result> {
    const response = await request;
    if (!response.ok) return response;
    const result = await lifecycle.startSession(response.value);
    void synchronize();
    return result;
  }

  function enterFamily(request: (backend: AuthorizedBackend) => Promise<Result<Family>>) {
    return runAsUser(async (context): Promise<Result> => {
      const response = await request(context.backend);
      if (!response.ok) return response;
      const result = await lifecycle.updateUser(context, { familyId: response.value.id });
      void synchronize();
      return result;
    });
  }

  function exitFamily(request: FamilyRequest<void>) {
    return runAsMember((context, { replica }) =>
      lifecycle.exitFamily(context, () =>
        request(context.backend, replica.familyId, context.user.id),
      ),
    );
  }

  function manageFamily(request: FamilyRequest<unknown>) {
    return runAsMember(async (context, { replica }): Promise<Result> => {
      const response = await request(context.backend, replica.familyId, context.user.id);
      if (!response.ok) return response;
      await synchronize();
      return toSuccess(undefined);
    });
  }

  return {
    signUp: (input: SignUpInput) => completeSignIn(publicBackend.signUp(input)),
    signIn: (input: LoginInput) => completeSignIn(publicBackend.logIn(input)),
    requestPasswordReset: publicBackend.requestPasswordReset,
    resetPassword: (input: ResetPasswordInput) =>
      completeSignIn(publicBackend.resetPassword(input)),

    /** Deletes unsent operations too, so the caller synchronizes and warns first. */
    signOut: () =>
      runAsUser(async (context) => {
        const result = await lifecycle.endSession(context, 'signedOut');
        if (result.ok) void context.backend.logOut();
        return result;
      }),

    updateAccount: (input: UpdateAccountInput) =>
      runAsUser(async (context): Promise<Result> => {
        const response = await context.backend.updateAccount(input);
        if (!response.ok) return response;
        // A changed `familyId` is left to the sync, which tells the user of a removal.
        void synchronize();
        const { displayName, pushToken } = response.value;
        return lifecycle.updateUser(context, { displayName, pushToken });
      }),

    deleteAccount: () => runAsUser(lifecycle.deleteAccount),

    createFamily: (input: FamilyDetails) => enterFamily((backend) => backend.createFamily(input)),
    joinFamily: (input: JoinFamilyInput) => enterFamily((backend) => backend.joinFamily(input)),
    leaveFamily: () =>
      exitFamily((backend, familyId, userId) => backend.removeMember(familyId, userId)),
    deleteFamily: () => exitFamily((backend, familyId) => backend.deleteFamily(familyId)),
    regenerateInviteCode: () =>
      manageFamily((backend, familyId) => backend.regenerateInviteCode(familyId)),
    removeMember: (memberId: string) =>
      manageFamily((backend, familyId) => backend.removeMember(familyId, memberId)),
    transferOwnership: (memberId: string) =>
      manageFamily((backend, familyId) => backend.transferOwnership(familyId, memberId)),
  };
}
