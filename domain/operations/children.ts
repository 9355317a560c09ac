import { z } from 'zod';

import { createFieldRejection } from '../errors';
import { findById } from '../familyData';
import { idSchema } from '../fields';
import { childFields } from '../inputs';
import type { Child } from '../records';
import { defineOperation, type Effect } from './definition';
import { createIdentity, getCreationScope, requireRecord } from './guards';
import { setMembership } from './sets';

const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

function saveChild(child: Child, now: string): Effect {
  // The user's time zone is unknown here, so a year counts once it has begun anywhere.
  const latestYear = new Date(Date.parse(now) + MAX_UTC_OFFSET_MS).getUTCFullYear();
  if (child.birthYear > latestYear) {
    throw createFieldRejection('birthYear', 'A birth year can’t be in the future.');
  }
  return { records: { children: [child] } };
}

export const createChild = defineOperation({
  method: 'PUT',
  path: '/children/:id',
  label: 'A new child',
  schema: z.object({ ...childFields, id: idSchema, interests: childFields.interests.default([]) }),
  getScope: ({ id }) => getCreationScope('children', id),
  apply(input, context) {
    const identity =
      findById(context.data.children, input.id) ?? createIdentity(context, 'children', input.id);
    return saveChild({ ...identity, ...input }, context.now);
  },
});

export const updateChild = defineOperation({
  method: 'PATCH',
  path: '/children/:id',
  label: 'A change to a child',
  schema: z.object(childFields).partial().extend({ id: idSchema }),
  getScope: ({ id }) => ({ ids: { children: [id] } }),
  apply: (input, { data, now }) =>
    saveChild({ ...requireRecord(data, 'children', input.id), ...input }, now),
});

export const deleteChild = defineOperation({
  method: 'DELETE',
  path: '/children/:id',
  label: 'Deleting a child',
  schema: z.object({ id: idSchema }),
  getScope: ({ id }) => ({ ids: { children: [id] }, referencedChildId: id }),
  apply({ id }, { data }) {
    if (!findById(data.children, id)) return {};
    const photos = data.photos
      .filter((photo) => photo.childIds.includes(id))
      .map((photo) => ({ ...photo, childIds: setMembership(photo.childIds, id, false) }));
    const crafts = data.crafts
      .filter((craft) => craft.childId === id)
      .map((craft) => ({ ...craft, childId: null }));
    return { records: { photos, crafts }, deleted: [{ kind: 'children', id }] };
  },
});
