import type { ReactElement } from "react";

import { birthdayInWords } from "@/domain/clients/birthdays";
import { socialLink } from "@/domain/clients/contactLinks";
import type { Client } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { opener } from "@/store/handOver";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";

/** The details that `ClientHeading` leaves out. */
export function ContactCard({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const { id, phone, email, social, address, taxNumber } = client;
  const birthday = birthdayInWords(client.birthday, useFormats());
  return (
    <RowCard>
      {social ? (
        <IconRow
          icon="at"
          title={social}
          detail="Social handle"
          onPress={opener(socialLink(social))}
        />
      ) : null}
      {birthday ? <IconRow icon="gift" title={birthday} detail="Birthday" /> : null}
      {address ? <IconRow icon="home" title={address} detail="Address" /> : null}
      {taxNumber ? <IconRow icon="business" title={taxNumber} detail="Tax number" /> : null}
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
