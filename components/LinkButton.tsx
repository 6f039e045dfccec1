import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { size, space, TIGHT_SCALE } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import type { ButtonAction } from "./PillButton";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

interface LinkButtonProps extends ButtonAction {
  icon?: IconName;
  /** For screen readers, where the label alone says too little. */
  spokenAs?: string;
  /** In a bar, where large text must leave room for the words beside it. */
  tight?: boolean;
  /** It opens a page. */
  leadsOn?: boolean;
}

export function LinkButton({
  label,
  onPress,
  icon,
  spokenAs,
  tight,
  leadsOn,
}: LinkButtonProps): ReactElement {
  return (
    <Tappable label={spokenAs ?? label} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} color="link" />}
      <Txt
        variant="strong"
        color="link"
        maxFontSizeMultiplier={tight ? TIGHT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Txt>
      {leadsOn && <Icon name="chevron-forward" size={17} color="link" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs + 2,
    minHeight: size.target,
    minWidth: size.target,
    paddingVertical: space.sm,
    maxWidth: "100%",
  },
  label: { flexShrink: 1 },
});
