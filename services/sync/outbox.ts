import { z } from 'zod';

import { OPERATION_TYPES, type Operation } from '@/domain/operations';

import { getOutboxPrefix } from '../storage/keys';
import {
  listKeys,
  parseStoredValue,
  readEntries,
  type KeyValueStorage,
} from '../storage/keyValueStorage';
import { createUnreadableAlert, syncAlertSchema, type SyncAlert } from './alerts';

// `input` is validated by the operation's own schema each time it is applied.
function isOperation(value: unknown): boolean {
  return z.object({ type: z.enum(OPERATION_TYPES), input: z.object({}) }).safeParse(value).success;
}

const queuedOperationSchema = z.object({
  operationId: z.string(),
  familyId: z.string(),
  createdAt: z.string(),
  operation: z.custom<Operation>(isOperation),
});
type QueuedOperation = z.infer<typeof queuedOperationSchema>;

const storedEntrySchema = z.union([queuedOperationSchema, syncAlertSchema]);

export type PendingEntry = QueuedOperation & { sequence: number };
export type AlertEntry = SyncAlert & { sequence: number };

export type Outbox = {
  /** In the order in which they must be sent. */
  listPending(): PendingEntry[];
  listAlerts(): AlertEntry[];
  appendOperation(operation: QueuedOperation): Promise<void>;
  /** Does nothing while an alert of the same `kind` is unread. */
  appendAlert(alert: SyncAlert): Promise<void>;
  /** One write under the same key, so that the operation can't be lost or sent again. */
  replaceWithAlert(sequence: number, alert: SyncAlert): Promise<void>;
  removeEntry(sequence: number): Promise<void>;
};

/**
 * Loads a user's durable queue of unsent operations and unread alerts. Memory changes only after
 * storage has. The caller must serialize the writes.
 */
export async function openOutbox(storage: KeyValueStorage, userId: string): Promise<Outbox> {
  const prefix = getOutboxPrefix(userId);
  const storedEntries = (await readEntries(storage, await listKeys(storage, prefix)))
    .map(([key, json]) => ({
      ...(parseStoredValue(storedEntrySchema, json) ?? createUnreadableAlert(json ?? '')),
      sequence: Number(key.slice(prefix.length)),
    }))
    .sort((first, second) => first.sequence - second.sequence);

  const entries = new Map(storedEntries.map((entry) => [entry.sequence, entry]));
  let lastSequence = storedEntries.at(-1)?.sequence ?? 0;

  async function writeEntry(sequence: number, value: QueuedOperation | SyncAlert): Promise<void> {
    await storage.setItem(prefix + sequence, JSON.stringify(value));
    entries.set(sequence, { ...value, sequence });
  }

  function appendEntry(value: QueuedOperation | SyncAlert): Promise<void> {
    lastSequence += 1;
    return writeEntry(lastSequence, value);
  }

  const listAlerts = () => [...entries.values()].filter((entry) => 'kind' in entry);

  return {
    listPending: () => [...entries.values()].filter((entry) => 'operation' in entry),
    listAlerts,
    appendOperation: appendEntry,
    async appendAlert(alert) {
      if (!listAlerts().some(({ kind }) => kind === alert.kind)) await appendEntry(alert);
    },
    replaceWithAlert: writeEntry,
    async removeEntry(sequence) {
      await storage.removeItem(prefix + sequence);
      entries.delete(sequence);
    },
  };
}
