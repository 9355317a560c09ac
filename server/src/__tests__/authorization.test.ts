import {
  createApiClient,
  signUpCoParent,
  signUpOwner,
  type ApiClient,
} from '@/test/support/apiClient';

import {
  createPopulatedFamily,
  formatRequest,
  listMountedRoutes,
  PROTECTED_ROUTES,
  PUBLIC_ROUTES,
  type PopulatedFamily,
} from './support/routeTable';
import { setUpTestServer } from './support/testServer';

const PRIVATE_TEXT = 'Private text';

const server = setUpTestServer();
const protectedRoutes = Object.entries(PROTECTED_ROUTES);
const familyRoutes = protectedRoutes.filter(([route]) => /:familyId|\/media/.test(route));

let target: PopulatedFamily;
let targetSnapshot: string;
let callers: Record<string, ApiClient>;

async function readTargetSnapshot(): Promise<string> {
  const changes = await target.owner.pollChanges();
  const media = await target.owner.sendRequest('GET', `/media/${target.mediaId}`);
  return `${changes.bytes} ${media.bytes.toString('base64')}`;
}

beforeAll(async () => {
  target = await createPopulatedFamily(server.url, PRIVATE_TEXT);
  const { owner } = target;

  const expiredMember = await signUpCoParent(owner);
  await server.database.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [
    expiredMember.user.id,
  ]);
  const removedMember = await signUpCoParent(owner);
  await owner.sendRequest('DELETE', `${owner.familyPath}/members/${removedMember.user.id}`);

  callers = {
    'no token': createApiClient(server.url),
    'an unknown token': createApiClient(server.url, 'unknown'),
    'an expired token': expiredMember,
    'another family’s token': await signUpOwner(server.url),
    'a removed member’s token': removedMember,
  };
  targetSnapshot = await readTargetSnapshot();
});

test('the route table lists exactly the mounted routes', () => {
  const listedRoutes = Object.keys({ ...PUBLIC_ROUTES, ...PROTECTED_ROUTES });
  expect(listMountedRoutes(server.app).sort()).toEqual(listedRoutes.sort());
});

describe.each([
  ['no token', 401, protectedRoutes],
  ['an unknown token', 401, protectedRoutes],
  ['an expired token', 401, protectedRoutes],
  ['another family’s token', 404, familyRoutes],
  ['a removed member’s token', 404, familyRoutes],
])('with %s', (callerName, expectedStatus, routes) => {
  test.each(routes)(
    `%s responds ${expectedStatus} and changes nothing`,
    async (route, getInput) => {
      const request = formatRequest(route, target.owner.family.id, getInput(target));

      const response = await callers[callerName]!.sendRequest(...request);

      expect(response.status).toBe(expectedStatus);
      expect(await readTargetSnapshot()).toBe(targetSnapshot);
    },
  );

  test(`a poll with the current cursor responds ${expectedStatus}`, async () => {
    const { cursor } = await target.owner.pullChanges();
    const path = `${target.owner.familyPath}/changes?cursor=${cursor}`;
    expect((await callers[callerName]!.sendRequest('GET', path)).status).toBe(expectedStatus);
  });
});

describe('with another family’s record ids under the caller’s own family', () => {
  test.each(protectedRoutes)(
    '%s neither reads nor changes those records',
    async (route, getInput) => {
      const caller = await signUpOwner(server.url);

      const response = await caller.sendRequest(
        ...formatRequest(route, caller.family.id, getInput(target)),
      );

      expect(response.status).toBeLessThan(500);
      expect(`${response.bytes} ${(await caller.pollChanges()).bytes}`).not.toContain(PRIVATE_TEXT);
      expect(await readTargetSnapshot()).toBe(targetSnapshot);
    },
  );
});

describe('with the owner’s token', () => {
  test.each(familyRoutes)('%s accepts the same request', async (route, getInput) => {
    const family = await createPopulatedFamily(server.url, 'Own text');

    const response = await family.owner.sendRequest(
      ...formatRequest(route, family.owner.family.id, getInput(family)),
    );

    expect(response.body?.error).toBeUndefined();
    expect(response.status).toBeLessThan(300);
  });
});
