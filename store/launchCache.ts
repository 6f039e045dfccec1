import { LAUNCH_CACHE_EDITION, launchRecordsOf } from "@/domain/launchRecords";
import type { Envelope } from "@/domain/records";
import { isEnvelope } from "@/domain/recordShapes";
import type { Studio } from "@/domain/studio";
import { type Day, daysAfter, isDay } from "@/domain/time";
import type { Metadata, RecordStorage, Transaction } from "@/services/storage/recordStorage";
import { sameJson } from "@/utils/json";
import { isNumber, shaped } from "@/utils/shape";

// The keys are those that the first version stored.
const VALIDITY = "digest seal";
const RECORD = "digest record ";
const WRITE_COUNT = "digest write count";

const GOOD_FOR_DAYS = 14;
/** A larger one would open no sooner than the studio itself. */
const MOST_RECORDS = 10_000;

/** Says that the kept records are a true cache for these days. */
export interface Validity {
  edition: number;
  from: Day;
  to: Day;
}

const validityShape = shaped<Validity>({ edition: isNumber, from: isDay, to: isDay });
const isValidity = (value: unknown): value is Validity => validityShape(value);

/** The last day is spare, for a change of time zone. */
export const holdsOn = (validity: Validity | undefined, day: Day): boolean =>
  validity?.edition === LAUNCH_CACHE_EDITION && day >= validity.from && day < validity.to;

/** Escaped, since an id may hold NUL or half an emoji. */
const keyOf = ({ id }: Envelope): string => RECORD + JSON.stringify(id);

/** How many transactions, of any tab, have changed a record. A garbled count starts again. */
export async function readWriteCount({ readMetadata }: Transaction): Promise<number> {
  const [count] = await readMetadata(WRITE_COUNT);
  return Number.isSafeInteger(count) ? (count as number) : 0;
}

/** Belongs in every transaction that changes a record. */
export const invalidateLaunchCache = (
  transaction: Transaction,
  writeCount: number,
): Promise<void> => transaction.writeMetadata({ [VALIDITY]: undefined, [WRITE_COUNT]: writeCount });

export function readLaunchCache(
  storage: RecordStorage,
  today: Day,
): Promise<{ validity: Validity; records: Envelope[] } | undefined> {
  return storage.transact(async ({ readMetadata }) => {
    const [validity] = await readMetadata(VALIDITY);
    if (!isValidity(validity) || !holdsOn(validity, today)) return undefined;
    const records = await readMetadata(RECORD);
    return records.every(isEnvelope) ? { validity, records } : undefined;
  });
}

/** Writes only what differs from the last one, so that an edit costs the same at any size. */
export function writeLaunchCache(
  storage: RecordStorage,
  studio: Studio,
  writesInStudio: number,
  today: Day,
): Promise<void> {
  const validity: Validity = {
    edition: LAUNCH_CACHE_EDITION,
    from: today,
    to: daysAfter(today, GOOD_FOR_DAYS),
  };
  const records = launchRecordsOf(studio, validity.from, validity.to);
  const worthKeeping = records.length <= MOST_RECORDS;
  return storage.transact(async (transaction) => {
    // Another tab has written, and this studio may not have caught up.
    if ((await readWriteCount(transaction)) !== writesInStudio) return;
    const { readMetadata, writeMetadata, dropMetadata } = transaction;
    const metadata: Metadata = { [VALIDITY]: worthKeeping ? validity : undefined };
    if (worthKeeping) for (const record of records) metadata[keyOf(record)] = record;
    const earlier = await readMetadata(RECORD);
    const isSound = earlier.every(isEnvelope);
    if (!isSound) await dropMetadata(RECORD);
    for (const kept of isSound ? earlier : []) {
      const key = keyOf(kept);
      if (sameJson(kept, metadata[key])) delete metadata[key];
      else metadata[key] ??= undefined;
    }
    await writeMetadata(metadata);
  });
}
