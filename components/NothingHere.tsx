import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { type ButtonAction, PillButton } from "./PillButton";
import { Caption, Txt } from "./Txt";

interface NothingHereProps {
  icon: IconName;
  title: string;
  sentence: string;
  action?: ButtonAction;
  /** For when there is more on the page below it. */
  compact?: boolean;
  children?: ReactNode;
}

export function NothingHere({
  icon,
  title,
  sentence,
  action,
  compact,
  children,
}: NothingHereProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.empty, compact && styles.compact]}>
      {!compact && (
        <View style={[styles.disc, { backgroundColor: palette.tones.gold.tint }]}>
          <Icon name={icon} size={28} color="link" />
        </View>
      )}
      <Txt variant="subheading" centered>
        {title}
      </Txt>
      <Caption centered>{sentence}</Caption>
      {action && (
        <View style={compact ? styles.compactAction : styles.action}>
          <PillButton {...action} main={!compact} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.xs, paddingTop: 96, paddingBottom: space.lg },
  compact: { paddingTop: space.md, paddingBottom: space.sm },
  disc: {
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.snug,
  },
  action: { marginTop: space.md, minWidth: 144, maxWidth: "100%" },
  compactAction: { marginTop: space.sm, maxWidth: "100%" },
});
