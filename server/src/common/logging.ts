import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

const logger = new Logger('Http');

/** Logs the route pattern, never the URL, headers or body, which can hold personal data. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const startTime = performance.now();
  response.on('finish', () => {
    logger.log({
      event: 'request',
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      durationMs: Math.round(performance.now() - startTime),
    });
  });
  next();
}

/** Omits the error's message, in which PostgreSQL and SMTP servers quote values and addresses. */
export function describeError(event: string, error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { event };
  return {
    event,
    errorName: error.constructor.name,
    errorCode: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm),
  };
}
