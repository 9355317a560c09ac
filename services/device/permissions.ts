import type { PermissionResponse } from 'expo';

import type { Permission } from './platform';

export function toPermission({ granted, status, canAskAgain }: PermissionResponse): Permission {
  // Android reports `granted` with the status "denied" when the runtime permission is held but
  // notifications are switched off for the app. Only the system settings can change that.
  if (granted && status === 'denied') return { isGranted: false, canAskAgain: false };
  return { isGranted: granted, canAskAgain };
}
