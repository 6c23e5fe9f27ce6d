import {userInfo} from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns the URL of database `name` on DATABASE_URL's server, or on localhost. */
export function getDatabaseUrl(name) {
  const url = new URL(
    process.env.DATABASE_URL ||
      `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`,
  );
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `callback` with a connection to the `postgres` maintenance database. */
export async function withAdminClient(callback) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name) {
  const {rowCount} = await withAdminClient((client) =>
    client.query('select from pg_database where datname = $1', [name]),
  );
  return rowCount > 0;
}

/** Creates database `name` unless it exists, and returns its URL. */
export async function createDatabase(name, {template = 'template0'} = {}) {
  if (!(await hasDatabase(name))) {
    await withAdminClient((client) =>
      client.query(
        `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
      ),
    );
  }
  return getDatabaseUrl(name);
}

export async function dropDatabase(name) {
  await withAdminClient((client) =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    ),
  );
}
