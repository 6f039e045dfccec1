import type { Activity } from "@/services/errors/explainError";
import { entriesIn, entryFor, type LogEntry, withEntry } from "@/services/errors/logEntries";
import type { SmallStorage } from "@/services/storage/smallStorage";
import { createQueue } from "@/utils/queue";

const LOG_KEY = "shutterday.errorLog";

export interface ErrorLog {
  /** Never fails, so nothing has to wait for it. */
  record(activity: Activity, error: unknown): Promise<void>;
  /** Newest first. */
  read(): Promise<LogEntry[]>;
  clear(): Promise<void>;
}

/** Kept apart from the records, so that it can say why they don't open. */
export function createErrorLog(smallStorage: SmallStorage, now: () => number): ErrorLog {
  const inTurn = createQueue();
  let unstored: LogEntry[] = [];

  /** Reads anew each time, since another tab may have written. */
  async function storeAndRead(): Promise<LogEntry[]> {
    let entries = unstored;
    try {
      const stored = entriesIn(await smallStorage.getItem(LOG_KEY));
      entries = unstored.reduceRight(withEntry, stored);
      if (entries !== stored) await smallStorage.setItem(LOG_KEY, JSON.stringify(entries));
      unstored = [];
    } catch {
      // On a full disk they wait in memory, where they can still be read and shared.
    }
    return entries;
  }

  return {
    record: (activity, error) =>
      inTurn(async () => {
        unstored = withEntry(unstored, entryFor(activity, error, now()));
        await storeAndRead();
      }),
    read: () => inTurn(storeAndRead),
    clear: () =>
      inTurn(() => {
        unstored = [];
        return smallStorage.removeItem(LOG_KEY);
      }),
  };
}
