import { Injectable } from '@nestjs/common';

import { DatabaseService } from '../database/database.service.js';

interface RefreshToken {
  sessionId: string;
  userId: string;
  /** Whether it is the session's last used token, or a direct successor of that one. */
  isCurrent: boolean;
}

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: DatabaseService) {}

  async createSession(userId: string): Promise<string> {
    const [{ id }] = await this.database.query<{ id: string }>(
      'INSERT INTO sessions (id, user_id) VALUES (gen_random_uuid(), $1) RETURNING id',
      [userId],
    );
    return id;
  }

  /** Stores a token, and marks its parent as the session's last used one. */
  async insertToken(
    sessionId: string,
    tokenHash: Buffer,
    parentHash: Buffer | null,
    ttlDays: number,
  ): Promise<void> {
    await this.database.query(
      `WITH updated AS (UPDATE sessions SET last_used_token_hash = $3 WHERE id = $1)
       INSERT INTO refresh_tokens (session_id, token_hash, parent_hash, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(days => $4))`,
      [sessionId, tokenHash, parentHash, ttlDays],
    );
  }

  /** Finds an unexpired token and locks its session. */
  async lockToken(tokenHash: Buffer): Promise<RefreshToken | undefined> {
    const [token] = await this.database.query<RefreshToken>(
      `SELECT session_id AS "sessionId", user_id AS "userId",
         last_used_token_hash IS NOT DISTINCT FROM token_hash
           OR last_used_token_hash IS NOT DISTINCT FROM parent_hash AS "isCurrent"
       FROM refresh_tokens JOIN sessions ON sessions.id = session_id
       WHERE token_hash = $1 AND expires_at > now()
       FOR UPDATE OF sessions`,
      [tokenHash],
    );
    return token;
  }

  async deleteSession(id: string): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE id = $1', [id]);
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database.query('DELETE FROM refresh_tokens WHERE expires_at < now()');
    await this.database.query(
      `DELETE FROM sessions
       WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id)`,
    );
  }
}
