import { randomUUID } from 'node:crypto';

import { BUILT_IN_IDEAS } from '@/content/ideas';
import { addDays, getYear, type CalendarDate } from '@/domain/dates';
import { findPlanOnDate, type FamilyData } from '@/domain/familyData';
import type { FamilyDetails } from '@/domain/inputs';
import { getNoteNames } from '@/domain/notes';
import type { Operation } from '@/domain/operations';
import { createContentFromIdea } from '@/domain/plans';
import { createRandom } from '@/domain/random';
import { suggestIdeas } from '@/domain/suggestions';

import { SAMPLE_PHOTO_SIZE } from './samplePhotos';

// Offsets are days from today. Half of the 24 days are planned.
const FIRST_DAY_OFFSET = -6;
const LAST_DAY_OFFSET = 17;
const PLANNED_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 4, 5, 8];
const SUGGESTION_SEED = 12;

export const SAMPLE_PHOTOS = [
  { dayOffset: -6, note: 'He’s back! Mia spotted him before breakfast.', isFavorite: true },
  { dayOffset: -5, note: '', isFavorite: false },
  { dayOffset: -3, note: 'Leo laughed so hard he got the hiccups.', isFavorite: true },
  { dayOffset: -2, note: '', isFavorite: false },
  { dayOffset: -1, note: 'It took them ten whole minutes to find him.', isFavorite: false },
].map((photo, index) => ({ ...photo, mediaId: `00000000-0000-4000-8000-00000000000${index}` }));

export function getSampleFamilyDetails(today: CalendarDate): FamilyDetails {
  return {
    name: 'The Riveras',
    elfName: 'Pip',
    seasonStart: addDays(today, FIRST_DAY_OFFSET),
    seasonEnd: addDays(today, LAST_DAY_OFFSET),
  };
}

export function createChildOperations(today: CalendarDate): Operation[] {
  const year = getYear(today);
  return [
    {
      type: 'createChild',
      input: { id: randomUUID(), name: 'Mia', birthYear: year - 7, interests: ['space', 'art'] },
    },
    {
      type: 'createChild',
      input: { id: randomUUID(), name: 'Leo', birthYear: year - 4, interests: ['dinosaurs'] },
    },
  ];
}

export function createFillOperation(data: FamilyData, today: CalendarDate): Operation {
  const suggestions = suggestIdeas(
    PLANNED_DAY_OFFSETS.map((offset) => addDays(today, offset)),
    {
      data,
      catalog: BUILT_IN_IDEAS,
      currentYear: getYear(today),
      random: createRandom(SUGGESTION_SEED),
    },
  );
  const plans = suggestions.map(({ date, idea }) => {
    const content = createContentFromIdea(idea, getNoteNames(data));
    const isPast = date < today;
    return {
      ...content,
      id: randomUUID(),
      date,
      props: content.props.map((prop) => ({ ...prop, ready: isPast })),
      status: isPast ? ('done' as const) : ('planned' as const),
    };
  });
  return { type: 'fillDays', input: { plans } };
}

export function createPhotoOperations(data: FamilyData, today: CalendarDate): Operation[] {
  return SAMPLE_PHOTOS.map(({ dayOffset, ...fields }) => {
    const date = addDays(today, dayOffset);
    const taggedChildren = data.children.filter((child) => fields.note.includes(child.name));
    return {
      type: 'createPhoto',
      input: {
        ...fields,
        ...SAMPLE_PHOTO_SIZE,
        id: randomUUID(),
        takenOn: date,
        dayDate: date,
        dayPlanId: findPlanOnDate(data.dayPlans, date)?.id,
        childIds: taggedChildren.map((child) => child.id),
      },
    };
  });
}
