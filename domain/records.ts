import { z } from 'zod';

import {
  AGE_BANDS,
  ALLERGENS,
  COLORING_THEMES,
  COMPLEXITIES,
  DIFFICULTIES,
  IDEA_CATEGORIES,
  INTERESTS,
  MESS_LEVELS,
  PLAN_STATUSES,
} from './enums';

// These schemas check the structure of stored and received records. They hold no length limits, so
// that a stricter limit never makes saved data unreadable. Input is validated in inputs.ts.

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  familyId: z.string().nullable(),
  pushToken: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const memberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  joinedAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const familySchema = z.object({
  id: z.string(),
  name: z.string(),
  elfName: z.string(),
  seasonStart: z.string(),
  seasonEnd: z.string(),
  /** Oldest first. */
  pastSeasons: z.array(z.object({ seasonStart: z.string(), seasonEnd: z.string() })),
  inviteCode: z.string(),
  inviteExpiresAt: z.string(),
  /** In the order in which the members joined. */
  memberIds: z.array(z.string()),
  ownerId: z.string(),
  reminderTime: z.string(),
  favoriteIdeaIds: z.array(z.string()),
  /** Ideas marked "Not for us". */
  excludedIdeaIds: z.array(z.string()),
  household: z.object({
    hasPets: z.boolean(),
    avoidedFoods: z.array(z.enum(ALLERGENS)),
    prefersQuickSchoolNights: z.boolean(),
  }),
  /** Member ids by date. An assignment stays on its date when plans are swapped or replaced. */
  nightAssignments: z.record(z.string(), z.string()),
  /** Where the elf is packed away between seasons. */
  storageSpot: z.string(),
  createdAt: z.string(),
});
export type Family = z.infer<typeof familySchema>;
export type Household = Family['household'];

const identity = { id: z.string(), familyId: z.string() };

const childSchema = z.object({
  ...identity,
  name: z.string(),
  birthYear: z.number(),
  interests: z.array(z.enum(INTERESTS)),
  createdAt: z.string(),
});
export type Child = z.infer<typeof childSchema>;

const ideaSchema = z.object({
  ...identity,
  title: z.string(),
  category: z.enum(IDEA_CATEGORIES),
  minAge: z.number(),
  maxAge: z.number(),
  props: z.array(z.string()),
  steps: z.array(z.string()),
  elfNote: z.string(),
  mess: z.enum(MESS_LEVELS),
  minutes: z.number(),
  createdAt: z.string(),
});
/** An idea that a family wrote. CatalogIdea covers built-in ideas too. */
export type Idea = z.infer<typeof ideaSchema>;

export const catalogIdeaSchema = ideaSchema.omit({ createdAt: true }).extend({
  /** Null for a built-in idea. */
  familyId: z.string().nullable(),
  room: z.string(),
  isPetSafe: z.boolean(),
  allergens: z.array(z.enum(ALLERGENS)),
  /** Only `any` ideas are suggested at random. */
  occasion: z.enum(['any', 'arrival', 'goodbye', 'rescue']),
});

export const dayPlanSchema = z.object({
  ...identity,
  date: z.string(),
  ideaId: z.string().nullable(),
  spotTitle: z.string(),
  location: z.string(),
  props: z.array(z.object({ name: z.string(), ready: z.boolean() })),
  steps: z.array(z.string()),
  elfNote: z.string(),
  status: z.enum(PLAN_STATUSES),
  reminderAt: z.string().nullable(),
  /** When "Elf is hidden" was tapped, by that device's clock. */
  hiddenAt: z.string().nullable(),
  /** Incremented by every change, so that Undo can detect a later edit without a clock. */
  revision: z.number(),
  updatedAt: z.string(),
  updatedBy: z.string(),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;
export type PlanProp = DayPlan['props'][number];

const photoSchema = z.object({
  ...identity,
  dayPlanId: z.string().nullable(),
  /** The linked day. It outlives `dayPlanId` when the plan is cleared. */
  dayDate: z.string().nullable(),
  mediaId: z.string(),
  mediaUrl: z.string(),
  thumbUrl: z.string(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  takenOn: z.string(),
  note: z.string(),
  childIds: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isFavorite: z.boolean(),
  /** `uploading` and `failed` exist only on the device that holds the file. */
  uploadState: z.enum(['queued', 'uploaded']),
  createdBy: z.string(),
  createdAt: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

const craftSchema = z.object({
  ...identity,
  childId: z.string().nullable(),
  ageBand: z.enum(AGE_BANDS),
  interests: z.array(z.enum(INTERESTS)),
  difficulty: z.enum(DIFFICULTIES),
  title: z.string(),
  minutes: z.number(),
  materials: z.array(z.string()),
  steps: z.array(z.string()),
  seed: z.number(),
  createdAt: z.string(),
});
export type Craft = z.infer<typeof craftSchema>;

const coloringPageSchema = z.object({
  ...identity,
  theme: z.enum(COLORING_THEMES),
  complexity: z.enum(COMPLEXITIES),
  seed: z.number(),
  createdAt: z.string(),
});
export type ColoringPage = z.infer<typeof coloringPageSchema>;

/** The SVG fields of a saved item. They are large and immutable, so they sync separately. */
export const artworkSchema = z.union([
  z.object({ templateSvg: z.string(), previewSvg: z.string().nullable() }),
  z.object({ svg: z.string() }),
]);
export type Artwork = z.infer<typeof artworkSchema>;

export const RECORD_SCHEMAS = {
  children: childSchema,
  ideas: ideaSchema,
  dayPlans: dayPlanSchema,
  photos: photoSchema,
  crafts: craftSchema,
  coloringPages: coloringPageSchema,
};
