import { applyDecorators, createParamDecorator, HttpCode, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';

import { errorBodySchema } from './api-error.js';
import { idSchema } from './schemas.js';

export const IS_PUBLIC_KEY = 'isPublic';

export const Public = (): MethodDecorator & ClassDecorator => SetMetadata(IS_PUBLIC_KEY, true);

export const Authenticated = (): MethodDecorator & ClassDecorator =>
  applyDecorators(SetMetadata(IS_PUBLIC_KEY, false), ApiBearerAuth());

/** Declares a 200 response with `schema`, or 204 without one, and the error response. */
export function Returns(schema?: z.ZodType): MethodDecorator {
  const status = schema ? 200 : 204;
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
    ApiResponse({ status: 'default', standardSchema: errorBodySchema }),
  );
}

// AuthGuard sets both locals.

export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getResponse<Response>().locals.user,
);

export const CurrentSessionId = createParamDecorator(
  (_data, context) => context.switchToHttp().getResponse<Response>().locals.sessionId,
);

export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;
