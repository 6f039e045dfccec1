import { randomUUID } from "node:crypto";
import { after, before, beforeEach, describe } from "node:test";

import { pino } from "pino";

import { LONGEST_WAIT } from "@/domain/sync/protocol";
import { DAY_IN_MS } from "@/domain/time";
import { createApp } from "@/server/createApp";
import { openPostgresStore } from "@/server/postgres/postgresStore";

import { createMemoryStore } from "../standIn/memoryStore";
import { clientOf, listen } from "./http";
import { createTestDatabase } from "./postgres";
import { NOW } from "./records";

export const newAddress = () => `${randomUUID()}@example.com`;

/** Runs the same tests against the real server on each store. They move its clock by `time`. */
export function onBothStores(defineTests) {
  for (const name of ["memory", "PostgreSQL"]) {
    // Shorter than a wait, so that a waiter that is never woken fails its test.
    describe(`in ${name}`, { timeout: LONGEST_WAIT - 1000 }, () => {
      const server = { time: Date.parse(NOW), codes: new Map(), logged: [] };
      let database, listener;
      before(async () => {
        const log = pino({}, { write: (line) => server.logged.push(line) });
        database = name === "PostgreSQL" ? await createTestDatabase() : undefined;
        server.store = database
          ? await openPostgresStore(database.url, "server/migrations", log)
          : createMemoryStore();
        server.mailer = { sendCode: async (email, code) => server.codes.set(email, code) };
        listener = await listen(
          createApp({
            store: server.store,
            mailer: server.mailer,
            clock: () => server.time,
            secret: "secret",
            log,
          }),
        );
        Object.assign(server, clientOf(listener.url, server.codes), { databaseUrl: database?.url });
      });
      beforeEach(() => void (server.time += DAY_IN_MS));
      after(async () => {
        listener?.close();
        await server.store?.close?.();
        await database?.drop();
      });
      defineTests(server, name);
    });
  }
}
