import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { object } from "yup";

import { positiveMoneyRule, typedMoney } from "@/domain/inputRules";
import { recordPayment } from "@/domain/payments/paymentEdits";
import type { Shoot } from "@/domain/records";
import { AS_EDIT, useEditor } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { useShootFacts } from "@/hooks/useShootFacts";
import { feelSuccess } from "@/services/haptics";
import { newId } from "@/services/ids";
import { commit } from "@/store/perform";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { FormSheet } from "../form/FormSheet";
import { MoneyField } from "../form/MoneyField";

export function RecordPaymentSheet({
  shoot,
  onClose,
}: {
  shoot: Shoot;
  onClose(): void;
}): ReactElement {
  const { currency, money, editableMoney } = useFormats();
  const { remaining, depositMissing } = useShootFacts(shoot).balance;
  const editor = useEditor({
    schema: object({ amount: positiveMoneyRule(currency) }),
    initial: { amount: "" },
    async store({ amount }) {
      const value = typedMoney(amount, currency);
      await commit(recordPayment(newId(), shoot.id, value), `Payment of ${money(value)} recorded`);
      feelSuccess();
    },
    onStored: onClose,
  });
  const { control, setValue } = editor.form;
  const typed = typedMoney(useWatch({ control, name: "amount" }), currency);
  const usualAmounts = [
    {
      name: "Deposit",
      value: depositMissing,
      offered: depositMissing > 0 && depositMissing < remaining,
    },
    { name: "Full balance", value: remaining, offered: remaining > 0 },
  ].filter(({ offered }) => offered);

  return (
    <FormSheet
      title="Record payment"
      subtitle={`${money(remaining)} remaining`}
      editor={editor}
      onClose={onClose}
    >
      <ChipGroup label="Usual amounts">
        {usualAmounts.map(({ name, value }) => (
          <ChoiceChip
            key={name}
            label={`${name} ${money(value)}`}
            chosen={typed === value}
            onPress={() => setValue("amount", editableMoney(value), AS_EDIT)}
          />
        ))}
      </ChipGroup>
      <MoneyField control={control} name="amount" label="Amount" onSubmitEditing={editor.save} />
    </FormSheet>
  );
}
