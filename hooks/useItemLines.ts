import { useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import type { ChecklistForm, ItemLine } from "@/domain/checklists/checklistForm";
import { MOST_ITEMS, TOO_MANY_ITEMS } from "@/domain/checklists/itemEdits";
import { type ItemContent, itemsInText } from "@/domain/checklists/items";
import { newId } from "@/services/ids";
import { showToast } from "@/store/toasts";

import { AS_EDIT } from "./useEditor";

export interface ItemLineActions {
  /** A line break, typed or pasted, starts a new item. */
  retype(id: string, text: string): void;
  change(id: string, details: Partial<ItemContent>): void;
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
}: UseFormReturn<ChecklistForm>): ItemLines {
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
        getValues("items").flatMap((line) =>
          line.id === id ? [{ ...line, text }, ...added] : line,
        ),
        added.at(-1)?.id,
      );
    },
    change: (id, details) =>
      replaceAll(
        getValues("items").map((line) => (line.id === id ? { ...line, ...details } : line)),
      ),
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
