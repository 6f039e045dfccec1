import { Refusal } from "@/domain/edits";
import { failedAs } from "@/services/sync/syncApi";

import type { Planner } from "../createPlanner";
import { NEW_FLAGS } from "../deviceFlags";
import type { Sync, SyncServices } from "./createSync";
import { callAndFindOut } from "./findOut";
import { giveWayToAccount } from "./joining";
import { dropToken, readLink, saveToken, startOver, tokenFor, writeLink } from "./link";
import { migrateEarlierVersions } from "./migrateEarlierVersions";
import { refetchIfDamaged } from "./repair";

/** What becomes of records that belong to another address. Undefined calls the sign-in off. */
export type Handover = "merge" | "replace" | undefined;

export interface Account {
  open(): Promise<void>;
  requestCode(email: string): Promise<void>;
  /** Resolves with whether the device is now signed in. */
  signIn(
    email: string,
    code: string,
    askHandover: (previousEmail: string) => Promise<Handover>,
  ): Promise<boolean>;
  /** Keeps the records, and works offline. */
  signOut(): Promise<void>;
  /** These two call back after a timeout, and then go on to find out what happened. */
  signOutOthers(onUnknown: () => void): Promise<void>;
  deleteAccount(onUnknown: () => void): Promise<void>;
  /** Deletes the account that was mailed this code. Nothing on this device is read or written. */
  deleteByCode(email: string, code: string, onUnknown: () => void): Promise<void>;
  /** Signs out and empties the device. No delete reaches the server. */
  eraseDevice(): Promise<void>;
}

export function createAccount(
  planner: Planner,
  sync: Sync,
  { api, storage, secrets, newId }: SyncServices,
): Account {
  /** Tells the server that this is who asked for the code, on whatever network it is typed. */
  let attemptId: string | undefined;

  const currentToken = async (): Promise<string | undefined> =>
    tokenFor(secrets, await storage.transact(readLink));

  async function withToken(call: (token: string) => Promise<void>): Promise<void> {
    const link = await storage.transact(readLink);
    const token = await tokenFor(secrets, link);
    if (!link || !token) throw new Refusal("Sign in first.");
    await call(token).catch(async (error: unknown) => {
      await sync.signOutIfRefused(link, error);
      throw error;
    });
  }

  const deleteOnServer = (token: string, isRepeat: boolean): Promise<void> =>
    api.deleteAccount(token).catch((error: unknown) => {
      const wentWithTheAccount = isRepeat && failedAs("unauthorised", error);
      if (!wentWithTheAccount) throw error;
    });

  // Not awaited: with no signal the token is merely forgotten, and lapses on the server.
  const revoke = (token: string): void => void api.signOut(token, false).catch(() => undefined);

  async function signOut(): Promise<void> {
    const token = await currentToken();
    await planner.flags.set({ syncEnabled: false });
    await storage.transact(async (transaction) => {
      const link = await readLink(transaction);
      // Under a new id, a reply that is still on its way is dropped.
      if (link) await writeLink(transaction, { ...link, id: newId() });
    });
    await dropToken(secrets);
    if (token) revoke(token);
    await sync.refresh();
  }

  return {
    async open() {
      // The iOS keychain outlives an uninstall.
      if (!(await storage.transact(readLink))) await dropToken(secrets);
      await migrateEarlierVersions(planner);
      await refetchIfDamaged(planner, storage);
      await sync.refresh();
    },
    requestCode(email) {
      attemptId ??= newId();
      return api.requestCode(email, attemptId);
    },
    async signIn(email, code, askHandover) {
      const previous = await storage.transact(readLink);
      const handover =
        previous && previous.email !== email ? await askHandover(previous.email) : "merge";
      if (!handover) return false;
      // Only now, so that backing out doesn't use up the code.
      const token = await api.verify(email, code, attemptId);
      const id = newId();
      await planner.write(async (writing) => {
        if (handover === "replace") await writing.clear();
        if (previous?.email !== email) await giveWayToAccount(writing);
        await startOver(writing, { id, email });
      });
      await planner.flags.set(
        previous?.email === email ? { syncEnabled: true } : { syncEnabled: true, lastSyncAt: null },
      );
      // A phone that was restored from another's backup has that one's id.
      await planner.renewDeviceId();
      await saveToken(secrets, id, token);
      await sync.refresh();
      return true;
    },
    signOut,
    signOutOthers: (onUnknown) =>
      withToken((token) => callAndFindOut(() => api.signOut(token, true), onUnknown)),
    async deleteAccount(onUnknown) {
      const token = await currentToken();
      await withToken((own) =>
        callAndFindOut((isRepeat) => deleteOnServer(own, isRepeat), onUnknown),
      );
      // The device may have been signed in anew while the answer was awaited.
      if (((await currentToken()) ?? token) !== token) return;
      await dropToken(secrets);
      await signOut();
      // This device now holds what may be the only copy.
      await storage.transact((transaction) => transaction.flagAll());
      await planner.flags.set({ lastSyncAt: null });
    },
    async deleteByCode(email, code, onUnknown) {
      const token = await api.verify(email, code, attemptId);
      try {
        await callAndFindOut((isRepeat) => deleteOnServer(token, isRepeat), onUnknown);
      } catch (error) {
        revoke(token);
        if (!(error instanceof Refusal)) throw error;
        throw new Refusal(`${error.message} Another try needs a new code.`);
      }
    },
    async eraseDevice() {
      await signOut();
      await planner.write((writing) => writing.clear());
      await planner.flags.set(NEW_FLAGS);
      await sync.refresh();
    },
  };
}
