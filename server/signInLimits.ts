import { DAY_IN_MS, HOUR_IN_MS } from "@/domain/time";

import { HttpError } from "./httpError";
import type { Clock, SignInStore, StoredCode } from "./store";

export const WRONG_CODE = new HttpError(401, "That code is wrong or has expired.");
const TOO_MANY_CODES = new HttpError(429, "Too many codes were asked for. Try again in an hour.");
const tooManyTries = (where: string): HttpError =>
  new HttpError(429, `Too many codes were tried. Try again tomorrow, or on ${where}.`);

const FAMILIAR_FOR = 365 * DAY_IN_MS;

// One network gets a part of what its address gets, so that a stranger can't use that up.
// The odds in docs/sync.md follow from the tries.
const LIMITS = {
  requestsByNetwork: { most: 120, within: HOUR_IN_MS, refusal: TOO_MANY_CODES },
  mailsByNetwork: { most: 10, within: HOUR_IN_MS, refusal: TOO_MANY_CODES },
  mailsByAddress: { most: 40, within: HOUR_IN_MS, refusal: TOO_MANY_CODES },
  triesByCode: { most: 5, within: HOUR_IN_MS, refusal: WRONG_CODE },
  triesByNetwork: { most: 10, within: DAY_IN_MS, refusal: tooManyTries("another network") },
  triesByAddress: {
    most: 40,
    within: DAY_IN_MS,
    refusal: tooManyTries("a network where you have signed in before"),
  },
  triesAtOthersCodes: { most: 20, within: DAY_IN_MS, refusal: WRONG_CODE },
};

type Counter = [limit: keyof typeof LIMITS, ...subject: string[]];
type GiveBack = () => Promise<void>;

/** Someone who wants to sign in under an address. */
export interface Applicant {
  email: string;
  network: string;
  /** The `asker` of the code that is their own. */
  asker: string;
}

/** Each `take` throws the refusal of the first limit that has been reached. */
export interface SignInLimits {
  takeMail(applicant: Applicant): Promise<GiveBack>;
  takeTry(applicant: Applicant, code: StoredCode): Promise<GiveBack>;
  noteSignIn(applicant: Applicant): Promise<void>;
}

export function createSignInLimits(
  store: SignInStore,
  clock: Clock,
  keyOf: (...parts: string[]) => string,
): SignInLimits {
  /** Takes a turn from every counter, or from none. */
  async function take(...counters: Counter[]): Promise<GiveBack> {
    const taken: string[] = [];
    const giveBack: GiveBack = async () => {
      for (const key of taken) await store.uncount(key);
    };
    for (const counter of counters) {
      const { most, within, refusal } = LIMITS[counter[0]];
      const key = keyOf(...counter);
      taken.push(key);
      if ((await store.count(key, clock(), clock() + within)) > most) {
        await giveBack();
        throw refusal;
      }
    }
    return giveBack;
  }

  /** Networks where the address has signed in are counted apart, out of strangers' reach. */
  async function circleOf({ email, network }: Applicant): Promise<"familiar" | "new"> {
    return (await store.hasCount(keyOf("signIns", email, network), clock())) ? "familiar" : "new";
  }

  return {
    async takeMail(applicant) {
      const { email, network } = applicant;
      await take(["requestsByNetwork", network]);
      return take(
        ["mailsByNetwork", email, network],
        ["mailsByAddress", email, await circleOf(applicant)],
      );
    },

    async takeTry(applicant, code) {
      const { email, network, asker } = applicant;
      return take(
        ["triesByCode", code.codeHash, asker],
        ["triesByNetwork", email, network],
        code.asker === asker
          ? ["triesByAddress", email, await circleOf(applicant)]
          : ["triesAtOthersCodes", email],
      );
    },

    async noteSignIn({ email, network }) {
      await store.count(keyOf("signIns", email, network), clock(), clock() + FAMILIAR_FOR);
    },
  };
}
