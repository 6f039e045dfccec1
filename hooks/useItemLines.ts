import { useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { MOST_ITEMS, TOO_MANY_ITEMS } from "@/domain/checklists/itemEdits";
import { itemsInText } from "@/domain/checklists/items";
import type { ItemLine, TemplateForm } from "@/domain/checklists/templates";
import { newId } from "@/services/ids";
import { showToast } from "@/store/toasts";

import { AS_EDIT } from "./useEditor";

export interface ItemLineActions {
  /** A line break, typed or pasted, starts a new item. */
  retype(id: string, text: string): void;
  append(): void;
  remove(id: string): void;
  move(id: string, position: number): void;
}

interface ItemLines {
  ids: string[];
  /** The line that was just added, which should take the keyboard. */
  newestId: string | undefined;
  actions: ItemLineActions;
}

export function useItemLines({
  control,
  getValues,
  setValue,
}: UseFormReturn<TemplateForm>): ItemLines {
  const ids = useWatch({ control, name: "items", compute: (items) => items.map(({ id }) => id) });
  const [newestId, setNewestId] = useState<string>();

  function replaceAll(lines: ItemLine[], focusId?: string): void {
    if (lines.length > MOST_ITEMS && focusId) return showToast(TOO_MANY_ITEMS);
    setValue("items", lines, AS_EDIT);
    if (focusId) setNewestId(focusId);
  }

  const actions: ItemLineActions = {
    retype(id, typed) {
      const [text = "", ...further] = typed.includes("\n") ? itemsInText(typed) : [typed];
      if (text && typed.endsWith("\n")) further.push("");
      // Return at the start of an item makes room above it, and the caret stays in that room.
      if (text && typed === `\n${getValues("items").find((line) => line.id === id)?.text}`) {
        const above = { id: newId(), text: "" };
        return replaceAll(
          getValues("items").flatMap((line) => (line.id === id ? [above, line] : line)),
          above.id,
        );
      }
      const added = further.map((line) => ({ id: newId(), text: line }));
      replaceAll(
        getValues("items").flatMap((line) => (line.id === id ? [{ id, text }, ...added] : line)),
        added.at(-1)?.id,
      );
    },
    append() {
      const id = newId();
      replaceAll([...getValues("items"), { id, text: "" }], id);
    },
    remove: (id) => replaceAll(getValues("items").filter((line) => line.id !== id)),
    move(id, position) {
      const others = getValues("items").filter((line) => line.id !== id);
      others.splice(position, 0, ...getValues("items").filter((line) => line.id === id));
      replaceAll(others);
    },
  };
  return { ids, newestId, actions };
}
