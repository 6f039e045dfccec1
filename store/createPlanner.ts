import { createStore, type StoreApi } from "zustand/vanilla";

import { type Edit, Refusal, revise, undoOf } from "@/domain/edits";
import type { Envelope, Settings } from "@/domain/records";
import { areSettings, isEnvelope } from "@/domain/recordShapes";
import { DEFAULT_SETTINGS, settingsOf } from "@/domain/settings";
import { NEW_STUDIO, type Studio, withRecords } from "@/domain/studio";
import { dayAt } from "@/domain/time";
import type { RecordStorage } from "@/services/storage/recordStorage";
import type { SmallStorage } from "@/services/storage/smallStorage";
import { parseJson, sameJson } from "@/utils/json";
import { createQueue } from "@/utils/queue";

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
}

export interface Planner {
  state: StoreApi<PlannerState>;
  open(): Promise<void>;
  /** Resolves, with the edit that would undo this one, once it is stored and on screen. */
  apply(edit: Edit): Promise<Edit>;
  /** Every stored record, deleted ones and those of unknown kinds included. */
  everything(): Promise<Envelope[]>;
  erase(): Promise<void>;
}

const recordsIn = (bodies: string[]): Envelope[] => bodies.map(parseJson).filter(isEnvelope);

export function createPlanner({ storage, smallStorage, now, newId }: PlannerServices): Planner {
  const state = createStore<PlannerState>(() => ({
    phase: "opening",
    studio: NEW_STUDIO,
    settings: DEFAULT_SETTINGS,
    garbledRows: 0,
  }));
  const inTurn = createQueue();

  async function publish(studio: Studio, rest?: Partial<PlannerState>): Promise<void> {
    const settings = settingsOf(studio);
    if (sameJson(settings, state.getState().settings)) return state.setState({ studio, ...rest });
    state.setState({ studio, settings, ...rest });
    // The setting's record is safe already, so the next launch mends a copy that failed here.
    await smallStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)).catch(() => undefined);
  }

  const publishRows = (rows: { body: string }[]): Promise<void> =>
    publish(withRecords(state.getState().studio, recordsIn(rows.map(({ body }) => body))));

  /** The settings come first, so that even the launch has the chosen appearance. */
  async function loadSettings(): Promise<void> {
    const text = await smallStorage.getItem(SETTINGS_KEY).catch(() => null);
    const saved = parseJson(text ?? "{}");
    if (areSettings(saved)) state.setState({ settings: { ...DEFAULT_SETTINGS, ...saved } });
  }

  async function load(): Promise<void> {
    try {
      const [bodies] = await Promise.all([storage.readBodies(), loadSettings()]);
      const records = recordsIn(bodies);
      const garbledRows = bodies.length - records.length;
      await publish(withRecords(NEW_STUDIO, records), { phase: "open", garbledRows });
    } catch (failure) {
      state.setState({ phase: "failed", failure });
    }
  }

  async function store(edit: Edit): Promise<Edit> {
    const { phase, studio } = state.getState();
    if (phase !== "open") throw new Refusal("Your data is not open, so nothing was saved.");
    const instant = new Date(now());
    const changes = edit(studio, { today: dayAt(instant), now: instant.toISOString(), newId });
    const { revisions, rows } = await storage.transact(async (transaction) => {
      const current = await transaction.read(changes.map(({ id }) => id));
      const stored = new Map(
        recordsIn(current.map(({ body }) => body)).map((record) => [record.id, record]),
      );
      const revisions = revise(changes, stored, instant.getTime());
      const rows = revisions.map(({ after }) => ({
        id: after.id,
        body: JSON.stringify(after),
        changed: true,
      }));
      await transaction.write(rows);
      return { revisions, rows };
    });
    await publishRows(rows);
    return undoOf(revisions);
  }

  async function erase(): Promise<void> {
    await storage.transact((transaction) => transaction.clear());
    await publish(NEW_STUDIO, { garbledRows: 0 });
  }

  storage.watch?.(({ ids, cleared }) => {
    void inTurn(() =>
      cleared
        ? load()
        : storage.transact((transaction) => transaction.read(ids)).then(publishRows, load),
    );
  });

  return {
    state,
    open: () => inTurn(load),
    apply: (edit) => inTurn(() => store(edit)),
    erase: () => inTurn(erase),
    everything: () => inTurn(async () => recordsIn(await storage.readBodies())),
  };
}
