import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { toFailure, toSuccess, type Failure, type Result } from '../result';
import { apiErrorSchema, classifyApiError } from './classifyApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const OFFLINE: Failure = {
  kind: 'offline',
  message: 'Merrynook can’t connect. Check your connection and try again.',
};
const TIMEOUT: Failure = { kind: 'timeout', message: 'That took too long. Please try again.' };
const UNAVAILABLE: Failure = {
  kind: 'unavailable',
  message: 'Merrynook isn’t answering right now. Please try again in a moment.',
};
const TOO_LARGE: Failure = {
  kind: 'rejected',
  status: 413,
  code: 'too_large',
  message: 'This is too large to send.',
};

const errorBodySchema = z.object({ error: apiErrorSchema });

function classifyErrorResponse({ status, data }: AxiosResponse<unknown>): Failure {
  const body = errorBodySchema.safeParse(data);
  // A captive portal's 401 or 404 must not end the session or reject an edit. A proxy's 413 is
  // final, because the same body would block the queue forever.
  if (!body.success) return status === 413 ? TOO_LARGE : UNAVAILABLE;
  return classifyApiError({ status, ...body.data.error });
}

/** Validates a 2xx body with `responseSchema`, which receives undefined for a 204. */
export async function sendRequest<Value>(
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<Value>,
): Promise<Result<Value>> {
  let response: AxiosResponse<unknown>;
  try {
    response = await axios.request({
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
      ...config,
    });
  } catch (error) {
    return toFailure(isAxiosError(error) && error.code === 'ETIMEDOUT' ? TIMEOUT : OFFLINE);
  }

  if (response.status >= 300) return toFailure(classifyErrorResponse(response));
  const body = responseSchema.safeParse(response.status === 204 ? undefined : response.data);
  return body.success ? toSuccess(body.data) : toFailure(UNAVAILABLE);
}
