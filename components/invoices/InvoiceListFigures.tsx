import type { ReactElement } from "react";

import { invoiceTotals } from "@/domain/invoices/invoiceList";
import type { Invoice } from "@/domain/records";
import type { Now } from "@/domain/time";
import { useStudio } from "@/hooks/usePlanner";
import { formatsFor } from "@/store/formats";

import { FigureTile, TilePair } from "../FigureTile";

export function InvoiceListFigures({
  invoices,
  now,
}: {
  invoices: Invoice[];
  now: Now;
}): ReactElement[] {
  return invoiceTotals(useStudio(), invoices, now).map(
    ({ currency, total, remaining, overdue }) => {
      const { money } = formatsFor(currency);
      return (
        <TilePair key={currency}>
          <FigureTile label="Invoiced" figure={money(total)} />
          {remaining > 0 && (
            <FigureTile
              label="Still owed"
              figure={money(remaining)}
              note={overdue > 0 ? `${money(overdue)} overdue` : undefined}
            />
          )}
        </TilePair>
      );
    },
  );
}
