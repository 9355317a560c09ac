import { randomUUID } from 'node:crypto';

import { toCalendarDate } from '@/domain/dates';
import { findById, type FamilyData } from '@/domain/familyData';
import type { Operation } from '@/domain/operations';
import type { AuthorizedBackend, Backend } from '@/services/backend/backend';
import { createHttpBackend } from '@/services/backend/httpBackend';
import type { Result } from '@/services/result';

import { renderIdeaPhoto } from './samplePhotos';
import {
  createChildOperations,
  createFillOperation,
  createPhotoOperations,
  getSampleFamilyDetails,
  SAMPLE_PHOTOS,
} from './sampleSeason';

const OWNER = { displayName: 'Alex', email: 'alex@example.com', password: 'gingerbread' };
const CO_PARENT = { displayName: 'Sam', email: 'sam@example.com', password: 'gingerbread' };
export const SAMPLE_PARENTS = [OWNER, CO_PARENT];

async function requireSuccess<Value>(request: Promise<Result<Value>>): Promise<Value> {
  const result = await request;
  if (!result.ok) throw new Error(`Seeding the sample family failed: ${result.failure.message}`);
  return result.value;
}

async function pullFamilyData(member: AuthorizedBackend, familyId: string): Promise<FamilyData> {
  const changes = await requireSuccess(member.getChanges(familyId, null));
  if (!changes) throw new Error('A pull without a cursor returned no records');
  return changes.records;
}

/** Returns all of the family's data after `operations`. */
async function sendOperations(
  member: AuthorizedBackend,
  familyId: string,
  operations: Operation[],
): Promise<FamilyData> {
  for (const operation of operations) {
    const request = { familyId, operation, operationId: randomUUID(), cursor: '' };
    await requireSuccess(member.sendOperation(request));
  }
  return pullFamilyData(member, familyId);
}

/** Each sample photo shows the idea that is planned on its day. */
async function uploadSamplePhotos(member: AuthorizedBackend, familyId: string): Promise<void> {
  const { photos, dayPlans } = await pullFamilyData(member, familyId);
  const sampleMediaIds = SAMPLE_PHOTOS.map((photo) => photo.mediaId);
  for (const { mediaId, dayPlanId } of photos) {
    if (!sampleMediaIds.includes(mediaId)) continue;
    const file = await renderIdeaPhoto(findById(dayPlans, dayPlanId)?.ideaId ?? null);
    await requireSuccess(member.uploadMedia({ familyId, mediaId, file }));
  }
}

async function createSampleFamily(backend: Backend, owner: AuthorizedBackend): Promise<void> {
  const today = toCalendarDate(new Date());
  const family = await requireSuccess(owner.createFamily(getSampleFamilyDetails(today)));

  // This account remains if only the owner's was deleted in the app.
  const signUp = await backend.signUp(CO_PARENT);
  if (signUp.ok) {
    const coParent = backend.authorize(signUp.value.token);
    await requireSuccess(coParent.joinFamily({ code: family.inviteCode }));
  }

  const withChildren = await sendOperations(owner, family.id, createChildOperations(today));
  const withPlans = await sendOperations(owner, family.id, [
    createFillOperation(withChildren, today),
  ]);
  await sendOperations(owner, family.id, createPhotoOperations(withPlans, today));
  await uploadSamplePhotos(owner, family.id);
}

/**
 * Creates the sample family through the API, unless its owner's account exists. A new checkout finds
 * an existing database but no media directory, so with `isMediaMissing` the photos are uploaded again.
 */
export async function seedSampleFamily(apiUrl: string, isMediaMissing: boolean): Promise<void> {
  const backend = createHttpBackend(apiUrl);
  const signUp = await backend.signUp(OWNER);
  if (signUp.ok) return createSampleFamily(backend, backend.authorize(signUp.value.token));
  if (!isMediaMissing) return;

  const login = await backend.logIn(OWNER);
  if (login.ok && login.value.user.familyId) {
    await uploadSamplePhotos(backend.authorize(login.value.token), login.value.user.familyId);
  }
}
