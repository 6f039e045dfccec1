import type { RequestHandler } from "express";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { MEGABYTE, PAGE_BYTES } from "@/domain/sync/protocol";

import { TooOften } from "./httpError";
import type { DeviceSession, Store } from "./store";

interface Rate {
  most: number;
  seconds: number;
  /** A process tells the others only once it has counted this much, so few calls cost a statement. */
  step: number;
  refusal: string;
}

export const RATES = {
  calls: {
    most: 1000,
    seconds: 10,
    step: 25,
    refusal: "Your account is syncing too often, so sync will carry on in a minute.",
  },
  bytes: {
    most: 10 * 1024 * MEGABYTE,
    seconds: 3600,
    step: 16 * MEGABYTE,
    refusal: "Your account has synced unusually much, so sync will carry on within an hour.",
  },
} satisfies Record<string, Rate>;

/** A call that moves this much counts only by its bytes, so a first sync may go as fast as it can. */
const BULK_BYTES = PAGE_BYTES / 8;

interface Meter {
  /** Throws if the account is over the rate. */
  check(accountId: string): Promise<void>;
  add(accountId: string, amount: number): Promise<void>;
}

function createMeter(store: Store, name: keyof typeof RATES): Meter {
  const { most, seconds, step, refusal } = RATES[name];
  const own = new RateLimiterMemory({ points: most, duration: seconds });
  const shared = store.rateLimiter({ keyPrefix: name, points: most / step, duration: seconds });
  return {
    async check(accountId) {
      const used = await own.get(accountId);
      if (used?.remainingPoints === 0 && used.msBeforeNext > 0)
        throw new TooOften(refusal, used.msBeforeNext);
    },
    async add(accountId, amount) {
      const { consumedPoints: counted } = await own.penalty(accountId, amount);
      const steps = Math.floor(counted / step) - Math.floor((counted - amount) / step);
      if (steps === 0) return;
      // While the database can't count, each process still holds to the rate by itself.
      const used = await shared.penalty(accountId, steps).catch(() => undefined);
      if (used?.remainingPoints === 0 && used.msBeforeNext > 0)
        await own.block(accountId, used.msBeforeNext / 1000);
    },
  };
}

/** Holds a signed-in account to its rates. What follows reports its work to `locals.countBytes`. */
export function limitRate(store: Store): RequestHandler {
  const [calls, bytes] = [createMeter(store, "calls"), createMeter(store, "bytes")];

  return async (_request, response, next) => {
    const { accountId }: DeviceSession = response.locals.session;
    await bytes.check(accountId);
    await calls.check(accountId);
    if (response.closed) return;

    let moved = 0;
    response.locals.countBytes = (count: number): void => {
      moved += count;
      void bytes.add(accountId, count);
    };
    response.on("close", () => {
      if (moved < BULK_BYTES) void calls.add(accountId, 1);
    });
    next();
  };
}
