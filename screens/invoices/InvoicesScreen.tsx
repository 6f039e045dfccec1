import { type ReactElement, useState } from "react";

import { Callout } from "@/components/Callout";
import { InvoiceListFigures } from "@/components/invoices/InvoiceListFigures";
import { InvoiceListRow } from "@/components/invoices/InvoiceListRow";
import { LinkButton } from "@/components/LinkButton";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { SearchBox } from "@/components/SearchBox";
import { Segments } from "@/components/Segments";
import { Row } from "@/components/Stack";
import { PeriodPicker } from "@/components/statistics/PeriodPicker";
import { findInvoices, hasInvoices, type InvoiceFilter } from "@/domain/invoices/invoiceList";
import { repeatsInWords } from "@/domain/invoices/numbers";
import { type Period, periodAround } from "@/domain/statistics/period";
import { useNow } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { exportInvoices } from "@/store/spreadsheetActions";

const FILTERS = { all: "All", open: "Open", overdue: "Overdue", paid: "Paid" };
const NONE_FOUND = {
  title: "No invoices found",
  sentence: "Try another name, number or reference, or other dates.",
};
const NONE = {
  all: { title: "No invoices yet", sentence: "Create one from a shoot's money page." },
  open: { title: "No open invoices", sentence: "None is waiting to be paid." },
  overdue: { title: "Nothing overdue", sentence: "No invoice is past its due date." },
  paid: { title: "No paid invoices", sentence: "A shoot's payments count towards its invoices." },
};

export function InvoicesScreen(): ReactElement {
  const [studio, now, formats] = [useStudio(), useNow(), useFormats()];
  const [filter, setFilter] = useState<InvoiceFilter>("all");
  const [query, setQuery] = useState("");
  const [period, setPeriod] = useState<Period>();
  if (!hasInvoices(studio)) {
    return (
      <ScrollPage header={<TopBar title="Invoices" />}>
        <NothingHere icon="receipt" {...NONE.all} />
      </ScrollPage>
    );
  }

  const invoices = findInvoices(studio, { ...period, filter, query }, now);
  const repeats = repeatsInWords(studio);
  return (
    <ListPage
      header={
        <>
          <TopBar title="Invoices" />
          <SearchBox
            label="Search invoices"
            placeholder="Name, number or reference"
            value={query}
            onChangeText={setQuery}
          />
          <Segments label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
      intro={
        <>
          {repeats ? <Callout tone="caution">{repeats}</Callout> : null}
          <Row wrap apart>
            <LinkButton
              icon="calendar"
              label={period ? "Any date" : "Choose dates"}
              onPress={() => setPeriod(period ? undefined : periodAround("year", now.today))}
            />
            {invoices.length > 0 && (
              <LinkButton
                icon="share"
                label="Export CSV"
                onPress={() => exportInvoices(invoices.slice().reverse())}
              />
            )}
          </Row>
          {period && <PeriodPicker period={period} onChange={setPeriod} />}
          <InvoiceListFigures invoices={invoices} now={now} />
        </>
      }
      items={invoices}
      resetKey={filter + query}
      headingOf={({ issuedOn }) => formats.month(issuedOn)}
      renderRow={(invoice) => <InvoiceListRow invoice={invoice} now={now} />}
      empty={
        <NothingHere icon="receipt" {...(period || query.trim() ? NONE_FOUND : NONE[filter])} />
      }
    />
  );
}
