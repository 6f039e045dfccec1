import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { clientNameOf } from "@/domain/clients/clientList";
import { useStudio } from "@/hooks/usePlanner";

import { ClientChooser } from "../clients/ClientChooser";
import { PickerButton } from "../form/PickerButton";
import { Sheet } from "../Sheet";
import type { ShootFormPart } from "./formParts";

export function ClientField({ form: { control } }: ShootFormPart): ReactElement {
  const studio = useStudio();
  const id = useController({ control, name: "clientId" });
  const newName = useController({ control, name: "newClientName" });
  const clientId = id.field.value;
  return (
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
              id.field.onChange(choice.clientId);
              newName.field.onChange(choice.newClientName);
            }}
          />
        </Sheet>
      )}
    />
  );
}
