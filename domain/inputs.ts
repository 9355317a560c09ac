import { z } from 'zod';

import { IDEA_CATEGORIES, INTERESTS, MESS_LEVELS } from './enums';
import {
  createLineSchema,
  createRequiredLineSchema,
  createTextSchema,
  dateSchema,
  timeSchema,
  timestampSchema,
} from './fields';
import { ALL_AGES } from './ideas';
import { MAX_COUNT, MAX_LENGTH } from './limits';
import { findSeasonError } from './season';

// The rules for each field that a user edits. Forms and operations compose their schemas from these.

export const familyFields = {
  name: createRequiredLineSchema(MAX_LENGTH.familyName, 'Enter your family’s name.'),
  elfName: createRequiredLineSchema(MAX_LENGTH.elfName, 'Enter your elf’s name.'),
  seasonStart: dateSchema,
  seasonEnd: dateSchema,
  reminderTime: timeSchema,
  storageSpot: createLineSchema(MAX_LENGTH.storageSpot),
};

export const familyDetailsSchema = z
  .object(familyFields)
  .pick({ name: true, elfName: true, seasonStart: true, seasonEnd: true })
  .superRefine((season, context) => {
    const message = findSeasonError(season);
    if (message) context.addIssue({ code: 'custom', path: ['seasonEnd'], message });
  });
export type FamilyDetails = z.infer<typeof familyDetailsSchema>;

const INVALID_BIRTH_YEAR = 'Enter the year with four digits, like 2021.';

export const childFields = {
  name: createRequiredLineSchema(MAX_LENGTH.childName, 'Enter your child’s name.'),
  birthYear: z.int(INVALID_BIRTH_YEAR).min(1900, INVALID_BIRTH_YEAR).max(9999, INVALID_BIRTH_YEAR),
  interests: z
    .array(z.enum(INTERESTS, 'Choose interests from the list.'))
    .overwrite((interests) => [...new Set(interests)])
    .max(MAX_COUNT.interests, `Choose up to ${MAX_COUNT.interests} interests.`),
};

export const TOO_MANY_PROPS = `List up to ${MAX_COUNT.props} props.`;

export const propNameSchema = createRequiredLineSchema(MAX_LENGTH.prop, 'Enter the prop’s name.');

export const stepsSchema = z
  .array(createRequiredLineSchema(MAX_LENGTH.step, 'Describe the step.'))
  .max(MAX_COUNT.steps, `List up to ${MAX_COUNT.steps} steps.`);

const INVALID_AGE = `Enter an age from ${ALL_AGES.minAge} to ${ALL_AGES.maxAge}.`;
const ageSchema = z
  .int(INVALID_AGE)
  .min(ALL_AGES.minAge, INVALID_AGE)
  .max(ALL_AGES.maxAge, INVALID_AGE);

const INVALID_MINUTES = 'Enter 1 to 240 minutes.';
export const minutesSchema = z
  .int(INVALID_MINUTES)
  .min(1, INVALID_MINUTES)
  .max(240, INVALID_MINUTES);

export const ideaFields = {
  title: createRequiredLineSchema(MAX_LENGTH.title, 'Enter a title.'),
  category: z.enum(IDEA_CATEGORIES, 'Choose a category.'),
  minAge: ageSchema,
  maxAge: ageSchema,
  props: z.array(propNameSchema).max(MAX_COUNT.props, TOO_MANY_PROPS),
  steps: stepsSchema,
  elfNote: createTextSchema(MAX_LENGTH.elfNote),
  mess: z.enum(MESS_LEVELS, 'Choose a mess level.'),
  minutes: minutesSchema,
};

export const planFields = {
  spotTitle: createRequiredLineSchema(MAX_LENGTH.title, 'Enter where the elf hides.'),
  location: createLineSchema(MAX_LENGTH.location),
  props: z
    .array(z.object({ name: propNameSchema, ready: z.boolean() }))
    .max(MAX_COUNT.props, TOO_MANY_PROPS),
  elfNote: createTextSchema(MAX_LENGTH.elfNote),
  reminderAt: timestampSchema.nullable(),
};

export const photoFields = {
  takenOn: dateSchema,
  note: createTextSchema(MAX_LENGTH.photoNote),
  isFavorite: z.boolean(),
};
