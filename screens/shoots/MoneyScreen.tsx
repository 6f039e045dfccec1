import { type ReactElement, useState } from "react";

import { MoreActions } from "@/components/ActionsMenu";
import { ExpenseSection } from "@/components/expenses/ExpenseSection";
import { TermsSheet } from "@/components/followUp/TermsSheet";
import { BillingLinks } from "@/components/invoices/BillingLinks";
import { ShootInvoiceRow } from "@/components/invoices/ShootInvoiceRow";
import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { BillSection } from "@/components/payments/BillSection";
import { DueSection } from "@/components/payments/DueSection";
import { PaymentRow } from "@/components/payments/PaymentRow";
import { PaymentSheet } from "@/components/payments/PaymentSheet";
import { RecordPaymentButton } from "@/components/payments/RecordPaymentButton";
import { TaxSheet } from "@/components/payments/TaxSheet";
import { RowSection } from "@/components/Section";
import { invoicesOf } from "@/domain/invoices/invoices";
import { balanceOf, paymentsOf } from "@/domain/payments/balance";
import { removeAllInstalments } from "@/domain/payments/instalments";
import { dayAndClient } from "@/domain/shoots/shootList";
import { useFormats } from "@/hooks/useFormats";
import { useSetting, useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { perform } from "@/store/perform";

export function MoneyScreen({ navigation, route }: RouteProps<"Money">): ReactElement {
  const [studio, formats] = [useStudio(), useFormats()];
  const usualTax = useSetting("tax");
  const [sheet, setSheet] = useState<"refund" | "terms" | "tax">();
  const close = (): void => setSheet(undefined);
  const shoot = studio.shoot.get(route.params.id);
  if (!shoot) return <GonePage thing="shoot" />;
  const [balance, invoices] = [balanceOf(studio, shoot), invoicesOf(studio, shoot.id)];

  return (
    <ScrollPage
      header={
        <TopBar title="Money" subtitle={dayAndClient(studio, shoot, formats)}>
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
              (shoot.tax ?? usualTax) && {
                label: "Tax",
                icon: "calculator",
                onPress: () => setSheet("tax"),
              },
              (shoot.instalments?.length ?? 0) > 1 && {
                label: "Delete instalments",
                icon: "trash",
                destroys: true,
                onPress: () => perform(removeAllInstalments(shoot), "Instalments deleted"),
              },
            ]}
          />
        </TopBar>
      }
    >
      <BillSection shoot={shoot} onOpenTax={() => setSheet("tax")} />
      <DueSection shoot={shoot} onOpenTerms={() => setSheet("terms")} />
      <RowSection title={invoices.length > 0 ? "Payments and invoices" : "Payments"}>
        {paymentsOf(studio, shoot.id).map((payment) => (
          <PaymentRow key={payment.id} shoot={shoot} payment={payment} />
        ))}
        {invoices.map((invoice) => (
          <ShootInvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </RowSection>
      <BillingLinks shoot={shoot} />
      <RecordPaymentButton shoot={shoot} />
      <ExpenseSection shoot={shoot} />
      {sheet === "refund" && <PaymentSheet task={{ shoot, isRefund: true }} onClose={close} />}
      {sheet === "terms" && <TermsSheet shoot={shoot} onClose={close} />}
      {sheet === "tax" && <TaxSheet shoot={shoot} onClose={close} />}
    </ScrollPage>
  );
}
