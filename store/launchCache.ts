import {
  LAUNCH_CACHE_EDITION,
  launchRecordsAfter,
  launchRecordsOf,
  type StudioChange,
} from "@/domain/launchRecords";
import type { Envelope } from "@/domain/records";
import { isEnvelope } from "@/domain/recordShapes";
import type { Studio } from "@/domain/studio";
import { type Day, daysAfter, isDay } from "@/domain/time";
import type { Metadata, RecordStorage, Transaction } from "@/services/storage/recordStorage";
import { sameJson } from "@/utils/json";
import { isNumber, isText, shaped } from "@/utils/shape";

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
  /** New each time that the cache is written, so that a tab can tell whether it is as it left it. */
  seal: string;
}

export interface LaunchCache {
  validity: Validity;
  /** By id. */
  records: ReadonlyMap<string, Envelope>;
}

const validityShape = shaped<Validity>({ edition: isNumber, from: isDay, to: isDay, seal: isText });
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

const byId = (records: Envelope[]): Map<string, Envelope> =>
  new Map(records.map((record) => [record.id, record]));

/** Belongs in every transaction that changes a record. */
export const invalidateLaunchCache = (
  transaction: Transaction,
  writeCount: number,
): Promise<void> => transaction.writeMetadata({ [VALIDITY]: undefined, [WRITE_COUNT]: writeCount });

/** Whether no tab has changed a record or renewed the cache since this one was read or written. */
export async function isStillStored(
  { readMetadata }: Transaction,
  { validity }: LaunchCache,
): Promise<boolean> {
  return sameJson(await readMetadata(VALIDITY), [validity]);
}

export function readLaunchCache(
  storage: RecordStorage,
  today: Day,
): Promise<LaunchCache | undefined> {
  return storage.transact(async ({ readMetadata }) => {
    const [validity] = await readMetadata(VALIDITY);
    if (!isValidity(validity) || !holdsOn(validity, today)) return undefined;
    const records = await readMetadata(RECORD);
    return records.every(isEnvelope) ? { validity, records: byId(records) } : undefined;
  });
}

function additionsTo(
  { validity, records }: LaunchCache,
  change: StudioChange,
): Envelope[] | undefined {
  try {
    return launchRecordsAfter(change, ({ id }) => records.has(id), validity.from, validity.to);
  } catch {
    // The save matters more. The renewal meets the same fault, and logs it.
    return undefined;
  }
}

/** Makes the cache that was stored when a transaction began true again, within that transaction. */
export async function amendLaunchCache(
  transaction: Transaction,
  cache: LaunchCache,
  change: StudioChange,
  seal: string,
): Promise<LaunchCache | undefined> {
  const additions = additionsTo(cache, change);
  if (!additions || cache.records.size + additions.length > MOST_RECORDS) return undefined;
  const [validity, records] = [{ ...cache.validity, seal }, new Map(cache.records)];
  const metadata: Metadata = { [VALIDITY]: validity };
  for (const record of additions) {
    metadata[keyOf(record)] = record;
    records.set(record.id, record);
  }
  await transaction.writeMetadata(metadata);
  return { validity, records };
}

/** If any is garbled, they are all dropped. */
async function readSoundRecords(transaction: Transaction): Promise<Envelope[]> {
  const records = await transaction.readMetadata(RECORD);
  if (records.every(isEnvelope)) return records;
  await transaction.dropMetadata(RECORD);
  return [];
}

/** None for a studio that needs too large a one. */
export function launchCacheOf(studio: Studio, today: Day, seal: string): LaunchCache | undefined {
  const to = daysAfter(today, GOOD_FOR_DAYS);
  const records = byId(launchRecordsOf(studio, today, to));
  const validity = { edition: LAUNCH_CACHE_EDITION, from: today, to, seal };
  return records.size <= MOST_RECORDS ? { validity, records } : undefined;
}

/** Writes only what differs from the stored one, which need not be read if it is the `last` known. */
export async function writeLaunchCache(
  transaction: Transaction,
  cache: LaunchCache | undefined,
  last: LaunchCache | undefined,
): Promise<void> {
  const isKnown = last && (await isStillStored(transaction, last));
  const stored = isKnown ? last.records : byId(await readSoundRecords(transaction));
  const metadata: Metadata = { [VALIDITY]: cache?.validity };
  stored.forEach((record, id) => {
    if (!cache?.records.has(id)) metadata[keyOf(record)] = undefined;
  });
  cache?.records.forEach((record, id) => {
    if (!sameJson(stored.get(id), record)) metadata[keyOf(record)] = record;
  });
  await transaction.writeMetadata(metadata);
}
