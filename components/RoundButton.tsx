import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorRole, radius, size } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import type { ButtonAction } from "./PillButton";
import { Tappable } from "./Tappable";

interface RoundButtonProps extends ButtonAction {
  icon: IconName;
  color?: ColorRole;
  ground?: ColorRole;
}

export function RoundButton({
  label,
  onPress,
  icon,
  color,
  ground,
}: RoundButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={[styles.round, ground && { backgroundColor: palette[ground] }]}
    >
      <Icon name={icon} size={color === "quiet" ? 20 : 24} color={color} />
    </Tappable>
  );
}

export function AddButton(action: ButtonAction): ReactElement {
  return <RoundButton {...action} icon="add" color="onGold" ground="gold" />;
}

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
