import type { ReactElement } from "react";

import type { Shoot } from "@/domain/records";
import { acceptAsRead, unreadInWords, unreadOf } from "@/domain/shoots/unread";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";
import { perform } from "@/store/perform";

import { Callout } from "../Callout";
import { LinkButton } from "../LinkButton";
import { Row, Stack } from "../Stack";

export function UnreadNotice({ shoot }: { shoot: Shoot }): ReactElement | null {
  const navigation = useAppNavigation();
  const unread = unreadOf(useStudio(), shoot);
  if (unread.length === 0) return null;
  return (
    <Stack>
      <Callout tone="caution">
        {`The ${unreadInWords(unread)} could not be read. The notes have what the file said.`}
      </Callout>
      <Row wrap gap="xl">
        <LinkButton
          label={unread.length > 1 ? "Enter them" : "Enter it"}
          onPress={() => navigation.navigate("EditShoot", { id: shoot.id })}
        />
        <LinkButton
          label="Right as it is"
          onPress={() => perform(acceptAsRead(shoot), "Kept as it is")}
        />
      </Row>
    </Stack>
  );
}
