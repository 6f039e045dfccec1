import type { Envelope } from "@/domain/records";
import { isBare, owningShoot, returnsFromPurge } from "@/domain/sync/deletes";
import { merge } from "@/domain/sync/merge";
import { PAGE_BYTES, type Rejection, SYNC_LIMITS } from "@/domain/sync/protocol";
import { inBatches } from "@/utils/collections";
import { sameJson } from "@/utils/json";

import type { Ledger } from "./store";
import { isTooLarge, type Serialised } from "./syncRequest";

/** A page can end only between stamps, so a large push is stored under several. */
export const BATCH = { count: SYNC_LIMITS.records / 4, size: PAGE_BYTES / 4 };

export interface Pushed {
  headBefore: number;
  head: number;
  /** What the server holds where that is not what the device sent. */
  corrections: { id: string; body: string; stamp: number }[];
  rejected: Rejection[];
  everyoneStartsOver: boolean;
}

/** Stores records under new, strictly increasing stamps, and gives the new head. */
export async function append(
  ledger: Ledger,
  records: Iterable<Serialised>,
  now: number,
): Promise<number> {
  const batches = inBatches(records, BATCH, ({ body }) => Buffer.byteLength(body));
  if (batches.length === 0) return ledger.head;
  const first = Math.max(now, ledger.head + 1);
  await ledger.write(
    batches.flatMap((batch, offset) =>
      batch.map(({ record, body }) => ({
        id: record.id,
        body,
        stamp: first + offset,
        deletedAt: record.deleted && !isBare(record) ? now : null,
        owningShoot: owningShoot(record) ?? null,
        purged: isBare(record),
      })),
    ),
  );
  return first + batches.length - 1;
}

export async function push(ledger: Ledger, arriving: Serialised[], now: number): Promise<Pushed> {
  const held = new Map<string, { record: Envelope; stamp: number }>();
  for (const { body, stamp } of await ledger.read(arriving.map(({ record }) => record.id))) {
    const record: Envelope = JSON.parse(body);
    held.set(record.id, { record, stamp });
  }

  const changed = new Map<string, Serialised>();
  const differing = new Map<string, string>();
  const rejected: Rejection[] = [];
  let everyoneStartsOver = false;
  for (const sent of arriving) {
    const { id } = sent.record;
    const before = (changed.get(id) ?? held.get(id))?.record;
    const record = merge(before, sent.record);
    const body = record === sent.record ? sent.body : JSON.stringify(record);
    if (record !== sent.record && isTooLarge(body)) {
      rejected.push({ id, reason: "Merged with the stored checklist, this would be over 1 MB." });
      continue;
    }
    if (sameJson(record, sent.record)) differing.delete(id);
    else differing.set(id, body);
    if (record !== before) changed.set(id, { record, body });
    everyoneStartsOver ||= returnsFromPurge(before, record);
  }

  if (everyoneStartsOver) await ledger.forgetMarks();
  const headBefore = ledger.head;
  const head = await append(ledger, changed.values(), now);
  const corrections = Array.from(differing, ([id, body]) => ({
    id,
    body,
    stamp: changed.has(id) ? head : (held.get(id)?.stamp ?? head),
  }));
  return { headBefore, head, corrections, rejected, everyoneStartsOver };
}
