import { randomUUID } from 'node:crypto';
import pg from 'pg';

const cluster = process.env.TEST_POSTGRES_URL;

async function onCluster(statement) {
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh database on the test cluster when there is one. With no `url`, the server uses SQLite. */
export async function freshDatabase() {
  if (!cluster) return { url: undefined, drop: async () => {} };
  const name = `coop_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`create database ${name}`);
  const url = new URL(cluster);
  url.pathname = name;
  return { url: url.href, drop: () => onCluster(`drop database ${name} with (force)`) };
}
