import { dayAt } from "@/domain/time";
import { writeBackup } from "@/domain/transfer/backup";
import { shareFile } from "@/services/files/shareFile";

import { unsyncedWarning } from "./accountActions";
import { account, planner } from "./planner";
import { ask } from "./questions";
import { orToast, showToast } from "./toasts";

export function exportBackup(): Promise<void> {
  return orToast(
    "The backup could not be made. Check that the device has free space.",
    async () => {
      const now = new Date();
      const text = writeBackup(await planner.everything(), now.toISOString());
      await shareFile({ name: `shutterday-backup-${dayAt(now)}`, type: "json", text });
    },
  );
}

export async function askAndEraseDevice(): Promise<void> {
  const unsynced = await unsyncedWarning();
  const answer = await ask({
    title: "Delete all local data?",
    message: `Every client, shoot, payment, checklist, note and setting is removed from this device. This can't be undone.${unsynced && `${unsynced} You are signed out, and your other devices keep their data.`}`,
    answers: [{ label: "Export backup first" }, { label: "Delete everything", destroys: true }],
  });
  if (answer === "Export backup first") return exportBackup();
  if (!answer) return;
  await orToast("Your data could not be deleted. Try again.", async () => {
    await account.eraseDevice();
    showToast("All local data deleted");
  });
}
