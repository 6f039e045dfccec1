import { createStore, type StoreApi } from "zustand/vanilla";

import { type Edit, type LongEdit, Refusal, undoOf } from "@/domain/edits";
import type { Envelope, Settings } from "@/domain/records";
import { areSettings } from "@/domain/recordShapes";
import { DEFAULT_SETTINGS, settingsOf } from "@/domain/settings";
import { NEW_STUDIO, type Studio, withRecords, withRecordsInSlices } from "@/domain/studio";
import { dayAt } from "@/domain/time";
import type { RecordStorage } from "@/services/storage/recordStorage";
import type { SmallStorage } from "@/services/storage/smallStorage";
import { parseJson, sameJson } from "@/utils/json";
import { createQueue } from "@/utils/queue";
import { inSlices } from "@/utils/slices";

import { createDeviceFlags, type DeviceFlags } from "./deviceFlags";
import {
  type Effects,
  type OnProgress,
  recordsIn,
  storeChanges,
  type Writing,
  writingOn,
} from "./writing";

const SETTINGS_KEY = "shutterday.settings";

export interface PlannerServices {
  storage: RecordStorage;
  smallStorage: SmallStorage;
  now(): number;
  newId(): string;
}

export interface PlannerState {
  phase: "opening" | "open" | "failed";
  failure?: unknown;
  studio: Studio;
  settings: Settings;
  /** Stored rows that are not records at all. They are left as they are. */
  garbledRows: number;
  /** Goes up with each write that leaves something for sync to send. */
  edits: number;
}

export interface Planner {
  state: StoreApi<PlannerState>;
  flags: DeviceFlags;
  open(): Promise<void>;
  /** Resolves, with the edit that would undo this one, once it is stored and on screen. */
  apply(edit: Edit | LongEdit, onProgress?: OnProgress): Promise<Edit>;
  /**
   * The one way in which records are stored and published. What is stored `unseen` stays off the
   * screens for now, so that a sync of many pages shows as a whole.
   */
  write<Result>(
    work: (writing: Writing) => Promise<Result>,
    options?: { unseen: boolean },
  ): Promise<Result>;
  showUnseen(): Promise<void>;
  /** No edit made now is stamped earlier than this. */
  earliestStamp(): number;
  /** Every stored record, deleted ones and those of unknown kinds included. */
  everything(): Promise<Envelope[]>;
}

export function createPlanner({ storage, smallStorage, now, newId }: PlannerServices): Planner {
  const state = createStore<PlannerState>(() => ({
    phase: "opening",
    studio: NEW_STUDIO,
    settings: DEFAULT_SETTINGS,
    garbledRows: 0,
    edits: 0,
  }));
  const flags = createDeviceFlags(smallStorage);
  const inTurn = createQueue();
  const unpublished: Envelope[][] = [];

  async function publish(studio: Studio, rest?: Partial<PlannerState>): Promise<void> {
    const settings = settingsOf(studio);
    if (sameJson(settings, state.getState().settings)) return state.setState({ studio, ...rest });
    state.setState({ studio, settings, ...rest });
    // The setting's record is safe already, so the next launch mends a copy that failed here.
    await smallStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)).catch(() => undefined);
  }

  async function publishRecords(records: Envelope[], flagged = false): Promise<void> {
    const { studio, edits } = state.getState();
    return publish(await withRecordsInSlices(studio, [...unpublished.splice(0), records].flat()), {
      edits: edits + Number(flagged),
    });
  }

  /** The settings come first, so that even the launch has the chosen appearance. */
  async function loadSettings(): Promise<void> {
    const saved = parseJson((await smallStorage.getItem(SETTINGS_KEY)) ?? "{}");
    if (areSettings(saved)) state.setState({ settings: { ...DEFAULT_SETTINGS, ...saved } });
  }

  async function load(): Promise<void> {
    try {
      const [bodies] = await Promise.all([
        storage.readBodies(),
        Promise.allSettled([loadSettings(), flags.load()]),
      ]);
      const records = recordsIn(bodies);
      unpublished.length = 0;
      await publish(withRecords(NEW_STUDIO, records), {
        phase: "open",
        garbledRows: bodies.length - records.length,
      });
    } catch (failure) {
      state.setState({ phase: "failed", failure });
    }
  }

  function refuseUnlessOpen(): void {
    if (state.getState().phase !== "open")
      throw new Refusal("Your data is not open, so nothing was saved.");
  }

  const writeNow: Planner["write"] = async (work, options) => {
    refuseUnlessOpen();
    const effects: Effects = { records: [], flagged: false, dropped: false };
    const result = await storage.transact((transaction) => work(writingOn(transaction, effects)));
    if (effects.dropped) await load();
    else if (options?.unseen) unpublished.push(effects.records);
    else await publishRecords(effects.records, effects.flagged);
    if (effects.flagged && !flags.state.getState().onlyHereSince) {
      // The edit is stored, so a failure here must not be reported as a failed save.
      await flags.set({ onlyHereSince: dayAt(new Date(now())) }).catch(() => undefined);
    }
    return result;
  };

  function earliestStamp(): number {
    const { clockOffset, lastSyncAt } = flags.state.getState();
    return Math.max(now() + clockOffset, lastSyncAt ? Date.parse(lastSyncAt) + 1 : 0);
  }

  const apply: Planner["apply"] = (edit, onProgress) =>
    inTurn(async () => {
      refuseUnlessOpen();
      const stamp = earliestStamp();
      const context = { today: dayAt(new Date(now())), now: new Date(stamp).toISOString(), newId };
      const changes = await edit(state.getState().studio, context);
      return undoOf(await writeNow((writing) => storeChanges(writing, changes, stamp, onProgress)));
    });

  storage.watch?.(({ ids, dropped }) => {
    const catchUp = (): Promise<void> =>
      storage
        .transact((transaction) => transaction.read(ids))
        .then((rows) => publishRecords(recordsIn(rows.map(({ body }) => body))), load);
    void inTurn(dropped ? load : catchUp);
  });

  return {
    state,
    flags,
    open: () => inTurn(load),
    apply,
    write: (work, options) => inTurn(() => writeNow(work, options)),
    showUnseen: () => inTurn(() => publishRecords([])),
    earliestStamp,
    everything: async () =>
      (await inSlices(await inTurn(() => storage.readBodies()), recordsIn)).flat(),
  };
}
