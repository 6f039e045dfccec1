import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { ClientForm } from "@/domain/clients/clientForm";
import { clientFrom } from "@/domain/importing/person";
import { AS_EDIT } from "@/hooks/useEditor";
import { pickContact } from "@/services/contactPicker";
import { logAndExplain } from "@/store/errors";
import { showToast } from "@/store/toasts";

import { PillButton } from "../PillButton";

const sayWhy = (error: unknown): void => showToast(logAndExplain("readContact", error));

export function FromContactsButton({
  form,
}: {
  form: UseFormReturn<ClientForm>;
}): ReactElement | null {
  async function fillIn(): Promise<void> {
    const details = await pickContact?.();
    if (!details) return;
    const client = clientFrom({ ...details, notes: [form.getValues("notes")] });
    for (const field of Object.keys(client) as (keyof ClientForm)[]) {
      if (client[field]) form.setValue(field, client[field], AS_EDIT);
    }
  }
  return pickContact ? (
    <PillButton
      icon="person-circle"
      label="Choose from contacts"
      onPress={() => fillIn().catch(sayWhy)}
    />
  ) : null;
}
