import { Database } from "node-sqlite3-wasm";

/** A real SQLite behind expo-sqlite's methods. It is WebAssembly, so no Node has to compile it. */
export async function openSqlite(file?: string) {
  const database = new Database(file);
  // Without shared memory, write-ahead logging needs the file to itself.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    close: () => database.close(),
  };
}
