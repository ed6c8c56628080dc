import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const LINUX_SOCKET_FOLDER = '/var/run/postgresql';
const CONNECT_TIMEOUT_MS = 5_000;
const NO_SUCH_DATABASE = '3D000';

export interface ScratchDatabase {
  url: string;
  query<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** DATABASE_URL, or this machine's PostgreSQL as a bare `psql` would reach it. */
export function databaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Linux packages ask for a password over TCP, but not on their socket.
  const host = existsSync(`${LINUX_SOCKET_FOLDER}/.s.PGSQL.5432`)
    ? LINUX_SOCKET_FOLDER
    : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}:5432/lipijodi`;
}

function withDatabase(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = name;
  return address.href;
}

async function query<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await query(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    const name = escapeIdentifier(String(new Client(url).database));
    await query(
      withDatabase(url, 'postgres'),
      `create database ${name} encoding 'UTF8' template template0`,
    );
  }
}

/** An empty database beside the one that `databaseUrl` names, which is left alone. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `lipijodi_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(databaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    query: (text, values) => query(url, text, values),
    async drop() {
      await query(withDatabase(url, 'postgres'), `drop database ${name} with (force)`);
    },
  };
}
