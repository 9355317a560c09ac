import { randomInt, randomUUID } from 'node:crypto';

import axios from 'axios';

import type { Changes } from '@/domain/changes';
import type { FamilyDetails } from '@/domain/inputs';
import { toRequest, type Operation, type OperationInput } from '@/domain/operations';
import type { Family, User } from '@/domain/records';

export type Account = User & { token: string; password: string };
export type Parent = Account & { family: Family };

type ApiRequest = { method: string; path: string; token?: string; body?: unknown };

const DEFAULT_FAMILY: FamilyDetails = {
  name: 'The Riveras',
  elfName: 'Pip',
  seasonStart: '2026-12-01',
  seasonEnd: '2026-12-24',
};

/** Calls the real API, and throws on any status but 2xx. */
export async function callApi<Body>({ method, path, token, body }: ApiRequest): Promise<Body> {
  const { status, data } = await axios.request<Body>({
    method,
    url: `${process.env.E2E_API_URL}${path}`,
    data: body,
    headers: {
      Authorization: token && `Bearer ${token}`,
      // The dev server trusts this header, so test setup never exhausts a per-address rate limit.
      'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(1, 255)}`,
    },
    proxy: false,
    validateStatus: null,
  });
  if (status >= 300)
    throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(data)}`);
  return data;
}

/** Signs up a user who has no family. */
export async function createAccount(displayName = 'Alex'): Promise<Account> {
  const password = randomUUID();
  const { token, user } = await callApi<{ token: string; user: User }>({
    method: 'POST',
    path: '/auth/signup',
    body: { email: `parent-${randomUUID().slice(0, 8)}@example.com`, password, displayName },
  });
  return { ...user, token, password };
}

async function enterFamily(account: Account, path: string, body: object): Promise<Parent> {
  const { token } = account;
  const { family } = await callApi<{ family: Family }>({ method: 'POST', path, token, body });
  return { ...account, familyId: family.id, family };
}

/** Signs up the owner of a new family, which has no children or plans. */
export async function createParent(details: Partial<FamilyDetails> = {}): Promise<Parent> {
  return enterFamily(await createAccount(), '/families', { ...DEFAULT_FAMILY, ...details });
}

export async function createCoParent({ family }: Parent, displayName = 'Sam'): Promise<Parent> {
  return enterFamily(await createAccount(displayName), '/families/join', {
    code: family.inviteCode,
  });
}

export async function sendOperation(
  { family, token }: Parent,
  operation: Operation,
): Promise<void> {
  const { method, path, body } = toRequest(operation);
  await callApi({ method, path: `/families/${family.id}${path}`, token, body });
}

/** Returns the new child's id. */
export async function createChild(
  parent: Parent,
  child: Omit<OperationInput<'createChild'>, 'id'>,
): Promise<string> {
  const id = randomUUID();
  await sendOperation(parent, { type: 'createChild', input: { ...child, id } });
  return id;
}

/** Returns the new plan's id. */
export async function createPlan(
  parent: Parent,
  plan: Omit<OperationInput<'createDayPlan'>, 'id'>,
): Promise<string> {
  const id = randomUUID();
  await sendOperation(parent, { type: 'createDayPlan', input: { ...plan, id } });
  return id;
}

/** Returns all of the family's records as the server has them. */
export async function fetchRecords({ family, token }: Parent): Promise<Changes['records']> {
  const path = `/families/${family.id}/changes`;
  return (await callApi<Changes>({ method: 'GET', path, token })).records;
}
