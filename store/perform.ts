import type { Edit } from "@/domain/edits";
import { tally } from "@/domain/importing/tally";
import type { Undo } from "@/domain/undo";

import { logAndExplain } from "./errors";
import { currentStudio, planner } from "./planner";
import { dismissToast, showToast, toasts } from "./toasts";

export const whyNotSaved = (error: unknown): string => logAndExplain("save", error);

/**
 * Stores an edit, and throws if that fails. Given a confirmation, it shows it with Undo.
 * For forms, which show a failure themselves, beside what was typed.
 */
export async function commit(edit: Edit, confirmation?: string): Promise<void> {
  const undo = await planner.apply(edit);
  if (confirmation) offerUndo(confirmation, undo);
}

/** The same for a single tap: a failure becomes a toast. Resolves with whether it was stored. */
export async function perform(edit: Edit, confirmation?: string): Promise<boolean> {
  try {
    await commit(edit, confirmation);
    return true;
  } catch (error) {
    showToast(whyNotSaved(error));
    return false;
  }
}

/** Resolves with whether it was stored, and says what it had to leave. */
export async function performUndo(undo: Undo, confirmation?: string): Promise<boolean> {
  const left = tally(undo.leaves(currentStudio()).map(({ kind }) => kind));
  if (!(await perform(undo))) return false;
  if (left) showToast(`Undo left what has been changed or built on since: ${left}.`);
  else if (confirmation) showToast(confirmation);
  return true;
}

export function offerUndo(confirmation: string, undo: Undo): void {
  showToast(confirmation, { label: "Undo", run: () => void performUndo(undo), undoes: true });
}

export function withdrawUndo(): void {
  const { current } = toasts.getState();
  if (current?.action?.undoes) dismissToast(current);
}
