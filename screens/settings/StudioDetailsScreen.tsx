import type { ReactElement } from "react";
import type { InferType } from "yup";

import { AddressField } from "@/components/form/AddressField";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { TaxFields } from "@/components/payments/TaxFields";
import { Caption } from "@/components/Txt";
import { optionalText, TEXT_LIMITS } from "@/domain/inputRules";
import { taxFormSchema, taxFromForm, taxToForm } from "@/domain/payments/taxForm";
import type { Settings } from "@/domain/records";
import { changeSettings } from "@/domain/settings";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { usePlanner } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

const schema = taxFormSchema.shape({
  studioName: optionalText(TEXT_LIMITS.name),
  studioAddress: optionalText(TEXT_LIMITS.line),
  taxNumber: optionalText(TEXT_LIMITS.name),
  studioDetails: optionalText(TEXT_LIMITS.paragraph),
  howToPay: optionalText(TEXT_LIMITS.paragraph),
});

function settingsIn(form: InferType<typeof schema>): Partial<Settings> {
  const { studioName, studioAddress, taxNumber, studioDetails, howToPay } = form;
  return { studioName, studioAddress, taxNumber, studioDetails, howToPay, tax: taxFromForm(form) };
}

export function StudioDetailsScreen({ navigation }: RouteProps<"StudioDetails">): ReactElement {
  const { studioName, studioAddress, taxNumber, studioDetails, howToPay, tax } = usePlanner(
    ({ settings }) => settings,
  );
  const formats = useFormats();
  const initial = useInitialValue(() => ({
    studioName,
    studioAddress,
    taxNumber,
    studioDetails,
    howToPay,
    ...taxToForm(tax, formats),
  }));
  const editor = usePageEditor({
    thing: "studio details",
    isNew: false,
    schema,
    initial,
    toEdit: (form) => changeSettings(settingsIn(initial), settingsIn(form)),
    onStored: navigation.goBack,
  });
  const { control } = editor.form;
  return (
    <FormPage title="Studio details" editor={editor}>
      <Caption>Your clients see these on documents and in messages.</Caption>
      <TextField control={control} name="studioName" label="Studio name" autoCapitalize="words" />
      <AddressField control={control} name="studioAddress" label="Studio address" />
      <TextField
        control={control}
        name="studioDetails"
        label="Contact details"
        placeholder="Phone, e-mail, website"
        multiline
      />
      <TextField
        control={control}
        name="taxNumber"
        label="Tax number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="howToPay"
        label="How to pay"
        placeholder="Bank account or payment link"
        multiline
      />
      <TaxFields control={control} />
      <Caption>A change of tax applies to the shoots that you book from now on.</Caption>
    </FormPage>
  );
}
