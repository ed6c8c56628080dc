import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';

import type { ScratchDatabase } from '../../dev/database';

export const PATIENTLY = { timeout: 20_000 };

interface DatabaseProxy {
  url: string;
  /** Drops every connection and refuses new ones, as a stopped database does. */
  cut(): void;
  restore(): Promise<void>;
  /** Leaves the open connections up but silent, as a broken network does. */
  mute(): void;
}

/** A way to the database that the current test can break without troubling PostgreSQL. */
export async function startDatabaseProxy(database: ScratchDatabase): Promise<DatabaseProxy> {
  const { host, port } = new Client(database.url);
  const upstream = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  const proxy = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(upstream), socket, () => socket.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (proxy.address() as AddressInfo).port;
  const url = new URL(database.url);
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete('host');

  function cut(): void {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(cut);

  return {
    url: url.href,
    cut,
    async restore() {
      await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
    },
    mute: () => sockets.forEach((socket) => socket.unpipe()),
  };
}

interface HeldWrites {
  untilWaiting(statements: number): Promise<void>;
  release(): Promise<void>;
}

/** Stalls every batch just before it commits, to put a fault in the middle of a write. */
export async function holdWrites(database: ScratchDatabase): Promise<HeldWrites> {
  const holder = new Client(database.url);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`
    select pg_advisory_lock(1, 1);
    create or replace function hold() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1, 1); return null; end';
    create or replace trigger hold after insert on events execute function hold()`);

  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return {
    untilWaiting: (statements) =>
      expect.poll(() => database.query(waiting), PATIENTLY).toHaveLength(statements),
    release: () => holder.end(),
  };
}
