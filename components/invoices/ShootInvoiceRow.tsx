import type { ReactElement } from "react";

import { invoiceName, isCreditNote } from "@/domain/invoices/invoices";
import { invoiceStanding } from "@/domain/invoices/invoiceState";
import type { Invoice } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import { formatsFor } from "@/store/formats";
import { capitalised, dotted } from "@/utils/text";

import { IconRow } from "../IconRow";

/** For where its shoot and client go without saying. */
export function ShootInvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useAppNavigation();
  const { state, total } = invoiceStanding(useStudio(), invoice, useNow());
  const { money, shortDay } = formatsFor(invoice.currency);
  return (
    <IconRow
      icon={isCreditNote(invoice) ? "remove-circle" : "document-text"}
      title={invoiceName(invoice)}
      detail={dotted(
        money(total),
        isCreditNote(invoice) ? shortDay(invoice.issuedOn) : capitalised(state),
      )}
      onPress={() => navigation.push("Invoice", { id: invoice.id })}
    />
  );
}
