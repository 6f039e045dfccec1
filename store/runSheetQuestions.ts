import { type Edit, together } from "@/domain/edits";
import { minutesMoved, shiftedCopy, shiftRows } from "@/domain/runSheets/delays";
import { momentsOf, runSheetsOf } from "@/domain/runSheets/rows";
import type { OpenedShoot } from "@/domain/shoots/shootEdits";
import type { ShootForm } from "@/domain/shoots/shootForm";
import { durationInWords } from "@/domain/time";

import { currentStudio } from "./planner";
import { askToConfirm } from "./questions";

/** The minutes by which the rows should follow their shoot, which may be none. */
async function askHowFar(before: ShootForm, after: ShootForm): Promise<number> {
  const minutes = minutesMoved(before.slots, after.slots);
  const keepsSheet = before.checklists.some(
    ({ id, items }) =>
      items.some(({ time }) => time) && after.checklists.some((list) => list.id === id),
  );
  if (minutes === 0 || !keepsSheet) return 0;
  const agreed = await askToConfirm({
    title: "Move the run sheet too?",
    message: `The shoot now starts ${durationInWords(Math.abs(minutes))} ${minutes > 0 ? "later" : "earlier"}.`,
    label: "Move its times",
    decline: "Leave them",
  });
  return agreed ? minutes : 0;
}

/** What has to go with giving a shoot other hours. */
export async function askAboutRunSheet(
  { shoot, form: before }: OpenedShoot,
  form: ShootForm,
): Promise<Edit> {
  const minutes = await askHowFar(before, form);
  const sheets = minutes === 0 ? [] : runSheetsOf(currentStudio(), shoot);
  return together(...sheets.map((list) => shiftRows(list, momentsOf(list, shoot), minutes)));
}

/** The same for a duplicate, whose sheet is still in its form. */
export async function askAboutCopiedSheet(copied: ShootForm, form: ShootForm): Promise<ShootForm> {
  const minutes = await askHowFar(copied, form);
  const checklists = form.checklists.map((list) =>
    copied.checklists.some(({ id }) => id === list.id) ? shiftedCopy(list, minutes) : list,
  );
  return { ...form, checklists };
}
