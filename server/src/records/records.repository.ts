import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { groupBy } from '../common/collections.js';
import { DatabaseService } from '../database/database.service.js';
import { RECORD_DEFINITIONS } from './record.registry.js';
import { RECORD_TYPES, type RecordMap, type RecordType } from './record.schemas.js';
import {
  getColumnName,
  PAGE_END_SQL,
  RANGE_SQL,
  SELECT_SQL,
  serializeRow,
  UPSERT_SQL,
} from './record.sql.js';
import { ScopesRepository } from './scopes.repository.js';
import type { Stored, StoredRecord } from './stored-record.js';

/** The versions of a scope after `afterVersion`, up to and including `untilVersion`. */
interface VersionRange {
  scopeId: string;
  afterVersion: number;
  untilVersion: number;
  /** Replaces `untilVersion` for the project record and its memberships. */
  projectUntilVersion: number;
}

interface PageEnd {
  recordCount: number;
  lastVersion: number;
}

@Injectable()
export class RecordsRepository {
  constructor(
    private readonly database: DatabaseService,
    private readonly scopes: ScopesRepository,
  ) {}

  /** Returns the records whose `field` equals one of `values`. */
  findRecords<Type extends RecordType>(
    type: Type,
    field: keyof RecordMap[Type] & string,
    values: string[],
  ): Promise<Stored<Type>[]> {
    return this.database.query(
      `${SELECT_SQL[type]} WHERE stored."${getColumnName(field)}" = ANY($1)`,
      [values],
    );
  }

  /** Throws `not_found` when the record does not exist. */
  async getRecord<Type extends RecordType>(type: Type, id: string): Promise<Stored<Type>> {
    const [record] = await this.findRecords(type, 'id', [id]);
    if (!record) throw new ApiError('not_found', `No ${type} has id ${id}`);
    return record;
  }

  findRecordsInRange(range: VersionRange): Promise<StoredRecord[]> {
    return this.database.query({ name: 'records_in_range', text: RANGE_SQL }, [
      range.scopeId,
      range.afterVersion,
      range.untilVersion,
      range.projectUntilVersion,
    ]);
  }

  async findPageEnd(scopeId: string, afterVersion: number, limit: number): Promise<PageEnd> {
    const [pageEnd] = await this.database.query<PageEnd>(PAGE_END_SQL, [
      scopeId,
      afterVersion,
      limit,
    ]);
    return pageEnd;
  }

  /** Returns the number of undeleted records by project id. */
  async countRecords(type: RecordType, projectIds: string[]): Promise<Map<string, number>> {
    const rows = await this.database.query<{ projectId: string; count: number }>(
      `SELECT project_id AS "projectId", count(*) FROM ${RECORD_DEFINITIONS[type].table}
       WHERE project_id = ANY($1) AND NOT deleted GROUP BY project_id`,
      [projectIds],
    );
    return new Map(rows.map(({ projectId, count }) => [projectId, count]));
  }

  /**
   * Writes each record with the next version of its scope, in one statement per type.
   * The caller's transaction must hold the locks of those scopes.
   */
  async saveRecords(records: StoredRecord[]): Promise<void> {
    const rows: { type: RecordType; row: object }[] = [];
    for (const [scopeId, scopeRecords] of groupBy(records, (record) => record.scopeId)) {
      const firstVersion = await this.scopes.allocateVersions(scopeId, scopeRecords.length);
      for (const [index, record] of scopeRecords.entries()) {
        rows.push({ type: record.type, row: serializeRow(record, firstVersion + index) });
      }
    }

    for (const type of RECORD_TYPES) {
      const typeRows = rows.filter((entry) => entry.type === type).map(({ row }) => row);
      if (typeRows.length === 0) continue;
      const [{ rowCount }] = await this.database.query<{ rowCount: number }>(UPSERT_SQL[type], [
        JSON.stringify(typeRows),
      ]);
      if (rowCount < typeRows.length) {
        throw new ApiError(
          'service_unavailable',
          `A ${type} id was concurrently created in another project; retry`,
        );
      }
    }
  }

  /** Erases the records of `scopeIds`, except projects and memberships, which report the loss. */
  async eraseContent(scopeIds: string[]): Promise<void> {
    for (const type of RECORD_TYPES) {
      if (type === 'project' || type === 'membership') continue;
      const { table, scopeColumn } = RECORD_DEFINITIONS[type];
      await this.database.query(`DELETE FROM ${table} WHERE ${scopeColumn} = ANY($1)`, [scopeIds]);
    }
  }
}
