import type { Express, Router } from 'express';

import { toRequest } from '@/domain/operations';
import {
  createSignUpInput,
  createUploadForm,
  requireOkBody,
  signUpCoParent,
  signUpOwner,
  TEST_FAMILY,
  TEST_PASSWORD,
} from '@/test/support/apiClient';
import {
  buildChildCreation,
  buildColoringPageCreation,
  buildCraftCreation,
  buildIdeaCreation,
  buildPhotoCreation,
  buildPlanCreation,
  createJpeg,
} from '@/test/support/apiFixtures';

export type PopulatedFamily = Awaited<ReturnType<typeof createPopulatedFamily>>;

/** Creates two members and one record of each kind. `label` appears in every record's text. */
export async function createPopulatedFamily(url: string, label: string) {
  const owner = await signUpOwner(url, { ...TEST_FAMILY, name: label });
  const coParent = await signUpCoParent(owner, label);
  const creations = {
    child: buildChildCreation({ name: label }),
    idea: buildIdeaCreation({ title: label }),
    plan: buildPlanCreation({ spotTitle: label, props: [{ name: 'Tape', ready: false }] }),
    photo: buildPhotoCreation({ note: label }),
    craft: buildCraftCreation({ title: label }),
    coloringPage: buildColoringPageCreation({ svg: `<svg><text>${label}</text></svg>` }),
  };
  for (const operation of Object.values(creations)) await owner.applyOperation(operation);
  const { mediaId } = creations.photo.input;
  const jpeg = await createJpeg();
  await requireOkBody(owner.uploadFile(jpeg, mediaId));

  return {
    owner,
    coParent,
    jpeg,
    mediaId,
    email: owner.user.email,
    memberId: coParent.user.id,
    childId: creations.child.input.id,
    ideaId: creations.idea.input.id,
    planId: creations.plan.input.id,
    planDate: creations.plan.input.date,
    photoId: creations.photo.input.id,
    craftId: creations.craft.input.id,
    coloringPageId: creations.coloringPage.input.id,
  };
}

export type RouteInput = { params?: Record<string, string>; body?: object };
type RouteTable = Record<string, (family: PopulatedFamily) => RouteInput>;

const FREE_DATE = '2026-12-20';

export const PUBLIC_ROUTES: RouteTable = {
  'GET /health': () => ({}),
  'POST /auth/signup': () => ({ body: createSignUpInput() }),
  'POST /auth/login': ({ email }) => ({ body: { email, password: TEST_PASSWORD } }),
  'POST /auth/forgot': ({ email }) => ({ body: { email } }),
  'POST /auth/reset': ({ email }) => ({
    body: { email, code: '12345678', password: TEST_PASSWORD },
  }),
};

/** A valid request for each route, which refers to the given family's records wherever it can. */
export const PROTECTED_ROUTES: RouteTable = {
  'POST /auth/logout': () => ({}),
  'GET /account': () => ({}),
  'PATCH /account': () => ({ body: { displayName: 'Jo', pushToken: 'token' } }),
  'DELETE /account': () => ({}),

  'POST /families': () => ({ body: TEST_FAMILY }),
  'POST /families/join': () => ({ body: { code: 'ZZZZZ0' } }),
  'PATCH /families/:familyId': () => ({
    body: { ...TEST_FAMILY, reminderTime: '20:30', household: { hasPets: true }, today: FREE_DATE },
  }),
  'DELETE /families/:familyId': () => ({}),
  'POST /families/:familyId/invite-code': () => ({}),
  'PUT /families/:familyId/owner': ({ memberId }) => ({ body: { memberId } }),
  'DELETE /families/:familyId/members/:memberId': ({ memberId }) => ({ params: { memberId } }),
  'GET /families/:familyId/changes': () => ({}),

  'PUT /families/:familyId/favorite-ideas/:id': ({ ideaId: id }) => ({ params: { id } }),
  'DELETE /families/:familyId/favorite-ideas/:id': ({ ideaId: id }) => ({ params: { id } }),
  'PUT /families/:familyId/excluded-ideas/:id': ({ ideaId: id }) => ({ params: { id } }),
  'DELETE /families/:familyId/excluded-ideas/:id': ({ ideaId: id }) => ({ params: { id } }),
  'PUT /families/:familyId/avoided-foods/:food': () => ({ params: { food: 'nuts' } }),
  'DELETE /families/:familyId/avoided-foods/:food': () => ({ params: { food: 'nuts' } }),
  'PUT /families/:familyId/night-assignments/:date': ({ memberId }) => ({
    params: { date: FREE_DATE },
    body: { memberId },
  }),

  'PUT /families/:familyId/children/:id': ({ childId: id }) => ({
    params: { id },
    body: toRequest(buildChildCreation({ interests: ['art'] })).body,
  }),
  'PATCH /families/:familyId/children/:id': ({ childId: id }) => ({
    params: { id },
    body: { name: 'Leo', birthYear: 2019, interests: ['space'] },
  }),
  'DELETE /families/:familyId/children/:id': ({ childId: id }) => ({ params: { id } }),

  'PUT /families/:familyId/ideas/:id': ({ ideaId: id }) => ({
    params: { id },
    body: { title: 'Sled', category: 'kind', mess: 'low', props: ['Tape'], steps: ['Tape it.'] },
  }),
  'PATCH /families/:familyId/ideas/:id': ({ ideaId: id }) => ({
    params: { id },
    body: { minAge: 2, maxAge: 9, minutes: 5, elfNote: 'Hello' },
  }),
  'DELETE /families/:familyId/ideas/:id': ({ ideaId: id }) => ({ params: { id } }),

  'PUT /families/:familyId/day-plans/:id': ({ planId: id, planDate: date, ideaId }) => ({
    params: { id },
    body: {
      date,
      ideaId,
      spotTitle: 'Sled',
      steps: ['Sit.'],
      reminderAt: '2026-12-04T21:00:00Z',
      status: 'set',
      hiddenAt: '2026-12-04T22:00:00Z',
    },
  }),
  'PATCH /families/:familyId/day-plans/:id': ({ planId: id }) => ({
    params: { id },
    body: {
      location: 'Hall',
      props: [{ name: 'String', ready: true }],
      removedProps: ['Glue'],
      ifGone: buildPlanCreation({ replacesId: id }).input,
    },
  }),
  'DELETE /families/:familyId/day-plans/:id': ({ planId: id }) => ({ params: { id } }),
  'PUT /families/:familyId/day-plans/:id/props': ({ planId: id }) => ({
    params: { id },
    body: { name: 'Tape', ready: true },
  }),
  'PUT /families/:familyId/day-plans/:id/status': ({ planId: id }) => ({
    params: { id },
    body: { status: 'set', hiddenAt: '2026-12-04T22:40:00+01:00' },
  }),
  'POST /families/:familyId/day-plans/swap': ({ planId: id, planDate: date }) => ({
    body: { from: { date, id }, to: { date: FREE_DATE, id: null }, today: date },
  }),
  'POST /families/:familyId/day-plans/fill': ({ ideaId }) => ({
    body: { plans: [buildPlanCreation({ date: FREE_DATE, ideaId }).input], allowRepeats: true },
  }),
  'POST /families/:familyId/day-plans/replace': ({ planId: id, planDate: date, photoId }) => ({
    body: {
      replacements: [
        {
          date,
          expected: { id, revision: 1 },
          plan: buildPlanCreation().input,
          photoIds: [photoId],
        },
      ],
    },
  }),

  'PUT /families/:familyId/photos/:id': ({ photoId: id, mediaId, childId }) => ({
    params: { id },
    body: { mediaId, takenOn: FREE_DATE, childIds: [childId], width: 64, lat: 51.5, lng: -0.1 },
  }),
  'PATCH /families/:familyId/photos/:id': ({ photoId: id, planId, ideaId: sparePlanId }) => ({
    params: { id },
    body: { note: 'Ha', isFavorite: true, dayPlanId: planId, dayDate: FREE_DATE, sparePlanId },
  }),
  'DELETE /families/:familyId/photos/:id': ({ photoId: id }) => ({ params: { id } }),
  'PUT /families/:familyId/photos/:id/children/:childId': ({ photoId: id, childId }) => ({
    params: { id, childId },
  }),
  'DELETE /families/:familyId/photos/:id/children/:childId': ({ photoId: id, childId }) => ({
    params: { id, childId },
  }),

  'PUT /families/:familyId/crafts/:id': ({ craftId: id, childId }) => ({
    params: { id },
    body: toRequest(buildCraftCreation({ childId, previewSvg: null })).body,
  }),
  'GET /families/:familyId/crafts/:id': ({ craftId: id }) => ({ params: { id } }),
  'DELETE /families/:familyId/crafts/:id': ({ craftId: id }) => ({ params: { id } }),
  'PUT /families/:familyId/coloring-pages/:id': ({ coloringPageId: id }) => ({
    params: { id },
    body: toRequest(buildColoringPageCreation()).body,
  }),
  'GET /families/:familyId/coloring-pages/:id': ({ coloringPageId: id }) => ({ params: { id } }),
  'DELETE /families/:familyId/coloring-pages/:id': ({ coloringPageId: id }) => ({ params: { id } }),

  'POST /media': ({ jpeg, mediaId, owner }) => ({
    body: createUploadForm(jpeg, { mediaId, familyId: owner.family.id }),
  }),
  'GET /media/:mediaId': ({ mediaId }) => ({ params: { mediaId } }),
  'GET /media/:mediaId/thumbnail': ({ mediaId }) => ({ params: { mediaId } }),
};

/** Returns the arguments of `sendRequest`. Parameters are inserted as they are, without encoding. */
export function formatRequest(route: string, familyId: string, { params, body }: RouteInput) {
  const [method = '', pattern = ''] = route.split(' ');
  const values: Record<string, string> = { familyId, ...params };
  const path = pattern.replace(/:(\w+)/g, (_segment, name: string) => String(values[name]));
  return [method, path, body] as const;
}

function listRouterRoutes(router: Router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? listRouterRoutes(handle as Router) : [];
  });
}

export function listMountedRoutes(app: Express): string[] {
  return [...new Set(listRouterRoutes(app.router))];
}
