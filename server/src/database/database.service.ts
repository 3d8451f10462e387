import { AsyncLocalStorage } from 'node:async_hooks';

import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import pg from 'pg';

import { describeError } from '../common/logging.js';
import type { Config } from '../config/config.js';

const CONNECTION_TIMEOUT_MS = 8000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// Versions and counts stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Returns SQL that formats a timestamptz `column` like `Date.prototype.toISOString`. */
export function formatDateTimeSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  private readonly transactionClient = new AsyncLocalStorage<pg.PoolClient>();
  private readonly clientConfig: pg.ClientConfig;
  private readonly pool: pg.Pool;

  constructor(config: ConfigService<Config, true>) {
    this.clientConfig = {
      connectionString: config.get('DATABASE_URL'),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // Releases the locks of an instance that disappears in mid-transaction.
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    };
    this.pool = new pg.Pool({ ...this.clientConfig, max: config.get('DATABASE_POOL_SIZE') });

    // An unhandled error event, of an idle or a checked-out client, would end the process.
    const logError = (error: Error): void =>
      this.logger.warn(describeError('connection_lost', error));
    this.pool.on('error', logError);
    this.pool.on('connect', (client) => client.on('error', logError));
  }

  /** Runs in the enclosing `runTransaction`, if any. A named statement is planned once. */
  async query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const client = this.transactionClient.getStore() ?? this.pool;
    return (await client.query<Row>(statement, values)).rows;
  }

  async runTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    try {
      await client.query('BEGIN');
      const result = await this.transactionClient.run(client, callback);
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').then(
        () => client.release(),
        (rollbackError: Error) => client.release(rollbackError),
      );
      throw error;
    }
  }

  /** Returns an unconnected client outside the pool. */
  createClient(): pg.Client {
    return new pg.Client(this.clientConfig);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
