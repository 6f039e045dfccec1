import type { Edit } from "@/domain/edits";

import { logAndExplain } from "./errors";
import { planner } from "./planner";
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

export function offerUndo(confirmation: string, undo: Edit): void {
  showToast(confirmation, { label: "Undo", run: () => void perform(undo), undoes: true });
}

export function withdrawUndo(): void {
  const { current } = toasts.getState();
  if (current?.action?.undoes) dismissToast(current);
}
