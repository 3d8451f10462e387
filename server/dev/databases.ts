import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { DEV_DATABASE_URL } from './dev-config.js';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `sql` in the `postgres` database of the PostgreSQL server at `databaseUrl`. */
async function runAdminQuery(
  databaseUrl: string,
  sql: string,
  values: string[] = [],
): Promise<unknown[]> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const rows = await runAdminQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (rows.length === 0) {
    await runAdminQuery(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
  }
}

/** Creates a randomly named database, empty or cloned from `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `mizuito_test_${randomBytes(8).toString('hex')}`,
  );
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runAdminQuery(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template}`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
