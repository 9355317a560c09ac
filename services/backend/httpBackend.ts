import type { AxiosRequestConfig, Method } from 'axios';
import type { z } from 'zod';

import { changesSchema, writeResponseSchema } from '@/domain/changes';
import type { SavedItemKind } from '@/domain/familyData';
import { toRequest } from '@/domain/operations';

import type { AuthorizedBackend, Backend } from './backend';
import {
  artworkResponse,
  changesResponse,
  credentialsResponse,
  familyResponse,
  mediaResponse,
  noContentResponse,
  userResponse,
} from './responseSchemas';
import { REQUEST_TIMEOUT_MS, sendRequest } from './sendRequest';

/** For an upload or a full pull, which can take far longer than a poll on a weak signal. */
const TRANSFER_TIMEOUT_MS = 90_000;

const SAVED_ITEM_PATHS: Record<SavedItemKind, string> = {
  crafts: 'crafts',
  coloringPages: 'coloring-pages',
};

function createRequestSender(defaults: AxiosRequestConfig) {
  return <Value>(
    method: Method,
    url: string,
    schema: z.ZodType<Value>,
    config?: AxiosRequestConfig,
  ) => sendRequest({ ...defaults, method, url, ...config }, schema);
}

function createAuthorizedBackend(apiUrl: string, token: string): AuthorizedBackend {
  const headers = { Authorization: `Bearer ${token}` };
  const callApi = createRequestSender({ baseURL: apiUrl, headers });
  let hasPullTimedOut = false;

  return {
    logOut: () => callApi('POST', '/auth/logout', noContentResponse),
    getAccount: () => callApi('GET', '/account', userResponse),
    updateAccount: (data) => callApi('PATCH', '/account', userResponse, { data }),
    deleteAccount: () => callApi('DELETE', '/account', noContentResponse),

    createFamily: (data) => callApi('POST', '/families', familyResponse, { data }),
    joinFamily: (data) => callApi('POST', '/families/join', familyResponse, { data }),
    deleteFamily: (familyId) => callApi('DELETE', `/families/${familyId}`, noContentResponse),
    regenerateInviteCode: (familyId) =>
      callApi('POST', `/families/${familyId}/invite-code`, familyResponse),
    transferOwnership: (familyId, memberId) =>
      callApi('PUT', `/families/${familyId}/owner`, familyResponse, { data: { memberId } }),
    removeMember: (familyId, memberId) =>
      callApi('DELETE', `/families/${familyId}/members/${memberId}`, noContentResponse),

    async getChanges(familyId, cursor) {
      const isFullPull = cursor === null;
      // The API never answers a full pull with 204, which would leave the client without a cursor.
      const schema = isFullPull ? changesSchema : changesResponse;
      const result = await callApi('GET', `/families/${familyId}/changes`, schema, {
        params: { cursor },
        // A timeout may mean that many changes are waiting, so the retry gets longer.
        timeout: isFullPull || hasPullTimedOut ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      });
      hasPullTimedOut = !result.ok && result.failure.kind === 'timeout';
      return result;
    },
    sendOperation({ familyId, operationId, operation, cursor }) {
      const { method, path, body } = toRequest(operation);
      return callApi(method, `/families/${familyId}${path}`, writeResponseSchema, {
        data: body,
        params: { cursor },
        headers: { ...headers, 'Idempotency-Key': operationId },
      });
    },
    getArtwork: (familyId, kind, id) =>
      callApi('GET', `/families/${familyId}/${SAVED_ITEM_PATHS[kind]}/${id}`, artworkResponse),

    uploadMedia({ familyId, mediaId, file }) {
      const data = new FormData();
      data.append('familyId', familyId);
      data.append('mediaId', mediaId);
      // React Native's FormData takes a file descriptor where the DOM types declare a Blob.
      data.append('file', file as Blob);
      return callApi('POST', '/media', mediaResponse, { data, timeout: TRANSFER_TIMEOUT_MS });
    },
    getMediaSource: (relativeUrl) => ({ uri: apiUrl + relativeUrl, headers }),
  };
}

export function createHttpBackend(apiUrl: string): Backend {
  const callApi = createRequestSender({ baseURL: apiUrl });
  return {
    signUp: (data) => callApi('POST', '/auth/signup', credentialsResponse, { data }),
    logIn: (data) => callApi('POST', '/auth/login', credentialsResponse, { data }),
    requestPasswordReset: (data) => callApi('POST', '/auth/forgot', noContentResponse, { data }),
    resetPassword: (data) => callApi('POST', '/auth/reset', credentialsResponse, { data }),
    authorize: (token) => createAuthorizedBackend(apiUrl, token),
  };
}
