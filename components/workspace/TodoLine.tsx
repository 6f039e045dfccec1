import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@/constants/theme";
import { feelTick } from "@/services/haptics";

import { Tappable } from "../Tappable";
import { TickMark } from "../TickRow";

interface TodoLineProps {
  tickLabel: string;
  ticked: boolean;
  onTick(): Promise<unknown>;
  label: string;
  onOpen(): void;
  /** For Today's strip. */
  low?: boolean;
  /** Buttons at the right. */
  controls: ReactNode;
  children: ReactNode;
}

/** The shape of a reminder's row and a step's: a tick, and words that open something. */
export function TodoLine(props: TodoLineProps): ReactElement {
  const { tickLabel, ticked, onTick, label, onOpen, low, controls, children } = props;

  function tick(): Promise<unknown> {
    feelTick();
    return onTick();
  }

  return (
    <View style={[styles.row, low && styles.low]}>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        label={tickLabel}
        onPress={tick}
        style={styles.tick}
      >
        <TickMark ticked={ticked} />
      </Tappable>
      <Tappable label={label} onPress={onOpen} style={[styles.words, !low && styles.roomy]}>
        {children}
      </Tappable>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: size.row, paddingRight: space.md },
  low: { minHeight: size.input },
  tick: { justifyContent: "center", paddingLeft: space.md, paddingRight: space.snug },
  words: { flex: 1, justifyContent: "center", paddingVertical: space.xs },
  roomy: { paddingVertical: space.sm },
});
