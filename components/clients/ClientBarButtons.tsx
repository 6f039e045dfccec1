import { type ReactElement, useState } from "react";

import type { Client } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { askAndDeleteClient } from "@/store/clientActions";

import { EditAndMore } from "../page/EditAndMore";
import { MergeSheet } from "./MergeSheet";

export function ClientBarButtons({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const [merging, setMerging] = useState(false);
  return (
    <>
      <EditAndMore
        onEdit={() => navigation.navigate("EditClient", { id: client.id })}
        actions={[
          {
            label: "Add enquiry",
            icon: "mail-unread",
            onPress: () => navigation.navigate("NewEnquiry", { clientId: client.id }),
          },
          { label: "Merge clients", icon: "git-merge", onPress: () => setMerging(true) },
          {
            label: "Delete client",
            icon: "trash",
            destroys: true,
            onPress: async () =>
              (await askAndDeleteClient(client)) && navigation.isFocused() && navigation.goBack(),
          },
        ]}
      />
      {merging && <MergeSheet client={client} onClose={() => setMerging(false)} />}
    </>
  );
}
