import type { ReactElement } from "react";

import type { Client } from "@/domain/records";
import { askAndDeleteClient } from "@/store/clientActions";
import { spoken } from "@/utils/text";

import { Icon } from "../Icon";
import { SwipeToDelete } from "../SwipeToDelete";
import { ClientSummary, useAccountLine } from "./ClientSummary";

interface ClientRowProps {
  client: Client;
  /** What a search found them by, where it was not their own details. */
  found?: string;
  onOpen(clientId: string): void;
}

export function ClientRow({ client, found, onOpen }: ClientRowProps): ReactElement {
  const account = useAccountLine(client);
  const detail = found ?? account;
  return (
    <SwipeToDelete
      id={client.id}
      label={spoken(client.name, detail)}
      onPress={() => onOpen(client.id)}
      onDelete={() => askAndDeleteClient(client)}
    >
      <ClientSummary name={client.name} detail={detail} />
      <Icon name="chevron-forward" size={19} color="quiet" />
    </SwipeToDelete>
  );
}
