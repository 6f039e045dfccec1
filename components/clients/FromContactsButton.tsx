import type { ReactElement } from "react";

import type { PersonDetails } from "@/domain/importing/person";
import { pickContact } from "@/services/contactPicker";
import { logAndExplain } from "@/store/errors";
import { showToast } from "@/store/toasts";

import { PillButton } from "../PillButton";

const sayWhy = (error: unknown): void => showToast(logAndExplain("readContact", error));

export function FromContactsButton({
  onPick,
}: {
  onPick(details: PersonDetails): void;
}): ReactElement | null {
  async function pick(): Promise<void> {
    const details = await pickContact?.();
    if (details) onPick(details);
  }
  return pickContact ? (
    <PillButton
      icon="person-circle"
      label="Choose from contacts"
      onPress={() => pick().catch(sayWhy)}
    />
  ) : null;
}
