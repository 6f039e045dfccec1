import type { ReactElement } from "react";

import { typedMoney } from "@/domain/inputRules";
import { balanceOf, netPaid, paymentsOf } from "@/domain/payments/balance";
import { removePayment } from "@/domain/payments/paymentEdits";
import {
  paymentFormSchema,
  type PaymentTask,
  paymentToForm,
  savePayment,
} from "@/domain/payments/paymentForm";
import type { Payment, Shoot } from "@/domain/records";
import { cashWarning } from "@/domain/statistics/cash";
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
import { PillButton } from "../PillButton";

const METHODS = ["Bank transfer", "Card", "Cash"].map((text) => ({ text }));

interface PaymentSheetProps {
  shoot: Shoot;
  task: PaymentTask;
  onClose(): void;
}

export function PaymentSheet({ shoot, task, onClose }: PaymentSheetProps): ReactElement {
  const { opened, isRefund } = task;
  const { studio, formats, today } = useSurroundings();
  const { currency, money } = formats;
  const { remaining, depositMissing } = balanceOf(studio, shoot);
  const others = paymentsOf(studio, shoot.id).filter(({ id }) => id !== opened?.id);
  const refundable = netPaid(others);
  const thing = isRefund ? "refund" : "payment";
  const editor = useEditor({
    schema: paymentFormSchema(formats, isRefund ? others : undefined),
    initial: paymentToForm(opened ?? { date: today }, formats),
    async store(form) {
      const done = `${capitalised(thing)} of ${money(typedMoney(form.amount, currency))} ${opened ? "saved" : "recorded"}`;
      await commit(savePayment(shoot.id, task, form, currency), done);
      feelSuccess();
    },
    onStored: onClose,
  });
  const { control } = editor.form;

  const usualAmounts = [
    { name: "Deposit", value: depositMissing, offered: !isRefund && depositMissing < remaining },
    { name: "Full balance", value: remaining, offered: !isRefund },
    { name: "All that was paid,", value: refundable, offered: isRefund },
  ]
    .filter(({ value, offered }) => offered && value > 0 && !opened)
    .map(({ name, value }) => ({
      label: `${name} ${money(value)}`,
      text: formats.editableMoney(value),
    }));

  async function askAndRemove(payment: Payment): Promise<void> {
    if (!(await confirmDelete(`Delete this ${thing}?`, cashWarning([payment], formats).trim())))
      return;
    await editor.finishWith(() => commit(removePayment(payment), `${capitalised(thing)} deleted`));
  }

  return (
    <FormSheet
      title={`${opened ? "Correct" : "Record"} ${thing}`}
      subtitle={isRefund ? `${money(refundable)} paid` : `${money(remaining)} remaining`}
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
        suggestions={usualAmounts}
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
      <FieldRow>
        <TextField control={control} name="note" label="Note" width={140} placeholder="Optional" />
        <TextField
          control={control}
          name="method"
          label="Method"
          width={150}
          placeholder="Optional"
        />
      </FieldRow>
      <Suggestions control={control} name="method" label="Usual methods" suggestions={METHODS} />
    </FormSheet>
  );
}
