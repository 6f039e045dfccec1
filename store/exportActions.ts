import type { ClientDocument } from "@/domain/documents/document";
import { paperFor } from "@/domain/documents/paper";
import type { Shoot } from "@/domain/records";
import { type Handout, handoutAsDocument } from "@/domain/runSheets/handout";
import type { Studio } from "@/domain/studio";
import { type Day, dayAt, nowAt } from "@/domain/time";
import { writeBackup } from "@/domain/transfer/backup";
import { clientCalendar, ownCalendar, wholeCalendar } from "@/domain/transfer/calendarFile";
import { deviceRegion } from "@/services/deviceConventions";
import type { OutgoingFile, Saving } from "@/services/files/outgoingFile";
import { saveFile } from "@/services/files/saveFile";
import { shareFile } from "@/services/files/shareFile";
import { sharePdf } from "@/services/files/sharePdf";

import { errorLog, orToast } from "./errors";
import { currentFormats } from "./formats";
import { currentStudio, planner } from "./planner";
import { showToast } from "./toasts";

async function makeFile(
  subject: string,
  type: OutgoingFile["type"],
  write: (studio: Studio) => Promise<OutgoingFile["text"]>,
): Promise<OutgoingFile> {
  return {
    name: `shutterday-${subject}-${dayAt(new Date())}`,
    type,
    text: await write(currentStudio()),
  };
}

export const exportFile = (...file: Parameters<typeof makeFile>): Promise<void> =>
  orToast("export", async () => shareFile(await makeFile(...file)));

const makeBackup = (): Promise<OutgoingFile> =>
  makeFile("backup", "json", async () =>
    writeBackup(await planner.everything(), new Date().toISOString()),
  );

/** A browser shows its own download. */
const BACKUP_NEWS: Partial<Record<Saving, string>> = {
  saved: "Backup saved",
  savedTooLargeToRead: "Backup saved, but it is too large to import on a phone or tablet.",
};

export function exportBackup(): Promise<void> {
  return orToast("export", async () => {
    const saving = await saveFile(makeBackup);
    if (saving === "cancelled") return;
    if (BACKUP_NEWS[saving]) showToast(BACKUP_NEWS[saving]);
    // The file is made, so a failure here must not be reported as a failed export.
    await planner.flags
      .set({ onlyHereSince: null })
      .catch((error: unknown) => errorLog.record("tidy", error));
  });
}

/** On this device only, like the changes that the backup would save. */
export function putOffBackup(until: Day, confirmation: string): Promise<void> {
  const undo = (): void =>
    void orToast("save", () => planner.flags.set({ backupPutOffUntil: null }));
  return orToast("save", async () => {
    await planner.flags.set({ backupPutOffUntil: until });
    showToast(confirmation, { label: "Undo", run: undo });
  });
}

export function exportCalendar(shoot?: Shoot): Promise<void> {
  return exportFile(shoot ? "shoot" : "calendar", "ics", async (studio) =>
    shoot ? ownCalendar(studio, shoot) : wholeCalendar(studio),
  );
}

export function exportClientCalendar(shoot: Shoot): Promise<void> {
  return exportFile("booking", "ics", async (studio) => clientCalendar(studio, shoot));
}

export async function shareDocument(name: string, content: ClientDocument): Promise<void> {
  const { layOut } = await import("@/domain/documents/layOut");
  const paper = paperFor(deviceRegion());
  await sharePdf(name, layOut(content, currentFormats(), paper), paper);
}

export function exportRunSheet(handout: Handout): Promise<void> {
  return orToast("export", () =>
    shareDocument(
      `Run-sheet-${handout.shoot.date}`,
      handoutAsDocument(currentStudio(), handout, currentFormats()),
    ),
  );
}

export function exportStatement(shoot: Shoot): Promise<void> {
  return orToast("export", async () => {
    const { statementOf } = await import("@/domain/documents/statement");
    const statement = statementOf(currentStudio(), shoot, nowAt(new Date()), currentFormats());
    await shareDocument(`${statement.title}-${shoot.date}`, statement);
  });
}
