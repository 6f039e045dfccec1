import { adopt, type Change } from "@/domain/edits";
import type { EditStamp, Envelope } from "@/domain/records";
import { isEnvelope } from "@/domain/recordShapes";
import { revise, type Revision } from "@/domain/revise";
import { AUTOMATIC } from "@/domain/sync/history";
import type { Row, Transaction } from "@/services/storage/recordStorage";
import { parseJson } from "@/utils/json";

export interface Entry extends Pick<Row, "changed" | "ownEdit"> {
  record: Envelope;
  /** The record as JSON, where that is at hand already. */
  body?: string;
}

/** A transaction that deals in records, and keeps track of what the screens have to be told. */
export interface Writing extends Transaction {
  get(ids: string[]): Promise<Map<string, Entry>>;
  put(entries: Entry[]): Promise<void>;
}

export interface Effects {
  records: Envelope[];
  flagged: boolean;
  dropped: boolean;
}

export const recordsIn = (bodies: string[]): Envelope[] => bodies.map(parseJson).filter(isEnvelope);

export function writingOn(transaction: Transaction, effects: Effects): Writing {
  return {
    ...transaction,
    async get(ids) {
      const entries = new Map<string, Entry>();
      for (const { id, body, changed, ownEdit } of await transaction.read(ids)) {
        const record = parseJson(body);
        if (isEnvelope(record)) entries.set(id, { record, changed, ownEdit });
      }
      return entries;
    },
    put(entries) {
      for (const { record, changed } of entries) {
        effects.records.push(record);
        effects.flagged ||= changed;
      }
      return transaction.write(
        entries.map(({ record, body, changed, ownEdit }) => ({
          id: record.id,
          body: body ?? JSON.stringify(record),
          changed,
          ownEdit,
        })),
      );
    },
    drop(ids) {
      effects.dropped = true;
      return transaction.drop(ids);
    },
    clear() {
      effects.dropped = true;
      return transaction.clear();
    },
  };
}

export type OnProgress = (share: number) => void;

const STEP = 400;

/** Works through a long list in parts, so that the screen can answer and show progress between them. */
export async function inSteps<Item>(
  items: Item[],
  onProgress: OnProgress | undefined,
  work: (part: Item[]) => Promise<void>,
): Promise<void> {
  for (let done = 0; done < items.length; done += STEP) {
    onProgress?.(done / items.length);
    await work(items.slice(done, done + STEP));
  }
}

/** Rereads the records that are to change, then stamps and stores the new versions. */
export async function storeChanges(
  writing: Writing,
  changes: Change[],
  earliest: EditStamp,
  onProgress?: OnProgress,
): Promise<Revision[]> {
  const all: Revision[] = [];
  await inSteps(changes, onProgress, async (part) => {
    const stored = await writing.get(part.map(({ id }) => id));
    const revisions = revise(part, (id) => stored.get(id)?.record, earliest);
    await writing.put(
      revisions.map(({ after }) => ({ record: after, changed: true, ownEdit: "unsent" })),
    );
    await storeNew(
      writing,
      revisions.flatMap(({ conflicts = [] }) => conflicts),
    );
    all.push(...revisions);
  });
  return all;
}

/** Stores those of these records that the device lacks, with the stamps that they have. */
export async function storeNew(writing: Writing, records: Envelope[]): Promise<void> {
  await storeChanges(writing, records.map(adopt), AUTOMATIC);
}
