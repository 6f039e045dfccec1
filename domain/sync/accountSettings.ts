import { fieldOf } from "@/utils/json";

import type { Conflict, Envelope } from "../records";
import { SETTING_NAMES, settingId } from "../settings";
import type { Studio } from "../studio";
import { conflictsInReplacing } from "./conflicts";
import { newConflicts } from "./earlierVersions";
import { timeOf } from "./history";
import { asIfMadeAt } from "./stamps";

/** The stamp of a value that nobody chose, once it is the account's. Until then it is 0. */
const TAKEN_BY_ACCOUNT = 1;

const hasValue = (setting: Envelope): boolean =>
  !setting.deleted && SETTING_NAMES.some((name) => (fieldOf(setting, name) ?? "") !== "");

export const mayBeChosen = (setting: Envelope): boolean =>
  hasValue(setting) && timeOf(setting) > TAKEN_BY_ACCOUNT;

/** What becomes of a setting once the account's is known. `own` is what the device came with. */
export function settledSetting(
  current: Envelope,
  own: Envelope | undefined,
  now: number,
): { replacement?: Envelope; conflicts?: Conflict[] } {
  const at = (time: number): string => new Date(time).toISOString();
  const isTheAccounts = timeOf(current) >= TAKEN_BY_ACCOUNT;
  if (!own) return isTheAccounts ? {} : { replacement: asIfMadeAt(current, at(TAKEN_BY_ACCOUNT)) };
  return isTheAccounts && hasValue(current)
    ? { conflicts: conflictsInReplacing(own, current) }
    : { replacement: asIfMadeAt(own, at(Math.max(now, timeOf(current) + 1))) };
}

/** The symbol that this device came with, if it gave way to another and the user has yet to hear. */
export const overruledCurrency = (studio: Studio): Conflict | undefined =>
  newConflicts(studio).find(({ recordId }) => recordId === settingId("currency"));
