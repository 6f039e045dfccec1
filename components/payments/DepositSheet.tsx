import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { changeDepositDay, depositDaySchema } from "@/domain/payments/depositDay";
import type { Part } from "@/domain/payments/due";
import type { Shoot } from "@/domain/records";
import type { Day } from "@/domain/time";
import { useEditor } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSurroundings } from "@/hooks/useSurroundings";
import { commit } from "@/store/perform";

import { DayField } from "../form/DayField";
import { FormSheet } from "../form/FormSheet";
import { PillButton } from "../PillButton";
import { PassedDayWarning } from "./PassedDayWarning";

interface DepositSheetProps {
  shoot: Shoot;
  deposit: Part;
  onClose(): void;
}

export function DepositSheet({ shoot, deposit, onClose }: DepositSheetProps): ReactElement {
  const around = useSurroundings();
  const opened = useInitialValue(() => shoot);
  const save = (day?: Day): Promise<void> =>
    commit(changeDepositDay(opened, day), "Due date saved");
  const editor = useEditor({
    schema: depositDaySchema(around, shoot),
    initial: { depositDueOn: deposit.dueOn },
    store: (form) => save(form.depositDueOn),
    onStored: onClose,
  });
  const { control } = editor.form;
  const day = useWatch({ control, name: "depositDueOn" });
  return (
    <FormSheet
      title={`Deposit of ${around.formats.money(deposit.amount)}`}
      editor={editor}
      footer={
        opened.depositDueOn ? (
          <PillButton label="A week after confirming" onPress={() => editor.finishWith(save)} />
        ) : null
      }
      onClose={onClose}
    >
      <DayField control={control} name="depositDueOn" label="Due date" />
      <PassedDayWarning day={day} />
    </FormSheet>
  );
}
