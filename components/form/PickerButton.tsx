import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/utils/text";

import { Icon, type IconName } from "../Icon";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";
import { boxStyle, Labelled } from "./Labelled";

interface PickerButtonProps {
  label: string;
  /** The chosen value in words. */
  shown: string | undefined;
  placeholder?: string;
  icon: IconName;
  problem?: string;
  width?: number;
  renderSheet(close: () => void): ReactNode;
}

/** Looks like an input, and opens a sheet to choose from. */
export function PickerButton({
  label,
  shown,
  placeholder,
  icon,
  problem,
  width,
  renderSheet,
}: PickerButtonProps): ReactElement {
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  return (
    <Labelled label={label} problem={problem} width={width}>
      <Tappable
        label={spoken(label, shown ?? placeholder)}
        onPress={() => setOpen(true)}
        style={boxStyle(palette, { invalid: Boolean(problem), focused: open })}
      >
        <Txt fill numberOfLines={2} color={shown ? "ink" : "quiet"} style={styles.shown}>
          {shown ?? placeholder}
        </Txt>
        <Icon name={icon} size={19} color="quiet" />
      </Tappable>
      {open && renderSheet(() => setOpen(false))}
    </Labelled>
  );
}

const styles = StyleSheet.create({ shown: { marginVertical: space.sm } });
