import type { ReactNode } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { doubleTaps, type TouchPoint } from "@/utils/doubleTap";

function pointOf({ nativeEvent }: GestureResponderEvent): TouchPoint {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, at: nativeEvent.timestamp };
}

function isStray(event: GestureResponderEvent): boolean {
  const { target } = event;
  return typeof target === "object" && !doubleTaps.admits({ ...pointOf(event), target });
}

/** Is offered every touch first, and keeps the second tap of a double tap from what lay beneath. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      onStartShouldSetResponderCapture={isStray}
      // True keeps the touch from Android's own fields and switches as well.
      onResponderGrant={() => true}
      onTouchEnd={(event) => doubleTaps.lift(pointOf(event))}
      style={styles.guard}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ guard: { flex: 1 } });
