import { DIGEST_EDITION, digestOf } from "@/domain/digest";
import type { Envelope } from "@/domain/records";
import { isEnvelope } from "@/domain/recordShapes";
import type { Studio } from "@/domain/studio";
import { type Day, daysAfter } from "@/domain/time";
import type { Memos, RecordStorage, Transaction } from "@/services/storage/recordStorage";
import { sameJson } from "@/utils/json";

const SEAL = "digest seal";
const RECORD = "digest record ";

const GOOD_FOR_DAYS = 14;
/** A larger one would open no sooner than the studio itself. */
const MOST_RECORDS = 10_000;

/** Says that the kept records are a true digest for these days. */
interface Seal {
  edition: number;
  from: Day;
  to: Day;
}

/** Escaped, since an id may hold NUL or half an emoji. */
const keyOf = ({ id }: Envelope): string => RECORD + JSON.stringify(id);

/** Belongs in every transaction that changes a record. */
export const unsealDigest = (transaction: Transaction): Promise<void> =>
  transaction.writeMemos({ [SEAL]: undefined });

export function readDigest(storage: RecordStorage, today: Day): Promise<Envelope[] | undefined> {
  return storage.transact(async ({ readMemos }) => {
    const [seal] = await readMemos<Seal>(SEAL);
    // The last day is spare, for a launch at midnight.
    if (seal?.edition !== DIGEST_EDITION || today < seal.from || today >= seal.to) return undefined;
    const records = await readMemos(RECORD);
    return records.every(isEnvelope) ? records : undefined;
  });
}

/** Writes only what differs from the last one, so that an edit costs the same at any size. */
export function keepDigest(storage: RecordStorage, studio: Studio, today: Day): Promise<void> {
  const seal: Seal = { edition: DIGEST_EDITION, from: today, to: daysAfter(today, GOOD_FOR_DAYS) };
  const records = digestOf(studio, seal.from, seal.to);
  const worthKeeping = records.length <= MOST_RECORDS;
  return storage.transact(async ({ readMemos, writeMemos }) => {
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
