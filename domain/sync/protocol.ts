import { isObject } from "@/utils/json";
import { isFlag, isText, listOf, optional, shaped } from "@/utils/shape";

import { isInstant } from "../kinds/fields";
import type { Stamp } from "../records";
import type { Arriving } from "./kindless";

export const MEGABYTE = 1024 * 1024;

/** What the server takes. */
export const SYNC_LIMITS = { records: 1000, requestBytes: 8 * MEGABYTE, recordBytes: MEGABYTE };

/** What either side aims for in one message, so that a slow link fits the timeout. */
export const PAGE_BYTES = MEGABYTE / 2;

/** The milliseconds after which `/sync/wait` answers that nothing has changed. Proxies allow a minute. */
export const LONGEST_WAIT = 50_000;

/** How far a device has come. */
export interface Cursor {
  since: Stamp | null;
  /** The `head` of the last reply. It shows a restore even when `since` has not moved. */
  seen?: Stamp;
}

export interface Pull extends Cursor {
  /** Asks for smaller pages than usual. */
  pageBytes?: number;
}

export interface Rejection {
  id: string | null;
  reason: string;
  /** The record is sound, but the account has no room for it. */
  full?: boolean;
}

export interface SyncReply {
  /** The point up to which the device is now complete. */
  serverTime: Stamp;
  changes: Arriving[];
  /** The server's clock. */
  now?: Stamp;
  /** The account's newest stamp. */
  head?: Stamp;
  more?: boolean;
  /** Where the next page is expected to end, if yet another follows it. */
  ahead?: Stamp;
  reset?: boolean;
  rejected?: Rejection[];
  /** The pushes that did not stand as sent. What did is in this page or, if it is much, a later one. */
  overruled?: string[];
}

const isArriving = shaped<Pick<Arriving, "kind" | "id" | "updatedAt">>({
  kind: optional(isText),
  id: isText,
  updatedAt: isText,
});

const isRejection = shaped<Rejection>({
  id: optional(isText),
  reason: isText,
  full: optional(isFlag),
});

const replyShape = shaped<SyncReply>({
  serverTime: isInstant,
  changes: listOf(isArriving),
  now: optional(isInstant),
  head: optional(isInstant),
  more: optional(isFlag),
  ahead: optional(isInstant),
  reset: optional(isFlag),
  overruled: optional(listOf(isText)),
  rejected: optional(listOf(isRejection)),
});

export const isSyncReply = (value: unknown): value is SyncReply => replyShape(value);

const LONGEST_ID = 128;

const isName = (value: unknown): boolean =>
  typeof value === "string" &&
  value !== "" &&
  (value.length <= LONGEST_ID || [...value].length <= LONGEST_ID);

const isKind = optional(isName);

/** Looks at the envelope alone, so that what a newer app writes passes through. */
export function envelopeProblem(value: unknown): string | undefined {
  if (!isObject(value)) return "A record must be an object.";
  if (!isName(value.id)) return `The id must be text of 1 to ${LONGEST_ID} characters.`;
  if (!isKind(value.kind)) return `The kind must be text of 1 to ${LONGEST_ID} characters.`;
  if (!isInstant(value.updatedAt)) return "updatedAt must be an ISO 8601 time with a zone.";
  return isFlag(value.deleted) ? undefined : "deleted must be true or false.";
}
