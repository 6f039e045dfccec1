import type { Formats } from "@/domain/formats";
import type { Shoot } from "@/domain/records";
import { shootsIn } from "@/domain/shoots/shootList";
import type { Studio } from "@/domain/studio";
import { dayAt } from "@/domain/time";
import { writeBackup } from "@/domain/transfer/backup";
import { clientCalendar, ownCalendar } from "@/domain/transfer/calendarFile";
import type { OutgoingFile } from "@/services/files/outgoingFile";
import { shareFile } from "@/services/files/shareFile";

import { planner } from "./planner";
import { orToast } from "./toasts";

const NOT_MADE = "The file could not be made. Check that the device has free space.";

async function send(
  subject: string,
  type: OutgoingFile["type"],
  write: (studio: Studio) => Promise<string>,
): Promise<void> {
  await shareFile({
    name: `shutterday-${subject}-${dayAt(new Date())}`,
    type,
    text: await write(planner.state.getState().studio),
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
export function exportSpreadsheet(
  subject: "clients" | "shoots" | "payments",
  formats: Formats,
): Promise<void> {
  return exportFile(subject, "csv", async (studio) =>
    (await import("@/domain/transfer/spreadsheets"))[`${subject}Csv`](studio, formats),
  );
}

export function exportCalendar(shoot?: Shoot): Promise<void> {
  return exportFile(shoot ? "shoot" : "calendar", "ics", async (studio) =>
    ownCalendar(studio, shoot ? [shoot] : shootsIn(studio)),
  );
}

export function exportClientCalendar(shoot: Shoot): Promise<void> {
  return exportFile("booking", "ics", async (studio) => clientCalendar(studio, shoot));
}
