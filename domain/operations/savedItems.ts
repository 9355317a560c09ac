import { z } from 'zod';

import { listDifficulties } from '../children';
import { AGE_BANDS, COLORING_THEMES, COMPLEXITIES, DIFFICULTIES } from '../enums';
import { findById } from '../familyData';
import { createRequiredLineSchema, idSchema, isStorableText } from '../fields';
import { childFields, ideaFields, minutesSchema, stepsSchema } from '../inputs';
import { MAX_COUNT, MAX_LENGTH } from '../limits';
import { MAX_SEED } from '../random';
import { defineOperation } from './definition';
import { defineDeletion } from './deletion';
import { createIdentity, getCreationScope } from './guards';

// Saved items are immutable, because clients cache their artwork: repeating a creation has no effect.

const seedSchema = z.int().min(0).max(MAX_SEED);

const svgSchema = z
  .string()
  .min(1, 'The drawing is missing.')
  .max(MAX_LENGTH.svg, 'The drawing is too large.')
  .refine(isStorableText, 'The drawing is damaged.');

export const createCraft = defineOperation({
  method: 'PUT',
  path: '/crafts/:id',
  label: 'Saving a craft',
  schema: z
    .object({
      id: idSchema,
      childId: idSchema.nullable().default(null),
      ageBand: z.enum(AGE_BANDS),
      interests: childFields.interests.default([]),
      difficulty: z.enum(DIFFICULTIES),
      title: ideaFields.title,
      minutes: minutesSchema.default(15),
      materials: z
        .array(createRequiredLineSchema(MAX_LENGTH.material, 'Name the material.'))
        .max(MAX_COUNT.materials),
      steps: stepsSchema,
      seed: seedSchema,
      templateSvg: svgSchema,
      previewSvg: svgSchema.nullable().default(null),
    })
    .refine(({ ageBand, difficulty }) => listDifficulties(ageBand).includes(difficulty), {
      path: ['difficulty'],
      error: 'Hard crafts are for ages 4 and up.',
    }),
  getScope: ({ id, childId }) => ({
    ...getCreationScope('crafts', id),
    ids: { crafts: [id], children: childId ? [childId] : [] },
  }),
  apply({ templateSvg, previewSvg, ...fields }, context) {
    if (findById(context.data.crafts, fields.id)) return {};
    const craft = {
      ...createIdentity(context, 'crafts', fields.id),
      ...fields,
      childId: findById(context.data.children, fields.childId)?.id ?? null,
    };
    return { records: { crafts: [craft] }, artwork: { templateSvg, previewSvg } };
  },
});

export const createColoringPage = defineOperation({
  method: 'PUT',
  path: '/coloring-pages/:id',
  label: 'Saving a coloring page',
  schema: z.object({
    id: idSchema,
    theme: z.enum(COLORING_THEMES),
    complexity: z.enum(COMPLEXITIES),
    seed: seedSchema,
    svg: svgSchema,
  }),
  getScope: ({ id }) => getCreationScope('coloringPages', id),
  apply({ svg, ...fields }, context) {
    if (findById(context.data.coloringPages, fields.id)) return {};
    const page = { ...createIdentity(context, 'coloringPages', fields.id), ...fields };
    return { records: { coloringPages: [page] }, artwork: { svg } };
  },
});

export const deleteCraft = defineDeletion('crafts', '/crafts/:id', 'Deleting a craft');
export const deleteColoringPage = defineDeletion(
  'coloringPages',
  '/coloring-pages/:id',
  'Deleting a coloring page',
);
