import type { ReactElement } from "react";

import type { Client } from "@/domain/records";

import { ActionTiles } from "../ActionTiles";
import { Monogram } from "../Monogram";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import { contactTiles } from "./contactTiles";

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
      <ActionTiles tiles={contactTiles({ phone, email })} />
    </>
  );
}
