import type { AxiosRequestConfig, Method } from 'axios';
import type { z } from 'zod';

import { writeResponseSchema } from '@/domain/changes';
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
import { sendRequest } from './sendRequest';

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
  const send = createRequestSender({ baseURL: apiUrl, headers });

  return {
    logOut: () => send('POST', '/auth/logout', noContentResponse),
    getAccount: () => send('GET', '/account', userResponse),
    updateAccount: (data) => send('PATCH', '/account', userResponse, { data }),
    deleteAccount: () => send('DELETE', '/account', noContentResponse),

    createFamily: (data) => send('POST', '/families', familyResponse, { data }),
    joinFamily: (data) => send('POST', '/families/join', familyResponse, { data }),
    deleteFamily: (familyId) => send('DELETE', `/families/${familyId}`, noContentResponse),
    regenerateInviteCode: (familyId) =>
      send('POST', `/families/${familyId}/invite-code`, familyResponse),
    transferOwnership: (familyId, memberId) =>
      send('PUT', `/families/${familyId}/owner`, familyResponse, { data: { memberId } }),
    removeMember: (familyId, memberId) =>
      send('DELETE', `/families/${familyId}/members/${memberId}`, noContentResponse),

    getChanges(familyId, cursor) {
      const config = cursor === null ? { timeout: TRANSFER_TIMEOUT_MS } : { params: { cursor } };
      return send('GET', `/families/${familyId}/changes`, changesResponse, config);
    },
    sendOperation({ familyId, operationId, operation, cursor }) {
      const { method, path, body } = toRequest(operation);
      return send(method, `/families/${familyId}${path}`, writeResponseSchema, {
        data: body,
        params: { cursor },
        headers: { ...headers, 'Idempotency-Key': operationId },
      });
    },
    getArtwork: (familyId, kind, id) =>
      send('GET', `/families/${familyId}/${SAVED_ITEM_PATHS[kind]}/${id}`, artworkResponse),

    uploadMedia({ familyId, mediaId, file }) {
      const data = new FormData();
      data.append('familyId', familyId);
      data.append('mediaId', mediaId);
      // React Native's FormData takes a file descriptor where the DOM types declare a Blob.
      data.append('file', file as Blob);
      return send('POST', '/media', mediaResponse, { data, timeout: TRANSFER_TIMEOUT_MS });
    },
    getMediaSource: (relativeUrl) => ({ uri: apiUrl + relativeUrl, headers }),
  };
}

export function createHttpBackend(apiUrl: string): Backend {
  const send = createRequestSender({ baseURL: apiUrl });
  return {
    signUp: (data) => send('POST', '/auth/signup', credentialsResponse, { data }),
    logIn: (data) => send('POST', '/auth/login', credentialsResponse, { data }),
    requestPasswordReset: (data) => send('POST', '/auth/forgot', noContentResponse, { data }),
    resetPassword: (data) => send('POST', '/auth/reset', credentialsResponse, { data }),
    authorize: (token) => createAuthorizedBackend(apiUrl, token),
  };
}
