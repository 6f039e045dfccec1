import { create, type Edit, remove, saveFields, update } from "../edits";
import type { Client } from "../records";
import { shootsOfClient } from "../shoots/shootList";
import { type ClientForm, clientFromForm, clientToForm } from "./clientForm";

export function addClient(id: string, form: ClientForm): Edit {
  return (_studio, { now }) => [create("client", id, { ...clientFromForm(form), createdAt: now })];
}

export function changeClient(opened: Client, form: ClientForm): Edit {
  return () => [saveFields(opened, clientFromForm(clientToForm(opened)), clientFromForm(form))];
}

export function deleteClient(client: Client, { withShoots }: { withShoots: boolean }): Edit {
  return (studio) => {
    const shoots = withShoots ? shootsOfClient(studio, client.id) : [];
    return [
      remove(client),
      ...shoots.map((shoot) => update(shoot, { deleted: true, deletedWithClient: true })),
    ];
  };
}
