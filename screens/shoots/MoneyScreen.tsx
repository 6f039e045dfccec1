import { type ReactElement, useState } from "react";

import { MoreActions } from "@/components/ActionsMenu";
import { ExpenseSection } from "@/components/expenses/ExpenseSection";
import { RowCard } from "@/components/FlatCard";
import { TermsSheet } from "@/components/followUp/TermsSheet";
import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { AmountRow } from "@/components/payments/AmountRow";
import { PaymentRow } from "@/components/payments/PaymentRow";
import { PaymentSheet } from "@/components/payments/PaymentSheet";
import { RecordPaymentButton } from "@/components/payments/RecordPaymentButton";
import { RowSection } from "@/components/Section";
import { balanceOf, paymentsOf } from "@/domain/payments/balance";
import { balanceDueOn } from "@/domain/payments/due";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

export function MoneyScreen({ navigation, route }: RouteProps<"Money">): ReactElement {
  const { studio, formats } = useSurroundings();
  const [sheet, setSheet] = useState<"refund" | "terms">();
  const close = (): void => setSheet(undefined);
  const shoot = studio.shoot.get(route.params.id);
  if (!shoot) return <GonePage thing="shoot" />;
  const balance = balanceOf(studio, shoot);

  return (
    <ScrollPage
      header={
        <TopBar title="Money">
          <MoreActions
            actions={[
              balance.paidAmount > 0 && {
                label: "Record refund",
                icon: "arrow-undo",
                onPress: () => setSheet("refund"),
              },
              {
                label: "Add expense",
                icon: "receipt",
                onPress: () => navigation.navigate("NewExpense", { shootId: shoot.id }),
              },
              { label: "Due dates", icon: "calendar", onPress: () => setSheet("terms") },
            ]}
          />
        </TopBar>
      }
    >
      <RowCard>
        <AmountRow title="Price" figure={formats.money(balance.total)} />
        <AmountRow
          isSum
          title="Remaining balance"
          detail={`Due ${formats.shortDay(balanceDueOn(shoot))}`}
          figure={formats.money(balance.remaining)}
          onPress={() => setSheet("terms")}
        />
      </RowCard>
      <RowSection title="Payments">
        {paymentsOf(studio, shoot.id).map((payment) => (
          <PaymentRow key={payment.id} shoot={shoot} payment={payment} />
        ))}
      </RowSection>
      <RecordPaymentButton shoot={shoot} />
      <ExpenseSection shoot={shoot} />
      {sheet === "refund" && (
        <PaymentSheet shoot={shoot} task={{ isRefund: true }} onClose={close} />
      )}
      {sheet === "terms" && <TermsSheet shoot={shoot} onClose={close} />}
    </ScrollPage>
  );
}
