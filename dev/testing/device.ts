import { randomUUID } from "node:crypto";

import { createSqliteStorage } from "@/services/storage/sqliteStorage";
import { createPlanner } from "@/store/createPlanner";

import { smallStorageInMemory } from "../memoryStorage";
import { TODAY } from "./records";
import { openSqlite } from "./sqlite";

export const asRow = (record) => ({
  id: record.id,
  body: JSON.stringify(record),
  changed: false,
  ownEdit: null,
});

/** The real planner on a real SQLite that holds these records. Its clock stands at today's noon. */
export async function deviceWith(records = [], overrides = {}) {
  const services = {
    storage: createSqliteStorage(openSqlite),
    smallStorage: smallStorageInMemory(),
    now: () => new Date(`${TODAY}T12:00`).getTime(),
    newId: randomUUID,
    ...overrides,
  };
  if (records.length > 0)
    await services.storage.transact((transaction) => transaction.write(records.map(asRow)));
  const planner = createPlanner(services);
  await planner.open();
  return {
    ...planner,
    services,
    studio: () => planner.state.getState().studio,
    restart: () => deviceWith([], services),
  };
}
