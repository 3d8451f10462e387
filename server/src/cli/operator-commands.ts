import type { INestApplicationContext } from '@nestjs/common';
import { z } from 'zod';

import { dateSchema, emailSchema, planSchema } from '../common/schemas.js';
import { ScopesRepository } from '../records/scopes.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';

const USAGE = `Usage:
  npm run operator -- set-plan <email> <free|paid> [lastDate as YYYY-MM-DD]
  npm run operator -- mark-restored`;

const planArgumentsSchema = z.object({
  email: emailSchema,
  plan: planSchema,
  lastDate: dateSchema.optional(),
});

async function setPlan(app: INestApplicationContext, args: string[]): Promise<string> {
  const parsed = planArgumentsSchema.safeParse({
    email: args[0],
    plan: args[1],
    lastDate: args[2],
  });
  if (!parsed.success) throw new Error(`${z.prettifyError(parsed.error)}\n${USAGE}`);
  const { email, plan, lastDate } = parsed.data;

  const user = await app.get(UsersRepository).findUserByEmail(email);
  if (!user) throw new Error(`No account has email ${email}`);
  const expiresAt = plan === 'paid' && lastDate ? `${lastDate}T23:59:59.999Z` : null;
  const updatedUser = await app.get(UsersService).setPlan(user, plan, expiresAt);
  return `${email}: plan ${updatedUser.plan}, expires ${expiresAt ?? 'never'}`;
}

/** Returns the line to print. */
export async function runOperatorCommand(
  app: INestApplicationContext,
  [command, ...args]: string[],
): Promise<string> {
  if (command === 'set-plan') return setPlan(app, args);
  if (command !== 'mark-restored') throw new Error(USAGE);
  await app.get(ScopesRepository).renewEpoch();
  return 'Every cursor is reset; devices resend their records at their next sync';
}
