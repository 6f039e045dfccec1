import type { ReactElement } from "react";

import { earnedBy, expensesOf } from "@/domain/expenses";
import type { Shoot } from "@/domain/records";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { IconRow } from "../IconRow";
import { RowSection } from "../Section";
import { ExpenseRow } from "./ExpenseRow";

export function ExpenseSection({ shoot }: { shoot: Shoot }): ReactElement {
  const studio = useStudio();
  const { money } = useFormats();
  const expenses = expensesOf(studio, shoot.id);
  return (
    <RowSection title="Expenses">
      {expenses.map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} />
      ))}
      {expenses.length > 0 && (
        <IconRow
          icon="trending-up"
          title={`Earned ${money(earnedBy(studio, shoot))}`}
          detail={`Paid so far, less ${shoot.tax ? `${shoot.tax.name} and ` : ""}expenses`}
        />
      )}
    </RowSection>
  );
}
