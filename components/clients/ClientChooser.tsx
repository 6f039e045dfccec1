import { type ReactElement, type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { clientsNamed, findClients } from "@/domain/clients/clientList";
import type { Client } from "@/domain/records";
import type { ClientChoice } from "@/domain/shoots/shootForm";
import { useStudio } from "@/hooks/usePlanner";
import { newId } from "@/services/ids";
import { withoutStrayMarks } from "@/utils/invisibleMarks";
import { spoken } from "@/utils/text";

import { CardList } from "../CardList";
import { RowCard } from "../FlatCard";
import { IconRow, rowStyle } from "../IconRow";
import { NothingHere } from "../NothingHere";
import { RowSection } from "../Section";
import { SheetSearch } from "../SheetSearch";
import { Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { ClientSummary, useAccountLine } from "./ClientSummary";

const FEW_MATCHES = 4;

interface ClientChooserProps {
  onPick(choice: ClientChoice): void;
}

export function ClientChoiceRow({
  client,
  onPick,
}: ClientChooserProps & { client: Client }): ReactElement {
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
export function ClientChooser({
  onPick,
  newClientFields,
  proposals,
}: ClientChooserProps & {
  newClientFields?: ReactNode;
  /** Above the list, until something is typed. */
  proposals?: { title: string; clients: ReadonlySet<Client> };
}): ReactElement {
  const studio = useStudio();
  const [typed, setTyped] = useState("");
  const name = withoutStrayMarks(typed).trim();
  const clients = findClients(studio, name);
  const proposed = name === "" && proposals && proposals.clients.size > 0 && proposals;
  const proposedRows = proposed && (
    <RowSection title={proposed.title}>
      {Array.from(proposed.clients, (client) => (
        <ClientChoiceRow key={client.id} client={client} onPick={onPick} />
      ))}
    </RowSection>
  );
  const [namesake, another] = clientsNamed(studio, name);
  const addNew = (): void => onPick({ clientId: newId(), newClientName: name });
  const addRow = name !== "" && (
    <Stack gap="snug">
      {newClientFields}
      <RowCard>
        <IconRow
          icon="person-add"
          title={namesake ? `Add another “${name}”` : `Add “${name}”`}
          detail="As a new client"
          onPress={addNew}
        />
      </RowCard>
    </Stack>
  );
  // Matches come first, so that nobody is added twice, unless they would bury the row.
  const addFirst = clients.length > FEW_MATCHES && !namesake;

  /** "Lee" is in "Kathleen", so anything short of one whole name leaves the choice to a tap. */
  function takeTheObvious(): void {
    if (namesake && !another) onPick({ clientId: namesake.id, newClientName: "" });
    else if (name && clients.length === 0) addNew();
    else Keyboard.dismiss();
  }

  return (
    <>
      <SheetSearch
        label="Search or add a client"
        placeholder="Search, or type a new name"
        autoCapitalize="words"
        autoFocus={clients.length === 0}
        enterKeyHint="done"
        blurOnSubmit={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={takeTheObvious}
      />
      <CardList
        items={proposed ? clients.filter((client) => !proposed.clients.has(client)) : clients}
        resetKey={name}
        renderRow={(client) => <ClientChoiceRow client={client} onPick={onPick} />}
        intro={name === "" ? proposedRows : addFirst && addRow}
        outro={!addFirst && addRow}
        empty={
          name === "" &&
          !proposed && (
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
