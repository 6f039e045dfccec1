import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { DELETED_CLIENT } from "@/domain/clients/clientList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";

import { Icon } from "../Icon";
import { Monogram } from "../Monogram";
import { Row, Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";

interface ForClientHeadingProps {
  clientId: string;
  /** Stands under the name. */
  children: ReactNode;
}

/** Whom a shoot or an enquiry is for. The name leads to their page. */
export function ForClientHeading({ clientId, children }: ForClientHeadingProps): ReactElement {
  const navigation = useAppNavigation();
  const client = useStudio().client.get(clientId);
  const clientName = client?.name ?? DELETED_CLIENT;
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
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The padding makes a thumb-sized target, and the margin gives its room back.
  link: { flexDirection: "row", alignItems: "center", paddingVertical: 9, marginVertical: -9 },
  name: { flexShrink: 1 },
});
