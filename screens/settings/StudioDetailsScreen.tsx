import type { ReactElement } from "react";
import { object } from "yup";

import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { Caption } from "@/components/Txt";
import { optionalText, TEXT_LIMITS } from "@/domain/inputRules";
import { changeSettings } from "@/domain/settings";
import { useEditor } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePlanner } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { commit } from "@/store/perform";

const schema = object({
  studioName: optionalText(TEXT_LIMITS.name),
  studioDetails: optionalText(TEXT_LIMITS.paragraph),
  howToPay: optionalText(TEXT_LIMITS.paragraph),
});

export function StudioDetailsScreen({ navigation }: RouteProps<"StudioDetails">): ReactElement {
  const { studioName, studioDetails, howToPay } = usePlanner(({ settings }) => settings);
  const initial = useInitialValue(() => ({ studioName, studioDetails, howToPay }));
  const editor = useEditor({
    schema,
    initial,
    store: (form) => commit(changeSettings(initial, form)),
    onStored: navigation.goBack,
  });
  const { control } = editor.form;
  return (
    <FormPage title="Studio details" editor={editor}>
      <Caption>Your clients see these on statements and payment reminders.</Caption>
      <TextField control={control} name="studioName" label="Studio name" autoCapitalize="words" />
      <TextField
        control={control}
        name="studioDetails"
        label="Contact details"
        placeholder="Address, phone, tax number"
        multiline
      />
      <TextField
        control={control}
        name="howToPay"
        label="How to pay"
        placeholder="Bank account or payment link"
        multiline
      />
    </FormPage>
  );
}
