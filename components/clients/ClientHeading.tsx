import type { ReactElement } from "react";

import { dialLink, mailLink } from "@/domain/clients/contactLinks";
import type { Client } from "@/domain/records";
import { opener } from "@/store/handOver";

import { ActionTiles } from "../ActionTiles";
import { Monogram } from "../Monogram";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

/** Who the client is, and the ways to reach them. */
export function ClientHeading({
  client: { name, phone, email },
}: {
  client: Client;
}): ReactElement {
  return (
    <>
      <Row gap="snug">
        <Monogram name={name} large />
        <Stack fill>
          <Txt variant="heading" selectable>
            {name}
          </Txt>
          {phone ? <Caption selectable>{phone}</Caption> : null}
          {email ? <Caption selectable>{email}</Caption> : null}
        </Stack>
      </Row>
      <ActionTiles
        tiles={[
          { label: "Call", icon: "call", onPress: opener(dialLink("tel", phone)) },
          { label: "Message", icon: "chatbubble", onPress: opener(dialLink("sms", phone)) },
          { label: "E-mail", icon: "mail", onPress: opener(email && mailLink(email)) },
        ]}
      />
    </>
  );
}
