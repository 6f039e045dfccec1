import { EventEmitter } from "node:events";

import { runner as migrate } from "node-pg-migrate";
import { Pool } from "pg";
import type { Logger } from "pino";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import { logFailure } from "../log";
import type { Store } from "../store";
import { accountQueries } from "./accountQueries";
import { queryOn } from "./database";
import { listenForNews } from "./news";
import { signInQueries } from "./signInQueries";

export interface PostgresStore extends Store {
  close(): Promise<void>;
}

/** Migrates the database, waiting for any other process that is doing so, then connects. */
export async function openPostgresStore(
  url: string,
  migrationsFolder: string,
  log: Logger,
): Promise<PostgresStore> {
  const connection = { connectionString: url, connectionTimeoutMillis: 8000 };
  await migrate({
    databaseUrl: connection,
    dir: migrationsFolder,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    log: (message) => log.debug(message),
  });

  // The timeout frees an account's lock if the process that holds it vanishes.
  const pool = new Pool({
    ...connection,
    keepAlive: true,
    idle_in_transaction_session_timeout: 30_000,
  });
  // With no listener a lost connection would end the process, whether it was idle or lent out.
  pool.on("error", () => undefined);
  pool.on("connect", (client) =>
    client.on("error", (error) => logFailure(log, "A database connection was lost", error)),
  );

  const news = new EventEmitter().setMaxListeners(0);
  const stopListening = await listenForNews(connection, news, log);

  return {
    ...signInQueries(queryOn(pool)),
    ...accountQueries(pool),
    news,
    rateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: "pool",
        tableName: "account_rates",
        tableCreated: true,
      }),
    // It changes nothing, yet a read-only database refuses it.
    ping: async () => void (await pool.query("UPDATE accounts SET head = head WHERE false")),
    close: async () => void (await Promise.all([stopListening(), pool.end()])),
  };
}
