import { randomUUID } from 'node:crypto';

import { applyDelta, createFamilyData, type FamilyData } from '@/domain/familyData';
import { ALL_AGES, type CatalogIdea } from '@/domain/ideas';
import { getMediaUrls } from '@/domain/media';
import { createLocalContext, parseOperation, type Operation } from '@/domain/operations';
import { EMPTY_PLAN_CONTENT } from '@/domain/plans';
import type { Child, DayPlan, Family, Photo } from '@/domain/records';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const NOW = '2027-11-20T12:00:00.000Z';
const FAMILY_ID = '00000000-0000-4000-8000-0000000000f1';

export function buildFamily(overrides: Partial<Family> = {}): Family {
  return {
    id: FAMILY_ID,
    name: 'The Parks',
    elfName: 'Pip',
    seasonStart: '2027-12-01',
    seasonEnd: '2027-12-24',
    pastSeasons: [],
    inviteCode: 'ABC234',
    inviteExpiresAt: NOW,
    memberIds: [USER_ID],
    ownerId: USER_ID,
    reminderTime: '21:00',
    favoriteIdeaIds: [],
    excludedIdeaIds: [],
    household: { hasPets: false, avoidedFoods: [], prefersQuickSchoolNights: false },
    nightAssignments: {},
    storageSpot: '',
    createdAt: NOW,
    ...overrides,
  };
}

export function buildFamilyData(overrides: Partial<FamilyData> = {}): FamilyData {
  const members = [{ id: USER_ID, displayName: 'Alex', joinedAt: NOW }];
  return { ...createFamilyData(buildFamily(), members), ...overrides };
}

export function buildChild(overrides: Partial<Child> = {}): Child {
  const identity = { id: randomUUID(), familyId: FAMILY_ID, createdAt: NOW };
  return { ...identity, name: 'Mia', birthYear: 2022, interests: [], ...overrides };
}

export function buildPlan(overrides: Partial<DayPlan> = {}): DayPlan {
  return {
    ...EMPTY_PLAN_CONTENT,
    id: randomUUID(),
    familyId: FAMILY_ID,
    date: '2027-12-05',
    spotTitle: 'Zipline',
    status: 'planned',
    hiddenAt: null,
    revision: 1,
    updatedAt: NOW,
    updatedBy: USER_ID,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    ...getMediaUrls(randomUUID()),
    id: randomUUID(),
    familyId: FAMILY_ID,
    dayPlanId: null,
    dayDate: null,
    width: 1600,
    height: 1200,
    takenOn: '2027-12-05',
    note: '',
    childIds: [],
    lat: null,
    lng: null,
    isFavorite: false,
    uploadState: 'uploaded',
    createdBy: USER_ID,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildIdea(overrides: Partial<CatalogIdea> = {}): CatalogIdea {
  return {
    ...ALL_AGES,
    id: randomUUID(),
    familyId: null,
    title: 'Sock nap',
    category: 'silly',
    props: [],
    steps: [],
    elfNote: '',
    mess: 'low',
    minutes: 2,
    room: 'Kitchen',
    isPetSafe: true,
    allergens: [],
    occasion: 'any',
    ...overrides,
  };
}

/** Applies `operations` in order as USER_ID. Throws the first Rejection. */
export function applyOperations(data: FamilyData, ...operations: Operation[]): FamilyData {
  return operations.reduce(
    (current, operation) =>
      applyDelta(
        current,
        parseOperation(operation).apply(createLocalContext(current, USER_ID, NOW)),
      ),
    data,
  );
}
