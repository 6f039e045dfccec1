import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { useFadeIn } from "@/hooks/useFadeIn";

export function FadingLayer({ children }: { children: ReactNode }): ReactElement {
  return <Animated.View style={[StyleSheet.absoluteFill, useFadeIn()]}>{children}</Animated.View>;
}
