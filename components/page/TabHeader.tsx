import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { size, space, TIGHT_SCALE } from "@/constants/theme";

import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

interface TabHeaderProps {
  title: string;
  eyebrow?: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function TabHeader({ title, eyebrow, children }: TabHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <Stack fill>
        {eyebrow ? <Caption maxFontSizeMultiplier={TIGHT_SCALE}>{eyebrow}</Caption> : null}
        <Txt role="heading" variant="title">
          {title}
        </Txt>
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: size.bar, marginTop: space.snug } });
