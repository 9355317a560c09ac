import { z } from 'zod';

import { createFieldRejection } from '../errors';
import { findById, findPlanOnDate } from '../familyData';
import { dateSchema, idSchema } from '../fields';
import { photoFields } from '../inputs';
import { MAX_COUNT, MAX_PHOTO_EDGE_PIXELS } from '../limits';
import { getMediaUrls } from '../media';
import { EMPTY_PLAN_CONTENT } from '../plans';
import type { Photo } from '../records';
import { isInSeason } from '../season';
import { defineOperation, type Effect, type OperationContext, type Scope } from './definition';
import { defineDeletion } from './deletion';
import { createIdentity, getCreationScope, requireRecord } from './guards';
import { changePlan, insertPlan, mergePlanEffects } from './planChanges';
import { setMembership } from './sets';

const PHOTO_PLAN_TITLE = 'Elf moment';

const dayLinkSchema = z.object({
  /** The plan that the user saw on `dayDate`. The photo follows it if it has moved since. */
  dayPlanId: idSchema.nullish(),
  dayDate: dateSchema.nullish(),
  /** The id for a new plan, used only if `dayDate` is empty when the operation is applied. */
  sparePlanId: idSchema.optional(),
});
type DayLink = z.output<typeof dayLinkSchema>;

function getPhotoScope(id: string, { dayPlanId, dayDate, sparePlanId }: DayLink): Scope {
  const dayPlans = [dayPlanId, sparePlanId].filter((planId) => typeof planId === 'string');
  return { ids: { photos: [id], dayPlans }, planDates: dayDate ? [dayDate] : [] };
}

/** Saves `photo` under the linked day and marks that day done. It never replaces a plan. */
function saveLinkedPhoto(context: OperationContext, photo: Photo, link: DayLink): Effect {
  const { family, dayPlans } = context.data;
  const { dayDate: date = null, sparePlanId } = link;
  const savePhoto = (dayPlanId: string | null, dayDate: string | null): Effect => ({
    records: { photos: [{ ...photo, dayPlanId, dayDate }] },
  });

  const plan = findById(dayPlans, link.dayPlanId) ?? (date && findPlanOnDate(dayPlans, date));
  if (plan) {
    const completion = changePlan(context, plan, { status: 'done' });
    return mergePlanEffects([savePhoto(plan.id, plan.date), completion]);
  }

  const seasons = [family, ...family.pastSeasons];
  if (!date || !sparePlanId || !seasons.some((season) => isInSeason(date, season))) {
    return savePhoto(null, date);
  }
  const creation = insertPlan(context, {
    ...EMPTY_PLAN_CONTENT,
    id: sparePlanId,
    date,
    spotTitle: PHOTO_PLAN_TITLE,
    status: 'done',
    hiddenAt: null,
  });
  return mergePlanEffects([savePhoto(sparePlanId, date), creation]);
}

const edgeSchema = z.int().min(1).max(MAX_PHOTO_EDGE_PIXELS).nullable().default(null);

export const createPhoto = defineOperation({
  method: 'PUT',
  path: '/photos/:id',
  label: 'A new photo',
  schema: dayLinkSchema.extend({
    id: idSchema,
    mediaId: idSchema,
    width: edgeSchema,
    height: edgeSchema,
    takenOn: photoFields.takenOn,
    note: photoFields.note.default(''),
    isFavorite: photoFields.isFavorite.default(false),
    childIds: z.array(idSchema).max(MAX_COUNT.children).default([]),
    lat: z.number().min(-90).max(90).nullable().default(null),
    lng: z.number().min(-180).max(180).nullable().default(null),
  }),
  getScope(input) {
    const scope = { ...getCreationScope('photos', input.id), ...getPhotoScope(input.id, input) };
    return { ...scope, ids: { ...scope.ids, children: input.childIds } };
  },
  apply({ dayPlanId, dayDate, sparePlanId, ...fields }, context) {
    const existing = findById(context.data.photos, fields.id);
    if (existing && existing.mediaId !== fields.mediaId) {
      throw createFieldRejection('mediaId', 'A photo’s picture can’t be changed.');
    }
    const photo: Photo = {
      uploadState: 'queued',
      createdBy: context.userId,
      ...(existing ?? createIdentity(context, 'photos', fields.id)),
      ...fields,
      ...getMediaUrls(fields.mediaId),
      // A child may have been deleted while this operation was queued.
      childIds: [...new Set(fields.childIds)].filter((id) => findById(context.data.children, id)),
      dayPlanId: null,
      dayDate: null,
    };
    return saveLinkedPhoto(context, photo, { dayPlanId, dayDate, sparePlanId });
  },
});

export const updatePhoto = defineOperation({
  method: 'PATCH',
  path: '/photos/:id',
  label: 'A change to a photo',
  // A null `dayDate` unlinks the photo; without `dayDate` and `dayPlanId` the link stays.
  schema: z
    .object(photoFields)
    .partial()
    .extend({ ...dayLinkSchema.shape, id: idSchema }),
  getScope: (input) => getPhotoScope(input.id, input),
  apply({ dayPlanId, dayDate, sparePlanId, ...fields }, context) {
    const photo = { ...requireRecord(context.data, 'photos', fields.id), ...fields };
    if (dayDate === undefined && dayPlanId === undefined) return { records: { photos: [photo] } };
    return saveLinkedPhoto(context, photo, { dayPlanId, dayDate, sparePlanId });
  },
});

function defineChildTag(isTagged: boolean) {
  return defineOperation({
    method: isTagged ? 'PUT' : 'DELETE',
    path: '/photos/:id/children/:childId',
    label: 'Tagging a photo',
    schema: z.object({ id: idSchema, childId: idSchema }),
    getScope: ({ id, childId }) => ({ ids: { photos: [id], children: [childId] } }),
    apply({ id, childId }, { data }) {
      const photo = requireRecord(data, 'photos', id);
      if (!findById(data.children, childId)) return {};
      const childIds = setMembership(photo.childIds, childId, isTagged);
      return { records: { photos: [{ ...photo, childIds }] } };
    },
  });
}

export const addChildTag = defineChildTag(true);
export const removeChildTag = defineChildTag(false);
export const deletePhoto = defineDeletion('photos', '/photos/:id', 'Deleting a photo');
