import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { Operation, OperationInput, OperationType } from '@/domain/operations';

import { requireOkBody, type ApiMember } from './apiClient';

export const TEST_SVG = '<svg xmlns="http://www.w3.org/2000/svg"><path d="M0 0L9 9"/></svg>';

/** Returns a builder of valid operations of `type`, each under a new id. */
function defineBuilder<Type extends OperationType>(
  type: Type,
  getDefaults: () => Omit<OperationInput<Type>, 'id'>,
) {
  return (overrides: Partial<OperationInput<Type>> = {}) =>
    ({ type, input: { id: randomUUID(), ...getDefaults(), ...overrides } }) as Operation<Type>;
}

export const buildPlanCreation = defineBuilder('createDayPlan', () => ({
  date: '2026-12-05',
  spotTitle: 'Zipline',
}));

export const buildChildCreation = defineBuilder('createChild', () => ({
  name: 'Mia',
  birthYear: 2020,
}));

export const buildIdeaCreation = defineBuilder('createIdea', () => ({ title: 'Sock slide' }));

export const buildPhotoCreation = defineBuilder('createPhoto', () => ({
  mediaId: randomUUID(),
  takenOn: '2026-12-05',
}));

export const buildCraftCreation = defineBuilder('createCraft', () => ({
  ageBand: '4–5' as const,
  difficulty: 'easy' as const,
  title: 'Paper crown',
  materials: ['Paper'],
  steps: ['Color it.'],
  seed: 1,
  templateSvg: TEST_SVG,
}));

export const buildColoringPageCreation = defineBuilder('createColoringPage', () => ({
  theme: 'tree' as const,
  complexity: 'simple' as const,
  seed: 1,
  svg: TEST_SVG,
}));

export function createSolidImage(width = 64, height = 48, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createJpeg(width?: number, height?: number, background?: string): Promise<Buffer> {
  return createSolidImage(width, height, background).jpeg().toBuffer();
}

/** Saves a photo's record and then uploads its file, as the app does. */
export async function addUploadedPhoto(member: ApiMember) {
  const operation = buildPhotoCreation();
  await member.applyOperation(operation);
  await requireOkBody(member.uploadFile(await createJpeg(), operation.input.mediaId));
  return operation.input;
}
