import { differences } from "@/utils/json";

import { type Change, create, type Edit } from "./edits";
import { lengthProblem, textRule } from "./inputRules";
import type { Settings } from "./records";
import type { Studio } from "./studio";

export const DEFAULT_SETTINGS: Settings = {
  appearance: "system" as const,
  currency: undefined,
  home: undefined,
  studioName: "",
  studioDetails: "",
  howToPay: "",
  defaultTravelMinutes: 0,
} satisfies Record<keyof Settings, unknown>;

const LONGEST_SYMBOL = 5;

export const currencyRule = textRule((symbol) =>
  !symbol || /\d|^[.,-]/.test(symbol)
    ? "Enter a symbol such as $, € or kr."
    : lengthProblem(symbol, LONGEST_SYMBOL),
);

const settingId = (name: string): string => `settings-${name}`;

export function settingsOf(studio: Studio): Settings {
  const chosen = Object.entries(DEFAULT_SETTINGS).map(([name, fallback]) => [
    name,
    studio.settings.get(settingId(name))?.[name as keyof Settings] ?? fallback,
  ]);
  return Object.fromEntries(chosen);
}

export function setSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Change {
  return create("settings", settingId(name), { [name]: value });
}

export function changeSettings(before: Partial<Settings>, after: Partial<Settings>): Edit {
  return () =>
    Object.entries(differences(before, after)).map(([name, value]) =>
      setSetting(name as keyof Settings, value),
    );
}

/** Stores the device's symbol with a first price, so that changing region can't relabel money. */
export function pinCurrency(studio: Studio, symbol: string): Change[] {
  return settingsOf(studio).currency === undefined ? [setSetting("currency", symbol)] : [];
}
