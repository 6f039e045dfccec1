import { differences } from "@/utils/json";
import { mapInSlices } from "@/utils/slices";

import { OTHER_TYPE } from "../builtIns";
import { type Change, create, type EditContext, update } from "../edits";
import { agreedToday } from "../payments/due";
import type { Content, Kind, KnownRecord, RecordOf, Shoot } from "../records";
import { typeKey, typeNamed } from "../shoots/shootTypes";
import { type Studio, withRecordsInSlices } from "../studio";
import type { Day } from "../time";

export interface Revised<R = KnownRecord> {
  before: R;
  after: R;
}

/** Gathers what an import will store, so that each step sees what the earlier ones did. */
export interface Staging extends EditContext {
  /** The studio before the import. */
  original: Studio;
  add<K extends Kind>(kind: K, content: Content<RecordOf<K>>, id?: string): string;
  change<R extends KnownRecord>(record: R, patch: (current: R) => Partial<R>): void;
  /** With the changes so far. */
  current<R extends KnownRecord>(record: R): R;
  /** Adds the type if there is none of this name. */
  typeIdFor(name: string): string;
  /** As it would be with all that is staged. */
  studio(): Promise<Studio>;
  added(): KnownRecord[];
  revised(): Revised[];
  changes(): Promise<Change[]>;
}

function changeFor({ before, after }: Revised, today: Day): Change {
  const patch = differences(before, after);
  return update<KnownRecord>(before, (stored) => {
    // What a sync has changed meanwhile was never previewed.
    if (Object.keys(differences(before, stored)).some((name) => name in patch)) return {};
    if (stored.kind !== "client" && stored.kind !== "shoot") return patch;
    const counted = { ...patch, importEdits: (stored.importEdits ?? 0) + 1 };
    if (stored.kind === "client") return counted;
    const change = counted as Partial<Shoot>;
    return { ...change, ...agreedToday(stored, change, today) };
  });
}

export function createStaging(original: Studio, context: EditContext): Staging {
  const staged = new Map<string, KnownRecord>();
  const originals = new Map<string, KnownRecord>();
  const unseen: KnownRecord[] = [];
  const addedTypes = new Map<string, string>();
  let studio = original;

  function put(record: KnownRecord): void {
    staged.set(record.id, record);
    unseen.push(record);
  }

  const current = <R extends KnownRecord>(record: R): R => (staged.get(record.id) ?? record) as R;

  const add: Staging["add"] = (kind, content, id = context.newId()) => {
    put({ kind, id, updatedAt: context.now, deleted: false, ...content } as unknown as KnownRecord);
    return id;
  };

  const added = (): KnownRecord[] =>
    [...staged.values()].filter(({ id, deleted }) => !originals.has(id) && !deleted);

  const revised = (): Revised[] =>
    Array.from(originals.values(), (before) => ({ before, after: current(before) }));

  return {
    ...context,
    original,
    add,
    current,
    added,
    revised,
    change(record, patch) {
      if (!staged.has(record.id)) originals.set(record.id, record);
      put({ ...current(record), ...patch(current(record)) });
    },
    typeIdFor(name) {
      if (!name) return OTHER_TYPE.id;
      const id =
        typeNamed(original, name)?.id ??
        addedTypes.get(typeKey(name)) ??
        add("shootType", { name, builtIn: false });
      addedTypes.set(typeKey(name), id);
      return id;
    },
    studio: async () => (studio = await withRecordsInSlices(studio, unseen.splice(0))),
    changes: async () => [
      ...(await mapInSlices(added(), (record) => create(record.kind, record.id, record))),
      ...(await mapInSlices(revised(), (each) => changeFor(each, context.today))),
    ],
  };
}
