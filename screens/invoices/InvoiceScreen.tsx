import type { ReactElement } from "react";

import { MoreActions } from "@/components/ActionsMenu";
import { ActionTiles } from "@/components/ActionTiles";
import { DocumentCard } from "@/components/invoices/DocumentCard";
import { InvoiceTag } from "@/components/invoices/InvoiceTag";
import { NumberNotice } from "@/components/invoices/NumberNotice";
import { ShootInvoiceRow } from "@/components/invoices/ShootInvoiceRow";
import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { RecordPaymentButton } from "@/components/payments/RecordPaymentButton";
import { RowSection } from "@/components/Section";
import { Row } from "@/components/Stack";
import { Caption } from "@/components/Txt";
import { formatsOfInvoice, invoiceAsDocument } from "@/domain/documents/invoice";
import { canBeInvoiced } from "@/domain/invoices/billing";
import { billedBy, fullNumber, isCreditNote, natureOf } from "@/domain/invoices/invoices";
import { progressInWords, whyVoid } from "@/domain/invoices/invoicesInWords";
import { invoiceStanding } from "@/domain/invoices/invoiceState";
import { useNow } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { askAndCancelInvoice } from "@/store/billingActions";
import { CAN_MAIL_INVOICES, mailInvoice, shareInvoice } from "@/store/invoiceSending";
import { dotted } from "@/utils/text";

export function InvoiceScreen({ navigation, route }: RouteProps<"Invoice">): ReactElement {
  const [studio, now] = [useStudio(), useNow()];
  const invoice = studio.invoice.get(route.params.id);
  if (!invoice) return <GonePage thing="invoice" />;
  const [shoot, formats] = [studio.shoot.get(invoice.shootId), formatsOfInvoice(invoice)];
  const standing = invoiceStanding(studio, invoice, now);
  const isFinal = !invoice.pending;

  return (
    <ScrollPage
      header={
        <TopBar title={natureOf(invoice)}>
          {isFinal && standing.state !== "credited" && (
            <MoreActions
              actions={[
                shoot &&
                  canBeInvoiced(studio, shoot) && {
                    label: "Reissue",
                    icon: "refresh-circle",
                    onPress: () =>
                      navigation.navigate("NewInvoice", { id: shoot.id, replaces: invoice.id }),
                  },
                {
                  label: "Cancel by credit note",
                  icon: "remove-circle",
                  destroys: true,
                  onPress: () => askAndCancelInvoice(invoice),
                },
              ]}
            />
          )}
        </TopBar>
      }
    >
      <NumberNotice invoice={invoice} />
      {!isCreditNote(invoice) && (
        <Row wrap role="group" aria-label="State">
          <InvoiceTag state={standing.state} />
          <Caption>
            {dotted(
              progressInWords(standing, formats),
              standing.state === "void" && whyVoid(studio, shoot),
            )}
          </Caption>
        </Row>
      )}
      <ActionTiles
        tiles={[
          {
            label: "E-mail",
            icon: "mail",
            onPress: isFinal && CAN_MAIL_INVOICES && (() => mailInvoice(invoice)),
          },
          { label: "Share PDF", icon: "share", onPress: isFinal && (() => shareInvoice(invoice)) },
          {
            label: "Shoot",
            icon: "camera",
            onPress: shoot && (() => navigation.navigate("Shoot", { id: shoot.id })),
          },
        ]}
      />
      <DocumentCard
        content={invoiceAsDocument(invoice, isFinal ? fullNumber(invoice) : undefined)}
        formats={formats}
      />
      {shoot && standing.remaining > 0 && <RecordPaymentButton shoot={shoot} />}
      <RowSection title="Credit notes">
        {billedBy(studio, invoice).creditNotes.map((creditNote) => (
          <ShootInvoiceRow key={creditNote.id} invoice={creditNote} />
        ))}
      </RowSection>
    </ScrollPage>
  );
}
