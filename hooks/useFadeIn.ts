import { useEffect } from "react";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

/** A style for an animated view. Reanimated skips the fade where the device asks for less motion. */
export function useFadeIn(): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: 150 })), [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
