import { type ReactElement, useRef } from "react";

import { FromContactsButton } from "@/components/clients/FromContactsButton";
import { PhoneWarning } from "@/components/clients/PhoneWarning";
import { AddressField } from "@/components/form/AddressField";
import { BirthdayField } from "@/components/form/BirthdayField";
import { FieldRow } from "@/components/form/Labelled";
import { TextField } from "@/components/form/TextField";
import { LinkButton } from "@/components/LinkButton";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { birthdayInWords } from "@/domain/clients/birthdays";
import { addClient, changeClient } from "@/domain/clients/clientEdits";
import {
  type ClientForm,
  clientFormSchema,
  clientFromForm,
  clientToForm,
} from "@/domain/clients/clientForm";
import { mergeClients } from "@/domain/clients/mergeClients";
import { clientFrom, type PersonDetails } from "@/domain/importing/person";
import type { Client } from "@/domain/records";
import { AS_EDIT } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import { confirmMerge } from "@/store/clientActions";
import { commit } from "@/store/perform";
import { differences } from "@/utils/json";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false } as const;

export function ClientEditorScreen({
  navigation,
  route,
}: RouteProps<"NewClient" | "EditClient">): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const id = useInitialValue(() => route.params?.id ?? newId());
  const opened = useInitialValue(() => studio.client.get(id));
  const mergedInto = useRef<string>(undefined);
  const editor = usePageEditor({
    thing: "client",
    isNew: !opened,
    schema: clientFormSchema,
    initial: { ...clientToForm(opened), birthday: birthdayInWords(opened?.birthday, formats) },
    toEdit: (form) => (opened ? changeClient(opened, form) : addClient(id, form)),
    onStored() {
      if (mergedInto.current !== undefined) navigation.popTo("Client", { id: mergedInto.current });
      else if (opened) navigation.goBack();
      else navigation.replace("Client", { id });
    },
  });

  async function mergeInto(other: Client, form: ClientForm): Promise<void> {
    const typed = clientFromForm(form);
    if (!(await confirmMerge(other, { id, name: typed.name }))) return;
    const unsaved = differences(clientFromForm(editor.initial), typed);
    await editor.finishWith(async () => {
      await commit(mergeClients(other.id, id, unsaved), "Clients merged");
      mergedInto.current = other.id;
    });
  }

  function fillIn(details: PersonDetails): void {
    const client = clientFrom({ ...details, notes: [editor.form.getValues("notes")] });
    for (const field of Object.keys(client) as (keyof ClientForm)[]) {
      if (client[field]) editor.form.setValue(field, client[field], AS_EDIT);
    }
  }

  const { control } = editor.form;
  const showsBilling =
    studio.invoice.rows().length > 0 || Boolean(opened?.address ?? opened?.taxNumber);
  if (route.name === "EditClient" && !opened) return <GonePage thing="client" />;

  return (
    <FormPage title={opened ? "Edit client" : "New client"} editor={editor}>
      {!opened && <FromContactsButton onPick={fillIn} />}
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!opened}
      />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      <PhoneWarning
        control={control}
        clientId={id}
        name="phone"
        renderRemedy={(other) => (
          <LinkButton
            icon="git-merge"
            label="Merge the two"
            onPress={() =>
              editor.form.handleSubmit((form) => mergeInto(other, form), editor.save)()
            }
          />
        )}
      />
      <TextField control={control} name="email" label="E-mail" inputMode="email" {...AS_TYPED} />
      <FieldRow>
        <TextField
          control={control}
          name="social"
          label="Social handle"
          placeholder="@name"
          width={140}
          {...AS_TYPED}
        />
        <BirthdayField control={control} name="birthday" />
      </FieldRow>
      {showsBilling && (
        <>
          <AddressField control={control} name="address" label="Address" />
          <TextField
            control={control}
            name="taxNumber"
            label="Tax number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormPage>
  );
}
