import { createStore } from "zustand/vanilla";

import { Refusal, together } from "@/domain/edits";
import { cashWarning, paymentsIn } from "@/domain/statistics/cash";
import { overruledCurrency } from "@/domain/sync/accountSettings";
import { bringBackValue, markLookedAt } from "@/domain/sync/earlierVersions";
import { counted } from "@/utils/text";

import { logAndExplain, orToast } from "./errors";
import { currentFormats } from "./formats";
import { perform } from "./perform";
import { account, autoSync, currentStudio, planner, sync } from "./planner";
import { ask, askToConfirm, type Confirmation } from "./questions";
import type { Handover } from "./sync/createAccount";
import { showToast } from "./toasts";

/** A sentence on what exists only on this device, if it has ever been signed in. */
export async function unsyncedWarning(): Promise<string> {
  await sync.refresh();
  const { email, signedIn, waiting } = sync.state.getState();
  if (!email) return "";
  if (!signedIn) return " This device is signed out, so it may hold the only copy.";
  return waiting > 0
    ? ` ${counted(waiting, "change is", "changes are")} not yet synced.`
    : " Every change has been synced.";
}

async function askHandover(previousEmail: string, email: string): Promise<Handover> {
  const warning = cashWarning(paymentsIn(currentStudio(), {}), currentFormats());
  return ask({
    title: "What about the data on this device?",
    message: `It belongs to ${previousEmail}.${await unsyncedWarning()} You can merge it into the account of ${email}, or erase it here and take that account's data instead.${warning && `\n\nIf you replace it:${warning}`}`,
    answers: [
      { value: "merge", label: "Merge it in" },
      { value: "replace", label: "Replace it", destroys: true },
    ],
  });
}

/** If the user backs out, the account's symbol stands and Today goes on saying so. */
async function askAboutCurrency(): Promise<void> {
  const conflict = overruledCurrency(currentStudio());
  if (!conflict) return;
  const [own, accounts] = [String(conflict.values.currency), currentFormats().currency];
  const choice = await ask({
    title: "Which currency do you use?",
    message: `Your account has ${accounts}, and this device had ${own}. Amounts are not converted.`,
    answers: [
      { value: together(), label: `Keep ${accounts}` },
      { value: bringBackValue(conflict), label: `Use ${own} everywhere` },
    ],
    decline: "Decide later",
  });
  if (choice) await perform(together(choice, markLookedAt(conflict.recordId)));
}

export async function signIn(email: string, code: string): Promise<void> {
  if (!(await account.signIn(email, code, (previous) => askHandover(previous, email))))
    throw new Refusal("You are not signed in yet. The code still works.");
  void autoSync.now().then(askAboutCurrency);
}

export function switchSync(syncEnabled: boolean): Promise<void> {
  return orToast("save", () => planner.flags.set({ syncEnabled }).then(autoSync.onReturn));
}

export type AccountTask = "signOut" | "signOutOthers" | "deleteAccount";

/** The tasks that are under way. */
export const accountTasks = createStore<Partial<Record<AccountTask, "working" | "unknown">>>(
  () => ({}),
);

const sayOutcomeIsUnknown = (): void =>
  showToast("The sync server gave no answer, so the outcome is unknown. Finding out…");

async function askThen(question: Confirmation, task: AccountTask, done: string): Promise<void> {
  if (accountTasks.getState()[task] || !(await askToConfirm(question))) return;
  function onUnknown(): void {
    accountTasks.setState({ [task]: "unknown" });
    sayOutcomeIsUnknown();
  }
  accountTasks.setState({ [task]: "working" });
  showToast(
    await account[task](onUnknown).then(
      () => done,
      (error: unknown) => logAndExplain("account", error),
    ),
  );
  accountTasks.setState({ [task]: undefined });
}

export async function askAndSignOut(): Promise<void> {
  const message = `Your data stays on this device.${await unsyncedWarning()}`;
  await askThen({ title: "Sign out?", message, label: "Sign out" }, "signOut", "Signed out");
}

export function askAndSignOutOthers(): Promise<void> {
  return askThen(
    {
      title: "Sign out your other devices?",
      message: "They stop syncing until they sign in again. What they already hold stays on them.",
      label: "Sign them out",
      destroys: true,
    },
    "signOutOthers",
    "Your other devices are signed out",
  );
}

const DELETE_ACCOUNT: Confirmation = {
  title: "Delete your account?",
  message:
    "Everything on the server is removed for good, and all devices are signed out. Each keeps its own data.",
  label: "Delete account",
  destroys: true,
};

export function askAndDeleteAccount(): Promise<void> {
  return askThen(DELETE_ACCOUNT, "deleteAccount", "Account deleted");
}

export async function askAndDeleteByCode(email: string, code: string): Promise<void> {
  if (!(await askToConfirm(DELETE_ACCOUNT)))
    throw new Refusal("Nothing was deleted. The code has not been used.");
  await account.deleteByCode(email, code, sayOutcomeIsUnknown);
}
