import type { Permission } from '@/services/device/platform';

import { showDialog } from '../shell/shellStore';
import {
  PERMISSION_STATUSES,
  STORAGE_KEYS,
  type PermissionName,
  type PermissionStatus,
} from './deviceState';

export function parsePermissionStatus(value: string | null): PermissionStatus {
  return PERMISSION_STATUSES.find((status) => status === value) ?? 'undetermined';
}

export function readPermissionStatus(name: PermissionName): PermissionStatus {
  return parsePermissionStatus(localStorage.getItem(STORAGE_KEYS.permissions[name]));
}

export function writePermissionStatus(name: PermissionName, status: PermissionStatus): void {
  localStorage.setItem(STORAGE_KEYS.permissions[name], status);
}

export function getPermission(name: PermissionName): Permission {
  const status = readPermissionStatus(name);
  return { isGranted: status === 'granted', canAskAgain: status !== 'denied' };
}

/** Like iOS, prompts until it has an answer. After that only the settings dialog changes it. */
export async function requestPermission(name: PermissionName): Promise<Permission> {
  if (readPermissionStatus(name) === 'undetermined') await showDialog({ type: 'permission', name });
  return getPermission(name);
}
