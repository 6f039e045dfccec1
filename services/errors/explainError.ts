import { Refusal } from "@/domain/edits";
import { isObject, type JsonObject } from "@/utils/json";

import { NewerFormatError } from "../storage/recordStorage";

/** What the app can be doing when something fails, and how that is said. */
export const ACTIVITIES = {
  open: "Your data could not be opened",
  save: "A change could not be saved",
  sync: "Sync failed",
  account: "Your account could not be changed",
  readFile: "The file could not be read",
  import: "The import failed",
  export: "The file could not be made",
  share: "The text could not be shared",
  openLink: "The link could not be opened",
  readContact: "The contact could not be read",
  calendar: "Your calendar could not be reached",
  locate: "Your position could not be found",
  erase: "Your data could not be deleted",
  tidy: "Tidying up in the background failed",
  draw: "A page could not be shown",
  unknown: "Something went wrong",
};

export type Activity = keyof typeof ACTIVITIES;

/**
 * expo-sqlite gives all of SQLite's errors one code, so they are told by SQLite's own fixed
 * messages, which it passes on from iOS and Android alike.
 */
const KNOWN_CAUSES = [
  {
    sign: /database or disk is full|QuotaExceededError|ENOSPC|No space left on device|is out of space|NSCocoaErrorDomain Code=640/,
    reason: "There is no free space left on this device. Make some room, then try again.",
  },
  {
    sign: /OutOfMemoryError|Cannot allocate|allocation failed|String length exceeds limit/,
    reason: "This device does not have enough memory for it.",
  },
  {
    sign: /AsyncRequireError/,
    reason: "A part of the app could not be loaded. Check your connection, then reload the page.",
  },
  {
    sign: /database (table )?is locked/,
    reason: "The storage on this device was busy. Try again in a moment.",
  },
  {
    sign: /database disk image is malformed|file is not a database/,
    reason: "The file that holds your data on this device is damaged.",
  },
  {
    sign: /disk I\/O error|unable to open database file|attempt to write a readonly database/,
    reason: "The storage on this device could not be used. Restart the app, then try again.",
  },
  {
    sign: /Unable to open URL|No Activity found to handle/,
    reason: "No app on this device can open it.",
  },
];

const DEEPEST_CAUSE = 4;

/** An error, then what caused it, and so on. */
export function chainOf(error: unknown, depth = DEEPEST_CAUSE): JsonObject[] {
  return isObject(error) && depth > 0 ? [error, ...chainOf(error.cause, depth - 1)] : [];
}

/** One of the app's fixed sentences, so it quotes nothing. Undefined where the cause is not known. */
export function knownReason(error: unknown): string | undefined {
  if (error instanceof NewerFormatError) return error.message;
  const said = chainOf(error)
    .flatMap(({ name, code, message }) => [name, code, message])
    .filter((part) => typeof part === "string")
    .join("\n");
  return KNOWN_CAUSES.find(({ sign }) => sign.test(said))?.reason;
}

/** What failed and, as far as that is known, why. A refusal speaks for itself. */
export function explainError(activity: Activity, error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const reason = knownReason(error) ?? "This was unexpected, and is in the error log in Settings.";
  return `${ACTIVITIES[activity]}. ${reason}`;
}
