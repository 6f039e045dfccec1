import { createStore, type StoreApi } from "zustand/vanilla";

import type { CalendarAccount } from "@/domain/phoneCalendar/calendars";
import type { Stamp } from "@/domain/records";
import type { Day } from "@/domain/time";
import type { WelcomeStage } from "@/domain/today/welcome";
import type { SmallStorage } from "@/services/storage/smallStorage";
import { parseJson } from "@/utils/json";
import { createQueue } from "@/utils/queue";

import type { CalendarTrouble } from "./phoneCalendar/troubles";

const KEY = "shutterday.device";

/** The phone's calendar in which this device was told to keep the shoots. */
export interface KeptCalendar {
  /** It does so while the setting `calendarKeeper` says the same. */
  keeper: string;
  key: string;
  account: CalendarAccount;
}

/** What belongs to this device and never syncs. */
export interface Flags {
  syncEnabled: boolean;
  /** By the server's clock. */
  lastSyncAt: Stamp | null;
  /** What to add to this device's clock to get the server's, in milliseconds. */
  clockOffset: number;
  /** The day of the oldest change that neither a sync nor a backup has taken off the device. */
  onlyHereSince: Day | null;
  /** The day on which the advice to export a backup returns, if it was put off. */
  backupPutOffUntil: Day | null;
  /** Stands for this device in the stamps of its edits. */
  deviceId: string | null;
  keptCalendar: KeptCalendar | null;
  /** The keys of the calendars whose events count as busy times. */
  busyCalendars: string[];
  /** Stored, so that it is explained only once. */
  calendarTrouble: CalendarTrouble | null;
  welcome: WelcomeStage;
}

export const NEW_FLAGS: Flags = {
  syncEnabled: false,
  lastSyncAt: null,
  clockOffset: 0,
  onlyHereSince: null,
  backupPutOffUntil: null,
  deviceId: null,
  keptCalendar: null,
  busyCalendars: [],
  calendarTrouble: null,
  welcome: "new",
};

export interface DeviceFlags {
  state: StoreApi<Flags>;
  load(): Promise<void>;
  set(changes: Partial<Flags>): Promise<void>;
}

export function createDeviceFlags(smallStorage: SmallStorage): DeviceFlags {
  const state = createStore(() => NEW_FLAGS);
  const inTurn = createQueue();
  const read = async (): Promise<Flags> => ({
    ...state.getState(),
    ...(parseJson((await smallStorage.getItem(KEY)) ?? "{}") as object),
  });
  return {
    state,
    load: () => inTurn(async () => state.setState(await read())),
    set: (changes) =>
      inTurn(async () => {
        const flags = { ...(await read()), ...changes };
        await smallStorage.setItem(KEY, JSON.stringify(flags));
        state.setState(flags);
      }),
  };
}
