import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const postgresUrl = process.env.TEST_DATABASE_URL || undefined;

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, where a PostgreSQL server is given, an empty database on it. `env` points a server there. */
export async function freshStorage(postgres: string | null = postgresUrl ?? null) {
  const dataDir = await mkdtemp(join(tmpdir(), 'mens-social-'));
  const name = `test_${randomBytes(8).toString('hex')}`;
  if (postgres) await administer(postgres, `create database ${name}`);
  return {
    dataDir,
    env: { DATA_DIR: dataDir, DATABASE_URL: postgres ? new URL(`/${name}`, postgres).href : '' },
    async remove() {
      await rm(dataDir, { recursive: true, force: true });
      if (postgres) await administer(postgres, `drop database if exists ${name} with (force)`);
    },
  };
}
