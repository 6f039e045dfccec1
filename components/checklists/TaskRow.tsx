import type { ReactElement } from "react";

import { changeItem } from "@/domain/checklists/itemEdits";
import type { ChecklistItem, ShootChecklist } from "@/domain/records";
import { feelTick } from "@/services/haptics";
import { perform } from "@/store/perform";

import { RoundButton } from "../RoundButton";
import { TickRow } from "../TickRow";

interface TaskRowProps {
  list: ShootChecklist;
  item: ChecklistItem;
  detail: string;
}

export function TaskRow({ list, item, detail }: TaskRowProps): ReactElement {
  function tick(done: boolean): void {
    feelTick();
    void perform(changeItem(list, item.id, { done }));
  }

  function removeItem(): Promise<boolean> {
    return perform(changeItem(list, item.id, { deleted: true }), "Item removed");
  }

  return (
    <TickRow
      title={item.text}
      detail={detail}
      ticked={item.done === true}
      crossesOut
      onChange={tick}
    >
      <RoundButton label={`Remove ${item.text}`} icon="close" color="quiet" onPress={removeItem} />
    </TickRow>
  );
}
