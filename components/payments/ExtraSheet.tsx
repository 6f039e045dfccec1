import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { toHundredths } from "@/domain/money";
import { lineTotal } from "@/domain/payments/bill";
import {
  canJoinBalance,
  EXTRA_TIMINGS,
  type ExtraForm,
  extraFormSchema,
  extraFromForm,
  type ExtraTask,
  extraToForm,
  sumWithout,
} from "@/domain/payments/extraForm";
import { earlierExtras } from "@/domain/payments/extras";
import { AS_EDIT, useEditor } from "@/hooks/useEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import { askAndRemoveExtra, askAndSaveExtra } from "@/store/billActions";
import { dotted } from "@/utils/text";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { ChoiceField } from "../form/ChoiceField";
import { DayField } from "../form/DayField";
import { FormSheet } from "../form/FormSheet";
import { FieldRow } from "../form/Labelled";
import { MoneyField } from "../form/MoneyField";
import { TextField } from "../form/TextField";
import { PillButton } from "../PillButton";
import { Segments } from "../Segments";
import { PassedDayWarning } from "./PassedDayWarning";

const NATURES = { extra: "Extra", discount: "Discount" };
const TIMING_LABELS = { withBalance: "With the balance", ownDay: "On another day" };

export function ExtraSheet({ task, onClose }: { task: ExtraTask; onClose(): void }): ReactElement {
  const { shoot, opened } = task;
  const around = useSurroundings();
  const { currency, money, editableMoney } = around.formats;
  const editor = useEditor({
    schema: extraFormSchema(around, task),
    initial: extraToForm(around, task),
    store: (form) => askAndSaveExtra(task, form, currency),
    onStored: onClose,
  });
  const { control, setValue } = editor.form;
  const form = useWatch({ control }) as ExtraForm;
  const isDiscount = form.nature === "discount";
  const line = extraFromForm(form, currency);
  const earlier = opened ? [] : earlierExtras(around.studio, form.title, isDiscount);

  return (
    <FormSheet
      title={`${opened ? "Edit" : "Add"} ${form.nature}`}
      editor={editor}
      footer={
        opened && (
          <PillButton
            destroys
            label={`Delete ${form.nature}`}
            onPress={() => editor.finishWith(() => askAndRemoveExtra(shoot, opened))}
          />
        )
      }
      onClose={onClose}
    >
      {!opened && (
        <Segments
          label="Extra or discount"
          options={NATURES}
          value={form.nature}
          onChange={(nature) => {
            setValue("nature", nature);
            if (nature === "discount") setValue("quantity", "");
          }}
        />
      )}
      <FieldRow hint="The client sees this title.">
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder={isDiscount ? "Discount" : "Album, prints, an extra hour…"}
        />
      </FieldRow>
      {earlier.length > 0 && (
        <ChipGroup label={`Earlier ${form.nature}s`}>
          {earlier.map(({ id, title, amount }) => {
            const price = toHundredths(Math.abs(amount));
            return (
              <ChoiceChip
                key={id}
                label={`${title} ${money(price)}`}
                onPress={() => {
                  setValue("title", title, AS_EDIT);
                  setValue("amount", editableMoney(price), AS_EDIT);
                }}
              />
            );
          })}
        </ChipGroup>
      )}
      <FieldRow
        hint={dotted(
          line.quantity !== undefined && `${money(lineTotal(line))} in all`,
          shoot.tax?.added && `Before ${shoot.tax.name}`,
        )}
      >
        <MoneyField
          control={control}
          name="amount"
          label="Amount"
          width={170}
          placeholder={isDiscount ? "Amount or percentage" : "0"}
          percentOf={isDiscount ? sumWithout(around.studio, task) : undefined}
        />
        {(!isDiscount || opened?.quantity !== undefined) && (
          <TextField
            control={control}
            name="quantity"
            label="Quantity"
            inputMode="decimal"
            placeholder="1"
          />
        )}
      </FieldRow>
      {!isDiscount && canJoinBalance(task, around.today) && (
        <ChoiceField
          control={control}
          name="timing"
          label="To be paid"
          choices={EXTRA_TIMINGS}
          labels={TIMING_LABELS}
        />
      )}
      {!isDiscount && form.timing === "ownDay" && (
        <>
          <DayField control={control} name="dueOn" label="Due date" />
          <PassedDayWarning day={form.dueOn} />
        </>
      )}
    </FormSheet>
  );
}
