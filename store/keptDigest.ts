import { DIGEST_EDITION, digestOf } from "@/domain/digest";
import type { Envelope } from "@/domain/records";
import { isEnvelope } from "@/domain/recordShapes";
import type { Studio } from "@/domain/studio";
import { type Day, daysAfter } from "@/domain/time";
import type { Memos, RecordStorage, Transaction } from "@/services/storage/recordStorage";
import { sameJson } from "@/utils/json";

const SEAL = "digest seal";
const RECORD = "digest record ";
const WRITE_COUNT = "digest write count";

const GOOD_FOR_DAYS = 14;
/** A larger one would open no sooner than the studio itself. */
const MOST_RECORDS = 10_000;

/** Says that the kept records are a true digest for these days. */
export interface Seal {
  edition: number;
  from: Day;
  to: Day;
}

/** The last day is spare, for a change of time zone. */
export const holdsOn = (seal: Seal | undefined, day: Day): boolean =>
  seal?.edition === DIGEST_EDITION && day >= seal.from && day < seal.to;

/** Escaped, since an id may hold NUL or half an emoji. */
const keyOf = ({ id }: Envelope): string => RECORD + JSON.stringify(id);

/** How many transactions, of any tab, have changed a record. */
export async function readWriteCount({ readMemos }: Transaction): Promise<number> {
  return (await readMemos<number>(WRITE_COUNT))[0] ?? 0;
}

/** Belongs in every transaction that changes a record. */
export const unsealDigest = (transaction: Transaction, writeCount: number): Promise<void> =>
  transaction.writeMemos({ [SEAL]: undefined, [WRITE_COUNT]: writeCount });

export function readDigest(
  storage: RecordStorage,
  today: Day,
): Promise<{ seal: Seal; records: Envelope[] } | undefined> {
  return storage.transact(async ({ readMemos }) => {
    const [seal] = await readMemos<Seal>(SEAL);
    if (!seal || !holdsOn(seal, today)) return undefined;
    const records = await readMemos(RECORD);
    return records.every(isEnvelope) ? { seal, records } : undefined;
  });
}

/** Writes only what differs from the last one, so that an edit costs the same at any size. */
export function keepDigest(
  storage: RecordStorage,
  studio: Studio,
  writesInStudio: number,
  today: Day,
): Promise<void> {
  const seal: Seal = { edition: DIGEST_EDITION, from: today, to: daysAfter(today, GOOD_FOR_DAYS) };
  const records = digestOf(studio, seal.from, seal.to);
  const worthKeeping = records.length <= MOST_RECORDS;
  return storage.transact(async (transaction) => {
    // Another tab has written, and this studio may not have caught up.
    if ((await readWriteCount(transaction)) !== writesInStudio) return;
    const { readMemos, writeMemos } = transaction;
    const memos: Memos = { [SEAL]: worthKeeping ? seal : undefined };
    if (worthKeeping) for (const record of records) memos[keyOf(record)] = record;
    for (const kept of await readMemos<Envelope>(RECORD)) {
      const key = keyOf(kept);
      if (sameJson(kept, memos[key])) delete memos[key];
      else memos[key] ??= undefined;
    }
    await writeMemos(memos);
  });
}
