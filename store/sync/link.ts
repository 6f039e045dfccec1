import { isInstant } from "@/domain/kinds/fields";
import type { Stamp } from "@/domain/records";
import type { Cursor } from "@/domain/sync/protocol";
import type { Transaction } from "@/services/storage/recordStorage";
import type { SmallStorage } from "@/services/storage/smallStorage";
import { isText, optional, shaped } from "@/utils/shape";

const TOKEN_KEY = "shutterday.token";
const LAST_RESET = "last reset";

/** Ties this device's records to an account. It outlasts a sign-out, to remember whose they are. */
export interface Link extends Cursor {
  /** New at every sign-in. */
  id: string;
  email: string;
}

const isLink = shaped<Link>({
  id: isText,
  email: isText,
  since: optional(isInstant),
  seen: optional(isInstant),
});

export async function readLink(transaction: Transaction): Promise<Link | undefined> {
  return (await transaction.readMetadata("link")).find(isLink) as Link | undefined;
}

export function writeLink(transaction: Transaction, link: Link): Promise<void> {
  return transaction.writeMetadata({ link });
}

/** Absence never means deletion: everything is sent again, and everything is fetched again. */
export async function startOver(
  transaction: Transaction,
  { id, email }: Pick<Link, "id" | "email">,
): Promise<void> {
  await transaction.flagAll();
  await writeLink(transaction, { id, email, since: null });
}

export const noteReset = (transaction: Transaction, at: Stamp): Promise<void> =>
  transaction.writeMetadata({ [LAST_RESET]: at });

/** When the server last had this device start over, as a restored one does. In milliseconds, or 0. */
export async function lastResetAt(transaction: Transaction): Promise<number> {
  const at = (await transaction.readMetadata(LAST_RESET)).find(isInstant);
  return at ? Date.parse(at) : 0;
}

/** A token is kept with its link's id, so that it can never carry another account's records. */
export function saveToken(secrets: SmallStorage, linkId: string, token: string): Promise<void> {
  return secrets.setItem(TOKEN_KEY, `${linkId} ${token}`);
}

export async function tokenFor(
  secrets: SmallStorage,
  link: Link | undefined,
): Promise<string | undefined> {
  const [linkId, token] = (await secrets.getItem(TOKEN_KEY))?.split(" ") ?? [];
  return linkId === link?.id ? token : undefined;
}

export const dropToken = (secrets: SmallStorage): Promise<void> => secrets.removeItem(TOKEN_KEY);
