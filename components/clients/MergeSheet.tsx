import { type ReactElement, useState } from "react";

import { mergeCandidates, mergeClients } from "@/domain/clients/mergeClients";
import type { Client } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";
import { confirmMerge } from "@/store/clientActions";
import { perform } from "@/store/perform";

import { CardList } from "../CardList";
import { NothingHere } from "../NothingHere";
import { Sheet } from "../Sheet";
import { SheetSearch } from "../SheetSearch";
import { ClientChoiceRow } from "./ClientChooser";

export function MergeSheet({ client, onClose }: { client: Client; onClose(): void }): ReactElement {
  const [typed, setTyped] = useState("");
  const candidates = mergeCandidates(useStudio(), client, typed);

  async function mergeWith(other: Client): Promise<void> {
    if (!(await confirmMerge(client, other))) return;
    onClose();
    await perform(mergeClients(client.id, other.id), "Clients merged");
  }

  return (
    <Sheet
      tall
      title="Merge clients"
      subtitle={`Who is the same as ${client.name}?`}
      onClose={onClose}
    >
      <SheetSearch
        label="Search clients"
        placeholder="Name, phone or e-mail"
        value={typed}
        onChangeText={setTyped}
      />
      <CardList
        items={candidates}
        resetKey={typed}
        renderRow={(other) => <ClientChoiceRow client={other} onPick={() => mergeWith(other)} />}
        empty={
          <NothingHere
            compact
            icon="people"
            title="No other client found"
            sentence="Try another name or number."
          />
        }
      />
    </Sheet>
  );
}
