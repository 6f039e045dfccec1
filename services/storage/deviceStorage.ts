import { openDatabaseAsync } from "expo-sqlite";

import { createSqliteStorage } from "./sqliteStorage";

export const deviceStorage = createSqliteStorage(() => openDatabaseAsync("shutterday.db"));
