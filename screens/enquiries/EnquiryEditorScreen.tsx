import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { AskedForField } from "@/components/enquiries/AskedForField";
import { WishFields } from "@/components/enquiries/WishFields";
import { DayField } from "@/components/form/DayField";
import { FieldRow } from "@/components/form/Labelled";
import { MoneyField } from "@/components/form/MoneyField";
import { Suggestions } from "@/components/form/Suggestions";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { ClientField } from "@/components/shootEditor/ClientField";
import { clientPartOf } from "@/components/shootEditor/formParts";
import { dayWaitedFor } from "@/domain/enquiries/enquiries";
import {
  enquiryFormSchema,
  type EnquiryStart,
  enquiryToForm,
  knownSources,
  newEnquiryForm,
  saveEnquiry,
} from "@/domain/enquiries/enquiryForm";
import { AS_EDIT } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";

const SUGGESTED_SOURCES = 6;

export function EnquiryEditorScreen({
  navigation,
  route,
}: RouteProps<"NewEnquiry" | "EditEnquiry">): ReactElement {
  const params: EnquiryStart & { id?: string } = route.params ?? {};
  const around = useSurroundings();
  const { studio, formats } = around;
  const id = useInitialValue(() => params.id ?? newId());
  const opened = useInitialValue(() => {
    const enquiry = studio.enquiry.get(id);
    return enquiry && { enquiry, form: enquiryToForm(enquiry, around) };
  });
  const editor = usePageEditor({
    thing: "enquiry",
    isNew: !opened,
    schema: enquiryFormSchema(formats.currency),
    initial: opened?.form ?? newEnquiryForm(params, around),
    toEdit: (form) => saveEnquiry(id, opened, form, formats.currency),
    onStored: () =>
      opened || params.miniDayId ? navigation.goBack() : navigation.replace("Enquiry", { id }),
  });
  const { form } = editor;
  const { control } = form;
  const addsClient = useWatch({ control, name: "newClientName" }) !== "";
  const isPostponement = Boolean(opened?.enquiry.postponedAs);
  const isWaiting = useWatch({
    control,
    compute: (typed) => dayWaitedFor(studio, typed, around.today)?.date === typed.askedFor,
  });
  // A postponed shoot and a mini-session day have their own.
  const asksPrice = !isPostponement && !isWaiting;
  if (params.id && !opened) return <GonePage thing="enquiry" />;

  return (
    <FormPage title={opened ? "Edit enquiry" : "New enquiry"} editor={editor}>
      {!isPostponement && (
        <ClientField
          form={clientPartOf(form)}
          verb="Choose"
          onPick={(clientId) =>
            studio.client.get(clientId) && form.setValue("newClientEmail", "", AS_EDIT)
          }
        />
      )}
      {addsClient && (
        <TextField
          control={control}
          name="newClientEmail"
          label="E-mail"
          placeholder="For the new client"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <AskedForField control={control} isWaiting={isWaiting} />
      {asksPrice && <WishFields form={form} />}
      {!isWaiting && (
        <FieldRow>
          {asksPrice && <MoneyField control={control} name="price" label="Price" width={140} />}
          <DayField control={control} name="followUpOn" label="Follow up" width={150} />
        </FieldRow>
      )}
      {!isPostponement && (
        <>
          <TextField
            control={control}
            name="source"
            label="Source"
            placeholder="Where they heard of you"
          />
          <Suggestions
            control={control}
            name="source"
            label="Usual sources"
            suggestions={knownSources(studio)
              .slice(0, SUGGESTED_SOURCES)
              .map((text) => ({ text }))}
          />
        </>
      )}
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormPage>
  );
}
