import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import {
  instalmentFormSchema,
  type InstalmentTask,
  instalmentToForm,
  leftToPlan,
  monthlyShares,
  removeInstalment,
  saveInstalments,
} from "@/domain/payments/instalments";
import { useEditor } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSurroundings } from "@/hooks/useSurroundings";
import { commit } from "@/store/perform";

import { RowCard } from "../FlatCard";
import { DayField } from "../form/DayField";
import { FormSheet } from "../form/FormSheet";
import { FieldRow } from "../form/Labelled";
import { MoneyField } from "../form/MoneyField";
import { TextField } from "../form/TextField";
import { PillButton } from "../PillButton";
import { Segments } from "../Segments";
import { AmountRow } from "./AmountRow";
import { PassedDayWarning } from "./PassedDayWarning";

const PLANS = { one: "One instalment", monthly: "Split monthly" };

interface InstalmentSheetProps {
  task: InstalmentTask;
  onClose(): void;
}

export function InstalmentSheet({ task, onClose }: InstalmentSheetProps): ReactElement {
  const { shoot, opened } = task;
  const around = useSurroundings();
  const { currency, money, shortDay } = around.formats;
  const left = useInitialValue(() => leftToPlan(around.studio, shoot));
  const editor = useEditor({
    schema: instalmentFormSchema(around, task),
    initial: instalmentToForm(around, task),
    store: (form) =>
      commit(
        saveInstalments(task, form, currency),
        `${form.plan === "one" ? "Instalment" : "Instalments"} ${opened ? "saved" : "added"}`,
      ),
    onStored: onClose,
  });
  const { control, setValue } = editor.form;
  const [plan, months, dueOn] = useWatch({ control, name: ["plan", "months", "dueOn"] });

  return (
    <FormSheet
      title={`${opened ? "Edit" : "Add"} instalment`}
      subtitle={opened ? undefined : `Out of the balance of ${money(left)}`}
      editor={editor}
      footer={
        opened && (
          <PillButton
            destroys
            label="Delete instalment"
            onPress={() =>
              editor.finishWith(() => commit(removeInstalment(task), "Instalment deleted"))
            }
          />
        )
      }
      onClose={onClose}
    >
      {!opened && (
        <Segments
          label="Payment plan"
          options={PLANS}
          value={plan}
          onChange={(chosen) => setValue("plan", chosen)}
        />
      )}
      <FieldRow>
        {plan === "one" ? (
          <MoneyField control={control} name="amount" label="Amount" width={140} />
        ) : (
          <TextField
            control={control}
            name="months"
            label="Months"
            inputMode="numeric"
            width={140}
          />
        )}
        <DayField
          control={control}
          name="dueOn"
          label={plan === "one" ? "Due date" : "First due date"}
          width={150}
        />
      </FieldRow>
      <PassedDayWarning day={dueOn} />
      {plan === "monthly" && (
        <RowCard>
          {monthlyShares(left, { months, dueOn }).map((month) => (
            <AmountRow
              key={month.dueOn}
              title={shortDay(month.dueOn)}
              figure={money(month.share)}
            />
          ))}
        </RowCard>
      )}
    </FormSheet>
  );
}
