import type { ReactElement } from "react";

import { isCreditNote, natureOf } from "@/domain/invoices/invoices";
import { invoiceStanding } from "@/domain/invoices/invoiceState";
import { isRepeated, shownNumber } from "@/domain/invoices/numbers";
import type { Invoice } from "@/domain/records";
import type { Now } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";
import { formatsFor } from "@/store/formats";
import { capitalised, dotted, spoken } from "@/utils/text";

import { DatedRow } from "../shoots/DatedRow";
import { Row } from "../Stack";
import { Tag } from "../Tag";
import { Caption } from "../Txt";
import { InvoiceTag } from "./InvoiceTag";

export function InvoiceListRow({ invoice, now }: { invoice: Invoice; now: Now }): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const { money, shortDay } = formatsFor(invoice.currency);
  const { state, total, remaining, dueOn } = invoiceStanding(studio, invoice, now);
  const status = isCreditNote(invoice) ? natureOf(invoice) : capitalised(state);
  const left = remaining > 0 && remaining < total && `${money(remaining)} owed`;
  const repeated = isRepeated(studio, invoice) && "Repeated number";
  return (
    <DatedRow
      day={invoice.issuedOn}
      title={invoice.buyer.name}
      about={dotted(shownNumber(invoice), remaining > 0 && dueOn && `due ${shortDay(dueOn)}`)}
      amount={money(total)}
      spokenEnd={spoken(status, repeated, left)}
      onPress={() => navigation.navigate("Invoice", { id: invoice.id })}
    >
      <Row wrap>
        <InvoiceTag state={state} label={status} />
        {repeated ? <Tag label={repeated} tone="caution" /> : null}
        {left ? <Caption>{left}</Caption> : null}
      </Row>
    </DatedRow>
  );
}
