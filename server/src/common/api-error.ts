import { HttpException } from '@nestjs/common';
import { z } from 'zod';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_cursor: 400,
  unauthorized: 401,
  code_incorrect: 401,
  code_expired: 401,
  session_expired: 401,
  purchase_rejected: 402,
  forbidden: 403,
  not_found: 404,
  timestamp_in_future: 409,
  already_invited: 409,
  already_member: 409,
  invite_not_pending: 409,
  member_not_active: 409,
  owner_required: 409,
  owns_shared_projects: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  purchase_unavailable: 501,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('Technical English; the app translates `code`.'),
    field: z.string().optional().describe('With invalid_request: the first invalid field.'),
    retryAfterSeconds: z.number().optional().describe('With rate_limited.'),
    serverTime: z.number().optional().describe('With timestamp_in_future: epoch milliseconds.'),
    projectIds: z.array(z.string()).optional().describe('With owns_shared_projects.'),
  })
  .meta({ id: 'ErrorBody' });

type ErrorDetails = Omit<z.infer<typeof errorBodySchema>, 'code' | 'message'>;

export class ApiError extends HttpException {
  constructor(
    code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super({ code, message, ...details }, STATUS_BY_CODE[code]);
  }
}
