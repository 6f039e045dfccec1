import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";

import { Row } from "../Stack";

export function LinksUnderCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap apart style={styles.links}>
      {children}
    </Row>
  );
}

// A link's tall target already holds the space around it.
const styles = StyleSheet.create({ links: { marginVertical: -space.sm } });
