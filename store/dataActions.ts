import { cashWarning, paymentsIn } from "@/domain/statistics/cash";
import { removeAllCopies } from "@/services/files/cachedCopies";

import { unsyncedWarning } from "./accountActions";
import { errorLog, orToast } from "./errors";
import { exportBackup } from "./exportActions";
import { currentFormats } from "./formats";
import { askAndStopKeeping } from "./phoneCalendar/calendarActions";
import { account, currentStudio } from "./planner";
import { ask } from "./questions";
import { showToast } from "./toasts";

export async function askAndEraseDevice(): Promise<void> {
  const unsynced = await unsyncedWarning();
  const answer = await ask({
    title: "Delete all local data?",
    message: `Every client, shoot, payment, checklist, note and setting is removed from this device.${cashWarning(paymentsIn(currentStudio(), {}), currentFormats())} This can't be undone.${unsynced && `${unsynced} Sync ends here, and your other devices keep their data.`}`,
    answers: [
      { value: "export", label: "Export backup first" },
      { value: "erase", label: "Delete everything", destroys: true },
    ],
  });
  if (answer === "export") return exportBackup();
  if (!answer || !(await askAndStopKeeping())) return;
  await orToast("erase", async () => {
    await account.eraseDevice();
    await errorLog.clear();
    await removeAllCopies();
    showToast("All local data deleted");
  });
}
