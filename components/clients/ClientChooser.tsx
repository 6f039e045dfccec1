import { type ReactElement, useDeferredValue, useState } from "react";

import { findClients } from "@/domain/clients/clientList";
import type { Client } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";
import { newId } from "@/services/ids";
import { spoken } from "@/utils/text";

import { RowCard } from "../Card";
import { CardList } from "../CardList";
import { IconRow, rowStyle } from "../IconRow";
import { NothingHere } from "../NothingHere";
import { SheetSearch } from "../SheetSearch";
import { Tappable } from "../Tappable";
import { ClientSummary, useAccountLine } from "./ClientSummary";

export interface ClientChoice {
  clientId: string;
  /** Empty for a client who exists already. */
  newClientName: string;
}

interface ClientChooserProps {
  onPick(choice: ClientChoice): void;
}

function Candidate({ client, onPick }: ClientChooserProps & { client: Client }): ReactElement {
  const account = useAccountLine(client);
  // A phone or an address tells two people of one name apart.
  const detail = client.phone || client.email || account;
  return (
    <Tappable
      label={spoken(client.name, detail)}
      onPress={() => onPick({ clientId: client.id, newClientName: "" })}
      style={rowStyle}
    >
      <ClientSummary name={client.name} detail={detail} />
    </Tappable>
  );
}

/** Searches the clients, and offers to make one from what was typed. For a tall sheet. */
export function ClientChooser({ onPick }: ClientChooserProps): ReactElement {
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const clients = findClients(useStudio(), query);
  const name = typed.trim();
  return (
    <>
      <SheetSearch
        label="Search or add a client"
        placeholder="Search, or type a new name"
        autoCapitalize="words"
        autoFocus={clients.length === 0}
        value={typed}
        onChangeText={setTyped}
      />
      <CardList
        items={clients}
        resetKey={query}
        renderRow={(client) => <Candidate client={client} onPick={onPick} />}
        intro={
          name !== "" && (
            <RowCard>
              <IconRow
                icon="person-add"
                title={`Add “${name}”`}
                detail="As a new client"
                onPress={() => onPick({ clientId: newId(), newClientName: name })}
              />
            </RowCard>
          )
        }
        empty={
          name === "" && (
            <NothingHere
              compact
              icon="people"
              title="No clients yet"
              sentence="Type a name to add your first."
            />
          )
        }
      />
    </>
  );
}
