import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";

import { RowCard } from "./FlatCard";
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

/** A card of rows under a heading, or nothing when there are no rows. */
export function RowSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>{children}</RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
