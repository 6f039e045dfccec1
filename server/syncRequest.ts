import { isInstant } from "@/domain/kinds/fields";
import type { Envelope } from "@/domain/records";
import { type Arriving, withKind } from "@/domain/sync/kindless";
import { readMessage } from "@/domain/sync/message";
import { envelopeProblem, PAGE_BYTES, type Rejection, SYNC_LIMITS } from "@/domain/sync/protocol";
import { isFromTheFuture } from "@/domain/sync/stamps";
import { isObject } from "@/utils/json";

import { HttpError } from "./httpError";
import { hasMoreValuesThan, occurMoreThan } from "./jsonBulk";

const DEEPEST_NESTING = 32;
/** 8 MB of a studio's records hold about 330,000. Parsed, a value takes far more than its text. */
const MOST_VALUES = 500_000;

/** A record with its JSON and the size of that, which are worked out once. */
export interface Serialised {
  record: Envelope;
  body: string;
  bytes: number;
}

export interface SyncRequest {
  since: number;
  seen: number;
  pageBytes: number;
  accepted: Serialised[];
  rejected: Rejection[];
}

export function serialised(record: Envelope, body = JSON.stringify(record)): Serialised {
  return { record, body, bytes: Buffer.byteLength(body) };
}

export const parsed = (body: string): Serialised => serialised(JSON.parse(body), body);

export const isTooLarge = ({ bytes }: Serialised): boolean => bytes > SYNC_LIMITS.recordBytes;

export function timeIn(value: unknown, name: string): number {
  if (value === undefined || value === null) return 0;
  if (!isInstant(value))
    throw new HttpError(400, `${name} must be null or a time from an earlier reply.`);
  return Date.parse(value);
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== "object" || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

/** The record, or the reason why it is turned down. */
function vet(value: unknown, text: string | undefined, now: number): Serialised | string {
  const problem = envelopeProblem(value);
  if (problem) return problem;
  // Text with many brackets is serialised anew, since a repeated key can hide nesting from the walk.
  const isShallow = text !== undefined && !occurMoreThan(DEEPEST_NESTING, "{[", text);
  if (!isShallow && nestsDeeperThan(DEEPEST_NESTING, value))
    return "The record is nested too deeply.";
  const record = withKind(value as Arriving);
  if (isFromTheFuture(record, now))
    return "updatedAt is more than five minutes ahead of the server's clock.";
  const sent = serialised(record, isShallow && record === value ? text : undefined);
  return isTooLarge(sent) ? "A record can be at most 1 MB." : sent;
}

export function readSyncRequest(text: string, now: number): SyncRequest {
  if (hasMoreValuesThan(MOST_VALUES, text))
    throw new HttpError(413, "Send at most 500,000 JSON values at a time.");
  const { content: body, bodies } = readMessage(text);
  if (!isObject(body) || !Array.isArray(body.changes)) {
    throw new HttpError(400, "Send JSON with since and a list of changes.");
  }
  if (body.changes.length > SYNC_LIMITS.records)
    throw new HttpError(413, "Send at most 1,000 records at a time.");
  const request: SyncRequest = {
    since: timeIn(body.since, "since"),
    seen: timeIn(body.seen, "seen"),
    pageBytes:
      typeof body.pageBytes === "number"
        ? Math.min(Math.floor(body.pageBytes), PAGE_BYTES)
        : PAGE_BYTES,
    accepted: [],
    rejected: [],
  };
  for (const [position, change] of body.changes.entries()) {
    const vetted = vet(change, bodies?.[position], now);
    if (typeof vetted !== "string") request.accepted.push(vetted);
    else
      request.rejected.push({
        id: typeof change?.id === "string" ? change.id : null,
        reason: vetted,
      });
  }
  return request;
}
