import type { ReactElement } from "react";

import { remove } from "@/domain/edits";
import { perform } from "@/store/perform";
import { capitalised } from "@/utils/text";

import { PillButton } from "../PillButton";

interface DeleteButtonProps {
  record: { id: string };
  thing: string;
  onDeleted(): void;
}

/** For what takes nothing else with it. Undo stands in for a question. */
export function DeleteButton({ record, thing, onDeleted }: DeleteButtonProps): ReactElement {
  async function deleteIt(): Promise<void> {
    if (await perform(() => [remove(record)], `${capitalised(thing)} deleted`)) onDeleted();
  }
  return <PillButton destroys label={`Delete ${thing}`} onPress={deleteIt} />;
}
