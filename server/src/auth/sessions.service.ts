import { createHash, randomBytes } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';

import { ApiError } from '../common/api-error.js';
import { DatabaseService } from '../database/database.service.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import type { Session } from './auth.schemas.js';
import { SessionsRepository } from './sessions.repository.js';

const REFRESH_TOKEN_BYTES = 32;
const REFRESH_TOKEN_TTL_DAYS = 90;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly jwt: JwtService,
    private readonly sessions: SessionsRepository,
    private readonly users: UsersRepository,
  ) {}

  async startSession(user: User): Promise<Session> {
    return this.issueTokens(user, await this.sessions.createSession(user.id), null);
  }

  /** Reuse of a token whose successor has been used indicates theft, and ends the session. */
  async refreshSession(refreshToken: string): Promise<Session> {
    const tokenHash = hashToken(refreshToken);
    const session = await this.database.runTransaction(async () => {
      const token = await this.sessions.lockToken(tokenHash);
      if (token?.isCurrent) {
        return this.issueTokens(await this.users.getUser(token.userId), token.sessionId, tokenHash);
      }
      if (token) await this.sessions.deleteSession(token.sessionId);
      return undefined;
    });
    if (!session) {
      throw new ApiError('session_expired', 'refreshToken is unknown, expired or reused');
    }
    return session;
  }

  endSession(sessionId: string): Promise<void> {
    return this.sessions.deleteSession(sessionId);
  }

  /** Reads the session on every call, so that sign-out and account deletion apply at once. */
  async verifyAccessToken(accessToken: string): Promise<{ user: User; sessionId: string }> {
    const claims = await this.jwt.verifyAsync<{ sid: string }>(accessToken).catch(() => undefined);
    const user = claims && (await this.users.findUserBySession(claims.sid));
    if (!user) {
      throw new ApiError('unauthorized', 'The bearer token is missing, invalid or expired');
    }
    return { user, sessionId: claims.sid };
  }

  private async issueTokens(
    user: User,
    sessionId: string,
    parentHash: Buffer | null,
  ): Promise<Session> {
    const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
    await this.sessions.insertToken(
      sessionId,
      hashToken(refreshToken),
      parentHash,
      REFRESH_TOKEN_TTL_DAYS,
    );
    const accessToken = await this.jwt.signAsync({ sub: user.id, sid: sessionId });
    return { accessToken, refreshToken, user };
  }
}
