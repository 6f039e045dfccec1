import { hasDependents } from "@/domain/kinds/pointers";
import type { Envelope } from "@/domain/records";
import { isEnvelope, isReadable } from "@/domain/recordShapes";
import type { Studio } from "@/domain/studio";
import { AUTOMATIC, timeOf } from "@/domain/sync/history";
import { type Deletion, revivals } from "@/domain/sync/revival";
import type { Transaction } from "@/services/storage/recordStorage";
import { isObject } from "@/utils/json";

import type { Planner } from "../createPlanner";
import { storeChanges, type Writing } from "../writing";

const LAST_COPY = "last copy ";

/** Until a sync is complete, it can't be told whether what was purged elsewhere is needed here. */
export async function keepLastCopies(
  transaction: Transaction,
  purged: { copy: Envelope; tombstone: Envelope }[],
): Promise<void> {
  const entries = purged
    .filter(({ copy }) => hasDependents(copy.kind) && isReadable(copy))
    .map(({ copy, tombstone }) => [
      LAST_COPY + JSON.stringify(copy.id),
      { record: copy, purgedAt: timeOf(tombstone) },
    ]);
  if (entries.length > 0) await transaction.writeMetadata(Object.fromEntries(entries));
}

const isLastCopy = (value: unknown): value is Deletion =>
  isObject(value) && isEnvelope(value.record) && isReadable(value.record);

export const readLastCopies = async (transaction: Transaction): Promise<Deletion[]> =>
  (await transaction.readMetadata(LAST_COPY)).filter(isLastCopy);

export const forgetLastCopies = (transaction: Transaction): Promise<void> =>
  transaction.dropMetadata(LAST_COPY);

/** The studio as a sync found it, and the edits that no server had then. */
interface BeforeSync {
  before: Studio;
  unsent: ReadonlySet<string>;
}

export async function reviveWhatIsNeeded(planner: Planner, sync?: BeforeSync): Promise<void> {
  const [at] = planner.earliestStamp();
  async function reviveSome(writing: Writing): Promise<boolean> {
    const { studio } = planner.state.getState();
    const copies = (await readLastCopies(writing)).filter(
      ({ record: { kind, id } }) => !studio[kind].get(id) && !studio.trash.get(id),
    );
    const deletions = [...studio.trash.rows().map((record) => ({ record })), ...copies].map(
      (deletion): Deletion => {
        const isNews = sync?.before[deletion.record.kind].get(deletion.record.id);
        return sync && isNews ? { ...deletion, news: { at, unsent: sync.unsent } } : deletion;
      },
    );
    return (await storeChanges(writing, revivals(studio, deletions), AUTOMATIC)).length > 0;
  }
  // A shoot that returns may need its client in turn.
  while (await planner.write(reviveSome));
}
