import type { ReactElement } from "react";

import { changeItem } from "@/domain/checklists/itemEdits";
import type { ChecklistItem, ShootChecklist } from "@/domain/records";
import { feelTick } from "@/services/haptics";
import { perform } from "@/store/perform";

import { RoundButton } from "../RoundButton";
import { TickRow } from "../TickRow";
import { StepMessageButton } from "./StepMessageButton";

interface TaskRowProps {
  list: ShootChecklist;
  item: ChecklistItem;
  detail: string;
  onWrite(): void;
}

export function TaskRow({ list, item, detail, onWrite }: TaskRowProps): ReactElement {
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
      <StepMessageButton item={item} name={item.text} onPress={onWrite} />
      <RoundButton label={`Remove ${item.text}`} icon="close" color="quiet" onPress={removeItem} />
    </TickRow>
  );
}
