import { finished } from 'node:stream';

import type { ErrorRequestHandler } from 'express';

import { Rejection } from '@/domain/errors';

import type { Logger } from '../logger';
import { RateLimitRejection } from '../rateLimits';
import { UnavailableError } from '../unavailableError';
import { createMalformedRequestRejection } from './jsonBody';

function toRejection(error: unknown): Rejection {
  if (error instanceof Rejection) return error;
  if (error instanceof UnavailableError) {
    return new Rejection('unavailable', 'Merrynook is unavailable right now. Try again soon.');
  }

  // Express and its body parser set `status` on the errors that a request caused.
  const { status = 500 } = Object(error) as { status?: number };
  if (status === 413) return new Rejection('too_large', 'That is too much to save at once.');
  if (status < 500) return createMalformedRequestRejection();
  return new Rejection('internal', 'Something went wrong on our side. Try again soon.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, reason, message, fields } = toRejection(error);
    if (status >= 500) logger.error({ error, route: request.route?.path }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    // A failed sendFile has already set the photo's headers.
    response.type('json').set('Cache-Control', 'no-store');
    if (error instanceof RateLimitRejection) {
      response.set('Retry-After', String(error.retryAfterSeconds));
    }

    // Many clients report a response that arrives during their upload as a network failure.
    finished(request.resume(), () => {
      response.status(status).json({ error: { code, reason, message, fields } });
    });
  };
}
