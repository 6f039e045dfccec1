import { type ReactElement, use } from "react";

import type { Surroundings } from "@/domain/describe";
import { shownStatusOf } from "@/domain/enquiries/postponed";
import { typedMoney } from "@/domain/inputRules";
import { toHundredths } from "@/domain/money";
import { balanceOf } from "@/domain/payments/balance";
import { removePayment } from "@/domain/payments/paymentEdits";
import {
  paymentFormSchema,
  type PaymentTask,
  paymentToForm,
  refundable,
  savePayment,
  usualAmounts,
} from "@/domain/payments/paymentForm";
import type { Payment } from "@/domain/records";
import { isActive } from "@/domain/shoots/status";
import { cashWarning } from "@/domain/statistics/cash";
import { useNow } from "@/hooks/useClock";
import { useEditor } from "@/hooks/useEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import { feelSuccess } from "@/services/haptics";
import { commit } from "@/store/perform";
import { confirmDelete } from "@/store/questions";
import { capitalised } from "@/utils/text";

import { DayField } from "../form/DayField";
import { FormSheet } from "../form/FormSheet";
import { FieldRow } from "../form/Labelled";
import { MoneyField } from "../form/MoneyField";
import { Suggestions } from "../form/Suggestions";
import { TextField } from "../form/TextField";
import { LargeText } from "../LargeText";
import { PillButton } from "../PillButton";
import { Stack } from "../Stack";
import { Caption } from "../Txt";
import { SaleField } from "./SaleField";
import { StillOwedField } from "./StillOwedField";

const METHODS = ["Bank transfer", "Card", "Cash"].map((text) => ({ text }));

function subtitleOf({ studio, formats: { money } }: Surroundings, task: PaymentTask): string {
  if (task.isRefund) return `${money(refundable(studio, task))} paid`;
  if (!isActive(task.shoot))
    return `Nothing remaining, as it is ${shownStatusOf(studio, task.shoot)}`;
  const { remaining } = balanceOf(studio, task.shoot);
  return `${remaining > 0 ? money(remaining) : "Nothing"} remaining`;
}

interface PaymentSheetProps {
  task: PaymentTask;
  onClose(): void;
}

export function PaymentSheet({ task, onClose }: PaymentSheetProps): ReactElement {
  const { opened, isRefund } = task;
  const [around, now] = [useSurroundings(), useNow()];
  const { currency, money, editableMoney } = around.formats;
  const thing = isRefund ? "refund" : "payment";
  const editor = useEditor({
    schema: paymentFormSchema(around, task),
    initial: paymentToForm(around, task),
    async store(form) {
      const done = `${capitalised(thing)} of ${money(typedMoney(form.amount, currency))} ${opened ? "saved" : "recorded"}`;
      await commit(savePayment(task, form, currency), done);
      feelSuccess();
    },
    onStored: onClose,
  });
  const { control } = editor.form;

  async function askAndRemove(payment: Payment): Promise<void> {
    const rise = payment.takesOff
      ? `The total goes back up by ${money(toHundredths(payment.takesOff))}.`
      : "";
    const warning = (rise + cashWarning([payment], around.formats)).trim();
    if (await confirmDelete(`Delete this ${thing}?`, warning))
      await editor.finishWith(() =>
        commit(removePayment(payment), `${capitalised(thing)} deleted`),
      );
  }

  // Stacked, it would part the method from its suggestions.
  const note = <TextField control={control} name="note" label="Note" placeholder="Optional" />;
  const large = use(LargeText);

  return (
    <FormSheet
      title={`${opened ? "Correct" : "Record"} ${thing}`}
      subtitle={subtitleOf(around, task)}
      editor={editor}
      footer={
        opened && (
          <PillButton destroys label={`Delete ${thing}`} onPress={() => askAndRemove(opened)} />
        )
      }
      onClose={onClose}
    >
      <Suggestions
        control={control}
        name="amount"
        label="Usual amounts"
        suggestions={usualAmounts(around.studio, task, now).map(({ name, value }) => ({
          label: `${name} ${money(value)}`,
          text: editableMoney(value),
        }))}
      />
      <FieldRow>
        <MoneyField
          control={control}
          name="amount"
          label="Amount"
          width={140}
          onSubmitEditing={editor.save}
        />
        <DayField control={control} name="date" label="Date" width={150} />
      </FieldRow>
      {isRefund ? (
        <StillOwedField control={control} task={task} />
      ) : (
        <SaleField control={control} task={task} />
      )}
      <Stack gap="sm">
        <FieldRow>
          <TextField control={control} name="method" label="Method" placeholder="Optional" />
          {!large && note}
        </FieldRow>
        <Suggestions control={control} name="method" label="Usual methods" suggestions={METHODS} />
        {large && note}
        <Caption>The client sees the method, but never the note.</Caption>
      </Stack>
    </FormSheet>
  );
}
