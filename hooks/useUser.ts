import type { User } from '@/domain/records';
import type { SessionState } from '@/services/session/sessionStore';

import { useSessionState } from './useSessionState';

function selectUser({ user }: SessionState): User {
  if (!user) throw new Error('The user was read outside a signed-in navigator');
  return user;
}

export function useUser(): User {
  return useSessionState(selectUser);
}
