import type { RequestHandler } from 'express';

import type { Logger } from '../logger';

/** Logs the route's pattern, and never the URL, headers or body, which hold users' data. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(entry, 'Request');
    });
    next();
  };
}
