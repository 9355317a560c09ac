import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FamilyData } from '@/domain/familyData';
import type { User } from '@/domain/records';

import type { Failure } from '../result';
import type { AlertEntry, PendingEntry } from '../sync/outbox';
import type { RemoteActivity } from '../sync/remoteActivity';

/**
 * `expired` follows a 401, and leaves the user's data and outbox on the device. `accountDeleted`
 * means that the server reported the account as deleted, and its data has been erased.
 */
export type SignedOutStatus = 'signedOut' | 'expired' | 'accountDeleted';

export type SessionState = {
  status: 'loading' | 'storageError' | 'signedIn' | SignedOutStatus;
  user: User | null;
  /** What screens show: `confirmedData` with `outbox` applied. Null until the first pull. */
  data: FamilyData | null;
  confirmedData: FamilyData | null;
  outbox: PendingEntry[];
  alerts: AlertEntry[];
  /** Why the last sync failed, or null if it succeeded. */
  syncFailure: Failure | null;
  /** Replaced by a new object each time a sync brings another member's changes. */
  remoteActivity: RemoteActivity | null;
  /** True if the user has created or joined their family since launch. */
  isNewMember: boolean;
};

export type SessionStore = StoreApi<SessionState>;

export const SIGNED_OUT_STATE: SessionState = {
  status: 'signedOut',
  user: null,
  data: null,
  confirmedData: null,
  outbox: [],
  alerts: [],
  syncFailure: null,
  remoteActivity: null,
  isNewMember: false,
};

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ ...SIGNED_OUT_STATE, status: 'loading' }));
}

/** True if the last sync did not reach the server. */
export function isOffline({ syncFailure }: SessionState): boolean {
  return syncFailure !== null && ['offline', 'timeout', 'unavailable'].includes(syncFailure.kind);
}
