import type { Draft } from "@/domain/drafts/draft";
import { newId } from "@/services/ids";
import { locks } from "@/services/locks";
import { deviceStorage } from "@/services/storage/deviceStorage";

import { errorLog, orToast } from "../errors";
import { planner } from "../planner";
import { askToConfirm } from "../questions";
import { createDrafts } from "./createDrafts";

export const drafts = createDrafts(planner, {
  storage: deviceStorage,
  locks,
  now: () => Date.now(),
  newId,
  onError: (error) => void errorLog.record("tidy", error),
});

export async function askAndDiscardDraft({ id, thing }: Draft): Promise<void> {
  const agreed = await askToConfirm({
    title: `Discard the unsaved ${thing}?`,
    message: "Only what you entered without saving is removed.",
    label: "Discard",
    destroys: true,
    decline: "Keep",
  });
  if (agreed) await orToast("save", () => drafts.discard(id));
}
