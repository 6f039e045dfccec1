import { type ReactElement, useState } from "react";

import { ClientRow } from "@/components/clients/ClientRow";
import { LinkButton } from "@/components/LinkButton";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TabHeader } from "@/components/page/TabHeader";
import { AddButton } from "@/components/RoundButton";
import { SearchBox } from "@/components/SearchBox";
import { letterOf } from "@/domain/clients/clientList";
import { foundInClient, searchClients } from "@/domain/clients/clientSearch";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";

export function ClientsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const studio = useStudio();
  const clients = searchClients(studio, query);
  const add = (): void => navigation.navigate("NewClient");
  const open = (id: string): void => navigation.navigate("Client", { id });

  return (
    <ListPage
      header={
        <>
          <TabHeader title="Clients">
            <AddButton label="New client" onPress={add} />
          </TabHeader>
          <SearchBox
            label="Search clients"
            placeholder="Name, phone, e-mail or notes"
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }
      items={clients}
      resetKey={query}
      headingOf={(client) => letterOf(client.name)}
      renderRow={(client) => (
        <ClientRow client={client} found={foundInClient(studio, client, query)} onOpen={open} />
      )}
      empty={
        query ? (
          <NothingHere
            icon="search"
            title="No clients found"
            sentence="Try a name, a phone number or a word from your notes."
          />
        ) : (
          <NothingHere
            icon="people"
            title="No clients yet"
            sentence="Add the people you photograph."
            action={{ label: "Add client", onPress: add }}
          >
            <LinkButton label="Import clients" onPress={() => navigation.navigate("Import")} />
          </NothingHere>
        )
      }
    />
  );
}
