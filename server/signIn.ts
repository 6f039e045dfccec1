import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from "node:crypto";
import { setTimeout as wait } from "node:timers/promises";

import { NOT_AN_ADDRESS } from "@/domain/sync/email";
import { DAY_IN_MS, MINUTE_IN_MS } from "@/domain/time";

import { storedAddress } from "./emailAddress";
import { HttpError, notSignedIn } from "./httpError";
import { networkOf } from "./network";
import { type Applicant, createSignInLimits, WRONG_CODE } from "./signInLimits";
import type { Clock, DeviceSession, Mailer, Store, StoredCode } from "./store";

export const CODE_MINUTES = 10;
export const SESSION_LAPSES_AFTER = 365 * DAY_IN_MS;

/** Within the app's own timeout, so that it hears why no code came. */
const MAIL_DEADLINE = 8000;
/** Long enough to hide the work of starting a mail. */
const UNIFORM_ANSWER_TIME = 500;

export interface SignInParts {
  store: Store;
  mailer: Mailer;
  clock: Clock;
  secret: string;
  /** In their stored form. Without a list, anyone may sign in. */
  allowedEmails?: ReadonlySet<string>;
}

export interface Caller {
  ip: string;
  /** A random id that the app sends with both calls, which makes the code its alone. */
  attemptId?: unknown;
}

export interface SignIn {
  requestCode(email: unknown, caller: Caller): Promise<void>;
  /** Gives a new token. */
  verify(email: unknown, code: unknown, caller: Caller): Promise<string>;
  authenticate(token: string): Promise<DeviceSession>;
}

const hashToken = (token: string): string => createHash("sha256").update(token).digest("hex");

export function createSignIn({ store, mailer, clock, secret, allowedEmails }: SignInParts): SignIn {
  // Keyed, since a million codes are quickly tried against a plain hash.
  const sign = (...parts: string[]): string =>
    createHmac("sha256", secret).update(parts.join("\n")).digest("hex");
  const limits = createSignInLimits(store, clock, sign);
  const isAllowed = (email: string): boolean => allowedEmails?.has(email) ?? true;

  function applicantFrom(typedEmail: unknown, { ip, attemptId = "" }: Caller): Applicant {
    const email = storedAddress(typedEmail);
    if (!email) throw new HttpError(400, NOT_AN_ADDRESS);
    if (typeof attemptId !== "string") throw new HttpError(400, "attemptId must be sent as text.");
    const network = networkOf(ip);
    const asker = attemptId ? sign("attempt", attemptId) : sign("network", network);
    return { email, network, asker };
  }

  /** With no code of their own, they may have asked on another network. */
  async function codesToTry({ email, asker }: Applicant): Promise<StoredCode[]> {
    const live = await store.liveCodes(email, clock());
    const own = live.find((code) => code.asker === asker);
    return own ? [own] : live.filter(({ askerOnly }) => !askerOnly);
  }

  return {
    async requestCode(typedEmail, caller) {
      const deadline = AbortSignal.timeout(MAIL_DEADLINE);
      const applicant = applicantFrom(typedEmail, caller);
      const { email, asker } = applicant;
      const giveBack = await limits.takeMail(applicant);
      const code = String(randomInt(1_000_000)).padStart(6, "0");

      if (allowedEmails) {
        // Nothing that the relay does may reach the answer, or it would show who is on the list.
        if (isAllowed(email)) mailer.sendCode(email, code, deadline).catch(() => undefined);
        await wait(UNIFORM_ANSWER_TIME);
      } else {
        // A mail that fails costs the address neither its live code nor one of its turns.
        await mailer.sendCode(email, code, deadline).catch(async (error: unknown) => {
          await giveBack();
          throw error;
        });
      }
      // Also for an address that is not listed, so that its tries meet the same limits.
      await store.saveCode({
        email,
        asker,
        askerOnly: Boolean(caller.attemptId),
        codeHash: sign(email, code),
        expiresAt: clock() + CODE_MINUTES * MINUTE_IN_MS,
      });
    },

    async verify(typedEmail, typedCode, caller) {
      const applicant = applicantFrom(typedEmail, caller);
      if (typeof typedCode !== "string") throw new HttpError(400, "The code must be sent as text.");
      const typedHash = Buffer.from(sign(applicant.email, typedCode.trim()));
      for (const code of await codesToTry(applicant)) {
        // Each comparison costs a try, so more live codes make no better odds.
        const giveBack = await limits.takeTry(applicant, code);
        if (!timingSafeEqual(Buffer.from(code.codeHash), typedHash) || !isAllowed(code.email))
          continue;
        await giveBack();
        await limits.noteSignIn(applicant);
        const token = randomBytes(32).toString("base64url");
        if (await store.redeemCode(code, hashToken(token), clock())) return token;
      }
      throw WRONG_CODE;
    },

    async authenticate(token) {
      const session = await store.findSession(hashToken(token));
      if (!session || session.usedAt < clock() - SESSION_LAPSES_AFTER || !isAllowed(session.email))
        throw notSignedIn();
      return session;
    },
  };
}
