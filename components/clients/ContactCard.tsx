import type { ReactElement } from "react";

import type { Client } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { RowCard } from "../Card";
import { IconRow } from "../IconRow";

export function ContactCard({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const { id, phone, email, social } = client;
  return (
    <RowCard>
      {phone ? <IconRow icon="call" title={phone} detail="Phone" /> : null}
      {email ? <IconRow icon="mail" title={email} detail="E-mail" /> : null}
      {social ? <IconRow icon="at" title={social} detail="Social handle" /> : null}
      {!phone && !email && !social && (
        <IconRow
          icon="person-add"
          title="Add contact details"
          onPress={() => navigation.navigate("EditClient", { id })}
        />
      )}
    </RowCard>
  );
}
