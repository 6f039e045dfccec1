import type { Request, RequestHandler } from "express";

import { PAGE_BYTES } from "@/domain/sync/protocol";
import { createQueue, type Queue } from "@/utils/queue";

import { RATES } from "./accountRate";
import { TooOften } from "./httpError";
import type { DeviceSession } from "./store";

/** For one account, in one process. */
export const MOST_OPEN_CALLS = 100;
/** A longer body counts as several calls, so an account's open bodies come to 25 MB at most. */
const BYTES_A_CALL = PAGE_BYTES / 2;

interface OpenCalls {
  count: number;
  /** Two, as a downloading device keeps two pages under way. */
  lanes: [Queue, Queue];
}

/** A body that is compressed, or of no stated length, may be as long as is allowed. */
function weightOf({ headers }: Request, mostBytes: number): number {
  const isUnknown = headers["content-encoding"] ?? headers["transfer-encoding"];
  const bytes = isUnknown ? mostBytes : Math.min(Number(headers["content-length"]) || 1, mostBytes);
  return Math.ceil(bytes / BYTES_A_CALL);
}

/**
 * Bounds the memory that a signed-in account can take. What follows does its work through
 * `locals.inTurn`, since a body takes many times its length once it is parsed and merged.
 */
export function limitOpenCalls(): (mostBytes: number) => RequestHandler {
  const accounts = new Map<string, OpenCalls>();

  return (mostBytes) => (request, response, next) => {
    const { accountId }: DeviceSession = response.locals.session;
    const open = accounts.get(accountId) ?? { count: 0, lanes: [createQueue(), createQueue()] };
    const weight = weightOf(request, mostBytes);
    if (open.count + weight > MOST_OPEN_CALLS) throw new TooOften(RATES.calls.refusal, 1000);
    open.count += weight;
    accounts.set(accountId, open);

    function release(): void {
      open.count -= weight;
      if (open.count === 0) accounts.delete(accountId);
    }
    let work: Promise<unknown> = Promise.resolve();
    const inTurn: Queue = (job) => {
      open.lanes.reverse();
      return (work = open.lanes[0](job));
    };
    response.locals.inTurn = inTurn;
    // The work goes on when a caller hangs up.
    response.on("close", () => void work.then(release, release));
    next();
  };
}
