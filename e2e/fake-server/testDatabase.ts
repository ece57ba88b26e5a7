import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

export interface TestStorage {
  /** The settings that point a server at it. */
  environment: { DATA_DIR: string; DATABASE_URL: string };
  remove(): Promise<void>;
}

async function runOnPostgres(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh data folder, and a fresh schema where TEST_DATABASE_URL names a PostgreSQL. */
export async function createTestStorage(): Promise<TestStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'lts-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  const postgresUrl = process.env.TEST_DATABASE_URL;
  if (!postgresUrl) return { environment: { DATA_DIR, DATABASE_URL: '' }, remove: removeFolder };

  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(postgresUrl, `create schema ${schema}`);
  const url = new URL(postgresUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await runOnPostgres(postgresUrl, `drop schema ${schema} cascade`);
      await removeFolder();
    },
  };
}
