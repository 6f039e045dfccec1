import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from "node:crypto";
import { domainToASCII } from "node:url";

import { NOT_AN_ADDRESS, readEmail } from "@/domain/sync/email";
import { DAY_IN_MS, HOUR_IN_MS, MINUTE_IN_MS } from "@/domain/time";

import { HttpError, notSignedIn } from "./httpError";
import type { Clock, DeviceSession, Mailer, Store } from "./store";

export const CODE_MINUTES = 10;
export const SESSION_LAPSES_AFTER = 365 * DAY_IN_MS;

const TRIES_A_CODE = 5;
const TOO_MANY_CODES = "Too many codes were asked for. Try again in an hour.";

const LIMITS = {
  caller: { most: 120, within: HOUR_IN_MS, refusal: TOO_MANY_CODES },
  address: { most: 10, within: HOUR_IN_MS, refusal: TOO_MANY_CODES },
  tries: { most: 20, within: DAY_IN_MS, refusal: "Too many codes were tried. Try again tomorrow." },
};

export interface SignInParts {
  store: Store;
  mailer: Mailer;
  clock: Clock;
  secret: string;
}

export interface SignIn {
  requestCode(email: unknown, caller: string): Promise<void>;
  /** Gives a new token. */
  verify(email: unknown, code: unknown): Promise<string>;
  authenticate(token: string): Promise<DeviceSession>;
}

const hashToken = (token: string): string => createHash("sha256").update(token).digest("hex");

function addressIn(value: unknown): string {
  const [mailbox, domain = ""] = readEmail(value)?.split("@") ?? [];
  // Spellings of a domain that reach the same inbox are one address.
  if (!domainToASCII(domain)) throw new HttpError(400, NOT_AN_ADDRESS);
  return `${mailbox}@${domainToASCII(domain)}`;
}

export function createSignIn({ store, mailer, clock, secret }: SignInParts): SignIn {
  // Keyed, since a million codes are quickly tried against a plain hash.
  const sign = (...parts: string[]): string =>
    createHmac("sha256", secret).update(parts.join("\n")).digest("hex");

  async function countAgainst(limit: keyof typeof LIMITS, subject: string): Promise<void> {
    const { most, within, refusal } = LIMITS[limit];
    const count = await store.count(sign(limit, subject), clock(), clock() + within);
    if (count > most) throw new HttpError(429, refusal);
  }

  return {
    async requestCode(typedEmail, caller) {
      const email = addressIn(typedEmail);
      await countAgainst("caller", caller);
      await countAgainst("address", email);
      const code = String(randomInt(1_000_000)).padStart(6, "0");
      // A mail that fails costs the address neither its live code nor one of its turns.
      await mailer.sendCode(email, code).catch(async (error: unknown) => {
        await store.uncount(sign("address", email));
        throw error;
      });
      await store.saveCode(email, sign(email, code), clock() + CODE_MINUTES * MINUTE_IN_MS);
    },

    async verify(typedEmail, code) {
      const email = addressIn(typedEmail);
      if (typeof code !== "string") throw new HttpError(400, "The code must be sent as text.");
      const wrongCode = new HttpError(401, "That code is wrong or has expired.");
      const expected = await store.takeTry(email, clock(), TRIES_A_CODE);
      if (!expected) throw wrongCode;
      await countAgainst("tries", email);
      if (!timingSafeEqual(Buffer.from(expected), Buffer.from(sign(email, code.trim()))))
        throw wrongCode;
      const token = randomBytes(32).toString("base64url");
      if (!(await store.redeemCode(email, expected, hashToken(token), clock()))) throw wrongCode;
      return token;
    },

    async authenticate(token) {
      const session = await store.findSession(hashToken(token));
      if (!session || session.usedAt < clock() - SESSION_LAPSES_AFTER) throw notSignedIn();
      return session;
    },
  };
}
