import { useWindowDimensions } from "react-native";

const ROOMY_FROM = 350;
const TABLET_FROM = { longSide: 840, shortSide: 520 };

/** On a narrow phone, or with large text, columns that stand side by side have to stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}

export function useTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return (
    Math.min(width, height) >= TABLET_FROM.shortSide &&
    Math.max(width, height) >= TABLET_FROM.longSide
  );
}

/** A tablet in landscape. A phone on its side is wide too, but too low. */
export function useTwoPanes(): boolean {
  const { width, height } = useWindowDimensions();
  return useTablet() && width > height;
}
