import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { clientFrom, type PersonDetails } from "@/domain/importing/person";
import { nameAndRole } from "@/domain/people/peopleInWords";
import { savePerson } from "@/domain/people/personEdits";
import {
  birthdayHint,
  ownerIn,
  type PersonForm,
  personFormSchema,
  personFromForm,
  type PersonTask,
  personToForm,
} from "@/domain/people/personForm";
import { earlierPeople } from "@/domain/people/personSearch";
import { rolesOffered } from "@/domain/people/roles";
import type { Person } from "@/domain/records";
import { AS_EDIT, useEditor } from "@/hooks/useEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import { commit } from "@/store/perform";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { FromContactsButton } from "../clients/FromContactsButton";
import { BirthdayField } from "../form/BirthdayField";
import { DeleteButton } from "../form/DeleteButton";
import { FormSheet } from "../form/FormSheet";
import { FieldRow } from "../form/Labelled";
import { Suggestions } from "../form/Suggestions";
import { TextField } from "../form/TextField";
import { Segments } from "../Segments";

const OWNERS = { shoot: "This shoot only", client: "Keep with client" };

export function PersonSheet({
  task,
  onClose,
}: {
  task: PersonTask;
  onClose(): void;
}): ReactElement {
  const { clientId, shoot, opened } = task;
  const { studio, formats, today } = useSurroundings();
  const editor = useEditor({
    schema: personFormSchema(today),
    initial: personToForm(opened, formats),
    store: (form) => commit(savePerson(task, form)),
    onStored: onClose,
  });
  const { control, setValue } = editor.form;
  const form = useWatch({ control }) as PersonForm;
  const earlier = opened ? [] : earlierPeople(studio, task, personFromForm(form));

  function takeContact(details: PersonDetails): void {
    const contact = clientFrom(details);
    for (const field of ["name", "phone"] as const) setValue(field, contact[field], AS_EDIT);
  }

  function takeEarlier(person: Person): void {
    const known = personToForm(person, formats);
    for (const field of ["name", "phone", "birthday"] as const)
      setValue(field, known[field], AS_EDIT);
    if (known.role) setValue("role", known.role, AS_EDIT);
  }

  return (
    <FormSheet
      title={opened ? "Edit person" : "Add person"}
      editor={editor}
      footer={opened && <DeleteButton record={opened} thing="person" onDeleted={editor.abandon} />}
      onClose={onClose}
    >
      {!opened && <FromContactsButton onPick={takeContact} />}
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {earlier.length > 0 && (
        <ChipGroup label="Entered before">
          {earlier.map((person) => (
            <ChoiceChip
              key={person.id}
              label={nameAndRole(person)}
              onPress={() => takeEarlier(person)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField control={control} name="role" label="Role" />
      <Suggestions
        control={control}
        name="role"
        label="Usual roles"
        suggestions={rolesOffered(studio, shoot, form.role).map((text) => ({ text }))}
      />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      <FieldRow hint={birthdayHint(form, shoot, today)}>
        <BirthdayField control={control} name="birthday" />
      </FieldRow>
      {shoot && studio.client.get(clientId) && (
        <Segments
          label="Where to list them"
          options={OWNERS}
          value={ownerIn(form)}
          onChange={(owner) => setValue("owner", owner, AS_EDIT)}
        />
      )}
    </FormSheet>
  );
}
