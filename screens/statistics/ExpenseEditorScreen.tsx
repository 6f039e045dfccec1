import type { ReactElement } from "react";

import { DayField } from "@/components/form/DayField";
import { FieldRow } from "@/components/form/Labelled";
import { MoneyField } from "@/components/form/MoneyField";
import { RecordFooter } from "@/components/form/RecordFooter";
import { Suggestions } from "@/components/form/Suggestions";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { ShootLinkField } from "@/components/shoots/ShootLinkField";
import { categoriesOf, expenseFormSchema, expenseToForm, saveExpense } from "@/domain/expenses";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

const SUGGESTED_CATEGORIES = 8;

export function ExpenseEditorScreen({
  navigation,
  route,
}: RouteProps<"NewExpense" | "EditExpense">): ReactElement {
  const { id, shootId }: { id?: string; shootId?: string } = route.params ?? {};
  const { studio, formats, today } = useSurroundings();
  const opened = useInitialValue(() => studio.expense.get(id));
  const editor = usePageEditor({
    thing: "expense",
    isNew: !opened,
    schema: expenseFormSchema(formats.currency),
    initial: expenseToForm(opened ?? { date: today, shootId }, formats),
    toEdit: (form) => saveExpense(opened, form, formats),
    confirmation: "Expense saved",
    onStored: navigation.goBack,
  });
  const { control } = editor.form;
  if (id && !opened) return <GonePage thing="expense" />;

  return (
    <FormPage title={opened ? "Edit expense" : "New expense"} editor={editor}>
      <FieldRow>
        <MoneyField
          control={control}
          name="amount"
          label="Amount"
          width={140}
          autoFocus={!opened}
        />
        <DayField control={control} name="date" label="Date" width={150} />
      </FieldRow>
      <TextField control={control} name="category" label="Category" />
      <Suggestions
        control={control}
        name="category"
        label="Usual categories"
        suggestions={categoriesOf(studio)
          .slice(0, SUGGESTED_CATEGORIES)
          .map((text) => ({ text }))}
      />
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
      <ShootLinkField control={control} name="shootId" label="Linked shoot" />
      <RecordFooter record={opened} thing="expense" editor={editor} />
    </FormPage>
  );
}
