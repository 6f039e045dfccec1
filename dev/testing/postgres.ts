import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import { Client } from "pg";

const socketFolder = ["/var/run/postgresql", "/tmp"].find((folder) =>
  existsSync(`${folder}/.s.PGSQL.5432`),
);
const localUrl = `postgres://${userInfo().username}@${encodeURIComponent(socketFolder ?? "localhost")}/postgres`;
const adminUrl = process.env.TEST_DATABASE_URL || localUrl;

export async function runSql(url: string, text: string) {
  const client = new Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

export async function createTestDatabase() {
  const name = `shutterday_test_${randomBytes(6).toString("hex")}`;
  await runSql(adminUrl, `CREATE DATABASE ${name}`).catch((cause) => {
    throw new Error(
      "PostgreSQL is needed. Start it, or set TEST_DATABASE_URL to one that lets you create databases.",
      { cause },
    );
  });
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}
