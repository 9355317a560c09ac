import { findById } from '@/domain/familyData';

import type { SessionState } from '../session/sessionStore';
import type { UploadEntry, UploadStatus } from './uploadJournal';

export type RecordAction =
  | 'none'
  | 'createRecord'
  | 'markDispatched'
  | 'markRejected'
  | 'markConfirmed'
  | 'removeUploaded'
  | 'removeDeleted'
  | 'removeDeletedRemotely';

const UNCONFIRMED_STATUSES: UploadStatus[] = ['stored', 'dispatched', 'rejected'];

/** Decides what must happen to a file, given the state of its record. */
export function getRecordAction(
  { id, status }: UploadEntry,
  { confirmedData, outbox, alerts }: SessionState,
): RecordAction {
  const hasOperation = (type: 'createPhoto' | 'deletePhoto') =>
    outbox.some(({ operation }) => operation.type === type && operation.input.id === id);
  const record = findById(confirmedData?.photos ?? [], id);

  if (hasOperation('deletePhoto')) return 'removeDeleted';
  if (record?.uploadState === 'uploaded') return 'removeUploaded';
  if (record) return UNCONFIRMED_STATUSES.includes(status) ? 'markConfirmed' : 'none';
  if (hasOperation('createPhoto')) return status === 'dispatched' ? 'none' : 'markDispatched';

  if (status === 'stored') return 'createRecord';
  if (status === 'dispatched') return 'markRejected';
  if (status === 'rejected') return 'none';
  // A confirmed record is gone: a member deleted it, or the server went back to a backup.
  return alerts.some(({ kind }) => kind === 'restored') ? 'createRecord' : 'removeDeletedRemotely';
}
