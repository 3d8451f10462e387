import { Injectable } from '@nestjs/common';

import type { Role } from '../common/schemas.js';
import { DatabaseService } from '../database/database.service.js';

/** The LISTEN/NOTIFY channel; the payload is a scope id. */
export const SCOPE_CHANNEL = 'scope_changed';

/** The user's own scope, or a project of which the user is or was a member. */
export interface UserScope {
  id: string;
  number: number;
  /** Stays at the removal's version after the user left or was removed. */
  version: number;
  /** Null after the user left or was removed. */
  role: Role | null;
  isDeleted: boolean;
}

export interface SyncState {
  epoch: number;
  scopes: UserScope[];
}

@Injectable()
export class ScopesRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns those of `ids` that did not exist. Call it before `lockScopes`. */
  async createScopes(ids: string[]): Promise<string[]> {
    if (ids.length === 0) return [];
    const rows = await this.database.query<{ id: string }>(
      `INSERT INTO sync_scopes (id)
       SELECT id FROM unnest($1::uuid[]) requested (id)
       WHERE NOT EXISTS (SELECT FROM sync_scopes WHERE id = requested.id) ORDER BY id
       ON CONFLICT DO NOTHING RETURNING id`,
      [ids],
    );
    return rows.map(({ id }) => id);
  }

  async deleteScopes(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.database.query('DELETE FROM sync_scopes WHERE id = ANY($1)', [ids]);
  }

  /**
   * Serializes the writers of each scope, so that versions commit in order, and returns the ids
   * that exist. A transaction calls it once: the fixed lock order rules out deadlocks.
   */
  async lockScopes(ids: string[]): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM sync_scopes WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
      [ids],
    );
    return rows.map(({ id }) => id);
  }

  /** Raises the version by `count`, notifies on commit, and returns the first new version. */
  async allocateVersions(id: string, count: number): Promise<number> {
    const [{ version }] = await this.database.query<{ version: number }>(
      `UPDATE sync_scopes SET version = version + $2 WHERE id = $1
       RETURNING version, pg_notify($3, id::text)`,
      [id, count, SCOPE_CHANNEL],
    );
    return version - count + 1;
  }

  /** Makes the long polls of `userId` look for projects that they do not watch yet. */
  async notifyUser(userId: string): Promise<void> {
    await this.database.query('SELECT pg_notify($1, $2)', [SCOPE_CHANNEL, userId]);
  }

  /** Reads one row per scope of `userId`, whatever the number of records. */
  async getSyncState(userId: string): Promise<SyncState> {
    const text = `
      SELECT (SELECT epoch FROM sync_epoch), coalesce(json_agg(scopes ORDER BY number), '[]') AS scopes
      FROM (
        SELECT id, number, version, 'owner' AS role, false AS "isDeleted"
        FROM sync_scopes WHERE id = $1
        UNION ALL
        SELECT scope.id, scope.number,
          CASE WHEN membership.status = 'active' THEN scope.version ELSE membership.version END,
          CASE WHEN membership.status = 'active' THEN membership.role END, project.deleted
        FROM memberships membership
        JOIN sync_scopes scope ON scope.id = membership.project_id
        JOIN projects project ON project.id = membership.project_id
        WHERE membership.user_id = $1
      ) scopes`;
    const [state] = await this.database.query<SyncState>({ name: 'sync_state', text }, [userId]);
    return state;
  }

  async renewEpoch(): Promise<void> {
    await this.database.query('UPDATE sync_epoch SET epoch = extract(epoch FROM now()) * 1000');
  }
}
