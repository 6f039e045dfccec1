import type { ReactElement } from "react";

import { toHundredths } from "@/domain/money";
import type { Expense } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { dotted } from "@/utils/text";

import { IconRow } from "../IconRow";

export function ExpenseRow({
  expense: { id, category, date, note, amount },
}: {
  expense: Expense;
}): ReactElement {
  const navigation = useAppNavigation();
  const { money, shortDay } = useFormats();
  return (
    <IconRow
      icon="receipt"
      title={dotted(money(toHundredths(amount)), category)}
      detail={dotted(shortDay(date), note)}
      onPress={() => navigation.navigate("EditExpense", { id })}
    />
  );
}
