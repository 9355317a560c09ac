import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/hooks/useServices';
import { listActivityMessages } from '@/services/notifications/activityMessages';
import type { SessionState } from '@/services/session/sessionStore';

function announceActivity({ remoteActivity }: SessionState, previous: SessionState): void {
  if (!remoteActivity || remoteActivity === previous.remoteActivity) return;
  // The notification service announces what arrives in the background.
  if (AppState.currentState === 'background') return;
  for (const { body } of listActivityMessages(remoteActivity, { showsDetails: true })) {
    showToast({ message: body });
  }
}

/** Says who joined, and who changed which day, as each sync brings it. */
export function ActivityToasts() {
  const { store } = useServices().session;
  useEffect(() => store.subscribe(announceActivity), [store]);
  return null;
}
