import { clientNameOf } from "@/domain/clients/clientList";
import { type Edit, Refusal, together } from "@/domain/edits";
import { payInFull } from "@/domain/miniDays/miniDayEdits";
import { previewMoves } from "@/domain/miniDays/movePreview";
import { balanceOf, totalsOf } from "@/domain/payments/balance";
import type { Shoot } from "@/domain/records";
import { completeAll } from "@/domain/shoots/shootEdits";
import { dayAt, daysBetween } from "@/domain/time";
import { feelSuccess } from "@/services/haptics";
import { newId } from "@/services/ids";
import { counted, excerpt, listed, onLines } from "@/utils/text";

import { currentFormats } from "./formats";
import { commit, perform, whyNotSaved } from "./perform";
import { busyTimesAround } from "./phoneCalendar/otherCalendars";
import { currentStudio } from "./planner";
import { askToConfirm } from "./questions";
import { askAboutMove } from "./shootQuestions";
import { showToast } from "./toasts";

const families = ({ length }: unknown[]): string => counted(length, "family", "families");

/** Shows who an edit moves where, and adds what has to go along. Undefined if the user backs out. */
async function confirmMoves(edit: Edit): Promise<Edit | undefined> {
  const [studio, now] = [currentStudio(), new Date()];
  const changes = edit(studio, { today: dayAt(now), now: now.toISOString(), newId });
  const { moves, lines } = previewMoves(studio, changes, currentFormats());
  if (lines.length === 0) return edit;
  const busyTimes = await busyTimesAround(moves.map(({ to }) => to.date));
  const { warnings } = previewMoves(studio, changes, currentFormats(), busyTimes);
  const verb = moves.length > 0 ? "Move" : "Change";
  const agreed = await askToConfirm({
    title: `${verb} ${moves.length > 0 ? families(moves) : "the day"}?`,
    message: [onLines(...warnings), onLines(...lines)].filter(Boolean).join("\n\n"),
    label: warnings.length > 0 ? `${verb} anyway` : verb,
    decline: "Not now",
  });
  if (!agreed) return undefined;
  const days = moves[0] ? daysBetween(moves[0].from.date, moves[0].to.date) : 0;
  const moving = moves.map(({ from }) => from);
  return together(edit, await askAboutMove(moving, days));
}

/** For a form, which stays open if the user backs out. */
export async function insistOnMoves(edit: Edit): Promise<Edit> {
  const agreed = await confirmMoves(edit);
  if (!agreed) throw new Refusal("Nothing was saved, and nobody was moved.");
  return agreed;
}

/** For a single tap. Resolves with whether it was stored. */
export async function askAndMove(edit: Edit, confirmation: string): Promise<boolean> {
  try {
    const agreed = await confirmMoves(edit);
    if (agreed) await commit(agreed, confirmation);
    return agreed !== undefined;
  } catch (error) {
    showToast(whyNotSaved(error));
    return false;
  }
}

export async function markPaid(shoot: Shoot): Promise<void> {
  const studio = currentStudio();
  const amount = currentFormats().money(balanceOf(studio, shoot).remaining);
  if (await perform(payInFull(shoot), `${excerpt(clientNameOf(studio, shoot))} paid ${amount}`))
    feelSuccess();
}

export async function askAndCompleteAll(shoots: Shoot[]): Promise<void> {
  const studio = currentStudio();
  const { remaining } = totalsOf(studio, shoots);
  const agreed = await askToConfirm({
    title: `Complete ${counted(shoots.length, "shoot")}?`,
    message: onLines(
      `${listed(shoots.map((shoot) => clientNameOf(studio, shoot)))}.`,
      remaining > 0 && `${currentFormats().money(remaining)} is still to be paid.`,
    ),
    label: "Mark completed",
    decline: "Not yet",
  });
  if (agreed) await perform(completeAll(shoots), `${counted(shoots.length, "shoot")} completed`);
}
