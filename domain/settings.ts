import { differences } from "@/utils/json";

import { type Change, type Edit, saveChanges, update } from "./edits";
import { lengthProblem, textRule } from "./inputRules";
import { DAWN_OF_TIME, type SettingRecord, type Settings } from "./records";
import type { Studio } from "./studio";
import { timeOf } from "./sync/history";

export const DEFAULT_SETTINGS: Settings = {
  appearance: "system" as const,
  currency: undefined,
  home: undefined,
  tax: undefined,
  studioName: "",
  studioAddress: "",
  taxNumber: "",
  studioDetails: "",
  howToPay: "",
  defaultTravelMinutes: 0,
  calendarKeeper: "",
} satisfies Record<keyof Settings, unknown>;

const LONGEST_SYMBOL = 5;

export const currencyRule = textRule((symbol) =>
  !symbol || /\d|^[.,-]/.test(symbol)
    ? "Enter a symbol such as $, € or kr."
    : lengthProblem(symbol, LONGEST_SYMBOL),
);

export const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

export const settingId = (name: string): string => `settings-${name}`;

export function settingsOf(studio: Studio): Settings {
  const chosen = Object.entries(DEFAULT_SETTINGS).map(([name, fallback]) => [
    name,
    studio.settings.get(settingId(name))?.[name as keyof Settings] ?? fallback,
  ]);
  return Object.fromEntries(chosen);
}

function recordOf<Name extends keyof Settings>(name: Name, value?: Settings[Name]): SettingRecord {
  return {
    kind: "settings",
    id: settingId(name),
    updatedAt: DAWN_OF_TIME,
    deleted: false,
    [name]: value,
  };
}

/** A change to the blank record that every device starts from, so that two first choices are compared. */
export function setSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Change {
  return update(recordOf(name), { [name]: value, deleted: false });
}

export function changeSettings(before: Partial<Settings>, after: Partial<Settings>): Edit {
  const names = Object.keys(differences(before, after)) as (keyof Settings)[];
  return () =>
    names.map((name) => saveChanges(recordOf(name, before[name]), () => ({ [name]: after[name] })));
}

/**
 * Stores the device's symbol with a first price, so that changing region can't relabel money. It is
 * as old as can be, and so gives way to any other.
 */
export function pinCurrency(studio: Studio, symbol: string): Change[] {
  if (settingsOf(studio).currency !== undefined) return [];
  const pinned = recordOf("currency", symbol);
  const apply: Change["apply"] = (stored) => {
    if (!stored) return pinned;
    const isTaken = !stored.deleted && "currency" in stored;
    return isTaken
      ? undefined
      : { ...pinned, updatedAt: new Date(timeOf(stored) + 1).toISOString() };
  };
  return [{ id: pinned.id, apply, keepsStamp: true }];
}
