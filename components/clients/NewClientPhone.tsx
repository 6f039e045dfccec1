import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import type { ClientChoice } from "@/domain/shoots/shootForm";

import type { FieldProps } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { LinkButton } from "../LinkButton";
import { PhoneWarning } from "./PhoneWarning";

interface NewClientPhoneProps<Form extends FieldValues> extends Omit<FieldProps<Form>, "label"> {
  verb?: string;
  /** Called when the number's owner is meant instead. */
  onPick(choice: ClientChoice): void;
}

/** The phone of a client who is made along with a booking. */
export function NewClientPhone<Form extends FieldValues>({
  verb = "Book",
  onPick,
  ...field
}: NewClientPhoneProps<Form>): ReactElement {
  return (
    <>
      <TextField {...field} label="Phone" placeholder="For the new client" inputMode="tel" />
      <PhoneWarning
        {...field}
        clientId=""
        renderRemedy={(other) => (
          <LinkButton
            icon="person"
            label={`${verb} ${other.name} instead`}
            onPress={() => onPick({ clientId: other.id, newClientName: "" })}
          />
        )}
      />
    </>
  );
}
