import { type ReactElement, useDeferredValue } from "react";
import { useWatch } from "react-hook-form";

import { formatsOfInvoice, invoiceAsDocument } from "@/domain/documents/invoice";
import { draftInvoice, gapsIn, type InvoiceTask } from "@/domain/invoices/drafting";
import type { InvoiceForm } from "@/domain/invoices/invoiceForm";
import type { Editor } from "@/hooks/useEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import { listed } from "@/utils/text";

import { Callout } from "../Callout";
import { PillButton } from "../PillButton";
import { Section } from "../Section";
import { Spinner } from "../Spinner";
import { Caption } from "../Txt";
import { DocumentCard } from "./DocumentCard";

interface InvoicePreviewProps {
  task: InvoiceTask;
  editor: Editor<InvoiceForm>;
}

/** The invoice as the form stands. The button comes after it, so that none is issued unseen. */
export function InvoicePreview({ task, editor }: InvoicePreviewProps): ReactElement {
  const { studio, today } = useSurroundings();
  const form = useDeferredValue(useWatch({ control: editor.form.control }) as InvoiceForm);
  const draft = draftInvoice(studio, task, form, today);
  if (!draft)
    return editor.busy ? (
      <Spinner label="Issuing" />
    ) : (
      <Callout tone="neutral">Nothing is left to invoice.</Callout>
    );
  const gaps = gapsIn(draft);
  return (
    <>
      <Section title="Preview">
        <DocumentCard content={invoiceAsDocument(draft)} formats={formatsOfInvoice(draft)} />
      </Section>
      {gaps.length > 0 && <Callout tone="caution">{`It lacks ${listed(gaps)}.`}</Callout>}
      {editor.busy ? (
        <Spinner label="Issuing" />
      ) : (
        <PillButton main label="Issue invoice" onPress={editor.save} />
      )}
      <Caption centered>Once issued, it can’t be changed or deleted.</Caption>
    </>
  );
}
