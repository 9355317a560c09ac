import { z } from 'zod';

import type { RecordKind } from '../familyData';
import { idSchema } from '../fields';
import { defineOperation } from './definition';

/** Defines the deletion of a record that nothing refers to. Deleting a missing record succeeds. */
export function defineDeletion(kind: RecordKind, path: string, label: string) {
  return defineOperation({
    method: 'DELETE',
    path,
    label,
    schema: z.object({ id: idSchema }),
    getScope: ({ id }) => ({ ids: { [kind]: [id] } }),
    apply: ({ id }, { data }) =>
      data[kind].some((record) => record.id === id) ? { deleted: [{ kind, id }] } : {},
  });
}
