import { z } from 'zod';

import { createFieldRejection } from '../errors';
import { findById } from '../familyData';
import { idSchema } from '../fields';
import { IDEA_DEFAULTS } from '../ideas';
import { ideaFields } from '../inputs';
import type { Idea } from '../records';
import { defineOperation, type Effect } from './definition';
import { createIdentity, getCreationScope, requireRecord } from './guards';
import { setMembership } from './sets';

function saveIdea(idea: Idea): Effect {
  if (idea.maxAge < idea.minAge) {
    throw createFieldRejection('maxAge', 'The oldest age can’t be below the youngest.');
  }
  return { records: { ideas: [idea] } };
}

export const createIdea = defineOperation({
  method: 'PUT',
  path: '/ideas/:id',
  label: 'A new idea',
  schema: z.object({
    id: idSchema,
    title: ideaFields.title,
    category: ideaFields.category.default(IDEA_DEFAULTS.category),
    minAge: ideaFields.minAge.default(IDEA_DEFAULTS.minAge),
    maxAge: ideaFields.maxAge.default(IDEA_DEFAULTS.maxAge),
    props: ideaFields.props.default(IDEA_DEFAULTS.props),
    steps: ideaFields.steps.default(IDEA_DEFAULTS.steps),
    elfNote: ideaFields.elfNote.default(IDEA_DEFAULTS.elfNote),
    mess: ideaFields.mess.default(IDEA_DEFAULTS.mess),
    minutes: ideaFields.minutes.default(IDEA_DEFAULTS.minutes),
  }),
  getScope: ({ id }) => getCreationScope('ideas', id),
  apply(input, context) {
    const identity =
      findById(context.data.ideas, input.id) ?? createIdentity(context, 'ideas', input.id);
    return saveIdea({ ...identity, ...input });
  },
});

export const updateIdea = defineOperation({
  method: 'PATCH',
  path: '/ideas/:id',
  label: 'A change to an idea',
  schema: z.object(ideaFields).partial().extend({ id: idSchema }),
  getScope: ({ id }) => ({ ids: { ideas: [id] } }),
  apply: (input, { data }) => saveIdea({ ...requireRecord(data, 'ideas', input.id), ...input }),
});

export const deleteIdea = defineOperation({
  method: 'DELETE',
  path: '/ideas/:id',
  label: 'Deleting an idea',
  schema: z.object({ id: idSchema }),
  getScope: ({ id }) => ({ ids: { ideas: [id] } }),
  apply({ id }, { data }) {
    if (!findById(data.ideas, id)) return {};
    const family = {
      ...data.family,
      favoriteIdeaIds: setMembership(data.family.favoriteIdeaIds, id, false),
      excludedIdeaIds: setMembership(data.family.excludedIdeaIds, id, false),
    };
    return { records: { family }, deleted: [{ kind: 'ideas', id }] };
  },
});
