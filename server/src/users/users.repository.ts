import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import type { Plan } from '../common/schemas.js';
import { DatabaseService, formatDateTimeSql } from '../database/database.service.js';
import type { ProfileUpdate, User } from './users.schemas.js';

const SELECT_USER_SQL = `
  SELECT id, email, display_name AS "displayName", locale,
    CASE WHEN plan_expires_at <= now() THEN 'free' ELSE plan END AS plan,
    ${formatDateTimeSql('plan_expires_at')} AS "planExpiresAt"
  FROM users`;

@Injectable()
export class UsersRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Throws `unauthorized` when the account was deleted during the request. */
  async getUser(id: string): Promise<User> {
    const [user] = await this.database.query<User>(`${SELECT_USER_SQL} WHERE id = $1`, [id]);
    if (!user) throw new ApiError('unauthorized', `User ${id} does not exist`);
    return user;
  }

  async findUserByEmail(email: string): Promise<User | undefined> {
    const [user] = await this.database.query<User>(`${SELECT_USER_SQL} WHERE email = $1`, [email]);
    return user;
  }

  async findUserBySession(sessionId: string): Promise<User | undefined> {
    const [user] = await this.database.query<User>(
      `${SELECT_USER_SQL} WHERE id = (SELECT user_id FROM sessions WHERE id = $1)`,
      [sessionId],
    );
    return user;
  }

  /** Serializes the account changes, pushes and invites of `email`. Call it before locking any scope. */
  async lockAddress(email: string): Promise<void> {
    await this.database.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
  }

  async insertUser({
    id,
    email,
    displayName,
    locale,
  }: Omit<User, 'plan' | 'planExpiresAt'>): Promise<void> {
    await this.database.query(
      'INSERT INTO users (id, email, display_name, locale) VALUES ($1, $2, $3, $4)',
      [id, email, displayName, locale],
    );
  }

  async updateProfile(id: string, { displayName, locale }: ProfileUpdate): Promise<void> {
    await this.database.query(
      `UPDATE users SET display_name = coalesce($2, display_name), locale = coalesce($3, locale)
       WHERE id = $1`,
      [id, displayName, locale],
    );
  }

  async updatePlan(id: string, plan: Plan, expiresAt: string | null): Promise<void> {
    await this.database.query('UPDATE users SET plan = $2, plan_expires_at = $3 WHERE id = $1', [
      id,
      plan,
      expiresAt,
    ]);
  }

  async deleteUser(id: string): Promise<void> {
    await this.database.query('DELETE FROM users WHERE id = $1', [id]);
  }
}
