import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Shoot } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";
import { useShootFacts } from "@/hooks/useShootFacts";

import { Icon } from "../Icon";
import { Monogram } from "../Monogram";
import { Row, Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";
import { StatusTags } from "./StatusTags";

export function ShootHeading({ shoot }: { shoot: Shoot }): ReactElement {
  const navigation = useAppNavigation();
  const client = useStudio().client.get(shoot.clientId);
  const { clientName, balance } = useShootFacts(shoot);
  const name = (
    <Txt variant="heading" numberOfLines={2} style={styles.name}>
      {clientName}
    </Txt>
  );
  return (
    <Row gap="snug">
      <Monogram name={client?.name} large />
      <Stack fill gap="xs">
        {client ? (
          <Tappable
            label={clientName}
            onPress={() => navigation.navigate("Client", { id: client.id })}
            style={styles.link}
          >
            {name}
            <Icon name="chevron-forward" size={19} color="quiet" />
          </Tappable>
        ) : (
          name
        )}
        <StatusTags status={shoot.status} payment={balance.status} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The padding makes a thumb-sized target, and the margin gives its room back.
  link: { flexDirection: "row", alignItems: "center", paddingVertical: 9, marginVertical: -9 },
  name: { flexShrink: 1 },
});
