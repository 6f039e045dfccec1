import type { Shoot } from "@/domain/records";
import type { Period } from "@/domain/statistics/period";
import type { Studio } from "@/domain/studio";
import { dayAt } from "@/domain/time";
import { writeBackup } from "@/domain/transfer/backup";
import { clientCalendar, ownCalendar, wholeCalendar } from "@/domain/transfer/calendarFile";
import type { OutgoingFile } from "@/services/files/outgoingFile";
import { shareFile } from "@/services/files/shareFile";
import { sharePdf } from "@/services/files/sharePdf";

import { currentFormats } from "./formats";
import { currentStudio, planner } from "./planner";
import { orToast } from "./toasts";

const NOT_MADE = "The file could not be made. Check that the device has free space.";

async function send(
  subject: string,
  type: OutgoingFile["type"],
  write: (studio: Studio) => Promise<OutgoingFile["text"]>,
): Promise<void> {
  await shareFile({
    name: `shutterday-${subject}-${dayAt(new Date())}`,
    type,
    text: await write(currentStudio()),
  });
}

const exportFile: typeof send = (...file) => orToast(NOT_MADE, () => send(...file));

export function exportBackup(): Promise<void> {
  return orToast(NOT_MADE, async () => {
    await send("backup", "json", async () =>
      writeBackup(await planner.everything(), new Date().toISOString()),
    );
    await planner.flags.set({ onlyHereSince: null });
  });
}

// The writers and their libraries are loaded only when they are asked for.
export function exportSpreadsheet(subject: "clients" | "shoots" | "payments"): Promise<void> {
  return exportFile(subject, "csv", async (studio) =>
    (await import("@/domain/transfer/spreadsheets"))[`${subject}Csv`](studio, currentFormats()),
  );
}

export function exportCalendar(shoot?: Shoot): Promise<void> {
  return exportFile(shoot ? "shoot" : "calendar", "ics", async (studio) =>
    shoot ? ownCalendar(studio, shoot) : wholeCalendar(studio),
  );
}

export function exportClientCalendar(shoot: Shoot): Promise<void> {
  return exportFile("booking", "ics", async (studio) => clientCalendar(studio, shoot));
}

export function exportCash(period: Period): Promise<void> {
  return orToast(NOT_MADE, async () => {
    const { cashCsv } = await import("@/domain/transfer/spreadsheets");
    const text = await cashCsv(currentStudio(), period, currentFormats());
    await shareFile({ name: `shutterday-cash-${period.from}-to-${period.to}`, type: "csv", text });
  });
}

export function exportStatement(shoot: Shoot): Promise<void> {
  return orToast(NOT_MADE, async () => {
    const { statementOf } = await import("@/domain/payments/statement");
    const { title, page } = statementOf(
      currentStudio(),
      shoot,
      dayAt(new Date()),
      currentFormats(),
    );
    await sharePdf(`${title}-${shoot.date}`, page);
  });
}
