import { createStore, type StoreApi } from "zustand/vanilla";

import { type Edit, type LongEdit, Refusal } from "@/domain/edits";
import type { StudioChange } from "@/domain/launchRecords";
import type { EditStamp, Envelope, Settings } from "@/domain/records";
import { areSettings } from "@/domain/recordShapes";
import { DEFAULT_SETTINGS, settingsOf } from "@/domain/settings";
import {
  NEW_STUDIO,
  recordsOf,
  type Studio,
  studioOfOnly,
  withRecords,
  withRecordsInSlices,
} from "@/domain/studio";
import { receiptsFor } from "@/domain/sync/revival";
import { type Day, dayAt } from "@/domain/time";
import { type Undo, undoOf } from "@/domain/undo";
import type { RecordStorage } from "@/services/storage/recordStorage";
import type { SmallStorage } from "@/services/storage/smallStorage";
import { parseJson, sameJson } from "@/utils/json";
import { createQueue } from "@/utils/queue";
import { inSlices } from "@/utils/slices";
import { PATCH_LIMIT } from "@/utils/table";

import { createDeviceFlags, type DeviceFlags } from "./deviceFlags";
import {
  amendLaunchCache,
  invalidateLaunchCache,
  isStillStored,
  type LaunchCache,
  launchCacheOf,
  readLaunchCache,
  readWriteCount,
  type Validity,
  writeLaunchCache,
} from "./launchCache";
import {
  type Effects,
  type OnProgress,
  recordsIn,
  storeChanges,
  storeNew,
  type Writing,
  writingOn,
} from "./writing";

const SETTINGS_KEY = "shutterday.settings";
const DEVICE_ID_LENGTH = 8;

export interface PlannerServices {
  storage: RecordStorage;
  smallStorage: SmallStorage;
  now(): number;
  newId(): string;
  /** Readies a studio that has changed wholesale, before the screens get it. */
  prepare?(studio: Studio): Promise<void>;
}

export interface PlannerState {
  /** While it is "cached", the studio holds only what `launchRecordsOf` picks, and writes wait. */
  phase: "opening" | "cached" | "open" | "failed";
  /** Of the cache that the launch started from. */
  validity?: Validity;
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
  /** At launch the kept cache is shown first, and the rest is read once that is `drawn`. */
  open(drawn?: Promise<void>): Promise<void>;
  /** Makes the launch cache anew, from today on. Small writes keep it true, and a large one voids it. */
  renewLaunchCache(): Promise<void>;
  /** Resolves, with the edit that would undo this one, once it is stored and on screen. */
  apply(edit: Edit | LongEdit, onProgress?: OnProgress): Promise<Undo>;
  /**
   * The one way in which records are stored and published. What is stored `unseen` stays off the
   * screens for now, so that a sync of many pages shows as a whole.
   */
  write<Result>(
    work: (writing: Writing) => Promise<Result>,
    options?: { unseen: boolean },
  ): Promise<Result>;
  showUnseen(): Promise<void>;
  /** Resolves once the studio has all that other browser tabs have stored, whose news may be late. */
  catchUp(): Promise<void>;
  /** No edit made now is stamped earlier than this. */
  earliestStamp(): EditStamp;
  /** From now on this device's edits count as another's, which may not have seen its earlier ones. */
  renewDeviceId(): Promise<void>;
  /** Every stored record, deleted ones and those of unknown kinds included. */
  everything(): Promise<Envelope[]>;
}

const recordsInSlices = async (bodies: string[]): Promise<Envelope[]> =>
  (await inSlices(bodies, recordsIn)).flat();

/** A browser's site data can be cleared under an open tab, which then holds the only copy. */
async function storeAgainIfWiped(writing: Writing, studio: Studio): Promise<void> {
  const records = recordsOf(studio);
  const sample = await writing.read(records.slice(0, 10).map(({ id }) => id));
  if (sample.length === 0) await storeNew(writing, records);
}

export function createPlanner({
  storage,
  smallStorage,
  now,
  newId,
  prepare,
}: PlannerServices): Planner {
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
  let writesInStudio = NaN;
  /** As this tab last read or wrote it. */
  let launchCache: LaunchCache | undefined;
  const newDeviceId = (): string => newId().slice(-DEVICE_ID_LENGTH);
  const spareDeviceId = newDeviceId();
  const today = (): Day => dayAt(new Date(now()));

  async function publish(studio: Studio, rest?: Partial<PlannerState>): Promise<void> {
    const settings = settingsOf(studio);
    if (sameJson(settings, state.getState().settings)) return state.setState({ studio, ...rest });
    state.setState({ studio, settings, ...rest });
    // The setting's record is safe already, so the next launch mends a copy that failed here.
    await smallStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)).catch(() => undefined);
  }

  async function publishRecords(records: Envelope[], flagged = false): Promise<void> {
    const arrived = [...unpublished.splice(0), records].flat();
    const studio = await withRecordsInSlices(state.getState().studio, arrived);
    if (arrived.length > PATCH_LIMIT) await prepare?.(studio);
    return publish(studio, { edits: state.getState().edits + Number(flagged) });
  }

  /** The settings come first, so that even the launch has the chosen appearance. */
  async function loadSettings(): Promise<void> {
    if (state.getState().phase !== "opening") return;
    const saved = parseJson((await smallStorage.getItem(SETTINGS_KEY)) ?? "{}");
    if (areSettings(saved)) state.setState({ settings: { ...DEFAULT_SETTINGS, ...saved } });
  }

  const loadSmallThings = (): Promise<unknown> =>
    Promise.allSettled([loadSettings(), flags.load()]);

  async function showLaunchCache(drawn: Promise<void>): Promise<void> {
    const [cache] = await Promise.all([readLaunchCache(storage, today()), loadSmallThings()]);
    if (!cache) return;
    launchCache = cache;
    await publish(studioOfOnly(cache.records.values()), {
      phase: "cached",
      validity: cache.validity,
    });
    await drawn;
  }

  async function load(): Promise<void> {
    try {
      // Counted before the records are read, so that no write in between is taken for read.
      writesInStudio = await storage.transact(readWriteCount).catch(() => NaN);
      const [bodies] = await Promise.all([storage.readBodies(), loadSmallThings()]);
      const records = await recordsInSlices(bodies);
      const studio = await withRecordsInSlices(NEW_STUDIO, records);
      await prepare?.(studio);
      unpublished.length = 0;
      await publish(studio, { phase: "open", garbledRows: bodies.length - records.length });
    } catch (failure) {
      state.setState({ phase: "failed", failure });
    }
  }

  async function renewLaunchCache(): Promise<void> {
    const { phase, studio } = state.getState();
    if (phase !== "open" || unpublished.flat().length > 0) return;
    const renewed = launchCacheOf(studio, today(), newId());
    launchCache = await storage.transact(async (transaction) => {
      // Another tab has written, and this studio may not have caught up.
      if ((await readWriteCount(transaction)) !== writesInStudio) return undefined;
      await writeLaunchCache(transaction, renewed, launchCache);
      return renewed;
    });
  }

  /** From the studio on screen to what is stored with these effects, if that is a small step. */
  function smallChangeBy({ records, dropped }: Effects): StudioChange | undefined {
    const runs = [...unpublished, records];
    if (dropped || runs.reduce((sum, { length }) => sum + length, 0) > PATCH_LIMIT)
      return undefined;
    const [before, written] = [state.getState().studio, runs.flat()];
    return { before, after: withRecords(before, written), written };
  }

  function refuseUnlessOpen(): void {
    if (state.getState().phase !== "open")
      throw new Refusal("Your data is not open, so nothing was saved.");
  }

  const writeNow: Planner["write"] = async (work, options) => {
    refuseUnlessOpen();
    const effects: Effects = { records: [], flagged: false, dropped: false };
    const changesRecords = (): boolean => effects.dropped || effects.records.length > 0;
    const [result, cache] = await storage.transact(async (transaction) => {
      // Read first, so that the count carries on past a `clear`.
      const [earlierWrites, isCacheKnown] = await Promise.all([
        readWriteCount(transaction),
        launchCache && isStillStored(transaction, launchCache),
      ]);
      const known = isCacheKnown ? launchCache : undefined;
      const writing = writingOn(transaction, effects);
      const mayBeWiped = earlierWrites === 0 || earlierWrites < writesInStudio;
      if (mayBeWiped) await storeAgainIfWiped(writing, state.getState().studio);
      const outcome = await work(writing);
      if (!changesRecords()) return [outcome, known] as const;
      await invalidateLaunchCache(transaction, Math.max(earlierWrites, writesInStudio || 0) + 1);
      const change = known && smallChangeBy(effects);
      const amended = change && (await amendLaunchCache(transaction, known, change, newId()));
      return [outcome, amended] as const;
    });
    launchCache = cache;
    if (changesRecords()) writesInStudio++;
    if (effects.dropped) await load();
    else if (options?.unseen) unpublished.push(effects.records);
    else await publishRecords(effects.records, effects.flagged);
    const { onlyHereSince, deviceId } = flags.state.getState();
    if (effects.flagged && !(onlyHereSince && deviceId)) {
      const noted = {
        onlyHereSince: onlyHereSince ?? today(),
        deviceId: deviceId ?? spareDeviceId,
      };
      // The edit is stored, so a failure here must not be reported as a failed save.
      await flags.set(noted).catch(() => undefined);
    }
    return result;
  };

  function earliestStamp(): EditStamp {
    const { clockOffset, lastSyncAt, deviceId } = flags.state.getState();
    const time = Math.max(now() + clockOffset, lastSyncAt ? Date.parse(lastSyncAt) + 1 : 0);
    return [time, deviceId ?? spareDeviceId];
  }

  const apply: Planner["apply"] = (edit, onProgress) =>
    inTurn(async () => {
      refuseUnlessOpen();
      const stamp = earliestStamp();
      const context = { today: today(), now: new Date(stamp[0]).toISOString(), newId };
      const { studio } = state.getState();
      const changes = await edit(studio, context);
      return writeNow(async (writing) => {
        const revisions = await storeChanges(writing, changes, stamp, onProgress);
        await storeChanges(writing, receiptsFor(revisions, studio), stamp);
        return undoOf(revisions);
      });
    });

  storage.watch?.(({ ids, dropped }) => {
    const readThem = (): Promise<void> =>
      storage
        .transact((transaction) => transaction.read(ids))
        .then((rows) => publishRecords(recordsIn(rows.map(({ body }) => body))), load);
    void inTurn(dropped ? load : readThem);
  });

  return {
    state,
    flags,
    open: (drawn) => inTurn(() => (drawn ? showLaunchCache(drawn).then(load, load) : load())),
    renewLaunchCache: () => inTurn(renewLaunchCache),
    apply,
    write: (work, options) => inTurn(() => writeNow(work, options)),
    showUnseen: () => inTurn(() => publishRecords([])),
    catchUp: () =>
      inTurn(async () => {
        const isCurrent = (await storage.transact(readWriteCount)) <= writesInStudio;
        await (isCurrent ? publishRecords([]) : load());
      }),
    earliestStamp,
    renewDeviceId: () => flags.set({ deviceId: newDeviceId() }),
    everything: () =>
      inTurn(async () => {
        // Any write notices a wiped database, and fills it again.
        if (state.getState().phase === "open")
          await writeNow(async () => undefined, { unseen: true });
        return storage.readBodies();
      }).then(recordsInSlices),
  };
}
