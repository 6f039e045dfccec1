import type { ReactElement } from "react";

import { Callout } from "@/components/Callout";
import { InvoiceFields } from "@/components/invoices/InvoiceFields";
import { InvoicePreview } from "@/components/invoices/InvoicePreview";
import { NothingHere } from "@/components/NothingHere";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { replacedInvoices } from "@/domain/invoices/billing";
import { draftInvoice } from "@/domain/invoices/drafting";
import { invoiceFormSchema, invoiceToForm } from "@/domain/invoices/invoiceForm";
import { replacementInWords, whyNothingToInvoice } from "@/domain/invoices/invoicesInWords";
import type { Shoot } from "@/domain/records";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";
import { deviceConventions, deviceRegion } from "@/services/deviceConventions";
import { newId } from "@/services/ids";
import { issueInvoice } from "@/store/billingActions";

function InvoiceEditor({
  navigation,
  route,
  shoot,
}: RouteProps<"NewInvoice"> & { shoot: Shoot }): ReactElement {
  const { studio, formats, today } = useSurroundings();
  const id = useInitialValue(newId);
  const device = useInitialValue(() => ({
    languageTag: deviceConventions().languageTag,
    region: deviceRegion(),
  }));
  const reissuedId = route.params.replaces;
  const task = {
    shootId: shoot.id,
    reissuedId,
    spelling: { ...device, currency: formats.currency },
  };
  const initial = useInitialValue(() => invoiceToForm(studio, shoot, reissuedId));
  const isBillable = useInitialValue(() => Boolean(draftInvoice(studio, task, initial, today)));
  const editor = usePageEditor({
    thing: "invoice",
    isNew: true,
    schema: invoiceFormSchema(studio),
    initial,
    store: (form) => issueInvoice(id, task, initial, form),
    onStored: () => navigation.replace("Invoice", { id }),
  });
  const replaced = replacedInvoices(studio, studio.shoot.get(shoot.id) ?? shoot, reissuedId);

  return (
    <FormPage title="New invoice" editor={editor} withoutSave>
      {isBillable ? (
        <>
          {replaced.length > 0 && <Callout tone="neutral">{replacementInWords(replaced)}</Callout>}
          <InvoiceFields control={editor.form.control} />
          <InvoicePreview task={task} editor={editor} />
        </>
      ) : (
        <NothingHere
          icon="document-text"
          title="Nothing to invoice"
          sentence={whyNothingToInvoice(studio, shoot)}
        />
      )}
    </FormPage>
  );
}

export function NewInvoiceScreen(props: RouteProps<"NewInvoice">): ReactElement {
  const studio = useStudio();
  const shoot = useInitialValue(() => studio.shoot.get(props.route.params.id));
  return shoot ? <InvoiceEditor {...props} shoot={shoot} /> : <GonePage thing="shoot" />;
}
