import { randomInt, randomUUID } from 'node:crypto';

import { changesSchema, writeResponseSchema } from '@/domain/changes';
import type { FamilyDetails } from '@/domain/inputs';
import { toRequest, type Operation } from '@/domain/operations';
import type { Family, User } from '@/domain/records';

// A plain HTTP client. Unlike the app's, it exposes statuses and headers and can send invalid input.

export const TEST_PASSWORD = 'correct horse battery';
export const TEST_FAMILY: FamilyDetails = {
  name: 'The Parkers',
  elfName: 'Juniper',
  seasonStart: '2026-12-01',
  seasonEnd: '2026-12-24',
};

type RequestHeaders = Record<string, string>;

export type ApiClient = ReturnType<typeof createApiClient>;
export type ApiResponse = Awaited<ReturnType<ApiClient['sendRequest']>>;
export type ApiUser = Awaited<ReturnType<typeof signUpUser>>;
export type ApiMember = ReturnType<typeof createMemberClient>;

/** Each client claims its own loopback address, so that tests do not share per-network limits. */
function pickLoopbackAddress(): string {
  return `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`;
}

export function createApiClient(url: string, token?: string) {
  const defaultHeaders: RequestHeaders = { 'X-Forwarded-For': pickLoopbackAddress() };
  if (token) defaultHeaders.Authorization = `Bearer ${token}`;

  /** A string or FormData `body` is sent as it is, and any other value as JSON. */
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers?: RequestHeaders,
  ) {
    const response = await fetch(url + path, {
      method,
      headers: { ...defaultHeaders, ...headers },
      body: typeof body === 'string' || body instanceof FormData ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  return { url, sendRequest };
}

export async function requireOkBody(request: Promise<ApiResponse>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Expected 2xx, received ${status} ${JSON.stringify(body)}`);
  return body;
}

export function createSignUpInput(displayName = 'Alex') {
  return { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName };
}

export async function signUpUser(url: string, displayName?: string) {
  const { token, user }: { token: string; user: User } = await requireOkBody(
    createApiClient(url).sendRequest('POST', '/auth/signup', createSignUpInput(displayName)),
  );
  return { ...createApiClient(url, token), token, user };
}

export function createUploadForm(file: Buffer | Blob, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', file instanceof Blob ? file : new Blob([new Uint8Array(file)]), 'photo.jpg');
  return form;
}

/** With `url`, the member's requests go to another server process. */
export function createMemberClient(account: ApiUser, family: Family, url = account.url) {
  const { sendRequest } = createApiClient(url, account.token);
  const familyPath = `/families/${family.id}`;
  const formatQuery = (cursor?: string) => (cursor === undefined ? '' : `?cursor=${cursor}`);

  function sendOperation(
    operation: Operation,
    { idempotencyKey = randomUUID(), cursor }: { idempotencyKey?: string; cursor?: string } = {},
  ) {
    const { method, path, body } = toRequest(operation);
    const headers = { 'Idempotency-Key': idempotencyKey };
    return sendRequest(method, familyPath + path + formatQuery(cursor), body, headers);
  }

  const pollChanges = (cursor?: string) =>
    sendRequest('GET', `${familyPath}/changes${formatQuery(cursor)}`);

  return {
    url,
    token: account.token,
    user: account.user,
    family,
    familyPath,
    sendRequest,
    sendOperation,
    pollChanges,
    /** Like sendOperation, but throws unless the operation is accepted. */
    applyOperation: async (...parameters: Parameters<typeof sendOperation>) =>
      writeResponseSchema.parse(await requireOkBody(sendOperation(...parameters))),
    /** Like pollChanges, but throws unless there are changes. */
    pullChanges: async (cursor?: string) =>
      changesSchema.parse(await requireOkBody(pollChanges(cursor))),
    uploadFile: (file: Buffer | Blob, mediaId: string = randomUUID()) =>
      sendRequest('POST', '/media', createUploadForm(file, { mediaId, familyId: family.id })),
  };
}

/** Signs up a user who creates a family. */
export async function signUpOwner(url: string, details = TEST_FAMILY): Promise<ApiMember> {
  const account = await signUpUser(url);
  const { family } = await requireOkBody(account.sendRequest('POST', '/families', details));
  return createMemberClient(account, family);
}

/** Signs up a user who joins the family of `owner`. */
export async function signUpCoParent(owner: ApiMember, displayName = 'Sam'): Promise<ApiMember> {
  const account = await signUpUser(owner.url, displayName);
  const { inviteCode: code } = (await owner.pullChanges()).records.family;
  const { family } = await requireOkBody(account.sendRequest('POST', '/families/join', { code }));
  return createMemberClient(account, family);
}
