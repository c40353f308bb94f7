import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface TestDatabase {
  /** The settings that name it. */
  env: { DATA_DIR?: string; DATABASE_URL?: string };
  drop(): Promise<void>;
}

async function administer(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the PostgreSQL that TEST_DATABASE_URL names, or else a folder for SQLite. */
export async function emptyDatabase(): Promise<TestDatabase> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'cma-test-'));
    return { env: { DATA_DIR }, drop: () => rm(DATA_DIR, { recursive: true, force: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(cluster, `create database ${name}`);
  const url = Object.assign(new URL(cluster), { pathname: name });
  return { env: { DATABASE_URL: url.href }, drop: () => administer(cluster, `drop database ${name} with (force)`) };
}
