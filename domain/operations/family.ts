import { z } from 'zod';

import { ALLERGENS } from '../enums';
import { createFieldRejection, Rejection } from '../errors';
import { dateSchema, ideaIdSchema, idSchema } from '../fields';
import { familyFields } from '../inputs';
import { MAX_COUNT } from '../limits';
import { assertMember } from '../members';
import type { Family } from '../records';
import { compareSeasons, containsSeason, findSeasonError, isNextSeason } from '../season';
import { defineOperation, type Effect } from './definition';
import { assertInSeason } from './planChanges';
import { setMembership } from './sets';

function changeFamily(family: Family, changes: Partial<Family>): Effect {
  return { records: { family: { ...family, ...changes } } };
}

export const updateFamily = defineOperation({
  method: 'PATCH',
  path: '',
  label: 'Family details',
  schema: z
    .object({
      ...familyFields,
      household: z
        .object({ hasPets: z.boolean(), prefersQuickSchoolNights: z.boolean() })
        .partial(),
      /** The client's date. Once it is past the season, later dates start the next season. */
      today: dateSchema,
    })
    .partial(),
  getScope: () => ({}),
  apply({ today, household, ...fields }, { data: { family } }) {
    const updated = { ...family, ...fields, household: { ...family.household, ...household } };
    const seasonError = findSeasonError(updated);
    if (seasonError) throw createFieldRejection('seasonEnd', seasonError);

    const { seasonStart, seasonEnd } = family;
    const startsNextSeason = today !== undefined && isNextSeason(family, updated, today);
    // Returning to a past season's dates makes it the current one again.
    const pastSeasons = family.pastSeasons.filter((past) => !containsSeason(updated, past));
    if (!startsNextSeason) return changeFamily(updated, { pastSeasons });

    if (pastSeasons.length >= MAX_COUNT.pastSeasons) {
      const message = `A family can keep up to ${MAX_COUNT.pastSeasons} past seasons.`;
      throw new Rejection('limit_reached', message);
    }
    return changeFamily(updated, {
      pastSeasons: [...pastSeasons, { seasonStart, seasonEnd }].sort(compareSeasons),
      nightAssignments: {},
    });
  },
});

function defineIdeaMark(
  path: string,
  field: 'favoriteIdeaIds' | 'excludedIdeaIds',
  isMarked: boolean,
) {
  return defineOperation({
    method: isMarked ? 'PUT' : 'DELETE',
    path,
    label: 'Marking an idea',
    schema: z.object({ id: ideaIdSchema }),
    getScope: () => ({}),
    apply({ id }, { data: { family } }) {
      const ideaIds = setMembership(family[field], id, isMarked);
      if (ideaIds.length > MAX_COUNT.markedIdeas) {
        throw new Rejection('limit_reached', 'Too many ideas are marked. Unmark one first.');
      }
      return changeFamily(family, { [field]: ideaIds });
    },
  });
}

export const addFavoriteIdea = defineIdeaMark('/favorite-ideas/:id', 'favoriteIdeaIds', true);
export const removeFavoriteIdea = defineIdeaMark('/favorite-ideas/:id', 'favoriteIdeaIds', false);
export const addExcludedIdea = defineIdeaMark('/excluded-ideas/:id', 'excludedIdeaIds', true);
export const removeExcludedIdea = defineIdeaMark('/excluded-ideas/:id', 'excludedIdeaIds', false);

function defineAvoidedFood(isAvoided: boolean) {
  return defineOperation({
    method: isAvoided ? 'PUT' : 'DELETE',
    path: '/avoided-foods/:food',
    label: 'Foods to avoid',
    schema: z.object({ food: z.enum(ALLERGENS, 'Choose a food from the list.') }),
    getScope: () => ({}),
    apply({ food }, { data: { family } }) {
      const avoidedFoods = setMembership(family.household.avoidedFoods, food, isAvoided);
      return changeFamily(family, { household: { ...family.household, avoidedFoods } });
    },
  });
}

export const addAvoidedFood = defineAvoidedFood(true);
export const removeAvoidedFood = defineAvoidedFood(false);

export const assignNight = defineOperation({
  method: 'PUT',
  path: '/night-assignments/:date',
  label: 'Whose night',
  /** A null `memberId` gives the night back to everyone. */
  schema: z.object({ date: dateSchema, memberId: idSchema.nullable() }),
  getScope: () => ({}),
  apply({ date, memberId }, { data: { family } }) {
    assertInSeason(date, family);
    if (memberId !== null) assertMember(family, memberId);
    const nightAssignments = { ...family.nightAssignments };
    if (memberId === null) delete nightAssignments[date];
    else nightAssignments[date] = memberId;
    return { ...changeFamily(family, { nightAssignments }), announcedDates: [date] };
  },
});
