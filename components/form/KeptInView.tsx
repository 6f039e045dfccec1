import { type ReactElement, type ReactNode, use, useState } from "react";
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useScrollOffset } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { PageScroller } from "../page/FormPage";

/**
 * A note under one of a `FormPage`'s fields, which stops at the screen's edge instead of scrolling
 * away. Leave it mounted while it is empty: it learns of the page's position only as that changes.
 */
export function KeptInView({ children }: { children: ReactNode }): ReactElement {
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().height - insets.top - size.bar - insets.bottom;
  const scrolled = useScrollOffset(use(PageScroller));
  const [{ y, height }, setPlace] = useState<Pick<LayoutRectangle, "y" | "height">>({
    y: 0,
    height: 0,
  });
  const held = useAnimatedStyle(() => {
    const top = Math.max(Math.min(y, scrolled.get() + room - height), scrolled.get());
    return { transform: [{ translateY: top - y }] };
  });
  return (
    <View style={styles.place} onLayout={({ nativeEvent }) => setPlace(nativeEvent.layout)}>
      {children ? (
        <Animated.View style={[styles.note, { backgroundColor: page }, held]}>
          {children}
        </Animated.View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes back the gap that the page leaves for each child.
  place: { marginVertical: -space.sm, zIndex: 1, pointerEvents: "none" },
  note: { paddingVertical: space.xs },
});
