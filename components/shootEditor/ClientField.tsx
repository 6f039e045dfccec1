import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { clientNameOf } from "@/domain/clients/clientList";
import type { ClientChoice } from "@/domain/shoots/shootForm";
import { AS_EDIT } from "@/hooks/useEditor";
import { useStudio } from "@/hooks/usePlanner";

import { ClientChooser } from "../clients/ClientChooser";
import { NewClientPhone } from "../clients/NewClientPhone";
import { PickerButton } from "../form/PickerButton";
import { Sheet } from "../Sheet";
import type { ClientFormPart } from "./formParts";

interface ClientFieldProps extends ClientFormPart {
  /** As in "Book Mara Lind instead". */
  verb?: string;
  /** Called just before the form takes the new client. */
  onPick(clientId: string): void;
}

export function ClientField({
  form: { control, setValue },
  verb,
  onPick,
}: ClientFieldProps): ReactElement {
  const studio = useStudio();
  const id = useController({ control, name: "clientId" });
  const newName = useController({ control, name: "newClientName" });
  const clientId = id.field.value;

  function pick(choice: ClientChoice): void {
    onPick(choice.clientId);
    id.field.onChange(choice.clientId);
    newName.field.onChange(choice.newClientName);
    if (!choice.newClientName) setValue("newClientPhone", "", AS_EDIT);
  }

  return (
    <>
      <PickerButton
        label="Client"
        placeholder="Choose or add a client"
        icon="chevron-down"
        shown={clientId ? newName.field.value || clientNameOf(studio, { clientId }) : undefined}
        problem={(id.fieldState.error ?? newName.fieldState.error)?.message}
        renderSheet={(close) => (
          <Sheet title="Client" tall onClose={close}>
            <ClientChooser
              onPick={(choice) => {
                close();
                pick(choice);
              }}
            />
          </Sheet>
        )}
      />
      {newName.field.value !== "" && (
        <NewClientPhone control={control} name="newClientPhone" verb={verb} onPick={pick} />
      )}
    </>
  );
}
