import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';

import { ApiError } from './api-error.js';
import { describeError } from './logging.js';

/** Express middleware, such as the body parser, throws plain errors with a `status`. */
function getStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = getStatus(error);
  if (status === 404) return new ApiError('not_found', 'No route matches the method and path');
  if (status === 413) return new ApiError('payload_too_large', 'The body exceeds the size limit');
  if (status === 503) return new ApiError('service_unavailable', 'The server is not ready');
  if (status < 500) {
    return new ApiError('invalid_request', 'The URL or JSON body is malformed', { field: 'body' });
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

/** Gives every failure an `ErrorBody`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = convertToApiError(error);
    if (apiError.getStatus() === 500) this.logger.error(describeError('request_failed', error));

    const response = host.switchToHttp().getResponse<Response>();
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.status(apiError.getStatus()).json(apiError.getResponse());
  }
}
