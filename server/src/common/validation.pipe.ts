import { StandardSchemaValidationPipe } from '@nestjs/common';

import { ApiError } from './api-error.js';

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: ([{ path = [], message }]) => {
    const keys = path.map((segment) => String(typeof segment === 'object' ? segment.key : segment));
    const field = keys.join('.') || 'body';
    return new ApiError('invalid_request', `${field}: ${message}`, { field });
  },
});
