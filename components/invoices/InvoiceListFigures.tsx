import type { ReactElement } from "react";

import { invoiceTotals } from "@/domain/invoices/invoiceList";
import type { Invoice } from "@/domain/records";
import { useNow } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import { formatsFor } from "@/store/formats";

import { FigureTile, TilePair } from "../FigureTile";

export function InvoiceListFigures({ invoices }: { invoices: Invoice[] }): ReactElement[] {
  return invoiceTotals(useStudio(), invoices, useNow()).map(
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
