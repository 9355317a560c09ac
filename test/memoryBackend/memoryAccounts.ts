import { randomInt, randomUUID } from 'node:crypto';

import {
  forgotPasswordSchema,
  loginSchema,
  removeInvisibleCharacters,
  RESET_CODE_LENGTH,
  resetPasswordSchema,
  signUpSchema,
} from '@/domain/account';
import {
  AccountDeletedRejection,
  createFieldRejection,
  parseInput,
  Rejection,
} from '@/domain/errors';
import type { User } from '@/domain/records';

type Account = { user: User; password: string; resetCode?: string };

export type MemoryAccounts = ReturnType<typeof createMemoryAccounts>;

export function createMemoryAccounts() {
  const accountsByEmail = new Map<string, Account>();
  const findAccount = (email: string) => accountsByEmail.get(removeInvisibleCharacters(email));
  const usersByToken = new Map<string, User>();
  const deletedUserIds = new Set<string>();

  function issueToken(user: User) {
    const token = randomUUID();
    usersByToken.set(token, user);
    return { token, user };
  }

  function revokeAllTokens(user: User) {
    for (const [token, owner] of usersByToken) if (owner === user) usersByToken.delete(token);
  }

  return {
    signUp(input: unknown) {
      const { email, password, displayName } = parseInput(signUpSchema, input);
      if (accountsByEmail.has(email)) {
        const message = 'This address already has an account.';
        throw new Rejection('conflict', message, { email: message });
      }
      const createdAt = new Date().toISOString();
      const user = {
        id: randomUUID(),
        email,
        displayName,
        familyId: null,
        pushToken: null,
        createdAt,
      };
      accountsByEmail.set(email, { user, password });
      return issueToken(user);
    },

    logIn(input: unknown) {
      const { email, password } = parseInput(loginSchema, input);
      const account = findAccount(email);
      if (account?.password !== password) {
        throw new Rejection('wrong_credentials', 'Wrong e-mail or password.');
      }
      return issueToken(account.user);
    },

    requestPasswordReset(input: unknown) {
      const account = findAccount(parseInput(forgotPasswordSchema, input).email);
      const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
      if (account) account.resetCode = code;
    },

    resetPassword(input: unknown) {
      const { email, code, password } = parseInput(resetPasswordSchema, input);
      const account = findAccount(email);
      if (account?.resetCode !== code) throw createFieldRejection('code', 'That code is wrong.');
      accountsByEmail.set(account.user.email, { user: account.user, password });
      revokeAllTokens(account.user);
      return issueToken(account.user);
    },

    authenticate(token: string): User {
      const user = usersByToken.get(token);
      if (!user) throw new Rejection('unauthorized', 'Please sign in again.');
      if (deletedUserIds.has(user.id)) throw new AccountDeletedRejection();
      return user;
    },

    revokeToken(token: string) {
      usersByToken.delete(token);
    },

    deleteAccount(user: User) {
      deletedUserIds.add(user.id);
      accountsByEmail.delete(user.email);
    },

    findUser: (id: string) =>
      [...accountsByEmail.values()].find(({ user }) => user.id === id)?.user,
    getResetCode: (email: string) => accountsByEmail.get(email)?.resetCode,
  };
}
