import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";

import { Stack } from "./Stack";
import { Txt } from "./Txt";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Txt role="heading" aria-level={2} variant="sectionLabel" color="quiet" style={styles.heading}>
      {title}
    </Txt>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <SectionHeading title={title} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
