import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { TIGHT_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useSidewaysSwipe } from "@/hooks/useSidewaysSwipe";

import { Icon } from "./Icon";
import { rowStyle } from "./IconRow";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

const BUTTON_WIDTH = 88;
const SETTLING = { duration: 160 };

/** Screen readers take over swipes, so they get Delete as an action. */
const SPOKEN_ACTIONS = [{ name: "delete", label: "Delete" }];

function shiftAfter(distance: number, wasOpen: boolean): number {
  "worklet";
  return Math.min(Math.max(distance - (wasOpen ? BUTTON_WIDTH : 0), -BUTTON_WIDTH), 0);
}

function opensAfter(distance: number, wasOpen: boolean): boolean {
  "worklet";
  return shiftAfter(distance, wasOpen) < -BUTTON_WIDTH / 2;
}

function slideTo(open: boolean): number {
  "worklet";
  return withTiming(open ? -BUTTON_WIDTH : 0, SETTLING);
}

let swipedLast: { id: string; close(): void } | undefined;

/** One row is open at a time. Kept outside React, so that no row subscribes to the others. */
function closeOtherRow(id: string, close: () => void): void {
  if (swipedLast?.id !== id) swipedLast?.close();
  swipedLast = { id, close };
}

interface SwipeToDeleteProps {
  id: string;
  label: string;
  onPress(): void;
  onDelete(): void;
  children: ReactNode;
}

/** A row with Delete behind it. Gesture handler's Swipeable would double what a list takes to open. */
export function SwipeToDelete({
  id,
  label,
  onPress,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const palette = usePalette();
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const [swiped, setSwiped] = useState<{ id: string; open: boolean }>();
  const open = swiped?.id === id && swiped.open;

  // The list reuses rows, and another item must not inherit an open Delete.
  if (swiped && swiped.id !== id) setSwiped(undefined);
  useLayoutEffect(() => shift.set(0), [id, shift]);

  function settle(opens: boolean): void {
    shift.set(slideTo(opens));
    setSwiped({ id, open: opens });
  }

  const swipe = useSidewaysSwipe({
    follow: (distance) => {
      "worklet";
      shift.set(shiftAfter(distance, open));
    },
    release: (distance) => {
      "worklet";
      shift.set(slideTo(opensAfter(distance, open)));
    },
    onStart: () => {
      closeOtherRow(id, () => settle(false));
      setSwiped({ id, open });
    },
    onEnd: (distance) => setSwiped({ id, open: opensAfter(distance, open) }),
  });

  function closeAndDelete(): void {
    settle(false);
    onDelete();
  }

  return (
    <View style={styles.frame}>
      {swiped && (
        <Tappable
          label="Delete"
          aria-hidden={!open}
          tabIndex={open ? 0 : -1}
          onPress={closeAndDelete}
          style={[styles.delete, { backgroundColor: palette.danger }]}
        >
          <Icon name="trash" color="onDanger" />
          <Txt variant="control" color="onDanger" maxFontSizeMultiplier={TIGHT_SCALE}>
            Delete
          </Txt>
        </Tappable>
      )}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={shifted}>
          <Pressable
            role="button"
            aria-label={label}
            accessibilityActions={SPOKEN_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "delete" && onDelete()
            }
            onPress={() => swipe.isUnderWay() || (open ? settle(false) : onPress())}
            style={({ pressed }) => [
              rowStyle,
              { backgroundColor: pressed ? palette.well : palette.card },
            ]}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  delete: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_WIDTH,
    outlineOffset: rowStyle.outlineOffset,
    alignItems: "center",
    justifyContent: "center",
  },
});
