import type { Draft, DraftContent } from "@/domain/drafts/draft";
import type { Edit, LongEdit } from "@/domain/edits";
import type { Undo } from "@/domain/undo";
import type { Transaction } from "@/services/storage/recordStorage";
import { sameJson } from "@/utils/json";
import type { Locks, Release } from "@/utils/locks";
import { createPostponer } from "@/utils/postponer";

import type { Planner, PlannerServices } from "../createPlanner";
import { missingRecords, readDraft, removeDraft, writeDraft } from "./storedDrafts";

const WRITE_DELAY = 1000;

export interface DraftServices extends Pick<PlannerServices, "storage" | "now" | "newId"> {
  locks: Locks;
  /** For work in the background, whose failure nobody is waiting to hear of. */
  onError?(error: unknown): void;
}

/** Keeps one editor's draft stored, and holds its lock so that it is not taken for lost. */
export interface DraftWriter {
  /** Takes over a lost draft. Undefined if that is gone, or open elsewhere. */
  adopt(id: string): Promise<Draft | undefined>;
  /** The form is read only when the draft is written, so a keystroke costs nothing. */
  noteChange(read: () => DraftContent): void;
  /** Writes at once what is waiting. */
  flush(): Promise<void>;
  /** Like `planner.apply`. The draft is spent from the very moment that the edit is stored. */
  save(edit: Edit): Promise<Undo>;
  /** Removes the draft for good. */
  discard(): Promise<void>;
  /** What has been neither saved nor discarded is now lost, and so on offer. */
  close(): Promise<void>;
}

export function createDraftWriter(
  planner: Planner,
  { storage, locks, now, newId, onError }: DraftServices,
): DraftWriter {
  const inAMoment = createPostponer(WRITE_DELAY);
  let id = newId();
  let lock: Promise<Release | undefined> | undefined;
  let readContent: (() => DraftContent) | undefined;
  let creates: string[] = [];
  let waiting = false;
  let discarded = false;

  function write(transaction: Transaction): Promise<void> {
    const content = discarded ? undefined : readContent?.();
    return content && !sameJson(content.before, content.after)
      ? writeDraft(transaction, { ...content, id, creates, writtenAt: now() })
      : removeDraft(transaction, id);
  }

  let lastWrite = Promise.resolve();
  function flush(): Promise<void> {
    if (!waiting) return lastWrite;
    waiting = false;
    // The text is still on screen, and Save will say what is wrong with the storage.
    lastWrite = storage.transact(write).catch((error: unknown) => {
      waiting = true;
      onError?.(error);
    });
    return lastWrite;
  }

  async function unlock(): Promise<void> {
    const taken = lock;
    lock = undefined;
    (await taken)?.();
  }

  function announced(edit: Edit): LongEdit {
    return async (studio, context) => {
      const changes = edit(studio, context);
      const ids = changes.map((change) => change.id);
      await storage.transact(async (transaction) => {
        creates = await missingRecords(transaction, ids);
        await write(transaction);
      });
      return changes;
    };
  }

  return {
    async adopt(lostId) {
      let draft: Draft | undefined;
      try {
        lock = locks.take(lostId);
        if (await lock) draft = await storage.transact((reading) => readDraft(reading, lostId));
        return draft;
      } finally {
        if (draft) id = lostId;
        else await unlock();
      }
    },
    noteChange(read) {
      readContent = read;
      waiting = true;
      lock ??= locks.take(id);
      inAMoment(flush);
    },
    flush,
    save: (edit) =>
      planner.apply(announced(edit)).catch(async (error: unknown) => {
        creates = [];
        waiting = true;
        await flush();
        throw error;
      }),
    discard() {
      discarded = true;
      waiting = true;
      return flush();
    },
    close: () => flush().then(unlock),
  };
}
