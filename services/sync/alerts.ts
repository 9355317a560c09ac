import { z } from 'zod';

import { formatDate } from '@/domain/dates';
import { OPERATIONS, type Operation } from '@/domain/operations';
import type { DayPlan } from '@/domain/records';

export const syncAlertSchema = z.object({
  kind: z.enum(['rejected', 'displaced', 'restored', 'removed', 'unreadable']),
  title: z.string(),
  message: z.string(),
  /** What the user wrote, for them to copy. Empty if the change held no text. */
  text: z.string(),
});

/** An outcome of syncing that the user must see. It stays in storage until they dismiss it. */
export type SyncAlert = z.infer<typeof syncAlertSchema>;

const USER_TEXT_FIELDS = new Set([
  'name',
  'elfName',
  'storageSpot',
  'title',
  'spotTitle',
  'location',
  'props',
  'steps',
  'elfNote',
  'note',
]);

function listUserTexts(value: unknown, fieldName = ''): string[] {
  if (typeof value === 'string') return USER_TEXT_FIELDS.has(fieldName) && value ? [value] : [];
  if (Array.isArray(value)) return value.flatMap((item) => listUserTexts(item, fieldName));
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) => listUserTexts(child, name));
}

function extractUserText(value: unknown): string {
  return [...new Set(listUserTexts(value))].join('\n');
}

export function createRejectedAlert(operation: Operation, reason: string): SyncAlert {
  return {
    kind: 'rejected',
    title: `Not saved: ${OPERATIONS[operation.type].label.toLowerCase()}`,
    message: reason,
    text: extractUserText(operation.input),
  };
}

export function createDisplacedAlert(plan: DayPlan): SyncAlert {
  return {
    kind: 'displaced',
    title: `Two plans for ${formatDate(plan.date, 'short')}`,
    message:
      'Another plan reached that day just before yours. Yours replaced it, and this is what it said.',
    text: extractUserText(plan),
  };
}

export function createUnreadableAlert(json: string): SyncAlert {
  return {
    kind: 'unreadable',
    title: 'A waiting change was damaged',
    message: 'Your phone couldn’t read it back, so it wasn’t sent. This is what’s left of it.',
    text: json,
  };
}

export const RESTORED_ALERT: SyncAlert = {
  kind: 'restored',
  title: 'Restored from a backup',
  message:
    'Recent changes may be missing. Anything that was still waiting on this phone has been kept.',
  text: '',
};

export const REMOVED_ALERT: SyncAlert = {
  kind: 'removed',
  title: 'You’re no longer in that family',
  message: 'You were removed, or the family was deleted. Ask for a new invite code to join again.',
  text: '',
};
